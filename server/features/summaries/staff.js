import { summarizeCashouts } from '#core/cashoutTotals';
import { sumOf } from '#core/formulas';
import { groupBy } from '#core/groupBy';
import { MACHINE_WIN_TYPES } from '../findings/paidOverOut.js';

const cashoutsDuring = (shifts, cashoutGroups) => {
  const dates = new Set(shifts.map(({ businessDate }) => businessDate));
  return summarizeCashouts(cashoutGroups.filter(({ businessDate }) => dates.has(businessDate)));
};

// Only dates with a submitted report: a shift that is still running has paid, and has no OUT yet.
const paidOverOutOf = (shifts, cashoutGroups) => {
  const compared = shifts.filter(({ settings }) => settings.cashoutsPayMachineOut);
  if (compared.length === 0) return null;
  const { byType } = cashoutsDuring(compared, cashoutGroups);
  return MACHINE_WIN_TYPES.reduce((gap, type) => gap + byType[type], 0) - sumOf(compared, 'totalOutCents');
};

const summarizePerson = (shifts, cashoutGroups) => {
  const { staffId, staffName } = shifts[0] ?? cashoutGroups[0];
  const cashouts = summarizeCashouts(cashoutGroups);
  const hasCounted = shifts.some(({ overShortCents }) => overShortCents !== null);
  return {
    staffId,
    staffName,
    submittedShifts: shifts.length,
    cashouts,
    cashoutsCents: cashouts.completedCents,
    unreportedCents: cashouts.completedCents - cashoutsDuring(shifts, cashoutGroups).completedCents,
    overShortCents: hasCounted ? sumOf(shifts, 'overShortCents') : null,
    paidOverOutCents: paidOverOutOf(shifts, cashoutGroups),
  };
};

const byPerson = (records) => groupBy(records, ({ staffId }) => staffId);

/** A line for everyone with a submitted report or a cashout, by name. */
export const summarizeStaff = (submittedShifts, cashoutGroups) => {
  const shiftsOf = byPerson(submittedShifts);
  const groupsOf = byPerson(cashoutGroups);
  return [...new Set([...shiftsOf.keys(), ...groupsOf.keys()])]
    .map((staffId) => summarizePerson(shiftsOf.get(staffId) ?? [], groupsOf.get(staffId) ?? []))
    .sort((one, other) => one.staffName.localeCompare(other.staffName));
};
