import { sql } from 'kysely';
import { usingDatabase } from '#server/db/open.js';
import { dialectOf } from '#server/db/prepared.js';
import { writeAccounts } from '#server/db/transactions.js';
import { listExpiredCopies, removeFiles } from '#server/files.js';
import { selectDeletionStates } from '../erasure/queries.js';
import { carryOverDeletions, eraseDueUsers } from '../erasure/service.js';
import { backUpDaily, backupsOf, listBackupsByAge } from './backup.js';
import { deleteCredentials } from './queries.js';

const BACKUPS_KEPT = 7;

export const hasDailyBackups = ({ db, demo }) => dialectOf(db) === 'sqlite' && !demo;

/** Sets `context.backups.isFailing`, which the health check and managers' Home show. */
export const attemptDailyBackup = async (context) => {
  try {
    await backUpDaily(context);
    context.backups.isFailing = false;
  } catch (error) {
    context.backups.isFailing = true;
    throw error;
  }
};

/** Erases inside a backup, as a restore of it would. That needs a few pages of room, not a second copy. */
const eraseInBackup = async ({ db: live, clock }, sqliteFile) => {
  // Where the live database is too damaged to say, the backup's own requests still fall due.
  const people = await selectDeletionStates({ db: live }).catch(() => []);
  await usingDatabase({ sqliteFile }, async (db) => {
    await writeAccounts({ db, clock }, async (scope) => {
      await deleteCredentials(scope);
      await carryOverDeletions(scope, people);
    });
    await eraseDueUsers({ db, clock });
    await sql`pragma journal_mode = delete`.execute(db);
  });
};

/**
 * Deletes the expired backups, except the newest seven daily ones: they look just as old when the clock has jumped,
 * or while no new one can be made. Once a day, whoever has been erased is erased from those too.
 */
export const rotateBackups = async (context) => {
  const { dataDir, backups, clock } = context;
  const expired = await listExpiredCopies(backupsOf(dataDir), clock());
  const kept = hasDailyBackups(context)
    ? (await listBackupsByAge(dataDir, clock())).slice(-BACKUPS_KEPT)
    : [];
  // By how the name starts, which takes in a journal that a crash left beside it.
  await removeFiles(expired.filter((file) => !kept.some(({ name }) => file.name.startsWith(name))));

  const today = clock().toDateString();
  const erasedOn = (backups.erasedOn ??= {});
  const failures = [];
  for (const { name, path } of kept) {
    if (erasedOn[name] === today || !expired.some((file) => file.name === name)) continue;
    await eraseInBackup(context, path).then(
      () => (erasedOn[name] = today),
      ({ message }) => failures.push(`${name}: ${message}`),
    );
  }
  if (failures.length > 0) throw new Error(failures.join('; '));
};
