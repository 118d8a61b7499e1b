import assert from 'node:assert/strict';
import { test } from 'node:test';
import { shareServer, shiftForm, shiftPath, STORE_FORM, storePath } from '#server/testing/store.js';
import { checkRecords } from './service.js';

const openStore = shareServer();

test('check names each stored figure and link that disagrees with the records', async () => {
  const { server, manager, sam, dana, machines } = await openStore();
  const { db } = server;
  const cashout = await sam.pay(dana, 3000);
  const voucher = await manager.issueVoucher(5000);
  await sam.post(`${shiftPath()}/submit`, shiftForm(machines));
  await manager.post(`${storePath()}/submit`, STORE_FORM);
  assert.deepEqual(await checkRecords(db), []);

  await db.updateTable('machine_readings').set({ in1Cents: 10001 }).where('in1Cents', '=', 10000).execute();
  await db.updateTable('cashouts').set({ status: 'rejected', decision: 'reversed' }).execute();
  await db
    .updateTable('store_reports')
    .set({ totalOutCents: 3001, profitCents: -8001, finalCents: 41999 })
    .execute();
  await db.updateTable('vouchers').set({ status: 'redeemed', redeemedCashoutId: cashout.id }).execute();
  await db.updateTable('customers').set({ lastCashoutDate: null }).execute();
  assert.deepEqual(await checkRecords(db), [
    'Maple Street, 2027-03-04, shift report of Sam Okafor: machines IN is $150.00, but its records give $150.01',
    'Maple Street, 2027-03-04, shift report of Sam Okafor: Payout is $35.00, but its records give $5.00',
    'Maple Street, 2027-03-04, store report: machines OUT is $30.01, but its records give $30.00',
    `Maple Street, voucher ${voucher.id} of $50.00: it is redeemed, but no cashout matches it`,
    `Maple Street, customer ${dana.id}: the last cashout date disagrees with their cashouts`,
  ]);
});
