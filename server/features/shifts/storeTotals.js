import { findStoreReport, saveStoreReport } from '../totals/queries.js';
import { withTotals } from '../totals/storeReport.js';
import { selectShifts } from './queries.js';

/** Keeps a saved store report, submitted or not, in step with a shift that was just submitted or reopened. */
export const refreshStoreTotals = async (tx, date) => {
  const report = await findStoreReport(tx, date);
  if (report) await saveStoreReport(tx, withTotals(report, await selectShifts(tx, date)));
};
