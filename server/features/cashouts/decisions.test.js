import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS } from '#core/dates';
import { withoutProof } from '#server/testing/client.js';
import {
  assertFields,
  assertRefused,
  shareServer,
  shiftForm,
  shiftPath,
  submitAndLock,
} from '#server/testing/store.js';

const openStore = shareServer();

const REVERSAL = { reason: 'Wrong customer' };

test('a submitted report follows approvals, new cashouts and reversals, and keeps its figures at submit', async () => {
  const { server, manager, sam, dana, machines } = await openStore();
  const paid = await sam.pay(dana, 3000);
  const pending = await sam.pay(dana, 2000, withoutProof);
  assert.equal(pending.status, 'pending_approval');
  const submitted = await sam.post(`${shiftPath()}/submit`, shiftForm(machines));
  assertFields(submitted, { payoutCents: 3500, finalCents: 30000, changedSinceSubmit: false });
  assert.equal(submitted.cashouts.pendingCents, 2000);

  const assertTotals = async (payoutCents, finalCents) =>
    assertFields(await sam.get(shiftPath()), {
      payoutCents,
      finalCents,
      status: 'submitted',
      payoutAtSubmitCents: 3500,
      finalAtSubmitCents: 30000,
      changedSinceSubmit: true,
    });
  await manager.post(`/cashouts/${pending.id}/approve`);
  await assertTotals(5500, 28000);
  await sam.pay(dana, 100, { type: 'bonus' });
  await assertTotals(5600, 27900);
  server.clock.advance(DAY_MS);
  const reversed = await manager.post(`/cashouts/${paid.id}/reverse`, REVERSAL);
  await assertTotals(2600, 30900);
  assertFields(reversed, {
    status: 'rejected',
    decision: 'reversed',
    decidedByName: 'Alex Rivera',
    decidedAt: '2027-03-05T18:00:00.000Z',
    decisionReason: 'Wrong customer',
  });

  const trail = (await manager.get('/audit?businessDate=2027-03-04')).items.slice(0, 3);
  assert.deepEqual(
    trail.map(({ action, actorId, reason }) => [action, actorId, reason]),
    [
      ['cashout_reversed', manager.id, 'Wrong customer'],
      ['cashout_approved', manager.id, null],
      ['shift_submitted', sam.id, null],
    ],
  );
});

test('approval credits the original staff member and date', async () => {
  const { server, manager, sam, dana } = await openStore();
  const pending = await sam.pay(dana, 2000, withoutProof);
  server.clock.advance(DAY_MS);
  assertFields(await manager.get('/home'), { approvalCount: 1, pendingCents: 0 });
  assertFields(await manager.post(`/cashouts/${pending.id}/approve`), {
    status: 'completed',
    selfApproved: false,
  });
  const payouts = [sam.get(shiftPath()), sam.get(shiftPath('2027-03-05')), manager.get(shiftPath())];
  assert.deepEqual(
    (await Promise.all(payouts)).map(({ payoutCents }) => payoutCents),
    [2000, 0, 0],
  );
});

test('the first decision wins, and the second manager sees who made it', async () => {
  const { manager, dana } = await openStore();
  const second = await manager.hire('Jo Marsh', 'manager');
  const own = await manager.pay(dana, 2000, withoutProof);
  assert.equal((await manager.post(`/cashouts/${own.id}/approve`)).selfApproved, true);
  const refusal = await assertRefused(
    second.attempt.post(`/cashouts/${own.id}/reject`),
    409,
    'already_decided',
  );
  assert.equal(refusal.message, 'Already approved by Alex Rivera at 1:00 PM');
});

test('only a completed cashout is reversed, once, with a reason, before the lock', async () => {
  const { manager, sam, dana } = await openStore();
  const reverse = ({ id }, body = REVERSAL) => manager.attempt.post(`/cashouts/${id}/reverse`, body);
  const [first, second] = [await sam.pay(dana, 1000), await sam.pay(dana, 1000)];
  const pending = await sam.pay(dana, 2000, withoutProof);

  await assertRefused(reverse(first, { reason: 'oops' }), 400, 'invalid');
  await assertRefused(reverse(pending), 409, 'not_completed');
  await assertRefused(manager.attempt.post(`/cashouts/${first.id}/approve`), 409, 'already_decided');
  assert.equal((await reverse(first)).status, 200);
  await assertRefused(reverse(first), 409, 'already_decided');
  await manager.post(`/cashouts/${pending.id}/reject`);
  assert.deepEqual(
    (await sam.get('/cashouts')).items.map(({ status }) => status),
    ['rejected', 'completed', 'rejected'],
  );

  await submitAndLock(manager);
  await assertRefused(reverse(second), 409, 'day_locked');
  await assertRefused(manager.attempt.post(`/cashouts/${pending.id}/approve`), 409, 'day_locked');
  assert.equal((await sam.get(`/cashouts/${second.id}`)).dayLocked, true);
});
