import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { cashoutBody } from '#server/testing/client.js';
import { assertFields, assertRefused, shareServer, submitAndLock } from '#server/testing/store.js';

const openStore = shareServer();

const settle = (member, { clientRequestId }) => member.attempt.post('/cashouts/settle', { clientRequestId });

test('a cashout is saved with the store’s date and time', async () => {
  const { server, sam, dana } = await openStore({ timezone: 'Europe/London' });
  server.clock.set('2027-07-04T23:30Z');
  const { status, body } = await sam.attempt.post(
    '/cashouts',
    cashoutBody(dana, 4000, { note: ' Window 2 ' }),
  );
  assert.equal(status, 201);
  assertFields(body, {
    amountCents: 4000,
    status: 'completed',
    businessDate: '2027-07-05',
    localTime: '12:30 AM',
    note: 'Window 2',
    customerName: 'Dana Ruiz',
    staffName: 'Sam Okafor',
    replayed: undefined,
  });
  assert.deepEqual((await sam.get('/cashouts')).items, [body]);
});

test('a replay returns the original, whatever its body says and even on a locked day', async () => {
  const { manager, sam, dana } = await openStore();
  const body = cashoutBody(dana, 4000);
  const original = await sam.post('/cashouts', body);
  await submitAndLock(manager);

  const { clientRequestId } = body;
  const replays = [
    body,
    { ...body, amountCents: -1 },
    { ...body, type: 'voucher', voucherCode: 'nonsense' },
    { clientRequestId: clientRequestId.toUpperCase() },
  ];
  for (const replay of replays) {
    assertFields(await sam.attempt.post('/cashouts', replay), {
      status: 200,
      body: { ...original, replayed: true },
    });
  }
  await assertRefused(sam.attempt.post('/cashouts', cashoutBody(dana, 4000)), 409, 'day_locked');
  assert.equal((await sam.get('/cashouts')).items.length, 1);
});

test('someone else’s id is a conflict that reveals nothing', async () => {
  const { manager, sam, dana } = await openStore();
  const elsewhere = await openStore();
  const body = cashoutBody(dana, 4000);
  await sam.post('/cashouts', body);
  for (const other of [manager, elsewhere.manager]) {
    for (const request of [other.attempt.post('/cashouts', body), settle(other, body)]) {
      assert.deepEqual(Object.keys(await assertRefused(request, 409, 'request_conflict')), [
        'code',
        'message',
      ]);
    }
  }
  await submitAndLock(manager);
  await assertRefused(manager.attempt.post('/cashouts', body), 409, 'day_locked');
});

test('settle finds a saved cashout, and retires an id that has none, on locked days too', async () => {
  const { server, manager, sam, dana } = await openStore();
  const [saved, lost] = [cashoutBody(dana, 4000), cashoutBody(dana, 4000)];
  const cashout = await sam.post('/cashouts', saved);
  await submitAndLock(manager);

  assertFields(await settle(sam, saved), { status: 200, body: { cashout } });
  assertFields(await settle(sam, lost), { status: 200, body: { cashout: null } });
  assertFields(await settle(sam, lost), { status: 200, body: { cashout: null } });
  server.clock.set('2027-03-05T18:00Z');
  await assertRefused(sam.attempt.post('/cashouts', lost), 409, 'request_retired');
});

test('a copy of a request that a locked day refused is not paid after midnight', async () => {
  const { server, manager, sam, dana } = await openStore();
  const body = cashoutBody(dana, 4000);
  await submitAndLock(manager);
  await assertRefused(sam.attempt.post('/cashouts', body), 409, 'day_locked');
  await assertRefused(sam.attempt.post('/cashouts', body), 409, 'day_locked');

  server.clock.set('2027-03-05T05:00:01Z');
  await assertRefused(sam.attempt.post('/cashouts', body), 409, 'request_retired');
  assert.deepEqual((await sam.get('/cashouts')).items, []);
  assert.equal((await sam.pay(dana, 4000)).businessDate, '2027-03-05');
});

