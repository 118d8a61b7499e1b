import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { presetServerAddress } from '@/device/presetServer';
import {
  clearTokens,
  loadTokens,
  onTokensChangedElsewhere,
  readTokens,
  saveTokens,
} from '@/device/tokenStore';

const SERVER_KEY = 'server-address';
const SESSION_KEY = 'session';

const SIGNED_OUT = {
  status: 'signedOut',
  user: null,
  storeId: null,
  accessDenied: false,
  lostStoreName: null,
  hasLeft: false,
};

// What cannot be read at launch costs a sign-in, not the launch. Android loses its keystore in some updates.
const orNothing = (reading) => reading.catch(() => null);

const findStore = (user, storeId) => user?.stores.find((store) => store.id === storeId) ?? null;
const storeIdFor = (user, preferredId) => (findStore(user, preferredId) ?? user.stores[0])?.id ?? null;

export const useSessionStore = create((set, get) => {
  const remember = () => {
    const { serverUrl, user, storeId } = get();
    return AsyncStorage.setItem(SESSION_KEY, JSON.stringify({ serverUrl, user, storeId }));
  };

  return {
    ...SIGNED_OUT,
    /** 'loading', 'signedOut' or 'signedIn'. */
    status: 'loading',
    /** The server's origin; null on a phone that has yet to ask for it. */
    serverUrl: null,
    /** The server's word on why it ended the last session, for the sign-in screen. */
    signOutReason: null,

    /** Starts from what the phone remembers and asks the server nothing, so it works offline. */
    restore: async () => {
      const [chosenServer, rememberedJson, tokens] = await Promise.all(
        [AsyncStorage.getItem(SERVER_KEY), AsyncStorage.getItem(SESSION_KEY), loadTokens()].map(orNothing),
      );
      const preset = presetServerAddress();
      const serverUrl = preset ? new URL(preset).origin : chosenServer;
      const { user, storeId, serverUrl: rememberedServer } = JSON.parse(rememberedJson) ?? {};
      if (user && user.id === tokens?.userId && rememberedServer === serverUrl) {
        set({ ...SIGNED_OUT, status: 'signedIn', serverUrl, user, storeId: storeIdFor(user, storeId) });
        return;
      }
      set({ ...SIGNED_OUT, serverUrl });
      // The iOS keychain outlives a reinstall, and the phone may have changed hands since.
      if (tokens) await clearTokens();
    },

    setServerUrl: async (serverUrl) => {
      await AsyncStorage.setItem(SERVER_KEY, serverUrl);
      set({ serverUrl, signOutReason: null });
    },

    begin: async ({ accessToken, refreshToken, user }, preferredStoreId) => {
      const storeId = storeIdFor(user, preferredStoreId);
      // The user is written first: another tab reads it as soon as it sees the tokens.
      await AsyncStorage.setItem(SESSION_KEY, JSON.stringify({ serverUrl: get().serverUrl, user, storeId }));
      await saveTokens({ userId: user.id, accessToken, refreshToken });
      set({ ...SIGNED_OUT, status: 'signedIn', user, storeId, signOutReason: null });
    },

    /** Forgets the user and their tokens. `hasLeft` is false when the session has only expired. */
    end: async (signOutReason = null, hasLeft = signOutReason === null) => {
      set({ ...SIGNED_OUT, signOutReason, hasLeft });
      await Promise.all([AsyncStorage.removeItem(SESSION_KEY), clearTokens()]);
    },

    /** Takes the server's latest word on the user. `lostStoreName` is set if that cost them the open store. */
    setUser: async (user) => {
      const before = get();
      if (before.user?.id !== user.id) return;
      const lostStore = !findStore(user, before.storeId) && findStore(before.user, before.storeId);
      set({
        user,
        storeId: storeIdFor(user, before.storeId),
        ...(lostStore && { lostStoreName: lostStore.name, accessDenied: false }),
      });
      await remember();
    },

    selectStore: async (storeId) => {
      if (!findStore(get().user, storeId)) return;
      set({ storeId, accessDenied: false, lostStoreName: null });
      await remember();
    },

    /** `accessDenied` is raised by a 403, and lowered by the navigator once it has shown that. */
    setAccessDenied: (accessDenied) => set({ accessDenied }),
  };
});

/** The session as it stands, for code outside React. */
export const session = () => useSessionStore.getState();

onTokensChangedElsewhere(() => {
  const { user, restore } = session();
  if (readTokens()?.userId !== user?.id) restore();
});

const storeOf = (state) => findStore(state.user, state.storeId);
const scopeOf = ({ serverUrl, user, storeId }) => ({ serverUrl, userId: user?.id ?? null, storeId });

export const useUser = () => useSessionStore((state) => state.user);

/** The open store as `{ id, name, timezone, role }`, or null for an account that has none. */
export const useStore = () => useSessionStore(useShallow(storeOf));

export const useIsManager = () => useSessionStore((state) => storeOf(state)?.role === 'manager');

/** Whose work this is: `{ serverUrl, userId, storeId }`, the same object until one of them changes. */
export const useScope = () => useSessionStore(useShallow(scopeOf));

export const currentScope = () => scopeOf(session());

/** Where to keep a draft or attempt: `scopedStorageKey(scope, 'shift-draft', date)`. Outlives sign-out. */
export const scopedStorageKey = ({ serverUrl, userId, storeId }, ...names) =>
  ['kept', serverUrl, userId, storeId, ...names].join('|');

/** Each scope in which the phone keeps something for this user. */
export const storedScopesOf = async (serverUrl, userId) => {
  const prefix = scopedStorageKey({ serverUrl, userId, storeId: '' });
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
  const storeIds = new Set(keys.map((key) => key.slice(prefix.length).split('|')[0]));
  return [...storeIds].map((storeId) => ({ serverUrl, userId, storeId }));
};
