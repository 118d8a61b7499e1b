import { useNavigation } from '@react-navigation/native';
import { countOf } from '@store-staff/core/text';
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
          title="Go through the staff list"
          subtitle="A backup was restored, so someone who has left may have access again"
          onPress={() => navigation.navigate('Staff')}
        />
      )}
      {home.approvalCount > 0 && (
        <ListCard
          tone="waiting"
          title={`${countOf(home.approvalCount, 'cashout')} to decide`}
          subtitle="Paid without proof, and not in Payout yet"
          onPress={() => navigation.navigate('Approvals')}
        />
      )}
      {home.deletionRequestCount > 0 && (
        <ListCard
          tone="waiting"
          title={countOf(home.deletionRequestCount, 'deletion request')}
          subtitle="Carry it out now, or it happens automatically"
          onPress={() => navigation.navigate('Staff')}
        />
      )}
      {home.shift.machineCount === 0 && !home.setUp && (
        <ListCard
          title="Add this store’s machines"
          subtitle="Shift reports ask for each one’s IN and OUT"
          onPress={() => navigation.navigate('Machines')}
        />
      )}
    </>
  );
};

export default Reminders;
