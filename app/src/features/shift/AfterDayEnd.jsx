import { addDays, formatDate } from '@store-staff/core/dates';
import { formatMoney } from '@store-staff/core/money';
import Notice from '@/components/molecules/Notice/Notice';
import { useSettings } from '@/data/settings';

const AfterDayEnd = ({ report }) => {
  const { dayEndsAtHour } = useSettings();
  if (!report.paidAfterMidnightCents) return null;
  const amount = formatMoney(report.paidAfterMidnightCents);
  return (
    <Notice
      icon="moon-outline"
      title={
        dayEndsAtHour === 0 ? `${amount} was paid after midnight` : `${amount} was paid after the day ended`
      }
      message={`It counts on ${formatDate(addDays(report.businessDate, 1))}, so it is not in this Payout.`}
    />
  );
};

export default AfterDayEnd;
