// Periods of business dates. A range is `{ from, to }`, with both dates included.
import { addDays, daysBetween } from './dates.js';

const WEEK_DAYS = 7;

// Weeks start on Monday, which keeps a weekend's takings together.
const mondayOf = (date) => addDays(date, -((new Date(date).getUTCDay() + 6) % WEEK_DAYS));

const firstOfMonth = (date) => `${date.slice(0, 8)}01`;

const isLastOfMonth = (date) => addDays(date, 1).endsWith('-01');

const monthBefore = (date) => {
  const to = addDays(firstOfMonth(date), -1);
  return { from: firstOfMonth(to), to };
};

const earlierOf = (one, other) => (one < other ? one : other);

const daysEarlier = ({ from, to }, days) => ({ from: addDays(from, -days), to: addDays(to, -days) });

const monthEarlier = (date) => {
  const { to: last } = monthBefore(date);
  return earlierOf(last.slice(0, 8) + date.slice(8), last);
};

/** Each from the store's today. `compare` says what its period before is. */
export const namedPeriods = {
  yesterday: (today) => daysEarlier({ from: today, to: today }, 1),
  thisWeek: (today) => ({ from: mondayOf(today), to: today, compare: 'week' }),
  lastWeek: (today) => ({ from: addDays(mondayOf(today), -WEEK_DAYS), to: addDays(mondayOf(today), -1) }),
  last7Days: (today) => ({ from: addDays(today, 1 - WEEK_DAYS), to: today }),
  thisMonth: (today) => ({ from: firstOfMonth(today), to: today, compare: 'month' }),
  lastMonth: monthBefore,
};

export const COMPARISONS = ['week', 'month'];

/**
 * What a range is set beside: the same days a `week` or a `month` earlier. Without `compare`, a calendar month has
 * the month before it, and any other range as many days just before it.
 */
export const periodBefore = ({ from, to, compare }) => {
  if (compare === 'week') return daysEarlier({ from, to }, WEEK_DAYS);
  if (from === firstOfMonth(to) && isLastOfMonth(to)) return monthBefore(from);
  if (compare === 'month') return { from: monthEarlier(from), to: monthEarlier(to) };
  return daysEarlier({ from, to }, daysBetween(from, to) + 1);
};

/** The range in order, as ranges of at most `days` dates. */
export const splitRange = ({ from, to }, days) =>
  Array.from({ length: Math.floor(daysBetween(from, to) / days) + 1 }, (_, index) => ({
    from: addDays(from, index * days),
    to: addDays(from, Math.min((index + 1) * days - 1, daysBetween(from, to))),
  }));
