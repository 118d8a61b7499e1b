import { useMutation, useQuery } from '@tanstack/react-query';
import { useStoreApi } from './storeScope';

/** Where a `shift-report` or `store-report` lives in the cache. Drafts put each of the server's replies there. */
export const reportKey = (api, name, date) => api.key('days', date, name);

/** Kept on the phone, so that its draft opens offline. */
export const useReport = (name, date, options) => {
  const api = useStoreApi();
  return useQuery({
    queryKey: reportKey(api, name, date),
    queryFn: ({ signal }) => api.get(`/days/${date}/${name}`, { signal }),
    meta: { persist: true },
    ...options,
  });
};

/** Syncs a draft at once. Resolves to its sync state. */
export const useSaveDraft = (draft) => useMutation({ mutationFn: () => draft.saveNow() });

export const useSubmitDraft = (draft, body) => {
  const api = useStoreApi();
  return useMutation({
    mutationFn: () => draft.submit(body),
    // After a failure too: the reply alone may have been lost. Not awaited, since offline it would take a while.
    onSettled: () => {
      api.invalidate();
    },
  });
};
