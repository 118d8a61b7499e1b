import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { bodyOrThrow, callApi, createMember, emailFor, TEST_PASSWORD } from './client.js';

const CLI = fileURLToPath(new URL('../cli.js', import.meta.url));

// Only PATH is handed down, so that a developer's own DATABASE_URL or SMTP_URL never reaches a test.
// `wrapper` is a command to run it under, such as a shell that sets a limit.
const launch = ({ dataDir, databaseUrl }, args, { env, wrapper = [] }) => {
  const [program, ...rest] = [...wrapper, process.execPath, CLI, ...args, '--data', dataDir];
  const child = spawn(program, rest, { env: { PATH: process.env.PATH, DATABASE_URL: databaseUrl, ...env } });
  const run = { child, output: '' };
  for (const stream of [child.stdout, child.stderr])
    stream.setEncoding('utf8').on('data', (text) => (run.output += text));
  run.exited = once(child, 'close').then(([exitCode]) => ({ exitCode, output: run.output }));
  return run;
};

/** Runs `store-staff ...args` on a location from `createTestLocation`: `{ exitCode, output }`. */
export const runCommand = (location, args, options = {}) => launch(location, args, options).exited;

export const codeIn = (text) => /code=(\w+)$/m.exec(text)?.[1];

const addressOnceReady = (run) =>
  new Promise((resolve, reject) => {
    run.child.stdout.on('data', () => {
      const address = /running at (\S+)\n/.exec(run.output)?.[1];
      if (address) resolve(address);
    });
    run.exited.then(({ output }) => reject(new Error(`The server did not start:\n${output}`)));
  });

/**
 * `store-staff serve` as a process of its own, on the real clock. `stop` asks it to end and `kill` does not.
 * `start` runs it again on the same port, so members made earlier keep working.
 */
export const startServerProcess = async (location, { args = [], ...options } = {}) => {
  let run;
  let port = '0';
  const end = (signal) => {
    run.child.kill(signal);
    return run.exited;
  };

  const server = {
    start: async () => {
      run = launch(location, ['serve', '--port', port, ...args], options);
      server.url = await addressOnceReady(run);
      ({ port } = new URL(server.url));
    },
    stop: () => end('SIGTERM'),
    kill: () => end('SIGKILL'),
    output: () => run.output,
    setUpLink: () => /^Set up your first store: (\S+)$/m.exec(run.output)[1],
    pid: () => run.child.pid,
    call: (method, path, request) => callApi(server.url, method, path, request),

    /** Uses the printed set-up link, and gives the first store's manager. */
    openStore: async ({ storeName = 'Maple Street', timezone = 'America/New_York' } = {}) => {
      const displayName = 'Alex Rivera';
      const account = { displayName, email: emailFor(displayName), password: TEST_PASSWORD };
      const body = { code: codeIn(run.output), storeName, timezone, ...account };
      return createMember(server, bodyOrThrow(await server.call('POST', '/auth/setup', { body })));
    },
  };
  await server.start();
  return server;
};
