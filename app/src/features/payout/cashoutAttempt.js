import AsyncStorage from '@react-native-async-storage/async-storage';
import { createStore, useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { attemptCalls, noteCashoutSaved } from '@/data/cashouts';
import { storeApi } from '@/data/storeScope';
import { randomUUID } from '@/device/ids';
import { withTabLock } from '@/device/tabLock';
import { hasNetwork } from '@/http/connection';
import { scopedStorageKey, useScope } from '@/session/store';
import { createCashier } from './cashier';

// They outlive sign-out, so that a request still on its way keeps its place in the queue.
const cashiers = new Map();

const startCashier = (scope, key) => {
  const api = storeApi(scope);
  const cashier = createCashier({
    storage: AsyncStorage,
    key,
    api: attemptCalls(api),
    newId: randomUUID,
    exclusive: (task) => withTabLock(key, task),
    hasNetwork,
    onChange: (state) => store.setState(state),
  });
  const store = createStore(cashier.getState);
  store.subscribe(({ status, cashout, attempt }, before) => {
    const isNews = (status === 'paid' || status === 'found') && cashout !== before.cashout;
    if (isNews) noteCashoutSaved(api, cashout, attempt.shown.customer);
  });
  return { ...cashier, store };
};

/** The signed-in user's cashier for the open store: `save`, `settle`, `acknowledge` and a zustand `store`. */
export const useCashier = () => {
  const scope = useScope();
  const key = scopedStorageKey(scope, 'cashout-attempt');
  if (!cashiers.has(key)) cashiers.set(key, startCashier(scope, key));
  return cashiers.get(key);
};

const withoutSaving = ({ isSaving: _isSaving, ...known }) => known;

/** What is known of the latest attempt, as `cashier.js` describes it, or the part that `selector` picks. */
export const useAttempt = (selector = withoutSaving) => useStore(useCashier().store, useShallow(selector));
