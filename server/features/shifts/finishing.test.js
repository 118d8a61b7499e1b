import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS } from '#core/dates';
import {
  assertFields,
  assertRefused,
  shareServer,
  shiftForm,
  shiftPath,
  storePath,
  submitAndLock,
} from '#server/testing/store.js';
import { checkRecords } from '../check/service.js';

const openStore = shareServer();

const pathOf = (person, date = '2027-03-04') => `/days/${date}/shift-reports/${person.id}`;
const setActive = (manager, person, active) => manager.patch(`/staff/${person.id}`, { active });

test('a manager finishes the draft of someone who has left: it counts, is marked, and is audited', async () => {
  const { server, manager, sam, dana, machines } = await openStore();
  await sam.pay(dana, 3000);
  await sam.put(shiftPath(), { startCents: 20000 });
  await setActive(manager, sam, false);

  const { version, authorActive } = await manager.get(pathOf(sam));
  assert.equal(authorActive, false);
  assertFields(await manager.put(pathOf(sam), { version, extraCents: 1500 }), {
    startCents: 20000,
    extraCents: 1500,
    finishedBy: null,
  });
  const report = await manager.post(`${pathOf(sam)}/submit`, shiftForm(machines));
  assertFields(report, {
    staffName: 'Sam Okafor',
    finishedBy: manager.id,
    finishedByName: 'Alex Rivera',
    payoutCents: 3500,
    finalCents: 30000,
  });
  assert.deepEqual(await manager.post(`${pathOf(sam)}/submit`, shiftForm(machines)), report);

  const day = await manager.get(storePath());
  assert.equal(day.totalInCents, 15000);
  assert.deepEqual(
    day.shifts.map(({ staffId, finishedBy, needsLockReason }) => [staffId, finishedBy, needsLockReason]),
    [[sam.id, manager.id, false]],
  );
  const [event] = (await manager.get('/audit')).items;
  assertFields(event, { action: 'shift_submitted', actorId: manager.id, staffId: sam.id });
  assert.deepEqual(await checkRecords(server.db), []);

  await submitAndLock(manager);
  await assertRefused(manager.attempt.put(pathOf(sam), { startCents: 1 }), 409, 'day_locked');
});

test('their submitted report can be reopened and corrected, and is their own again once they are back', async () => {
  const { manager, sam, machines } = await openStore();
  const reopen = () => manager.post('/days/2027-03-04/reopen', { staffIds: [sam.id] });
  await sam.post(`${shiftPath()}/submit`, shiftForm(machines));
  await setActive(manager, sam, false);
  await reopen();
  assertFields(await manager.post(`${pathOf(sam)}/submit`, shiftForm(machines, { startCents: 0 })), {
    finalCents: 13000,
    finishedBy: manager.id,
  });

  await reopen();
  await setActive(manager, sam, true);
  for (const [method, ending] of [
    ['put', ''],
    ['post', '/review'],
    ['post', '/submit'],
  ])
    await assertRefused(
      manager.attempt[method](pathOf(sam) + ending, shiftForm(machines)),
      409,
      'author_active',
    );
  assertFields(await sam.get(shiftPath()), { status: 'draft', finishedBy: null });
  assertFields(await sam.post(`${shiftPath()}/submit`, shiftForm(machines)), { finishedByName: null });
});

test('one can be started for a date of any age on which they paid, and for no other', async () => {
  const { server, manager, sam, dana, machines } = await openStore();
  await sam.pay(dana, 3000);
  await setActive(manager, sam, false);
  server.clock.advance(20 * DAY_MS);
  const submitFor = (date) => manager.attempt.post(`${pathOf(sam, date)}/submit`, shiftForm(machines));
  await assertRefused(submitFor('2027-03-23'), 404, 'not_found');
  assertFields((await submitFor('2027-03-04')).body, { status: 'submitted', payoutCents: 3500 });
});

test('a draft that its author blanked again takes the manager’s figures', async () => {
  const { manager, sam } = await openStore();
  for (const startCents of [100, null]) await sam.put(shiftPath(), { startCents });
  await setActive(manager, sam, false);
  const { id, version } = await manager.get(pathOf(sam));
  assert.equal(id, null);
  assertFields(await manager.put(pathOf(sam), { version, startCents: 5 }), { startCents: 5 });
});
