import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readingOf, withoutProof } from '#server/testing/client.js';
import {
  assertFields,
  assertRefused,
  shareServer,
  shiftPath,
  storePath,
  submitAndLock,
} from '#server/testing/store.js';
import { checkRecords } from '../check/service.js';

const openAnyStore = shareServer();

const SUBMIT = `${shiftPath()}/submit`;

/** Start 500, IN 900, OUT 600, cashouts 600, To safe 300, Counted 495. */
const openStore = async (settings = { cashoutsPayMachineOut: true }) => {
  const store = await openAnyStore();
  const { manager, sam, dana, machines } = store;
  await manager.patch('/settings', { countsDrawer: true, ...settings });
  const readings = [readingOf(machines[0], [900_00, 0, 600_00, 0]), readingOf(machines[1], [0, 0, 0, 0])];
  const form = { startCents: 500_00, toSafeCents: 300_00, countedCents: 495_00, readings };
  return { ...store, form, paid: await sam.pay(dana, 600_00) };
};

for (const [name, settings, expectedCashCents, overShortCents] of [
  ['cashouts are the machines’ OUT', { cashoutsPayMachineOut: true }, 500_00, -5_00],
  ['cashouts and OUT are different money', {}, -100_00, 595_00],
  ['the cash stays in the machines', { machineCashInDrawer: false }, -400_00, 895_00],
  ['nobody counts a drawer', { countsDrawer: false }, null, null],
]) {
  test(`Expected where ${name}`, async () => {
    const { server, manager, sam, form } = await openStore(settings);
    const figures = { finalCents: 200_00, expectedCashCents, overShortCents };
    assertFields(await sam.put(shiftPath(), form), figures);
    assertFields(await sam.post(SUBMIT, form), figures);
    assertFields((await manager.get(storePath())).shifts[0], figures);
    assert.deepEqual(await checkRecords(server.db), []);
  });
}

test('Counted is required, a blank To safe is 0, and only the same count is a repeat', async () => {
  const { sam, form } = await openStore();
  const { fields } = await assertRefused(
    sam.attempt.post(SUBMIT, { ...form, countedCents: null }),
    400,
    'invalid',
  );
  assert.deepEqual(fields, { countedCents: 'Enter Counted, even if it is 0' });
  const sent = { ...form, toSafeCents: undefined };
  const report = await sam.post(SUBMIT, sent);
  assertFields(report, { toSafeCents: 0, expectedCashCents: 800_00 });
  assert.deepEqual(await sam.post(SUBMIT, sent), report);
  await assertRefused(sam.attempt.post(SUBMIT, { ...sent, countedCents: 800_00 }), 409, 'already_submitted');
});

test('bills and coins are kept where they add up to Counted', async () => {
  const { manager, sam, form } = await openStore();
  const cashCount = { 10000: 4, 2000: 4, 500: 2, 25: 20 };
  assert.deepEqual((await sam.put(shiftPath(), { cashCount })).cashCount, cashCount);
  assert.equal((await sam.get('/home')).shift.status, 'draft');
  for (const wrong of [{ 300: 1 }, { 100: 1.5 }, { 100: 10_000 }])
    await assertRefused(sam.attempt.put(shiftPath(), { cashCount: wrong }), 400, 'invalid');
  assert.deepEqual((await sam.post(SUBMIT, { ...form, cashCount })).cashCount, cashCount);
  assert.equal((await manager.post(SUBMIT, { ...form, cashCount, countedCents: 1 })).cashCount, null);
});

