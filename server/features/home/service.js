import { summarizeCashouts } from '#core/cashoutTotals';
import { addDays } from '#core/dates';
import { minutesUntilNextDate } from '#core/storeTime';
import { summarizeDays } from '../days/history.js';
import { findLock } from '../locks/dayLocks.js';
import { findShift, selectOwnDraftDates } from '../shifts/queries.js';
import { countPending, selectDayGroups, sumCompleted } from '../totals/cashouts.js';
import { countDeletionRequests, countMachinesRead } from './queries.js';

const shiftProgress = async (scope, businessDate, locked) => {
  const shift = await findShift(scope, scope.userId, businessDate);
  const status = locked ? 'locked' : (shift?.status ?? 'none');
  return { businessDate, status, ...(await countMachinesRead(scope, shift?.id ?? '')) };
};

/** Yesterday, where the caller paid out and wrote no report; else their latest draft before today. */
const unfinishedDate = async (scope, yesterday) => {
  const owesYesterday =
    !(await findShift(scope, scope.userId, yesterday)) &&
    !(await findLock(scope, yesterday)) &&
    (await sumCompleted(scope, scope.userId, yesterday)) > 0;
  return owesYesterday ? yesterday : (await selectOwnDraftDates(scope)).find((date) => date < scope.today);
};

const managerExtras = async (scope, yesterday) => {
  const [{ status }] = await summarizeDays(scope, yesterday, yesterday);
  return {
    storeReportDate: status === 'none' || status === 'locked' ? scope.today : yesterday,
    approvalCount: await countPending(scope),
    deletionRequestCount: await countDeletionRequests(scope),
  };
};

export const getHome = async (scope) => {
  const { today, userId, storeName, role } = scope;
  const yesterday = addDays(today, -1);
  const groups = await selectDayGroups(scope, today);
  const { completedCents, pendingCents, pendingCount } = summarizeCashouts(groups);
  const locked = Boolean(await findLock(scope, today));
  const unfinished = await unfinishedDate(scope, yesterday);
  return {
    businessDate: today,
    minutesLeftToday: minutesUntilNextDate(scope.now, scope),
    storeName,
    role,
    settings: scope.settings,
    locked,
    paidTodayCents: completedCents,
    myPaidCents: summarizeCashouts(groups, { staffId: userId }).completedCents,
    pendingCents,
    pendingCount,
    shift: await shiftProgress(scope, today, locked),
    unfinishedShift: unfinished ? await shiftProgress(scope, unfinished, false) : null,
    ...(role === 'manager' && (await managerExtras(scope, yesterday))),
  };
};
