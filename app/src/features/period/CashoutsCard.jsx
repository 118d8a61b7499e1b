import { t } from '@store-staff/core/language';
import { cashoutStatusLabels, cashoutTypeLabels } from '@store-staff/core/messages';
import Line from '@/components/molecules/Line/Line';
import SectionCard from '@/components/molecules/SectionCard/SectionCard';
import { describePrevious } from './wording';

const CashoutsCard = ({ totals: { cashouts, previous } }) => (
  <SectionCard title={t('Cashouts')} right={t('Not part of Profit')} testID="period-cashouts">
    {Object.entries(cashoutTypeLabels).map(([type, label]) => (
      <Line key={type} label={label} cents={cashouts.byType[type]} />
    ))}
    <Line
      total
      label={t('All completed')}
      cents={cashouts.completedCents}
      hint={describePrevious(previous.cashoutsCents)}
    />
    {cashouts.pendingCents > 0 && (
      <Line label={cashoutStatusLabels.pending_approval} cents={cashouts.pendingCents} tone="waiting" />
    )}
    {cashouts.rejectedCents > 0 && <Line label={t('Rejected or reversed')} cents={cashouts.rejectedCents} />}
  </SectionCard>
);

export default CashoutsCard;
