const CREDENTIAL_TABLES = ['token_pairs', 'invitations', 'password_resets', 'setup_codes', 'throttles'];

export const deleteCredentials = async ({ db }) => {
  for (const table of CREDENTIAL_TABLES) await db.deleteFrom(table).execute();
};

export const voidIssuedVouchers = ({ db, storeId }) =>
  db
    .updateTable('vouchers')
    .set({ status: 'void' })
    .where('storeId', '=', storeId)
    .where('status', '=', 'issued')
    .returning(['id', 'code', 'amountCents', 'createdAt'])
    .execute();
