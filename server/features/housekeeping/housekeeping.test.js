import assert from 'node:assert/strict';
import { rmSync } from 'node:fs';
import { test } from 'node:test';
import { DAY_MS, HOUR_MS } from '#core/dates';
import { sqliteFileIn } from '#server/db/sqlite.js';
import { mailTo, postAuth } from '#server/testing/accounts.js';
import { sqliteOnly } from '#server/testing/database.js';
import { startTestServer } from '#server/testing/server.js';
import { listBackups } from '../backups/backup.js';
import { keepHouse } from './service.js';

const start = async (t) => {
  const server = await startTestServer();
  t.after(server.close);
  const errors = [];
  const tidyAfter = (ms) => {
    server.clock.advance(ms);
    return keepHouse(server.app.context, { error: (_, message) => errors.push(message) });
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

test('once the database is lost, its last backups are not rotated away', sqliteOnly, async (t) => {
  const { server, errors, tidyAfter, backupDays } = await start(t);
  await server.openStore();
  await tidyAfter(0);
  rmSync(sqliteFileIn(server.dataDir));
  await tidyAfter(8 * DAY_MS);
  assert.deepEqual(await backupDays(), ['04']);
  assert.ok(errors.includes('The daily backup failed: The database file was deleted or replaced'));
});
