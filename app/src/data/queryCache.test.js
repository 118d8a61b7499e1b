import AsyncStorage from '@react-native-async-storage/async-storage';
import { outgoingFile } from '@/device/sharing';
import { currentScope, useSessionStore } from '@/session/store';
import { signIn, store, userWith } from '@/testing/session';
import { startQueryCache } from './queryCache';
import { queryClient } from './queryClient';
import { storeApi } from './storeScope';

const WRITE_THROTTLE_MS = 1000;
const OAK = { id: 'oak', name: 'Oak Avenue', role: 'staff' };

const session = () => useSessionStore.getState();
const cachedData = () => queryClient.getQueriesData({}).map(([, data]) => data);

const load = (name, queryFn, { persist = true, storeId = store.id } = {}) =>
  queryClient.prefetchQuery({
    queryKey: storeApi({ ...currentScope(), storeId }).key(name),
    queryFn,
    meta: { persist },
  });

const savedQueries = async (afterMs = 2 * WRITE_THROTTLE_MS) => {
  await jest.advanceTimersByTimeAsync(afterMs);
  return JSON.parse(await AsyncStorage.getItem('query-cache'))?.clientState.queries.map(({ state }) => state);
};

beforeAll(async () => {
  jest.useFakeTimers();
  await startQueryCache();
});
beforeEach(async () => {
  await session().end();
  await signIn({ stores: [store, OAK] });
  await jest.advanceTimersByTimeAsync(0);
});

test('only queries that ask for it are saved, and they outlast an hour unused and a failed refetch', async () => {
  await load('customers', () => 'Dana Ruiz', { persist: false });
  await load('machines', () => 'Machine 1');
  await load('machines', () => Promise.reject(new Error('No connection')));
  expect(await savedQueries(60 * 60 * 1000)).toMatchObject([
    { data: 'Machine 1', status: 'success', error: null },
  ]);
});

test('signing out empties the cache, and a write that was due does not bring it back', async () => {
  await load('machines', () => 'Machine 1');
  await load('home', () => 'Paid today');
  await session().end();
  expect(cachedData()).toEqual([]);
  expect(await savedQueries()).toBeUndefined();
});

test('signing out removes the exports and vouchers that were shared as files', async () => {
  const exported = outgoingFile('cashouts.csv');
  exported.write('Dana Ruiz');
  expect(exported.exists).toBe(true);
  await session().end();
  expect(exported.exists).toBe(false);
});

test("the next user never gets the last one's saved queries", async () => {
  await load('home', () => 'Paid today');
  expect(await savedQueries()).toHaveLength(1);
  await signIn({ id: 'someone-else' });
  expect(await savedQueries()).toBeUndefined();
  expect(cachedData()).toEqual([]);
});

test("a lost store's data leaves the phone, and the other store's stays", async () => {
  await load('home', () => 'Maple');
  await load('home', () => 'Oak', { storeId: OAK.id });
  await session().setUser(userWith({ stores: [OAK] }));
  expect(cachedData()).toEqual(['Oak']);
  expect(await savedQueries()).toMatchObject([{ data: 'Oak' }]);
});
