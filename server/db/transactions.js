import { sql } from 'kysely';
import { todayAt } from '#core/storeTime';
import { dialectOf, preparedRow } from './prepared.js';
import { inSharedCommit } from './sharedCommits.js';
import { STORE_RULE_COLUMNS, storeRulesOf } from './storeRules.js';
import { inTurn } from './turns.js';

/**
 * A scope is who acts, where and when: `{ db, clock, userId, storeId }`, to which this adds the store's rules
 * (`settings` among them), `now` (ISO text) and `today` (the store's business date). Services and queries take it
 * as their first argument.
 */
export const atPresent = (scope, storeRow) => {
  const now = scope.clock();
  const rules = storeRulesOf(storeRow);
  return Object.assign({}, scope, rules, { now: now.toISOString(), today: todayAt(now, rules) });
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

const write = ({ db }, lockName, work) =>
  dialectOf(db) === 'postgres'
    ? inTurn(db, lockName, () => db.transaction().execute(work))
    : inSharedCommit(db, work);

/**
 * One transaction that first locks the store, then reads its settings and the clock. In that order, a write that
 * waited across the day's end, behind a day's lock or behind a change of settings cannot act on what it started with.
 */
export const writeInStore = (scope, work) =>
  write(scope, scope.storeId, async (db) => work(await lockStore({ ...scope, db })));

/** Several reads that see one moment, so that totals agree with their parts. */
export const readSnapshot = (scope, work) =>
  scope.db
    .transaction()
    .setAccessMode('read only')
    .setIsolationLevel('repeatable read')
    .execute((db) => work({ ...scope, db }));

const ACCOUNTS_LOCK = 0x5354_4146;
const STORE_LOCK_TRY_MS = 200;
const STORE_LOCK_WAIT_MS = 6000;
const LOCK_TIMEOUT = '55P03';

const tryWriteAccounts = (scope, work) =>
  write(scope, 'accounts', async (db) => {
    if (dialectOf(db) === 'postgres') await sql`select pg_advisory_xact_lock(${ACCOUNTS_LOCK})`.execute(db);
    return work({ ...scope, db, now: scope.clock().toISOString() });
  });

/**
 * One transaction for a change to accounts, sessions or memberships. These span stores and are rare, so they
 * all take turns. Money writes never wait for this lock. One that finds its store locked gives up its turn and
 * starts again, so that other stores' sign-ins do not wait with it: `work` must change nothing but the database.
 */
export const writeAccounts = async (scope, work) => {
  const deadline = performance.now() + STORE_LOCK_WAIT_MS;
  for (;;) {
    try {
      return await tryWriteAccounts(scope, work);
    } catch (error) {
      if (error.code !== LOCK_TIMEOUT || performance.now() > deadline) throw error;
    }
  }
};

/** Within `writeAccounts`: locks a store too, as `writeInStore` does, and gives the scope for acting in it. */
export const enterStore = async (scope, store) => {
  const { db } = scope;
  if (dialectOf(db) === 'postgres')
    await sql`set local lock_timeout = ${sql.lit(STORE_LOCK_TRY_MS)}`.execute(db);
  return lockStore({ ...scope, storeId: store.id, storeName: store.name });
};

/**
 * For a write that a read sets off, and that the next request would make again. The read does not wait for it while
 * another program holds SQLite's write lock. Otherwise it comes first all the same, as SQLite has one connection.
 */
export const besideRead = async ({ db }, writing) => {
  if (dialectOf(db) === 'postgres') await writing;
  else writing.catch(() => {});
};
