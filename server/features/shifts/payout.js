import { shiftTotals } from '#core/formulas';
import { sumCompleted } from '../cashouts/totals.js';
import { findShift, updateShiftTotals } from './queries.js';

/** A report's Payout and Final, from its figures and the cashouts on record. */
export const currentTotals = async (scope, shift) =>
  shiftTotals({ ...shift, cashoutsCents: await sumCompleted(scope, shift.staffId, shift.businessDate) });

/** Keeps a saved report, submitted or not, in step with a cashout that was just made or decided. */
export const refreshPayout = async (tx, { staffId, businessDate }) => {
  const shift = await findShift(tx, staffId, businessDate);
  if (shift) await updateShiftTotals(tx, shift.id, await currentTotals(tx, shift));
};
