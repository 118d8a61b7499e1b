export const DRAWER_FIELDS = ['toSafeCents', 'countedCents'];

/** In cents, in the order of counting. The dollar coin is counted with the dollar bills. */
export const BILLS = [10000, 5000, 2000, 1000, 500, 200, 100];
export const COINS = [50, 25, 10, 5, 1];

/** `cashCount` holds how many there are of each bill and coin, by its value in cents. */
export const sumCashCount = (cashCount) =>
  Object.entries(cashCount).reduce((total, [cents, count]) => total + cents * count, 0);

/** What the machines put into the drawer. */
export const machineCashOf = ({ totalInCents, totalOutCents }, settings) => {
  if (!settings.machineCashInDrawer) return 0;
  return settings.cashoutsPayMachineOut ? totalInCents : totalInCents - totalOutCents;
};

/** `payoutCents` is the Payout without the cashouts that were saved after the count. Blank figures add nothing. */
export const expectedCashOf = (figures, settings) => {
  const { startCents, extraCents, payoutCents, toSafeCents } = figures;
  return (
    (startCents ?? 0) +
    (extraCents ?? 0) +
    machineCashOf(figures, settings) -
    payoutCents -
    (toSafeCents ?? 0)
  );
};

/** Above 0 the drawer is over, and below 0 it is short. Null until both figures are there. */
export const overShortOf = ({ countedCents, expectedCashCents }) =>
  typeof countedCents === 'number' && typeof expectedCashCents === 'number'
    ? countedCents - expectedCashCents
    : null;

export const isDrawerOff = (overShortCents, { toleranceCents }) => Math.abs(overShortCents) > toleranceCents;
