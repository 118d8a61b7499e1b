import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS } from '#core/dates';
import { readingOf } from '#server/testing/client.js';
import { assertFields, assertRefused, shareServer, shiftForm, shiftPath } from '#server/testing/store.js';

const openStore = shareServer();

const SUBMIT = `${shiftPath()}/submit`;

test('a machine without IN 2 and OUT 2 takes two figures, and the others count as 0', async () => {
  const { manager, sam, machines } = await openStore();
  const pair = (in1Cents, out1Cents) => ({ in1Cents, out1Cents });
  const readings = [
    { machineId: machines[0].id, ...pair(900, 200), in2Cents: 55 },
    { machineId: machines[1].id, metersBefore: pair(1000, 500), metersNow: pair(1100, 530) },
  ];
  await assertRefused(sam.attempt.post(SUBMIT, { startCents: 0, readings }), 409, 'missing_readings');
  await manager.patch('/machines', { hasSecondPair: false });
  await sam.put(shiftPath(), { readings });
  assertFields((await sam.get('/home')).shift, { machinesRead: 2, machineCount: 2 });

  const report = await sam.post(SUBMIT, { startCents: 0, readings });
  assertFields(report.readings[0], readingOf(machines[0], [900, 0, 200, 0]));
  assertFields(report.readings[1], readingOf(machines[1], [100, 0, 30, 0]));
  assert.deepEqual(await sam.post(SUBMIT, { startCents: 0, readings }), report);
});

test('a submitted IN 2 keeps its box and counts after the machine loses it, also once reopened', async () => {
  const { manager, sam, machines } = await openStore();
  await sam.post(SUBMIT, shiftForm(machines));
  await manager.patch('/machines', { hasSecondPair: false });
  const boxes = async () => (await sam.get(shiftPath())).machines.map(({ hasSecondPair }) => hasSecondPair);
  assert.deepEqual(await boxes(), [true, false]);
  await manager.post('/days/2027-03-04/reopen', { staffIds: [sam.id] });
  assert.deepEqual(await boxes(), [true, false]);
  assert.equal((await sam.post(SUBMIT, shiftForm(machines))).totalInCents, 15000);
});

test('a past date offers the machines deactivated since, and marks those added since', async () => {
  const { server, manager, sam, machines } = await openStore();
  server.clock.advance(3 * DAY_MS);
  await manager.patch(`/machines/${machines[0].id}`, { active: false });
  const added = await manager.post('/machines', { label: 'Machine 3' });
  const marks = async (date) =>
    (await sam.get(shiftPath(date))).machines.map((machine) => [
      machine.deactivatedSince,
      machine.addedSince,
    ]);
  assert.deepEqual(await marks('2027-03-04'), [
    [true, false],
    [false, false],
    [false, true],
  ]);
  assert.deepEqual((await marks('2027-03-07')).flat(), Array(6).fill(false));
  assert.equal((await sam.post(SUBMIT, shiftForm([...machines, added]))).totalInCents, 15000);
});

test('a change to a machine is audited with its old and new values', async () => {
  const { manager, machines } = await openStore();
  const change = () => manager.patch(`/machines/${machines[0].id}`, { label: 'Corner', active: true });
  await change();
  await change();
  const events = (await manager.get('/audit')).items.filter(({ action }) => action === 'machine_changed');
  assert.deepEqual(
    events.map(({ details }) => details),
    [{ label: 'Machine 1', from: { label: 'Machine 1' }, to: { label: 'Corner' } }],
  );
});
