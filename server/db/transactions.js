import { sql } from 'kysely';
import { todayAt } from '#core/storeTime';
import { dialectOf, preparedRow } from './prepared.js';
import { STORE_RULE_COLUMNS, storeRulesOf } from './storeRules.js';

/**
 * A scope is who acts, where and when: `{ db, clock, userId, storeId }`, to which this adds the store's rules
 * (`settings` among them), `now` (ISO text) and `today` (the store's business date). Services and queries take it
 * as their first argument.
 */
export const atPresent = (scope, storeRow) => {
  const now = scope.clock();
  const rules = storeRulesOf(storeRow);
  return { ...scope, ...rules, now: now.toISOString(), today: todayAt(now, rules) };
};

// PostgreSQL gives the row as it stands once the lock is won. SQLite's transaction holds its lock already.
const lockStoreRow = preparedRow((db, $) =>
  db
    .selectFrom('stores')
    .select(STORE_RULE_COLUMNS)
    .where('id', '=', $.storeId)
    .$if(dialectOf(db) === 'postgres', (query) => query.forNoKeyUpdate()),
);

const lockStore = async (scope) => atPresent(scope, await lockStoreRow(scope.db, scope));

/**
 * One transaction that first locks the store, then reads its settings and the clock. In that order, a write that
 * waited across the day's end, behind a day's lock or behind a change of settings cannot act on what it started with.
 */
export const writeInStore = (scope, work) =>
  scope.db.transaction().execute(async (db) => work(await lockStore({ ...scope, db })));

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
export const enterStore = (scope, store) => lockStore({ ...scope, storeId: store.id, storeName: store.name });
