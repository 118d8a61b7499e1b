// Calendar arithmetic on `YYYY-MM-DD` text. No timezone or clock enters here, so the phone may use it too.
import { SHIFT_LOOKBACK_DAYS } from './limits.js';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

const WEEKDAYS = 'Sunday Monday Tuesday Wednesday Thursday Friday Saturday'.split(' ');
const MONTHS = 'January February March April May June July August September October November December'.split(
  ' ',
);

export const addDays = (date, days) => new Date(Date.parse(date) + days * DAY_MS).toISOString().slice(0, 10);

export const daysBetween = (from, to) => (Date.parse(to) - Date.parse(from)) / DAY_MS;

/** Every date from `from` to `to`, both included. */
export const datesFromTo = (from, to) =>
  Array.from({ length: daysBetween(from, to) + 1 }, (_, offset) => addDays(from, offset));

/** The dates a shift report may be started for, today first. */
export const shiftDates = (today) => datesFromTo(addDays(today, -SHIFT_LOOKBACK_DAYS), today).reverse();

const dateStyles = {
  long: ({ weekday, month, day }) => `${weekday}, ${month} ${day}`,
  medium: ({ weekday, month, day }) => `${weekday.slice(0, 3)}, ${month.slice(0, 3)} ${day}`,
  short: ({ month, day }) => `${month.slice(0, 3)} ${day}`,
  withYear: ({ month, day, year }) => `${month.slice(0, 3)} ${day}, ${year}`,
};

/** long: `Thursday, March 4`; medium: `Thu, Mar 4`; short: `Mar 4`; withYear: `Mar 4, 2027`. */
export const formatDate = (date, style = 'medium') => {
  const utc = new Date(date);
  return dateStyles[style]({
    weekday: WEEKDAYS[utc.getUTCDay()],
    month: MONTHS[utc.getUTCMonth()],
    day: utc.getUTCDate(),
    year: utc.getUTCFullYear(),
  });
};

/** `Mar 4`, with the year when it is not this year. */
export const formatNearDate = (date, today) =>
  formatDate(date, date.slice(0, 4) === today.slice(0, 4) ? 'short' : 'withYear');

/** `today`, `yesterday` or `Mar 4`, which it always is where today is not known. */
export const formatRelativeDate = (date, today) =>
  today
    ? (['today', 'yesterday'][daysBetween(date, today)] ?? formatNearDate(date, today))
    : formatDate(date, 'short');

/** A store's `dayEndsAtHour`: `midnight` or `6 AM`. */
export const formatDayEnd = (hour) => (hour === 0 ? 'midnight' : `${hour} AM`);
