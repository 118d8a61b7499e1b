import { setImmediate } from 'node:timers/promises';
import { CompiledQuery } from 'kysely';
import { isStorageFailure } from './failures.js';

const [MARK, UNDO, RELEASE] = ['savepoint', 'rollback to', 'release'].map((command) =>
  CompiledQuery.raw(`${command} one_write`),
);

const attempt = async (transaction, work) => {
  await transaction.executeQuery(MARK);
  const [outcome] = await Promise.allSettled([work(transaction)]);
  if (outcome.status === 'rejected') {
    // After a full disk SQLite may have undone the earlier writes too, so all fail together.
    if (isStorageFailure(outcome.reason)) throw outcome.reason;
    await transaction.executeQuery(UNDO);
  }
  await transaction.executeQuery(RELEASE);
  return outcome;
};

const openGroups = new WeakMap();

const commitTogether = async (db, works) => {
  await setImmediate();
  openGroups.delete(db);
  return db.transaction().execute(async (transaction) => {
    const outcomes = [];
    for (const work of works) outcomes.push(await attempt(transaction, work));
    return outcomes;
  });
};

/**
 * SQLite's writes that arrive in one turn of the event loop run in order and share a commit, which is half of a
 * cashout's time. One that throws is undone alone. None is answered, not even with a refusal, until all are on disk.
 */
export const inSharedCommit = async (db, work) => {
  if (!openGroups.has(db)) {
    const works = [];
    openGroups.set(db, { works, outcomes: commitTogether(db, works) });
  }
  const { works, outcomes } = openGroups.get(db);
  const place = works.push(work) - 1;
  const { status, value, reason } = (await outcomes)[place];
  if (status === 'rejected') throw reason;
  return value;
};
