import assert from 'node:assert/strict';
import { createTestLocation } from './database.js';
import { runCommand, startServerProcess } from './process.js';
import { startTestServer } from './server.js';

export const assertRefused = async (command, message) => {
  const { exitCode, output } = await command;
  assert.match(output, message);
  assert.equal(exitCode, 1);
};

/** An empty location to run commands on. It goes, with any server left running, when test `t` ends. */
export const setUpCommands = async (t) => {
  const location = await createTestLocation();
  const servers = [];
  t.after(() => Promise.all(servers.map((server) => server.kill())).then(location.remove));
  return {
    location,
    run: (...args) => runCommand(location, args),
    serve: async (...args) => {
      servers.push(await startServerProcess(location, { args }));
      return servers.at(-1);
    },
    /** Runs `work(server)` on a test server there, with the test clock, and stops it. */
    inProcess: async (work, options) => {
      const server = await startTestServer({ location, ...options });
      return work(server).finally(server.stop);
    },
  };
};
