// What the Cashout screen offers before anything is typed, drawn from the store's latest cashouts.
import { selectCustomers } from '../customers/queries.js';
import { selectLatestCashouts } from './queries.js';

const SAMPLE_SIZE = 300;
const RECENT_CUSTOMERS = 8;
const STARTER_AMOUNTS_CENTS = [2000, 4000, 5000, 10000];
const MIN_SAMPLE_FOR_USUAL = 5;
const STARTER_UNUSUAL_CENTS = 50000;

const ascending = (a, b) => a - b;

const mostFrequent = (amounts) => {
  const counts = new Map();
  for (const cents of amounts) counts.set(cents, (counts.get(cents) ?? 0) + 1);
  const repeated = [...counts].filter(([, count]) => count > 1).sort((a, b) => b[1] - a[1] || a[0] - b[0]);
  const ranked = new Set([...repeated.map(([cents]) => cents), ...STARTER_AMOUNTS_CENTS]);
  return [...ranked].slice(0, STARTER_AMOUNTS_CENTS.length).sort(ascending);
};

// Five times the median catches a slipped zero. The percentile spares a store where large payouts are routine.
const usualRange = (amounts) => {
  if (amounts.length < MIN_SAMPLE_FOR_USUAL)
    return { usualCents: null, unusualAboveCents: STARTER_UNUSUAL_CENTS };
  const sorted = amounts.toSorted(ascending);
  const percentile = (share) => sorted[Math.floor((sorted.length - 1) * share)];
  return { usualCents: percentile(0.5), unusualAboveCents: Math.max(5 * percentile(0.5), percentile(0.95)) };
};

export const getSuggestions = async (scope) => {
  const latest = await selectLatestCashouts(scope, SAMPLE_SIZE);
  const typedAmounts = latest
    .filter(({ type, status }) => type !== 'voucher' && status === 'completed')
    .map(({ amountCents }) => amountCents);
  const recentIds = [...new Set(latest.map(({ customerId }) => customerId))].slice(0, RECENT_CUSTOMERS);
  const customers = await selectCustomers(scope, recentIds);
  return {
    today: scope.today,
    amountsCents: mostFrequent(typedAmounts),
    ...usualRange(typedAmounts),
    recentCustomers: recentIds.map((id) => customers.find((customer) => customer.id === id)),
  };
};
