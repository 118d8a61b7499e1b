export const READING_FIELDS = ['in1Cents', 'in2Cents', 'out1Cents', 'out2Cents'];
export const SHIFT_FIELDS = ['startCents', 'bonusCents', 'extraCents'];
export const EXPENSE_FIELDS = ['laborCents', 'bonusCents', 'foodSupplyCents'];
export const STORE_FIELDS = ['bankStartCents', ...EXPENSE_FIELDS];

// A blank figure (null) adds nothing to a running total. Whether it may stay blank is Submit's question.
const orZero = (cents) => cents ?? 0;

export const sumOf = (items, field) => items.reduce((total, item) => total + orZero(item[field]), 0);

export const machineTotals = (reading) => {
  const inCents = orZero(reading.in1Cents) + orZero(reading.in2Cents);
  const outCents = orZero(reading.out1Cents) + orZero(reading.out2Cents);
  return { inCents, outCents, netCents: inCents - outCents };
};

export const readingsTotals = (readings) => {
  const totals = readings.map(machineTotals);
  return { totalInCents: sumOf(totals, 'inCents'), totalOutCents: sumOf(totals, 'outCents') };
};

/** `cashoutsCents` is the sum of that staff member's completed cashouts for the date. */
export const shiftTotals = ({
  startCents,
  bonusCents,
  extraCents,
  totalInCents,
  totalOutCents,
  cashoutsCents,
}) => {
  const payoutCents = cashoutsCents + orZero(bonusCents);
  const finalCents = orZero(startCents) + orZero(extraCents) + totalInCents - totalOutCents - payoutCents;
  return { payoutCents, finalCents };
};

export const storeTotals = ({
  bankStartCents,
  laborCents,
  bonusCents,
  foodSupplyCents,
  totalInCents,
  totalOutCents,
}) => {
  const profitCents =
    totalInCents - totalOutCents - orZero(laborCents) - orZero(bonusCents) - orZero(foodSupplyCents);
  return { profitCents, finalCents: orZero(bankStartCents) + profitCents };
};

/** Without a Bank Start there is no Final to show. */
export const storeFinalOf = ({ bankStartCents, finalCents }) => (bankStartCents === null ? null : finalCents);

const isEntered = (cents) => cents !== null && cents !== undefined;

export const isReadingComplete = (reading) => READING_FIELDS.every((field) => isEntered(reading?.[field]));

const isReadingBlank = (reading) =>
  !reading?.metersNow && !READING_FIELDS.some((field) => isEntered(reading?.[field]));

/** The machines that block Submit: active ones without all four figures, and inactive ones left half filled. */
export const machinesMissingReadings = (machines, readings) => {
  const readingOf = new Map(readings.map((reading) => [reading.machineId, reading]));
  return machines.filter(({ id, active }) => {
    const reading = readingOf.get(id);
    return !isReadingComplete(reading) && (active || !isReadingBlank(reading));
  });
};
