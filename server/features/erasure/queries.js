export const countErased = async ({ db }) => {
  const { erased } = await db
    .selectFrom('users')
    .select(({ fn }) => fn.count('erasedAt').as('erased'))
    .executeTakeFirstOrThrow();
  return erased;
};

export const selectRequestedBy = ({ db }, instant) =>
  db
    .selectFrom('users')
    .selectAll()
    .where('deletionRequestedAt', '<=', instant)
    .orderBy('deletionRequestedAt')
    .execute();

export const selectDeletionStates = ({ db }) =>
  db.selectFrom('users').select(['id', 'deletionRequestedAt', 'erasedAt']).orderBy('erasedAt').execute();

export const deactivateEverywhere = ({ db }, userId) =>
  db.updateTable('memberships').set({ active: 0 }).where('userId', '=', userId).execute();
