import { sumOf } from './formulas.js';
import { cashoutTypeLabels } from './messages.js';

/**
 * Totals of cashout groups (`{ type, status, count, amountCents }`), narrowed by any of the group's fields.
 * `byType` holds completed amounts only, so it adds up to `completedCents`. `reversedCents` is part of `rejectedCents`.
 */
export const summarizeCashouts = (groups, filter = {}) => {
  const only = (wanted) => {
    const conditions = [...Object.entries(filter), ...Object.entries(wanted)];
    return groups.filter((group) => conditions.every(([field, value]) => !value || group[field] === value));
  };
  const centsOf = (wanted) => sumOf(only(wanted), 'amountCents');
  return {
    count: sumOf(only({}), 'count'),
    completedCents: centsOf({ status: 'completed' }),
    pendingCents: centsOf({ status: 'pending_approval' }),
    pendingCount: sumOf(only({ status: 'pending_approval' }), 'count'),
    rejectedCents: centsOf({ status: 'rejected' }),
    reversedCents: sumOf(only({}), 'reversedCents'),
    byType: Object.fromEntries(
      Object.keys(cashoutTypeLabels).map((type) => [type, centsOf({ status: 'completed', type })]),
    ),
  };
};

/** Two results of `summarizeCashouts` as one. */
export const addCashoutTotals = (totals, more) =>
  Object.fromEntries(
    Object.entries(totals).map(([name, value]) => [
      name,
      name === 'byType' ? addCashoutTotals(value, more[name]) : value + more[name],
    ]),
  );