test('Expected follows decisions on earlier cashouts, and no later cashout erases a shortage', async () => {
  const { server, manager, sam, dana, form, paid } = await openStore();
  const pending = await sam.pay(dana, 20_00, withoutProof);
  await sam.post(SUBMIT, form);
  const drawer = () => sam.get(shiftPath());

  const later = await sam.pay(dana, 5_00);
  assertFields(await drawer(), {
    payoutCents: 605_00,
    finalCents: 195_00,
    overShortCents: -5_00,
    paidAfterCountCents: 5_00,
  });
  await manager.post(`/cashouts/${(await sam.pay(dana, 7_00, withoutProof)).id}/approve`);
  await manager.post(`/cashouts/${later.id}/reverse`, { reason: 'Never paid' });
  assertFields(await drawer(), { overShortCents: -5_00, paidAfterCountCents: 7_00 });

  await manager.post(`/cashouts/${pending.id}/approve`);
  assertFields(await drawer(), { expectedCashCents: 480_00, overShortCents: 15_00 });
  await manager.post(`/cashouts/${paid.id}/reverse`, { reason: 'Wrong amount' });
  await manager.post(`/cashouts/${(await sam.pay(dana, 1_00, withoutProof)).id}/reject`);
  assertFields(await drawer(), { expectedCashCents: 1080_00, paidAfterCountCents: 7_00 });
  assertFields((await drawer()).cashouts, { rejectedCents: 606_00, reversedCents: 605_00 });
  assert.deepEqual(await checkRecords(server.db), []);
});

test('a shortage that goes with a second submit leaves its trace in the audit trail', async () => {
  const { manager, sam, dana, form } = await openStore();
  const { businessDate } = await sam.post(SUBMIT, { ...form, note: 'Five short' });
  await sam.pay(dana, 5_00);
  await manager.post(`/days/${businessDate}/reopen`, { staffIds: [sam.id] });
  assertFields(await sam.post(SUBMIT, { ...form, note: null }), { overShortCents: 0 });
  assert.deepEqual((await manager.get('/audit')).items[0].details.changes, [
    { figure: 'expectedCashCents', from: 500_00, to: 495_00 },
    { figure: 'note', from: 'Five short', to: null },
  ]);
});

test('a submitted report keeps its settings, and a reopened one takes the store’s', async () => {
  const { manager, sam, form } = await openStore();
  const report = await sam.post(SUBMIT, form);
  await manager.patch('/settings', { countsDrawer: false, cashoutsPayMachineOut: false, toleranceCents: 1 });
  assert.deepEqual(await sam.post(SUBMIT, form), report);

  await manager.post('/days/2027-03-04/reopen', { staffIds: [sam.id] });
  assertFields(await sam.post(SUBMIT, form), {
    countedCents: null,
    expectedCashCents: null,
    finalCents: 200_00,
  });
});

test('the last count in the store stands beside a blank Start', async () => {
  const { manager, sam, form } = await openStore();
  await sam.post(`${shiftPath('2027-03-03')}/submit`, form);
  const { startCents, lastCount } = await manager.get(shiftPath());
  assert.equal(startCents, null);
  assertFields(lastCount, { countedCents: 495_00, staffName: 'Sam Okafor', businessDate: '2027-03-03' });
  assert.equal((await manager.get(shiftPath('2027-03-02'))).lastCount, null);
});

test('the shifts export holds the drawer, and the database keeps a locked one', async () => {
  const { server, manager, sam, form } = await openStore();
  const { id } = await sam.post(SUBMIT, form);
  const csv = await manager.get('/exports/shifts.csv?from=2027-03-04&to=2027-03-04');
  assert.match(csv, /,Note,To safe,Drawer counted,Drawer expected,Over or short/);
  assert.match(csv, /,300\.00,495\.00,500\.00,-5\.00/);

  const setExpected = (expectedCashCents) =>
    server.db.updateTable('shift_reports').set({ expectedCashCents }).where('id', '=', id).execute();
  await setExpected(495_00);
  assert.match(
    (await checkRecords(server.db)).join(),
    /Expected is \$495\.00, but its records give \$500\.00/,
  );
  await setExpected(500_00);
  await submitAndLock(manager);
  await assert.rejects(setExpected(495_00), /locked_drawer_is_final/);
});
