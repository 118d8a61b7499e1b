import { addDays } from '#core/dates';
import { findingsOfReport } from '#core/findings';
import { groupBy } from '#core/groupBy';
import { readSnapshot } from '#server/db/transactions.js';
import { selectMachines } from '../machines/queries.js';
import { selectMeterJumps, selectUnusualReadings } from '../machines/readings/history.js';
import { selectDatedReadings } from '../machines/readings/queries.js';
import { selectShifts } from '../shifts/queries.js';
import { findChangedCustomers, findRepeatBonuses } from './ofCustomers.js';
import {
  findDrawersOff,
  findMeterResets,
  findSameReadings,
  groupMeterJumps,
  groupUnusualReadings,
} from './ofReports.js';
import { findPaidOverOut } from './paidOverOut.js';
import {
  selectCashoutsOfChangedCustomers,
  selectCustomerChanges,
  selectPayers,
  selectRepeatedBonuses,
} from './queries.js';

const byDate = (records) => groupBy(records, ({ businessDate }) => businessDate);

const findInReadings = async (scope, from, { shifts, readings, withDayBefore }) => {
  const isInRange = ({ businessDate }) => businessDate >= from;
  return [
    ...groupUnusualReadings(await selectUnusualReadings(scope, readings, from)),
    ...findSameReadings(withDayBefore).filter(isInRange),
    ...groupMeterJumps(await selectMeterJumps(scope, readings, from), shifts),
    ...findMeterResets(readings),
  ];
};

const findInCashouts = async (scope, from, to, shifts) => {
  const shiftsOn = byDate(shifts.toSorted((one, other) => one.submittedAt.localeCompare(other.submittedAt)));
  // A date keeps the settings of its last report, so that a later change raises or hides nothing in the past.
  const settingsOn = (date) => shiftsOn.get(date)?.at(-1).settings ?? scope.settings;
  const paysOut = shifts.some(({ settings }) => settings.cashoutsPayMachineOut);
  const payers = paysOut ? await selectPayers(scope, from, to) : [];
  const changes = await selectCustomerChanges(scope, from);
  const ofChanged = changes.length > 0 ? await selectCashoutsOfChangedCustomers(scope, from, to) : [];
  return [
    ...[...byDate(payers)].flatMap(([date, ofDate]) =>
      findPaidOverOut(ofDate, shiftsOn.get(date) ?? [], settingsOn(date)),
    ),
    ...findRepeatBonuses(await selectRepeatedBonuses(scope, from, to), settingsOn),
    ...findChangedCustomers(ofChanged, changes),
  ];
};

const largestFirst = (one, other) =>
  Math.abs(other.amountCents) - Math.abs(one.amountCents) ||
  ['businessDate', 'kind', 'staffName', 'machineLabel', 'customerName'].reduce(
    (order, field) => order || (one[field] ?? '').localeCompare(other[field] ?? ''),
    0,
  );

/** The submitted shift reports of these dates, with their readings and the machines. */
export const selectSubmitted = async (scope, from, to) => {
  const withDayBefore = await selectDatedReadings(scope, addDays(from, -1), to);
  return {
    shifts: (await selectShifts(scope, from, to)).filter(({ submittedAt }) => submittedAt),
    machines: await selectMachines(scope),
    readings: withDayBefore.filter(({ businessDate }) => businessDate >= from),
    withDayBefore,
  };
};

/** As `selectFindings`, for a caller that has these dates' `selectSubmitted` already. */
export const selectFindingsWith = async (scope, from, to, submitted) => {
  const { shifts, machines } = submitted;
  const labelOf = new Map(machines.map(({ id, label }) => [id, label]));
  const labelled = (record) => ({
    ...record,
    ...(record.machineId && { machineLabel: labelOf.get(record.machineId) }),
    ...(record.jumps && { jumps: record.jumps.map(labelled) }),
  });
  return [
    ...findDrawersOff(shifts),
    ...(await findInReadings(scope, from, submitted)),
    ...(await findInCashouts(scope, from, to, shifts)),
  ]
    .map(labelled)
    .sort(largestFirst);
};

/** What is worth a look on these dates, largest first. `scope` is a snapshot or a transaction. */
export const selectFindings = async (scope, from, to = from) =>
  selectFindingsWith(scope, from, to, await selectSubmitted(scope, from, to));

export const listOwnFindings = (scope, date) =>
  readSnapshot(scope, async (snapshot) => ({
    findings: findingsOfReport(await selectFindings(snapshot, date), scope.userId),
  }));
