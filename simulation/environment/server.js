import { mkdtempSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { buildApp } from '#server/app.js';
import { openDatabase } from '#server/db/open.js';
import { sqliteFileIn } from '#server/db/sqlite.js';
import { writeAccounts } from '#server/db/transactions.js';
import { addCustomer } from '#server/features/customers/service.js';
import { addMachines } from '#server/features/machines/service.js';
import { deleteSessionsOf } from '#server/features/sessions/queries.js';
import { startSession } from '#server/features/sessions/service.js';
import { saveMembership } from '#server/features/stores/queries.js';
import { createStore } from '#server/features/stores/service.js';
import { insertUser } from '#server/features/users/queries.js';

const CUSTOMERS = ['Dana Ruiz', 'María López', 'Pat O’Neil'];
const MACHINES = ['Machine 1', 'Machine 2', 'Machine 3'];

// Nobody has a password, since hashing them would take a good part of each episode.
const furnish = async (context, timezone, team) => {
  const { storeId, users } = await writeAccounts(context, async (scope) => {
    const users = [];
    for (const person of team) {
      const account = { displayName: person.name, email: `${person.name}@example.com`, passwordHash: '' };
      users.push({ ...person, id: await insertUser(scope, account) });
    }
    const [founder, ...others] = users;
    const store = await createStore({ ...scope, userId: founder.id }, { name: 'Maple Street', timezone });
    for (const { id, role } of others) await saveMembership({ ...scope, storeId: store.id }, id, role);
    return { storeId: store.id, users };
  });
  const scope = { ...context, storeId, timezone, userId: users[0].id };
  const customers = [];
  for (const name of CUSTOMERS) customers.push(await addCustomer(scope, { name, phone: '5552013344' }));
  const machines = await addMachines(
    scope,
    MACHINES.map((label) => ({ label })),
  );
  return { storeId, users, customers, machines };
};

/** The real server on a SQLite file of its own under `dataRoot`, with one store. `team` starts with a manager. */
export const startServer = async ({ dataRoot, clock, timezone, team }) => {
  const dataDir = mkdtempSync(join(dataRoot, 'store-staff-simulation-'));
  let app;
  let statementsUntilFailure = Infinity;

  const failingDisk = {
    transformQuery: ({ node }) => node,
    transformResult: async ({ result }) => {
      if (--statementsUntilFailure !== 0) return result;
      throw Object.assign(new Error('disk I/O error'), { code: 'SQLITE_IOERR' });
    },
  };

  const start = async () => {
    const db = (await openDatabase({ dataDir })).withPlugin(failingDisk);
    app = await buildApp({ db, clock, dataDir });
  };
  const stop = () => app.close().then(() => app.context.db.destroy());

  await start();
  const store = await furnish(app.context, timezone, team);

  return {
    ...store,
    databaseFile: sqliteFileIn(dataDir),
    restart: () => stop().then(start),
    close: () => stop().finally(() => rmSync(dataDir, { recursive: true, force: true })),
    signIn: (userId) => writeAccounts(app.context, (scope) => startSession(scope, userId)),
    endSessions: (userId) => writeAccounts(app.context, (scope) => deleteSessionsOf(scope, userId)),

    /** Paths are within the store, except those under `/auth`. The disk fails at `failingStatement`, if given. */
    handle: async ({ method, path, body, accessToken }, failingStatement = Infinity) => {
      statementsUntilFailure = failingStatement;
      const response = await app.inject({
        method,
        url: `/api/v1${path.startsWith('/auth/') ? '' : `/stores/${store.storeId}`}${path}`,
        headers: accessToken ? { authorization: `Bearer ${accessToken}` } : {},
        payload: body,
      });
      const hasDiskFailed = statementsUntilFailure <= 0;
      statementsUntilFailure = Infinity;
      return { status: response.statusCode, body: response.json(), hasDiskFailed };
    },
  };
};
