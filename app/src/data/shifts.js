import { useQuery } from '@tanstack/react-query';
import { queryClient } from './queryClient';
import { useReport } from './reports';
import { useStoreApi } from './storeScope';

const SHIFT_REPORT = 'shift-report';

/** The signed-in user's report for a date. */
export const useShiftReport = (date, options) => useReport(SHIFT_REPORT, date, options);

/** The store's machines as the latest report of any date listed them, for a date that was never loaded. */
export const useLastKnownMachines = () =>
  queryClient
    .getQueryCache()
    .findAll({ queryKey: useStoreApi().key('days') })
    .filter(({ queryKey, state }) => queryKey.at(-1) === SHIFT_REPORT && state.data)
    .sort((one, other) => other.state.dataUpdatedAt - one.state.dataUpdatedAt)[0]?.state.data.machines;

/** Anyone's report, for a manager. */
export const useStaffShift = (date, staffId) => {
  const api = useStoreApi();
  return useQuery({
    queryKey: api.key('days', date, 'shift-reports', staffId),
    queryFn: ({ signal }) => api.get(`/days/${date}/shift-reports/${staffId}`, { signal }),
  });
};
