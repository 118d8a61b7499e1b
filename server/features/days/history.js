import { pick } from 'es-toolkit/object/pick';
import { addDays, datesFromTo } from '#core/dates';
import { parseOrThrow } from '#core/errors';
import { STORE_FIELDS, storeFinalOf } from '#core/formulas';
import { body, businessDate } from '#core/schemas/fields';
import { PAGE_PROBE, readCursor, toPage } from '#server/db/paging.js';
import { readSnapshot } from '#server/db/transactions.js';
import { refuseFutureDate } from '../locks/dayLocks.js';
import { selectMachines } from '../machines/queries.js';
import { selectShifts } from '../shifts/queries.js';
import { hasCashouts } from '../totals/cashouts.js';
import { selectStoreReports } from '../totals/queries.js';
import { emptyStoreReport, withTotals } from '../totals/storeReport.js';
import { machineBreakdown, rankedByNet } from './machines.js';
import { findFirstDate, selectDatesWithRecords, selectLockedDates } from './queries.js';

const SUMMARY_FIGURES = [...STORE_FIELDS, 'totalInCents', 'totalOutCents', 'profitCents'];

const summarizeDay = async (scope, date, saved, shifts) => {
  const report = saved ?? withTotals(emptyStoreReport(scope, date), shifts);
  const hasActivity =
    [...STORE_FIELDS, 'note'].some((name) => report[name] !== null) ||
    shifts.length > 0 ||
    (await hasCashouts(scope, date));
  return {
    businessDate: date,
    status: hasActivity ? report.status : 'none',
    ...pick(report, SUMMARY_FIGURES),
    finalCents: storeFinalOf(report),
    note: report.note,
    submittedShifts: shifts.filter(({ submittedAt }) => submittedAt).length,
  };
};

/** One summary for each date, oldest first. `status` is `none` on a date with no cashout or report. */
export const summarizeDays = async (scope, from, to) => {
  const reports = await selectStoreReports(scope, from, to);
  const shifts = await selectShifts(scope, from, to);
  const summaries = [];
  for (const date of datesFromTo(from, to)) {
    const isOfDate = (record) => record.businessDate === date;
    summaries.push(await summarizeDay(scope, date, reports.find(isOfDate), shifts.filter(isOfDate)));
  }
  return summaries;
};

const datedCursor = body({ cursor: businessDate });

export const listDays = (scope, { cursor }) =>
  readSnapshot(scope, async (snapshot) => {
    const after = readCursor(cursor);
    const to = after ? addDays(parseOrThrow(datedCursor, { cursor: after.key }).cursor, -1) : scope.today;
    const from = [await findFirstDate(snapshot), addDays(to, 1 - PAGE_PROBE)].sort().at(-1);
    const newestFirst = (await summarizeDays(snapshot, from, to)).reverse();
    return { ...toPage(newestFirst, (day) => day, 'businessDate'), today: scope.today };
  });

/** The days before today that have a cashout or a report and no lock, however far back they lie. */
export const countUnlockedDays = (scope) =>
  readSnapshot(scope, async (snapshot) => {
    const locked = new Set(await selectLockedDates(snapshot));
    const past = datesFromTo(await findFirstDate(snapshot), scope.today).slice(0, -1);
    const unlocked = await selectDatesWithRecords(
      snapshot,
      past.filter((date) => !locked.has(date)),
    );
    return { count: unlocked.length, oldestDate: unlocked[0] ?? null };
  });

export const getTrends = (scope, { days, to = scope.today }) =>
  readSnapshot(scope, async (snapshot) => {
    refuseFutureDate(scope, to);
    const from = addDays(to, 1 - days);
    const machines = await machineBreakdown(snapshot, await selectMachines(snapshot), from, to);
    return {
      from,
      to,
      days: await summarizeDays(snapshot, from, to),
      machines: rankedByNet(machines),
    };
  });
