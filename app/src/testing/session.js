import { useSessionStore } from '@/session/store';

export const store = {
  id: '5b0e7c1a-0000-4000-8000-000000000001',
  name: 'Maple Street',
  timezone: 'America/Chicago',
};

export const userWith = ({ role = 'staff', ...fields } = {}) => ({
  id: '5b0e7c1a-0000-4000-8000-000000000002',
  displayName: 'Sam Okafor',
  email: 'sam@example.com',
  storeId: store.id,
  role,
  stores: [{ ...store, role }],
  ...fields,
});

/** Signs in without a request. `serverUrl` matters only to a test that has started a server there. */
export const signIn = async ({ serverUrl = 'http://127.0.0.1:0', ...fields } = {}) => {
  const user = userWith(fields);
  await useSessionStore.getState().setServerUrl(serverUrl);
  await useSessionStore.getState().begin({ accessToken: 'access-1', refreshToken: 'refresh-1', user });
  return user;
};
