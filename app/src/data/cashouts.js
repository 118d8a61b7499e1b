import { useMutation, useQuery } from '@tanstack/react-query';
import { queryClient } from './queryClient';
import { addToKeptReport, reloadKeptReport } from './shifts';
import { usePagedList, useStoreApi, useStoreQuery } from './storeScope';

// Approving is one tap. If its card left at once, a double tap would approve the one that moves up.
const APPROVED_STAYS_MS = 800;

const cashoutKey = (id) => ['cashouts', 'one', id];
const SUGGESTIONS_KEY = ['cashouts', 'suggestions'];

/** Makes no request, so that the receipt waits for nothing. `refetchOutdated` catches up later. */
export const noteCashoutSaved = (api, cashout, customer) => {
  queryClient.setQueryData(api.key(...SUGGESTIONS_KEY), (suggestions) => {
    if (!suggestions) return undefined;
    const others = suggestions.recentCustomers.filter(({ id }) => id !== customer.id);
    const latest = { ...customer, lastCashoutDate: cashout.businessDate };
    return { ...suggestions, recentCustomers: [latest, ...others] };
  });
  addToKeptReport(api, cashout);
  queryClient.invalidateQueries({ queryKey: api.key(), refetchType: 'none' });
  queryClient.setQueryData(api.key(...cashoutKey(cashout.id)), cashout);
};

export const refetchOutdated = (api) =>
  queryClient.refetchQueries(
    { queryKey: api.key(), type: 'active', predicate: ({ state }) => state.isInvalidated && !state.error },
    { cancelRefetch: false },
  );

/** Recent customers, usual amounts and what counts as unusual. Kept on the phone, so the form opens offline. */
export const useSuggestions = (options) =>
  useStoreQuery(SUGGESTIONS_KEY, '/cashouts/suggestions', {
    staleTime: 60_000,
    // The form and the summary mount for every payout, which must not cost a request.
    refetchOnMount: false,
    meta: { persist: true },
    ...options,
  });

const readRecentCashouts = async (api, customerId, signal) => {
  const recent = await api.get(`/customers/${customerId}/recent-cashouts`, { signal });
  const home = queryClient.getQueryData(api.key('home'));
  if (home && (home.businessDate !== recent.today || home.locked !== recent.locked)) api.invalidate('home');
  return recent;
};

/** The `customer`, their cashouts of `today` from every phone with each one's `ageMs`, and whether it is `locked`. */
export const useRecentCashouts = (customerId, options) => {
  const api = useStoreApi();
  return useQuery({
    queryKey: api.key('cashouts', 'recent', customerId),
    queryFn: ({ signal }) => readRecentCashouts(api, customerId, signal),
    retry: false,
    ...options,
  });
};

export const useCashout = (id, options) =>
  useStoreQuery(cashoutKey(id), `/cashouts/${encodeURIComponent(id)}`, options);

/** Newest first, by any of `customerId`, `businessDate`, `staffId`, `type`, `status` and `receiptId`. */
export const useCashouts = (filter, options) => usePagedList('/cashouts', filter, options);

/** A date's cashouts as `groups` for the core's `summarizeCashouts`. */
export const useCashoutTotals = (date) =>
  useStoreQuery(['cashouts', 'totals', date], `/days/${encodeURIComponent(date)}/cashout-totals`);

/** Takes `{ action, reason }`, where the action is `approve`, `reject` or `reverse`. */
export const useDecideCashout = (id) => {
  const api = useStoreApi();
  return useMutation({
    mutationFn: ({ action, reason }) => api.post(`/cashouts/${id}/${action}`, { reason }),
    onSuccess: (cashout) => {
      queryClient.setQueryData(api.key(...cashoutKey(id)), cashout);
      reloadKeptReport(api, cashout);
      if (cashout.decision === 'approved') setTimeout(() => api.invalidate(), APPROVED_STAYS_MS);
      else api.invalidate();
    },
  });
};
