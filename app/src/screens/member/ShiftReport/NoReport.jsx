import { formatMoney } from '@store-staff/core/money';
import EmptyState from '@/components/molecules/EmptyState/EmptyState';

/** A locked date on which this person wrote nothing has no Final to show. */
const NoReport = ({ paidCents, onPickDate }) => (
  <EmptyState
    icon="lock-closed"
    tone="neutral"
    title="No report"
    message={
      paidCents > 0
        ? `This day is locked, and you filed no report for it. Your ${formatMoney(paidCents)} in cashouts is on record.`
        : 'This day is locked, and you filed no report for it.'
    }
    action={{ label: 'Choose a date', variant: 'outline', onPress: onPickDate }}
  />
);

export default NoReport;
