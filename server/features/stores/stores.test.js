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
  const add = async (timezone) =>
    (await manager.call('POST', '/stores', { name: `In ${timezone}`, timezone })).body;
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

test('a repeat takes a corrected name and timezone, until the store is in use', async () => {
  const manager = await server.openStore();
  const id = randomUUID();
  const add = async (details) => {
    const { status, body } = await manager.call('POST', '/stores', { id, ...details });
    return [status, body.name, body.timezone];
  };
  const mistake = { name: 'Hihg Street', timezone: 'America/New_York' };
  await add(mistake);
  assert.deepEqual(await add(london), [200, 'High Street', 'Europe/London']);

  const inLondon = createMember(server, manager.session, id);
  assert.equal((await inLondon.pay(await inLondon.addCustomer(), 2000)).businessDate, '2027-07-05');
  assert.deepEqual(await add(mistake), [200, 'High Street', 'Europe/London']);
});

test("two of one manager's stores cannot share a name", async () => {
  const manager = await server.openStore();
  const add = (name) => manager.call('POST', '/stores', { ...london, name });
  assert.deepEqual(outcomeOf(await add(' maple  STREET')), [409, 'name_taken']);
  await add('High Street');
  assert.deepEqual(outcomeOf(await manager.attempt.put('/name', { name: 'high street' })), [
    409,
    'name_taken',
  ]);
  assert.equal((await manager.put('/name', { name: 'MAPLE Street' })).name, 'MAPLE Street');
  assert.deepEqual((await manager.get('/audit')).items[0].details, {
    from: 'Maple Street',
    to: 'MAPLE Street',
  });
});
