import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { assertRefused, shareServer } from '#server/testing/store.js';

const openStore = shareServer();

const newOrder = () => ({ clientRequestId: randomUUID(), amountCents: 2000, count: 10 });
const settle = (member, { clientRequestId }) => member.attempt.post('/vouchers/settle', { clientRequestId });
const outstandingCount = async (manager) => (await manager.get('/vouchers')).outstandingCount;

test('settling gives the vouchers of an order that arrived, however often it is asked', async () => {
  const { manager } = await openStore();
  const order = newOrder();
  const batch = await manager.post('/vouchers/batch', order);
  assert.deepEqual((await settle(manager, order)).body, { batch });
  assert.deepEqual((await settle(manager, order)).body, { batch });
  assert.equal(await outstandingCount(manager), 10);
});

test('settling retires an order that has not arrived, so that it never issues', async () => {
  const { manager } = await openStore();
  const order = newOrder();
  assert.deepEqual((await settle(manager, order)).body, { batch: null });
  for (const path of ['/vouchers/batch', '/vouchers'])
    await assertRefused(manager.attempt.post(path, order), 409, 'request_retired');
  assert.deepEqual((await settle(manager, order)).body, { batch: null });
  assert.equal(await outstandingCount(manager), 0);
});

test('an order and its settle that race agree on the outcome', async () => {
  const { manager } = await openStore();
  let foundCount = 0;
  for (let round = 0; round < 10; round += 1) {
    const order = newOrder();
    const calls = [() => settle(manager, order), () => manager.attempt.post('/vouchers/batch', order)];
    const replies = await Promise.all((round % 2 ? calls.reverse() : calls).map((call) => call()));
    foundCount += replies[round % 2].body.batch?.items.length ?? 0;
  }
  assert.equal(await outstandingCount(manager), foundCount);
});

test('an id that is someone else’s, or a cashout’s, is a conflict and reveals nothing', async () => {
  const { manager, dana } = await openStore();
  const stranger = (await openStore()).manager;
  const [issued, retired] = [newOrder(), newOrder()];
  await stranger.post('/vouchers/batch', issued);
  await settle(stranger, retired);
  const { clientRequestId } = await manager.pay(dana, 500);

  for (const order of [issued, retired, { ...newOrder(), clientRequestId }]) {
    await assertRefused(settle(manager, order), 409, 'request_conflict');
    await assertRefused(manager.attempt.post('/vouchers/batch', order), 409, 'request_conflict');
  }
});
