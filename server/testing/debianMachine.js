// A Debian machine in a folder, for `store-staff install`. Caddy and the certificate authority (Pebble) are real and
// stay on loopback. systemd is a stand-in, which runs what the installed unit says.
import assert from 'node:assert/strict';
import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdirSync, mkdtempSync, readFileSync, rmSync, symlinkSync, writeFileSync } from 'node:fs';
import { get } from 'node:https';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { fileURLToPath } from 'node:url';
import { makeCertificate } from './certificate.js';
import { eventually, freePort, untilPrinted } from './programs.js';

/** A folder into which Debian's `caddy` and `pebble` packages are unpacked. */
const PACKAGES = process.env.TEST_CADDY_AND_PEBBLE;
export const needsCaddyAndPebble = { skip: !PACKAGES && 'needs TEST_CADDY_AND_PEBBLE, as in .ci/run' };

const CERTIFICATE_SECONDS = 30;
const PORT_NAMES = ['http', 'https', 'acme', 'acmeAdmin', 'dns', 'dnsAdmin'];

const packaged = (program) => join(PACKAGES, 'usr/bin', program);

/** The folders and programs that `install` expects, with an empty Caddyfile. */
export const layOutMachine = (t) => {
  const root = mkdtempSync(join(tmpdir(), 'store-staff-machine-'));
  for (const folder of ['run/systemd/system', 'etc/systemd/system', 'etc/caddy', 'usr/bin'])
    mkdirSync(join(root, folder), { recursive: true });
  writeFileSync(join(root, 'etc/caddy/Caddyfile'), '');
  symlinkSync(process.execPath, join(root, 'usr/bin/node'));
  symlinkSync(fileURLToPath(new URL('../cli.js', import.meta.url)), join(root, 'usr/bin/store-staff'));

  const stops = [];
  t.after(() => Promise.all(stops.map((stop) => stop())).then(() => rmSync(root, { recursive: true })));
  const start = (program, args, env) => {
    const child = spawn(program, args, { env: { HOME: root, PATH: join(root, 'usr/bin'), ...env } });
    const closed = once(child, 'close');
    stops.push(() => child.kill('SIGKILL') && closed);
    return child;
  };
  return { root, start };
};

/** Gives the root certificate that phones would trust, and Caddy's options for using this authority alone. */
const startAuthority = async (t, { root, start }, ports) => {
  const at = (name) => `127.0.0.1:${ports[name]}`;
  const { cert, certFile, keyFile } = makeCertificate(t);
  const pebble = {
    listenAddress: at('acme'),
    managementListenAddress: at('acmeAdmin'),
    certificate: certFile,
    privateKey: keyFile,
    httpPort: ports.http,
    tlsPort: ports.https,
    certificateValidityPeriod: CERTIFICATE_SECONDS,
  };
  writeFileSync(join(root, 'pebble.json'), JSON.stringify({ pebble }));
  const dnsOnly = ['-http01=', '-https01=', '-tlsalpn01=', '-defaultIPv4=127.0.0.1', '-defaultIPv6='];
  const dnsArgs = [...dnsOnly, `-dns01=${at('dns')}`, `-management=${at('dnsAdmin')}`];
  await untilPrinted(start(packaged('pebble-challtestsrv'), dnsArgs), /Starting management server/);
  const pebbleArgs = ['-config', join(root, 'pebble.json'), '-dnsserver', at('dns')];
  const withoutDelays = { PEBBLE_VA_NOSLEEP: '1', PEBBLE_WFE_NONCEREJECT: '0' };
  await untilPrinted(start(packaged('pebble'), pebbleArgs, withoutDelays), /ACME directory available/);

  const askForRoot = () => once(get(`https://${at('acmeAdmin')}/roots/0`, { ca: cert }), 'response');
  const [reply] = await eventually(t, () => askForRoot().catch(() => null));
  const directory = `https://${at('acme')}/dir`;
  const caddyOptions = `{
    admin off
    default_bind 127.0.0.1
    http_port ${ports.http}
    https_port ${ports.https}
    ocsp_stapling off
    renew_interval 1s
    cert_issuer acme {
      dir ${directory}
      test_dir ${directory}
      trusted_roots ${certFile}
    }
  }`;
  return { ca: await text(reply), directory, caddyOptions };
};

const startCaddy = ({ root, start }, directory) => {
  const config = ['--config', join(root, 'etc/caddy/Caddyfile')];
  const { apps } = JSON.parse(execFileSync(packaged('caddy'), ['adapt', ...config], { stdio: 'pipe' }));
  // Caddy would otherwise ask a public authority.
  for (const { issuers } of apps.tls.automation.policies)
    assert.deepEqual(
      issuers.map(({ ca }) => ca),
      [directory],
    );
  return untilPrinted(start(packaged('caddy'), ['run', ...config]), /serving initial configuration/);
};

const startUnit = ({ root, start }) => {
  const unit = readFileSync(join(root, 'etc/systemd/system/store-staff.service'), 'utf8');
  const env = Object.fromEntries(
    [...unit.matchAll(/^Environment=(\w+)=(.*)$/gm)].map((match) => match.slice(1)),
  );
  const [program, ...args] = /^ExecStart=(.*)$/m.exec(unit)[1].split(' ');
  return start(program, args, { ...env, DATA_DIR: join(root, env.DATA_DIR) });
};

/** A machine for `installOn`, with Debian's own Caddyfile moved to free ports. */
export const startDebianMachine = async (t) => {
  const folder = layOutMachine(t);
  const { root } = folder;
  const ports = Object.fromEntries(
    await Promise.all(PORT_NAMES.map(async (name) => [name, await freePort()])),
  );
  const { ca, directory, caddyOptions } = await startAuthority(t, folder, ports);
  const debians = readFileSync(join(PACKAGES, 'etc/caddy/Caddyfile'), 'utf8');
  writeFileSync(
    join(root, 'etc/caddy/Caddyfile'),
    `${caddyOptions}\n${debians.replace(/^:80/m, `:${ports.http}`)}`,
  );

  let [service, caddy, journal] = [null, null, ''];
  const inRoot = (program, args) => execFileSync(program, [`--root=${root}`, ...args], { stdio: 'pipe' });
  const systemctl = {
    'daemon-reload': () => {},
    enable: (unit) => inRoot('systemctl', ['enable', unit]),
    restart: async () => {
      if (service?.kill()) await once(service, 'close');
      [service, journal] = [startUnit(folder), ''];
      for (const stream of [service.stdout, service.stderr])
        stream.setEncoding('utf8').on('data', (line) => (journal += line));
    },
    'reload-or-restart': () => (caddy ??= startCaddy(folder, directory)),
  };
  const programs = {
    'systemd-sysusers': (...args) => inRoot('systemd-sysusers', ['--dry-run', ...args]),
    systemctl: (verb, ...units) => systemctl[verb](...units),
    journalctl: () => journal,
  };
  return {
    root,
    run: async (program, ...args) => programs[program](...args),
    https: { host: '127.0.0.1', port: ports.https, ca },
    httpPort: ports.http,
    waitMs: 60_000,
  };
};
