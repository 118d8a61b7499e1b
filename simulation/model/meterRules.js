// What must hold of meters and drawers. A `shift` is what really happened: its `date`, each machine's true `meters`
// and its `cashouts`. Once it is submitted it also has the `report` that the server now gives for it.
import { METERS } from './books.js';

const sum = (numbers) => numbers.reduce((total, number) => total + number, 0);

/** One meter through the shifts, in the order in which they were worked. */
const stepsOf = (shifts, machineId, meter) =>
  shifts.map(({ date, meters, report }) => {
    const truth = meters[machineId];
    const reading = report?.readings.find((each) => each.machineId === machineId);
    if (!reading) return { date, isFiled: false, isTrue: false };
    const [before, now] = [reading.metersBefore, reading.metersNow].map((totals) => totals?.[meter] ?? null);
    const isReset = Boolean(reading.resetReason);
    const jumps = report.jumps.filter((jump) => jump.machineId === machineId && jump.figure === meter);
    const hasTrueTotals =
      (now ?? truth.now[meter]) === truth.now[meter] &&
      (before ?? truth.before[meter]) === truth.before[meter];
    return {
      date,
      isFiled: true,
      isTrue: hasTrueTotals && isReset === truth.isReset && reading[meter] === truth.amounts[meter],
      // A reset, or totals without this meter, starts the count again.
      isFreshStart: isReset || (reading.metersNow !== null && now === null),
      now,
      cents: reading[meter],
      jumps: jumps.map(({ cents }) => cents),
    };
  });

/** The place of the reading on whose total `date` ends beyond doubt, or -1: its only one, or the last of true ones. */
const endOf = (steps, date) => {
  const filed = steps.filter((step) => step.date === date && step.isFiled);
  const isClear = filed.length === 1 || filed.every(({ isTrue, isFreshStart }) => isTrue && !isFreshStart);
  const rises = filed.every(
    ({ now, cents }, index) => now !== null && (index === 0 || now - cents >= filed[index - 1].now),
  );
  return isClear && rises ? steps.indexOf(filed.at(-1)) : -1;
};

const datesOf = (steps) => [...new Set(steps.filter(({ isFiled }) => isFiled).map(({ date }) => date))];

/** The first fault in the jumps of one machine's submitted shifts, as `[invariant, detail]`, or null. */
export const faultInJumps = (shifts, machineId) => {
  for (const meter of METERS) {
    const steps = stepsOf(shifts, machineId, meter);
    const ends = datesOf(steps)
      .map((date) => endOf(steps, date))
      .filter((place) => place >= 0);
    for (const [index, last] of ends.slice(1).entries()) {
      const from = steps[ends[index]];
      const between = steps.slice(ends[index] + 1, last + 1);
      const filed = between.filter(({ isFiled }) => isFiled);
      const jumps = filed.flatMap((step) => step.jumps);
      const where = `${meter} of ${machineId}, from ${from.date} to ${steps[last].date}`;
      if (jumps.length > 0 && [from, ...between].every(({ isTrue }) => isTrue))
        return ['no-false-jump', `${where}: every reading is true, and the jumps are ${jumps}`];
      const unreportedCents = steps[last].now - from.now - sum(filed.map(({ cents }) => cents));
      if (unreportedCents !== sum(jumps) && !filed.some(({ isFreshStart }) => isFreshStart))
        return [
          'every-dollar-named',
          `${where}: the reports are off by ${unreportedCents}, and the jumps are [${jumps}]`,
        ];
    }
  }
  return null;
};

/** The Before that a report for `date` must be offered, or undefined where that is in doubt. */
export const beforeOn = (shifts, date, machineId, meter) => {
  const steps = stepsOf(shifts, machineId, meter);
  return steps[
    endOf(
      steps,
      datesOf(steps).findLast((each) => each <= date),
    )
  ]?.now;
};

/** `submitted` holds the `form` and the store's `settings` of that moment, and how many cashouts there were. */
export const drawerOf = ({ cashouts, submitted: { form, settings, cashoutCount } }) => {
  if (!settings.countsDrawer) return { expectedCashCents: null, overShortCents: null };
  const total = (side) =>
    sum(form.readings.flatMap((reading) => [reading[`${side}1Cents`], reading[`${side}2Cents`]]));
  const paid = cashouts.slice(0, cashoutCount).filter(({ status }) => status === 'completed');
  let cents =
    form.startCents +
    form.extraCents -
    form.bonusCents -
    form.toSafeCents -
    sum(paid.map(({ amountCents }) => amountCents));
  if (settings.machineCashInDrawer)
    cents += total('in') - (settings.cashoutsPayMachineOut ? 0 : total('out'));
  return { expectedCashCents: cents, overShortCents: form.countedCents - cents };
};
