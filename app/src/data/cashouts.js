import { useMutation, useQuery } from '@tanstack/react-query';
import { queryClient } from './queryClient';
import { usePagedList, useStoreApi } from './storeScope';

// A Save may have to wait for a settle, so it gives up sooner than other requests.
const SETTLE_TIMEOUT_MS = 8000;
// Approving is one tap. If its card left at once, a double tap would approve the one that moves up.
const APPROVED_STAYS_MS = 800;

export const attemptCalls = (api) => ({
  create: (body) => api.post('/cashouts', body),
  settle: (clientRequestId) =>
    api.post('/cashouts/settle', { clientRequestId }, { timeout: SETTLE_TIMEOUT_MS }),
});

const cashoutKey = (api, id) => api.key('cashouts', 'one', id);
const suggestionsKey = (api) => api.key('cashouts', 'suggestions');

/** Makes no request, so that the receipt waits for nothing. Totals are refetched when the receipt is left. */
export const noteCashoutSaved = (api, cashout, customer) => {
  queryClient.setQueryData(suggestionsKey(api), (suggestions) => {
    if (!suggestions) return undefined;
    const others = suggestions.recentCustomers.filter(({ id }) => id !== customer.id);
    const latest = { ...customer, lastCashoutDate: cashout.businessDate };
    return { ...suggestions, recentCustomers: [latest, ...others] };
  });
  queryClient.invalidateQueries({ queryKey: api.key(), refetchType: 'none' });
  queryClient.setQueryData(cashoutKey(api, cashout.id), cashout);
};

/** Recent customers, usual amounts and what counts as unusual. Kept on the phone, so the form opens offline. */
export const useSuggestions = () => {
  const api = useStoreApi();
  return useQuery({
    queryKey: suggestionsKey(api),
    queryFn: ({ signal }) => api.get('/cashouts/suggestions', { signal }),
    staleTime: 60_000,
    meta: { persist: true },
  });
};

/** The customer's cashouts of today from every phone, each with its `ageMs`. */
export const useRecentCashouts = (customerId, options) => {
  const api = useStoreApi();
  return useQuery({
    queryKey: api.key('cashouts', 'recent', customerId),
    queryFn: ({ signal }) => api.get(`/customers/${customerId}/recent-cashouts`, { signal }),
    retry: false,
    ...options,
  });
};

export const useCashout = (id, options) => {
  const api = useStoreApi();
  return useQuery({
    queryKey: cashoutKey(api, id),
    queryFn: ({ signal }) => api.get(`/cashouts/${encodeURIComponent(id)}`, { signal }),
    ...options,
  });
};

/** Newest first, by any of `customerId`, `businessDate`, `staffId`, `type`, `status` and `receiptId`. */
export const useCashouts = (filter, options) => usePagedList('/cashouts', filter, options);

/** A date's cashouts as `groups` for the core's `summarizeCashouts`. */
export const useCashoutTotals = (date) => {
  const api = useStoreApi();
  return useQuery({
    queryKey: api.key('cashouts', 'totals', date),
    queryFn: ({ signal }) => api.get(`/days/${encodeURIComponent(date)}/cashout-totals`, { signal }),
  });
};

/** Takes `{ action, reason }`, where the action is `approve`, `reject` or `reverse`. */
export const useDecideCashout = (id) => {
  const api = useStoreApi();
  return useMutation({
    mutationFn: ({ action, reason }) => api.post(`/cashouts/${id}/${action}`, { reason }),
    onSuccess: (cashout) => {
      queryClient.setQueryData(cashoutKey(api, id), cashout);
      if (cashout.decision === 'approved') setTimeout(() => api.invalidate(), APPROVED_STAYS_MS);
      else api.invalidate();
    },
  });
};
