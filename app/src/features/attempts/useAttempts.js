import AsyncStorage from '@react-native-async-storage/async-storage';
import { focusManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { createStore, useStore } from 'zustand';
import { storeApi } from '@/data/storeScope';
import { randomUUID } from '@/device/ids';
import { withTabLock } from '@/device/tabLock';
import { hasNetwork, onReconnect } from '@/http/connection';
import { scopedStorageKey, useScope } from '@/session/store';
import { hasFreshResult } from './attempts';

// Dead Wi-Fi stays "connected", and a server that answers 503 raises no event when it recovers.
const SETTLE_EVERY_MS = 5000;

// They outlive sign-out, so that a request still on its way keeps its place in the queue.
const started = new Map();

const start = (scope, key, create) => {
  const attempts = create(storeApi(scope), {
    storage: AsyncStorage,
    key,
    newId: randomUUID,
    exclusive: (task) => withTabLock(key, task),
    hasNetwork,
    onChange: (state) => store.setState(state, true),
  });
  const store = createStore(attempts.getState);
  return { ...attempts, store };
};

/** What `create(api, options)` makes for the signed-in user's open store, with its state in a zustand `store`. */
export const useAttempts = (storageName, create) => {
  const scope = useScope();
  const key = scopedStorageKey(scope, storageName);
  if (!started.has(key)) started.set(key, start(scope, key, create));
  return started.get(key);
};

// Each 403 opens Access denied, so that is left to the next reconnect or Save.
const isWaiting = (state) =>
  (state.status === 'unknown' && state.error?.status !== 403) || hasFreshResult(state);

/** Tells them when the app is in view, and settles at launch, on reconnect and while an outcome is awaited. */
export const useSettling = ({ store, setInView, settle, reconnect = settle }) => {
  useEffect(() => {
    setInView(focusManager.isFocused());
    const stop = focusManager.subscribe(setInView);
    return () => {
      stop();
      setInView(false);
    };
  }, [setInView]);

  useEffect(() => {
    reconnect();
    return onReconnect(reconnect);
  }, [reconnect]);

  const shouldRepeat = useStore(store, isWaiting);
  useEffect(() => {
    if (!shouldRepeat) return undefined;
    const timer = setInterval(settle, SETTLE_EVERY_MS);
    return () => clearInterval(timer);
  }, [settle, shouldRepeat]);
};
