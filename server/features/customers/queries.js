import { sql } from 'kysely';
import { jsonField, jsonRows, selectionsOf } from '#server/db/jsonRows.js';
import { prepared, preparedRow } from '#server/db/prepared.js';

const ROWS_PER_BATCH = 500;

export const CUSTOMER_COLUMNS = [
  'id',
  'storeId',
  'name',
  'phone',
  'note',
  'lastCashoutDate',
  'createdBy',
  'createdAt',
  'updatedAt',
];

const inStore = (db, $) =>
  db.selectFrom('customers').select(CUSTOMER_COLUMNS).where('storeId', '=', $.storeId);

const byId = preparedRow((db, $) => inStore(db, $).where('id', '=', $.id));
export const findCustomer = ({ db, storeId }, id) => byId(db, { storeId, id });

const HAS_NAMESAKE = sql`exists (select 1 from customers as other where other."storeId" = customers."storeId"
  and other."foldedName" = customers."foldedName" and other.seq <> customers.seq)`.as('hasNamesake');

export const selectCustomers = async ({ db, storeId }, ids) => {
  if (ids.length === 0) return [];
  const rows = await inStore(db, { storeId }).select(HAS_NAMESAKE).where('id', 'in', ids).execute();
  return rows.map((row) => ({ ...row, hasNamesake: Boolean(row.hasNamesake) }));
};

const batchAfter = ({ db, storeId }, { foldedName, seq }) =>
  inStore(db, { storeId })
    .select(['foldedName', 'searchName', 'seq'])
    .where(sql`("foldedName", seq)`, '>', sql`(${foldedName}, ${seq})`)
    .orderBy('foldedName')
    .orderBy('seq')
    .limit(ROWS_PER_BATCH)
    .execute();

/** All of the store's customers in name order, a few hundred at a time. */
export async function* customerBatches(scope) {
  let rows = await batchAfter(scope, { foldedName: '', seq: 0 });
  for (; rows.length > 0; rows = await batchAfter(scope, rows.at(-1))) yield rows;
}

export const countCustomers = ({ db, storeId }) =>
  db
    .selectFrom('customers')
    .select(db.fn.countAll().as('count'))
    .where('storeId', '=', storeId)
    .executeTakeFirst();

/** The highest row number of any store's customers. */
export const selectLastSeq = async ({ db }) =>
  (await db.selectFrom('customers').select(db.fn.max('seq').as('seq')).executeTakeFirst()).seq ?? 0;

// Given the store too, the databases would read the store's whole index instead of these few rows.
export const selectAddedSince = async ({ db, storeId }, seq) => {
  const rows = db.selectFrom('customers').select(['storeId', 'searchName', 'phone']).where('seq', '>', seq);
  return (await rows.orderBy('seq').execute()).filter((row) => row.storeId === storeId);
};

const LISTED_COLUMNS = ['id', 'name', 'foldedName', 'searchName', 'phone', 'note'];

// Building and parsing a statement with thousands of values would add seconds to an import.
const insertListed = prepared((db, $) => {
  const values = {
    ...Object.fromEntries(LISTED_COLUMNS.map((column) => [column, jsonField(column)])),
    storeId: $.storeId,
    createdBy: $.userId,
    createdAt: $.now,
    updatedAt: $.now,
  };
  return db
    .insertInto('customers')
    .columns(Object.keys(values))
    .expression(db.selectFrom(jsonRows(db, $.list)).select(selectionsOf(values)));
});
export const insertCustomers = ({ db, storeId, userId, now }, customers) =>
  insertListed(db, { storeId, userId, now, list: JSON.stringify(customers) });

/** False when the id is taken. */
export const insertCustomer = async ({ db }, customer) =>
  Boolean(
    await db
      .insertInto('customers')
      .values(customer)
      .onConflict((conflict) => conflict.column('id').doNothing())
      .returning('id')
      .executeTakeFirst(),
  );

export const updateCustomer = ({ db }, id, changes) =>
  db.updateTable('customers').set(changes).where('id', '=', id).execute();

export const advanceLastCashoutDate = (db, $) =>
  db
    .updateTable('customers')
    .set({ lastCashoutDate: $.businessDate })
    .where('id', '=', $.customerId)
    .where(sql`coalesce("lastCashoutDate", '')`, '<', $.businessDate);

export const deleteCustomer = ({ db }, id) => db.deleteFrom('customers').where('id', '=', id).execute();
