import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import * as SecureStore from 'expo-secure-store';
import { signIn, store } from '@/testing/session';
import { currentScope, scopedStorageKey, useSessionStore } from './store';

const SERVER = 'https://staff.example.com';

jest.mock('expo-constants', () => ({ __esModule: true, default: { expoConfig: {} } }));

const session = () => useSessionStore.getState();

const relaunch = () => {
  useSessionStore.setState(useSessionStore.getInitialState());
  return session().restore();
};

afterEach(() => {
  delete process.env.EXPO_PUBLIC_SERVER_URL;
  Constants.expoConfig = {};
});

test('tokens go to the secure store and nowhere else', async () => {
  const user = await signIn();
  expect(SecureStore.setItemAsync).toHaveBeenCalledWith(
    'session-tokens',
    `{"userId":"${user.id}","accessToken":"access-1","refreshToken":"refresh-1"}`,
    { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY },
  );
  const plainStorage = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(JSON.stringify(plainStorage)).not.toMatch(/access-1|refresh-1/);
});

test('a relaunch finds the user and the store that was open, with no server', async () => {
  await signIn({ serverUrl: SERVER, stores: [store, { id: 'oak', name: 'Oak Avenue' }] });
  await session().selectStore('oak');
  await relaunch();
  expect(session()).toMatchObject({
    status: 'signedIn',
    storeId: 'oak',
    user: { displayName: 'Sam Okafor' },
  });
});

test('tokens that outlive a reinstall are destroyed', async () => {
  await signIn({ serverUrl: SERVER });
  await AsyncStorage.clear();
  await relaunch();
  expect(session()).toMatchObject({ status: 'signedOut', serverUrl: null });
  expect(SecureStore.keychain.size).toBe(0);
});

test('an unreadable keystore leads to sign-in', async () => {
  await signIn({ serverUrl: SERVER });
  SecureStore.getItemAsync.mockRejectedValueOnce(new Error('Could not decrypt the value'));
  await relaunch();
  expect(session()).toMatchObject({ status: 'signedOut', serverUrl: SERVER });
});

test("a build for another server never sends it the old server's tokens", async () => {
  await signIn({ serverUrl: SERVER });
  process.env.EXPO_PUBLIC_SERVER_URL = 'https://new.example.com/';
  await relaunch();
  expect(session()).toMatchObject({ status: 'signedOut', serverUrl: 'https://new.example.com' });
  expect(SecureStore.keychain.size).toBe(0);
});

test('in development the server is on the machine that serves the bundle', async () => {
  Constants.expoConfig = { hostUri: 'laptop.test:8081' };
  await relaunch();
  expect(session().serverUrl).toBe('http://laptop.test:8080');
});

test('signing out destroys the tokens and the user, and keeps drafts', async () => {
  const user = await signIn({ serverUrl: SERVER });
  await AsyncStorage.setItem(scopedStorageKey(currentScope(), 'shift-draft', '2027-03-04'), '{}');
  await session().end();
  expect(SecureStore.keychain.size).toBe(0);
  expect(await AsyncStorage.getAllKeys()).toEqual([
    'server-address',
    `kept|${SERVER}|${user.id}|${store.id}|shift-draft|2027-03-04`,
  ]);
});

test('storage that cannot be read leads to Sign-in rather than a launch that never ends', async () => {
  await signIn();
  AsyncStorage.getItem.mockRejectedValueOnce(new Error('disk')).mockRejectedValueOnce(new Error('disk'));
  await relaunch();
  expect(session()).toMatchObject({ status: 'signedOut', user: null });
});
