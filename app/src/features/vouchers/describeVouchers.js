import { formatMoney } from '@store-staff/core/money';
import { countOf } from '@store-staff/core/text';

/** `10 vouchers of $50.00`. */
export const describeVouchers = ({ count, amountCents }) =>
  `${countOf(count, 'voucher')} of ${formatMoney(amountCents)}`;
