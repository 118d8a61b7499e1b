import { setImmediate } from 'node:timers/promises';
import pLimit from 'p-limit';
import { addCashoutTotals, summarizeCashouts } from '#core/cashoutTotals';
import { orNotFound } from '#core/errors';
import { machineTotals, sumOf } from '#core/formulas';
import { groupBy } from '#core/groupBy';
import { periodBefore, splitRange } from '#core/periods';
import { localDateAndTime } from '#core/storeTime';
import { dialectOf } from '#server/db/prepared.js';
import { atPresent, readSnapshot } from '#server/db/transactions.js';
import { countUnlockedDays, summarizeDays } from '../days/history.js';
import { netsOfMachines, rankedByNet } from '../days/machines.js';
import { selectFindingsWith, selectSubmitted } from '../findings/service.js';
import { selectMachines } from '../machines/queries.js';
import { requireManagedStores } from '../stores/asManager.js';
import { countPending, selectDatedGroups } from '../totals/cashouts.js';
import { selectStoreReports } from '../totals/queries.js';
import { findStoreRules, sumCompletedCashouts, sumReadingsByDate } from './queries.js';
import { summarizeStaff } from './staff.js';
import { addTotals, sumsOf, totalsOfDays } from './totals.js';

const DAYS_PER_PART = 31;
const NET_FIGURES = ['inCents', 'outCents', 'netCents'];

/**
 * Reads a month at a time, so that years take no more memory than that, and joins the lists that `read` gives.
 * All that concerns a date comes from one snapshot, so totals still agree with their parts.
 */
const readInParts = async (scope, range, read) => {
  const joined = {};
  for (const { from, to } of splitRange(range, DAYS_PER_PART)) {
    const lists = await readSnapshot(scope, (snapshot) => read(snapshot, from, to));
    for (const [name, list] of Object.entries(lists)) (joined[name] ??= []).push(...list);
    // SQLite answers without ever leaving the event loop, so waiting cashouts need their turn here.
    await setImmediate();
  }
  return joined;
};

const readTotals = async (scope, range) => {
  const { days, paid } = await readInParts(scope, range, async (snapshot, from, to) => ({
    days: await summarizeDays(snapshot, from, to),
    paid: [{ cents: await sumCompletedCashouts(snapshot, from, to) }],
  }));
  return totalsOfDays(range, days, sumOf(paid, 'cents'), scope.today);
};

const readDetails = async (snapshot, from, to) => {
  const submitted = await selectSubmitted(snapshot, from, to);
  return {
    days: await summarizeDays(snapshot, from, to),
    shifts: submitted.shifts,
    cashoutGroups: await selectDatedGroups(snapshot, from, to),
    machines: netsOfMachines(submitted.machines, submitted.readings),
    findings: await selectFindingsWith(snapshot, from, to, submitted),
  };
};

const oneForEachMachine = (machines) =>
  [...groupBy(machines, ({ machineId }) => machineId).values()].map((parts) => ({
    ...parts[0],
    ...sumsOf(parts, NET_FIGURES),
  }));

export const getSummary = async (scope, period) => {
  const { days, shifts, cashoutGroups, machines, findings } = await readInParts(scope, period, readDetails);
  const cashouts = summarizeCashouts(cashoutGroups);
  return {
    ...totalsOfDays(period, days, cashouts.completedCents, scope.today),
    previous: await readTotals(scope, periodBefore(period)),
    cashouts,
    days,
    machines: rankedByNet(oneForEachMachine(machines)),
    staff: summarizeStaff(shifts, cashoutGroups),
    findings: findings.sort((one, other) => Math.abs(other.amountCents) - Math.abs(one.amountCents)),
    today: scope.today,
    ...localDateAndTime(scope.now, scope),
  };
};

const summarizeStore = async (caller, { id: storeId, name: storeName }, period) => {
  const scope = atPresent({ ...caller, storeId }, await findStoreRules(caller, storeId));
  return {
    storeId,
    storeName,
    ...(await getSummary(scope, period)),
    daysToLock: (await countUnlockedDays(scope)).count,
    pendingCount: await countPending(scope),
  };
};

// Few enough to leave memory and connections for cashouts. On SQLite a second would only make those wait longer.
const STORES_AT_ONCE = { postgres: 3, sqlite: 1 };

export const getOverview = async (caller, period) => {
  const limit = pLimit(STORES_AT_ONCE[dialectOf(caller.db)]);
  const items = await limit.map(await requireManagedStores(caller), (store) =>
    summarizeStore(caller, store, period),
  );
  const total = {
    ...addTotals(items),
    previous: addTotals(items.map(({ previous }) => previous)),
    cashouts: items.map(({ cashouts }) => cashouts).reduce(addCashoutTotals),
  };
  return { items, total };
};

export const getMachineDays = (scope, { machineId, from, to }) =>
  readSnapshot(scope, async (snapshot) => {
    const { label, active } = orNotFound((await selectMachines(snapshot)).find(({ id }) => id === machineId));
    const reports = await selectStoreReports(snapshot, from, to);
    const statusOn = new Map(reports.map(({ businessDate, status }) => [businessDate, status]));
    const days = (await sumReadingsByDate(snapshot, machineId, from, to)).map((sum) => ({
      businessDate: sum.businessDate,
      provisional: statusOn.get(sum.businessDate) !== 'locked',
      ...machineTotals(sum),
    }));
    return { machineId, label, active, ...sumsOf(days, NET_FIGURES), days };
  });
