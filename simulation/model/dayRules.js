// The rules of the day's end and of Home, in the form that cashoutRules.js describes.
import { centsOf, isWritten } from './books.js';
import { dateAt, plusDays } from './calendar.js';

const hasRecords = ({ cashouts, shifts, storeReport }) =>
  cashouts.length > 0 || [storeReport, ...shifts.values()].some(isWritten);

export const changeSettings = (books, { body, today, nowMs }) => {
  const { settings } = books;
  Object.assign(settings, body);
  const date = dateAt(settings, nowMs);
  const isInTheWay = (day) => (day.date === date && day.isLocked) || (day.date > date && hasRecords(day));
  books.heldDate = date < today && [...books.days.values()].some(isInTheWay) ? today : null;
  return { ...settings };
};

const unfinishedDates = ({ days }, userId, today) => {
  const isUnfinished = ({ date, shifts, cashouts }) => {
    const shift = shifts.get(userId);
    if (shift && isWritten(shift)) return !shift.isSubmitted;
    const hasPaid = cashouts.some(({ staffId, status }) => staffId === userId && status !== 'rejected');
    return hasPaid && date >= plusDays(today, -7);
  };
  const dates = [...days.values()].filter((day) => day.date < today && !day.isLocked && isUnfinished(day));
  return dates
    .map(({ date }) => date)
    .sort()
    .reverse();
};

export const readHome = (books, { userId, today }) => {
  const day = books.day(today);
  return {
    businessDate: today,
    locked: day.isLocked,
    yesterdayLocked: books.day(plusDays(today, -1)).isLocked,
    paidTodayCents: centsOf(day, 'completed'),
    myPaidCents: centsOf(day, 'completed', userId),
    pendingCents: centsOf(day, 'pending_approval'),
    unfinishedShifts: unfinishedDates(books, userId, today).map((businessDate) => ({ businessDate })),
  };
};
