import { DAY_MS } from '#core/dates';
import { fromNow } from '#server/time.js';

const EXPIRING_TABLES = ['token_pairs', 'invitations', 'password_resets', 'throttles'];

// Nothing is made to last this long, unless the clock was far ahead at the time.
const IMPOSSIBLE_LIFETIME_MS = 60 * DAY_MS;

export const deleteExpired = async (scope) => {
  for (const table of EXPIRING_TABLES) {
    const rows = scope.db.deleteFrom(table);
    await rows.where('expiresAt', '<=', scope.now).execute();
    await rows.where('expiresAt', '>', fromNow(scope, IMPOSSIBLE_LIFETIME_MS)).execute();
  }
};
