import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readingOf, withoutProof } from '#server/testing/client.js';
import {
  assertFields,
  shareServer,
  shiftForm,
  shiftPath,
  STORE_FORM,
  storePath,
  submitAndLock,
} from '#server/testing/store.js';

const openStore = shareServer();

test('Home lists every unfinished report, however old, the latest first, with who reopened it and why', async () => {
  const { server, manager, sam, dana, machines } = await openStore();
  await sam.post(`${shiftPath()}/submit`, shiftForm(machines));
  await manager.post(`${storePath()}/submit`, STORE_FORM);
  server.clock.set('2027-03-17T18:00Z');
  await sam.pay(dana, 100, withoutProof);
  server.clock.set('2027-03-19T18:00Z');
  await sam.pay(dana, 100);
  server.clock.set('2027-03-20T18:00Z');
  await submitAndLock(manager, '2027-03-19');
  await sam.put(shiftPath('2027-03-18'), { note: 'Later' });
  await manager.post('/days/2027-03-04/reopen', { staffIds: [sam.id], storeReport: true, reason: ' Typo ' });

  const home = await sam.get('/home');
  const reopened = {
    byName: 'Alex Rivera',
    at: '2027-03-20T18:00:00.000Z',
    atLabel: '2:00 PM',
    reason: 'Typo',
  };
  assert.deepEqual(
    home.unfinishedShifts.map((shift) => [shift.businessDate, shift.status, shift.reopened]),
    [
      ['2027-03-18', 'draft', undefined],
      ['2027-03-17', 'none', undefined],
      ['2027-03-04', 'draft', reopened],
    ],
  );
  assert.equal(home.yesterdayLocked, true);
  assertFields(await sam.get(shiftPath()), { reopened });
  assertFields(await manager.get(storePath()), { reopened });
  assertFields(await sam.post(`${shiftPath()}/submit`, shiftForm(machines)), { reopened: null });
});

test('a draft that is all blank again is in no list, and needs no reason to lock', async () => {
  const { manager, sam, machines } = await openStore();
  const date = '2027-03-03';
  for (const cents of [100, null]) {
    await sam.put(shiftPath(date), {
      startCents: cents,
      readings: [readingOf(machines[0], [cents, null, null, null])],
    });
    await manager.put(storePath(date), { laborCents: cents });
    await sam.put(shiftPath(), { note: cents ? 'x' : '' });
  }

  const home = await sam.get('/home');
  assert.deepEqual([home.unfinishedShifts, home.shift.status], [[], 'none']);
  assert.equal((await manager.get('/home')).storeReportDate, '2027-03-04');
  assert.equal((await manager.get('/unlocked-days')).count, 0);
  assert.deepEqual(
    (await manager.get('/days')).items.map(({ status }) => status),
    ['none'],
  );
  for (const sheet of ['shifts', 'days'])
    assert.doesNotMatch(await manager.get(`/exports/${sheet}.csv?from=${date}&to=2027-03-04`), /2027/);
  const { version, shifts } = await manager.post(`${storePath(date)}/submit`, STORE_FORM);
  assert.deepEqual(shifts, []);
  assert.equal((await manager.post(`/days/${date}/lock`, { version })).status, 'locked');
});

test('a machine added after Submit is not counted against the report', async () => {
  const { manager, sam, machines } = await openStore();
  await sam.post(`${shiftPath()}/submit`, shiftForm(machines));
  await manager.post('/machines', { label: 'New' });
  assertFields((await sam.get('/home')).shift, { machinesRead: 2, machineCount: 2 });
});

test('a new store’s managers see what is left to do until it is done or dismissed', async () => {
  const { server, manager: hasty, sam } = await openStore();
  const manager = await server.openStore();
  const steps = async (member) => (await member.get('/home')).setUp;
  assert.deepEqual(await steps(manager), {
    machines: false,
    settings: false,
    staff: false,
    customers: false,
  });
  await manager.patch('/settings', {});
  await manager.post('/invites', { email: 'new@example.com', role: 'staff' });
  assert.deepEqual(await steps(manager), { machines: false, settings: true, staff: true, customers: false });
  await manager.addMachines(1);
  await manager.addCustomer();
  assert.equal(await steps(manager), null);

  assert.equal(await steps(sam), undefined);
  assertFields(await steps(hasty), { settings: false, staff: true });
  await hasty.delete('/home/set-up');
  assert.equal(await steps(hasty), null);
});
