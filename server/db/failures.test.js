import assert from 'node:assert/strict';
import { copyFileSync, renameSync, rmSync } from 'node:fs';
import { test } from 'node:test';
import { sql } from 'kysely';
import { checkRecords } from '../features/check/service.js';
import { outcomeOf } from '../testing/accounts.js';
import { setUpCommands } from '../testing/commands.js';
import { postgresOnly, sqliteOnly } from '../testing/database.js';
import { mockFreeSpace } from '../testing/disk.js';
import { openCounter, serveThroughRelay, UNAVAILABLE } from '../testing/outage.js';
import { startServerProcess } from '../testing/process.js';
import { startTestServer } from '../testing/server.js';
import { usingDatabase } from './open.js';
import { sqliteFileIn } from './sqlite.js';

const losses = {
  'its file is deleted': (dataDir) => rmSync(sqliteFileIn(dataDir)),
  'its journal is deleted': (dataDir) => rmSync(`${sqliteFileIn(dataDir)}-wal`),
  'its folder is deleted': (dataDir) => rmSync(dataDir, { recursive: true }),
  'its file is replaced': (dataDir) => {
    copyFileSync(sqliteFileIn(dataDir), `${dataDir}/copy`);
    renameSync(`${dataDir}/copy`, sqliteFileIn(dataDir));
  },
};

for (const [loss, lose] of Object.entries(losses)) {
  test(`a running server gives no receipt after ${loss}`, sqliteOnly, async (t) => {
    const server = await startTestServer();
    t.after(server.close);
    const { pay } = await openCounter(server);
    assert.equal((await pay()).status, 201);
    lose(server.dataDir);
    assert.deepEqual(outcomeOf(await pay()), UNAVAILABLE);
    assert.deepEqual(outcomeOf(await server.call('GET', '/health')), UNAVAILABLE);
  });
}

test('a full disk refuses a cashout whole, and paying resumes once there is room', sqliteOnly, async (t) => {
  const server = await startTestServer();
  t.after(server.close);
  const { pay, paidCents } = await openCounter(server);
  // SQLite takes this as "no more than it has now", and then fails as it does on a full disk.
  await sql`pragma max_page_count = 1`.execute(server.db);

  let receipts = 0;
  let reply;
  while ((reply = await pay()).status === 201) receipts += 1;
  assert.deepEqual(outcomeOf(reply), UNAVAILABLE);
  assert.match(reply.body.message, /disk is full/);
  assert.equal(await paidCents(), receipts * 100);
  const makeRoom = mockFreeSpace(t, 0);
  assert.deepEqual(outcomeOf(await server.call('GET', '/health')), UNAVAILABLE);

  makeRoom();
  await sql`pragma max_page_count = 100000`.execute(server.db);
  assert.equal((await pay()).status, 201);
  assert.deepEqual(await checkRecords(server.db), []);
});

test(
  'every receipt given before the disk refused a write is there after a restart',
  sqliteOnly,
  async (t) => {
    const bench = await setUpCommands(t);
    const wrapper = ['sh', '-c', 'ulimit -f 3000 && exec "$@"', 'sh'];
    const cramped = await startServerProcess(bench.location, { wrapper });
    t.after(cramped.kill);
    const { pay } = await openCounter(cramped);

    const receiptIds = [];
    let reply;
    while ((reply = await pay()).status === 201) receiptIds.push(reply.body.id);
    assert.deepEqual(outcomeOf(reply), UNAVAILABLE);
    await cramped.kill();

    const saved = await usingDatabase(bench.location, (db) =>
      db.selectFrom('cashouts').select('id').orderBy('seq').execute(),
    );
    assert.deepEqual(
      saved.map(({ id }) => id),
      receiptIds,
    );
  },
);

test('a server that loses PostgreSQL says so, and carries on when it is back', postgresOnly, async (t) => {
  const { relay, server } = await serveThroughRelay(t);
  const { manager, pay } = await openCounter(server);

  const burst = Array.from({ length: 20 }, pay);
  await Promise.race(burst);
  relay.cut();
  const replies = await Promise.all(burst);
  for (const reply of [
    ...replies.filter(({ status }) => status !== 201),
    await pay(),
    await server.call('GET', '/health'),
  ])
    assert.deepEqual(outcomeOf(reply), UNAVAILABLE);

  relay.mend();
  assert.equal((await pay()).status, 201);
  const saved = (await manager.get('/cashouts')).items.map(({ id }) => id);
  for (const { status, body } of replies) if (status === 201) assert.ok(saved.includes(body.id));
});

test('a burst that finds every connection busy waits its turn', postgresOnly, async (t) => {
  const server = await startTestServer();
  t.after(server.close);
  const busy = Array.from({ length: 10 }, () => sql`select pg_sleep(5.5)`.execute(server.db));
  const [health] = await Promise.all([server.call('GET', '/health'), ...busy]);
  assert.equal(health.status, 200);
});
