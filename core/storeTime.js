// Instants in a store's timezone. The server's business: Hermes gets some timezones wrong.
import { formatNearDate, HOUR_MS, MINUTE_MS } from './dates.js';

const formatterFor = (locale, options) => {
  const byTimezone = new Map();
  return (timeZone) => {
    if (!byTimezone.has(timeZone)) {
      byTimezone.set(timeZone, new Intl.DateTimeFormat(locale, { ...options, timeZone }));
    }
    return byTimezone.get(timeZone);
  };
};

const dateFormatter = formatterFor('en-US', { year: 'numeric', month: '2-digit', day: '2-digit' });
const timeFormatter = formatterFor('en-US', { hour: 'numeric', minute: '2-digit' });

/** An instant is a Date, epoch milliseconds or ISO text. */
export const businessDateAt = (instant, timezone) => {
  const [month, day, year] = dateFormatter(timezone).format(new Date(instant)).split('/');
  return `${year}-${month}-${day}`;
};

/** `6:42 PM`. */
export const formatStoreTime = (instant, timezone) => timeFormatter(timezone).format(new Date(instant));

/** `6:42 PM` when it is `today` in the store, else `Mar 4, 6:42 PM`. Null stays null. */
export const formatStoreMoment = (instant, { timezone, today }) => {
  if (instant === null) return null;
  const date = businessDateAt(instant, timezone);
  const time = formatStoreTime(instant, timezone);
  return date === today ? time : `${formatNearDate(date, today)}, ${time}`;
};

/** Searched for, not computed, since a day may have 23 or 25 hours and may not start at 00:00. */
export const minutesUntilNextDate = (now, timezone) => {
  const today = businessDateAt(now, timezone);
  let stillToday = 0;
  let nextDate = (27 * HOUR_MS) / MINUTE_MS;
  while (nextDate - stillToday > 1) {
    const middle = Math.floor((stillToday + nextDate) / 2);
    if (businessDateAt(+now + middle * MINUTE_MS, timezone) === today) stillToday = middle;
    else nextDate = middle;
  }
  return nextDate;
};
