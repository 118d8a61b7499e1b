import assert from 'node:assert/strict';
import { readFileSync, rmSync, writeFileSync } from 'node:fs';
import { test } from 'node:test';
import { DAY_MS, HOUR_MS } from '#core/dates';
import { sqliteFileIn } from '#server/db/sqlite.js';
import { filesUnder, mailTo, postAuth, signIn } from '#server/testing/accounts.js';
import { sqliteOnly } from '#server/testing/database.js';
import { mockFreeSpace } from '#server/testing/disk.js';
import { startTestServer } from '#server/testing/server.js';
import { backupsOf, listBackups } from '../backups/backup.js';
import { restoreBackup } from '../backups/restore.js';
import { runHousekeeping } from './service.js';

const start = async (t) => {
  const server = await startTestServer();
  t.after(server.close);
  const errors = [];
  const tidyAfter = (ms) => {
    server.clock.advance(ms);
    return runHousekeeping(server.app.context, { error: (_, message) => errors.push(message) });
  };
  const backupDays = async () => (await listBackups(server.dataDir)).map(({ madeAt }) => madeAt.slice(8, 10));
  return { server, errors, tidyAfter, backupDays };
};

test('outbox mail lasts 7 days, and expired tokens, codes and counters are deleted', async (t) => {
  const { server, errors, tidyAfter } = await start(t);
  const manager = await server.openStore();
  await manager.post('/invites', { email: 'sam@example.com', role: 'staff' });
  await postAuth(server, 'forgot-password', { email: manager.email });

  await tidyAfter(7 * DAY_MS - 1);
  assert.equal(mailTo(server, manager).length, 1);
  await tidyAfter(1);
  assert.equal(mailTo(server, manager).length, 0);

  await tidyAfter(23 * DAY_MS);
  for (const table of ['token_pairs', 'invitations', 'password_resets', 'throttles'])
    assert.deepEqual(await server.db.selectFrom(table).selectAll().execute(), [], table);
  assert.deepEqual(errors, []);
});

test('tokens, codes and counters made while the clock was years ahead do not last for years', async (t) => {
  const { server, tidyAfter } = await start(t);
  server.clock.advance(1000 * DAY_MS);
  await postAuth(server, 'forgot-password', { email: (await server.openStore()).email });
  await tidyAfter(-1000 * DAY_MS);
  for (const table of ['token_pairs', 'password_resets', 'throttles'])
    assert.deepEqual(await server.db.selectFrom(table).selectAll().execute(), [], table);
});

test('one backup is made each day after set-up, and the last 7 are kept', sqliteOnly, async (t) => {
  const { server, errors, tidyAfter, backupDays } = await start(t);
  await tidyAfter(0);
  assert.deepEqual(await backupDays(), []);

  await server.openStore();
  await tidyAfter(0);
  await tidyAfter(23 * HOUR_MS);
  assert.deepEqual(await backupDays(), ['04']);
  await tidyAfter(HOUR_MS);
  for (let day = 6; day <= 11; day += 1) await tidyAfter(DAY_MS);
  assert.deepEqual(await backupDays(), ['05', '06', '07', '08', '09', '10', '11']);
  assert.deepEqual(errors, []);
});

test('once the database is lost, its last backup is not rotated away', sqliteOnly, async (t) => {
  const { server, errors, tidyAfter, backupDays } = await start(t);
  await server.openStore();
  await tidyAfter(0);
  rmSync(sqliteFileIn(server.dataDir));
  await tidyAfter(8 * DAY_MS);
  assert.deepEqual(await backupDays(), ['04']);
  assert.ok(errors.includes('The daily backup failed: The database file was deleted or replaced'));
});

const backupBytes = ({ dataDir }) =>
  filesUnder(backupsOf(dataDir))
    .map((file) => readFileSync(file, 'latin1'))
    .join();

