import { hash, verify } from '@node-rs/argon2';
import pLimit from 'p-limit';
import { MINUTE_MS } from '#core/dates';
import { randomToken } from '#server/secrets.js';
import { emailKey, limitingGuesses } from '../throttle/service.js';

// OWASP's settings for Argon2id, which is the library's default algorithm.
const COST = { memoryCost: 19_456, timeCost: 2, parallelism: 1 };
const WINDOW_MS = 5 * MINUTE_MS;

// Keyboards differ in how they encode an accented letter.
const normalized = (password) => password.normalize('NFKC');

// Each hash holds 19 MB while it runs, and four side by side would add half again to the server's memory.
const inTurn = pLimit(1);

/** Takes tens of milliseconds, so never call it inside a transaction. */
export const hashPassword = (password) => inTurn(() => hash(normalized(password), COST));

let decoyHash;

// The tight limit is for one caller, so that a stranger's guesses do not shut out the account's owner.
const guessLimits = (email, caller) => [
  { key: emailKey(email, 'password', caller), limit: 10, windowMs: WINDOW_MS },
  { key: emailKey(email, 'password'), limit: 100, windowMs: WINDOW_MS },
  { key: `password:${caller}`, limit: 300, windowMs: WINDOW_MS },
];

/** A throttled check that any of them is right. It takes as long for an e-mail with no `passwordHash` as for one that has it. */
export const isRightPassword = (scope, { email, passwordHash }, ...passwords) =>
  limitingGuesses(scope, guessLimits(email, scope.userId ?? scope.address), async () => {
    const expected = passwordHash ?? (await (decoyHash ??= hashPassword(randomToken())));
    for (const password of passwords)
      if (await inTurn(() => verify(expected, normalized(password)))) return true;
    return false;
  });
