import { EXPENSE_FIELDS, sumOf } from '#core/formulas';

const DAY_FIGURES = ['totalInCents', 'totalOutCents', ...EXPENSE_FIELDS, 'profitCents'];
export const PERIOD_FIGURES = [...DAY_FIGURES, 'cashoutsCents'];

export const sumsOf = (items, fields) =>
  Object.fromEntries(fields.map((field) => [field, sumOf(items, field)]));

/** A past day on which nothing happened needs no lock to be final. */
const mayChange = ({ status, businessDate }, today) =>
  status === 'none' ? businessDate >= today : status !== 'locked';

export const totalsOfDays = ({ from, to }, days, cashoutsCents, today) => ({
  from,
  to,
  ...sumsOf(days, DAY_FIGURES),
  cashoutsCents,
  provisional: days.some((day) => mayChange(day, today)),
});

/** Several stores' totals of the same dates as one. */
export const addTotals = (totals) => ({
  from: totals[0].from,
  to: totals[0].to,
  ...sumsOf(totals, PERIOD_FIGURES),
  provisional: totals.some(({ provisional }) => provisional),
});
