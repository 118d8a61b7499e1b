import { t } from '@store-staff/core/language';
import { formatMoney } from '@store-staff/core/money';

/** `10 vouchers of $50.00`. */
export const describeVouchers = ({ count, amountCents }) =>
  t('{count, plural, one {# voucher} other {# vouchers}} of {amount}', {
    count,
    amount: formatMoney(amountCents),
  });

export const describeIssue = ({ issuedByName, issuedAtLabel }) =>
  t('By {name} · {time}', { name: issuedByName, time: issuedAtLabel });

export const voidFailure = (error) =>
  error?.code === 'no_connection'
    ? t('No connection — voiding was not confirmed. Try again')
    : error?.message;
