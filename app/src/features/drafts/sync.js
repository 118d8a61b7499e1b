import AsyncStorage from '@react-native-async-storage/async-storage';
import { queryClient } from '@/data/queryClient';
import { reportKey } from '@/data/reports';
import { storeApi } from '@/data/storeScope';
import { onStoredByOtherTab } from '@/device/otherTabs';
import { onReconnect } from '@/http/connection';
import { currentScope, scopedStorageKey, storedScopesOf, useSessionStore } from '@/session/store';
import { createStoredDrafts } from './logic/storedDrafts';

const TYPING_PAUSE_MS = 1200;
const RETRY_EVERY_MS = 15_000;

// They outlive sign-out, so that a draft which the phone failed to store is still there for its author.
const storedByScope = new Map();

onStoredByOtherTab((key, record) =>
  storedByScope.forEach((storedDrafts) => storedDrafts.noteStored(key, record)),
);

const isSignedIn = ({ serverUrl, userId }) =>
  currentScope().serverUrl === serverUrl && currentScope().userId === userId;

export const storedDraftsFor = (scope) => {
  const keyPrefix = scopedStorageKey(scope, 'draft');
  if (!storedByScope.has(keyPrefix)) {
    const api = storeApi(scope);
    const onReport = (kind, date, report) => {
      if (isSignedIn(scope)) queryClient.setQueryData(reportKey(api, kind.name, date), report);
    };
    storedByScope.set(keyPrefix, createStoredDrafts({ storage: AsyncStorage, keyPrefix, api, onReport }));
  }
  return storedByScope.get(keyPrefix);
};

const syncOwnDrafts = () => {
  const { serverUrl, user } = useSessionStore.getState();
  user?.stores.forEach(({ id }) => storedDraftsFor({ serverUrl, userId: user.id, storeId: id }).syncAll());
};

// What cannot be removed now is tried again at this user's next sign-in or sign-out.
const removeSyncedDrafts = (serverUrl, userId, keptStores) =>
  storedScopesOf(serverUrl, userId)
    .then((scopes) => scopes.filter(({ storeId }) => !keptStores.some(({ id }) => id === storeId)))
    .then((lost) => Promise.all(lost.map((scope) => storedDraftsFor(scope).removeSynced())))
    .catch(() => {});

// A store's figures leave a personal phone when its owner signs out or loses the store.
const removeDraftsOfLostStores = ({ serverUrl, user, hasLeft }, before) => {
  if (user === before.user) return;
  if (user) removeSyncedDrafts(serverUrl, user.id, user.stores);
  else if (hasLeft) removeSyncedDrafts(serverUrl, before.user.id, []);
};

let pauseTimer;

export const syncAfterPause = () => {
  clearTimeout(pauseTimer);
  pauseTimer = setTimeout(syncOwnDrafts, TYPING_PAUSE_MS);
};

/** Syncs the signed-in user's drafts, in all their stores, whichever screen shows. Returns how to stop. */
export const startDraftSync = () => {
  const retryTimer = setInterval(syncOwnDrafts, RETRY_EVERY_MS);
  const stops = [
    onReconnect(syncOwnDrafts),
    useSessionStore.subscribe(removeDraftsOfLostStores),
    useSessionStore.subscribe((state, before) => state.user?.id !== before.user?.id && syncOwnDrafts()),
  ];
  syncOwnDrafts();
  return () => {
    clearInterval(retryTimer);
    clearTimeout(pauseTimer);
    stops.forEach((stop) => stop());
  };
};
