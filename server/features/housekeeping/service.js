import { DAY_MS, MINUTE_MS } from '#core/dates';
import { COPY_RETENTION_DAYS } from '#core/limits';
import { dialectOf } from '#server/db/prepared.js';
import { writeAccounts } from '#server/db/transactions.js';
import { listDatedFiles, removeFiles } from '#server/files.js';
import { outboxOf } from '#server/mail/outbox.js';
import { fromNow } from '#server/time.js';
import { backUpDaily, backupsOf } from '../backups/backup.js';
import { eraseDueUsers } from '../erasure/service.js';
import { deleteExpired } from './queries.js';

const INTERVAL_MS = MINUTE_MS;

const removeOldFiles = async (context, folder) => {
  const oldest = fromNow(context, -COPY_RETENTION_DAYS * DAY_MS);
  await removeFiles((await listDatedFiles(folder)).filter(({ madeAt }) => madeAt <= oldest));
};

const quickChores = {
  'Erasing accounts': eraseDueUsers,
  'Deleting expired tokens': (context) => writeAccounts(context, deleteExpired),
  'Emptying the outbox': (context) => removeOldFiles(context, outboxOf(context.dataDir)),
};

const slowChores = {
  // One chore: while no new backup can be made, the old ones may be all that is left of the store.
  'The daily backup': async (context) => {
    if (dialectOf(context.db) === 'sqlite' && !context.demo) await backUpDaily(context);
    await removeOldFiles(context, backupsOf(context.dataDir));
  },
};

const run = async (chores, context, log) => {
  for (const [name, chore] of Object.entries(chores))
    await chore(context).catch(({ code, message }) => log.error({ code }, `${name} failed: ${message}`));
};

/** Each chore works from the records and the clock alone, so a run makes up for any downtime. */
export const keepHouse = (context, log) => run({ ...quickChores, ...slowChores }, context, log);

/** Resolves once what is overdue has been erased, to a function that stops after the chore at hand. */
export const startHousekeeping = async (context, log) => {
  await run(quickChores, context, log);
  let round = run(slowChores, context, log);
  const timer = setInterval(() => (round = round.then(() => keepHouse(context, log))), INTERVAL_MS);
  return () => {
    clearInterval(timer);
    return round;
  };
};
