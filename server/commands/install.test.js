import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { appendFileSync, readdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import { get } from 'node:http';
import { request } from 'node:https';
import { join } from 'node:path';
import { json } from 'node:stream/consumers';
import { test } from 'node:test';
import { setTimeout } from 'node:timers/promises';
import { bodyOrThrow, cashoutBody, TEST_PASSWORD } from '../testing/client.js';
import { layOutMachine, needsCaddyAndPebble, startDebianMachine } from '../testing/debianMachine.js';
import { codeIn } from '../testing/process.js';
import { freePort } from '../testing/programs.js';
import { scanOutput } from '../testing/qrCode.js';
import { domainName } from './arguments.js';
import { installOn } from './install.js';

const DOMAIN = 'staff.store.test';

/** Each call makes a new connection, and trusts only the local authority. */
const phoneOf = (machine) => {
  const phone = { certificates: new Set() };
  phone.call = async (method, path, body) => {
    const headers = {
      host: DOMAIN,
      'content-type': 'application/json',
      authorization: `Bearer ${phone.token}`,
    };
    const options = { ...machine.https, agent: false, method, path: `/api/v1${path}`, headers };
    const [reply] = await once(request(options).end(JSON.stringify(body)), 'response');
    phone.certificates.add(reply.socket.getPeerCertificate().serialNumber);
    return bodyOrThrow({ status: reply.statusCode, body: await json(reply) });
  };
  return phone;
};

test(
  'the installed files serve HTTPS, no cashout fails through a renewal, and a second install keeps the store',
  { ...needsCaddyAndPebble, timeout: 180_000 },
  async (t) => {
    const [machine, port] = [await startDebianMachine(t), await freePort()];
    const printed = (await installOn(machine, DOMAIN, port)).join('\n');
    assert.deepEqual(await scanOutput(printed), [`https://${DOMAIN}/setup?code=${codeIn(printed)}`]);

    const units = join(machine.root, 'etc/systemd/system');
    const verified = spawnSync('systemd-analyze', ['verify', join(units, 'store-staff.service')]);
    assert.equal(verified.status, 0, `${verified.stderr}`);
    assert.doesNotMatch(`${verified.stderr}`, /store-staff/);
    assert.deepEqual(readdirSync(join(units, 'multi-user.target.wants')), ['store-staff.service']);

    const plain = { host: '127.0.0.1', port: machine.httpPort, agent: false, headers: { host: DOMAIN } };
    const [redirect] = await once(get(plain), 'response');
    assert.equal(redirect.resume().headers.location, `https://${DOMAIN}/`);

    const phone = phoneOf(machine);
    const { accessToken, user } = await phone.call('POST', '/auth/setup', {
      code: codeIn(printed),
      storeName: 'Maple Street',
      timezone: 'UTC',
      displayName: 'Alex Rivera',
      email: 'alex@example.com',
      password: TEST_PASSWORD,
    });
    phone.token = accessToken;
    const post = (path, body) => phone.call('POST', `/stores/${user.storeId}${path}`, body);
    const dana = await post('/customers', { name: 'Dana Ruiz', phone: '555 201 3344' });

    while (phone.certificates.size < 2) {
      assert.equal((await post('/cashouts', cashoutBody(dana, 100))).status, 'completed');
      await setTimeout(100, null, { signal: t.signal });
    }
    assert.equal(codeIn((await installOn(machine, DOMAIN, port)).join('\n')), undefined);
    assert.equal((await post('/cashouts', cashoutBody(dana, 100))).status, 'completed');
  },
);

const machineThatPrints = async (t, journal) => ({
  root: layOutMachine(t).root,
  run: async () => journal,
  https: { host: '127.0.0.1', port: await freePort() },
  waitMs: 0,
});

test('a failed install says why, and another keeps the owner’s settings and sites', async (t) => {
  const machine = await machineThatPrints(t, 'store-staff: Port 8080 is in use.');
  const [settings, caddyfile, site] = ['store-staff.env', 'caddy/Caddyfile', 'caddy/store-staff.caddy'].map(
    (name) => join(machine.root, 'etc', name),
  );
  appendFileSync(caddyfile, 'shop.store.test {\n}');
  await assert.rejects(installOn(machine, 'typo.store.test', 8080), /did not start:\n.*Port 8080 is in use/);
  appendFileSync(settings, 'MAIL_FROM=me@example.com\n');

  machine.run = async () => 'Store Staff is running at http://127.0.0.1:9090';
  await assert.rejects(installOn(machine, DOMAIN, 9090), /no certificate for staff\.store\.test.*80 and 443/);
  assert.equal(readFileSync(caddyfile, 'utf8'), 'shop.store.test {\n}\nimport store-staff.caddy\n');
  assert.match(readFileSync(site, 'utf8'), /^staff\.store\.test \{[^]*127\.0\.0\.1:9090/m);
  assert.match(readFileSync(settings, 'utf8'), /^MAIL_FROM=me@/m);
  assert.deepEqual(
    [settings, site].map((file) => statSync(file).mode & 0o777),
    [0o600, 0o644],
  );
});

test('a machine that lacks something is told what, and is left as it was', async (t) => {
  const machine = await machineThatPrints(t, '');
  const lacks = {
    'usr/bin/node': /needs node in/,
    'etc/caddy': /Install Caddy first/,
    run: /not run systemd/,
  };
  for (const [path, message] of Object.entries(lacks)) {
    rmSync(join(machine.root, path), { recursive: true });
    await assert.rejects(installOn(machine, DOMAIN, 8080), message);
  }
  assert.deepEqual(readdirSync(join(machine.root, 'etc/systemd/system')), []);
});

test('a unit that the owner wrote is not replaced', async (t) => {
  const machine = await machineThatPrints(t, '');
  const unit = join(machine.root, 'etc/systemd/system/store-staff.service');
  appendFileSync(unit, '[Service]\n');
  await assert.rejects(installOn(machine, DOMAIN, 8080), /written by hand\. Move its settings/);
  assert.equal(readFileSync(unit, 'utf8'), '[Service]\n');
});

test('the unit waits for the network and never stops restarting', () => {
  const lines = readFileSync(new URL('../deploy/store-staff.service', import.meta.url), 'utf8').split('\n');
  for (const start of [
    'Wants=network-online',
    'After=network-online',
    'StartLimitIntervalSec=0',
    'Restart=always',
  ])
    assert.ok(
      lines.some((line) => line.startsWith(start)),
      start,
    );
});

test('a domain is read as it is pasted, and what cannot get a certificate is refused', () => {
  for (const typed of ['Staff.Store.test', 'https://staff.store.test/', ' staff.store.test. '])
    assert.equal(domainName(typed), DOMAIN);
  for (const typed of [
    '',
    'localhost',
    '192.0.2.1',
    'store.test:8443',
    'store.test/staff',
    'a@store.test',
    'a.test {',
  ])
    assert.throws(() => domainName(typed), /like staff\.example\.com/, typed);
});
