// Calendar arithmetic on `YYYY-MM-DD` text. No timezone or clock enters here, so the phone may use it too.
import { t } from './language.js';
import { SHIFT_LOOKBACK_DAYS } from './limits.js';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export const addDays = (date, days) => new Date(Date.parse(date) + days * DAY_MS).toISOString().slice(0, 10);

export const daysBetween = (from, to) => (Date.parse(to) - Date.parse(from)) / DAY_MS;

/** Every date from `from` to `to`, both included. */
export const datesFromTo = (from, to) =>
  Array.from({ length: daysBetween(from, to) + 1 }, (_, offset) => addDays(from, offset));

/** The dates a shift report may be started for, today first. */
export const shiftDates = (today) => datesFromTo(addDays(today, -SHIFT_LOOKBACK_DAYS), today).reverse();

const longNames = () => ({
  weekdays: t('Sunday Monday Tuesday Wednesday Thursday Friday Saturday'),
  months: t('January February March April May June July August September October November December'),
});

const shortNames = () => ({
  weekdays: t('Sun Mon Tue Wed Thu Fri Sat'),
  months: t('Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'),
});

const dateStyles = {
  long: ({ weekday, month, day }) => t('long|{weekday}, {month} {day}', { weekday, month, day }),
  medium: ({ weekday, month, day }) => t('{weekday}, {month} {day}', { weekday, month, day }),
  short: ({ month, day }) => t('{month} {day}', { month, day }),
  withYear: ({ month, day, year }) => t('{month} {day}, {year}', { month, day, year }),
};

/** long: `Thursday, March 4`; medium: `Thu, Mar 4`; short: `Mar 4`; withYear: `Mar 4, 2027`. */
export const formatDate = (date, style = 'medium') => {
  const utc = new Date(date);
  const { weekdays, months } = style === 'long' ? longNames() : shortNames();
  return dateStyles[style]({
    weekday: weekdays.split(' ')[utc.getUTCDay()],
    month: months.split(' ')[utc.getUTCMonth()],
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
    ? ([t('today'), t('yesterday')][daysBetween(date, today)] ?? formatNearDate(date, today))
    : formatDate(date, 'short');

/** A store's `dayEndsAtHour`: `midnight` or `6 AM`. */
export const formatDayEnd = (hour) => (hour === 0 ? t('midnight') : `${hour} AM`);
