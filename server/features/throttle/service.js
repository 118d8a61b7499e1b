import { AppError } from '#core/errors';
import { t } from '#core/language';
import { digest } from '#server/secrets.js';
import { fromNow } from '#server/time.js';
import { addAttempt, deleteWindows, selectWindow } from './queries.js';

const tooManyAttempts = ({ clock }, { expiresAt }) => {
  const retryAfterSeconds = Math.max(1, Math.ceil((Date.parse(expiresAt) - clock()) / 1000));
  const minutes = Math.ceil(retryAfterSeconds / 60);
  return new AppError('too_many_attempts', {
    message: () =>
      t('Too many attempts. Try again in {minutes, plural, one {# minute} other {# minutes}}', { minutes }),
    retryAfterSeconds,
  });
};

export const refuseIfThrottled = async (scope, key, { limit }) => {
  const window = await selectWindow(scope.db, { key, now: fromNow(scope, 0) });
  if (window?.attempts >= limit) throw tooManyAttempts(scope, window);
};

/** The window opens at the first failure. Call this outside a transaction that the refusal rolls back. */
export const recordFailure = (scope, key, { windowMs }) =>
  addAttempt(scope.db, { key, now: fromNow(scope, 0), expiresAt: fromNow(scope, windowMs) });

/** Counts one attempt against each rule, `{ key, limit, windowMs }`, and refuses one past a limit. */
export const spendAttempt = async (scope, rules) => {
  for (const rule of rules) {
    const window = await recordFailure(scope, rule.key, rule);
    if (window.attempts > rule.limit) throw tooManyAttempts(scope, window);
  }
};

/**
 * Gives what `guess` gives, and counts it when that is nothing. The limits are checked again afterwards, so
 * guesses sent side by side learn no more than guesses sent in turn, and right ones never use up the limit.
 */
export const limitingGuesses = async (scope, rules, guess) => {
  const refuseIfSpent = async () => {
    for (const rule of rules) await refuseIfThrottled(scope, rule.key, rule);
  };
  await refuseIfSpent();
  const found = await guess();
  await (found ? refuseIfSpent() : spendAttempt(scope, rules));
  return found;
};

/** The key for attempts on an e-mail address, which holds only its hash. */
export const emailKey = (email, ...parts) => ['email', digest(email), ...parts].join(':');

export const forgetAttemptsOn = ({ db }, email) => deleteWindows(db, emailKey(email));
