import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS } from '#core/dates';
import { readingOf, withoutProof } from '#server/testing/client.js';
import {
  assertFields,
  assertRefused,
  readAll,
  shareServer,
  shiftForm,
  shiftPath,
  STORE_FORM,
  storePath,
  submitAndLock,
} from '#server/testing/store.js';

const openStore = shareServer();

const SUBMIT_SHIFT = `${shiftPath()}/submit`;
const SUBMIT_STORE = `${storePath()}/submit`;
const REOPEN = '/days/2027-03-04/reopen';
const LOCK = '/days/2027-03-04/lock';

test('Profit and Final come from submitted shifts alone, and leave cashouts out', async () => {
  const { manager, sam, dana, machines } = await openStore();
  const readings = [
    readingOf(machines[0], [60000, 10000, 25000, 0]),
    readingOf(machines[1], [30000, 0, 10000, 5000]),
  ];
  await sam.pay(dana, 7700);
  await sam.post(SUBMIT_SHIFT, { startCents: 0, readings });
  await manager.put(shiftPath(), shiftForm(machines));

  const totals = { totalInCents: 100000, totalOutCents: 40000, profitCents: 40000, finalCents: 90000 };
  const report = await manager.post(SUBMIT_STORE, { ...STORE_FORM, profitCents: 1 });
  assertFields(report, { ...totals, status: 'submitted', submittedBy: manager.id });
  assert.equal(report.cashouts.completedCents, 7700);
  assert.deepEqual(
    report.machines.map(({ netCents }) => netCents),
    [45000, 15000],
  );
  assert.deepEqual(await manager.post(SUBMIT_STORE, STORE_FORM), report);
  await assertRefused(manager.attempt.post(SUBMIT_STORE, { bankStartCents: 1 }), 409, 'already_submitted');
  await assertRefused(manager.attempt.put(storePath(), { laborCents: 1 }), 409, 'already_submitted');

  const locked = await submitAndLock(manager);
  assertFields(locked, { ...totals, status: 'locked' });
  assert.deepEqual(
    locked.shifts.map(({ state, status }) => [state, status]),
    [
      ['draft', 'locked'],
      ['submitted', 'locked'],
    ],
  );
});

test('Bank Start is required, the rest mean 0, and yesterday’s Final is only shown', async () => {
  const { manager } = await openStore();
  await assertRefused(manager.attempt.post(SUBMIT_STORE, { laborCents: 1 }), 400, 'invalid');
  await manager.post(`${storePath('2027-03-03')}/submit`, { bankStartCents: 12345, laborCents: null });
  assertFields(await manager.get(storePath()), {
    previousFinalCents: 12345,
    bankStartCents: null,
    minutesLeftToday: 660,
  });
  assert.equal((await manager.get(storePath('2020-01-01'))).status, 'draft');
  await assertRefused(manager.attempt.get(storePath('2027-03-05')), 400, 'invalid');
  await assertRefused(manager.attempt.post(`${storePath('2027-03-05')}/submit`, STORE_FORM), 400, 'invalid');
});

test('a note alone is a draft, outlasts a submit that leaves it out, and is locked with the day', async () => {
  const { manager } = await openStore();
  await assertRefused(manager.attempt.put(storePath(), { note: 'x'.repeat(501) }), 400, 'invalid');
  await manager.put(storePath(), { note: ' Ice and cups ' });
  assert.equal((await manager.get('/days')).items[0].status, 'draft');
  assertFields(await submitAndLock(manager), { status: 'locked', note: 'Ice and cups' });
});

test('a store draft clashes with another edit of it, not with a cashout', async () => {
  const { manager, sam, dana } = await openStore();
  const { version } = await manager.get(storePath());
  await sam.pay(dana, 100);
  assertFields(await manager.put(storePath(), { version, laborCents: 500 }), {
    profitCents: -500,
    bankStartCents: null,
  });
  await assertRefused(manager.attempt.put(storePath(), { version, laborCents: 600 }), 409, 'stale_version');
});

