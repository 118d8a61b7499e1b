import assert from 'node:assert/strict';
import { join } from 'node:path';
import { test } from 'node:test';
import { outcomeOf } from '../testing/accounts.js';
import { startCluster } from '../testing/cluster.js';
import { assertRefused } from '../testing/commands.js';
import { postgresOnly } from '../testing/database.js';
import { openCounter, UNAVAILABLE } from '../testing/outage.js';
import { runCommand, startServerProcess } from '../testing/process.js';
import { readAll } from '../testing/store.js';

const serveOwnCluster = async (t, settings) => {
  const cluster = await startCluster(t, settings);
  const server = await startServerProcess(cluster);
  t.after(server.kill);
  return { cluster, server, ...(await openCounter(server)) };
};

// With these, a commit that does not insist stays in PostgreSQL's memory for ten seconds.
const CARELESS = { synchronous_commit: 'off', wal_writer_delay: '10s' };

test('killing PostgreSQL under load loses no cashout that has a receipt', postgresOnly, async (t) => {
  const { cluster, manager, pay } = await serveOwnCluster(t, CARELESS);
  const receiptIds = [];
  let killed;
  const payUntilRefused = async () => {
    let reply;
    while ((reply = await pay()).status === 201)
      if (receiptIds.push(reply.body.id) === 100) killed = cluster.kill();
    assert.deepEqual(outcomeOf(reply), UNAVAILABLE);
  };
  await Promise.all(Array.from({ length: 16 }, payUntilRefused));
  await killed;
  await cluster.start();

  const savedIds = (await readAll(manager, '/cashouts')).map(({ id }) => id);
  assert.deepEqual(
    receiptIds.filter((id) => !savedIds.includes(id)),
    [],
  );
  assert.equal((await runCommand(cluster, ['check'])).exitCode, 0);
});

test('restore is refused under an idle server after PostgreSQL has restarted', postgresOnly, async (t) => {
  const { cluster, server } = await serveOwnCluster(t);
  const file = join(cluster.dataDir, 'copy.sqlite');
  const restore = () => runCommand(cluster, ['restore', file, '--force']);
  await runCommand(cluster, ['backup', file]);
  await cluster.restart();
  await assertRefused(restore(), /A server is using this database/);
  await server.stop();
  assert.equal((await restore()).exitCode, 0);
});
