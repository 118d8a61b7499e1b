import { DAY_MS } from '@store-staff/core/dates';
import { SHIFT_LOOKBACK_DAYS } from '@store-staff/core/limits';
import { notifyManager, QueryClient } from '@tanstack/react-query';
import { hasNetwork } from '@/http/connection';

/** How long a query with `meta: { persist: true }` is kept unrefreshed: the days that a report can be for. */
export const PERSISTED_FOR_MS = (SHIFT_LOOKBACK_DAYS + 1) * DAY_MS;

const isPassingFault = (error) => (error.code === 'no_connection' && hasNetwork()) || error.status >= 500;

class StoreQueryClient extends QueryClient {
  // A query that is collected from memory also leaves the phone's storage.
  defaultQueryOptions(options) {
    return super.defaultQueryOptions(
      options.meta?.persist ? { gcTime: PERSISTED_FOR_MS, ...options } : options,
    );
  }
}

// By default a button learns on a timer that its request has started, and a second tap can get in before that.
notifyManager.setScheduler(queueMicrotask);

// In its default network mode react-query holds work back while offline and sends it later by itself.
// Here a read fails and says so, and a write is only ever sent by the tap that asked for it.
export const queryClient = new StoreQueryClient({
  defaultOptions: {
    queries: {
      networkMode: 'always',
      refetchOnReconnect: false,
      refetchOnWindowFocus: false,
      retry: (failureCount, error) => failureCount < 1 && isPassingFault(error),
      retryDelay: 500,
    },
    mutations: { networkMode: 'always', retry: false },
  },
});
