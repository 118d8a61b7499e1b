import { collapseSpaces } from '@store-staff/core/text';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useDebounced } from '@/hooks/useDebounced';
import { queryClient } from './queryClient';
import { usePagedList, useStoreApi } from './storeScope';

const TYPING_PAUSE_MS = 120;

const customerKey = (api, id) => api.key('customers', 'one', id);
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
export const useCustomer = (id) => {
  const api = useStoreApi();
  return useQuery({
    queryKey: customerKey(api, id),
    queryFn: ({ signal }) => api.get(customerPath(id), { signal }),
    enabled: Boolean(id),
  });
};

const isSameNumber = (a, b) => a.endsWith(b) || b.endsWith(a);

/** Gives a function that asks who has these digits as their number, with or without a country code. */
export const useFindByPhone = () => {
  const api = useStoreApi();
  return async (phone) => {
    const { items } = await api.get('/customers', { params: { q: phone } });
    return items.filter((customer) => isSameNumber(customer.phone, phone));
  };
};

/** Takes `{ id, name, phone }`. The caller chooses a new customer's id, which makes adding safe to repeat. */
export const useSaveCustomer = ({ isNew }) => {
  const api = useStoreApi();
  const add = async ({ id, ...fields }) => {
    const added = await api.post('/customers', { id, ...fields });
    // An earlier try got through unanswered, and the form may have been corrected since.
    return added.replayed ? api.patch(customerPath(id), fields) : added;
  };
  return useMutation({
    mutationFn: isNew ? add : ({ id, ...fields }) => api.patch(customerPath(id), fields),
    onSuccess: (customer) => {
      queryClient.setQueryData(customerKey(api, customer.id), customer);
      api.invalidate('customers');
      if (!isNew) api.invalidate('cashouts');
    },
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
