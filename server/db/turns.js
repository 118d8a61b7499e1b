import pLimit from 'p-limit';
import { isStorageFailure } from './failures.js';

const PATIENCE_MS = 5000;

const queuesOf = new WeakMap();

const queueFor = (db, lockName) => {
  if (!queuesOf.has(db)) queuesOf.set(db, new Map());
  const queues = queuesOf.get(db);
  if (!queues.has(lockName)) queues.set(lockName, { oneAtATime: pLimit(1), failure: null });
  return queues.get(lockName);
};

/**
 * Transactions that need the same PostgreSQL lock wait here, without a connection. Waiting in the database, those of
 * one stuck store would take the whole pool.
 */
export const inTurn = (db, lockName, transact) => {
  const queue = queueFor(db, lockName);
  const joinedAt = performance.now();
  return queue.oneAtATime(async () => {
    // Otherwise each would wait out the same timeout, one after another.
    if (queue.failure && performance.now() - joinedAt > PATIENCE_MS) throw queue.failure;
    queue.failure = null;
    return transact().catch((error) => {
      if (isStorageFailure(error)) queue.failure = error;
      throw error;
    });
  });
};
