import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { setTimeout } from 'node:timers/promises';
import { parse } from 'csv-parse/sync';
import { formatReceiptId } from '#core/codes';
import { writeInStore } from '#server/db/transactions.js';
import {
  assertFields,
  assertRefused,
  shareServer,
  shiftPath,
  storePath,
  submitAndLock,
} from '#server/testing/store.js';
import { checkRecords } from '../check/service.js';
import { updateStore } from '../stores/queries.js';

const openStore = shareServer();

const [MARCH_4, MARCH_5, MARCH_6] = ['2027-03-04', '2027-03-05', '2027-03-06'];
const HALF_PAST_TWO = '2027-03-05T02:30-05:00';

const todayFor = async (member) => (await member.get('/home')).businessDate;

test('with 6, a cashout at 2:30 AM on March 5 belongs to March 4, and one at 6:00 AM to March 5', async () => {
  const { server, manager, sam, dana } = await openStore();
  await manager.patch('/settings', { dayEndsAtHour: 6 });
  server.clock.set(HALF_PAST_TWO);
  const late = await sam.pay(dana, 4000);
  assertFields(late, { businessDate: MARCH_4, localDate: MARCH_5, localTime: '2:30 AM' });
  assertFields(await sam.get('/home'), {
    businessDate: MARCH_4,
    paidTodayCents: 4000,
    minutesLeftToday: 210,
    unfinishedShifts: [],
  });
  assertFields(await manager.get(storePath()), { minutesLeftToday: 210, localDate: MARCH_5 });
  await assertRefused(sam.attempt.get(shiftPath(MARCH_5)), 400, 'invalid');

  server.clock.set('2027-03-05T05:59:59.999-05:00');
  assert.equal((await sam.pay(dana, 1)).businessDate, MARCH_4);
  server.clock.advance(1);
  assert.equal((await sam.pay(dana, 2)).businessDate, MARCH_5);
  assertFields(await sam.get(shiftPath()), { payoutCents: 4001, paidAfterMidnightCents: 2 });

  await manager.patch('/settings', { dayEndsAtHour: 0, timezone: 'Pacific/Honolulu' });
  assertFields(await sam.get(`/cashouts/${late.id}`), {
    businessDate: MARCH_4,
    localDate: MARCH_5,
    localTime: '2:30 AM',
  });
  const [row] = parse(await manager.get(`/exports/cashouts.csv?from=${MARCH_4}&to=${MARCH_4}`), {
    columns: true,
  });
  assertFields(row, { Date: MARCH_4, Time: '2:30 AM', 'Calendar date': MARCH_5 });
  assert.deepEqual(await checkRecords(server.db), []);
});

test('check names a cashout that no day’s end could have left on the date before', async () => {
  const { server, sam, dana } = await openStore();
  const { id } = await sam.pay(dana, 100);
  const { seq, ...row } = await server.db
    .selectFrom('cashouts')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirst();
  const copyId = randomUUID();
  await server.db
    .insertInto('cashout_requests')
    .values({ id: copyId, storeId: row.storeId, staffId: sam.id })
    .execute();
  await server.db
    .insertInto('cashouts')
    .values({ ...row, id: copyId, clientRequestId: copyId, businessDate: '2027-03-03' })
    .execute();
  assert.deepEqual(await checkRecords(server.db), [
    `Maple Street, 2027-03-03, cashout ${formatReceiptId(copyId)}: it was saved after the latest hour at which that day could end`,
  ]);
});

const REASONS_TO_STAY = {
  'yesterday is locked': ({ manager }) => submitAndLock(manager, MARCH_4),
  'today has a cashout': ({ sam, dana }) => sam.pay(dana, 100),
  'today has a shift report': ({ sam }) => sam.put(shiftPath(MARCH_5), { startCents: 0 }),
  'today has a store report': ({ manager }) => manager.put(storePath(MARCH_5), { laborCents: 0 }),
};

for (const [reason, bringAbout] of Object.entries(REASONS_TO_STAY)) {
  test(`where ${reason}, today stays put until a new hour or timezone passes it`, async () => {
    const changes = [
      [{ dayEndsAtHour: 6 }, 27.5],
      [{ timezone: 'America/Los_Angeles' }, 24.5],
    ];
    for (const [change, hoursLeft] of changes) {
      const store = await openStore();
      const { server, manager, sam, dana } = store;
      server.clock.set(HALF_PAST_TWO);
      await bringAbout(store);
      await manager.patch('/settings', change);
      await manager.patch('/settings', { toleranceCents: 500 });
      assertFields(await sam.get('/home'), { businessDate: MARCH_5, minutesLeftToday: hoursLeft * 60 });
      assert.equal((await sam.pay(dana, 100)).businessDate, MARCH_5);
      server.clock.advance(hoursLeft * 3_600_000 - 1);
      assert.equal(await todayFor(sam), MARCH_5);
      server.clock.advance(1);
      assert.equal(await todayFor(sam), MARCH_6);
    }
  });
}

test('with nothing but a blank draft on it, today moves back, and forward again', async () => {
  const { server, manager, sam } = await openStore();
  server.clock.set(HALF_PAST_TWO);
  for (const startCents of [1, null]) await sam.put(shiftPath(MARCH_5), { startCents });
  await manager.patch('/settings', { dayEndsAtHour: 6 });
  assert.equal(await todayFor(sam), MARCH_4);
  await assertRefused(sam.attempt.put(shiftPath(MARCH_5), { startCents: 1 }), 400, 'invalid');
  await manager.patch('/settings', { dayEndsAtHour: 2 });
  assert.equal(await todayFor(sam), MARCH_5);
});

test('a cashout that waited behind a change of the hour is dated by the new hour', async () => {
  const { server, manager, sam, dana } = await openStore();
  server.clock.set(HALF_PAST_TWO);
  assert.equal(await todayFor(sam), MARCH_5);
  let paying;
  await writeInStore({ db: server.db, clock: server.clock, storeId: manager.storeId }, async (scope) => {
    paying = sam.pay(dana, 100);
    await setTimeout(200);
    await updateStore(scope, { dayEndsAtHour: 6 });
  });
  assert.equal((await paying).businessDate, MARCH_4);
});
