import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS, MINUTE_MS } from '#core/dates';
import { readingOf, withoutProof } from '#server/testing/client.js';
import { assertFindings } from '#server/testing/findings.js';
import { shareServer, shiftPath, submitAndLock } from '#server/testing/store.js';

const openStore = shareServer();

const BONUS = { type: 'bonus' };

const openPayingStore = async (settings = { cashoutsPayMachineOut: true }) => {
  const store = await openStore();
  await store.manager.patch('/settings', settings);
  const [first, second] = store.machines;
  const submit = (person, inCents, outCents, more) =>
    person.post(`${shiftPath()}/submit`, {
      startCents: 0,
      readings: [readingOf(first, [inCents, 0, 0, 0]), readingOf(second, [0, 0, outCents, 0])],
      ...more,
    });
  return { ...store, lee: await store.manager.hire('Lee Park'), submit };
};

test('paid_over_out names each person whose own shift shows the gap, once everyone who paid has submitted', async () => {
  const { manager, sam, lee, dana, submit } = await openPayingStore();
  await sam.pay(dana, 252600);
  await lee.pay(dana, 32001);
  await manager.pay(dana, 12000);
  await submit(sam, 90000, 60000);
  await submit(lee, 80000, 30000);
  await manager.put(shiftPath(), { startCents: 0 });
  await assertFindings(manager, []);

  await submit(manager, 0, 10000);
  await assertFindings(manager, [
    { kind: 'paid_over_out', staffId: sam.id, amountCents: 192600, paidCents: 252600, outCents: 60000 },
    { kind: 'paid_over_out', staffId: lee.id, amountCents: 2001 },
  ]);
});

test('paid_over_out counts completed normal and without-proof cashouts alone', async () => {
  const { manager, sam, dana, submit } = await openPayingStore();
  await sam.pay(dana, 12000);
  await sam.pay(dana, 50000, BONUS);
  await sam.pay(dana, undefined, { type: 'voucher', voucherCode: (await manager.issueVoucher(50000)).code });
  await manager.post(`/cashouts/${(await sam.pay(dana, 50000)).id}/reverse`, { reason: 'Paid twice' });
  const pending = await sam.pay(dana, 1, withoutProof);
  await submit(sam, 0, 10000);
  await assertFindings(manager, []);

  await manager.post(`/cashouts/${pending.id}/approve`);
  await assertFindings(manager, [{ kind: 'paid_over_out', staffId: sam.id, amountCents: 2001 }]);
});

test('a win that the next shift pays is no finding, since the date adds up', async () => {
  const { manager, sam, lee, dana, submit } = await openPayingStore();
  await submit(sam, 90000, 50000);
  await lee.pay(dana, 60000);
  await submit(lee, 80000, 10000);
  await assertFindings(manager, []);
});

test('where someone paid and read no machine, the date has one finding that names nobody', async () => {
  const { manager, sam, lee, dana, submit } = await openPayingStore();
  await sam.pay(dana, 70000);
  await lee.pay(dana, 20000);
  await submit(sam, 90000, 60000);
  await submit(lee, 0, 0);
  await assertFindings(manager, [{ kind: 'paid_over_out', staffId: undefined, amountCents: 30000 }]);
});

test('a date keeps the settings that its reports were submitted under', async () => {
  for (const cashoutsPayMachineOut of [false, true]) {
    const { manager, sam, dana, submit } = await openPayingStore({ cashoutsPayMachineOut });
    await sam.pay(dana, 70000);
    for (const cents of [1000, 1000]) await sam.pay(dana, cents, BONUS);
    await submit(sam, 90000, 60000);
    await manager.patch('/settings', { cashoutsPayMachineOut: !cashoutsPayMachineOut, toleranceCents: 0 });
    await assertFindings(manager, cashoutsPayMachineOut ? [{ amountCents: 10000 }] : []);
  }
});

