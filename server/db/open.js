import { mkdirSync } from 'node:fs';
import { Kysely, sql } from 'kysely';
import { migrate } from './migrate.js';
import { sqliteDialect, sqliteFileIn } from './sqlite.js';

const chooseDialect = async ({ dataDir, databaseUrl, sqliteFile, isServer }) => {
  if (dataDir) mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  if (databaseUrl) return (await import('./postgres.js')).postgresDialect(databaseUrl, { isServer });
  return sqliteDialect(sqliteFile ?? (dataDir ? sqliteFileIn(dataDir) : ':memory:'));
};

const connect = async (location, firstUse) => {
  const db = new Kysely({ dialect: await chooseDialect(location) });
  try {
    await firstUse(db);
    return db;
  } catch (error) {
    await db.destroy();
    throw error;
  }
};

/** PostgreSQL at `databaseUrl`, else SQLite in `sqliteFile`, in `dataDir` or in memory. Migrated and ready. */
export const openDatabase = async (location = {}) => {
  const migrated = await connect({ ...location, isServer: false }, migrate);
  if (!location.isServer || !location.databaseUrl) return migrated;
  // A server's time limits would have cut a long migration short.
  await migrated.destroy();
  return connect(location, (db) => sql`select 1`.execute(db));
};

/** Opens the database for the length of `work(db)`. */
export const usingDatabase = async (location, work) => {
  const db = await openDatabase(location);
  try {
    return await work(db);
  } finally {
    await db.destroy();
  }
};
