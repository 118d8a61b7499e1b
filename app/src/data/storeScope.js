import { useMutation } from '@tanstack/react-query';
import { useMemo } from 'react';
import http from '@/http/client';
import { useScope } from '@/session/store';
import { useEarlyInfiniteQuery, useEarlyQuery } from './earlyQuery';
import { queryClient } from './queryClient';

const KEY_ROOT = 'store';

export const storeIdOfKey = ([root, storeId]) => (root === KEY_ROOT ? storeId : null);

/**
 * One user's calls to one store. It stays bound to both, so a late retry cannot follow a change of store or
 * of user. Paths are relative to the store (`/customers`), and calls resolve to the reply's body.
 */
export const storeApi = (scope) => {
  const { userId, storeId } = scope;
  const key = (...parts) => [KEY_ROOT, storeId, userId, ...parts];
  const request = async (method, path, config) =>
    (await http.request({ ...config, method, url: `/stores/${storeId}${path}`, userId })).data;

  return {
    scope,
    /** A query key within this store: `api.key('customers', id)`. */
    key,
    /** Refetches every query whose key starts with these parts; with none, all of the store's. */
    invalidate: (...parts) => queryClient.invalidateQueries({ queryKey: key(...parts) }),
    get: (path, config) => request('get', path, config),
    delete: (path, config) => request('delete', path, config),
    post: (path, data = {}, config) => request('post', path, { ...config, data }),
    put: (path, data, config) => request('put', path, { ...config, data }),
    patch: (path, data, config) => request('patch', path, { ...config, data }),
  };
};

/** `storeApi` for the signed-in user's open store. */
export const useStoreApi = () => {
  const scope = useScope();
  return useMemo(() => storeApi(scope), [scope]);
};

/** A GET within the open store, cached under `api.key(...keyParts)`. Other options go to `useQuery`. */
export const useStoreQuery = (keyParts, path, { params, ...options } = {}) => {
  const api = useStoreApi();
  return useEarlyQuery({
    queryKey: api.key(...keyParts),
    queryFn: ({ signal }) => api.get(path, { params, signal }),
    ...options,
  });
};

/**
 * A mutation of `write(api, input)` that then refetches what `api.invalidate(...keyParts)` names. It does so after
 * a failure too, since the reply alone may have been lost, and does not wait, since offline that takes a while.
 */
export const useStoreWrite = (write, ...keyParts) => {
  const api = useStoreApi();
  return useMutation({
    mutationFn: (input) => write(api, input),
    onSettled: () => void api.invalidate(...keyParts),
  });
};

const joinPages = ({ pages }) => pages.flatMap((page) => page.items);

/**
 * A list that the server pages: `usePagedList('/customers', { q })`. Its key is `api.key('customers', 'list',
 * params)`, its `data` is every item loaded so far, and `loadMore` suits a list's `onEndReached`.
 * Other options go to `useInfiniteQuery`.
 */
export const usePagedList = (path, params = {}, options = {}) => {
  const api = useStoreApi();
  const query = useEarlyInfiniteQuery({
    queryKey: api.key(...path.split('/').filter(Boolean), 'list', params),
    queryFn: ({ pageParam, signal }) => api.get(path, { params: { ...params, cursor: pageParam }, signal }),
    initialPageParam: undefined,
    getNextPageParam: (page) => page.nextCursor,
    select: joinPages,
    ...options,
  });
  const loadMore = () => {
    if (query.hasNextPage && !query.isFetching) query.fetchNextPage();
  };
  return { ...query, loadMore };
};
