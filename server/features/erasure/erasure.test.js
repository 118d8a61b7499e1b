import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { test } from 'node:test';
import { DAY_MS } from '#core/dates';
import { digest } from '#server/secrets.js';
import {
  bringIn,
  dumpDatabase,
  filesUnder,
  outcomeOf,
  postAuth,
  putPhoto,
  readMe,
  signIn,
  TINY_PNG,
} from '#server/testing/accounts.js';
import { startTestServer, TEST_TODAY } from '#server/testing/server.js';
import { runHousekeeping } from '../housekeeping/service.js';

const DETAILS = {
  name: 'Zelda Quixote',
  phone: '555 867 5309',
  address: '9 Xanadu Lane',
  photo: 'PIXELS-OF-A-FACE',
};

const openStore = async (t) => {
  const server = await startTestServer();
  t.after(server.close);
  const manager = await server.openStore();
  const tidy = () => runHousekeeping(server.app.context, { error: (_, message) => assert.fail(message) });
  return { server, manager, tidy, erase: ({ id }) => manager.attempt.post(`/staff/${id}/erase`) };
};

const askForDeletion = async (person) => (await person.call('POST', '/me/deletion-request')).body;

/** Someone whose details have reached every place that can hold them. */
const hireWithTraces = async (server, manager) => {
  const person = await manager.hire(DETAILS.name, 'manager');
  await person.call('PATCH', '/me', { phone: DETAILS.phone, address: DETAILS.address });
  await putPhoto(server, person, Buffer.concat([TINY_PNG, Buffer.from(DETAILS.photo)]));
  await person.pay(await person.addCustomer(), 2000);
  await person.post(`/days/${TEST_TODAY}/shift-report/submit`, { startCents: 10_000, readings: [] });
  await person.post('/invites', { email: 'friend@example.com', role: 'staff' });
  await (await server.openStore()).post('/invites', { email: person.email, role: 'staff' });
  await postAuth(server, 'forgot-password', { email: person.email });
  await signIn(server, person, 'a wrong password');
  return person;
};

// Read by another process: closing a database file in this one would drop the server's locks on it.
const readFiles = (files) =>
  execFileSync(
    process.execPath,
    ['-e', 'for (const file of process.argv.slice(1)) process.stdout.write(fs.readFileSync(file))', ...files],
    { encoding: 'latin1', maxBuffer: Infinity },
  );

const tracesOf = async (server, { email }) => {
  const everything = (await dumpDatabase(server.db)) + readFiles(filesUnder(server.dataDir));
  return [...Object.values(DETAILS), email, digest(email)].filter((detail) => everything.includes(detail));
};

test('an erasure leaves no detail in any table or file, and records show a stand-in name', async (t) => {
  const { server, manager, erase } = await openStore(t);
  const person = await hireWithTraces(server, manager);
  await askForDeletion(person);
  assert.ok((await tracesOf(server, person)).length >= 5);

  const { body } = await erase(person);
  assert.deepEqual(
    [body.displayName, body.email, body.phone, body.address, body.photoUrl, body.active],
    ['Former staff 1', null, null, null, null, false],
  );
  assert.deepEqual(await tracesOf(server, person), []);
  assert.equal((await readMe(server, person.session)).status, 401);
  assert.equal((await signIn(server, person)).status, 401);
  assert.deepEqual((await manager.get('/invites')).items, []);

  assert.equal((await manager.get('/home')).paidTodayCents, 2000);
  const range = `?from=${TEST_TODAY}&to=${TEST_TODAY}`;
  for (const path of [
    '/cashouts',
    '/audit',
    `/days/${TEST_TODAY}/store-report`,
    `/exports/cashouts.csv${range}`,
    `/exports/shifts.csv${range}`,
  ])
    assert.match(JSON.stringify(await manager.get(path)), /Former staff 1/, path);
});

