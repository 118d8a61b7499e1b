import { createHmac, randomUUID } from 'node:crypto';
import { DAY_MS, MINUTE_MS } from '#core/dates';
import { AppError } from '#core/errors';
import { t } from '#core/language';
import { besideRead, writeAccounts } from '#server/db/transactions.js';
import { digest, randomToken } from '#server/secrets.js';
import { fromNow } from '#server/time.js';
import { isRightPassword } from '../users/passwords.js';
import { selectStoresOf, selectUser, selectUserByEmail } from '../users/queries.js';
import { isDeactivated, readUser } from '../users/user.js';
import {
  deleteSession,
  deleteSessionsOf,
  insertPair,
  selectCaller,
  selectNextPair,
  selectPairByRefresh,
  updatePair,
} from './queries.js';

const ACCESS_TOKEN_MS = 15 * MINUTE_MS;
const REFRESH_TOKEN_MS = 30 * DAY_MS;

const deactivated = () =>
  new AppError('unauthorized', {
    message: t('Your account is deactivated. Ask your manager'),
    deactivated: true,
  });

const wrongSignIn = () => new AppError('unauthorized', { message: t('Wrong e-mail or password') });

const refuseIfDeactivated = async (scope, userId) => {
  if (isDeactivated(await selectStoresOf(scope, userId))) throw deactivated();
};

const lifetimes = (scope) => ({
  accessExpiresAt: fromNow(scope, ACCESS_TOKEN_MS),
  expiresAt: fromNow(scope, REFRESH_TOKEN_MS),
});

const storePair = (scope, { accessToken, refreshToken }, pair) =>
  insertPair(scope, {
    ...pair,
    accessHash: digest(accessToken),
    refreshHash: digest(refreshToken),
    ...lifetimes(scope),
  });

const markUsed = (scope, accessHash) => updatePair(scope, accessHash, { seed: null });

/** Who holds the token, with their role in that store. It writes only at a refreshed token's first use. */
export const authenticate = async (scope, accessToken, storeId) => {
  if (!accessToken) throw new AppError('unauthorized', { message: t('Sign in first') });
  const accessHash = digest(accessToken);
  const caller = await selectCaller(scope.db, { accessHash, storeId, now: fromNow(scope, 0) });
  if (!caller) throw new AppError('unauthorized');
  if (caller.activeAnywhere === 0) throw deactivated();
  if (caller.seed) await besideRead(scope, markUsed(scope, accessHash));
  return caller;
};

/** Within `writeAccounts`. */
export const startSession = async (scope, userId) => {
  await refuseIfDeactivated(scope, userId);
  const tokens = { accessToken: randomToken(), refreshToken: randomToken() };
  await storePair(scope, tokens, { userId, sessionId: randomUUID(), generation: 0 });
  return { ...tokens, user: await readUser(scope, userId) };
};

/** A password is checked outside any transaction, and may have been reset in the meantime. */
export const hasSamePassword = async (scope, user) =>
  (await selectUser(scope, user.id)).passwordHash === user.passwordHash;

export const signIn = async (guest, { email, password }) => {
  const user = await selectUserByEmail(guest, email);
  if (!(await isRightPassword(guest, user ?? { email }, password))) throw wrongSignIn();
  return writeAccounts(guest, async (scope) => {
    if (!(await hasSamePassword(scope, user))) throw wrongSignIn();
    return startSession(scope, user.id);
  });
};

// Derived, so that a repeated refresh gets the same tokens although none is stored.
const nextTokens = (refreshToken, seed) => {
  const derive = (use) => createHmac('sha256', refreshToken).update(`${use}:${seed}`).digest('base64url');
  return { accessToken: derive('access'), refreshToken: derive('refresh') };
};

const rotate = async (scope, refreshToken) => {
  const pair = await selectPairByRefresh(scope, digest(refreshToken));
  if (!pair) return null;
  const { userId, sessionId, generation } = pair;
  await refuseIfDeactivated(scope, userId);

  const next = await selectNextPair(scope, pair);
  if (next && !next.seed) {
    // Its successor is in use, so two parties hold this session and one of them is a thief.
    await deleteSession(scope, sessionId);
    return null;
  }
  const seed = next?.seed ?? randomToken();
  const tokens = nextTokens(refreshToken, seed);
  if (next) await updatePair(scope, next.accessHash, lifetimes(scope));
  else await storePair(scope, tokens, { userId, sessionId, generation: generation + 1, seed });
  await markUsed(scope, pair.accessHash);
  return { ...tokens, user: await readUser(scope, userId) };
};

const hasLostEveryStore = async (scope, userId) =>
  Boolean(await selectUser(scope, userId)) &&
  (await selectStoresOf(scope, userId)).every(({ active }) => !active);

/** Removal and erasure destroy the session, so only `userId` tells them from an expiry, which leaves drafts alone. */
export const refresh = async (guest, { refreshToken, userId }) => {
  const session = await writeAccounts(guest, (scope) => rotate(scope, refreshToken));
  if (session) return session;
  throw new AppError(
    'unauthorized',
    userId && (await hasLostEveryStore(guest, userId)) ? { deactivated: true } : {},
  );
};

export const signOut = (caller) => writeAccounts(caller, (scope) => deleteSession(scope, scope.sessionId));

/** Before a change that may let a deactivated user back in: a phone they have lost must stay signed out. */
export const endSessionsIfDeactivated = async (scope, userId) => {
  if (isDeactivated(await selectStoresOf(scope, userId))) await deleteSessionsOf(scope, userId);
};
