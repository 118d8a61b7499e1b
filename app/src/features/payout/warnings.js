import { MINUTE_MS } from '@store-staff/core/dates';
import { t } from '@store-staff/core/language';
import { REPEAT_WARNING_MINUTES } from '@store-staff/core/limits';
import { formatMoney } from '@store-staff/core/money';

/** `isCurrent` is false for a list that could not be refreshed, whose ages have grown since. */
export const repeatWarning = (recentCashouts, { type, amountCents, userId, isCurrent }) => {
  const repeat = recentCashouts.find(
    (cashout) =>
      cashout.amountCents === amountCents &&
      // A voucher is redeemed only once, so these are two different ones.
      !(type === 'voucher' && cashout.type === 'voucher') &&
      cashout.status !== 'rejected' &&
      cashout.ageMs <= REPEAT_WARNING_MINUTES * MINUTE_MS,
  );
  if (!repeat) return null;
  const { staffId, staffName, localTime: time, ageMs } = repeat;
  const amount = formatMoney(amountCents);
  if (!isCurrent)
    return staffId === userId
      ? t('You paid this customer {amount}, at {time}.', { amount, time })
      : t('{staffName} paid this customer {amount}, at {time}.', { staffName, amount, time });
  const minutes = Math.max(0, Math.floor(ageMs / MINUTE_MS));
  return staffId === userId
    ? t(
        'You paid this customer {amount}, {minutes, plural, =0 {less than a minute} one {# minute} other {# minutes}} ago.',
        { amount, minutes },
      )
    : t(
        '{staffName} paid this customer {amount}, {minutes, plural, =0 {less than a minute} one {# minute} other {# minutes}} ago.',
        { staffName, amount, minutes },
      );
};

/** Each bonus that the customer has had on the business date, the earliest first. Empty without one. */
export const bonusWarning = ({ items, today }, userId) =>
  items
    .filter(
      ({ type, status, businessDate }) => type === 'bonus' && status !== 'rejected' && businessDate === today,
    )
    .reverse()
    .map(({ staffId, staffName, amountCents, localTime }) =>
      staffId === userId
        ? t('You gave this customer a bonus of {amount} at {time}.', {
            amount: formatMoney(amountCents),
            time: localTime,
          })
        : t('{staffName} gave this customer a bonus of {amount} at {time}.', {
            staffName,
            amount: formatMoney(amountCents),
            time: localTime,
          }),
    )
    .join('\n');

export const unusualWarning = (suggestions, amountCents) => {
  if (!suggestions || amountCents <= suggestions.unusualAboveCents) return null;
  return suggestions.usualCents === null
    ? t('This is a large amount. Check it before you save.')
    : t('This is far above this store’s usual {amount}. Check it before you save.', {
        amount: formatMoney(suggestions.usualCents),
      });
};
