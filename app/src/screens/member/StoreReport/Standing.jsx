import { useNavigation } from '@react-navigation/native';
import { t } from '@store-staff/core/language';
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
        message={lock.reason ? t('Reason: {reason}', { reason: lock.reason }) : undefined}
      />
    );
  }

  const missingCount = shiftsLeftOut(report).length;
  const waiting = [
    pendingCashouts.length > 0 &&
      t('{count, plural, one {# cashout} other {# cashouts}} to decide', { count: pendingCashouts.length }),
    missingCount > 0 && t('{count, plural, one {# shift} other {# shifts}} not in', { count: missingCount }),
  ].filter(Boolean);
  return (
    <>
      <Reopened report={report} />
      {report.changedSinceSubmit && (
        <Notice
          icon="swap-vertical"
          title={t('Changed since submit')}
          message={describeChangeSinceSubmit(report)}
        />
      )}
      {waiting.length > 0 && (
        <ListCard
          tone="waiting"
          title={t('Before you lock')}
          subtitle={waiting.join(' · ')}
          onPress={() => navigation.navigate('LockDay', { date })}
        />
      )}
    </>
  );
};

export default Standing;
