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

/** When a phone in any store last agreed with the server's clock, or null. */
export const selectLastAgreement = async ({ db }) => {
  const { agreedAt } = await db
    .selectFrom('clock_agreements')
    .select(({ fn }) => fn.max('agreedAt').as('agreedAt'))
    .executeTakeFirstOrThrow();
  return agreedAt;
};

export const selectDeletionStates = ({ db }) =>
  db.selectFrom('users').select(['id', 'deletionRequestedAt', 'erasedAt']).orderBy('erasedAt').execute();

export const deactivateEverywhere = ({ db }, userId) =>
  db.updateTable('memberships').set({ active: 0 }).where('userId', '=', userId).execute();
