import { addDays, formatDate } from '@store-staff/core/dates';
import { formatMoney } from '@store-staff/core/money';
import Notice from '@/components/molecules/Notice/Notice';

const AfterMidnight = ({ report }) =>
  report.paidAfterMidnightCents > 0 ? (
    <Notice
      icon="moon-outline"
      title={`${formatMoney(report.paidAfterMidnightCents)} was paid after midnight`}
      message={`It counts on ${formatDate(addDays(report.businessDate, 1))}, so it is not in this Payout.`}
    />
  ) : null;

export default AfterMidnight;
