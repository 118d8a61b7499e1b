import { useMutation, useQuery } from '@tanstack/react-query';
import { reportKey, SHIFT_REPORT } from '../state/drafts';
import { queryClient } from './queryClient';
import { useStoreApi } from './storeScope';

/** The signed-in user's report for a date. Kept on the phone, so that it opens offline. */
export const useShiftReport = (date, options) => {
  const api = useStoreApi();
  return useQuery({
    queryKey: reportKey(api, SHIFT_REPORT, date),
    queryFn: ({ signal }) => api.get(`/days/${date}/shift-report`, { signal }),
    meta: { persist: true },
    ...options,
  });
};

/** The store's machines as the latest report of any date listed them, for a date that was never loaded. */
export const useLastKnownMachines = () =>
  queryClient
    .getQueryCache()
    .findAll({ queryKey: useStoreApi().key('days') })
    .filter(({ queryKey, state }) => queryKey.at(-1) === SHIFT_REPORT.name && state.data)
    .sort((one, other) => other.state.dataUpdatedAt - one.state.dataUpdatedAt)[0]?.state.data.machines;

/** Syncs a draft at once. Resolves to its sync state. */
export const useSaveDraft = (draft) => useMutation({ mutationFn: () => draft.saveNow() });

export const useSubmitShift = (draft) => {
  const api = useStoreApi();
  return useMutation({
    mutationFn: () => draft.submit(),
    // After a failure too: the reply alone may have been lost. Not awaited, since offline it would take a while.
    onSettled: () => {
      api.invalidate();
    },
  });
};

/** Anyone's report, for a manager. */
export const useStaffShift = (date, staffId) => {
  const api = useStoreApi();
  return useQuery({
    queryKey: api.key('days', date, 'shift-reports', staffId),
    queryFn: ({ signal }) => api.get(`/days/${date}/shift-reports/${staffId}`, { signal }),
  });
};
