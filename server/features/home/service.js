import { summarizeCashouts } from '#core/cashoutTotals';
import { addDays, shiftDates } from '#core/dates';
import { minutesUntilNextDate } from '#core/storeTime';
import { findReopening } from '../audit/service.js';
import { summarizeDays } from '../days/history.js';
import { isLocked } from '../locks/dayLocks.js';
import { countMachinesRead } from '../shifts/progress.js';
import { findWrittenShift } from '../shifts/queries.js';
import { staffReminders } from '../staff/members.js';
import { countPending, selectDayGroups } from '../totals/cashouts.js';
import { hasPaidOn, selectFinishedDates, selectOwnPastDrafts } from './queries.js';
import { getSetUpList } from './setUpList.js';

const shiftProgress = async (scope, businessDate, locked) => {
  const shift = await findWrittenShift(scope, scope.userId, businessDate);
  const status = locked ? 'locked' : (shift?.status ?? 'none');
  const reopened = status === 'draft' && (await findReopening(scope, shift));
  return { businessDate, status, ...(await countMachinesRead(scope, shift)), ...(reopened && { reopened }) };
};

const datesOf = (rows) => new Set(rows.map(({ businessDate }) => businessDate));

/** The caller's past drafts, and the dates still open to a report on which they paid out. The latest is first. */
const listUnfinished = async (scope) => {
  const unfinished = datesOf(await selectOwnPastDrafts(scope));
  const recent = shiftDates(scope.today).slice(1);
  const finished = datesOf(await selectFinishedDates(scope, recent.at(-1), recent[0]));
  for (const date of recent) {
    if (!finished.has(date) && !unfinished.has(date) && (await hasPaidOn(scope, date))) unfinished.add(date);
  }
  const shifts = [];
  for (const date of [...unfinished].sort().reverse()) shifts.push(await shiftProgress(scope, date, false));
  return shifts;
};

const managerExtras = async (scope, yesterday) => {
  const [{ status }] = await summarizeDays(scope, yesterday, yesterday);
  return {
    storeReportDate: status === 'none' || status === 'locked' ? scope.today : yesterday,
    approvalCount: await countPending(scope),
    ...(await staffReminders(scope)),
    setUp: await getSetUpList(scope),
  };
};

export const getHome = async (scope) => {
  const { today, userId, storeName, role } = scope;
  const yesterday = addDays(today, -1);
  const groups = await selectDayGroups(scope, today);
  const { completedCents, pendingCents, pendingCount } = summarizeCashouts(groups);
  const locked = await isLocked(scope, today);
  const unfinishedShifts = await listUnfinished(scope);
  return {
    businessDate: today,
    minutesLeftToday: minutesUntilNextDate(scope.now, scope),
    storeName,
    role,
    settings: scope.settings,
    locked,
    yesterdayLocked: await isLocked(scope, yesterday),
    paidTodayCents: completedCents,
    myPaidCents: summarizeCashouts(groups, { staffId: userId }).completedCents,
    pendingCents,
    pendingCount,
    shift: await shiftProgress(scope, today, locked),
    unfinishedShifts,
    unfinishedShift: unfinishedShifts[0] ?? null,
    ...(role === 'manager' && (await managerExtras(scope, yesterday))),
  };
};
