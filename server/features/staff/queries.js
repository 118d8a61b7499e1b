import { sql } from 'kysely';

// A manager's decisions and locks are all in the audit trail, where everyone's joining is too.
const hasRecords = ({ or, exists, selectFrom }) => {
  const madeBy = (table, column) =>
    selectFrom(table)
      .select(`${table}.storeId`)
      .whereRef(`${table}.storeId`, '=', 'member.storeId')
      .whereRef(`${table}.${column}`, '=', 'member.userId');
  return or([
    exists(madeBy('shift_reports', 'staffId')),
    exists(madeBy('audit_events', 'actorId').where('action', '<>', 'staff_joined')),
    exists(madeBy('vouchers', 'issuedBy')),
    exists(madeBy('customers', 'createdBy')),
    exists(madeBy('cashouts', 'staffId')),
  ]);
};

const members = ({ db, storeId }) =>
  db
    .selectFrom('memberships as member')
    .innerJoin('users', 'users.id', 'member.userId')
    .leftJoin('photos', 'photos.userId', 'users.id')
    .selectAll('users')
    .select((query) => [
      'member.role',
      'member.active',
      'photos.id as photoId',
      sql`case when ${hasRecords(query)} then 1 else 0 end`.as('hasRecords'),
      query
        .selectFrom('memberships')
        .select(({ fn }) => fn.max('active').as('active'))
        .whereRef('memberships.userId', '=', 'member.userId')
        .as('activeAnywhere'),
    ])
    .where('member.storeId', '=', storeId);

export const selectMembers = (scope) => members(scope).execute();

export const selectMember = (scope, userId) =>
  members(scope).where('users.id', '=', userId).executeTakeFirst();

export const countActiveManagers = async ({ db, storeId }) => {
  const { managers } = await db
    .selectFrom('memberships')
    .select(({ fn }) => fn.countAll().as('managers'))
    .where(({ and }) => and({ storeId, role: 'manager', active: 1 }))
    .executeTakeFirstOrThrow();
  return managers;
};

export const updateMembership = ({ db, storeId }, userId, changes) =>
  db
    .updateTable('memberships')
    .set(changes)
    .where(({ and }) => and({ storeId, userId }))
    .execute();

export const deleteMembership = ({ db, storeId }, userId) =>
  db
    .deleteFrom('memberships')
    .where(({ and }) => and({ storeId, userId }))
    .execute();
