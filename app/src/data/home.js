import { useQuery } from '@tanstack/react-query';
import { useStoreApi } from './storeScope';

/** Today in the store: its date, totals and what is unfinished. Kept on the phone for an offline start. */
export const useHome = (options) => {
  const api = useStoreApi();
  return useQuery({
    queryKey: api.key('home'),
    queryFn: ({ signal }) => api.get('/home', { signal }),
    meta: { persist: true },
    ...options,
  });
};
