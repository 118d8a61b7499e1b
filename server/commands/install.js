// Sets the server up as a systemd service behind Caddy, from the files in server/deploy.
import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { appendFileSync, chmodSync, existsSync, readFileSync, writeFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { setTimeout } from 'node:timers/promises';
import { connect } from 'node:tls';
import { promisify } from 'node:util';
import { drawQrCode } from './qrCode.js';

const UNIT = '/etc/systemd/system/store-staff.service';
const SETTINGS = '/etc/store-staff.env';
const CADDY_SITE = '/etc/caddy/store-staff.caddy';
const CADDYFILE = '/etc/caddy/Caddyfile';
const CADDY_IMPORT = `import ${basename(CADDY_SITE)}`;
const SERVICE_PATH = ['/usr/local/bin', '/usr/bin'];

const THIS_MACHINE = {
  root: '/',
  run: async (program, ...args) => (await promisify(execFile)(program, args)).stdout,
  https: { host: '127.0.0.1', port: 443 },
  waitMs: 90_000,
};

const refuseUnlessReady = ({ root }) => {
  const has = (...path) => existsSync(join(root, ...path));
  if (!has('/run/systemd/system'))
    throw new Error(
      'This machine does not run systemd. Start `store-staff serve` behind your own HTTPS proxy.',
    );
  if (!has(CADDYFILE)) throw new Error('Install Caddy first: apt-get install caddy');
  for (const program of ['node', 'store-staff']) {
    if (!SERVICE_PATH.some((folder) => has(folder, program)))
      throw new Error(
        `The service needs ${program} in ${SERVICE_PATH.join(' or ')}. Install it for all users.`,
      );
  }
};

// Its settings would be lost, and without DATABASE_URL the server would start afresh.
const refuseHandWrittenUnit = ({ root }) => {
  const unit = join(root, UNIT);
  if (existsSync(unit) && !readFileSync(unit, 'utf8').includes('store-staff install'))
    throw new Error(
      `${UNIT} was written by hand. Move its settings to ${SETTINGS}, delete it, and run this again.`,
    );
};

const writeFiles = ({ root }, domain, port) => {
  const place = (path, mode) => {
    const packaged = readFileSync(new URL(`../deploy/${basename(path)}`, import.meta.url), 'utf8');
    writeFileSync(join(root, path), packaged.replace('8080', port).replace('staff.example.com', domain));
    chmodSync(join(root, path), mode);
  };
  try {
    place(UNIT, 0o644);
  } catch (cause) {
    throw cause.code === 'EACCES' ? new Error('Run this as root, or with sudo.', { cause }) : cause;
  }
  place(CADDY_SITE, 0o644);
  if (!existsSync(join(root, SETTINGS))) place(SETTINGS, 0o600);
  if (!readFileSync(join(root, CADDYFILE), 'utf8').split('\n').includes(CADDY_IMPORT))
    appendFileSync(join(root, CADDYFILE), `\n${CADDY_IMPORT}\n`);
};

const comesTrue = async ({ waitMs }, ask) => {
  const deadline = performance.now() + waitMs;
  while (!(await ask())) {
    if (performance.now() > deadline) return false;
    await setTimeout(250);
  }
  return true;
};

/** Gives what the server printed as it started. */
const startService = async (machine) => {
  const { run } = machine;
  await run('systemd-sysusers', '--inline', 'u store-staff - "Store Staff" /var/lib/store-staff');
  await run('systemctl', 'daemon-reload');
  await run('systemctl', 'enable', 'store-staff', 'caddy');
  const since = `--since=@${Math.floor(Date.now() / 1000)}`;
  await run('systemctl', 'restart', 'store-staff');
  const readLog = () => run('journalctl', '--unit=store-staff', '--output=cat', '--lines=60', since);
  const hasStarted = await comesTrue(machine, async () => (await readLog()).includes('is running at'));
  if (!hasStarted) throw new Error(`The service did not start:\n${await readLog()}`);
  return readLog();
};

const hasCertificate = ({ https }, servername) => {
  const socket = connect({ ...https, servername });
  return once(socket, 'secureConnect', { signal: AbortSignal.timeout(5000) })
    .catch(() => false)
    .finally(() => socket.destroy());
};

const startHttps = async (machine, domain) => {
  await machine.run('systemctl', 'reload-or-restart', 'caddy');
  if (await comesTrue(machine, () => hasCertificate(machine, domain))) return;
  throw new Error(
    `Caddy has no certificate for ${domain} yet. That name must point at this machine, with ports 80 and 443 ` +
      'open to the internet. `journalctl -u caddy` says what failed. Then run this again.',
  );
};

/** Safe to repeat. Gives the lines to print. */
export const installOn = async (machine, domain, port) => {
  refuseUnlessReady(machine);
  refuseHandWrittenUnit(machine);
  writeFiles(machine, domain, port);
  const [setupLine, setupLink] = /^Set up .*: (\S+)$/m.exec(await startService(machine)) ?? [];
  await startHttps(machine, domain);
  return [
    `Store Staff is running at https://${domain}`,
    `Settings, such as a mail server, go in ${SETTINGS}`,
    ...(setupLink ? [setupLine, ...(await drawQrCode(setupLink))] : []),
  ];
};

export const install = async (domain, { port }) => {
  console.log(`Starting the service and getting a certificate for ${domain}…`);
  console.log((await installOn(THIS_MACHINE, domain, port)).join('\n'));
};