test('a submitted store report follows a late shift and a reopen, and shows what changed', async () => {
  const { manager, sam, machines } = await openStore();
  await manager.post(SUBMIT_STORE, STORE_FORM);
  await sam.post(SUBMIT_SHIFT, shiftForm(machines));
  const late = await manager.get(storePath());
  assertFields(late, { status: 'submitted', profitCents: -8000, changedSinceSubmit: true });
  assert.equal(late.atSubmit.profitCents, -20000);

  assertFields(await manager.post(REOPEN, { staffIds: [sam.id] }), {
    status: 'submitted',
    profitCents: -20000,
  });
  assertFields(await sam.get(shiftPath()), { status: 'draft', submittedAt: null, startCents: 20000 });
  await sam.post(SUBMIT_SHIFT, shiftForm(machines));
  assertFields(await manager.post(REOPEN, { staffIds: [sam.id], storeReport: true }), {
    status: 'draft',
    laborCents: 12000,
    totalInCents: 0,
    atSubmit: null,
  });
});

test('a late copy of a reopen leaves the reports that were submitted again since', async () => {
  const { manager, sam, dana, machines } = await openStore();
  const submitBoth = async () => {
    await sam.post(SUBMIT_SHIFT, shiftForm(machines));
    return manager.post(SUBMIT_STORE, STORE_FORM);
  };
  const { version, shifts } = await submitBoth();
  const reopens = [
    { staffIds: [sam.id], shiftVersions: { [sam.id]: shifts[0].version } },
    { storeReport: true, version },
  ];
  // Neither a cashout paid meanwhile nor a prompt repeat is a clash.
  await sam.pay(dana, 2000);
  for (const body of [...reopens, ...reopens]) await manager.post(REOPEN, body);
  assertFields(await manager.get(storePath()), { status: 'draft', totalInCents: 0 });

  await submitBoth();
  for (const body of reopens) await assertRefused(manager.attempt.post(REOPEN, body), 409, 'stale_version');
  assertFields(await manager.get(storePath()), { status: 'submitted', totalInCents: 15000 });
});

test('reopen is refused whole when one of its reports has moved on', async () => {
  const { manager, sam, machines } = await openStore();
  for (const person of [manager, sam]) await person.post(SUBMIT_SHIFT, shiftForm(machines));
  await assertRefused(
    manager.attempt.post(REOPEN, { staffIds: [manager.id, sam.id], shiftVersions: { [sam.id]: '0' } }),
    409,
    'stale_version',
  );
  assert.equal((await manager.get(storePath())).totalInCents, 30000);
});

test('lock needs a submitted report, no pending cashout, the version seen, and a reason for missing shifts', async () => {
  const { manager, sam, dana, machines } = await openStore();
  const lock = async (more) =>
    manager.attempt.post(LOCK, { version: (await manager.get(storePath())).version, ...more });
  await assertRefused(lock(), 409, 'not_submitted');
  await manager.post(SUBMIT_STORE, STORE_FORM);
  const pending = await sam.pay(dana, 2000, withoutProof);
  await assertRefused(lock(), 409, 'pending_cashouts');

  const changes = [
    () => manager.post(`/cashouts/${pending.id}/approve`),
    () => sam.pay(dana, 1),
    () => manager.post(`/cashouts/${pending.id}/reverse`, { reason: 'Paid twice' }),
    () => manager.put(shiftPath(), { startCents: 1 }),
    () => manager.post(SUBMIT_SHIFT, shiftForm(machines)),
  ];
  for (const change of changes) {
    const { version } = await manager.get(storePath());
    await change();
    await assertRefused(lock({ version, reason: 'Went home ill' }), 409, 'stale_version');
  }
  assert.deepEqual((await assertRefused(lock({ reason: ' ' }), 409, 'shifts_missing')).staffIds, [sam.id]);
  assertFields((await lock({ reason: 'Went home ill' })).body.lock, {
    lockedByName: 'Alex Rivera',
    reason: 'Went home ill',
  });
  assertFields((await manager.get('/audit')).items[0], { action: 'day_locked', reason: 'Went home ill' });
});

