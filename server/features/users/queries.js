import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';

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

/** A column: 1 where that user is active in some store, 0 where in none of theirs, and null without a store. */
export const activeAnywhere = (query, userIdColumn) =>
  query
    .selectFrom('memberships')
    .select(({ fn }) => fn.max('active').as('active'))
    .whereRef('memberships.userId', '=', userIdColumn)
    .as('activeAnywhere');

export const insertSetupCode = ({ db }, codeHash) =>
  db.insertInto('setup_codes').values({ codeHash }).execute();

export const selectSetupCode = ({ db }, codeHash) =>
  db.selectFrom('setup_codes').selectAll().where('codeHash', '=', codeHash).executeTakeFirst();

export const deleteSetupCodes = ({ db }) => db.deleteFrom('setup_codes').execute();

/** The stores in which this user is the only active manager. */
export const selectStoresLedOnlyBy = ({ db }, userId) =>
  db
    .selectFrom('memberships as own')
    .innerJoin('stores', 'stores.id', 'own.storeId')
    .select(['stores.id', 'stores.name'])
    .where(({ and }) => and({ 'own.userId': userId, 'own.role': 'manager', 'own.active': 1 }))
    .where(({ not, exists, selectFrom }) =>
      not(
        exists(
          selectFrom('memberships as other')
            .select('other.seq')
            .whereRef('other.storeId', '=', 'own.storeId')
            .where('other.userId', '<>', userId)
            .where(({ and }) => and({ 'other.role': 'manager', 'other.active': 1 })),
        ),
      ),
    )
    .orderBy('own.seq')
    .execute();

export const insertReset = ({ db }, reset) => db.insertInto('password_resets').values(reset).execute();

export const selectReset = ({ db, clock }, codeHash) =>
  db
    .selectFrom('password_resets')
    .select(['userId', 'issuedBy'])
    .where('codeHash', '=', codeHash)
    .where('expiresAt', '>', clock().toISOString())
    .executeTakeFirst();

export const deleteResetsOf = ({ db }, userId) =>
  db.deleteFrom('password_resets').where('userId', '=', userId).execute();

/** Each manager who has issued a reset code for the user since then, with their latest, the newest first. */
export const selectResetIssuers = ({ db }, userId, since) =>
  db
    .selectFrom('audit_events as event')
    .leftJoin('users', 'users.id', 'event.actorId')
    .select(({ fn }) => [
      'users.id as issuedBy',
      'users.displayName as issuedByName',
      fn.max('event.createdAt').as('issuedAt'),
    ])
    .where('action', '=', sql.lit('reset_code_issued'))
    .where('staffId', '=', userId)
    .where('event.createdAt', '>', since)
    .groupBy('users.id')
    .orderBy('issuedAt', 'desc')
    .execute();