test('a copy of a request that found no customer is not paid once the customer is there', async () => {
  const { sam, dana } = await openStore();
  const body = cashoutBody(dana, 4000);
  await sam.delete(`/customers/${dana.id}`);
  await assertRefused(sam.attempt.post('/cashouts', body), 404, 'not_found');
  await assertRefused(sam.attempt.post('/cashouts', body), 404, 'not_found');

  await sam.post('/customers', { id: dana.id, name: dana.name, phone: dana.phone });
  await assertRefused(sam.attempt.post('/cashouts', body), 409, 'request_retired');
  assert.deepEqual((await sam.get('/cashouts')).items, []);
});

test('a voucher’s refusal retires the id, and a copy of the request is told the same cause', async () => {
  const { manager, sam, dana } = await openStore();
  const [spent, voided] = [await manager.issueVoucher(5000), await manager.issueVoucher(5000)];
  const redemption = (voucherCode) => cashoutBody(dana, undefined, { type: 'voucher', voucherCode });
  await sam.post('/cashouts', redemption(spent.code));
  await manager.post(`/vouchers/${voided.id}/void`);

  const causes = [
    [spent.code, 'already_redeemed'],
    [voided.code, 'voucher_invalid'],
    ['ZZZZZZZZZZZZ', 'voucher_invalid'],
  ];
  for (const [code, cause] of causes) {
    const body = redemption(code);
    await assertRefused(sam.attempt.post('/cashouts', body), 409, cause);
    await assertRefused(sam.attempt.post('/cashouts', body), 409, cause);
    const payable = cashoutBody(dana, 4000, { clientRequestId: body.clientRequestId });
    await assertRefused(sam.attempt.post('/cashouts', payable), 409, 'request_retired');
  }
  assert.equal((await sam.get('/cashouts')).items.length, 1);
});

test('a refused cashout saves nothing and names its cause', async () => {
  const { sam, dana } = await openStore();
  const clientRequestId = randomUUID();
  const attempt = (more) =>
    sam.attempt.post('/cashouts', cashoutBody(dana, 2000, { clientRequestId, ...more }));
  const cases = [
    [{ amountCents: 0 }, { amountCents: 'Enter an amount above zero' }],
    [{ amountCents: -5 }, { amountCents: 'An amount cannot be negative' }],
    [{ amountCents: 19.99 }, { amountCents: 'Send a whole number of cents' }],
    [{ amountCents: '2000' }, { amountCents: 'Send a number of cents' }],
    [{ amountCents: 1e9 }, { amountCents: 'The most you can enter is $9,999,999.99' }],
    [{ type: 'gift' }, { type: 'Choose a type of cashout' }],
    [{ type: 'without_proof' }, { reason: 'Give a reason' }],
    [{ type: 'without_proof', reason: ' jam  ' }, { reason: 'Give a reason of at least 5 characters' }],
    [{ type: 'without_proof', reason: 'x'.repeat(201) }, { reason: 'Use at most 200 characters' }],
    [{ clientRequestId: 'one' }, { clientRequestId: 'This is not a valid ID' }],
  ];
  for (const [more, fields] of cases)
    assert.deepEqual((await assertRefused(attempt(more), 400, 'invalid')).fields, fields);
  await assertRefused(
    sam.attempt.post('/cashouts', cashoutBody((await openStore()).dana, 2000)),
    404,
    'not_found',
  );

  assert.deepEqual((await sam.get('/cashouts')).items, []);
  assert.equal((await attempt({})).status, 201);
});

test('totals pass 2^31 cents', async () => {
  const { sam, dana } = await openStore();
  for (let paid = 0; paid < 3; paid += 1) await sam.pay(dana, 999_999_999);
  assert.equal((await sam.get('/home')).paidTodayCents, 2_999_999_997);
});
