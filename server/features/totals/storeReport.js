import { storeTotals, sumOf } from '#core/formulas';

export const emptyStoreReport = ({ storeId }, businessDate) => ({
  id: null,
  storeId,
  businessDate,
  bankStartCents: null,
  laborCents: null,
  bonusCents: null,
  foodSupplyCents: null,
  note: null,
  totalInAtSubmitCents: null,
  totalOutAtSubmitCents: null,
  submittedBy: null,
  status: 'draft',
  submittedAt: null,
  revision: 0,
});

/** The report with its totals worked out from the date's shifts. A draft never counts, locked or not. */
export const withTotals = (report, shifts) => {
  const counted = shifts.filter(({ submittedAt }) => submittedAt);
  const figures = {
    ...report,
    totalInCents: sumOf(counted, 'totalInCents'),
    totalOutCents: sumOf(counted, 'totalOutCents'),
  };
  return { ...figures, ...storeTotals(figures) };
};
