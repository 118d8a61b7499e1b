// `useQuery` sends a screen's first request only once that screen is drawn. These send it before, so that the two
// overlap. react-query's `usePrefetchQuery` does the same, but also for a query that is not `enabled`.
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { queryClient } from './queryClient';

const isFirstAsk = ({ queryKey, enabled = true }) => enabled && !queryClient.getQueryState(queryKey);

// The hook's result carries the failure.
const leaveToHook = () => {};

export const useEarlyQuery = (options) => {
  if (isFirstAsk(options)) queryClient.query(options).catch(leaveToHook);
  return useQuery(options);
};

export const useEarlyInfiniteQuery = (options) => {
  if (isFirstAsk(options)) queryClient.infiniteQuery(options).catch(leaveToHook);
  return useInfiniteQuery(options);
};
