import { randomUUID } from 'node:crypto';

const users = (db) =>
  db
    .selectFrom('users')
    .leftJoin('photos', 'photos.userId', 'users.id')
    .selectAll('users')
    .select('photos.id as photoId');

export const selectUser = ({ db }, userId) => users(db).where('users.id', '=', userId).executeTakeFirst();

export const selectUserByEmail = ({ db }, email) => users(db).where('email', '=', email).executeTakeFirst();

export const anyUserExists = async ({ db }) =>
  Boolean(await db.selectFrom('users').select('id').limit(1).executeTakeFirst());

export const insertUser = async ({ db, now }, { displayName, email, passwordHash }) => {
  const id = randomUUID();
  await db.insertInto('users').values({ id, displayName, email, passwordHash, createdAt: now }).execute();
  return id;
};

export const updateUser = ({ db }, userId, changes) =>
  db.updateTable('users').set(changes).where('id', '=', userId).execute();

/** Every store the user belongs to, active or not, in the order they joined. */
export const selectStoresOf = ({ db }, userId) =>
  db
    .selectFrom('memberships')
    .innerJoin('stores', 'stores.id', 'memberships.storeId')
    .select(['stores.id', 'name', 'timezone', 'role', 'active'])
    .where('userId', '=', userId)
    .orderBy('memberships.seq')
    .execute();

export const insertSetupCode = ({ db }, codeHash) =>
  db.insertInto('setup_codes').values({ codeHash }).execute();

export const selectSetupCode = ({ db }, codeHash) =>
  db.selectFrom('setup_codes').selectAll().where('codeHash', '=', codeHash).executeTakeFirst();

export const deleteSetupCodes = ({ db }) => db.deleteFrom('setup_codes').execute();
