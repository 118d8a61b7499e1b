import { formatRelativeDate } from '@store-staff/core/dates';
import { t } from '@store-staff/core/language';
import { formatPhone } from '@store-staff/core/text';
import { useHome, useIfStillToday } from '@/data/home';

/** Gives a function from a customer to `555 201 3344 · last cashout today`. */
export const useCustomerLine = () => {
  const { data, isError } = useHome({ refetchOnMount: false });
  const today = useIfStillToday(isError ? undefined : data?.businessDate);
  return ({ phone, lastCashoutDate }) =>
    lastCashoutDate
      ? t('{phone} · last cashout {date}', {
          phone: formatPhone(phone),
          date: formatRelativeDate(lastCashoutDate, today),
        })
      : t('{phone} · no cashouts yet', { phone: formatPhone(phone) });
};