test('drawer_off is a drawer over or short by more than the tolerance', async () => {
  const { manager, sam, lee, dana, submit } = await openPayingStore({
    countsDrawer: true,
    toleranceCents: 500,
  });
  await submit(manager, 10000, 0, { countedCents: 9500 });
  await submit(lee, 10000, 0, { countedCents: 10501 });
  await sam.put(shiftPath(), { startCents: 90000, countedCents: 0 });
  const over = { kind: 'drawer_off', staffId: lee.id, amountCents: 501 };
  await assertFindings(manager, [over]);

  await submit(sam, 10000, 0, { countedCents: 4000 });
  await sam.pay(dana, 6000);
  await manager.patch('/settings', { toleranceCents: 10000 });
  await assertFindings(manager, [
    { kind: 'drawer_off', staffId: sam.id, amountCents: -6000, countedCents: 4000, expectedCashCents: 10000 },
    over,
  ]);
});

test('repeat_bonus adds a customer’s completed bonuses of one date, all but the first', async () => {
  const { server, manager, sam, dana } = await openStore();
  const leo = await sam.addCustomer('Leo Marsh', '5550100');
  await manager.pay(dana, 50000, BONUS);
  await sam.pay(leo, 50000, BONUS);
  await sam.pay(dana, 50000);
  await sam.pay(dana, 2000, BONUS);
  await assertFindings(manager, []);

  const third = await sam.pay(dana, 1, BONUS);
  const finding = { kind: 'repeat_bonus', customerId: dana.id, customerName: 'Dana Ruiz' };
  await assertFindings(manager, [{ ...finding, staffId: sam.id, amountCents: 2001, count: 3 }]);
  await manager.post(`/cashouts/${third.id}/reverse`, { reason: 'Paid twice' });
  await assertFindings(manager, []);

  await manager.pay(dana, 2000, BONUS);
  await assertFindings(manager, [
    { ...finding, staffId: undefined, amountCents: 4000, paidByNames: ['Sam Okafor', 'Alex Rivera'] },
  ]);
  server.clock.advance(DAY_MS);
  await sam.pay(dana, 50000, BONUS);
  await assertFindings(manager, [], '2027-03-05');
});

test('customer_changed needs both the name and the phone to change after the cashout', async () => {
  const { server, manager, sam, dana } = await openStore();
  const change = (changes) => {
    server.clock.advance(MINUTE_MS);
    return sam.patch(`/customers/${dana.id}`, changes);
  };
  await manager.pay(dana, 300);
  await manager.pay(dana, 400);
  await manager.pay(dana, 9000, withoutProof);
  await change({ name: 'Leo Marsh' });
  await assertFindings(manager, []);

  server.clock.advance(DAY_MS);
  await manager.pay(dana, 5000);
  await change({ phone: '5550100' });
  await assertFindings(manager, [
    {
      kind: 'customer_changed',
      customerId: dana.id,
      staffId: sam.id,
      amountCents: 700,
      from: { name: 'Dana Ruiz', phone: '5552013344' },
      to: { name: 'Leo Marsh', phone: '5550100' },
    },
  ]);
  await assertFindings(manager, [], '2027-03-05');
  await assertFindings(manager, [], '2027-03-03');

  await change({ name: 'Dana Ruiz', phone: '5552013344' });
  await assertFindings(manager, []);
});

test('staff see only the findings about their own report, and none stops the lock', async () => {
  const { manager, sam, lee, dana, submit } = await openPayingStore({
    cashoutsPayMachineOut: true,
    countsDrawer: true,
  });
  await sam.pay(dana, 70000);
  for (const cents of [3000, 3000]) await sam.pay(dana, cents, BONUS);
  await submit(sam, 90000, 60000, { countedCents: 14000 });
  await submit(lee, 50000, 0, { countedCents: 0 });

  const kindsSeenBy = async (person) =>
    (await person.get(`${shiftPath()}/findings`)).findings.map(({ kind }) => kind);
  assert.deepEqual(await kindsSeenBy(sam), ['paid_over_out']);
  assert.deepEqual(await kindsSeenBy(lee), ['drawer_off']);

  assert.equal((await submitAndLock(manager)).status, 'locked');
  await assertFindings(manager, [
    { kind: 'drawer_off' },
    { kind: 'paid_over_out' },
    { kind: 'repeat_bonus' },
  ]);
});
