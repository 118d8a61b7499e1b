import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { formatCode } from '#core/codes';
import { DAY_MS } from '#core/dates';
import { cashoutBody } from '#server/testing/client.js';
import { assertFields, readAll, shareServer } from '#server/testing/store.js';

const openStore = shareServer();

const issueBatch = async (manager, count, amountCents = 2000) =>
  (await manager.post('/vouchers/batch', { clientRequestId: randomUUID(), amountCents, count })).items;
const redeem = (member, customer, { code }) =>
  member.attempt.post('/cashouts', cashoutBody(customer, undefined, { type: 'voucher', voucherCode: code }));
const codesOf = (vouchers) => vouchers.map(({ code }) => code);

const search = async (manager, code, cursor) => {
  const { items, nextCursor } = await manager.post('/vouchers/search', { code, cursor });
  return [...codesOf(items), ...(nextCursor ? await search(manager, code, nextCursor) : [])];
};

test('any part of a code finds its vouchers, however it is typed, in this store only', async () => {
  const { manager } = await openStore();
  const codes = [];
  for (let batch = 0; batch < 3; batch += 1) codes.push(...codesOf(await issueBatch(manager, 100)));
  const holding = (part) => codes.filter((code) => code.includes(part)).reverse();

  const [code] = codes;
  for (const part of [code, code.slice(0, 4), code.slice(3, 9), code.slice(-3), code[5]])
    assert.deepEqual(await search(manager, part), holding(part));
  assert.deepEqual(await search(manager, ` ${formatCode(code).toLowerCase().replace(' ', '-')} `), [code]);
  assert.deepEqual(await search(manager, 'o'), holding('0'));
  assert.deepEqual(await search(manager, 'l'), holding('1'));
  for (const text of ['', '%', '_', "'", `${code}0`]) assert.deepEqual(await search(manager, text), []);
  assert.deepEqual(await search((await openStore()).manager, code), []);
});

test('batches are listed once each, newest first, with who issued them, when, and what is left', async () => {
  const { server, manager, sam, dana } = await openStore();
  const [paid, voided, live] = await issueBatch(manager, 60);
  await redeem(sam, dana, paid);
  await manager.post(`/vouchers/${voided.id}/void`);
  server.clock.advance(DAY_MS);
  const single = await (await manager.hire('Noor Haddad', 'manager')).issueVoucher(500);

  const all = await manager.get('/vouchers/batches');
  assertFields(all, { outstandingCount: 59, outstandingCents: 116_500, nextCursor: null });
  assert.deepEqual(
    all.items.map(({ id, count, counts, voucher }) => [
      id,
      count,
      counts,
      voucher.issuedByName,
      voucher.issuedAtLabel,
    ]),
    [
      [single.clientRequestId, 1, { issued: 1, redeemed: 0, void: 0 }, 'Noor Haddad', '1:00 PM'],
      [paid.clientRequestId, 60, { issued: 58, redeemed: 1, void: 1 }, manager.displayName, 'Mar 4, 1:00 PM'],
    ],
  );
  const leadsOf = async (status) =>
    (await manager.get(`/vouchers/batches?status=${status}`)).items.map(({ voucher }) => voucher.id);
  assert.deepEqual(await leadsOf('issued'), [single.id, live.id]);
  assert.deepEqual(await leadsOf('void'), [voided.id]);
});

test('pages of batches neither skip nor repeat one', async () => {
  const { manager } = await openStore();
  assert.deepEqual((await manager.get('/vouchers/batches')).items, []);
  const ids = [];
  for (let batch = 0; batch < 52; batch += 1) ids.unshift((await issueBatch(manager, 2))[0].clientRequestId);
  for (const path of ['/vouchers/batches', '/vouchers/batches?status=issued'])
    assert.deepEqual(
      (await readAll(manager, path)).map(({ id }) => id),
      ids,
    );
});

test('voiding a batch voids all that staff did not redeem first, and is safe to repeat', async () => {
  const { manager, sam, dana } = await openStore();
  const other = await manager.issueVoucher(500);
  const [paid, raced] = await issueBatch(manager, 10);
  await redeem(sam, dana, paid);
  const voidAll = () => manager.post(`/vouchers/batch/${paid.clientRequestId}/void`);

  const [race, { voidedCount, items }] = await Promise.all([redeem(sam, dana, raced), voidAll()]);
  const wasPaid = race.status === 201;
  assert.equal(voidedCount, wasPaid ? 8 : 9);
  assert.deepEqual(
    items.map(({ status }) => status),
    ['redeemed', wasPaid ? 'redeemed' : 'void', ...Array(8).fill('void')],
  );
  assert.equal((await voidAll()).voidedCount, 0);
  const trail = await readAll(manager, '/audit');
  assert.equal(trail.filter(({ action }) => action === 'voucher_voided').length, voidedCount);
  assert.deepEqual(codesOf((await manager.get('/vouchers?status=issued')).items), [other.code]);
});
