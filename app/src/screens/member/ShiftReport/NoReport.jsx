import { t } from '@store-staff/core/language';
import { formatMoney } from '@store-staff/core/money';
import EmptyState from '@/components/molecules/EmptyState/EmptyState';

/** A locked date on which this person wrote nothing has no Final to show. */
const NoReport = ({ paidCents, onPickDate }) => (
  <EmptyState
    icon="lock-closed"
    tone="neutral"
    title={t('No report')}
    message={
      paidCents > 0
        ? t('This day is locked, and you filed no report for it. Your {amount} in cashouts is on record.', {
            amount: formatMoney(paidCents),
          })
        : t('This day is locked, and you filed no report for it.')
    }
    action={{ label: t('action|Choose a date'), variant: 'outline', onPress: onPickDate }}
  />
);

export default NoReport;
