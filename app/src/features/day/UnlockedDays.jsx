import { useNavigation } from '@react-navigation/native';
import { t } from '@store-staff/core/language';
import Notice from '@/components/molecules/Notice/Notice';
import { useUnlockedDays } from '@/data/days';
import { dayTitle } from '@/features/day/labels';
import { useRefetchOnFocus } from '@/hooks/useRefetchOnFocus';

/** Counts the past days that wait for a lock, and opens the oldest. */
const UnlockedDays = ({ today }) => {
  const navigation = useNavigation();
  const unlocked = useUnlockedDays();
  useRefetchOnFocus(unlocked);
  const { count, oldestDate: date } = unlocked.data ?? {};

  return (
    count > 0 && (
      <Notice
        tone="waiting"
        icon="lock-open-outline"
        title={t('{count, plural, one {# past day is not locked} other {# past days are not locked}}', {
          count,
        })}
        action={{
          label: t('Open {date}', { date: dayTitle(date, today) }),
          onPress: () => navigation.navigate('StoreReport', { date }, { pop: true }),
        }}
      />
    )
  );
};

export default UnlockedDays;
