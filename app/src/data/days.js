import { useMutation } from '@tanstack/react-query';
import { queryClient } from './queryClient';
import { reportKey, useReport } from './reports';
import { useStoreApi, useStoreQuery } from './storeScope';

const STORE_REPORT = 'store-report';

/** The date's store report with all its parts. */
export const useStoreReport = (date, options) => useReport(STORE_REPORT, date, options);

/** `{ count, oldestDate }` of the past days that still need a lock. */
export const useUnlockedDays = () => useStoreQuery(['days', 'unlocked'], '/unlocked-days');

/** Profit by date and the machines ranked by net, over the `days` dates that end on `to` (else today). */
export const useTrends = (days, to, options) =>
  useStoreQuery(['trends', { days, to }], '/trends', { params: { days, to }, ...options });

const useDayAction = (date, action, toBody = (fields) => fields) => {
  const api = useStoreApi();
  const queryKey = reportKey(api, STORE_REPORT, date);
  return useMutation({
    mutationFn: (fields) => api.post(`/days/${date}/${action}`, toBody(fields)),
    onSuccess: async (report) => {
      // A read that left before the write would otherwise land on top of its answer.
      await queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData(queryKey, report);
    },
    // After a failure too, since the reply alone may have been lost. Only a conflict waits for the new reading,
    // which is what explains it.
    onSettled: async (_report, error) => {
      const refreshed = api.invalidate();
      if (error?.status === 409) await refreshed;
    },
  });
};

/** Takes `{ staffIds, shiftVersions }`, `{ storeReport: true, version }` or both. */
export const useReopen = (date) => useDayAction(date, 'reopen');

/** Takes `{ version, reason }`. */
export const useLockDay = (date) =>
  useDayAction(date, 'lock', (fields) => ({ ...fields, phoneTime: new Date().toISOString() }));
