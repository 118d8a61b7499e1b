import { MINUTE_MS } from '@store-staff/core/dates';
import { REPEAT_WARNING_MINUTES } from '@store-staff/core/limits';
import { formatMoney } from '@store-staff/core/money';
import { countOf } from '@store-staff/core/text';

const ago = (ageMs) =>
  ageMs < MINUTE_MS ? 'less than a minute ago' : `${countOf(Math.floor(ageMs / MINUTE_MS), 'minute')} ago`;

/** `isCurrent` is false for a list that could not be refreshed, whose ages have grown since. */
export const repeatWarning = (recentCashouts, { amountCents, userId, isCurrent }) => {
  const repeat = recentCashouts.find(
    (cashout) =>
      cashout.amountCents === amountCents &&
      cashout.status !== 'rejected' &&
      cashout.ageMs <= REPEAT_WARNING_MINUTES * MINUTE_MS,
  );
  if (!repeat) return null;
  const who = repeat.staffId === userId ? 'You' : repeat.staffName;
  const when = isCurrent ? ago(repeat.ageMs) : `at ${repeat.localTime}`;
  return `${who} paid this customer ${formatMoney(amountCents)}, ${when}.`;
};

export const unusualWarning = (suggestions, amountCents) => {
  if (!suggestions || amountCents <= suggestions.unusualAboveCents) return null;
  return suggestions.usualCents === null
    ? 'This is a large amount. Check it before you save.'
    : `This is far above this store’s usual ${formatMoney(suggestions.usualCents)}. Check it before you save.`;
};
