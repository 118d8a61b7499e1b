import { useNavigation } from '@react-navigation/native';
import { formatRelativeDate } from '@store-staff/core/dates';
import { t } from '@store-staff/core/language';
import Pill from '@/components/atoms/Pill/Pill';
import ListCard from '@/components/molecules/ListCard/ListCard';
import { isBlank, isSynced, refusalOf } from '@/features/drafts/logic/draft';
import { SYNC_LOOKS } from '@/features/drafts/syncLooks';
import { SHIFT_REPORT, STORE_REPORT, useDrafts } from '@/features/drafts/useDraft';
import { useIsManager } from '@/session/store';
import ShiftCard from './ShiftCard';

const useDatesOf = (wantedKind, test) =>
  useDrafts((all) =>
    all.filter(({ kind, draft }) => kind === wantedKind && test(draft)).map(({ date }) => date),
  );

/** Today's shift report, after the earlier ones that are unfinished or have figures on this phone only, latest first. */
const ReportCards = ({ home, today }) => {
  const navigation = useNavigation();
  const isManager = useIsManager();
  const unsyncedDates = useDatesOf(SHIFT_REPORT, (draft) => !isSynced(draft) && !isBlank(draft));
  const refusedStoreDates = useDatesOf(STORE_REPORT, refusalOf);
  const shifts = [...home.unfinishedShifts, home.shift];
  const others = new Set([...shifts.map(({ businessDate }) => businessDate), ...unsyncedDates]);
  others.delete(home.businessDate);
  const dates = [...[...others].sort().reverse(), home.businessDate];

  return (
    <>
      {dates.map((date) => (
        <ShiftCard
          key={date}
          date={date}
          today={today}
          shift={shifts.find(({ businessDate }) => businessDate === date)}
        />
      ))}
      {isManager &&
        refusedStoreDates.map((date) => (
          <ListCard
            key={date}
            title={t('Store report for {day}', { day: formatRelativeDate(date, today) })}
            subtitle={t('What you typed is on this phone only')}
            tone="bad"
            right={<Pill {...SYNC_LOOKS.refused} />}
            chevron={false}
            onPress={() => navigation.navigate('StoreReport', { date })}
          />
        ))}
    </>
  );
};

export default ReportCards;
