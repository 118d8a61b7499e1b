import { existsSync, readFileSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { usingDatabase } from '../db/open.js';
import { sqliteFileIn } from '../db/sqlite.js';
import { writePrivateFile } from '../files.js';

const DEFAULT_ADDRESS = 'http://127.0.0.1:8080';

export const demoMarkOf = (dataDir) => join(dataDir, 'DEMO');

/** Where a command's data is. A demo store is always the SQLite file in its own folder. */
export const locate = ({ data, demo = false }) => {
  const dataDir = resolve(data ?? (demo ? 'demo-data' : 'data'));
  const isDemo = demo || existsSync(demoMarkOf(dataDir));
  const databaseUrl = (!isDemo && process.env.DATABASE_URL) || undefined;
  if (databaseUrl && !/^postgres(ql)?:\/\//.test(databaseUrl))
    throw new Error(
      'Write DATABASE_URL like postgres://USER:PASSWORD@HOST/DATABASE, or unset it for SQLite.',
    );
  return { dataDir, isDemo, databaseUrl, sqliteFile: sqliteFileIn(dataDir) };
};

export const refuseDemo = ({ dataDir, isDemo }, advice) => {
  if (isDemo) throw new Error(`${dataDir} holds the demo store, which never mixes with real data. ${advice}`);
};

/** A mistyped folder must not pass as an empty store. */
export const refuseWithoutDatabase = ({ dataDir, databaseUrl, sqliteFile }) => {
  if (!databaseUrl && !existsSync(sqliteFile))
    throw new Error(`There is no database in ${dataDir}. Name the data folder with --data.`);
};

/** Runs `work(context)` on a database that exists. */
export const withDatabase = (location, work) => {
  refuseWithoutDatabase(location);
  return usingDatabase(location, (db) => work({ db, clock: () => new Date(), dataDir: location.dataDir }));
};

const addressFileOf = ({ dataDir }) => join(dataDir, 'address');

/** For the commands that print a link. */
export const lastServedAddress = (location) =>
  existsSync(addressFileOf(location)) ? readFileSync(addressFileOf(location), 'utf8') : DEFAULT_ADDRESS;

export const rememberAddress = (location, address) => writePrivateFile(addressFileOf(location), address);
