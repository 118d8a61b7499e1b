// One stuck part must not stop the rest. These wait out real time limits, so they run side by side.
import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import Database from 'better-sqlite3';
import { outcomeOf, postAuth, signIn } from '../testing/accounts.js';
import { bodyOrThrow, createMember } from '../testing/client.js';
import { postgresOnly, sqliteOnly } from '../testing/database.js';
import { counterOf, openCounter, serveThroughRelay, UNAVAILABLE } from '../testing/outage.js';
import { startServerProcess } from '../testing/process.js';
import { eventually } from '../testing/programs.js';
import { startTestServer } from '../testing/server.js';
import { sqliteFileIn } from './sqlite.js';

const MORE_THAN_THE_POOL = 30;
const PROMISED_MS = 15_000;

const burstOf = (request) => Array.from({ length: MORE_THAN_THE_POOL }, request);

/** Runs `work`, and checks that none of the `waiting` requests was answered meanwhile. */
const whileWaiting = async (waiting, work) => {
  let isAnswered = false;
  Promise.race(waiting).then(() => (isAnswered = true));
  await work();
  assert.equal(isAnswered, false);
};

const withinPromise = async (requests) => {
  const deadline = AbortSignal.timeout(PROMISED_MS);
  const replies = await Promise.all(requests);
  deadline.throwIfAborted();
  return replies;
};

describe('a stuck part', { concurrency: true, timeout: 120_000 }, () => {
  test('a server frozen in a store’s transaction delays that store alone', postgresOnly, async (t) => {
    const { location, relay, server: frozen } = await serveThroughRelay(t);
    const healthy = await startServerProcess(location);
    t.after(healthy.kill);
    const { manager, pay } = await openCounter(frozen);
    const annex = bodyOrThrow(await manager.call('POST', '/stores', { name: 'Annex', timezone: 'UTC' }));
    const stuck = await counterOf(createMember(healthy, manager.session));
    const other = await counterOf(createMember(healthy, manager.session, annex.id));

    const freezing = new Promise((resolve) => {
      // The note is sent with the cashout's row, when its store is locked.
      relay.onQuery = (text) => text.includes('nnnnnnnn') && resolve(process.kill(frozen.pid(), 'SIGSTOP'));
    });
    const interrupted = burstOf(pay);
    await freezing;
    relay.onQuery = null;

    const invite = stuck.manager.attempt.post('/invites', { email: 'sam@example.com', role: 'staff' });
    const waiting = [invite, ...burstOf(stuck.pay)];
    const recovered = withinPromise(waiting);
    await whileWaiting(waiting, async () => {
      assert.equal((await signIn(healthy, manager)).status, 200);
      assert.equal((await other.pay()).status, 201);
    });
    for (const { status } of await recovered) assert.equal(status, 201);

    process.kill(frozen.pid(), 'SIGCONT');
    const refused = (await Promise.all(interrupted)).filter(({ status }) => status !== 201);
    assert.notEqual(refused.length, 0);
    for (const reply of refused) assert.deepEqual(outcomeOf(reply), UNAVAILABLE);
    assert.equal(await stuck.paidCents(), (2 * MORE_THAN_THE_POOL - refused.length) * 100);
  });

  test(
    'a PostgreSQL that goes silent gives 503, and is used again once it answers',
    postgresOnly,
    async (t) => {
      const { relay, server } = await serveThroughRelay(t);
      const { pay } = await openCounter(server);
      const burst = burstOf(pay);
      await Promise.race(burst);
      relay.silence();
      const replies = await withinPromise([...burst, ...burstOf(pay), server.call('GET', '/health')]);
      for (const reply of replies.filter(({ status }, index) => index >= burst.length || status !== 201))
        assert.deepEqual(outcomeOf(reply), UNAVAILABLE);

      relay.mend();
      await withinPromise([eventually(t, async () => (await pay()).status === 201)]);
    },
  );

  test('a server stops when asked while PostgreSQL is silent', postgresOnly, async (t) => {
    const { relay, server } = await serveThroughRelay(t);
    const { pay } = await openCounter(server);
    await Promise.all(burstOf(pay));
    const silenced = new Promise((resolve) => {
      relay.onQuery = (text) => text.includes('begin') && resolve(relay.silence());
    });
    const unanswered = pay();
    await silenced;
    const [reply, { exitCode }] = await withinPromise([unanswered, server.stop()]);
    assert.deepEqual([outcomeOf(reply), exitCode], [UNAVAILABLE, 0]);
  });

  test(
    'while another program holds SQLite’s write lock, writes get 503 and reads go on',
    sqliteOnly,
    async (t) => {
      const server = await startTestServer();
      t.after(server.close);
      const { manager, pay, paidCents } = await openCounter(server);
      const refreshed = createMember(server, bodyOrThrow(await postAuth(server, 'refresh', manager.session)));
      const otherProgram = new Database(sqliteFileIn(server.dataDir)).exec('begin immediate');
      t.after(() => otherProgram.close());

      const writes = [...burstOf(pay), signIn(server, manager), signIn(server, manager, 'a wrong password')];
      await whileWaiting(writes, async () => {
        assert.equal(await paidCents(), 0);
        assert.equal((await refreshed.get('/customers')).items.length, 1);
        assert.equal((await server.call('GET', '/health')).status, 200);
      });
      for (const reply of await Promise.all(writes)) assert.deepEqual(outcomeOf(reply), UNAVAILABLE);

      const patient = pay();
      await whileWaiting([patient], paidCents);
      otherProgram.exec('rollback');
      assert.equal((await patient).status, 201);
      assert.equal(await paidCents(), 100);
    },
  );
});
