import { useNavigation } from '@react-navigation/native';
import { t } from '@store-staff/core/language';
import { cashoutStatusLabels, cashoutTypeLabels } from '@store-staff/core/messages';
import Text from '@/components/atoms/Text/Text';
import EmptyState from '@/components/molecules/EmptyState/EmptyState';
import Line from '@/components/molecules/Line/Line';
import SectionCard from '@/components/molecules/SectionCard/SectionCard';

const Cashouts = ({ report: { businessDate: date, cashouts, shifts } }) => {
  const navigation = useNavigation();
  const ledger = (filter) => () => navigation.navigate('Ledger', { date, status: 'completed', ...filter });
  const payers = shifts.filter((shift) => shift.cashouts.completedCents > 0);

  if (cashouts.count === 0) return <EmptyState icon="cash-outline" title={t('No cashouts on this day')} />;
  return (
    <>
      <SectionCard title={t('Completed, by type')}>
        {Object.entries(cashoutTypeLabels).map(([type, label]) => (
          <Line key={type} label={label} cents={cashouts.byType[type]} onPress={ledger({ type })} />
        ))}
        <Line total label={t('All completed')} cents={cashouts.completedCents} onPress={ledger()} />
      </SectionCard>
      <SectionCard title={t('Not in any Payout')}>
        <Line
          label={cashoutStatusLabels.pending_approval}
          cents={cashouts.pendingCents}
          tone={cashouts.pendingCents > 0 ? 'waiting' : undefined}
          onPress={ledger({ status: 'pending_approval' })}
        />
        <Line
          label={t('Rejected or reversed')}
          cents={cashouts.rejectedCents}
          onPress={ledger({ status: 'rejected' })}
        />
        <Text variant="caption" tone="muted">
          {t('This cash may still have left the drawer.')}
        </Text>
      </SectionCard>
      {payers.length > 0 && (
        <SectionCard title={t('Completed, by person')}>
          {payers.map(({ staffId, staffName, cashouts: own }) => (
            <Line key={staffId} label={staffName} cents={own.completedCents} onPress={ledger({ staffId })} />
          ))}
        </SectionCard>
      )}
    </>
  );
};

export default Cashouts;
