// Sets readings against what came before them. `readings` are those of `selectDatedReadings(scope, from, to)`.
import { addDays } from '#core/dates';
import { groupBy } from '#core/groupBy';
import { endsUnambiguously, findLastReading, findMeterJumps } from '#core/meterJumps';
import { findUnusualReadings, mayBeUnusual, SIDES, USUAL_READINGS } from '#core/unusualReadings';
import {
  selectAmounts,
  selectDatedReadings,
  selectEarlierShiftIds,
  selectLastMeterDates,
} from './queries.js';

const byMachine = (readings) => groupBy(readings, ({ machineId }) => machineId);

/** These machines' readings before `date`, from as far back as it takes to know where their meters stood. */
const readingsLeadingTo = async (scope, machineIds, date) => {
  if (machineIds.size === 0) return [];
  const lastRead = (await selectLastMeterDates(scope, date)).filter(
    (last) => last.date && machineIds.has(last.machineId),
  );
  const parts = [];
  for (const [lastDate, machines] of groupBy(lastRead, (last) => last.date)) {
    const readingsOf = byMachine(await selectDatedReadings(scope, lastDate, addDays(date, -1)));
    const ids = machines.map(({ machineId }) => machineId);
    const unclearIds = ids.filter(
      (id) => !endsUnambiguously(readingsOf.get(id).filter(({ businessDate }) => businessDate === lastDate)),
    );
    parts.push(
      await readingsLeadingTo(scope, new Set(unclearIds), lastDate),
      ...ids.map((id) => readingsOf.get(id)),
    );
  }
  return parts.flat();
};

/** As the core's `findMeterJumps`. A reading has the same jumps whichever range it is asked about in. */
export const selectMeterJumps = async (scope, readings, from) => {
  const metered = new Set(
    readings.filter(({ metersBefore }) => metersBefore).map(({ machineId }) => machineId),
  );
  const earlier = await readingsLeadingTo(scope, metered, from);
  return findMeterJumps([...earlier, ...readings]).filter(({ reading }) => reading.businessDate >= from);
};

const MOST_REPORTS_AT_ONCE = 2000;

/**
 * Fills each list in `earlier[side]`, a Map by machine, with its latest non-zero amounts before `date`, oldest first.
 * One page of reports is enough for a busy machine. Only a quiet or a new one takes a few larger ones.
 */
const fillEarlierAmounts = async (scope, earlier, date, offset = 0) => {
  const lacking = SIDES.flatMap((side) => [...earlier[side]]).filter(
    ([, { length }]) => length < USUAL_READINGS,
  );
  if (lacking.length === 0) return;
  const limit = Math.min(USUAL_READINGS + 2 * offset, MOST_REPORTS_AT_ONCE);
  const shiftIds = await selectEarlierShiftIds(scope, date, { offset, limit });
  if (shiftIds.length === 0) return;
  for (const amounts of await selectAmounts(scope, shiftIds, [...new Map(lacking).keys()])) {
    for (const side of SIDES)
      if (amounts[side] > 0) earlier[side].get(amounts.machineId)?.unshift(amounts[side]);
  }
  await fillEarlierAmounts(scope, earlier, date, offset + limit);
};

/** As the core's `findUnusualReadings`. */
export const selectUnusualReadings = async (scope, readings, from) => {
  const earlier = Object.fromEntries(SIDES.map((side) => [side, new Map()]));
  for (const side of SIDES) {
    for (const reading of readings) if (mayBeUnusual(reading, side)) earlier[side].set(reading.machineId, []);
  }
  await fillEarlierAmounts(scope, earlier, from);
  return findUnusualReadings(readings, (machineId, side) => earlier[side].get(machineId) ?? []);
};

/** By machine: the totals that a report for `date` starts from, with whose they were and of which date. */
export const selectLastReadings = async (scope, machineIds, date) => {
  const lastReadings = new Map();
  const readings = await readingsLeadingTo(scope, new Set(machineIds), addDays(date, 1));
  for (const [machineId, ofMachine] of byMachine(readings)) {
    const last = findLastReading(ofMachine);
    if (!last) continue;
    const { businessDate, staffId, staffName } = last.reading;
    lastReadings.set(machineId, { meters: last.meters, businessDate, staffId, staffName });
  }
  return lastReadings;
};
