import { MINUTE_MS } from '@store-staff/core/dates';
import { focusManager, useMutation, useQuery } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { useSessionStore } from '@/session/store';
import { reloadUser } from './profile';
import { queryClient } from './queryClient';
import { useStoreApi } from './storeScope';

// Home is read often, so it is the first to hear of a promotion or of the store's new name.
const readHome = async (api, signal) => {
  const home = await api.get('/home', { signal });
  const store = useSessionStore.getState().user?.stores.find(({ id }) => id === api.scope.storeId);
  if (store?.role !== home.role || store?.name !== home.storeName) reloadUser();
  return home;
};

/** Today in the store: its date, totals and what is unfinished. Kept on the phone for an offline start. */
export const useHome = (options) => {
  const api = useStoreApi();
  return useQuery({
    queryKey: api.key('home'),
    queryFn: ({ signal }) => readHome(api, signal),
    meta: { persist: true },
    ...options,
  });
};

/** Changes part of what Home holds. When it was heard stays, since the day's end is counted from that. */
export const amendHome = (api, changes) => {
  const { data: home, dataUpdatedAt: updatedAt } = queryClient.getQueryState(api.key('home')) ?? {};
  if (home) queryClient.setQueryData(api.key('home'), { ...home, ...changes }, { updatedAt });
};

export const useDismissSetUp = () => {
  const api = useStoreApi();
  return useMutation({
    mutationFn: () => api.delete('/home/set-up'),
    onSuccess: () => amendHome(api, { setUp: null }),
  });
};

// Polled, since a timer that is set for the day's end stands still while the phone sleeps.
const CLOCK_CHECK_MS = 2000;

const watchClock = (notify) => {
  const timer = setInterval(notify, CLOCK_CHECK_MS);
  const stopWatchingFocus = focusManager.subscribe(notify);
  return () => {
    clearInterval(timer);
    stopWatchingFocus();
  };
};

const watchReplies = (notify) =>
  queryClient.getQueryCache().subscribe(({ type }) => type === 'updated' && notify());

/**
 * The `date` that Home last gave, and whether the time that it had left has gone by. It asks the server nothing.
 * It is no `useQuery`, which would draw its screen twice whenever that opens by asking for Home.
 */
export const useLastHeardDay = () => {
  const api = useStoreApi();
  const heard = () => queryClient.getQueryState(api.key('home')) ?? {};
  const date = useSyncExternalStore(watchReplies, () => heard().data?.businessDate);
  const hasEnded = useSyncExternalStore(watchClock, () => {
    const { data: home, dataUpdatedAt } = heard();
    return Date.now() - dataUpdatedAt >= home?.minutesLeftToday * MINUTE_MS;
  });
  return { date, hasEnded };
};

/** A date that a reply called today, or undefined once the phone knows that it no longer is. */
export const useIfStillToday = (date) => {
  const day = useLastHeardDay();
  const isPast = date === day.date ? day.hasEnded : date < day.date;
  return isPast ? undefined : date;
};
