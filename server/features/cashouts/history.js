import { summarizeCashouts } from '#core/cashoutTotals';
import { MINUTE_MS } from '#core/dates';
import { orNotFound } from '#core/errors';
import { REPEAT_WARNING_MINUTES } from '#core/limits';
import { businessDateAt } from '#core/storeTime';
import { readCursor, toJsonPage, toPage } from '#server/db/paging.js';
import { findCustomer } from '../customers/queries.js';
import { isLocked } from '../locks/dayLocks.js';
import { selectDayGroups } from '../totals/cashouts.js';
import { presentCashout } from './present.js';
import { findCashout, selectCashouts } from './queries.js';

const cashoutIn = (scope, { json }) => presentCashout(scope, JSON.parse(json));

export const listCashoutsAsJson = async (scope, { cursor, ...filter }) =>
  toJsonPage(
    await selectCashouts(scope, filter, readCursor(cursor)),
    (row) => (row.decision ? JSON.stringify(cashoutIn(scope, row)) : row.json),
    'businessDate',
  );

export const getCashout = async (scope, id) => {
  const cashout = presentCashout(scope, orNotFound(await findCashout(scope, id)));
  return { ...cashout, dayLocked: await isLocked(scope, cashout.businessDate) };
};

/** A customer's cashouts of today, and of yesterday while the repeat warning still reaches across the day's end. */
export const listRecentCashouts = async (scope, customerId, { cursor }) => {
  const customer = orNotFound(await findCustomer(scope, customerId));
  const nowMs = Date.parse(scope.now);
  const fromDate = businessDateAt(nowMs - REPEAT_WARNING_MINUTES * MINUTE_MS, scope);
  const rows = await selectCashouts(scope, { customerId, fromDate }, readCursor(cursor));
  const withAge = (row) => {
    const cashout = cashoutIn(scope, row);
    return { ...cashout, ageMs: nowMs - Date.parse(cashout.createdAt) };
  };
  const locked = await isLocked(scope, scope.today);
  return { ...toPage(rows, withAge, 'businessDate'), customer, today: scope.today, locked };
};

export const getDayTotals = async (scope, businessDate) => {
  const groups = await selectDayGroups(scope, businessDate);
  const locked = await isLocked(scope, businessDate);
  return { businessDate, today: scope.today, locked, groups, ...summarizeCashouts(groups) };
};
