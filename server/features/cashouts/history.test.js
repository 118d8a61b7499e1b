import assert from 'node:assert/strict';
import { test } from 'node:test';
import { formatReceiptId } from '#core/codes';
import { DAY_MS } from '#core/dates';
import { withoutProof } from '#server/testing/client.js';
import {
  assertFields,
  assertRefused,
  readAll,
  shareServer,
  shiftPath,
  submitAndLock,
} from '#server/testing/store.js';

const openStore = shareServer();

const amountsOf = (cashouts) => cashouts.map(({ amountCents }) => amountCents);

test('the ledger filters, and its subtotals add up to Home and to each Payout less its Bonus', async () => {
  const { server, manager, sam, dana } = await openStore();
  const ana = await sam.addCustomer('Ana Soto');
  await sam.pay(dana, 1);
  server.clock.advance(DAY_MS);
  const receipt = await sam.pay(dana, 20);
  await sam.pay(ana, 300, { type: 'bonus' });
  await manager.pay(ana, 4000);
  await sam.pay(dana, 50000, withoutProof);

  const filters = {
    '': [50000, 4000, 300, 20, 1],
    'businessDate=2027-03-05&type=&status=': [50000, 4000, 300, 20],
    [`customerId=${dana.id}`]: [50000, 20, 1],
    [`staffId=${sam.id}&type=normal`]: [20, 1],
    'status=pending_approval': [50000],
    [`receiptId=${formatReceiptId(receipt.id)}`]: [20],
  };
  for (const [query, amounts] of Object.entries(filters)) {
    assert.deepEqual(amountsOf((await sam.get(`/cashouts?${query}`)).items), amounts, query);
  }
  await assertRefused(sam.attempt.get('/cashouts?businessDate=2027-02-30'), 400, 'invalid');

  assertFields(await sam.get('/home'), { paidTodayCents: 4320, myPaidCents: 320, pendingCents: 50000 });
  assertFields(await sam.get('/days/2027-03-05/cashout-totals'), {
    completedCents: 4320,
    pendingCents: 50000,
    count: 4,
  });
  assert.equal((await sam.put(shiftPath('2027-03-05'), { bonusCents: 7 })).payoutCents, 327);

  await manager.post(`/cashouts/${receipt.id}/reverse`, { reason: 'Wrong customer' });
  assert.deepEqual(amountsOf((await sam.get('/cashouts?status=rejected')).items), [20]);

  const stranger = (await openStore()).manager;
  for (const query of [...Object.keys(filters), 'status=rejected'])
    assert.deepEqual((await stranger.get(`/cashouts?${query}`)).items, []);
  await assertRefused(stranger.attempt.get(`/customers/${dana.id}/recent-cashouts`), 404, 'not_found');
  await assertRefused(stranger.attempt.get(`/cashouts/${receipt.id}`), 404, 'not_found');
});

test('history pages newest first across days, with cashouts of one instant in order', async () => {
  const { server, sam, dana } = await openStore();
  for (let cents = 1; cents <= 101; cents += 1) {
    if (cents % 40 === 0) server.clock.advance(DAY_MS);
    await sam.pay(dana, cents);
  }
  const newestFirst = Array.from({ length: 101 }, (_, index) => 101 - index);
  assert.deepEqual(amountsOf(await readAll(sam, `/cashouts?customerId=${dana.id}`)), newestFirst);
  assert.deepEqual(amountsOf(await readAll(sam, '/cashouts')), newestFirst);
});

test('a customer’s recent cashouts reach five minutes back across midnight', async () => {
  const { server, manager, sam, dana } = await openStore();
  const agesAt = async (instant) => {
    server.clock.set(instant);
    return (await sam.get(`/customers/${dana.id}/recent-cashouts`)).items.map(({ ageMs }) => ageMs);
  };
  server.clock.set('2027-03-05T04:59Z');
  await manager.pay(dana, 4000);
  assert.deepEqual(await agesAt('2027-03-05T05:01Z'), [120_000]);
  assert.deepEqual(await agesAt('2027-03-05T05:06Z'), []);
});

test('a customer’s recent cashouts come in pages, with their present record and today’s lock', async () => {
  const { manager, sam, dana } = await openStore();
  const path = `/customers/${dana.id}/recent-cashouts`;
  for (let cents = 1; cents <= 52; cents += 1) await sam.pay(dana, cents);
  const first = await sam.get(path);
  assert.deepEqual([first.items.length, first.locked], [50, false]);

  await sam.patch(`/customers/${dana.id}`, { name: 'Dana Vega' });
  await submitAndLock(manager);
  const { items, nextCursor, customer, locked } = await sam.get(`${path}?cursor=${first.nextCursor}`);
  assert.deepEqual([amountsOf(items), nextCursor, customer.name, locked], [[2, 1], null, 'Dana Vega', true]);
});

test('suggestions are the store’s most frequent amounts and latest customers', async () => {
  const { sam, dana } = await openStore();
  assertFields(await sam.get('/cashouts/suggestions'), {
    amountsCents: [2000, 4000, 5000, 10000],
    recentCustomers: [],
  });

  for (const cents of [2500, 2500, 2500, 7500, 7500, 1234]) await sam.pay(dana, cents);
  await sam.pay(await sam.addCustomer('Ana Soto'), 900000, withoutProof);
  const { recentCustomers, ...suggestions } = await sam.get('/cashouts/suggestions');
  assertFields(suggestions, {
    amountsCents: [2000, 2500, 4000, 7500],
    usualCents: 2500,
    unusualAboveCents: 12500,
  });
  assert.deepEqual(
    recentCustomers.map(({ name }) => name),
    ['Ana Soto', 'Dana Ruiz'],
  );
});

test('a list gives each cashout exactly as paying or deciding it did', async () => {
  const { manager, sam } = await openStore();
  const customer = await sam.addCustomer('"José" \\ 李 🎰');
  const [own, others] = [await manager.pay(customer, 100, withoutProof), await sam.pay(customer, 200)];
  const cashouts = [
    await manager.post(`/cashouts/${own.id}/approve`),
    await manager.post(`/cashouts/${others.id}/reverse`, { reason: 'Paid "twice"' }),
    await sam.pay(customer, 999_999_999, { note: '{"a":[1]}' }),
    await sam.pay(customer, 300, { ...withoutProof, note: 'One\n"two"}],\\' }),
  ];
  for (const filter of ['', `?customerId=${customer.id}`])
    assert.deepEqual(await manager.get(`/cashouts${filter}`), {
      items: cashouts.toReversed(),
      nextCursor: null,
    });
});
