import { addDays } from '#core/dates';
import { machineTotals, READING_FIELDS } from '#core/formulas';
import { selectShifts } from '../shifts/queries.js';
import { selectSubmittedReadings, sumReadingsByMachine } from './queries.js';

/** IN, OUT and net of each machine that has a submitted reading in the range, in the machines' order. */
export const machineBreakdown = async (scope, machines, from, to) => {
  const sums = new Map((await sumReadingsByMachine(scope, from, to)).map((sum) => [sum.machineId, sum]));
  return machines
    .filter(({ id }) => sums.has(id))
    .map(({ id, label, active }) => ({ machineId: id, label, active, ...machineTotals(sums.get(id)) }));
};

/**
 * The same non-zero figures for one machine in two reports usually mean that it was counted twice.
 * The day before is searched too, since a shift that ends after midnight may be filed under both dates.
 */
export const findDuplicateReadings = async (scope, machines, date) => {
  const range = [addDays(date, -1), date];
  const shiftOf = new Map((await selectShifts(scope, ...range)).map((shift) => [shift.id, shift]));
  const alike = new Map();
  for (const reading of await selectSubmittedReadings(scope, ...range)) {
    const figures = READING_FIELDS.map((field) => reading[field]);
    if (figures.every((cents) => cents === 0)) continue;
    const key = `${reading.machineId} ${figures}`;
    if (!alike.has(key)) alike.set(key, { reading, reports: [] });
    const { staffId, staffName, businessDate } = shiftOf.get(reading.shiftReportId);
    alike.get(key).reports.push({ staffId, staffName, businessDate });
  }
  return [...alike.values()]
    .filter(({ reports }) => reports.length > 1 && reports.some(({ businessDate }) => businessDate === date))
    .map(({ reading, reports }) => ({
      machineId: reading.machineId,
      label: machines.find(({ id }) => id === reading.machineId).label,
      ...machineTotals(reading),
      reports,
    }));
};
