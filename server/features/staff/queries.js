/** `since` is a date before which the person can have paid nobody, which spares reading every cashout. */
export const hasRecords = async ({ db, storeId }, userId, since = '') => {
  const madeBy = (table, column) =>
    db.selectFrom(table).select('storeId').where('storeId', '=', storeId).where(column, '=', userId);
  const searches = [
    madeBy('shift_reports', 'staffId'),
    madeBy('cashouts', 'staffId').where('businessDate', '>=', since),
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
