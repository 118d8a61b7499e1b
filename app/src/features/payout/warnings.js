import { MINUTE_MS } from '@store-staff/core/dates';
import { REPEAT_WARNING_MINUTES } from '@store-staff/core/limits';
import { formatMoney } from '@store-staff/core/money';
import { countOf } from '@store-staff/core/text';

const ago = (ageMs) =>
  ageMs < MINUTE_MS ? 'less than a minute ago' : `${countOf(Math.floor(ageMs / MINUTE_MS), 'minute')} ago`;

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
  const who = repeat.staffId === userId ? 'You' : repeat.staffName;
  const when = isCurrent ? ago(repeat.ageMs) : `at ${repeat.localTime}`;
  return `${who} paid this customer ${formatMoney(amountCents)}, ${when}.`;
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
        ? `You gave this customer a bonus of ${formatMoney(amountCents)} at ${localTime}.`
        : `${staffName} gave this customer a bonus of ${formatMoney(amountCents)} at ${localTime}.`,
    )
    .join('\n');

export const unusualWarning = (suggestions, amountCents) => {
  if (!suggestions || amountCents <= suggestions.unusualAboveCents) return null;
  return suggestions.usualCents === null
    ? 'This is a large amount. Check it before you save.'
    : `This is far above this store’s usual ${formatMoney(suggestions.usualCents)}. Check it before you save.`;
};
