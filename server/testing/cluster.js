// A PostgreSQL server of a test's own, which it may restart or kill.
import { execFileSync, spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { chownSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { freePort, untilPrinted } from './programs.js';

const outputOf = (program, ...args) => execFileSync(program, args, { encoding: 'utf8' }).trim();

// PostgreSQL refuses to run as root.
const accountFor = (folder) => {
  if (process.getuid() !== 0) return {};
  const [uid, gid] = ['-u', '-g'].map((flag) => Number(outputOf('id', flag, 'postgres')));
  chownSync(folder, uid, gid);
  return { uid, gid };
};

const childrenOf = (pid) => readFileSync(`/proc/${pid}/task/${pid}/children`, 'utf8').match(/\d+/g) ?? [];

/** `settings` are PostgreSQL's. The cluster goes when test `t` ends. It is also a location for a server. */
export const startCluster = async (t, settings = {}) => {
  const programs = outputOf('pg_config', '--bindir');
  const folder = mkdtempSync(join(tmpdir(), 'store-staff-cluster-'));
  const options = { cwd: folder, ...accountFor(folder) };
  const [port, password] = [await freePort(), randomUUID()];
  writeFileSync(join(folder, 'password'), password, { mode: 0o644 });
  execFileSync(
    join(programs, 'initdb'),
    [
      'cluster',
      '--username=postgres',
      '--auth=scram-sha-256',
      '--pwfile=password',
      '--no-sync',
      '--no-locale',
      '--encoding=UTF8',
    ],
    options,
  );
  const flags = Object.entries({
    port,
    listen_addresses: '127.0.0.1',
    unix_socket_directories: '',
    ...settings,
  });

  let postmaster;
  let exited;
  const stop = () => {
    postmaster.kill('SIGINT');
    return exited;
  };
  const cluster = {
    dataDir: join(folder, 'data'),
    databaseUrl: `postgres://postgres:${password}@127.0.0.1:${port}/postgres`,
    start: () => {
      const args = ['-D', 'cluster', ...flags.map(([name, value]) => `--${name}=${value}`)];
      postmaster = spawn(join(programs, 'postgres'), args, options);
      exited = once(postmaster, 'close');
      return untilPrinted(postmaster, /ready to accept connections/);
    },
    restart: () => stop().then(cluster.start),
    /** Every process at once, so that none writes out what it holds in memory. */
    kill: () => {
      postmaster.kill('SIGSTOP');
      for (const pid of childrenOf(postmaster.pid)) process.kill(Number(pid), 'SIGKILL');
      postmaster.kill('SIGKILL');
      return exited;
    },
  };
  t.after(() => stop().then(() => rmSync(folder, { recursive: true, force: true })));
  await cluster.start();
  return cluster;
};
