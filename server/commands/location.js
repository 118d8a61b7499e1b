import { existsSync, readFileSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { openDatabase } from '../db/open.js';
import { SQLITE_FILE_NAME } from '../db/sqlite.js';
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
  return { dataDir, isDemo, databaseUrl, sqliteFile: join(dataDir, SQLITE_FILE_NAME) };
};

export const refuseDemo = ({ dataDir, isDemo }, advice) => {
  if (isDemo) throw new Error(`${dataDir} holds the demo store, which never mixes with real data. ${advice}`);
};

/** Runs `work(context)` on a database that exists: a mistyped folder must not pass as an empty store. */
export const withDatabase = async (location, work) => {
  if (!location.databaseUrl && !existsSync(location.sqliteFile))
    throw new Error(`There is no database in ${location.dataDir}. Name the data folder with --data.`);
  const db = await openDatabase(location);
  try {
    return await work({ db, clock: () => new Date(), dataDir: location.dataDir });
  } finally {
    await db.destroy();
  }
};

const addressFileOf = ({ dataDir }) => join(dataDir, 'address');

/** For the commands that print a link. */
export const lastServedAddress = (location) =>
  existsSync(addressFileOf(location)) ? readFileSync(addressFileOf(location), 'utf8') : DEFAULT_ADDRESS;

export const rememberAddress = (location, address) => writePrivateFile(addressFileOf(location), address);
