import { storeTotals, sumOf } from '#core/formulas';
import { selectShifts } from '../shifts/queries.js';
import { findStoreReport, saveStoreReport } from './queries.js';

export const emptyStoreReport = ({ storeId }, businessDate) => ({
  id: null,
  storeId,
  businessDate,
  bankStartCents: null,
  laborCents: null,
  bonusCents: null,
  foodSupplyCents: null,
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

/** Keeps a saved store report, submitted or not, in step with a shift that was just submitted or reopened. */
export const refreshStoreTotals = async (tx, date) => {
  const report = await findStoreReport(tx, date);
  if (report) await saveStoreReport(tx, withTotals(report, await selectShifts(tx, date)));
};
