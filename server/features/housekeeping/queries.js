const EXPIRING_TABLES = ['token_pairs', 'invitations', 'password_resets', 'throttles'];

export const deleteExpired = async ({ db, now }) => {
  for (const table of EXPIRING_TABLES) await db.deleteFrom(table).where('expiresAt', '<=', now).execute();
};
