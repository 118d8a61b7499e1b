import assert from 'node:assert/strict';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import Database from 'better-sqlite3';
import { DAY_MS } from '#core/dates';
import { sqliteFileIn } from '#server/db/sqlite.js';
import {
  dumpDatabase,
  outcomeOf,
  postAuth,
  putPhoto,
  readMe,
  signIn,
  TINY_PNG,
} from '#server/testing/accounts.js';
import { cashoutBody } from '#server/testing/client.js';
import { sqliteOnly } from '#server/testing/database.js';
import { startTestServer } from '#server/testing/server.js';
import { writeBackup } from './backup.js';
import { deleteCredentials } from './queries.js';
import { restoreBackup } from './restore.js';

const YESTERDAY = '/days/2027-03-03';

const openStore = async (t) => {
  const server = await startTestServer();
  t.after(server.close);
  const file = join(server.dataDir, 'copy');
  const manager = await server.openStore();
  const restore = async (options, from = file) => {
    await server.stop();
    return restoreBackup(server, from, { force: true, clock: server.clock, ...options }).finally(
      server.start,
    );
  };
  return { server, manager, file, restore, backUp: () => writeBackup(server, file) };
};

const redeem = (member, customer, { code }) =>
  member.attempt.post('/cashouts', cashoutBody(customer, undefined, { type: 'voucher', voucherCode: code }));

test('a restore brings back every row, and the locks, search and numbering still work', async (t) => {
  const { server, manager, backUp, restore } = await openStore(t);
  const customer = await manager.addCustomer('María López');
  await putPhoto(server, manager, TINY_PNG);
  const [machine] = await manager.addMachines(1);
  const figures = { in1Cents: 999_999_999, in2Cents: 999_999_999, out1Cents: 1, out2Cents: 0 };
  await manager.post(`${YESTERDAY}/shift-report/submit`, {
    startCents: 999_999_999,
    readings: [{ machineId: machine.id, ...figures }],
  });
  const { version } = await manager.post(`${YESTERDAY}/store-report/submit`, { bankStartCents: 0 });
  await manager.post(`${YESTERDAY}/lock`, { version });
  await manager.post('/vouchers/batch', { clientRequestId: machine.id, amountCents: 500, count: 100 });
  const voucher = await manager.issueVoucher(5000);
  await manager.pay(customer, 2000);

  await deleteCredentials(server);
  const records = async () => (await dumpDatabase(server.db)).match(/{.*?}/g).sort();
  const before = await records();
  await backUp();
  await manager.addCustomer('Added Later');
  const { voided, mismatches } = await restore({ nothingPaidSince: true });
  assert.deepEqual([voided, mismatches], [[], []]);
  assert.deepEqual(await records(), before);

  assert.equal((await manager.get('/customers?q=lopez')).items[0].id, customer.id);
  assert.equal((await redeem(manager, customer, voucher)).status, 201);
  await assert.rejects(server.db.deleteFrom('day_locks').execute(), /day_locks_never_deleted/);
});

test('a voucher paid after the backup cannot be paid again after the restore', async (t) => {
  const { manager, backUp, restore } = await openStore(t);
  const customer = await manager.addCustomer();
  const [paidBefore, paidAfter] = [await manager.issueVoucher(1000), await manager.issueVoucher(5000)];
  await redeem(manager, customer, paidBefore);
  await backUp();
  await redeem(manager, customer, paidAfter);

  const { voided } = await restore();
  assert.deepEqual(
    voided.map(({ code, amountCents }) => [code, amountCents]),
    [[paidAfter.code, 5000]],
  );
  assert.deepEqual(outcomeOf(await redeem(manager, customer, paidAfter)), [409, 'voucher_invalid']);
  assert.deepEqual(outcomeOf(await redeem(manager, customer, paidBefore)), [409, 'already_redeemed']);
  const [{ action, subjectId }] = (await manager.get('/audit')).items;
  assert.deepEqual([action, subjectId], ['voucher_voided', paidAfter.id]);
});

test('a restore ends sessions and invitations, and undoes no erasure or request for one', async (t) => {
  const { server, manager, backUp, restore } = await openStore(t);
  const [erased, asking] = [await manager.hire('Sam Lee'), await manager.hire('Jo Park')];
  const { code } = await manager.post('/invites', { email: 'new@example.com', role: 'staff' });
  await backUp();
  for (const person of [erased, asking]) await person.call('POST', '/me/deletion-request');
  await manager.post(`/staff/${erased.id}/erase`);

  await restore();
  assert.equal((await readMe(server, manager.session)).status, 401);
  assert.equal((await postAuth(server, 'refresh', manager.session)).status, 401);
  assert.equal((await postAuth(server, 'lookup-invite', { code })).status, 400);
  assert.equal((await signIn(server, erased)).status, 401);
  assert.equal((await signIn(server, asking)).body.user.deletionDueDate, '2027-03-25');
});

test('what a restore replaced can itself be restored', async (t) => {
  const { manager, backUp, restore, server } = await openStore(t);
  await backUp();
  await manager.pay(await manager.addCustomer(), 2000);
  const { replacedFile } = await restore();
  assert.equal((await manager.get('/home')).paidTodayCents, 0);
  server.clock.advance(1);
  await restore({}, replacedFile);
  assert.equal((await manager.get('/home')).paidTodayCents, 2000);
});

test('what a restore replaced holds nobody whose erasure is overdue', async (t) => {
  const { manager, backUp, restore, server } = await openStore(t);
  await backUp();
  await (await manager.hire('Zelda Quixote')).call('POST', '/me/deletion-request');
  server.clock.advance(26 * DAY_MS);
  const bytes = readFileSync((await restore()).replacedFile, 'latin1');
  assert.match(bytes, /Alex Rivera/);
  assert.doesNotMatch(bytes, /zelda|quixote/i);
});

test('a file that is damaged, foreign or from a newer release changes nothing', async (t) => {
  const { server, manager, file, backUp, restore } = await openStore(t);
  await backUp();
  const good = readFileSync(file);
  const middle = Math.floor(good.length / 2);
  const scrambled = Buffer.from(good).fill(0xff, middle, middle + 16_384);
  for (const bytes of ['', 'name,phone\n', good.subarray(0, middle), scrambled]) {
    writeFileSync(file, bytes);
    await assert.rejects(restore(), /is damaged or is not a store-staff backup/);
  }
  writeFileSync(file, good);
  new Database(file).exec("insert into kysely_migration values ('999-future', '2999-01-01')").close();
  await assert.rejects(restore(), /newer release/);
  await assert.rejects(restore({}, `${file}-typo`), /There is no file/);
  assert.equal((await readMe(server, manager.session)).status, 200);
});

test('a restore under a running server is refused', async (t) => {
  const { server, manager, file, backUp } = await openStore(t);
  await backUp();
  await assert.rejects(
    restoreBackup(server, file, { force: true, clock: server.clock }),
    /A server is using/,
  );
  assert.equal((await manager.attempt.post('/customers', { name: 'Dana', phone: '5552013344' })).status, 201);
});

test('a database too damaged to read is replaced only when asked, and is kept', sqliteOnly, async (t) => {
  const { server, manager, file, backUp } = await openStore(t);
  await backUp();
  await server.stop();
  writeFileSync(sqliteFileIn(server.dataDir), 'not a database any more');
  await assert.rejects(restoreBackup(server, file, { clock: server.clock }), /already holds data/);
  const { replacedFile } = await restoreBackup(server, file, { force: true, clock: server.clock });
  await server.start();
  assert.ok(existsSync(replacedFile));
  assert.equal((await signIn(server, manager)).status, 200);
});
