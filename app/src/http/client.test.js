import { storeApi } from '@/data/storeScope';
import { readTokens } from '@/device/tokenStore';
import { currentScope, useSessionStore } from '@/session/store';
import { startScriptedServer } from '@/testing/scriptedServer';
import { signIn, store, userWith } from '@/testing/session';
import http from './client';

const UNAUTHORIZED = [401, { code: 'unauthorized', message: 'Your session has ended. Sign in again' }];
const FORBIDDEN = [403, { code: 'forbidden', message: 'You do not have access to this' }];
const REFRESHED = [200, { accessToken: 'access-2', refreshToken: 'refresh-2', user: userWith() }];
const OTHER_USER_ID = '5b0e7c1a-0000-4000-8000-000000000003';

const session = () => useSessionStore.getState();
const failureOf = (promise) => promise.catch((error) => error);

const signInTo = async (reply, user) => {
  const server = await startScriptedServer(reply);
  await signIn({ serverUrl: server.url, ...user });
  return server;
};

const withExpiredToken = (refresh) =>
  signInTo(({ path, token }) => {
    if (path === '/auth/refresh') return refresh();
    return token === 'access-2' ? [200, { path }] : UNAUTHORIZED;
  });

describe('replies', () => {
  test('a refusal keeps its code, message, details and status', async () => {
    await signInTo(() => [409, { code: 'already_redeemed', message: 'Already redeemed', amountCents: 5000 }]);
    expect(await failureOf(http.post('/x', {}))).toMatchObject({
      name: 'AppError',
      code: 'already_redeemed',
      message: 'Already redeemed',
      status: 409,
      details: { amountCents: 5000 },
    });
  });

  test.each([
    ['a dropped connection', null],
    ['a Wi-Fi sign-in page', [200, '<html>Accept the terms</html>', 'text/html']],
    ['a reply cut short', [201, '{"id":"9f3a","amountCen']],
    ['an empty reply', [200, '']],
    ["a proxy's 502", [502, 'Bad Gateway', 'text/plain']],
    ["a proxy's 401", [401, 'Who are you?', 'text/plain']],
    ["a proxy's 403", [403, { error: 'blocked' }]],
  ])('%s is no connection, never a receipt or a refusal', async (_name, answer) => {
    const server = await signInTo(() => answer);
    expect(await failureOf(http.post('/x', {}))).toMatchObject({ code: 'no_connection', status: 0 });
    expect(server.requests.filter(({ method }) => method === 'POST')).toHaveLength(1);
    expect(session()).toMatchObject({ status: 'signedIn', accessDenied: false });
  });

  test('a timeout is no connection', async () => {
    await signInTo(() => new Promise(() => {}));
    expect(await failureOf(http.get('/x', { timeout: 20 }))).toMatchObject({ code: 'no_connection' });
  });

  test('a CSV comes through as text', async () => {
    await signInTo(() => [200, 'date,amount\n', 'text/csv']);
    expect((await http.get('/x.csv', { responseType: 'text' })).data).toBe('date,amount\n');
  });
});

describe('an expired access token', () => {
  test('parallel requests share one refresh, and each is sent again with its body', async () => {
    const server = await withExpiredToken(() => REFRESHED);
    const replies = await Promise.all(
      ['/a', '/b', '/c'].map((path) => http.post(path, { amountCents: 2000 })),
    );
    expect(replies.map(({ data }) => data.path)).toEqual(['/a', '/b', '/c']);
    expect(server.requests.filter(({ path }) => path === '/auth/refresh')).toEqual([
      {
        method: 'POST',
        path: '/auth/refresh',
        token: undefined,
        text: JSON.stringify({ refreshToken: 'refresh-1', userId: userWith().id }),
      },
    ]);
    expect(server.requests.at(-1).text).toBe('{"amountCents":2000}');
    expect(readTokens()).toMatchObject({ accessToken: 'access-2', refreshToken: 'refresh-2' });
  });

  test('a refused refresh signs out, with the reason', async () => {
    await withExpiredToken(() => UNAUTHORIZED);
    expect(await failureOf(http.get('/a'))).toMatchObject({ status: 401 });
    expect(session()).toMatchObject({ status: 'signedOut', signOutReason: UNAUTHORIZED[1].message });
    expect(readTokens()).toBeNull();
  });

  test.each([
    ['no connection', null, 0],
    ['429', [429, { code: 'too_many_attempts', message: 'Wait' }], 429],
    ['503', [503, { code: 'storage_unavailable', message: 'No database' }], 503],
  ])('a refresh that meets %s keeps the session', async (_name, answer, status) => {
    await withExpiredToken(() => answer);
    expect(await failureOf(http.get('/a'))).toMatchObject({ status });
    expect(session().status).toBe('signedIn');
    expect(readTokens().refreshToken).toBe('refresh-1');
  });

  test.each([
    ['granted', REFRESHED],
    ['refused', UNAUTHORIZED],
  ])('a refresh %s after someone else has signed in leaves their session alone', async (_name, answer) => {
    const theirs = { accessToken: 'their-access', refreshToken: 'their-refresh' };
    const server = await withExpiredToken(async () => {
      await session().begin({ ...theirs, user: userWith({ id: OTHER_USER_ID }) });
      return answer;
    });
    expect(await failureOf(http.post('/cashouts', {}))).toMatchObject({ status: 401 });
    expect(server.requests.map(({ path }) => path)).toEqual(['/cashouts', '/auth/refresh']);
    expect(readTokens()).toEqual({ ...theirs, userId: OTHER_USER_ID });
    expect(session().status).toBe('signedIn');
  });
});

test("one user's store calls are never sent under the next user's session", async () => {
  const server = await signInTo(() => [200, {}]);
  const api = storeApi(currentScope());
  await signIn({ serverUrl: server.url, id: OTHER_USER_ID });
  expect(await failureOf(api.put('/days/2027-03-04/shift-report', {}))).toMatchObject({ status: 401 });
  expect(server.requests).toEqual([]);
});

describe('a 403', () => {
  const refusingAllBut = (user) =>
    signInTo(({ path }) => (path === '/me' ? [200, user] : FORBIDDEN), { role: 'manager' });

  test('to a demoted manager takes the new role and denies access', async () => {
    await refusingAllBut(userWith({ role: 'staff' }));
    expect(await failureOf(http.get(`/stores/${store.id}/staff`))).toMatchObject({ code: 'forbidden' });
    expect(session()).toMatchObject({ accessDenied: true, user: { stores: [{ role: 'staff' }] } });
  });

  test('to someone removed from the store leaves it for their other store', async () => {
    await refusingAllBut(userWith({ stores: [{ id: 'other', name: 'Oak Avenue', role: 'staff' }] }));
    await failureOf(http.get(`/stores/${store.id}/home`));
    expect(session()).toMatchObject({ accessDenied: false, storeId: 'other', lostStoreName: 'Maple Street' });
  });
});
