import { mapValues } from 'es-toolkit/object/mapValues';

const STORE_FIELDS = ['id', 'name', 'timezone', 'createdAt'];

export const insertStore = ({ db }, store) => db.insertInto('stores').values(store).execute();

export const selectStore = ({ db }, storeId) =>
  db.selectFrom('stores').select(STORE_FIELDS).where('id', '=', storeId).executeTakeFirst();

const toColumn = (value) => (typeof value === 'boolean' ? Number(value) : value);

export const updateStore = ({ db, storeId }, changes) =>
  db
    .updateTable('stores')
    .set(mapValues(changes, toColumn))
    .where('id', '=', storeId)
    .returning(STORE_FIELDS)
    .executeTakeFirst();

/** Whether anything has been given one of the store's dates. */
export const isInUse = async ({ db, storeId }) => {
  for (const table of ['cashouts', 'shift_reports', 'store_reports', 'audit_events'])
    if (
      await db.selectFrom(table).select('storeId').where('storeId', '=', storeId).limit(1).executeTakeFirst()
    )
      return true;
  return false;
};

/** Makes the user active in the store with that role, whether or not they belong to it already. */
export const saveMembership = ({ db, storeId, now }, userId, role) =>
  db
    .insertInto('memberships')
    .values({ storeId, userId, role, active: 1, createdAt: now })
    .onConflict((conflict) => conflict.columns(['storeId', 'userId']).doUpdateSet({ role, active: 1 }))
    .execute();

export const selectStores = ({ db }) => db.selectFrom('stores').selectAll().orderBy('createdAt').execute();
