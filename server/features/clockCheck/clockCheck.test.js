import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS, HOUR_MS } from '#core/dates';
import { cashoutBody } from '#server/testing/client.js';
import { TEST_NOW, TEST_TODAY } from '#server/testing/server.js';
import {
  assertRefused,
  shareServer,
  shiftForm,
  shiftPath,
  STORE_FORM,
  storePath,
  submitAndLock,
} from '#server/testing/store.js';

const openStore = shareServer();

const FOUR_YEARS_MS = 1461 * DAY_MS;
const rightTime = { phoneTime: TEST_NOW };
const after = (ms) => new Date(Date.parse(TEST_NOW) + ms).toISOString();

const openAgreedStore = async () => {
  const store = await openStore();
  await store.sam.pay(store.dana, 100, rightTime);
  return store;
};

test('a cashout is refused only when the phone and the last agreed write both speak against the clock', async () => {
  const { server, sam, dana } = await openStore();
  const cases = [
    // The server's and the phone's time after the agreed write, and the answer.
    [FOUR_YEARS_MS, 0, 409],
    [-3 * DAY_MS, 0, 409],
    [2 * DAY_MS + 1, 0, 409],
    [2 * DAY_MS, 0, 201],
    [-HOUR_MS - 1, DAY_MS, 409],
    [-HOUR_MS, DAY_MS, 201],
    [0, FOUR_YEARS_MS, 201],
    [9 * DAY_MS, 9 * DAY_MS - HOUR_MS, 201],
    [9 * DAY_MS, 9 * DAY_MS + HOUR_MS + 1, 409],
    [FOUR_YEARS_MS, null, 201],
  ];
  for (const [serverMs, phoneMs, status] of cases) {
    server.clock.set(TEST_NOW);
    await sam.pay(dana, 100, rightTime);
    server.clock.set(after(serverMs));
    const phoneTime = phoneMs === null ? undefined : after(phoneMs);
    const reply = await sam.attempt.post('/cashouts', cashoutBody(dana, 100, { phoneTime }));
    assert.equal(reply.status, status, `server ${serverMs}, phone ${phoneMs}`);
  }
});

test('only this store’s writes whose phone agreed are witnesses', async () => {
  await openAgreedStore();
  const { server, sam, dana } = await openStore();
  await sam.pay(dana, 100);
  await sam.pay(dana, 100, { phoneTime: after(DAY_MS) });
  server.clock.advance(FOUR_YEARS_MS);
  assert.equal((await sam.pay(dana, 100, rightTime)).businessDate, '2031-03-04');
});

test('the refusal gives both times, and spends nothing but the attempt', async () => {
  const { server, manager, sam, dana } = await openAgreedStore();
  const voucherCode = (await manager.issueVoucher(5000)).code;
  const redemption = cashoutBody(dana, undefined, { type: 'voucher', voucherCode, ...rightTime });
  server.clock.advance(FOUR_YEARS_MS);
  assert.deepEqual(await assertRefused(sam.attempt.post('/cashouts', redemption), 409, 'clock_wrong'), {
    code: 'clock_wrong',
    message:
      'The server’s clock is wrong. It says Mar 4, 2031, 1:00 PM, but this phone says Mar 4, 2027, 1:00 PM. ' +
      'Tell whoever runs the server',
    serverTime: '2031-03-04T18:00:00.000Z',
    phoneTime: TEST_NOW,
  });

  server.clock.set(TEST_NOW);
  await assertRefused(sam.attempt.post('/cashouts', redemption), 409, 'request_retired');
  const paid = await sam.pay(dana, undefined, { type: 'voucher', voucherCode, ...rightTime });
  assert.equal(paid.businessDate, TEST_TODAY);
});

test('a replay and a locked day are answered before the clock is questioned', async () => {
  const { server, manager, sam, dana } = await openStore();
  const body = cashoutBody(dana, 100, rightTime);
  await sam.post('/cashouts', body);
  server.clock.advance(-2 * HOUR_MS);
  assert.equal((await sam.post('/cashouts', body)).replayed, true);
  await submitAndLock(manager);
  await assertRefused(sam.attempt.post('/cashouts', cashoutBody(dana, 100, rightTime)), 409, 'day_locked');
});

test('both submits and the lock are refused while the clock is wrong, and pass once it is right', async () => {
  const { server, manager, machines } = await openAgreedStore();
  const send = async (path, form) => {
    for (const jumpMs of [FOUR_YEARS_MS, -3 * DAY_MS]) {
      server.clock.set(after(jumpMs));
      await assertRefused(manager.attempt.post(path, { ...form, ...rightTime }), 409, 'clock_wrong');
    }
    server.clock.set(TEST_NOW);
    return manager.post(path, { ...form, ...rightTime });
  };
  assert.equal((await send(`${shiftPath()}/submit`, shiftForm(machines))).status, 'submitted');
  const { version } = await send(`${storePath()}/submit`, STORE_FORM);
  assert.equal(
    (await send(`/days/${TEST_TODAY}/lock`, { version, reason: 'Sam went home' })).status,
    'locked',
  );
});

test('with the clock days back, today’s drafts blame the clock and not their date', async () => {
  const { server, manager } = await openAgreedStore();
  const expectRefusals = async (date, status, code) => {
    for (const path of [`/days/${date}/shift-report`, `/days/${date}/store-report`]) {
      await assertRefused(manager.attempt.get(path), status, code);
      await assertRefused(manager.attempt.put(path, { bonusCents: 100 }), status, code);
    }
  };
  server.clock.set(after(-3 * DAY_MS));
  await expectRefusals(TEST_TODAY, 409, 'clock_wrong');
  for (const pauseMs of [9 * DAY_MS, 0]) {
    server.clock.set(after(pauseMs));
    await expectRefusals('2027-04-01', 400, 'invalid');
  }
});

test('a phone’s time may have an offset, and must be a time', async () => {
  const { sam, dana } = await openStore();
  await sam.pay(dana, 100, { phoneTime: '2027-03-04T13:00:00-05:00' });
  const body = cashoutBody(dana, 100, { phoneTime: 'noon' });
  const { fields } = await assertRefused(sam.attempt.post('/cashouts', body), 400, 'invalid');
  assert.deepEqual(Object.keys(fields), ['phoneTime']);
});
