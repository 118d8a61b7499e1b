const CREDENTIAL_TABLES = ['token_pairs', 'invitations', 'password_resets', 'setup_codes', 'throttles'];

export const deleteCredentials = async ({ db }) => {
  for (const table of CREDENTIAL_TABLES) await db.deleteFrom(table).execute();
};

export const selectIssuedVouchers = ({ db, storeId }) =>
  db
    .selectFrom('vouchers')
    .select(['id', 'code', 'amountCents', 'createdAt'])
    .where('storeId', '=', storeId)
    .where('status', '=', 'issued')
    .orderBy('seq')
    .execute();

export const selectSpentVoucherIds = async ({ db }) =>
  new Set(
    (await db.selectFrom('vouchers').select('id').where('status', '<>', 'issued').execute()).map(
      ({ id }) => id,
    ),
  );

export const selectResetCodeEvents = ({ db }) =>
  db
    .selectFrom('audit_events')
    .selectAll()
    .where('action', '=', 'reset_code_issued')
    .orderBy('seq')
    .execute();

/** All that decides who can get into which store. */
export const selectAccess = async ({ db }) => ({
  users: await db.selectFrom('users').selectAll().orderBy('erasedAt').execute(),
  memberships: await db.selectFrom('memberships').selectAll().orderBy('seq').execute(),
  removals: await db
    .selectFrom('audit_events')
    .select(['storeId', 'staffId as userId', 'createdAt'])
    .where('action', '=', 'staff_removed')
    .execute(),
  resetCodes: await selectResetCodeEvents({ db }),
  reviews: await db.selectFrom('staff_reviews').select('storeId').execute(),
});