test('a locked day refuses every write, also from people with no report, and nothing unlocks it', async () => {
  const { manager, sam, machines } = await openStore();
  const locked = await submitAndLock(manager);
  assertFields(await sam.get(shiftPath()), { status: 'locked', submittedAt: null });
  const writes = [
    sam.attempt.put(shiftPath(), { startCents: 1 }),
    sam.attempt.post(SUBMIT_SHIFT, shiftForm(machines)),
    manager.attempt.put(storePath(), { laborCents: 1 }),
    manager.attempt.post(SUBMIT_STORE, STORE_FORM),
    manager.attempt.post(REOPEN, { storeReport: true }),
    manager.attempt.post(LOCK, { version: locked.version }),
  ];
  for (const write of writes) await assertRefused(write, 409, 'day_locked');
  assert.deepEqual(await manager.get(storePath()), locked);
});

test('the manager is shown identical readings, reversals and self-approvals', async () => {
  const { manager, sam, dana, machines } = await openStore();
  for (const person of [manager, sam]) await person.post(SUBMIT_SHIFT, shiftForm(machines));
  const [own, wrong] = [await manager.pay(dana, 2000, withoutProof), await sam.pay(dana, 300)];
  await manager.post(`/cashouts/${own.id}/approve`);
  await manager.post(`/cashouts/${wrong.id}/reverse`, { reason: 'Wrong customer' });

  const { duplicateReadings, reversals, selfApprovals } = await manager.get(storePath());
  assert.deepEqual(
    duplicateReadings.map(({ label, reports }) => [label, reports.length]),
    [['Machine 1', 2]],
  );
  assert.deepEqual(
    [reversals, selfApprovals].map((list) => list.map(({ id }) => id)),
    [[wrong.id], [own.id]],
  );
});

test('unlocked past days are counted beyond the first page, without today, idle or locked days', async () => {
  const { server, manager, sam } = await openStore();
  const customer = await sam.addCustomer();
  await sam.pay(customer, 100);
  assert.deepEqual(await manager.get('/unlocked-days'), { count: 0, oldestDate: null });

  server.clock.advance(60 * DAY_MS);
  await sam.put('/days/2027-05-01/shift-report', { startCents: 100 });
  await manager.put('/days/2027-04-01/store-report', { laborCents: 100 });
  await sam.pay(customer, 100);
  assert.deepEqual(await manager.get('/unlocked-days'), { count: 3, oldestDate: '2027-03-04' });

  const { version } = await manager.post('/days/2027-03-04/store-report/submit', { bankStartCents: 0 });
  await manager.post('/days/2027-03-04/lock', { version, reason: 'Sam filed no report' });
  assert.deepEqual(await manager.get('/unlocked-days'), { count: 2, oldestDate: '2027-04-01' });
});

test('days page back to the first record, and trends rank machines by net', async () => {
  const { server, manager, sam, machines } = await openStore();
  const readings = [readingOf(machines[0], [100, 0, 300, 0]), readingOf(machines[1], [900, 0, 0, 0])];
  await sam.post(SUBMIT_SHIFT, { startCents: 0, readings });
  server.clock.advance(60 * DAY_MS);

  const days = await readAll(manager, '/days');
  assert.deepEqual([days.length, new Set(days.map(({ businessDate }) => businessDate)).size], [61, 61]);
  assertFields(days.at(-1), {
    businessDate: '2027-03-04',
    status: 'draft',
    profitCents: 700,
    finalCents: null,
  });
  const trends = await manager.get('/trends?days=7&to=2027-03-05');
  assert.deepEqual(
    trends.days.map(({ profitCents }) => profitCents),
    [0, 0, 0, 0, 0, 700, 0],
  );
  assert.deepEqual(
    trends.machines.map(({ label, netCents }) => [label, netCents]),
    [
      ['Machine 2', 900],
      ['Machine 1', -200],
    ],
  );
});

test('a store report’s submit cannot overwrite figures that were saved after it was sent', async () => {
  const { manager, sam, dana } = await openStore();
  const { version } = await manager.put(storePath(), STORE_FORM);
  await sam.pay(dana, 4000);
  const submit = { ...STORE_FORM, version };
  assertFields(await manager.post(SUBMIT_STORE, submit), { status: 'submitted' });
  assertFields(await manager.post(SUBMIT_STORE, submit), { status: 'submitted' });

  await manager.post(REOPEN, { storeReport: true });
  await manager.put(storePath(), { laborCents: 15000 });
  await assertRefused(manager.attempt.post(SUBMIT_STORE, submit), 409, 'stale_version');
  assertFields(await manager.get(storePath()), { status: 'draft', laborCents: 15000 });
});
