// Writes that no service makes, sent straight to the database, which must refuse them by itself.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { sql } from 'kysely';
import { shareServer, shiftForm, shiftPath, submitAndLock } from '../testing/store.js';
import { dialectOf } from './prepared.js';

const openStore = shareServer();

const copyCashout = async (db, id, changes, retiredAt = null) => {
  const { seq, ...row } = await db.selectFrom('cashouts').selectAll().where('id', '=', id).executeTakeFirst();
  const request = { id: randomUUID(), storeId: row.storeId, staffId: row.staffId, retiredAt };
  await db.insertInto('cashout_requests').values(request).execute();
  return db
    .insertInto('cashouts')
    .values({ ...row, id: randomUUID(), clientRequestId: request.id, ...changes })
    .execute();
};

test('a voucher, a request id and a cashout cannot be used twice or rewritten', async () => {
  const {
    server: { db },
    manager,
    sam,
    dana,
  } = await openStore();
  const voucher = await manager.issueVoucher(5000);
  const redeemed = await sam.pay(dana, undefined, { type: 'voucher', voucherCode: voucher.code });
  const { id, clientRequestId } = await sam.pay(dana, 100);
  const other = await manager.issueVoucher(700);

  await assert.rejects(copyCashout(db, redeemed.id, {}), /unique/i);
  await assert.rejects(copyCashout(db, redeemed.id, { voucherId: other.id }), /foreign key/i);
  await assert.rejects(copyCashout(db, id, { clientRequestId }), /unique/i);
  await assert.rejects(copyCashout(db, id, {}, '2027-03-04T18:00:00.000Z'), /retired_request_never_paid/);
  await assert.rejects(copyCashout(db, id, { amountCents: 0 }), /check/i);
  await assert.rejects(copyCashout(db, id, { customerId: (await openStore()).dana.id }), /foreign key/i);
  await assert.rejects(sql`update cashouts set "amountCents" = 1`.execute(db), /cashouts_never_edited/);
  await assert.rejects(sql`delete from cashouts`.execute(db), /cashouts_never_deleted/);
  await assert.rejects(
    sql`update vouchers set status = 'issued', "redeemedCashoutId" = null`.execute(db),
    /spent_voucher/,
  );
  await assert.rejects(sql`update audit_events set reason = 'x'`.execute(db), /audit_events_never_changed/);
});

test('a locked day cannot be changed or unlocked', async () => {
  const {
    server: { db },
    manager,
    sam,
    dana,
    machines,
  } = await openStore();
  const { id } = await sam.pay(dana, 100);
  await sam.post(`${shiftPath()}/submit`, shiftForm(machines));
  await submitAndLock(manager);

  await assert.rejects(copyCashout(db, id, {}), /locked_day/);
  const statements = [
    `update cashouts set status = 'rejected', decision = 'reversed'`,
    `update shift_reports set status = 'submitted'`,
    'update shift_reports set "startCents" = "startCents" + 1, "finalCents" = "finalCents" + 1',
    'update store_reports set "bankStartCents" = "bankStartCents" + 1, "finalCents" = "finalCents" + 1',
    'update machine_readings set "in1Cents" = 1',
    'delete from machine_readings',
    'delete from day_locks',
  ];
  for (const statement of statements) await assert.rejects(sql.raw(statement).execute(db), /lock/, statement);
});

test('every commit waits for the disk', async () => {
  const { db } = (await openStore()).server;
  const [query, expected] =
    dialectOf(db) === 'sqlite'
      ? ['pragma synchronous', { synchronous: 2 }]
      : ['show synchronous_commit', { synchronous_commit: 'on' }];
  assert.deepEqual((await sql.raw(query).execute(db)).rows, [expected]);
});
