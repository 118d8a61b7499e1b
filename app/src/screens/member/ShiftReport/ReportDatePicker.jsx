import { addDays } from '@store-staff/core/dates';
import { t } from '@store-staff/core/language';
import { SHIFT_LOOKBACK_DAYS } from '@store-staff/core/limits';
import DatePicker from '@/components/molecules/DatePicker/DatePicker';
import { useProposedToday } from './useProposedToday';

const clamp = (date, min, max) => [min, date, max].sort()[1];

/**
 * The dates that a report may be started for. `today` is the server's. Without it the range is the proposed
 * one and a day more, in case the phone's clock stood still.
 */
const ReportDatePicker = ({ date, today, title = t('Date of the report'), ...props }) => {
  const { proposed = date } = useProposedToday();
  const min = addDays(today ?? proposed, -SHIFT_LOOKBACK_DAYS);
  const max = today ?? addDays(proposed, 1);
  return <DatePicker title={title} value={clamp(date, min, max)} min={min} max={max} {...props} />;
};

export default ReportDatePicker;
