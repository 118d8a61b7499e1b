import http from '@/http/client';
import { useEarlyQuery } from './earlyQuery';
import { useStoreApi } from './storeScope';

// Years of many stores take longer than anything that a queue waits for.
const SUMMARY_TIMEOUT_MS = 60 * 1000;

/** Asks nothing while the period has a `problem`. */
const usePeriodQuery = (name, { from, to, compare, problem }, read, more) => {
  const api = useStoreApi();
  const params = { from, to, compare, ...more };
  return useEarlyQuery({
    queryKey: api.key(name, params),
    queryFn: ({ signal }) => (problem ? null : read(api, { params, signal, timeout: SUMMARY_TIMEOUT_MS })),
  });
};

/** The open store's period, with the totals of the period before. Its data is null for impossible dates. */
export const useSummary = (period) =>
  usePeriodQuery('summary', period, (api, config) => api.get('/summary', config));

export const useMachineDays = (machineId, period) =>
  usePeriodQuery('machine-days', period, (api, config) => api.get('/summary/machine', config), { machineId });

/** A summary for every store that the user manages, and their `total`. */
export const useOverview = (period) =>
  usePeriodQuery(
    'overview',
    period,
    async ({ scope: { userId } }, config) => (await http.get('/overview', { ...config, userId })).data,
  );