test(
  'while backups fail, managers and the health check say so, and staff are not bothered',
  sqliteOnly,
  async (t) => {
    const { server, errors, tidyAfter } = await start(t);
    const manager = await server.openStore();
    const staff = await manager.hire('Sam Lee');
    const warnings = async () =>
      [await manager.get('/home'), (await server.call('GET', '/health')).body, await staff.get('/home')].map(
        ({ backupFailing }) => backupFailing,
      );
    const makeRoom = mockFreeSpace(t, 4096);
    await tidyAfter(0);
    assert.deepEqual(await warnings(), [true, true, undefined]);
    assert.deepEqual(errors, [
      'The daily backup failed: The disk is nearly full, so the daily backup was skipped',
    ]);
    makeRoom();
    await tidyAfter(0);
    assert.deepEqual(await warnings(), [undefined, undefined, undefined]);
  },
);

test(
  'while backups fail, the last ones stay, lose whoever is erased, and still restore',
  sqliteOnly,
  async (t) => {
    const { server, tidyAfter, backupDays } = await start(t);
    const manager = await server.openStore();
    const [leaver, stayer] = [await manager.hire('Zelda Quixote'), await manager.hire('Sam Lee')];
    await leaver.pay(await leaver.addCustomer(), 2000);
    await stayer.call('POST', '/me/deletion-request');
    await tidyAfter(0);
    await tidyAfter(DAY_MS);
    mockFreeSpace(t, 4096);
    await stayer.call('DELETE', '/me/deletion-request');
    await leaver.call('POST', '/me/deletion-request');

    await tidyAfter(20 * DAY_MS);
    assert.deepEqual(await backupDays(), ['04', '05']);
    assert.match(backupBytes(server), /Zelda Quixote/);
    await tidyAfter(DAY_MS);
    assert.doesNotMatch(backupBytes(server), /zelda|quixote/i);

    const [, kept, ...strays] = filesUnder(backupsOf(server.dataDir)).sort();
    assert.deepEqual(strays, []);
    await server.stop();
    rmSync(sqliteFileIn(server.dataDir));
    assert.deepEqual((await restoreBackup(server, kept, { clock: server.clock })).mismatches, []);
    await server.start();
    assert.equal((await signIn(server, stayer)).status, 200);
    const [{ staffName, amountCents }] = (await manager.get('/cashouts?date=2027-03-04')).items;
    assert.deepEqual([staffName, amountCents], ['Former staff 1', 2000]);
  },
);

test('with the database lost, a request in the last backup still falls due there', sqliteOnly, async (t) => {
  const { server, tidyAfter } = await start(t);
  await (await (await server.openStore()).hire('Zelda Quixote')).call('POST', '/me/deletion-request');
  await tidyAfter(0);
  rmSync(sqliteFileIn(server.dataDir));
  await tidyAfter(21 * DAY_MS);
  assert.match(backupBytes(server), /Alex Rivera/);
  assert.doesNotMatch(backupBytes(server), /zelda|quixote/i);
});

for (const [jump, days] of Object.entries({ 'years ahead': 1471, 'years back': -1451, 'days back': -3 })) {
  test(
    `backups outlast a clock that jumps ${jump}, and rotate again once it is right`,
    sqliteOnly,
    async (t) => {
      const { server, errors, tidyAfter, backupDays } = await start(t);
      await server.openStore();
      for (let day = 5; day <= 11; day += 1) await tidyAfter(DAY_MS);

      await tidyAfter(days * DAY_MS);
      const kept = await backupDays();
      assert.equal(kept.length, 7);
      for (const day of ['06', '07', '08', '09', '10', '11']) assert.ok(kept.includes(day), day);

      await tidyAfter((1 - days) * DAY_MS);
      assert.deepEqual(await backupDays(), ['06', '07', '08', '09', '10', '11', '12']);
      assert.deepEqual(errors, []);
    },
  );
}

test('a damaged backup does not keep an erased person in the others', sqliteOnly, async (t) => {
  const { server, errors, tidyAfter } = await start(t);
  await (await (await server.openStore()).hire('Zelda Quixote')).call('POST', '/me/deletion-request');
  for (let day = 5; day <= 7; day += 1) await tidyAfter(DAY_MS);
  const [damaged] = await listBackups(server.dataDir);
  writeFileSync(damaged.path, 'not a database');

  await tidyAfter(1000 * DAY_MS);
  assert.equal((await listBackups(server.dataDir)).length, 4);
  assert.doesNotMatch(backupBytes(server), /zelda|quixote/i);
  assert.deepEqual(errors, [`Clearing old backups failed: ${damaged.name}: file is not a database`]);
});
