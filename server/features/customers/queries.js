import { sql } from 'kysely';
import { preparedRow } from '#server/db/prepared.js';

export const CUSTOMER_COLUMNS = [
  'id',
  'storeId',
  'name',
  'phone',
  'lastCashoutDate',
  'createdBy',
  'createdAt',
  'updatedAt',
];

const inStore = (db, $) =>
  db.selectFrom('customers').select(CUSTOMER_COLUMNS).where('storeId', '=', $.storeId);

const byId = preparedRow((db, $) => inStore(db, $).where('id', '=', $.id));
export const findCustomer = ({ db, storeId }, id) => byId(db, { storeId, id });

export const selectCustomers = async ({ db, storeId }, ids) =>
  ids.length === 0 ? [] : inStore(db, { storeId }).where('id', 'in', ids).execute();

export const selectOthersWithPhone = ({ db, storeId }, { id, phone }) =>
  db
    .selectFrom('customers')
    .select(['id', 'name'])
    .where('storeId', '=', storeId)
    .where('phone', '=', phone)
    .where('id', '!=', id)
    .limit(5)
    .execute();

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
