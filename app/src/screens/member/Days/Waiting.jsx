import { useNavigation } from '@react-navigation/native';
import { countOf } from '@store-staff/core/text';
import Notice from '@/components/molecules/Notice/Notice';
import { useUnlockedDays } from '@/data/days';
import { dayTitle } from '@/features/day/labels';
import { useRefetchOnFocus } from '@/hooks/useRefetchOnFocus';

/** The days that wait for a lock, within the period or before it. */
const Waiting = ({ today }) => {
  const navigation = useNavigation();
  const unlocked = useUnlockedDays();
  useRefetchOnFocus(unlocked);
  const { count, oldestDate: date } = unlocked.data ?? {};

  return (
    count > 0 && (
      <Notice
        tone="waiting"
        icon="lock-open-outline"
        title={`${countOf(count, 'past day is', 'past days are')} not locked`}
        action={{
          label: `Open ${dayTitle(date, today)}`,
          onPress: () => navigation.navigate('StoreReport', { date }),
        }}
      />
    )
  );
};

export default Waiting;
