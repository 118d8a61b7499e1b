import { useNavigation } from '@react-navigation/native';
import { countOf } from '@store-staff/core/text';
import ListCard from '@/components/molecules/ListCard/ListCard';
import Notice from '@/components/molecules/Notice/Notice';
import { describeChangeSinceSubmit } from '@/features/day/dayEvents';
import { describeLock, shiftsLeftOut } from '@/features/day/labels';
import Reopened from '@/features/shift/Reopened';

/** What has happened to the day, and what it still waits for. */
const Standing = ({ report }) => {
  const navigation = useNavigation();
  const { businessDate: date, lock, pendingCashouts } = report;

  if (lock) {
    return (
      <Notice
        tone="good"
        icon="lock-closed"
        title={describeLock(lock)}
        message={lock.reason ? `Reason: ${lock.reason}` : undefined}
      />
    );
  }

  const missingCount = shiftsLeftOut(report).length;
  const waiting = [
    pendingCashouts.length > 0 && `${countOf(pendingCashouts.length, 'cashout')} to decide`,
    missingCount > 0 && `${countOf(missingCount, 'shift')} not in`,
  ].filter(Boolean);
  return (
    <>
      <Reopened report={report} />
      {report.changedSinceSubmit && (
        <Notice
          icon="swap-vertical"
          title="Changed since submit"
          message={describeChangeSinceSubmit(report)}
        />
      )}
      {waiting.length > 0 && (
        <ListCard
          tone="waiting"
          title="Before you lock"
          subtitle={waiting.join(' · ')}
          onPress={() => navigation.navigate('LockDay', { date })}
        />
      )}
    </>
  );
};

export default Standing;
