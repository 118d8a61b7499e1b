import { addDays, HOUR_MS } from '#core/dates';
import { sumOf } from '#core/formulas';
import { calendarDateAt } from '#core/storeTime';
import { selectCashoutTimes } from '../totals/cashouts.js';

// Nobody clocks in, so a stretch of work is read from the pauses between a person's cashouts.
const LONGEST_PAUSE_MS = 4 * HOUR_MS;
const LONGEST_SHIFT_MS = 12 * HOUR_MS;

const msBetween = (earlier, later) => Date.parse(later.createdAt) - Date.parse(earlier.createdAt);

/** Whether the next date's first cashout belongs to the shift of `date`, whose `last` one there may not be. */
const continuesShift = (first, last, date, timezone) => {
  const isSoonAfterMidnight =
    calendarDateAt(Date.parse(first.createdAt) - LONGEST_PAUSE_MS, timezone) <= date;
  if (!last) return isSoonAfterMidnight;
  return msBetween(last, first) <= (isSoonAfterMidnight ? LONGEST_SHIFT_MS : LONGEST_PAUSE_MS);
};

/** What the author paid after the day ended, in the same stretch of work and before submitting. */
export const sumPaidAfterDayEnd = async (scope, { staffId, businessDate, submittedAt }) => {
  if (businessDate >= scope.today) return 0;
  const cashouts = await selectCashoutTimes(scope, staffId, businessDate, addDays(businessDate, 1));
  const last = cashouts.findLast((cashout) => cashout.businessDate === businessDate);
  const later = cashouts.filter(
    (cashout) => cashout.businessDate > businessDate && cashout.createdAt <= (submittedAt ?? scope.now),
  );
  if (later.length === 0 || !continuesShift(later[0], last, businessDate, scope.timezone)) return 0;
  const pause = later.findIndex(
    (cashout, at) => at > 0 && msBetween(later[at - 1], cashout) > LONGEST_PAUSE_MS,
  );
  const stretch = pause < 0 ? later : later.slice(0, pause);
  return sumOf(
    stretch.filter(({ status }) => status === 'completed'),
    'amountCents',
  );
};
