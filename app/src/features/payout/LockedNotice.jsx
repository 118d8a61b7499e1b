import { useIsFocused } from '@react-navigation/native';
import { formatDayEnd, MINUTE_MS } from '@store-staff/core/dates';
import { t } from '@store-staff/core/language';
import Notice from '@/components/molecules/Notice/Notice';
import { useHome, useIfStillToday } from '@/data/home';
import { useSettings } from '@/data/settings';

/** Says that nothing can be paid today, before a form is filled in for nothing. It goes when the day ends. */
const LockedNotice = () => {
  const isFocused = useIsFocused();
  const { data: home } = useHome({
    staleTime: MINUTE_MS,
    refetchInterval: ({ state }) => Boolean(isFocused && state.data?.locked) && MINUTE_MS,
  });
  const today = useIfStillToday(home?.businessDate);
  const { dayEndsAtHour } = useSettings();
  return today && home.locked ? (
    <Notice
      tone="waiting"
      icon="lock-closed"
      title={t('Today is locked')}
      message={t('No cashout can be paid until {time}, store time.', { time: formatDayEnd(dayEndsAtHour) })}
    />
  ) : null;
};

export default LockedNotice;
