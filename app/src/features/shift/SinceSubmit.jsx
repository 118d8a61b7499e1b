import { formatMoney } from '@store-staff/core/money';
import Notice from '@/components/molecules/Notice/Notice';

const change = (label, thenCents, nowCents) =>
  `${label} was ${formatMoney(thenCents)}, now ${formatMoney(nowCents)}`;

/** The figures as they were submitted beside the current ones, once a later cashout has moved them. */
const SinceSubmit = ({ report }) =>
  report.changedSinceSubmit ? (
    <Notice
      tone="waiting"
      icon="swap-vertical"
      title="Cashouts changed since it was submitted"
      message={[
        change('Payout', report.payoutAtSubmitCents, report.payoutCents),
        change('Final', report.finalAtSubmitCents, report.finalCents),
      ].join('\n')}
    />
  ) : null;

export default SinceSubmit;
