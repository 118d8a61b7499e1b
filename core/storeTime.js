// Instants in a store's timezone. The server's business: Hermes gets some timezones wrong.
import { formatNearDate, HOUR_MS, MINUTE_MS } from './dates.js';

// Formatting is slow and nearly every call is for the present, so each timezone keeps its last minute's text.
const formatterFor = (options) => {
  const byTimezone = new Map();
  return (instant, timeZone) => {
    if (!byTimezone.has(timeZone))
      byTimezone.set(timeZone, { formatter: new Intl.DateTimeFormat('en-US', { ...options, timeZone }) });
    const kept = byTimezone.get(timeZone);
    const date = new Date(instant);
    const minute = Math.floor(date / MINUTE_MS);
    if (kept.minute !== minute) Object.assign(kept, { minute, text: kept.formatter.format(date) });
    return kept.text;
  };
};

const formatSlashedDate = formatterFor({ year: 'numeric', month: '2-digit', day: '2-digit' });

/** An instant is a Date, epoch milliseconds or ISO text. */
export const businessDateAt = (instant, timezone) => {
  const [month, day, year] = formatSlashedDate(instant, timezone).split('/');
  return `${year}-${month}-${day}`;
};

/** `6:42 PM`, for an instant and a timezone. */
export const formatStoreTime = formatterFor({ hour: 'numeric', minute: '2-digit' });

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
