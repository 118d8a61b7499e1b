import { useNavigation } from '@react-navigation/native';
import { t } from '@store-staff/core/language';
import ListCard from '@/components/molecules/ListCard/ListCard';
import { useIsManager } from '@/session/store';

/** What waits for a manager. */
const Reminders = ({ home }) => {
  const navigation = useNavigation();
  if (!useIsManager()) return null;
  return (
    <>
      {home.staffReviewDue && (
        <ListCard
          tone="waiting"
          title={t('Go through the staff list')}
          subtitle={t('A backup was restored, so someone who has left may have access again')}
          onPress={() => navigation.navigate('Staff')}
        />
      )}
      {home.approvalCount > 0 && (
        <ListCard
          tone="waiting"
          title={t('{count, plural, one {# cashout to decide} other {# cashouts to decide}}', {
            count: home.approvalCount,
          })}
          subtitle={t('Paid without proof, and not in Payout yet')}
          onPress={() => navigation.navigate('Approvals')}
        />
      )}
      {home.deletionRequestCount > 0 && (
        <ListCard
          tone="waiting"
          title={t('{count, plural, one {# deletion request} other {# deletion requests}}', {
            count: home.deletionRequestCount,
          })}
          subtitle={t('Carry it out now, or it happens automatically')}
          onPress={() => navigation.navigate('Staff')}
        />
      )}
      {home.shift.machineCount === 0 && !home.setUp && (
        <ListCard
          title={t('Add this store’s machines')}
          subtitle={t('Shift reports ask for each one’s IN and OUT')}
          onPress={() => navigation.navigate('Machines')}
        />
      )}
    </>
  );
};

export default Reminders;
