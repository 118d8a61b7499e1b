import { buildApp } from '../app.js';
import { openDatabase } from '../db/open.js';
import { createStoreWithManager } from '../features/accounts/setup.js';
import { callApi, createMember, emailFor, TEST_PASSWORD } from './client.js';
import { createTestClock } from './clock.js';
import { createTestLocation } from './database.js';
import { holdToDocument } from './documented.js';

// 1:00 PM on Thursday, March 4 in New York.
export const TEST_NOW = '2027-03-04T18:00:00.000Z';
export const TEST_TODAY = '2027-03-04';

/** The real server on a loopback port, with its own database and a clock that the test moves. */
export const startTestServer = async ({ now = TEST_NOW, location, ...appOptions } = {}) => {
  location ??= await createTestLocation();
  const server = { ...location, clock: createTestClock(now) };
  let port = 0;

  server.start = async () => {
    server.db = await openDatabase({ ...location, isServer: true });
    server.app = await buildApp({
      db: server.db,
      clock: server.clock,
      dataDir: location.dataDir,
      ...appOptions,
    });
    holdToDocument(server.app);
    server.url = await server.app.listen({ host: '127.0.0.1', port });
    ({ port } = server.app.server.address());
  };
  server.stop = async () => {
    const closed = server.app.close();
    server.app.server.closeAllConnections();
    await closed;
    await server.db.destroy();
  };
  server.restart = () => server.stop().then(server.start);
  server.close = () => server.stop().then(location.remove);

  server.call = (method, path, options) => callApi(server.url, method, path, options);

  /** A new store, as its signed-in manager. */
  server.openStore = async ({
    storeName = 'Maple Street',
    timezone = 'America/New_York',
    displayName = 'Alex Rivera',
  } = {}) => {
    const account = { displayName, email: emailFor(displayName), password: TEST_PASSWORD };
    return createMember(
      server,
      await createStoreWithManager(server.app.context, { storeName, timezone, ...account }),
    );
  };

  await server.start();
  return server;
};
