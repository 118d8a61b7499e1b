import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { outcomeOf, readMe } from '#server/testing/accounts.js';
import { createMember } from '#server/testing/client.js';
import { startTestServer } from '#server/testing/server.js';

const server = await startTestServer({ now: '2027-07-04T23:30:00.000Z' });
after(server.close);

const london = { name: 'High Street', timezone: 'Europe/London' };

test('a manager who adds a store manages it, with its own date, customers and staff', async () => {
  const manager = await server.openStore();
  const staff = await manager.hire('Sam Lee');
  await manager.addCustomer();
  const { status, body: store } = await manager.call('POST', '/stores', london);
  assert.deepEqual(
    [status, store],
    [201, { id: store.id, ...london, createdAt: '2027-07-04T23:30:00.000Z' }],
  );

  const { body: user } = await readMe(server, manager.session);
  assert.equal(user.storeId, manager.storeId);
  assert.deepEqual(user.stores[1], { id: store.id, ...london, role: 'manager' });
  const inLondon = createMember(server, manager.session, store.id);
  assert.equal((await inLondon.get('/home')).businessDate, '2027-07-05');
  assert.equal((await manager.get('/home')).businessDate, '2027-07-04');
  assert.deepEqual((await inLondon.get('/customers')).items, []);
  assert.equal((await createMember(server, staff.session, store.id).attempt.get('/home')).status, 403);
});

test("adding a store with an id is safe to repeat, and is no way into another's store", async () => {
  const [manager, outsider] = [await server.openStore(), await server.openStore()];
  const body = { id: randomUUID(), ...london };
  assert.equal((await manager.call('POST', '/stores', body)).status, 201);
  assert.equal((await manager.call('POST', '/stores', body)).status, 200);
  assert.equal((await readMe(server, manager.session)).body.stores.length, 2);
  assert.deepEqual(outcomeOf(await outsider.call('POST', '/stores', body)), [409, 'request_conflict']);
});

test('a timezone must be real and must follow the clock changes of its place', async () => {
  const manager = await server.openStore();
  const add = async (timezone) => (await manager.call('POST', '/stores', { name: 'New', timezone })).body;
  for (const good of ['Asia/Kolkata', 'UTC', 'US/Eastern']) assert.equal((await add(good)).timezone, good);
  // Intl takes BST for Bangladesh, and EST for a zone with no summer time.
  for (const bad of ['New York', 'BST', 'EST', '+05:00'])
    assert.deepEqual((await add(bad)).fields, { timezone: 'Choose a timezone like America/New_York' }, bad);
});

test('a rename reaches the store’s staff, and changes neither its timezone nor another store', async () => {
  const [manager, neighbour] = [await server.openStore(), await server.openStore()];
  const staff = await manager.hire('Sam Lee');
  const storeOf = async ({ session }) => (await readMe(server, session)).body.stores[0];

  assert.deepEqual(outcomeOf(await manager.attempt.put('/name', { name: '  ' })), [400, 'invalid']);
  assert.equal((await manager.put('/name', { name: ' Maple  Avenue ' })).name, 'Maple Avenue');
  assert.deepEqual(await storeOf(staff), {
    id: manager.storeId,
    name: 'Maple Avenue',
    timezone: 'America/New_York',
    role: 'staff',
  });
  assert.equal((await storeOf(neighbour)).name, 'Maple Street');
});
