import { shiftTotals } from '#core/formulas';
import { sumCompleted } from '../cashouts/totals.js';
import { addToPayout } from './queries.js';

/** A report's Payout and Final, from its figures and the cashouts on record. */
export const currentTotals = async (scope, shift) =>
  shiftTotals({ ...shift, cashoutsCents: await sumCompleted(scope, shift.staffId, shift.businessDate) });

const countedCents = (cashout) => (cashout?.status === 'completed' ? cashout.amountCents : 0);

/**
 * Keeps a saved report, submitted or not, in step with a cashout that was just made, or decided from `before`.
 * It adds the difference, so the day's thousandth cashout takes no longer than its first.
 */
export const followCashout = async (tx, cashout, before) => {
  const cents = countedCents(cashout) - countedCents(before);
  if (cents !== 0) await addToPayout(tx, cashout, cents);
};
