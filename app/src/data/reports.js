import { useMutation } from '@tanstack/react-query';
import { useEarlyQuery } from './earlyQuery';
import { useStoreApi, useStoreWrite } from './storeScope';

/** Where a `shift-report` or `store-report` lives in the cache. Drafts put each of the server's replies there. */
export const reportKey = (api, name, date) => api.key('days', date, name);

/** Kept on the phone, so that its draft opens offline. */
export const useReport = (name, date, options) => {
  const api = useStoreApi();
  return useEarlyQuery({
    queryKey: reportKey(api, name, date),
    queryFn: ({ signal }) => api.get(`/days/${date}/${name}`, { signal }),
    meta: { persist: true },
    ...options,
  });
};

/** Syncs a draft at once. Resolves to its sync state. */
export const useSaveDraft = (draft) => useMutation({ mutationFn: () => draft.saveNow() });

export const useSubmitDraft = (draft, body) => useStoreWrite(() => draft.submit(body));
