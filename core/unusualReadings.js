// An IN or OUT far above what its machine usually takes is most often a running total, typed as an amount.
import { machineTotals } from './formulas.js';
import { groupBy } from './groupBy.js';

export const SIDES = ['inCents', 'outCents'];
export const USUAL_READINGS = 30;

const FEWEST_READINGS = 5;
const TIMES_THE_MEDIAN = 10;
const FLOOR_CENTS = 1_000_00;
const FLOOR_WITHOUT_HISTORY_CENTS = 10_000_00;

/** False where no history could make it unusual, so that none needs to be read. */
export const mayBeUnusual = (reading, side) => machineTotals(reading)[side] > FLOOR_CENTS;

const medianOf = (amounts) => {
  const sorted = [...amounts].sort((one, other) => one - other);
  return (sorted[Math.floor((sorted.length - 1) / 2)] + sorted[Math.floor(sorted.length / 2)]) / 2;
};

const isUnusual = (cents, recent) => {
  if (recent.length < FEWEST_READINGS) return cents > FLOOR_WITHOUT_HISTORY_CENTS;
  // Counting first spares a busy store's month thousands of sorts.
  let dwarfedCount = 0;
  for (const earlier of recent) if (cents > TIMES_THE_MEDIAN * earlier) dwarfedCount += 1;
  return 2 * dwarfedCount >= recent.length && cents > TIMES_THE_MEDIAN * medianOf(recent);
};

/**
 * Judges each of `readings`, oldest first, against those before it. `earlierOf(machineId, side)` gives the
 * non-zero amounts that came before them all, oldest first. Gives `{ reading, side, cents, usualCents }`, where
 * `usualCents` is the median, or null for a machine with too few readings to have one.
 */
export const findUnusualReadings = (readings, earlierOf) => {
  const found = [];
  for (const [machineId, ofMachine] of groupBy(readings, (reading) => reading.machineId)) {
    for (const side of SIDES) {
      if (!ofMachine.some((reading) => mayBeUnusual(reading, side))) continue;
      const recent = earlierOf(machineId, side).slice(-USUAL_READINGS);
      for (const reading of ofMachine) {
        const cents = machineTotals(reading)[side];
        if (cents > FLOOR_CENTS && isUnusual(cents, recent)) {
          const usualCents = recent.length < FEWEST_READINGS ? null : Math.round(medianOf(recent));
          found.push({ reading, side, cents, usualCents });
        }
        if (cents > 0 && recent.push(cents) > USUAL_READINGS) recent.shift();
      }
    }
  }
  return found;
};
