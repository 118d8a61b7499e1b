import AsyncStorage from '@react-native-async-storage/async-storage';
import { queryClient } from '../../data/queryClient';
import { reportKey } from '../../data/reports';
import { storeApi } from '../../data/storeScope';
import { onReconnect } from '../../utils/connection';
import { onStoredByOtherTab } from '../../utils/otherTabs';
import { currentScope, scopedStorageKey, useSessionStore } from '../session';
import { createDraftKeeper } from './logic/keeper';

const TYPING_PAUSE_MS = 1200;
const RETRY_EVERY_MS = 15_000;

// They outlive sign-out, so that a draft which the phone failed to store is still there for its author.
const keepers = new Map();

onStoredByOtherTab((key, record) => keepers.forEach((keeper) => keeper.noteStored(key, record)));

const isSignedIn = ({ serverUrl, userId }) =>
  currentScope().serverUrl === serverUrl && currentScope().userId === userId;

export const keeperFor = (scope) => {
  const keyPrefix = scopedStorageKey(scope, 'draft');
  if (!keepers.has(keyPrefix)) {
    const api = storeApi(scope);
    const onReport = (kind, date, report) => {
      if (isSignedIn(scope)) queryClient.setQueryData(reportKey(api, kind.name, date), report);
    };
    keepers.set(keyPrefix, createDraftKeeper({ storage: AsyncStorage, keyPrefix, api, onReport }));
  }
  return keepers.get(keyPrefix);
};

const syncOwnDrafts = () => {
  const { serverUrl, user } = useSessionStore.getState();
  user?.stores.forEach(({ id }) => keeperFor({ serverUrl, userId: user.id, storeId: id }).syncAll());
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
    useSessionStore.subscribe((state, before) => state.user?.id !== before.user?.id && syncOwnDrafts()),
  ];
  syncOwnDrafts();
  return () => {
    clearInterval(retryTimer);
    clearTimeout(pauseTimer);
    stops.forEach((stop) => stop());
  };
};
