import { PostgresDialect } from 'kysely';
import pg from 'pg';
import { statementNames } from './prepared.js';

// Cents and their sums arrive as text by default. They stay far below 2^53, so a number holds them exactly.
const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.INT8, Number);
types.setTypeParser(pg.types.builtins.NUMERIC, Number);

class PlanKeepingClient extends pg.Client {
  query(text, values, callback) {
    const name = statementNames.get(text);
    return name ? super.query({ name, text, values }) : super.query(text, values, callback);
  }
}

export const postgresDialect = (connectionString) => {
  const pool = new pg.Pool({
    connectionString,
    types,
    Client: PlanKeepingClient,
    connectionTimeoutMillis: 5000,
  });
  // A lost connection fails the query that needs it. Unheard, these events would end the process too.
  pool.on('error', () => {});
  pool.on('connect', (client) => client.on('error', () => {}));
  return new PostgresDialect({ pool });
};
