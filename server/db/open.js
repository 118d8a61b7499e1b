import { mkdirSync } from 'node:fs';
import { Kysely } from 'kysely';
import { migrate } from './migrate.js';
import { sqliteDialect, sqliteFileIn } from './sqlite.js';

const chooseDialect = async ({ dataDir, databaseUrl, sqliteFile, isServer }) => {
  if (dataDir) mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  if (databaseUrl) return (await import('./postgres.js')).postgresDialect(databaseUrl, { isServer });
  return sqliteDialect(sqliteFile ?? (dataDir ? sqliteFileIn(dataDir) : ':memory:'));
};

/** PostgreSQL at `databaseUrl`, else SQLite in `sqliteFile`, in `dataDir` or in memory. Migrated and ready. */
export const openDatabase = async (location = {}) => {
  const db = new Kysely({ dialect: await chooseDialect(location) });
  try {
    await migrate(db);
    return db;
  } catch (error) {
    await db.destroy();
    throw error;
  }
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
