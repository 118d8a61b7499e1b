import { MINUTE_MS } from '#core/dates';
import { invalidFields } from '#core/errors';
import { limitingGuesses } from '../throttle/service.js';

/** Gives what `find` finds for a one-time code, or else counts a wrong guess and throws `whenWrong()`. */
export const findByCode = async (scope, find, whenWrong) => {
  const limits = [{ key: `code:${scope.address}`, limit: 30, windowMs: MINUTE_MS }];
  const found = await limitingGuesses(scope, limits, find);
  if (!found) throw whenWrong();
  return found;
};

export const wrongCode = (message) => () => invalidFields({ code: message });

/** The app's screens that take a one-time code. `baseUrl` is a setting, never a request's Host header. */
export const linkTo = (baseUrl, screen, code) => `${baseUrl}/${screen}?code=${code}`;
