import { formatDate, formatRelativeDate } from '@store-staff/core/dates';
import { formatPhone } from '@store-staff/core/text';
import { useHome } from '@/data/home';

/** Gives a function from a customer to `555 201 3344 · last cashout today`. */
export const useCustomerLine = () => {
  // A date that could not be refreshed may be from before midnight.
  const { data, isError } = useHome({ staleTime: 60_000 });
  const today = isError ? undefined : data?.businessDate;
  const dateOf = (date) =>
    today && date <= today ? formatRelativeDate(date, today) : formatDate(date, 'short');
  return ({ phone, lastCashoutDate }) =>
    `${formatPhone(phone)} · ${lastCashoutDate ? `last cashout ${dateOf(lastCashoutDate)}` : 'no cashouts yet'}`;
};
