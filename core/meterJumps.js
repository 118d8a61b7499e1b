// Follows each meter through the submitted readings, and names every dollar that was missed or counted twice.
//
// An `end` is a running total that no Before has continued yet. A Before takes the end that equals it, lower
// readings first. One that equals none is a jump, and takes the nearest end, so that no gap is measured twice:
// a meter's amounts and jumps together always make up its last total less its first.
import { READING_FIELDS, sumOf } from './formulas.js';
import { groupBy } from './groupBy.js';
import { byFigure } from './readings.js';

const NEVER_READ = { ends: [], slackCents: 0 };

/** Extends `ends` by the readings that continue one exactly. Gives the runs of readings that continue none. */
const linkExactly = (ends, readings, figure) => {
  const runs = [];
  const pairs = readings
    .map((reading) => ({ before: reading.metersBefore[figure], total: reading.metersNow[figure], reading }))
    .sort((one, other) => one.before - other.before || one.total - other.total);
  for (const { before, total, reading } of pairs) {
    const equal = [...ends, ...runs].filter((end) => end.total === before);
    // Where the old meter and the new one stand at the same total, either may be the one that goes on.
    if (equal.some(({ isNewMeter }) => isNewMeter)) equal.forEach((end) => (end.isNewMeter = true));
    if (equal.length > 0) Object.assign(equal.at(-1), { total, reading });
    else runs.push({ before, first: reading, total, reading });
  }
  return runs;
};

const nearestTo = (total, ends) =>
  ends.reduce((best, end) => (Math.abs(end.total - total) < Math.abs(best.total - total) ? end : best));

const movedOn = (ends, cents) => ends.map(({ total, reading }) => ({ total: total + cents, reading }));

/** Takes one meter through one date's readings, and gives what the next date may continue. */
const followDate = (carried, readings, figure, onJump) => {
  const metered = readings.filter(({ metersNow }) => metersNow && metersNow[figure] !== null);
  // Amounts typed without totals moved the meter too, so they explain a gap of their size.
  const plainCents = sumOf(
    readings.filter(({ metersNow }) => !metersNow),
    figure,
  );
  if (metered.length === 0)
    return readings.some(({ metersNow }) => metersNow)
      ? NEVER_READ
      : { ...carried, ends: movedOn(carried.ends, plainCents) };

  const resets = metered.filter(({ resetReason }) => resetReason);
  const ends = [
    ...carried.ends.map(({ total }) => ({ total, reading: null })),
    ...resets.map((reading) => ({ total: reading.metersNow[figure], reading, isNewMeter: true })),
  ];
  const runs = linkExactly(
    ends,
    metered.filter(({ resetReason }) => !resetReason),
    figure,
  );
  const isFirst = carried.ends.length === 0;
  if (isFirst && runs.length > 0) ends.unshift(runs.shift());
  let unplacedCents = plainCents + carried.slackCents;
  for (const { before, first, total, reading } of runs) {
    const end = nearestTo(before, ends);
    const gapCents = before - end.total;
    const placedCents = Math.min(Math.max(gapCents, 0), unplacedCents);
    unplacedCents -= placedCents;
    if (gapCents !== placedCents) onJump(first, gapCents - placedCents);
    Object.assign(end, { total, reading });
  }

  const open = ends
    .filter((end) => (resets.length > 0 ? end.isNewMeter : end.reading))
    .filter((end, index, all) => !all.slice(index + 1).some(({ total }) => total === end.total));
  // Unless it is known where the meter began the date, plain amounts may lie before its totals or after them.
  return isFirst || resets.length > 0 || carried.slackCents > 0
    ? { ends: open, slackCents: Math.min(unplacedCents, plainCents) }
    : { ends: movedOn(open, unplacedCents), slackCents: 0 };
};

const byDate = (readings) => [...groupBy(readings, ({ businessDate }) => businessDate).values()];

const followMeter = (dates, figure, onJump = () => {}) =>
  dates.reduce((carried, readings) => followDate(carried, readings, figure, onJump), NEVER_READ);

const heightOf = (meters) => meters.in1Cents + meters.in2Cents + meters.out1Cents + meters.out2Cents;

const lowerFirstWithinDate = (one, other) => {
  if (one.businessDate !== other.businessDate) return one.businessDate < other.businessDate ? -1 : 1;
  return (
    heightOf(one.metersBefore) - heightOf(other.metersBefore) ||
    heightOf(one.metersNow) - heightOf(other.metersNow)
  );
};

const continues = ({ metersBefore }, { metersNow }) =>
  READING_FIELDS.every((figure) => metersBefore[figure] === metersNow[figure]);

// Nearly every machine's readings form one chain, which is far quicker to see than to follow each meter.
const isUnbroken = (readings) =>
  readings.every(({ metersBefore }) => metersBefore) &&
  [...readings]
    .sort(lowerFirstWithinDate)
    .every((reading, index, chain) => index === 0 || continues(reading, chain[index - 1]));

/**
 * `readings` are submitted ones of any machines, each with its `businessDate`, by date and then by time of submit.
 * Gives `{ reading, figure, cents }` for each jump: above 0 it was missed, and below 0 it was counted twice.
 */
export const findMeterJumps = (readings) => {
  const jumps = [];
  for (const ofMachine of groupBy(readings, ({ machineId }) => machineId).values()) {
    if (!ofMachine.some(({ metersNow }) => metersNow) || isUnbroken(ofMachine)) continue;
    const dates = byDate(ofMachine);
    for (const figure of READING_FIELDS)
      followMeter(dates, figure, (reading, cents) => jumps.push({ reading, figure, cents }));
  }
  return jumps;
};

/** True where one machine's readings of one date end on the same totals whatever came before them. */
export const endsUnambiguously = (readings) =>
  readings.every(({ metersBefore }) => metersBefore) && findMeterJumps(readings).length === 0;

/**
 * What the next Before continues, after one machine's `readings`: `{ meters, reading }`, or null. A total is null
 * where plain amounts have moved its meter since it was last read.
 */
export const findLastReading = (readings) => {
  const dates = byDate(readings);
  const ends = byFigure((figure) => {
    const end = followMeter(dates, figure).ends.at(-1);
    return end && end.total === end.reading.metersNow[figure] ? end : null;
  });
  const meters = byFigure((figure) => ends[figure]?.total ?? null);
  const sources = Object.values(ends).flatMap((end) => end?.reading ?? []);
  const holdsAll = ({ metersNow }) => READING_FIELDS.every((figure) => metersNow[figure] === meters[figure]);
  return sources.length > 0 ? { meters, reading: sources.find(holdsAll) ?? sources[0] } : null;
};
