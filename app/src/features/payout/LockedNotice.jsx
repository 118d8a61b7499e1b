import { useIsFocused } from '@react-navigation/native';
import { MINUTE_MS } from '@store-staff/core/dates';
import Notice from '@/components/molecules/Notice/Notice';
import { useHome } from '@/data/home';

/** Says that nothing can be paid today, before a form is filled in for nothing. It goes by itself at midnight. */
const LockedNotice = () => {
  const isFocused = useIsFocused();
  const { data: home } = useHome({
    staleTime: MINUTE_MS,
    refetchInterval: ({ state }) => Boolean(isFocused && state.data?.locked) && MINUTE_MS,
  });
  return home?.locked ? (
    <Notice
      tone="waiting"
      icon="lock-closed"
      title="Today is locked"
      message="No cashout can be paid until midnight, store time."
    />
  ) : null;
};

export default LockedNotice;
