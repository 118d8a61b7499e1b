import { namedPeriods } from '@store-staff/core/periods';
import { businessDate } from '@store-staff/core/schemas/fields';
import { dateRangeSchema } from '@store-staff/core/schemas/reports';

const DEFAULT_PERIOD = 'last7Days';

const isDate = (text) => businessDate.safeParse(text).success;

/** What a screen's params ask for: chosen dates, which may have a `problem`, or else the period of that `name`. */
export const periodOf = ({ period, from, to } = {}, today) => {
  if (isDate(from) && isDate(to))
    return { today, from, to, problem: dateRangeSchema.safeParse({ from, to }).error?.issues[0].message };
  const name = Object.keys(namedPeriods).includes(period) ? period : DEFAULT_PERIOD;
  return { today, name, ...namedPeriods[name](today) };
};

/** The params that open another screen on the same period. */
export const paramsOf = ({ name, from, to }) => (name ? { period: name } : { from, to });
