import { MINUTE_MS } from '#core/dates';
import { writeAccounts } from '#server/db/transactions.js';
import { listExpiredCopies, removeFiles } from '#server/files.js';
import { outboxOf } from '#server/mail/outbox.js';
import { backupsOf } from '../backups/backup.js';
import { attemptDailyBackup, hasDailyBackups, rotateBackups } from '../backups/rotation.js';
import { removeAbandonedScratch } from '../backups/scratch.js';
import { eraseDueUsers } from '../erasure/service.js';
import { deleteExpired } from './queries.js';

const INTERVAL_MS = MINUTE_MS;

const quickChores = {
  'Erasing accounts': eraseDueUsers,
  'Deleting expired tokens': (context) => writeAccounts(context, deleteExpired),
  'Removing unfinished backups': async ({ dataDir }) => {
    for (const folder of [backupsOf(dataDir), dataDir]) await removeAbandonedScratch(folder);
  },
  'Emptying the outbox': async ({ dataDir, clock }) =>
    removeFiles(await listExpiredCopies(outboxOf(dataDir), clock())),
};

const slowChores = {
  'The daily backup': async (context) => hasDailyBackups(context) && attemptDailyBackup(context),
  'Clearing old backups': rotateBackups,
};

const run = async (chores, context, log) => {
  for (const [name, chore] of Object.entries(chores))
    await chore(context).catch(({ code, message }) => log.error({ code }, `${name} failed: ${message}`));
};

/** Each chore works from the records and the clock alone, so a run makes up for any downtime. */
export const runHousekeeping = (context, log) => run({ ...quickChores, ...slowChores }, context, log);

/** Resolves once what is overdue has been erased, to a function that stops after the chore at hand. */
export const startHousekeeping = async (context, log) => {
  await run(quickChores, context, log);
  let round = run(slowChores, context, log);
  const timer = setInterval(() => (round = round.then(() => runHousekeeping(context, log))), INTERVAL_MS);
  return () => {
    clearInterval(timer);
    return round;
  };
};
