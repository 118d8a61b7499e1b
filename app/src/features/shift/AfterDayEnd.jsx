import { addDays, formatDate } from '@store-staff/core/dates';
import { t } from '@store-staff/core/language';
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
        dayEndsAtHour === 0
          ? t('{amount} was paid after midnight', { amount })
          : t('{amount} was paid after the day ended', { amount })
      }
      message={t('It counts on {date}, so it is not in this Payout.', {
        date: formatDate(addDays(report.businessDate, 1)),
      })}
    />
  );
};

export default AfterDayEnd;
