import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { DAY_MS, MINUTE_MS } from '#core/dates';
import {
  bringIn,
  dumpDatabase,
  outcomeOf,
  postAuth,
  readMe,
  signIn,
  sortedStatuses,
} from '#server/testing/accounts.js';
import { TEST_PASSWORD } from '#server/testing/client.js';
import { startTestServer } from '#server/testing/server.js';

const server = await startTestServer({ trustProxy: 'loopback' });
after(server.close);

const refresh = ({ refreshToken }) => postAuth(server, 'refresh', { refreshToken });
const statusOf = async (session) => (await readMe(server, session)).status;
const times = (count, make) => Promise.all(Array.from({ length: count }, (_, index) => make(index)));

const signInFrom = async (remoteAddress, { email }, password) => {
  const request = { method: 'POST', url: '/api/v1/auth/sign-in', payload: { email, password } };
  const behindProxy = { 'x-forwarded-for': remoteAddress, 'x-forwarded-proto': 'https' };
  return (await server.app.inject({ ...request, headers: behindProxy })).statusCode;
};

test('sign-in ignores the case of the e-mail and gives the user with their stores', async () => {
  const manager = await server.openStore();
  const { status, body } = await signIn(server, { email: ` ${manager.email.toUpperCase()} ` });
  assert.equal(status, 200);
  assert.deepEqual(body.user, {
    id: manager.id,
    displayName: 'Alex Rivera',
    email: manager.email,
    phone: null,
    address: null,
    photoUrl: null,
    resetCodesIssued: [],
    deletionRequestedAt: null,
    deletionDueDate: null,
    storeId: manager.storeId,
    role: 'manager',
    active: true,
    stores: [{ id: manager.storeId, name: 'Maple Street', timezone: 'America/New_York', role: 'manager' }],
    lastManagerOf: [{ id: manager.storeId, name: 'Maple Street' }],
  });
});

test('a wrong password and an unknown e-mail get the same answer', async () => {
  const manager = await server.openStore();
  for (const email of [manager.email, 'nobody@example.com']) {
    const { status, body } = await signIn(server, { email }, 'not the password');
    assert.deepEqual([status, body], [401, { code: 'unauthorized', message: 'Wrong e-mail or password' }]);
  }
});

test('passwords are stored as Argon2id, and no token or code is stored readable', async () => {
  const manager = await server.openStore();
  const { code } = await manager.post('/invites', { email: 'new@example.com', role: 'staff' });
  const { body: next } = await refresh(manager.session);
  const stored = await dumpDatabase(server.db);
  assert.match(stored, /\$argon2id\$v=19\$m=19456,t=2,p=1\$/);
  const tokens = [manager.session, next].flatMap(({ accessToken, refreshToken }) => [
    accessToken,
    refreshToken,
  ]);
  for (const secret of [TEST_PASSWORD, code, ...tokens]) assert.ok(!stored.includes(secret));
});

test('an access token lasts 15 minutes and a refresh token 30 days', async () => {
  const { session } = await server.openStore();
  server.clock.advance(15 * MINUTE_MS - 1);
  assert.equal(await statusOf(session), 200);
  server.clock.advance(1);
  assert.equal(await statusOf(session), 401);

  const { body: next } = await refresh(session);
  assert.equal(await statusOf(next), 200);
  server.clock.advance(30 * DAY_MS);
  assert.equal((await refresh(next)).status, 401);
});

test('neither token stands in for the other', async () => {
  const { session } = await server.openStore();
  assert.equal(await statusOf({ accessToken: session.refreshToken }), 401);
  assert.equal((await refresh({ refreshToken: session.accessToken })).status, 401);
  assert.equal(await statusOf(session), 200);
});

test('a refresh whose reply was lost can be repeated, even hours later', async () => {
  const { session } = await server.openStore();
  const { body: lost } = await refresh(session);
  assert.notEqual(lost.refreshToken, session.refreshToken);
  server.clock.advance(300 * MINUTE_MS);
  const { body: repeated } = await refresh(session);
  assert.equal(await statusOf(repeated), 200);
  assert.equal((await refresh(repeated)).status, 200);
});

test('refreshes sent side by side all get the same working tokens', async () => {
  const { session } = await server.openStore();
  const replies = await times(6, () => refresh(session));
  assert.equal(new Set(replies.map(({ body }) => body.refreshToken)).size, 1);
  assert.equal(await statusOf(replies[0].body), 200);
});

