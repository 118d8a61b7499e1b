import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

export const TEST_DATABASE_URL = process.env.TEST_DATABASE_URL;

/** Options for a test of what only one of the databases does. */
export const sqliteOnly = { skip: Boolean(TEST_DATABASE_URL) && 'SQLite only' };
export const postgresOnly = { skip: !TEST_DATABASE_URL && 'PostgreSQL only' };

export const runOnPostgres = async (statement, url = TEST_DATABASE_URL) => {
  const { default: pg } = await import('pg');
  const client = new pg.Client(url);
  await client.connect();
  return client.query(statement).finally(() => client.end());
};

/** An empty data folder and, where TEST_DATABASE_URL names a PostgreSQL server, an empty database on it. */
export const createTestLocation = async () => {
  const dataDir = mkdtempSync(join(tmpdir(), 'store-staff-'));
  const removeFolder = () => rmSync(dataDir, { recursive: true, force: true });
  if (!TEST_DATABASE_URL) return { dataDir, remove: removeFolder };

  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await runOnPostgres(`create database ${name}`);
  return {
    dataDir,
    databaseUrl: Object.assign(new URL(TEST_DATABASE_URL), { pathname: name }).href,
    remove: () => runOnPostgres(`drop database if exists ${name} with (force)`).finally(removeFolder),
  };
};
