import { sql } from 'kysely';
import { usingDatabase } from '#server/db/open.js';
import { dialectOf } from '#server/db/prepared.js';
import { writeAccounts } from '#server/db/transactions.js';
import { listExpiredCopies, removeFiles } from '#server/files.js';
import { selectDeletionStates } from '../erasure/queries.js';
import { carryOverDeletions, eraseDueUsers } from '../erasure/service.js';
import { backUpDaily, backupsOf, listBackups } from './backup.js';
import { deleteCredentials } from './queries.js';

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
 * Deletes the expired backups, except the newest daily one: while no new one can be made, it may be all that is
 * left of the store. Once a day, whoever has been erased is erased from that one too.
 */
export const rotateBackups = async (context) => {
  const { dataDir, backups, clock } = context;
  const expired = await listExpiredCopies(backupsOf(dataDir), clock());
  const newest = hasDailyBackups(context) && (await listBackups(dataDir)).at(-1);
  // By how the name starts, which takes in a journal that a crash left beside it.
  const isKept = ({ name }) => newest && name.startsWith(newest.name);
  await removeFiles(expired.filter((file) => !isKept(file)));

  const today = clock().toDateString();
  if (!expired.some(isKept) || backups.erasedFromOn === today) return;
  await eraseInBackup(context, newest.path);
  backups.erasedFromOn = today;
};
