import { t } from '@store-staff/core/language';
import { formatMoney } from '@store-staff/core/money';

/** What stands outside a total of cashouts. The server's `rejectedCents` holds the reversed ones too. */
export const unpaidOf = ({ pendingCents, rejectedCents, reversedCents = 0 }) => ({
  pendingCents,
  rejectedCents: rejectedCents - reversedCents,
  reversedCents,
});

/** `$20.00 pending and $5.00 reversed`, or nothing. */
export const describeUnpaid = (totals) => {
  const { pendingCents, rejectedCents, reversedCents } = unpaidOf(totals);
  const parts = [
    pendingCents > 0 && t('{amount} pending', { amount: formatMoney(pendingCents) }),
    rejectedCents > 0 && t('{amount} rejected', { amount: formatMoney(rejectedCents) }),
    reversedCents > 0 && t('{amount} reversed', { amount: formatMoney(reversedCents) }),
  ].filter(Boolean);
  return parts.length === 2
    ? t('{first} and {second}', { first: parts[0], second: parts[1] })
    : parts.join(', ');
};
