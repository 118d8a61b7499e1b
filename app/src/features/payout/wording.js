import { formatMoney } from '@store-staff/core/money';
import { shortName } from '@/features/customers/shortName';

/** `$40.00 for Dana Ruiz`. */
export const nameOf = ({ shown }) =>
  `${formatMoney(shown.amountCents)} for ${shortName(shown.customer.name)}`;

export const refusedNotice = (error) => ({
  title: error.code === 'not_found' ? 'This customer was deleted' : error.message,
  message: 'The cashout was not saved. Don’t pay.',
});

export const heldNotice = (review) => ({
  title: `${nameOf(review)} is not saved yet`,
  message: 'An earlier cashout had to be checked first. Confirm and Save this one again.',
});
