import { isSamePhone, phoneEnding } from '@store-staff/core/phones';
import { collapseSpaces } from '@store-staff/core/text';
import { useMutation } from '@tanstack/react-query';
import { useDebounced } from '@/hooks/useDebounced';
import { queryClient } from './queryClient';
import { usePagedList, useStoreApi, useStoreQuery } from './storeScope';

const TYPING_PAUSE_MS = 120;

const customerKey = (id) => ['customers', 'one', id];
const customerPath = (id) => `/customers/${encodeURIComponent(id)}`;

/**
 * Customers who match `text`. The answer is cached under the text itself, so an older one can never show:
 * only the request waits for a pause in typing.
 */
export const useCustomerSearch = (text, { enabled = true } = {}) => {
  const q = collapseSpaces(text);
  const hasPaused = useDebounced(q, TYPING_PAUSE_MS) === q;
  return usePagedList('/customers', { q }, { enabled: enabled && hasPaused });
};

/** With `totals` and `sharesPhoneWith`. Waits while there is no id. */
export const useCustomer = (id) => useStoreQuery(customerKey(id), customerPath(id), { enabled: Boolean(id) });

/** Gives a function that asks who has these digits as their number, with or without a country code. */
export const useFindByPhone = () => {
  const api = useStoreApi();
  return async (phone) => {
    const { items } = await api.get('/customers', { params: { q: phoneEnding(phone) } });
    return items.filter((customer) => isSamePhone(customer.phone, phone));
  };
};

const noteSaved = (api, customer) => {
  queryClient.setQueryData(api.key(...customerKey(customer.id)), customer);
  api.invalidate('customers');
  api.invalidate('cashouts');
};

/** Takes `{ name, phone }`. The caller chooses the new customer's id, which makes adding safe to repeat. */
export const useAddCustomer = (id) => {
  const api = useStoreApi();
  return useMutation({
    mutationFn: async (fields) => {
      const added = await api.post('/customers', { id, ...fields });
      // An earlier try got through unanswered, and the form may have been corrected since.
      return added.replayed ? api.patch(customerPath(id), fields) : added;
    },
    onSuccess: (customer) => noteSaved(api, customer),
  });
};

/** Takes the fields that were edited. */
export const useChangeCustomer = (id) => {
  const api = useStoreApi();
  return useMutation({
    mutationFn: (changes) => api.patch(customerPath(id), changes),
    onSuccess: (customer) => noteSaved(api, customer),
  });
};

export const useDeleteCustomer = (id) => {
  const api = useStoreApi();
  return useMutation({
    mutationFn: () =>
      api.delete(customerPath(id)).catch((error) => {
        // Already gone, perhaps by an earlier try whose reply was lost.
        if (error.code !== 'not_found') throw error;
      }),
    onSuccess: () => {
      api.invalidate('customers', 'list');
    },
  });
};
