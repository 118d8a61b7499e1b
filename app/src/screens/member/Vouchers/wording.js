import { formatMoney } from '@store-staff/core/money';
import { countOf } from '@store-staff/core/text';

/** `10 vouchers of $50.00`. */
export const describeVouchers = ({ count, amountCents }) =>
  `${countOf(count, 'voucher')} of ${formatMoney(amountCents)}`;

export const describeIssue = ({ issuedByName, issuedAtLabel }) => `By ${issuedByName} · ${issuedAtLabel}`;

export const voidFailure = (error) =>
  error?.code === 'no_connection' ? 'No connection — voiding was not confirmed. Try again' : error?.message;
