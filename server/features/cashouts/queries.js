import { sql } from 'kysely';
import { jsonTextOf, selectionsOf } from '#server/db/jsonRows.js';
import { PAGE_PROBE } from '#server/db/paging.js';
import { prepared, preparedRow, preparedWrites } from '#server/db/prepared.js';
import { recordAgreement } from '../clockCheck/clockCheck.js';
import { advanceLastCashoutDate } from '../customers/queries.js';
import { movePayout } from '../shifts/queries.js';

const NEW_CASHOUT_COLUMNS = [
  'id',
  'storeId',
  'customerId',
  'staffId',
  'type',
  'amountCents',
  'voucherId',
  'note',
  'reason',
  'status',
  'businessDate',
  'createdAt',
  'localDate',
  'localTime',
  'clientRequestId',
];
const DECISION_COLUMNS = ['decision', 'decidedBy', 'decidedAt', 'decisionReason'];

const nameOf = (db, table, nameColumn, id) => db.selectFrom(table).select(nameColumn).where('id', '=', id);

/** Given the `customerId` that all rows share, the database looks that name up once. */
const fieldsOf = (db, customerId = sql.ref('cashouts.customerId')) => {
  const stored = Object.fromEntries(
    [...NEW_CASHOUT_COLUMNS, ...DECISION_COLUMNS].map((column) => [column, sql.ref(`cashouts.${column}`)]),
  );
  const staffName = (id) => nameOf(db, 'users', 'displayName', id);
  return {
    ...stored,
    localDate: sql`coalesce(${stored.localDate}, ${stored.businessDate})`,
    customerName: nameOf(db, 'customers', 'name', customerId),
    staffName: staffName(stored.staffId),
    decidedByName: sql`case when ${stored.decidedBy} is not null then ${staffName(stored.decidedBy)} end`,
  };
};

const withNames = (db) => db.selectFrom('cashouts').select(['seq', ...selectionsOf(fieldsOf(db))]);

const NOT_DECIDED = { decidedAtLabel: sql`null`, selfApproved: sql`json('false')` };

// `json` is the whole answer for a cashout that nobody has decided. Read column by column, a page takes 40% more
// of the server's CPU time.
const asJson = (db, customerId) =>
  db
    .selectFrom('cashouts')
    .select(['seq', 'businessDate', 'decision'])
    .select(jsonTextOf(db, { ...fieldsOf(db, customerId), ...NOT_DECIDED }).as('json'));

// The `|| ''` keeps the planner off the store's index where another condition is far narrower.
const inStoreUnindexed = ($) => sql`"storeId" || '' = ${$.storeId}`;

const findBy = (column) => {
  const query = preparedRow((db, $) => withNames(db).where(column, '=', $.value).where(inStoreUnindexed($)));
  return ({ db, storeId }, value) => query(db, { storeId, value });
};

export const findCashout = findBy('id');
export const findCashoutOfRequest = findBy('clientRequestId');

const conditions = {
  // A cashout is in its customer's store, by a foreign key.
  customerId: ($) =>
    sql`"customerId" = (select id from customers where id = ${$.customerId} and "storeId" = ${$.storeId})`,
  businessDate: ($) => sql`"businessDate" = ${$.businessDate}`,
  fromDate: ($) => sql`"businessDate" >= ${$.fromDate}`,
  staffId: ($) => sql`"staffId" = ${$.staffId}`,
  type: ($) => sql`type = ${$.type}`,
  status: ($) => sql`status = ${$.status}`,
  // Written out, so that the planner can use the index that each of these rare statuses has.
  pending: () => sql`status = 'pending_approval'`,
  rejected: () => sql`status = 'rejected'`,
  receiptId: ($) => sql`id > ${$.receiptId} and id < ${$.receiptId} || '.'`,
  afterSeq: ($) => sql`("businessDate", seq) < (${$.afterDate}, ${$.afterSeq})`,
};

// PostgreSQL expects a customer to have less than a page of cashouts, and would read and sort all of a regular's
// thousands. With a limit that it cannot see, it walks the index and stops.
const UNSEEN_PAGE_PROBE = sql`(select ${sql.lit(PAGE_PROBE)})`;

