import { businessDateAt } from '#core/storeTime';
import { dialectOf, prepared } from './prepared.js';

/**
 * A scope is who acts, where and when: `{ db, clock, userId, storeId, timezone }`, to which this adds
 * `now` (ISO text) and `today` (the store's business date). Services and queries take it as their first argument.
 */
export const atPresent = (scope) => {
  const now = scope.clock();
  return { ...scope, now: now.toISOString(), today: businessDateAt(now, scope.timezone) };
};

const lockStoreRow = prepared((db, $) =>
  db.selectFrom('stores').select('id').where('id', '=', $.storeId).forNoKeyUpdate(),
);

/**
 * One transaction that first locks the store, then reads the clock. In that order, a write that waited
 * across midnight or behind a day's lock cannot land on the date it started in.
 */
export const writeInStore = (scope, work) =>
  scope.db.transaction().execute(async (db) => {
    if (dialectOf(db) === 'postgres') await lockStoreRow(db, scope);
    return work(atPresent({ ...scope, db }));
  });

/** Several reads that see one moment, so that totals agree with their parts. */
export const readSnapshot = (scope, work) =>
  scope.db
    .transaction()
    .setAccessMode('read only')
    .setIsolationLevel('repeatable read')
    .execute((db) => work({ ...scope, db }));
