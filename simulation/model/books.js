// The store as the rules say it must be. Totals are never kept, only worked out from the records.
export const METERS = ['in1Cents', 'in2Cents', 'out1Cents', 'out2Cents'];

const emptyReport = () => ({
  // By field: `startCents`, or `MACHINE_ID/in1Cents`.
  values: {},
  // By field: every value it has held, with the request that wrote it. Nobody wrote a blank's 0 at Submit.
  history: {},
  // By the server's opaque version: how things stood when it first gave that out.
  versions: new Map(),
  edits: 0,
  isSubmitted: false,
});

export const ensure = (map, key, create) => map.get(key) ?? map.set(key, create()).get(key);

export const createBooks = (machines, timezone) => {
  const days = new Map();
  const day = (date) =>
    ensure(days, date, () => ({
      date,
      cashouts: [],
      shifts: new Map(),
      storeReport: emptyReport(),
      changes: 0,
      isLocked: false,
    }));
  const shift = (date, userId) => ensure(day(date).shifts, userId, emptyReport);

  return {
    machines: machines.map(({ id }) => ({ id, active: true })),
    settings: { timezone, dayEndsAtHour: 0 },
    // The date that stays today until a changed hour or timezone passes it.
    heldDate: null,
    vouchers: [],
    cashouts: [],
    // By clientRequestId: its cashout, or null once it is retired.
    requests: new Map(),
    days,
    day,
    shift,
    report: (kindName, date, userId) =>
      kindName === 'shift-report' ? shift(date, userId) : day(date).storeReport,
  };
};

const sum = (numbers) => numbers.reduce((total, number) => total + (number ?? 0), 0);

export const centsOf = ({ cashouts }, status, staffId) =>
  sum(
    cashouts
      .filter((cashout) => cashout.status === status && (!staffId || cashout.staffId === staffId))
      .map(({ amountCents }) => amountCents),
  );

const metered = (values, direction) =>
  sum(Object.keys(values).map((name) => (name.includes(`/${direction}`) ? values[name] : 0)));

export const shiftSums = (day, staffId) => {
  const { values } = day.shifts.get(staffId);
  const totalInCents = metered(values, 'in');
  const totalOutCents = metered(values, 'out');
  const payoutCents = sum([centsOf(day, 'completed', staffId), values.bonusCents]);
  const finalCents = sum([values.startCents, values.extraCents, totalInCents]) - totalOutCents - payoutCents;
  return { totalInCents, totalOutCents, payoutCents, finalCents };
};

export const storeSums = ({ shifts, storeReport: { values } }) => {
  const submitted = [...shifts.values()].filter(({ isSubmitted }) => isSubmitted);
  const totalInCents = sum(submitted.map((shift) => metered(shift.values, 'in')));
  const totalOutCents = sum(submitted.map((shift) => metered(shift.values, 'out')));
  const profitCents =
    totalInCents - sum([totalOutCents, values.laborCents, values.bonusCents, values.foodSupplyCents]);
  return { totalInCents, totalOutCents, profitCents, finalCents: sum([values.bankStartCents, profitCents]) };
};

/** False for a report that nobody has typed in, or that is all blank again. */
export const isWritten = ({ values }) => Object.values(values).some((value) => value !== null);

export const statusOf = (day, report) => {
  if (day.isLocked) return 'locked';
  return report.isSubmitted ? 'submitted' : 'draft';
};

/** What a rule gives in place of the reply that it expects. */
export const refusal = (code) => ({ code });