const buildList = (names) =>
  prepared((db, $) => {
    const list = names.includes('customerId')
      ? asJson(db, $.customerId).limit(UNSEEN_PAGE_PROBE)
      : asJson(db)
          .where(names.includes('receiptId') ? inStoreUnindexed($) : sql`"storeId" = ${$.storeId}`)
          .limit(sql.lit(PAGE_PROBE));
    return list
      .where((eb) => eb.and(names.map((name) => conditions[name]($))))
      .orderBy('businessDate', 'desc')
      .orderBy('seq', 'desc');
  });

const listFor = new Map();

/** A page, newest first, with each cashout as `json`. */
export const selectCashouts = ({ db, storeId }, filter, after) => {
  const pending = filter.status === 'pending_approval';
  const rejected = filter.status === 'rejected';
  const values = { ...filter, storeId, pending, rejected, afterDate: after?.key, afterSeq: after?.seq };
  const names = Object.keys(conditions).filter((name) => values[name]);
  const key = names.join();
  if (!listFor.has(key)) listFor.set(key, buildList(names));
  return listFor.get(key)(db, values);
};

/** What a manager should see before locking: pending, reversed and self-approved cashouts. */
export const selectNotableCashouts = ({ db, storeId }, date) =>
  withNames(db)
    .where('storeId', '=', storeId)
    .where('businessDate', '=', date)
    .where(
      sql`(status = 'pending_approval' or decision = 'reversed' or (decision = 'approved' and "decidedBy" = "staffId"))`,
    )
    .orderBy('seq')
    .execute();

const following = prepared((db, $) =>
  withNames(db)
    .where('storeId', '=', $.storeId)
    .where(sql`("businessDate", seq) > (${$.businessDate}, ${$.seq})`)
    .where('businessDate', '<=', $.lastDate)
    .orderBy('businessDate')
    .orderBy('seq')
    .limit($.limit),
);

/** A batch for export, oldest first. */
export const selectCashoutsAfter = ({ db, storeId }, { businessDate, seq }, lastDate, limit) =>
  following(db, { storeId, businessDate, seq, lastDate, limit });

const latest = prepared((db, $) =>
  db
    .selectFrom('cashouts')
    .select(['customerId', 'amountCents', 'type', 'status'])
    .where('storeId', '=', $.storeId)
    .orderBy('businessDate', 'desc')
    .orderBy('seq', 'desc')
    .limit($.limit),
);
export const selectLatestCashouts = ({ db, storeId }, limit) => latest(db, { storeId, limit });

const counter = preparedRow((db, $) => {
  const inStore = (table) => db.selectFrom(table).where('storeId', '=', $.storeId);
  return db.selectNoFrom([
    inStore('day_locks').select('lockedAt').where('businessDate', '=', $.today).as('lockedAt'),
    inStore('customers').select('name').where('id', '=', $.customerId).as('customerName'),
  ]);
});

/** When today was locked, and the customer's name, in one round trip. Each is null where there is none. */
export const findLockAndCustomer = ({ db, storeId, today }, customerId) =>
  counter(db, { storeId, today, customerId });

const insert = (db, $) =>
  db
    .insertInto('cashouts')
    .values(Object.fromEntries(NEW_CASHOUT_COLUMNS.map((column) => [column, $[column]])));

const writes = [insert, advanceLastCashoutDate, movePayout];
const [record, recordAgreed] = [writes, [...writes, recordAgreement]].map(preparedWrites);

/** Saves a cashout, dates its customer, and adds `cents` to the Payout of its person's saved report. */
export const recordCashout = ({ db, now }, cashout, { cents, phoneAgrees }) =>
  (phoneAgrees ? recordAgreed : record)(db, { now, cents, ...cashout });

export const recordDecision = ({ db, userId, now }, id, outcome) =>
  db
    .updateTable('cashouts')
    .set({ ...outcome, decidedBy: userId, decidedAt: now })
    .where('id', '=', id)
    .execute();
