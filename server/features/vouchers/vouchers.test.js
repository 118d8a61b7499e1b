import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { formatCode } from '#core/codes';
import { DAY_MS, MINUTE_MS } from '#core/dates';
import { cashoutBody } from '#server/testing/client.js';
import { assertFields, assertRefused, readAll, shareServer, submitAndLock } from '#server/testing/store.js';

const openStore = shareServer();

const lookUp = (member, code) => member.attempt.post('/vouchers/lookup', { code });
const redemption = (customer, voucherCode) =>
  cashoutBody(customer, undefined, { type: 'voucher', voucherCode });

test('a voucher pays its own amount once, and then says when and by whom', async () => {
  const { server, manager, sam, dana } = await openStore();
  const voucher = await manager.issueVoucher(5000);
  const typed = formatCode(voucher.code).toLowerCase().replaceAll('0', 'o').replaceAll('1', 'l');
  assertFields((await lookUp(manager, typed)).body, { amountCents: 5000, status: 'issued' });

  const body = { ...redemption(dana, typed), amountCents: 999900 };
  const cashout = await sam.post('/cashouts', body);
  assertFields(cashout, { type: 'voucher', amountCents: 5000, voucherId: voucher.id });
  assertFields(await manager.get(`/vouchers/${voucher.id}`), {
    status: 'redeemed',
    redeemedCashoutId: cashout.id,
  });
  assertFields(await sam.post('/cashouts', body), { id: cashout.id, replayed: true });

  const again = () =>
    assertRefused(sam.attempt.post('/cashouts', redemption(dana, typed)), 409, 'already_redeemed');
  assertFields(await again(), {
    message: 'Already redeemed at 1:00 PM',
    redeemedAt: '2027-03-04T18:00:00.000Z',
    amountCents: 5000,
    paidByName: 'Sam Okafor',
  });
  server.clock.advance(DAY_MS);
  await manager.post(`/cashouts/${cashout.id}/reverse`, { reason: 'Wrong customer' });
  assertFields(await again(), { message: 'Already redeemed at Mar 4, 1:00 PM', cashoutStatus: 'rejected' });
  await assertRefused(manager.attempt.post(`/vouchers/${voucher.id}/void`), 409, 'already_redeemed');
});

test('another store’s code, a void code and any other text are not valid', async () => {
  const { manager, sam, dana } = await openStore();
  const foreign = await (await openStore()).manager.issueVoucher(5000);
  const voided = await manager.issueVoucher(5000);
  const voiding = async () => (await manager.post(`/vouchers/${voided.id}/void`)).status;
  assert.deepEqual([await voiding(), await voiding()], ['void', 'void']);

  for (const code of [foreign.code, voided.code, 'ZZZZZZZZZZZZ', 'https://example.com/menu', '', '\0']) {
    for (const request of [lookUp(sam, code), sam.attempt.post('/cashouts', redemption(dana, code))]) {
      assert.deepEqual(await assertRefused(request, 409, 'voucher_invalid'), {
        code: 'voucher_invalid',
        message: 'Voucher not valid',
      });
    }
  }
  await assertRefused(manager.attempt.post(`/vouchers/${foreign.id}/void`), 404, 'not_found');
});

test('a failed redemption leaves the voucher issued', async () => {
  const { manager, sam, dana } = await openStore();
  const { code } = await manager.issueVoucher(5000);
  await assertRefused(
    sam.attempt.post('/cashouts', redemption({ id: randomUUID() }, code)),
    404,
    'not_found',
  );
  await submitAndLock(manager);
  await assertRefused(sam.attempt.post('/cashouts', redemption(dana, code)), 409, 'day_locked');
  assert.equal((await lookUp(sam, code)).body.status, 'issued');
});

test('issuing is safe to repeat, and the list adds up what is outstanding', async () => {
  const { manager, sam, dana } = await openStore();
  const body = { clientRequestId: randomUUID(), amountCents: 500, count: 100 };
  const [batch, repeat] = [
    await manager.attempt.post('/vouchers/batch', body),
    await manager.attempt.post('/vouchers/batch', body),
  ];
  assert.deepEqual([batch.status, repeat.status], [201, 200]);
  assert.deepEqual(repeat.body.items, batch.body.items);
  const codes = batch.body.items.map(({ code }) => code);
  assert.equal(new Set(codes).size, 100);
  assert.ok(codes.every((code) => /^[0-9A-HJKMNP-TV-Z]{12}$/.test(code)));

  await assertRefused(manager.attempt.post('/vouchers/batch', { ...body, count: 101 }), 400, 'invalid');
  await assertRefused((await openStore()).manager.attempt.post('/vouchers', body), 409, 'request_conflict');

  const batchPath = `/vouchers/batch/${body.clientRequestId}`;
  assert.deepEqual((await manager.get(batchPath)).items, batch.body.items);
  await assertRefused((await openStore()).manager.attempt.get(batchPath), 404, 'not_found');
  await assertRefused(sam.attempt.get(batchPath), 403, 'forbidden');

  await sam.post('/cashouts', redemption(dana, codes[0]));
  await manager.post(`/vouchers/${batch.body.items[1].id}/void`);
  assertFields(await manager.get('/vouchers'), { outstandingCount: 98, outstandingCents: 49000 });
  assert.equal((await readAll(manager, '/vouchers?status=issued')).length, 98);
  await assertRefused(sam.attempt.get('/vouchers'), 403, 'forbidden');
});

test('30 wrong codes in a minute slow that user down, by either route, but never their replay', async () => {
  const { server, manager, sam, dana } = await openStore();
  const [paid, waiting] = [await manager.issueVoucher(5000), await manager.issueVoucher(5000)];
  const saved = redemption(dana, paid.code);
  await sam.post('/cashouts', saved);
  for (let round = 0; round < 15; round += 1) {
    assert.equal((await lookUp(sam, waiting.code)).status, 200);
    await assertRefused(lookUp(sam, 'WRONG'), 409, 'voucher_invalid');
    await assertRefused(sam.attempt.post('/cashouts', redemption(dana, 'WRONG')), 409, 'voucher_invalid');
  }
  await assertRefused(lookUp(sam, waiting.code), 429, 'too_many_attempts');
  await assertRefused(
    sam.attempt.post('/cashouts', redemption(dana, waiting.code)),
    429,
    'too_many_attempts',
  );
  assert.equal((await sam.post('/cashouts', saved)).replayed, true);
  assert.equal((await lookUp(manager, waiting.code)).status, 200);
  server.clock.advance(MINUTE_MS + 1);
  assert.equal((await lookUp(sam, waiting.code)).status, 200);
});
