import assert from 'node:assert/strict';
import { test } from 'node:test';
import { bodyOrThrow, createMember, readingOf, withoutProof } from '#server/testing/client.js';
import {
  assertFields,
  assertRefused,
  shareServer,
  shiftForm,
  shiftPath,
  submitAndLock,
} from '#server/testing/store.js';

const openStore = shareServer();

const WEEK = '?from=2027-03-01&to=2027-03-04';
const goTo = (server, date) => server.clock.set(`${date}T18:00:00.000Z`);

test('a person’s line holds their drawers, and what they paid against OUT on the days that they reported', async () => {
  const { server, manager, sam, dana, machines } = await openStore();
  await manager.patch('/settings', { countsDrawer: true, cashoutsPayMachineOut: true });
  const readings = [readingOf(machines[0], [900_00, 0, 600_00, 0]), readingOf(machines[1], [0, 0, 0, 0])];
  const report = (date, more) =>
    sam.post(`${shiftPath(date)}/submit`, { startCents: 500_00, readings, ...more });
  await sam.pay(dana, 750_00);
  await sam.pay(dana, 10_00, { type: 'bonus' });
  await report('2027-03-04', { countedCents: 600_00 });
  // More than a month on, so that the period is read in two parts.
  goTo(server, '2027-04-10');
  await sam.pay(dana, 900_00);
  await report('2027-04-10', { countedCents: 502_00 });
  goTo(server, '2027-04-11');
  await sam.pay(dana, 33_00);
  await manager.pay(dana, 7_00, withoutProof);

  const { staff, findings, cashoutsCents } = await manager.get('/summary?from=2027-03-01&to=2027-04-11');
  assert.equal(cashoutsCents, 1693_00);
  assertFields(staff[0], {
    staffId: manager.id,
    cashoutsCents: 0,
    overShortCents: null,
    paidOverOutCents: null,
  });
  assertFields(staff[1], {
    staffId: sam.id,
    submittedShifts: 2,
    unreportedCents: 33_00,
    overShortCents: -38_00,
    paidOverOutCents: 450_00,
  });
  assert.deepEqual(staff[1].cashouts.byType, { voucher: 0, normal: 1683_00, bonus: 10_00, without_proof: 0 });
  assert.deepEqual(
    findings.map(({ kind, businessDate, amountCents }) => [kind, businessDate, amountCents]),
    [
      ['paid_over_out', '2027-04-10', 300_00],
      ['paid_over_out', '2027-03-04', 150_00],
      ['drawer_off', '2027-03-04', -40_00],
    ],
  );
});

test('a period is provisional until its active days are locked and it has ended', async () => {
  const { server, manager, sam, dana } = await openStore();
  const isProvisional = async (query = WEEK) => (await manager.get(`/summary${query}`)).provisional;
  assert.equal(await isProvisional(), true);
  await sam.pay(dana, 20_00);
  goTo(server, '2027-03-05');
  assert.equal(await isProvisional(), true);
  await submitAndLock(manager);
  assert.equal(await isProvisional(), false);
  assert.equal(await isProvisional('?from=2027-03-01&to=2027-03-31'), true);
});

test('the overview holds each store that the caller manages, their sum and what waits', async () => {
  const { server, manager, sam, dana, machines } = await openStore();
  await sam.pay(dana, 20_00);
  await sam.post(`${shiftPath()}/submit`, shiftForm(machines));
  await submitAndLock(manager);

  const added = bodyOrThrow(
    await manager.call('POST', '/stores', { name: 'Pier', timezone: 'America/Chicago' }),
  );
  const pier = createMember(server, manager.session, added.id);
  const lee = await pier.addCustomer();
  await pier.pay(lee, 5_01);
  await pier.pay(lee, 9_00, withoutProof);

  const employer = await server.openStore();
  const { code } = await employer.post('/invites', { email: manager.email, role: 'staff' });
  bodyOrThrow(await manager.call('POST', '/auth/accept-invite', { code, password: manager.password }));

  goTo(server, '2027-03-11');
  const overviewOf = async (query) => bodyOrThrow(await manager.call('GET', `/overview${query}`));
  const { items, total } = await overviewOf(WEEK);
  assert.equal(items.length, 2);
  assertFields(items[0], {
    ...(await manager.get(`/summary${WEEK}`)),
    storeId: manager.storeId,
    daysToLock: 0,
    pendingCount: 0,
  });
  assertFields(items[1], { storeName: 'Pier', cashoutsCents: 5_01, daysToLock: 1, pendingCount: 1 });
  const sum = {
    totalInCents: 150_00,
    totalOutCents: 30_00,
    profitCents: -80_00,
    cashoutsCents: 25_01,
    provisional: true,
  };
  assertFields(total, sum);
  const weekAfter = await overviewOf('?from=2027-03-08&to=2027-03-11&compare=week');
  assertFields(weekAfter.total.previous, { ...sum, from: '2027-03-01', to: '2027-03-04' });
});

test('a backwards period, and another store’s machine, are refused', async () => {
  const [{ manager }, { machines }] = [await openStore(), await openStore()];
  const { fields } = await assertRefused(
    manager.attempt.get('/summary?from=2027-03-04&to=2027-03-01'),
    400,
    'invalid',
  );
  assert.deepEqual(fields, { to: 'The last date is before the first' });
  await assertRefused(
    manager.attempt.get(`/summary/machine${WEEK}&machineId=${machines[0].id}`),
    404,
    'not_found',
  );
});
