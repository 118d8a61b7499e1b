// A bookkeeper's own calculation of a store's days, sharing no code with the product.
const total = (items, centsOf) => items.reduce((sum, item) => sum + centsOf(item), 0);

/** `utcOffsetHours(instantMs)` is the store's offset, written out by hand so that it does not rest on Intl. */
export const openBooks = (utcOffsetHours) => {
  const cashouts = [];
  const days = new Map();
  const dayOf = (date) =>
    days.get(date) ?? days.set(date, { shifts: new Map(), form: null, locked: false }).get(date);

  const paid = (date, status, isWanted = () => true) =>
    total(
      cashouts.filter((each) => each.date === date && each.status === status && isWanted(each)),
      (each) => each.cents,
    );

  const shiftFigures = (date, staffId) => {
    const { form } = dayOf(date).shifts.get(staffId);
    const totalInCents = total(form.readings, (reading) => reading.in1Cents + reading.in2Cents);
    const totalOutCents = total(form.readings, (reading) => reading.out1Cents + reading.out2Cents);
    const payoutCents = paid(date, 'completed', (each) => each.staffId === staffId) + form.bonusCents;
    const finalCents = form.startCents + form.extraCents + totalInCents - totalOutCents - payoutCents;
    return { totalInCents, totalOutCents, payoutCents, finalCents };
  };

  const storeFigures = (date) => {
    const { shifts, form } = dayOf(date);
    const counted = [...shifts]
      .filter(([, { submitted }]) => submitted)
      .map(([staffId]) => shiftFigures(date, staffId));
    const totalInCents = total(counted, (shift) => shift.totalInCents);
    const totalOutCents = total(counted, (shift) => shift.totalOutCents);
    const profitCents =
      totalInCents - totalOutCents - form.laborCents - form.bonusCents - form.foodSupplyCents;
    return { totalInCents, totalOutCents, profitCents, finalCents: form.bankStartCents + profitCents };
  };

  const datesWithin = (from, to) => [...days.keys()].filter((date) => from <= date && date <= to);

  const paidWithin = (from, to, isWanted) =>
    total(datesWithin(from, to), (date) => paid(date, 'completed', isWanted));

  const periodFigures = (from, to) => {
    const figures = datesWithin(from, to).map(storeFigures);
    return {
      from,
      to,
      totalInCents: total(figures, (day) => day.totalInCents),
      totalOutCents: total(figures, (day) => day.totalOutCents),
      profitCents: total(figures, (day) => day.profitCents),
      cashoutsCents: paidWithin(from, to),
    };
  };

  const machineFigures = (from, to, machineId) => {
    const readings = datesWithin(from, to)
      .flatMap((date) => [...dayOf(date).shifts.values()])
      .flatMap(({ submitted, form }) => (submitted ? form.readings : []))
      .filter((reading) => reading.machineId === machineId);
    const inCents = total(readings, (reading) => reading.in1Cents + reading.in2Cents);
    const outCents = total(readings, (reading) => reading.out1Cents + reading.out2Cents);
    return { inCents, outCents, netCents: inCents - outCents };
  };

  return {
    cashouts,
    days,
    dayOf,
    paid,
    shiftFigures,
    storeFigures,
    paidWithin,
    periodFigures,
    machineFigures,
    dateAt: (instantMs) =>
      new Date(instantMs + utcOffsetHours(instantMs) * 3_600_000).toISOString().slice(0, 10),
  };
};
