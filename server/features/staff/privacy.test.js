import assert from 'node:assert/strict';
import { test } from 'node:test';
import { bringIn, dumpDatabase, mailTo, putPhoto, signIn, TINY_PNG } from '#server/testing/accounts.js';
import { assertFields, assertRefused, shareServer } from '#server/testing/store.js';

const openStore = shareServer();

const listed = async (manager, person) =>
  (await manager.get('/staff')).items.find(({ id }) => id === person.id);
const requestCount = async (manager) => (await manager.get('/home')).deletionRequestCount;
const askForDeletion = (person) => person.call('POST', '/me/deletion-request');

test('a store that deactivated someone who works elsewhere sees nothing new, and cannot touch the account', async () => {
  const { server, manager, sam } = await openStore();
  const other = await server.openStore();
  await bringIn(server, other, sam);
  await manager.patch(`/staff/${sam.id}`, { active: false });
  await sam.call('PATCH', '/me', { phone: '555 867 5309', address: '9 New Lane' });
  const { photoUrl } = (await putPhoto(server, sam, TINY_PNG)).body;
  const photoStatus = async (viewer) => (await viewer.call('GET', photoUrl.replace('/api/v1', ''))).status;
  await askForDeletion(sam);

  const hidden = { phone: null, address: null, photoUrl: null };
  assertFields(await listed(manager, sam), {
    ...hidden,
    deletionRequestedAt: null,
    canErase: false,
    canRename: false,
  });
  assert.deepEqual([await photoStatus(manager), await requestCount(manager)], [404, 0]);
  await assertRefused(manager.attempt.post(`/staff/${sam.id}/erase`), 409, 'not_erasable');
  await assertRefused(
    manager.attempt.patch(`/staff/${sam.id}`, { displayName: 'Gone' }),
    409,
    'works_elsewhere',
  );
  assertFields(await listed(other, sam), { address: '9 New Lane', photoUrl, canErase: true });
  assert.deepEqual([await photoStatus(other), await requestCount(other)], [200, 1]);

  await other.patch(`/staff/${sam.id}`, { active: false });
  assertFields(await listed(manager, sam), { ...hidden, deletionDueDate: '2027-03-25', canErase: true });
  assert.equal(await requestCount(manager), 1);
});

test('removing someone who asked for deletion erases them', async () => {
  const { server, manager, sam } = await openStore();
  await askForDeletion(sam);
  await manager.delete(`/staff/${sam.id}`);
  assert.equal(await listed(manager, sam), undefined);
  assert.ok(!(await dumpDatabase(server.db)).includes(sam.email));
  assert.deepEqual(mailTo(server, sam), []);
});

test('a store that someone has left removes them without erasing them, and their own store keeps the request', async () => {
  const { server, manager, sam } = await openStore();
  const other = await server.openStore();
  await bringIn(server, other, sam);
  await manager.patch(`/staff/${sam.id}`, { active: false });
  await askForDeletion(sam);
  await manager.delete(`/staff/${sam.id}`);
  assert.equal((await signIn(server, sam)).status, 200);
  assert.equal(await requestCount(other), 1);
});

test('an only manager is not asked to carry out their own request, and the next manager is', async () => {
  const { manager, sam } = await openStore();
  await askForDeletion(manager);
  assert.equal(await requestCount(manager), 0);
  await manager.patch(`/staff/${sam.id}`, { role: 'manager' });
  assert.equal(await requestCount(sam), 1);
});

test("a manager corrects a name, and each of the person's stores records that without either name", async () => {
  const { server, manager, sam, dana } = await openStore();
  const other = await server.openStore();
  await bringIn(server, other, sam);
  await sam.pay(dana, 2000);
  await assertRefused(manager.attempt.patch(`/staff/${sam.id}`, { displayName: ' ' }), 400, 'invalid');
  await manager.patch(`/staff/${sam.id}`, { displayName: ' Samuel  Okafor ' });

  assert.equal((await manager.get('/cashouts')).items[0].staffName, 'Samuel Okafor');
  const event = { action: 'staff_renamed', staffId: sam.id, details: {} };
  assertFields((await manager.get('/audit')).items[0], { ...event, actorId: manager.id });
  assertFields((await other.get('/audit')).items[0], { ...event, actorId: null });
  assert.equal((await manager.patch(`/staff/${manager.id}`, { displayName: 'Alexa' })).displayName, 'Alexa');
});
