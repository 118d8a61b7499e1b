import assert from 'node:assert/strict';
import { readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { usingDatabase } from '../db/open.js';
import { assertRefused, setUpCommands } from '../testing/commands.js';

const succeeded = async (command) => {
  const { exitCode, output } = await command;
  assert.equal(exitCode, 0, output);
  return output;
};

test('a backup taken under load restores to a store that passes check', async (t) => {
  const [live, restored] = [await setUpCommands(t), await setUpCommands(t)];
  const file = join(live.location.dataDir, 'elsewhere', 'copy.backup');
  const manager = await (await live.serve()).openStore();
  const customer = await manager.addCustomer();
  const { businessDate } = await manager.get('/home');
  await manager.put(`/days/${businessDate}/shift-report`, { startCents: 100_000 });
  const paidBefore = await manager.pay(customer, 2000);
  const unpaid = await manager.issueVoucher(123_456);

  let isBusy = true;
  const keepPaying = async () => {
    while (isBusy) {
      const { code } = await manager.issueVoucher(500);
      await manager.pay(customer, undefined, { type: 'voucher', voucherCode: code });
    }
  };
  const load = Promise.all(Array.from({ length: 4 }, keepPaying));
  await succeeded(live.run('backup', file).finally(() => (isBusy = false)));
  await load;
  assert.equal(statSync(file).mode & 0o777, 0o600);
  assert.deepEqual(readdirSync(join(file, '..')), ['copy.backup']);

  assert.match(
    await succeeded(restored.run('restore', file)),
    new RegExp(`${unpaid.code}  \\$1,234.56 .* Maple Street`),
  );
  assert.match(await succeeded(restored.run('check')), /Every total and voucher link matches/);
  const cashouts = await usingDatabase(restored.location, (db) =>
    db.selectFrom('cashouts').select('id').orderBy('seq').execute(),
  );
  assert.equal(cashouts[0].id, paidBefore.id);
  assert.ok(cashouts.length > 1);
});

test('check names a mismatch and fails', async (t) => {
  const bench = await setUpCommands(t);
  await bench.inProcess(async (server) => {
    const manager = await server.openStore();
    await manager.pay(await manager.addCustomer(), 2000);
    await manager.put('/days/2027-03-04/shift-report', { startCents: 0 });
    await server.db.updateTable('shift_reports').set({ payoutCents: 2001, finalCents: -2001 }).execute();
  });
  await assertRefused(
    bench.run('check'),
    /Payout is \$20.01, but its records give \$20.00\nFound 1 mismatch\./,
  );
});

test('neither backup nor restore overwrites unasked', async (t) => {
  const bench = await setUpCommands(t);
  const { code } = await bench.inProcess(async (server) => (await server.openStore()).issueVoucher(5000));
  const file = join(bench.location.dataDir, 'copy');
  writeFileSync(file, 'precious');
  await assertRefused(bench.run('backup', file), /exists. Choose another name, or add --force/);
  assert.equal(readFileSync(file, 'utf8'), 'precious');
  await assertRefused(bench.run('backup', bench.location.dataDir, '--force'), /is a folder. Name a file/);

  await succeeded(bench.run('backup', file, '--force'));
  await assertRefused(bench.run('restore', file), /already holds data/);
  const output = await succeeded(bench.run('restore', file, '--force', '--nothing-paid-since'));
  assert.match(output, /What it replaced is kept for 7 days/);
  assert.ok(!output.includes(code));
});

test('a mistyped data folder or database is not taken for an empty store', async (t) => {
  const bench = await setUpCommands(t);
  const commands = [['check'], ['backup', join(bench.location.dataDir, 'copy')]];
  await Promise.all(
    commands.map((args) => assertRefused(bench.run(...args), /There is no (database|store) in/)),
  );
  assert.deepEqual(readdirSync(bench.location.dataDir), []);
});
