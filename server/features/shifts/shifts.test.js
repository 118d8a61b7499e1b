import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS } from '#core/dates';
import { readingOf } from '#server/testing/client.js';
import {
  assertFields,
  assertRefused,
  shareServer,
  shiftForm,
  shiftPath,
  storePath,
  submitAndLock,
} from '#server/testing/store.js';

const openStore = shareServer();

const SUBMIT = `${shiftPath()}/submit`;

test('with nothing saved, the report is an empty draft with a live Payout', async () => {
  const { sam, dana } = await openStore();
  await sam.pay(dana, 3000);
  assertFields(await sam.get(shiftPath()), {
    status: 'draft',
    startCents: null,
    readings: [],
    payoutCents: 3000,
    finalCents: -3000,
  });
});

test('a draft is patched figure by figure, and a stale version is refused', async () => {
  const { sam, dana, machines } = await openStore();
  const machineId = machines[0].id;
  const { version } = await sam.get(shiftPath());
  const first = await sam.put(shiftPath(), {
    version,
    startCents: 100,
    extraCents: 5,
    readings: [{ machineId, in1Cents: 40, in2Cents: 2 }],
  });
  await assertRefused(sam.attempt.put(shiftPath(), { version, startCents: 999 }), 409, 'stale_version');

  await sam.pay(dana, 30);
  const edit = {
    version: first.version,
    extraCents: null,
    readings: [{ machineId, in2Cents: null, out1Cents: 0 }],
  };
  const second = await sam.put(shiftPath(), edit);
  assertFields(second, { startCents: 100, extraCents: null, payoutCents: 30, finalCents: 110 });
  assertFields(second.readings[0], readingOf(machines[0], [40, null, 0, null]));
  assert.deepEqual(await sam.get(shiftPath()), second);
  await assertRefused(
    sam.attempt.post(SUBMIT, shiftForm(machines, { version: first.version })),
    409,
    'stale_version',
  );
});

test('submit needs Start and all four figures of every active machine', async () => {
  const { sam, machines } = await openStore();
  const missingFor = async (readings) =>
    (await assertRefused(sam.attempt.post(SUBMIT, { startCents: 0, readings }), 409, 'missing_readings'))
      .machineIds;
  const idle = machines.map((machine) => readingOf(machine, [0, 0, 0, 0]));
  assert.deepEqual(
    await missingFor([]),
    machines.map(({ id }) => id),
  );
  assert.deepEqual(await missingFor([idle[0], readingOf(machines[1], [1, 2, 3, null])]), [machines[1].id]);

  const foreign = readingOf((await openStore()).machines[0], [1, 1, 1, 1]);
  for (const body of [
    { readings: idle },
    ...[foreign, idle[0]].map((extra) => ({ startCents: 0, readings: [...idle, extra] })),
  ]) {
    await assertRefused(sam.attempt.post(SUBMIT, body), 400, 'invalid');
  }
  assertFields(await sam.post(SUBMIT, { startCents: 0, bonusCents: null, readings: idle }), {
    status: 'submitted',
    bonusCents: 0,
    extraCents: 0,
    finalCents: 0,
  });
});

test('submit stores the server’s totals and is safe to repeat with the same figures only', async () => {
  const { manager, sam, dana, machines } = await openStore();
  await sam.pay(dana, 3000);
  const form = shiftForm(machines, { payoutCents: 1, finalCents: 1, version: '0' });
  const submitted = await sam.post(SUBMIT, form);
  assertFields(submitted, { payoutCents: 3500, finalCents: 30000 });

  assert.deepEqual(await sam.post(SUBMIT, { ...form, readings: form.readings.toReversed() }), submitted);
  await assertRefused(sam.attempt.post(SUBMIT, { ...form, extraCents: 1501 }), 409, 'already_submitted');
  await assertRefused(
    sam.attempt.post(SUBMIT, { ...form, readings: form.readings.slice(1) }),
    409,
    'already_submitted',
  );
  await assertRefused(sam.attempt.put(shiftPath(), { startCents: 1 }), 409, 'already_submitted');
  await manager.post('/machines', { label: 'Added since' });
  assert.equal((await sam.post(SUBMIT, form)).submittedAt, submitted.submittedAt);
});

test('the reading of a machine that is deactivated later stays and counts', async () => {
  const { manager, sam, machines } = await openStore();
  const form = shiftForm(machines);
  await sam.put(shiftPath(), form);
  await manager.patch(`/machines/${machines[0].id}`, { active: false });
  assertFields(await sam.post(SUBMIT, { ...form, readings: form.readings.slice(1) }), {
    totalInCents: 15000,
    totalOutCents: 3000,
  });
  assert.equal((await manager.get(storePath())).totalInCents, 15000);
});

test('a report starts today or up to seven dates back, and a draft stays open until its day is locked', async () => {
  const { server, manager, sam, machines } = await openStore();
  for (const date of ['2027-03-05', '2027-02-24', '2027-02-30', 'today']) {
    await assertRefused(sam.attempt.put(shiftPath(date), { startCents: 1 }), 400, 'invalid');
  }
  const oldest = shiftPath('2027-02-25');
  await sam.put(oldest, { startCents: 1 });
  server.clock.advance(20 * DAY_MS);
  assert.equal((await sam.put(oldest, { startCents: 2 })).startCents, 2);

  await submitAndLock(manager, '2027-02-25');
  assertFields(await sam.get(oldest), { status: 'locked', submittedAt: null, startCents: 2 });
  await assertRefused(sam.attempt.put(oldest, { version: 'stale', startCents: 3 }), 409, 'day_locked');
  await assertRefused(sam.attempt.post(`${oldest}/submit`, shiftForm(machines)), 409, 'day_locked');
});

test('after midnight, Home offers yesterday’s report, which leaves out what was paid since', async () => {
  const { server, manager, sam, dana, machines } = await openStore();
  await sam.pay(dana, 3000);
  server.clock.set('2027-03-05T05:10Z');
  await sam.pay(dana, 700);
  await sam.pay(dana, 50);
  const unfinished = async () => (await sam.get('/home')).unfinishedShift;

  assert.deepEqual(await unfinished(), {
    businessDate: '2027-03-04',
    status: 'none',
    machineCount: 2,
    machinesRead: 0,
  });
  assertFields(await manager.get('/home'), { unfinishedShift: null, storeReportDate: '2027-03-04' });
  await sam.put(shiftPath(), {
    readings: [readingOf(machines[0], [0, 0, 0, 0]), readingOf(machines[1], [0, 0, 0, null])],
  });
  assertFields(await unfinished(), { status: 'draft', machinesRead: 1 });

  await sam.post(SUBMIT, shiftForm(machines));
  server.clock.set('2027-03-05T20:00Z');
  await sam.pay(dana, 99900);
  assertFields(await sam.get(shiftPath()), { payoutCents: 3500, paidAfterMidnightCents: 750 });
  assert.equal(await unfinished(), null);
  await submitAndLock(manager);
  assert.equal((await manager.get('/home')).storeReportDate, '2027-03-05');
});
