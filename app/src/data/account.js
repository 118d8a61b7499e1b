import { MINUTE_MS } from '@store-staff/core/dates';
import { replaceEqualDeep, useMutation, useQuery } from '@tanstack/react-query';
import http from '@/http/client';
import { apiUrl } from '@/http/transport';
import { session, useUser } from '@/session/store';

// Signing out must work at once on a phone that cannot reach the server.
const SIGN_OUT_TIMEOUT_MS = 3000;

const postAsGuest = async (path, body) => (await http.post(path, body, { anonymous: true })).data;

// A finished mutation would otherwise keep the password in memory for minutes.
const useGuestAction = (mutationFn) => useMutation({ mutationFn, gcTime: 0 });

const useSessionStart = (path, storeId) =>
  useGuestAction(async (body) => session().begin(await postAsGuest(path, body), storeId));

export const useSetUpStatus = () =>
  useQuery({
    queryKey: ['set-up'],
    queryFn: async ({ signal }) => (await http.get('/auth/setup', { anonymous: true, signal })).data,
    gcTime: 0,
  });

export const useSetUp = () => useSessionStart('/auth/setup');
export const useSignIn = () => useSessionStart('/auth/sign-in');
export const useAcceptInvite = (storeId) => useSessionStart('/auth/accept-invite', storeId);

export const lookUpInvitation = async (code) => ({
  ...(await postAsGuest('/auth/lookup-invite', { code })),
  code,
});

export const useInvitation = (code) =>
  useQuery({
    queryKey: ['invitation', code],
    queryFn: () => lookUpInvitation(code),
    enabled: Boolean(code),
    gcTime: 0,
  });

export const useForgotPassword = () => useGuestAction((body) => postAsGuest('/auth/forgot-password', body));
export const useResetPassword = () => useGuestAction((body) => postAsGuest('/auth/reset-password', body));

export const signOut = async () => {
  // A session that the server could not be told about is useless all the same: its tokens are destroyed.
  await http.post('/auth/sign-out', {}, { timeout: SIGN_OUT_TIMEOUT_MS }).catch(() => {});
  await session().end();
};

export const useSignOut = () => useMutation({ mutationFn: signOut });

/** Keeps the remembered user, with their roles and stores, up to date. `refetch` asks again now. */
export const useCurrentUser = () => {
  const userId = useUser()?.id;
  return useQuery({
    queryKey: ['me', userId],
    queryFn: async ({ signal }) => {
      const before = session().user;
      const { data } = await http.get('/me', { userId, signal });
      // A slow reply must not undo what happened meanwhile, such as joining a store.
      if (session().user === before) await session().setUser(replaceEqualDeep(before, data));
      return data;
    },
    enabled: userId !== undefined,
    // A promotion or a new name causes no refusal from which the app would learn of it.
    refetchInterval: MINUTE_MS,
  });
};

/** Checks that a server answers at that origin before the phone takes it as its own. */
export const useChooseServer = () =>
  useMutation({
    mutationFn: async (serverUrl) => {
      await http.get('/health', { anonymous: true, baseURL: apiUrl(serverUrl) });
      await session().setServerUrl(serverUrl);
    },
  });
