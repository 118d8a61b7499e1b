import { useNavigation } from '@react-navigation/native';
import { formatRelativeDate } from '@store-staff/core/dates';
import Pill from '@/components/atoms/Pill/Pill';
import ListCard from '@/components/molecules/ListCard/ListCard';
import { isSynced, refusalOf } from '@/features/drafts/logic/draft';
import { SYNC_LOOKS } from '@/features/drafts/syncLooks';
import { SHIFT_REPORT, STORE_REPORT, useDrafts } from '@/features/drafts/useDraft';
import { useIsManager } from '@/session/store';
import ShiftCard from './ShiftCard';

const useDatesOf = (wantedKind, test) =>
  useDrafts((all) =>
    all.filter(({ kind, draft }) => kind === wantedKind && test(draft)).map(({ date }) => date),
  );

/** Today's shift report, after any earlier one that is unfinished or still has figures on this phone only. */
const ReportCards = ({ home }) => {
  const navigation = useNavigation();
  const isManager = useIsManager();
  const unsyncedDates = useDatesOf(SHIFT_REPORT, (draft) => !isSynced(draft));
  const refusedStoreDates = useDatesOf(STORE_REPORT, refusalOf);
  const today = home.businessDate;
  const shifts = [home.unfinishedShift, home.shift].filter(Boolean);
  const dates = [...new Set([...shifts.map(({ businessDate }) => businessDate), ...unsyncedDates])].sort();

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
            title={`Store report for ${formatRelativeDate(date, today)}`}
            subtitle="What you typed is on this phone only"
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
