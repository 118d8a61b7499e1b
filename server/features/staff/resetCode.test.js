import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS, HOUR_MS } from '#core/dates';
import { bringIn, dumpDatabase, postAuth, readMe, signIn } from '#server/testing/accounts.js';
import { createMember } from '#server/testing/client.js';
import { TEST_NOW, TEST_TODAY } from '#server/testing/server.js';
import { assertFields, assertRefused, shareServer } from '#server/testing/store.js';

const NEW_PASSWORD = 'a brand new password';

const openStore = shareServer();
const pathFor = ({ id }) => `/staff/${id}/reset-code`;
const reset = (server, { code }) => postAuth(server, 'reset-password', { code, password: NEW_PASSWORD });

test("a manager's code sets a password once, ends the person's sessions, and is audited", async () => {
  const { server, manager, sam } = await openStore();
  const issued = await manager.post(pathFor(sam));
  assert.equal(issued.expiresAtLabel, '2:00 PM');
  assert.ok(!(await dumpDatabase(server.db)).includes(issued.code));
  assertFields((await manager.get('/audit')).items[0], {
    action: 'reset_code_issued',
    actorId: manager.id,
    staffId: sam.id,
  });

  assert.equal((await reset(server, issued)).status, 204);
  assert.equal((await readMe(server, sam.session)).status, 401);
  assert.equal((await signIn(server, sam, NEW_PASSWORD)).status, 200);
  await assertRefused(reset(server, issued), 400, 'invalid');
});

test('the code lasts an hour, and for 30 days the profile names each manager who issued one', async () => {
  const { server, manager, sam } = await openStore();
  const deputy = await manager.hire('Dee Puty', 'manager');
  const notices = async () => (await sam.call('GET', '/me')).body.resetCodesIssued;
  const issued = await manager.post(pathFor(sam));
  assert.deepEqual(await notices(), [
    { issuedBy: manager.id, issuedByName: 'Alex Rivera', issuedAt: TEST_NOW, issuedOn: TEST_TODAY },
  ]);

  server.clock.advance(HOUR_MS);
  await assertRefused(reset(server, issued), 400, 'invalid');
  await deputy.post(pathFor(sam));
  const names = async () => (await notices()).map(({ issuedByName }) => issuedByName);
  server.clock.advance(30 * DAY_MS - HOUR_MS - 1);
  assert.deepEqual(await names(), ['Dee Puty', 'Alex Rivera']);
  server.clock.advance(1);
  assert.deepEqual(await names(), ['Dee Puty']);
});

test('someone in two stores gets a code from the manager who runs both', async () => {
  const { server, manager, sam } = await openStore();
  const { body: annex } = await manager.call('POST', '/stores', { name: 'Annex', timezone: 'UTC' });
  await bringIn(server, createMember(server, manager.session, annex.id), sam);
  assert.equal((await reset(server, await manager.post(pathFor(sam)))).status, 204);
});

const OUT_OF_REACH = {
  'is made a manager': ({ manager, sam }) => manager.patch(`/staff/${sam.id}`, { role: 'manager' }),
  'is an inactive manager': ({ manager, sam }) =>
    manager.patch(`/staff/${sam.id}`, { role: 'manager', active: false }),
  "joins another manager's store": async ({ server, sam }) => bringIn(server, await server.openStore(), sam),
  "is inactive in another manager's store": async ({ server, sam }) => {
    const other = await server.openStore();
    await bringIn(server, other, sam);
    await other.patch(`/staff/${sam.id}`, { active: false });
  },
};

for (const [what, change] of Object.entries(OUT_OF_REACH)) {
  test(`someone who ${what} gets no code, and an earlier one stops working`, async () => {
    const store = await openStore();
    const { server, manager, sam } = store;
    const isOffered = async () => (await manager.patch(`/staff/${sam.id}`, {})).canResetPassword;
    const earlier = await manager.post(pathFor(sam));
    assert.equal(await isOffered(), true);
    await change(store);
    assert.equal(await isOffered(), false);
    await assertRefused(manager.attempt.post(pathFor(sam)), 409, 'reset_not_allowed');
    await assertRefused(reset(server, earlier), 400, 'invalid');
  });
}

test('a code stops working when its issuer is demoted, or its person removed', async () => {
  const { server, manager, sam } = await openStore();
  const deputy = await manager.hire('Dee Puty', 'manager');
  const [deputys, managers] = [await deputy.post(pathFor(sam)), await manager.post(pathFor(sam))];
  await manager.patch(`/staff/${deputy.id}`, { role: 'staff' });
  await assertRefused(reset(server, deputys), 400, 'invalid');
  await manager.delete(`/staff/${sam.id}`);
  await assertRefused(reset(server, managers), 400, 'invalid');
});
