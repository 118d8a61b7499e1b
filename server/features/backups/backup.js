import { once } from 'node:events';
import { statSync } from 'node:fs';
import { join } from 'node:path';
import { Worker } from 'node:worker_threads';
import { sql } from 'kysely';
import { DAY_MS } from '#core/dates';
import { usingDatabase } from '#server/db/open.js';
import { dropOldRowVersions } from '#server/db/scrub.js';
import { sqliteFileIn } from '#server/db/sqlite.js';
import { readSnapshot } from '#server/db/transactions.js';
import {
  datedName,
  freeBytesAt,
  listDatedFiles,
  makePrivateFolder,
  moveDurably,
  writePrivateFile,
} from '#server/files.js';
import { fromNow } from '#server/time.js';
import { anyUserExists } from '../users/queries.js';
import { inScratchFolder } from './scratch.js';
import { copyToSqlite } from './tables.js';

const DAILY_NAME = 'daily.sqlite';

export const backupsOf = (dataDir) => join(dataDir, 'backups');

/** The daily backups, oldest first. */
export const listBackups = async (dataDir) =>
  (await listDatedFiles(backupsOf(dataDir))).filter(({ name }) => name.endsWith(DAILY_NAME));

/** The same, but one dated in the future counts as oldest: it was made before the clock was set back. */
export const listBackupsByAge = async (dataDir, now) => {
  const isFuture = ({ madeAt }) => madeAt > now.toISOString();
  return (await listBackups(dataDir)).sort((one, other) => isFuture(other) - isFuture(one));
};

/** A copy of one moment of a SQLite file, made in a thread so that a server goes on paying out meanwhile. */
export const snapshotSqlite = async (source, target) => {
  await writePrivateFile(target, '');
  await once(
    new Worker(new URL('./snapshotWorker.js', import.meta.url), { workerData: { source, target } }),
    'exit',
  );
};

const snapshotPostgres = (databaseUrl, scratchDir) =>
  usingDatabase({ databaseUrl }, (db) =>
    usingDatabase({ dataDir: scratchDir }, async (copy) => {
      await readSnapshot({ db }, (snapshot) => copyToSqlite(snapshot.db, copy));
      await sql`pragma journal_mode = delete`.execute(copy);
    }),
  );

/** Writes either database to `file` as SQLite. The file appears whole and on disk, or not at all. */
export const writeBackup = ({ dataDir, databaseUrl }, file) =>
  inScratchFolder({ dataDir }, file, async (scratchDir) => {
    if (databaseUrl) await snapshotPostgres(databaseUrl, scratchDir);
    else await snapshotSqlite(sqliteFileIn(dataDir), sqliteFileIn(scratchDir));
    await moveDurably(sqliteFileIn(scratchDir), file);
  });

// A backup that filled the disk would stop cashouts.
const refuseWithoutRoom = async (dataDir) => {
  if ((await freeBytesAt(backupsOf(dataDir))) < 2 * statSync(sqliteFileIn(dataDir)).size)
    throw new Error('The disk is nearly full, so the daily backup was skipped');
};

/** For SQLite. Does nothing when the last one is under a day old, or before set-up. */
export const backUpDaily = async (context) => {
  const { db, dataDir, clock } = context;
  const [dayAgo, now] = [fromNow(context, -DAY_MS), fromNow(context, 0)];
  const isFresh = ({ madeAt }) => madeAt > dayAgo && madeAt <= now;
  if ((await listBackups(dataDir)).some(isFresh) || !(await readSnapshot(context, anyUserExists))) return;

  await dropOldRowVersions(db);
  await makePrivateFolder(backupsOf(dataDir));
  await refuseWithoutRoom(dataDir);
  await writeBackup({ dataDir }, join(backupsOf(dataDir), datedName(clock(), DAILY_NAME)));
};
