import { prepared, preparedRow } from '#server/db/prepared.js';
import { activeAnywhere } from '../users/queries.js';

export const hasRecords = async ({ db, storeId }, userId) => {
  const madeBy = (table, column) =>
    db.selectFrom(table).select('storeId').where('storeId', '=', storeId).where(column, '=', userId);
  const searches = [
    madeBy('shift_reports', 'staffId'),
    madeBy('cashouts', 'staffId'),
    // A manager's decisions, submits and locks are all in the audit trail, as is everyone's joining.
    madeBy('audit_events', 'actorId').where('action', '<>', 'staff_joined'),
    madeBy('vouchers', 'issuedBy'),
    madeBy('customers', 'createdBy'),
  ];
  for (const search of searches) if (await search.limit(1).executeTakeFirst()) return true;
  return false;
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
      'member.createdAt as joinedAt',
      activeAnywhere(query, 'member.userId'),
    ])
    .where('member.storeId', '=', storeId);

export const selectMembers = (scope) => members(scope).execute();

export const selectMember = (scope, userId) =>
  members(scope).where('users.id', '=', userId).executeTakeFirst();

export const selectAskingForDeletion = prepared((db, $) =>
  db
    .selectFrom('memberships as member')
    .innerJoin('users', 'users.id', 'member.userId')
    .select((query) => [
      'users.id',
      'deletionRequestedAt',
      'member.active',
      activeAnywhere(query, 'member.userId'),
    ])
    .where('member.storeId', '=', $.storeId)
    .where('deletionRequestedAt', 'is not', null),
);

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

const dueReview = preparedRow((db, $) =>
  db.selectFrom('staff_reviews').select('storeId').where('storeId', '=', $.storeId),
);
export const isReviewDue = async (scope) => Boolean(await dueReview(scope.db, scope));

export const insertReview = ({ db, storeId }) =>
  db
    .insertInto('staff_reviews')
    .values({ storeId })
    .onConflict((conflict) => conflict.doNothing())
    .execute();

export const deleteReview = ({ db, storeId }) =>
  db.deleteFrom('staff_reviews').where('storeId', '=', storeId).returning('storeId').executeTakeFirst();
