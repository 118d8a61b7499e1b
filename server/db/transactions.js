import { sql } from 'kysely';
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

const ACCOUNTS_LOCK = 0x5354_4146;

/**
 * One transaction for a change to accounts, sessions or memberships. These span stores and are rare, so they
 * all take turns. Money writes never wait for this lock.
 */
export const writeAccounts = (scope, work) =>
  scope.db.transaction().execute(async (db) => {
    if (dialectOf(db) === 'postgres') await sql`select pg_advisory_xact_lock(${ACCOUNTS_LOCK})`.execute(db);
    return work({ ...scope, db, now: scope.clock().toISOString() });
  });

/** Within `writeAccounts`: locks a store too, as `writeInStore` does, and gives the scope for acting in it. */
export const enterStore = async (scope, store) => {
  const inStore = { ...scope, storeId: store.id, storeName: store.name, timezone: store.timezone };
  if (dialectOf(scope.db) === 'postgres') await lockStoreRow(scope.db, inStore);
  return atPresent(inStore);
};
