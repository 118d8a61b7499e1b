import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { persistQueryClient } from '@tanstack/react-query-persist-client';
import { removePhotoFiles } from '@/device/photoFiles';
import { removeOutgoingFiles } from '@/device/sharing';
import { useLanguageStore } from '@/hooks/language';
import { onReconnect } from '@/http/connection';
import { useSessionStore } from '@/session/store';
import { CACHE_FORMAT, parseCache } from './cacheFormat';
import { PERSISTED_FOR_MS, queryClient } from './queryClient';
import { storeIdOfKey } from './storeScope';

const CACHE_KEY = 'query-cache';
// Drafts and attempts share this storage. A browser gives it 5 MB, and Android cannot read an entry over 2 MB.
const MAX_CACHE_CHARS = 600_000;

const isWorthKeeping = ({ meta, state }) =>
  meta?.persist === true && state.data !== undefined && Date.now() - state.dataUpdatedAt < PERSISTED_FOR_MS;

// A failed refetch must not cost the last good answer, nor greet the next launch with its error.
const withoutFailure = (query) => ({
  ...query,
  state: { ...query.state, status: 'success', error: null, fetchFailureCount: 0, fetchFailureReason: null },
});

const newestThatFit = (queries) => {
  let room = MAX_CACHE_CHARS;
  return [...queries]
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .filter((query) => {
      const { length } = JSON.stringify(query);
      if (length > room) return false;
      room -= length;
      return true;
    });
};

const serialize = ({ clientState, ...stamp }) =>
  JSON.stringify({
    ...stamp,
    clientState: { mutations: [], queries: newestThatFit(clientState.queries.map(withoutFailure)) },
  });

const ownerOf = ({ serverUrl, user }) => user && [CACHE_FORMAT, serverUrl, user.id].join('|');

const persistFor = (owner) => {
  const storage = {
    getItem: (key) => AsyncStorage.getItem(key),
    removeItem: (key) => AsyncStorage.removeItem(key),
    // Writes are throttled, so one may come due after its owner has signed out.
    setItem: (key, value) =>
      ownerOf(useSessionStore.getState()) === owner && AsyncStorage.setItem(key, value),
  };
  return persistQueryClient({
    queryClient,
    persister: createAsyncStoragePersister({ storage, key: CACHE_KEY, serialize, deserialize: parseCache }),
    buster: owner,
    maxAge: PERSISTED_FOR_MS,
    dehydrateOptions: { shouldDehydrateQuery: isWorthKeeping, shouldDehydrateMutation: () => false },
  });
};

const dropStoresLostBy = (user) =>
  queryClient.removeQueries({
    predicate: ({ queryKey }) => {
      const storeId = storeIdOfKey(queryKey);
      return storeId !== null && !user.stores.some((store) => store.id === storeId);
    },
  });

/** Keeps the cache to what the signed-in user may see. Resolves once their saved queries are back in it. */
export const startQueryCache = () => {
  let stopPersisting;

  const switchTo = async (owner) => {
    stopPersisting?.();
    queryClient.clear();
    if (!owner) {
      removeOutgoingFiles();
      // A cache that cannot be removed is discarded by the next owner's `buster`.
      return Promise.allSettled([AsyncStorage.removeItem(CACHE_KEY), removePhotoFiles()]);
    }
    const [stop, restored] = persistFor(owner);
    stopPersisting = stop;
    // An unreadable cache is discarded, and the server has it all.
    return restored.catch(() => {});
  };

  useSessionStore.subscribe((state, before) => {
    if (ownerOf(state) !== ownerOf(before)) switchTo(ownerOf(state));
    else if (state.user !== before.user) dropStoresLostBy(state.user);
  });
  // The server writes dates into its replies.
  useLanguageStore.subscribe(
    ({ language }, before) => language !== before.language && queryClient.invalidateQueries(),
  );
  onReconnect(() => queryClient.refetchQueries({ type: 'active', stale: true }, { cancelRefetch: false }));
  return switchTo(ownerOf(useSessionStore.getState()));
};