test('the server erases on day 21 by itself, and no backup holds the details on day 30', async (t) => {
  const { server, manager, tidy } = await openStore(t);
  const person = await hireWithTraces(server, manager);
  const { deletionRequestedAt, deletionDueDate } = await askForDeletion(person);
  assert.equal(deletionDueDate, '2027-03-25');

  server.clock.advance(21 * DAY_MS - 1);
  await tidy();
  assert.equal((await askForDeletion(person)).deletionRequestedAt, deletionRequestedAt);
  server.clock.advance(1);
  await tidy();
  assert.equal((await signIn(server, person)).status, 401);
  const [{ action, actorId, staffName }] = (await manager.get('/audit')).items;
  assert.deepEqual([action, actorId, staffName], ['staff_erased', null, 'Former staff 1']);

  server.clock.advance(7 * DAY_MS);
  await tidy();
  assert.deepEqual(await tracesOf(server, { email: person.email.split('@')[0] }), []);
});

test('a clock years ahead erases nobody until a phone agrees with it, and an idle store delays nothing', async (t) => {
  const { server, manager, tidy } = await openStore(t);
  const [sam, jo] = [await manager.hire('Sam Lee'), await manager.hire('Jo Park')];
  const dana = await manager.addCustomer();
  const agree = () => manager.pay(dana, 100, { phoneTime: server.clock().toISOString() });
  const signInAfter = async (days, person) => {
    server.clock.advance(days * DAY_MS);
    await tidy();
    return (await signIn(server, person)).status;
  };
  await agree();
  await askForDeletion(sam);
  assert.equal(await signInAfter(1461, sam), 200);
  await agree();
  assert.equal(await signInAfter(0, sam), 401);

  server.clock.advance(365 * DAY_MS);
  await askForDeletion(jo);
  assert.equal(await signInAfter(21, jo), 401);
});

test('a withdrawn request is carried out neither by a manager nor by the server', async (t) => {
  const { server, manager, tidy, erase } = await openStore(t);
  const staff = await manager.hire('Sam Lee');
  assert.deepEqual(outcomeOf(await erase(staff)), [409, 'not_erasable']);
  await askForDeletion(staff);
  assert.equal((await staff.call('DELETE', '/me/deletion-request')).body.deletionRequestedAt, null);
  assert.deepEqual(outcomeOf(await erase(staff)), [409, 'not_erasable']);
  server.clock.advance(40 * DAY_MS);
  await tidy();
  assert.equal((await signIn(server, staff)).status, 200);
});

test('someone inactive everywhere can be erased unasked, once and for good', async (t) => {
  const { server, manager, erase } = await openStore(t);
  const other = await server.openStore();
  const [first, second] = [await manager.hire('Sam Lee'), await manager.hire('Jo Park')];
  await bringIn(server, other, first);
  for (const { id } of [first, second]) await manager.patch(`/staff/${id}`, { active: false });
  assert.deepEqual(outcomeOf(await erase(first)), [409, 'not_erasable']);

  await other.patch(`/staff/${first.id}`, { active: false });
  const names = [];
  for (const person of [first, second, first]) names.push((await erase(person)).body.displayName);
  assert.deepEqual(names, ['Former staff 1', 'Former staff 2', 'Former staff 1']);
  const revival = await manager.attempt.patch(`/staff/${first.id}`, { active: true });
  assert.deepEqual(outcomeOf(revival), [409, 'account_erased']);
  const [{ action, actorName }] = (await other.get('/audit')).items;
  assert.deepEqual([action, actorName], ['staff_erased', null]);
});

test('a last manager may ask and is told to hand over, and day 21 comes all the same', async (t) => {
  const { server, manager, tidy, erase } = await openStore(t);
  const other = await server.openStore();
  await bringIn(server, other, manager);
  assert.deepEqual((await askForDeletion(manager)).lastManagerOf, [
    { id: manager.storeId, name: 'Maple Street' },
  ]);
  assert.deepEqual(outcomeOf(await erase(manager)), [409, 'last_manager']);
  assert.deepEqual(outcomeOf(await other.attempt.post(`/staff/${manager.id}/erase`)), [409, 'last_manager']);

  server.clock.advance(21 * DAY_MS);
  await tidy();
  assert.equal((await signIn(server, manager)).status, 401);
});
