import { shiftTotals } from '#core/formulas';
import { sumCompleted } from '../totals/cashouts.js';
import { takeFromExpected } from './drawer.js';
import { addToPayout } from './queries.js';

/** A report's Payout and Final, from its figures and the cashouts on record. */
export const currentTotals = async (scope, shift) =>
  shiftTotals({ ...shift, cashoutsCents: await sumCompleted(scope, shift.staffId, shift.businessDate) });

/** A cashout's share of Payout. A saved report follows by adding this, so no cashout has to sum its whole day. */
export const countedCents = ({ status, amountCents }) => (status === 'completed' ? amountCents : 0);

/** Keeps a saved report, submitted or not, in step with a cashout that was just decided. */
export const followDecision = async (tx, before, after) => {
  const cents = countedCents(after) - countedCents(before);
  await addToPayout(tx, after, cents);
  await takeFromExpected(tx, after, cents);
};
