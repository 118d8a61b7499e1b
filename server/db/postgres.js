import { PostgresDialect, sql } from 'kysely';
import pg from 'pg';
import { statementNames } from './prepared.js';
import { rowMakerFor } from './rows.js';

// Cents and their sums arrive as text by default. They stay far below 2^53, so a number holds them exactly.
const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.INT8, Number);
types.setTypeParser(pg.types.builtins.NUMERIC, Number);

const CONNECT_TIMEOUT_MS = 5000;
// In a burst, a request waits this long for its turn on a connection.
const QUEUE_TIMEOUT_MS = 30_000;
const SERVER_LOCK = 0x5345_5256;

class PlanKeepingClient extends pg.Client {
  // The pool hands its one timeout down, but a database that does not answer should be given up on sooner.
  constructor(options) {
    super({ ...options, connectionTimeoutMillis: CONNECT_TIMEOUT_MS });
  }

  async query(text, values) {
    const result = await super.query({ name: statementNames.get(text), text, values, rowMode: 'array' });
    result.rows = result.rows.map(rowMakerFor(result.fields));
    return result;
  }
}

// A server always keeps a connection, and each of them shares the lock that `shutOutServers` asks for.
const AS_SERVER = {
  min: 1,
  onConnect: (client) => client.query(`select pg_advisory_lock_shared(${SERVER_LOCK})`),
};

/** False while a server is running on this database. After true, none can connect until the transaction ends. */
export const shutOutServers = async (transaction) =>
  (await sql`select pg_try_advisory_xact_lock(${SERVER_LOCK}) as taken`.execute(transaction)).rows[0].taken;

export const postgresDialect = (connectionString, { isServer }) => {
  const pool = new pg.Pool({
    connectionString,
    types,
    Client: PlanKeepingClient,
    connectionTimeoutMillis: QUEUE_TIMEOUT_MS,
    ...(isServer && AS_SERVER),
  });
  // A lost connection fails the query that needs it. Unheard, these events would end the process too.
  pool.on('error', () => {});
  pool.on('connect', (client) => client.on('error', () => {}));
  return new PostgresDialect({ pool });
};
