import AsyncStorage from '@react-native-async-storage/async-storage';
import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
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

test('signing out removes the pictures that were taken, picked, resized or cached', async () => {
  const clearDiskCache = jest.spyOn(Image, 'clearDiskCache').mockResolvedValue(true);
  const pictures = ['Camera', 'ImagePicker', 'ImageManipulator'].map((name) => {
    new Directory(Paths.cache, name).create();
    return new File(Paths.cache, name, 'face.jpg');
  });
  pictures.forEach((picture) => picture.write('a face'));
  await session().end();
  expect(pictures.map((picture) => picture.exists)).toEqual([false, false, false]);
  expect(clearDiskCache).toHaveBeenCalledTimes(1);
});

test('saved replies leave room for drafts: the oldest go first, and a huge one costs no others', async () => {
  for (let day = 1; day <= 40; day += 1) {
    await load(`report ${day}`, () => ({ day, figures: 'x'.repeat(190_000) }));
    await jest.advanceTimersByTimeAsync(1);
  }
  await load('huge', () => 'x'.repeat(7_000_000));
  expect((await savedQueries()).map(({ data }) => data.day)).toEqual([40, 39, 38]);
});