for (const [name, use] of Object.entries({ access: statusOf, refresh })) {
  test(`reuse after the new ${name} token was used ends that session and no other`, async () => {
    const manager = await server.openStore();
    const { body: otherPhone } = await signIn(server, manager);
    const { body: next } = await refresh(manager.session);
    await use(next);

    assert.equal((await refresh(manager.session)).status, 401);
    assert.equal(await statusOf(next), 401);
    assert.equal((await refresh(next)).status, 401);
    assert.equal(await statusOf(otherPhone), 200);
  });
}

test('sign-out ends this session and no other', async () => {
  const manager = await server.openStore();
  const { body: otherPhone } = await signIn(server, manager);
  assert.equal((await manager.call('POST', '/auth/sign-out')).status, 204);
  assert.equal(await statusOf(manager.session), 401);
  assert.equal((await refresh(manager.session)).status, 401);
  assert.equal(await statusOf(otherPhone), 200);
});

test('a user deactivated everywhere gets 401 at once, and old tokens stay dead after reactivation', async () => {
  const manager = await server.openStore();
  const staff = await manager.hire('Sam Lee');
  await manager.patch(`/staff/${staff.id}`, { active: false });
  for (const { status, body } of [
    await readMe(server, staff.session),
    await refresh(staff.session),
    await signIn(server, staff),
  ])
    assert.deepEqual([status, body.message], [401, 'Your account is deactivated. Ask your manager']);

  await manager.patch(`/staff/${staff.id}`, { active: true });
  assert.equal(await statusOf(staff.session), 401);
  assert.equal((await refresh(staff.session)).status, 401);
  assert.equal((await signIn(server, staff)).status, 200);
});

test('a user still active elsewhere gets 403 for that store only', async () => {
  const [maple, oak] = [await server.openStore(), await server.openStore({ storeName: 'Oak Avenue' })];
  const inMaple = await maple.hire('Sam Lee');
  const inOak = await bringIn(server, oak, inMaple);
  await maple.patch(`/staff/${inMaple.id}`, { active: false });

  assert.deepEqual(outcomeOf(await inMaple.attempt.get('/home')), [403, 'forbidden']);
  assert.equal((await inOak.attempt.get('/home')).status, 200);
  const { body: user } = await readMe(server, inMaple.session);
  assert.deepEqual([user.storeId, user.stores.map(({ name }) => name)], [oak.storeId, ['Oak Avenue']]);
});

test('guesses sent side by side get ten answers, and the wait is five minutes', async () => {
  const manager = await server.openStore();
  const guesses = await times(14, (index) => signIn(server, manager, `guess ${index}`));
  assert.deepEqual(sortedStatuses(guesses), [...Array(10).fill(401), ...Array(4).fill(429)]);

  server.clock.advance(MINUTE_MS);
  const { status, headers, body } = await signIn(server, manager);
  assert.deepEqual([status, headers.get('retry-after')], [429, '240']);
  assert.equal(body.message, 'Too many attempts. Try again in 4 minutes');
  assert.equal(await statusOf(manager.session), 200);

  server.clock.advance(4 * MINUTE_MS);
  assert.equal((await signIn(server, manager)).status, 200);
});

test('right passwords are never throttled', async () => {
  const manager = await server.openStore();
  assert.deepEqual(sortedStatuses(await times(12, () => signIn(server, manager))), Array(12).fill(200));
});

test("a stranger's guesses do not shut the owner out", async () => {
  const manager = await server.openStore();
  await times(10, () => signInFrom('198.51.100.7', manager, 'a wrong guess'));
  assert.equal(await signInFrom('198.51.100.7', manager, TEST_PASSWORD), 429);
  assert.equal(await signInFrom('198.51.100.8', manager, TEST_PASSWORD), 200);
});

test('a refused refresh tells a lost store from a session that only ended', async () => {
  const manager = await server.openStore();
  const afterDeactivation = [
    [(id) => manager.delete(`/staff/${id}`), true],
    [(id) => manager.post(`/staff/${id}/erase`), true],
    [(id) => manager.patch(`/staff/${id}`, { active: true }), undefined],
  ];
  for (const [change, deactivated] of afterDeactivation) {
    const { id: userId, session } = await manager.hire('Sam Lee');
    await manager.patch(`/staff/${userId}`, { active: false });
    await change(userId);
    const { status, body } = await postAuth(server, 'refresh', {
      refreshToken: session.refreshToken,
      userId,
    });
    assert.deepEqual([status, body.deactivated], [401, deactivated]);
  }
  // A server that has lost its data knows nobody, and the phones then hold the only copies.
  const unknown = await postAuth(server, 'refresh', { refreshToken: 'unknown', userId: manager.storeId });
  assert.deepEqual([unknown.status, unknown.body.deactivated], [401, undefined]);
});
