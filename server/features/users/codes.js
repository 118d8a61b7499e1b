import { MINUTE_MS } from '#core/dates';
import { invalidFields } from '#core/errors';
import { RESET_CODE_MINUTES } from '#core/limits';
import { codeDigest, randomCode } from '#server/secrets.js';
import { fromNow } from '#server/time.js';
import { limitingGuesses } from '../throttle/service.js';
import { insertReset } from './queries.js';

/** Gives what `find` finds for a one-time code, or else counts a wrong guess and throws `whenWrong()`. */
export const findByCode = async (scope, find, whenWrong) => {
  const limits = [{ key: `code:${scope.address}`, limit: 30, windowMs: MINUTE_MS }];
  const found = await limitingGuesses(scope, limits, find);
  if (!found) throw whenWrong();
  return found;
};

export const wrongCode = (message) => () => invalidFields({ code: message });

/** Within `writeAccounts`. Earlier codes stay good, or a stranger could keep cancelling them. */
export const createResetCode = async (scope, userId, issuedBy = null) => {
  const code = randomCode();
  const expiresAt = fromNow(scope, RESET_CODE_MINUTES * MINUTE_MS);
  await insertReset(scope, { codeHash: codeDigest(code), userId, issuedBy, expiresAt });
  return { code, expiresAt };
};
