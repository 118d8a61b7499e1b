import { useStoreReport } from '@/data/days';
import { useRefetchOnFocus } from '@/hooks/useRefetchOnFocus';

const POLL_MS = 20_000;

/** The store report of a screen that is being looked at: shifts come in while the manager waits for them. */
export const useOpenDay = (date) => {
  const query = useStoreReport(date);
  useRefetchOnFocus(query, { everyMs: POLL_MS });
  return query;
};
