import { sql } from 'kysely';
import { dialectOf } from './prepared.js';

// The wait stops the whole process, so it is short. The daily backup tries again.
const READER_WAIT_MS = 200;

const emptyJournal = (db) =>
  db.connection().execute(async (connection) => {
    const pragma = async (text) => (await sql.raw(`pragma ${text}`).execute(connection)).rows[0];
    const { timeout } = await pragma('busy_timeout');
    await pragma(`busy_timeout = ${READER_WAIT_MS}`);
    await pragma('wal_checkpoint(truncate)').finally(() => pragma(`busy_timeout = ${timeout}`));
  });

/** Drops the old versions of rows that a database keeps after a change, erased personal details among them. */
export const dropOldRowVersions = (db) =>
  dialectOf(db) === 'sqlite' ? emptyJournal(db) : sql`vacuum users, photos, invitations`.execute(db);
