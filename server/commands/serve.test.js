import assert from 'node:assert/strict';
import { once } from 'node:events';
import { readdirSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { Agent, request } from 'node:http';
import { get } from 'node:https';
import { connect } from 'node:net';
import { join } from 'node:path';
import { json } from 'node:stream/consumers';
import { test } from 'node:test';
import { connect as connectTls } from 'node:tls';
import { usingDatabase } from '../db/open.js';
import { sqliteFileIn } from '../db/sqlite.js';
import { filesUnder, mailTo, postAuth, signIn } from '../testing/accounts.js';
import { makeCertificate, needsOpenssl } from '../testing/certificate.js';
import { cashoutBody } from '../testing/client.js';
import { postgresOnly, sqliteOnly } from '../testing/database.js';
import { assertRefused, setUpCommands } from '../testing/commands.js';
import { codeIn, startServerProcess } from '../testing/process.js';
import { readSettings } from './settings.js';

test('from an empty folder: set-up, a restart, private files, and a log that holds no details', async (t) => {
  const bench = await setUpCommands(t);
  const server = await bench.serve();
  assert.match(server.output(), /http:\/\/127\.0\.0\.1:\d+\/setup\?code=\w{16}$/m);
  assert.deepEqual((await server.call('GET', '/health')).body, { status: 'ok' });
  await Promise.all([
    assertRefused(bench.run('serve', '--port', new URL(server.url).port), /Port \d+ is in use/),
    assertRefused(
      bench.run('serve', '--trust-proxy', 'yes'),
      /--trust-proxy has an invalid IP address: yes\n$/,
    ),
  ]);

  const manager = await server.openStore();
  await manager.pay(await manager.addCustomer('Dana Ruiz'), 2000);
  await postAuth(server, 'forgot-password', { email: manager.email });
  assert.ok(mailTo(bench.location, manager)[0].includes(`${server.url}/reset-password?code=`));
  for (const name of readdirSync(bench.location.dataDir, { recursive: true }))
    assert.equal(statSync(join(bench.location.dataDir, name)).mode & 0o077, 0, name);

  assert.equal((await server.stop()).exitCode, 0);
  await server.start();
  assert.equal(codeIn(server.output()), undefined);
  assert.equal((await manager.get('/home')).paidTodayCents, 2000);

  await usingDatabase(bench.location, (db) => db.schema.alterTable('customers').renameTo('gone').execute());
  assert.equal((await manager.attempt.get('/customers?q=Ruiz')).status, 500);
  const { output } = await server.stop();
  assert.match(output, /"route":"\/api\/v1\/stores\/:storeId\/customers"/);
  assert.doesNotMatch(output, new RegExp(`ruiz|${manager.session.accessToken}|${manager.email}`, 'i'));
});

const untilRefused = async (url) => {
  const { hostname, port } = new URL(url);
  for (;;) {
    const socket = connect(port, hostname);
    if (!(await once(socket, 'connect').catch(() => null))) return;
    socket.destroy();
  }
};

test('shutdown finishes a cashout that is on its way, and waits for no unused connection', async (t) => {
  const server = await (await setUpCommands(t)).serve();
  const manager = await server.openStore();
  const body = JSON.stringify(cashoutBody(await manager.addCustomer(), 2000));
  const slow = request(`${server.url}/api/v1/stores/${manager.storeId}/cashouts`, {
    method: 'POST',
    agent: new Agent({ keepAlive: true }),
    headers: {
      authorization: `Bearer ${manager.session.accessToken}`,
      'content-type': 'application/json',
      expect: '100-continue',
    },
  });
  const spare = connect(new URL(server.url).port, '127.0.0.1').on('error', () => {});
  await Promise.all([once(slow, 'continue'), once(spare, 'connect')]);

  const stopped = server.stop();
  await untilRefused(server.url);
  server.stop();
  const [response] = await once(slow.end(body), 'response');
  assert.deepEqual([response.statusCode, (await json(response)).amountCents], [201, 2000]);
  const { exitCode, output } = await stopped;
  assert.equal(exitCode, 0);
  assert.doesNotMatch(output, /unfinished/);
});

test('a request that fell due while the server was off is carried out before it answers', async (t) => {
  const bench = await setUpCommands(t);
  const manager = await bench.inProcess(
    async (server) => {
      const person = await server.openStore();
      await person.call('POST', '/me/deletion-request');
      return person;
    },
    { now: '2020-01-01T12:00:00.000Z' },
  );
  assert.equal((await signIn(await bench.serve(), manager)).status, 401);
});

test('it serves HTTPS from a certificate and key', needsOpenssl, async (t) => {
  const bench = await setUpCommands(t);
  const { cert, certFile, keyFile } = makeCertificate(t);
  const server = await bench.serve('--tls-cert', certFile, '--tls-key', keyFile);
  assert.match(server.output(), /https:\/\/127\.0\.0\.1:\d+\/setup\?code=/);
  const [response] = await once(get(`${server.url}/api/v1/health`, { ca: cert }), 'response');
  assert.deepEqual(await json(response), { status: 'ok' });
  await assert.rejects(fetch(server.url.replace('https', 'http')));

  const spare = connectTls(new URL(server.url).port, '127.0.0.1', { ca: cert });
  await once(
    spare.on('error', () => {}),
    'secureConnect',
  );
  assert.doesNotMatch((await server.stop()).output, /unfinished/);
});

test('settings that are unsafe or incomplete are refused by name', () => {
  const read = (options, env = {}) => readSettings({ host: '127.0.0.1', ...options }, env);
  for (const host of ['0.0.0.0', '::', '192.0.2.1', '127.0.0.1.example.com'])
    assert.throws(() => read({ host }), /Plain HTTP on .* would send passwords/);
  assert.throws(() => read({ tlsCert: 'cert.pem' }), /both --tls-cert and --tls-key/);
  assert.throws(
    () => read({ tlsCert: import.meta.filename, tlsKey: import.meta.filename }),
    /cannot be used/,
  );
  assert.throws(() => read({ publicUrl: 'http://staff.example.com' }), /must start with https/);
  assert.throws(() => read({}, { SMTP_URL: 'mail.example.com' }), /Write SMTP_URL like/);
  assert.throws(() => read({}, { SMTP_URL: 'smtp://mail.example.com' }), /set MAIL_FROM/);
  assert.throws(() => read({}, { EXPO_PUBLIC_SENTRY_DSN: 'abc' }), /Write EXPO_PUBLIC_SENTRY_DSN like/);
  assert.throws(() => read({ web: import.meta.dirname }), /has no index.html/);

  assert.equal(read({ host: '0.0.0.0', trustProxy: '192.0.2.1' }).trustProxy, '192.0.2.1');
  assert.equal(
    read({ host: '0.0.0.0', demo: true }, { SMTP_URL: 'smtp://mail.example.com' }).smtpUrl,
    undefined,
  );
});

test('a variable that is empty counts as not set', async (t) => {
  const { location } = await setUpCommands(t);
  const server = await startServerProcess(location, { env: { PUBLIC_URL: '', TRUST_PROXY: '', PORT: '' } });
  assert.equal((await server.stop()).exitCode, 0);
});

test('PostgreSQL is not served from a folder that still holds a SQLite store', postgresOnly, async (t) => {
  const bench = await setUpCommands(t);
  await usingDatabase({ dataDir: bench.location.dataDir }, () => {});
  await assertRefused(bench.run('serve', '--port', '0'), /DATABASE_URL is set, but .* is here too/);
});

test('a database from a newer release is refused', async (t) => {
  const bench = await setUpCommands(t);
  await usingDatabase(bench.location, (db) =>
    db.insertInto('kysely_migration').values({ name: '999-future', timestamp: '2999-01-01' }).execute(),
  );
  await assertRefused(bench.run('serve', '--port', '0'), /newer release of store-staff/);
});

test('a lost database is not started afresh, and the daily backup brings it back', sqliteOnly, async (t) => {
  const bench = await setUpCommands(t);
  const server = await bench.serve();
  const manager = await server.openStore();
  await manager.pay(await manager.addCustomer(), 2000);
  await server.stop();
  await server.start();
  await server.stop();
  const [daily] = filesUnder(join(bench.location.dataDir, 'backups'));

  rmSync(sqliteFileIn(bench.location.dataDir));
  await assertRefused(bench.run('serve', '--port', '0'), /is missing or empty[^]*restore ".*daily.sqlite"/);
  assert.equal((await bench.run('restore', daily)).exitCode, 0);
  await server.start();
  assert.equal((await manager.get('/cashouts')).items[0].amountCents, 2000);
});

test('the demo store has a folder of its own and never mixes with real data', async (t) => {
  const [demo, real] = [await setUpCommands(t), await setUpCommands(t)];
  writeFileSync(join(real.location.dataDir, 'anything'), '');
  const [server] = await Promise.all([
    demo.serve('--demo'),
    assertRefused(real.run('serve', '--demo', '--port', '0'), /is not a demo folder/),
  ]);
  const printed = () => /manager +(\S+) +password: (\S+)/.exec(server.output()).slice(1);
  const [email, password] = printed();
  assert.equal((await signIn(server, { email }, password)).body.user.stores[0].name, 'Maple Street (demo)');
  assert.deepEqual((await server.call('GET', '/health')).body, { status: 'ok', demo: true });

  await server.stop();
  await Promise.all([
    server.start(),
    assertRefused(demo.run('serve', '--port', '0'), /holds the demo store/),
    assertRefused(demo.run('backup', join(real.location.dataDir, 'copy')), /holds the demo store/),
  ]);
  assert.deepEqual(printed(), [email, password]);
  if (demo.location.databaseUrl)
    assert.deepEqual(
      await usingDatabase(demo.location, (db) => db.selectFrom('stores').selectAll().execute()),
      [],
    );
});
