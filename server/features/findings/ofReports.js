// The findings that lie in submitted reports' own figures.
import { addDays } from '#core/dates';
import { isDrawerOff } from '#core/drawer';
import { machineTotals, READING_FIELDS } from '#core/formulas';
import { groupBy } from '#core/groupBy';

const CHANCE_BELOW_CENTS = 100_00;

const whose = ({ businessDate, staffId, staffName }) => ({ businessDate, staffId, staffName });

const centsInAll = ({ in1Cents, in2Cents, out1Cents, out2Cents }) =>
  in1Cents + in2Cents + out1Cents + out2Cents;

const ofReading = (kind, reading) => {
  const { inCents, outCents } = machineTotals(reading);
  const { machineId } = reading;
  return { kind, ...whose(reading), machineId, amountCents: centsInAll(reading), inCents, outCents };
};

export const findDrawersOff = (shifts) =>
  shifts
    .filter(({ overShortCents, settings }) => isDrawerOff(overShortCents, settings))
    .map((shift) => ({
      kind: 'drawer_off',
      ...whose(shift),
      amountCents: shift.overShortCents,
      countedCents: shift.countedCents,
      expectedCashCents: shift.expectedCashCents,
    }));

const isBeyondChance = (reading) =>
  centsInAll(reading) >= CHANCE_BELOW_CENTS &&
  READING_FIELDS.filter((figure) => reading[figure] > 0).length > 1;

const repeatsIn = (readings, keyOf) =>
  [...groupBy(readings, keyOf).values()].filter(({ length }) => length > 1);

/** A shift that runs past the day's end may be filed under both dates, so `readings` begin a day early. */
export const findSameReadings = (readings) =>
  repeatsIn(
    readings.filter(({ metersNow }) => !metersNow),
    ({ machineId }) => machineId,
  )
    // Comparing sums first spares a busy month a text key for each of its readings.
    .flatMap((ofMachine) => repeatsIn(ofMachine, centsInAll))
    .flatMap((ofSum) => repeatsIn(ofSum, (reading) => READING_FIELDS.map((figure) => reading[figure]).join()))
    .filter(([reading]) => isBeyondChance(reading))
    .flatMap((alike) => {
      const onDate = groupBy(alike, ({ businessDate }) => businessDate);
      return [...onDate].map(([date, ofDate]) => [...(onDate.get(addDays(date, -1)) ?? []), ...ofDate]);
    })
    .filter(({ length }) => length > 1)
    .map((alike) => ({ ...ofReading('same_reading', alike.at(-1)), reports: alike.map(whose) }));

export const findMeterResets = (readings) =>
  readings
    .filter(({ resetReason }) => resetReason)
    .map((reading) => ({ ...ofReading('meter_reset', reading), reason: reading.resetReason }));

/** A running total is typed for IN and OUT alike, so a reading is one finding, about its larger side. */
export const groupUnusualReadings = (unusual) =>
  [...groupBy(unusual, ({ reading }) => reading)].map(([reading, sides]) => {
    const { side, cents, usualCents } = sides.sort((one, other) => other.cents - one.cents)[0];
    return { ...ofReading('unusual_reading', reading), amountCents: cents, side, usualCents };
  });

/** One finding for each report whose jumps together pass its tolerance. */
export const groupMeterJumps = (allJumps, shifts) => {
  const jumpsOf = groupBy(allJumps, ({ reading }) => reading.shiftReportId);
  return shifts.flatMap((shift) => {
    const jumps = (jumpsOf.get(shift.id) ?? []).map(({ reading: { machineId }, ...jump }) => ({
      machineId,
      ...jump,
    }));
    const sizeCents = jumps.reduce((total, { cents }) => total + Math.abs(cents), 0);
    if (sizeCents <= shift.settings.toleranceCents) return [];
    const { machineId } = jumps[0];
    return {
      kind: 'meter_jump',
      ...whose(shift),
      ...(jumps.every((jump) => jump.machineId === machineId) && { machineId }),
      amountCents: jumps.every(({ cents }) => cents < 0) ? -sizeCents : sizeCents,
      jumps,
    };
  });
};
