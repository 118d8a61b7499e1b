const STORE_FIELDS = ['id', 'name', 'timezone', 'createdAt'];

export const insertStore = ({ db }, store) => db.insertInto('stores').values(store).execute();

export const selectStore = ({ db }, storeId) =>
  db.selectFrom('stores').select(STORE_FIELDS).where('id', '=', storeId).executeTakeFirst();

export const updateStoreName = ({ db, storeId }, name) =>
  db.updateTable('stores').set({ name }).where('id', '=', storeId).returning(STORE_FIELDS).executeTakeFirst();

/** Gives nothing, and changes nothing, when the user already belongs to the store. */
export const insertMembership = ({ db, storeId, now }, userId, role) =>
  db
    .insertInto('memberships')
    .values({ storeId, userId, role, active: 1, createdAt: now })
    .onConflict((conflict) => conflict.columns(['storeId', 'userId']).doNothing())
    .returning('seq')
    .executeTakeFirst();

export const selectStores = ({ db }) => db.selectFrom('stores').selectAll().orderBy('createdAt').execute();
