import { t } from '@store-staff/core/language';
import { formatMoney } from '@store-staff/core/money';
import Notice from '@/components/molecules/Notice/Notice';

/** The figures as they were submitted beside the current ones, once a later cashout has moved them. */
const SinceSubmit = ({ report }) =>
  report.changedSinceSubmit ? (
    <Notice
      tone="waiting"
      icon="swap-vertical"
      title={t('Cashouts changed since it was submitted')}
      message={[
        t('Payout was {before}, now {after}', {
          before: formatMoney(report.payoutAtSubmitCents),
          after: formatMoney(report.payoutCents),
        }),
        t('Final was {before}, now {after}', {
          before: formatMoney(report.finalAtSubmitCents),
          after: formatMoney(report.finalCents),
        }),
      ].join('\n')}
    />
  ) : null;

export default SinceSubmit;
