// Connections to PostgreSQL, and the time limits that keep one stuck part from stopping the rest.
import { Socket } from 'node:net';
import { setTimeout } from 'node:timers/promises';
import { PostgresDialect, sql } from 'kysely';
import pg from 'pg';
import { statementNames } from './prepared.js';
import { rowMakerFor } from './rows.js';

// Cents and their sums arrive as text by default. They stay far below 2^53, so a number holds them exactly.
const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.INT8, Number);
types.setTypeParser(pg.types.builtins.NUMERIC, Number);

// Each is longer than the one before: a frozen server loses its locks before those who wait for them give up, and
// a PostgreSQL that works at all has answered before it counts as silent.
const IDLE_TRANSACTION_MS = 5000;
const STATEMENT_MS = 6000;
const SILENCE_MS = 7000;

const SERVER_LOCK = 0x5345_5256;
const HEARTBEAT_MS = 500;

// With the database's own default turned off, a crash would lose cashouts that already have a receipt.
const DURABLE_COMMITS = `select set_config('synchronous_commit', 'on', false)
  where current_setting('synchronous_commit') = 'off'`;

const SERVER_SESSION = `${DURABLE_COMMITS};
  set idle_in_transaction_session_timeout = ${IDLE_TRANSACTION_MS};
  set statement_timeout = ${STATEMENT_MS};
  select pg_advisory_lock_shared(${SERVER_LOCK})`;

// pg's own `query_timeout` puts the dead connection back in the pool, and closing one would wait for good.
const socketThatTimesOut = () => {
  const socket = new Socket();
  return socket.setTimeout(SILENCE_MS, () =>
    socket.destroy(Object.assign(new Error('PostgreSQL does not answer'), { code: 'ETIMEDOUT' })),
  );
};

const createPool = (connectionString, sessionSetup, options) => {
  const pool = new pg.Pool({
    connectionString,
    types,
    connectionTimeoutMillis: SILENCE_MS,
    onConnect: (client) => client.query(sessionSetup),
    ...options,
  });
  // A lost connection fails the query that needs it. Unheard, these events would end the process too.
  pool.on('error', () => {});
  pool.on('connect', (client) => client.on('error', () => {}));
  return pool;
};

// Each connection shares SERVER_LOCK, so a server that gets no requests must still have one, also after a restart.
const stayConnected = async (pool) => {
  while (!pool.ending) {
    await setTimeout(HEARTBEAT_MS, null, { ref: false });
    await pool.query('select 1').catch(() => {});
  }
};

const serverPool = (connectionString) => {
  const options = { stream: socketThatTimesOut, idleTimeoutMillis: STATEMENT_MS };
  const pool = createPool(connectionString, SERVER_SESSION, options);
  stayConnected(pool);
  return pool;
};

// Kysely names no statement, so PostgreSQL would plan each one anew: half as much CPU time again for history.
const keepingPlans = (pool) => ({
  end: () => pool.end(),
  connect: async () => {
    const client = await pool.connect();
    const query = async (text, values) => {
      const result = await client.query({ name: statementNames.get(text), text, values, rowMode: 'array' });
      const { command, rowCount, rows, fields } = result;
      return { command, rowCount, rows: rows.map(rowMakerFor(fields)) };
    };
    return { query, release: client.release };
  },
});

/** Only a server has time limits. A migration or a command takes as long as it needs. */
export const postgresDialect = (url, { isServer }) =>
  new PostgresDialect({ pool: keepingPlans(isServer ? serverPool(url) : createPool(url, DURABLE_COMMITS)) });

/** False while a server is running on this database. After true, none can connect until the transaction ends. */
export const shutOutServers = async (transaction) => {
  // One that has just lost its connections needs this long to come back.
  await setTimeout(3 * HEARTBEAT_MS);
  const { rows } = await sql`select pg_try_advisory_xact_lock(${SERVER_LOCK}) as taken`.execute(transaction);
  return rows[0].taken;
};
