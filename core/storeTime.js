// Instants in a store's timezone. The server's business: Hermes gets some timezones wrong.
import { addDays, daysBetween, formatNearDate, HOUR_MS, MINUTE_MS } from './dates.js';
import { inLanguage } from './language.js';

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

const formatDateAndHour = formatterFor({
  year: 'numeric',
  month: '2-digit',
  day: '2-digit',
  hour: '2-digit',
  hourCycle: 'h23',
});

const wallClockAt = (instant, timezone) => {
  const [month, day, year, hour] = formatDateAndHour(instant, timezone).match(/\d+/g);
  return { date: `${year}-${month}-${day}`, hour: Number(hour) };
};

/** An instant is a Date, epoch milliseconds or ISO text. */
export const calendarDateAt = (instant, timezone) => wallClockAt(instant, timezone).date;

/** The calendar date, less one day while the store's clock reads earlier than the day's end. */
export const businessDateAt = (instant, { timezone, dayEndsAtHour }) => {
  const { date, hour } = wallClockAt(instant, timezone);
  return hour < dayEndsAtHour ? addDays(date, -1) : date;
};

// No two rules are further apart. A date held further ahead came from a server clock that was wrong.
const LONGEST_HOLD_DAYS = 2;

/** The business date, or the `heldDate` that a changed hour or timezone has yet to reach. */
export const todayAt = (now, rules) => {
  const date = businessDateAt(now, rules);
  const { heldDate } = rules;
  return heldDate > date && daysBetween(date, heldDate) <= LONGEST_HOLD_DAYS ? heldDate : date;
};

/** `6:42 PM`, for an instant and a timezone. A cashout stores it, so it is the same in every language. */
export const formatStoreTime = formatterFor({ hour: 'numeric', minute: '2-digit' });

export const localDateAndTime = (instant, { timezone }) => ({
  localDate: calendarDateAt(instant, timezone),
  localTime: formatStoreTime(instant, timezone),
});

/** `6:42 PM` when both the calendar and the books call it `today`, else `Mar 4, 6:42 PM`. Null stays null. */
export const formatStoreMoment = (instant, scope) => {
  if (instant === null) return null;
  const { timezone, today } = scope;
  const date = calendarDateAt(instant, timezone);
  const time = formatStoreTime(instant, timezone);
  const isToday = date === today && businessDateAt(instant, scope) === today;
  return isToday ? time : `${inLanguage(scope.language, () => formatNearDate(date, today))}, ${time}`;
};

/** Searched for, not computed, since a day may have 23 or 25 hours and its last hour may be skipped. */
export const minutesUntilNextDate = (now, rules) => {
  const nowMs = +new Date(now);
  const today = todayAt(nowMs, rules);
  let stillToday = 0;
  let nextDate = ((24 * LONGEST_HOLD_DAYS + 27) * HOUR_MS) / MINUTE_MS;
  while (nextDate - stillToday > 1) {
    const middle = Math.floor((stillToday + nextDate) / 2);
    if (businessDateAt(nowMs + middle * MINUTE_MS, rules) <= today) stillToday = middle;
    else nextDate = middle;
  }
  return nextDate;
};
