import { existsSync } from 'node:fs';
import { copyFile, rm } from 'node:fs/promises';
import { join } from 'node:path';
import Database from 'better-sqlite3';
import { MIGRATION_NAMES } from '#server/db/migrate.js';
import { usingDatabase } from '#server/db/open.js';
import { shutOutServers } from '#server/db/postgres.js';
import { sqliteFileIn } from '#server/db/sqlite.js';
import { writeAccounts } from '#server/db/transactions.js';
import { datedName, makePrivateFolder, moveDurably } from '#server/files.js';
import { checkRecords } from '../check/service.js';
import { eraseDueUsers } from '../erasure/service.js';
import { backupsOf, snapshotSqlite, writeBackup } from './backup.js';
import { carryOverAccess, NO_ACCESS_KNOWN, voidVouchers } from './carryOver.js';
import { deleteCredentials, selectAccess, selectSpentVoucherIds } from './queries.js';
import { inScratchFolder } from './scratch.js';
import { copyToPostgres } from './tables.js';

const usingSqliteFile = (file, options, work) => {
  const database = new Database(file, { fileMustExist: true, ...options });
  try {
    return work(database);
  } finally {
    database.close();
  }
};

const refuseUnlessBackup = (file) => {
  if (!existsSync(file)) throw new Error(`There is no file ${file}.`);
  try {
    usingSqliteFile(file, { readonly: true }, (database) => {
      const isOurs = database
        .prepare('select 1 from kysely_migration where name = ?')
        .get(MIGRATION_NAMES[0]);
      const health = database.pragma('integrity_check', { simple: true });
      if (!isOurs || health !== 'ok') throw new Error(isOurs ? health : 'another program wrote it');
    });
  } catch (cause) {
    throw new Error(`${file} is damaged or is not a store-staff backup (${cause.message}).`, { cause });
  }
};

// Any other connection to a SQLite file in WAL mode keeps an exclusive lock from being had.
const refuseIfServed = (sqliteFile) => {
  try {
    usingSqliteFile(sqliteFile, { timeout: 0 }, (database) =>
      database.exec('pragma locking_mode = exclusive; begin exclusive; commit'),
    );
  } catch (cause) {
    if (cause.code === 'SQLITE_BUSY')
      throw new Error('A server is using this data folder. Stop it first.', { cause });
  }
};

/** Runs `work(transaction)` on PostgreSQL, unless a server is running on it. */
const whileUnserved = (target, work) =>
  usingDatabase(target, (db) =>
    db.transaction().execute(async (transaction) => {
      if (!(await shutOutServers(transaction)))
        throw new Error('A server is using this database. Stop every one of them first.');
      return work(transaction);
    }),
  );

/** What a restore would replace. A SQLite file that cannot be read still counts as data. */
const inspectTarget = async (target) => {
  const known = { hasData: true, access: NO_ACCESS_KNOWN, spentIds: new Set() };
  const read = async (db) => {
    known.access = await selectAccess({ db });
    known.hasData = known.access.users.length > 0;
    known.spentIds = await selectSpentVoucherIds({ db });
  };
  if (target.databaseUrl) await whileUnserved(target, read);
  else if (!existsSync(sqliteFileIn(target.dataDir))) known.hasData = false;
  else {
    refuseIfServed(sqliteFileIn(target.dataDir));
    // What was read before the damage was met still counts.
    await usingDatabase(target, read).catch(() => {});
  }
  return known;
};

const keepReplaced = async (target, file) => {
  await makePrivateFolder(backupsOf(target.dataDir));
  if (target.databaseUrl) return writeBackup(target, file);
  // Byte for byte, since it may be too damaged to read.
  const sqliteFile = sqliteFileIn(target.dataDir);
  if (existsSync(`${sqliteFile}-wal`)) await copyFile(`${sqliteFile}-wal`, `${file}-wal`);
  await copyFile(sqliteFile, file);
};

// The server may have been off since before someone's erasure fell due, and this copy lasts another week.
// One that is too damaged to change must not stop the restore.
const eraseOverdueIn = (sqliteFile, clock) =>
  usingDatabase({ sqliteFile }, (db) => eraseDueUsers({ db, clock })).catch(() => {});

const install = async (staged, target) => {
  if (target.databaseUrl)
    return usingDatabase(staged, (sqlite) => whileUnserved(target, (db) => copyToPostgres(sqlite, db)));
  const sqliteFile = sqliteFileIn(target.dataDir);
  // SQLite would replay the old database's journal into the new one.
  for (const journal of ['-wal', '-shm']) await rm(`${sqliteFile}${journal}`, { force: true });
  await moveDurably(sqliteFileIn(staged.dataDir), sqliteFile);
};

/**
 * Makes `target` hold the backup. All changes are made to a copy first, so a restore that fails leaves the
 * target as it was. Gives `{ access, voided, mismatches, replacedFile }`.
 */
export const restoreBackup = async (target, file, { force, nothingPaidSince, clock }) => {
  refuseUnlessBackup(file);
  const { hasData, access, spentIds } = await inspectTarget(target);
  if (hasData && !force)
    throw new Error(
      'This database already holds data. Restore into an empty one, or add --force to replace it.',
    );

  await makePrivateFolder(target.dataDir);
  return inScratchFolder(target, sqliteFileIn(target.dataDir), async (scratchDir) => {
    const staged = { dataDir: scratchDir };
    await snapshotSqlite(file, sqliteFileIn(scratchDir));
    const outcome = await usingDatabase(staged, async (db) => ({
      ...(await writeAccounts({ db, clock }, async (scope) => {
        await deleteCredentials(scope);
        return {
          access: await carryOverAccess(scope, access),
          voided: await voidVouchers(scope, spentIds, { nothingPaidSince }),
        };
      })),
      mismatches: await checkRecords(db),
    }));

    if (!target.databaseUrl) refuseIfServed(sqliteFileIn(target.dataDir));
    const replacedFile = hasData && join(backupsOf(target.dataDir), datedName(clock(), 'replaced.sqlite'));
    if (replacedFile) await keepReplaced(target, replacedFile);
    if (access.users.length > 0) await eraseOverdueIn(replacedFile, clock);
    await install(staged, target);
    return { ...outcome, replacedFile };
  });
};
