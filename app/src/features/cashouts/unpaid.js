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
    pendingCents > 0 && `${formatMoney(pendingCents)} pending`,
    rejectedCents > 0 && `${formatMoney(rejectedCents)} rejected`,
    reversedCents > 0 && `${formatMoney(reversedCents)} reversed`,
  ].filter(Boolean);
  return parts.join(parts.length > 2 ? ', ' : ' and ');
};
