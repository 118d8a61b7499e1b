import { MINUTE_MS } from '#core/dates';
import { AppError, invalidFields } from '#core/errors';
import { RESET_CODE_MINUTES } from '#core/limits';
import { writeAccounts } from '#server/db/transactions.js';
import { passwordResetMail } from '#server/mail/templates.js';
import { codeDigest, randomCode } from '#server/secrets.js';
import { fromNow } from '#server/time.js';
import { deleteSessionsOf } from '../sessions/queries.js';
import { hasSamePassword } from '../sessions/service.js';
import { emailKey, forgetAttemptsOn, spendAttempt } from '../throttle/service.js';
import { findByCode, linkTo, wrongCode } from '../users/codes.js';
import { hashPassword, isRightPassword } from '../users/passwords.js';
import {
  deleteResetsOf,
  insertReset,
  selectReset,
  selectUser,
  selectUserByEmail,
  updateUser,
} from '../users/queries.js';

const MAIL_WINDOW_MS = 15 * MINUTE_MS;

const wrongResetCode = wrongCode('This code is not valid, or has expired. Ask for a new one');

/** Null when the e-mail has no account. Earlier codes stay good, or a stranger could keep cancelling them. */
export const issueResetCode = (context, email) =>
  writeAccounts(context, async (scope) => {
    const user = await selectUserByEmail(scope, email);
    if (!user) return null;
    const code = randomCode();
    const expiresAt = fromNow(scope, RESET_CODE_MINUTES * MINUTE_MS);
    await insertReset(scope, { codeHash: codeDigest(code), userId: user.id, expiresAt });
    return code;
  });

export const requestPasswordReset = async (guest, { mailer, publicUrl }, { email }) => {
  await spendAttempt(guest, [
    { key: `reset-mail:${guest.address}`, limit: 60, windowMs: MAIL_WINDOW_MS },
    { key: emailKey(email, 'reset-mail'), limit: 5, windowMs: MAIL_WINDOW_MS },
  ]);
  const code = await issueResetCode(guest, email);
  if (!code) return;
  const link = publicUrl && linkTo(publicUrl, 'reset-password', code);
  await mailer.post(passwordResetMail({ email, code, link }));
};

const replacePassword = async (scope, user, passwordHash) => {
  await updateUser(scope, user.id, { passwordHash });
  await deleteSessionsOf(scope, user.id, { except: scope.sessionId });
  await deleteResetsOf(scope, user.id);
  await forgetAttemptsOn(scope, user.email);
};

export const resetPassword = async (guest, { code, password }) => {
  await findByCode(guest, () => selectReset(guest, codeDigest(code)), wrongResetCode);
  const passwordHash = await hashPassword(password);
  await writeAccounts(guest, async (scope) => {
    const unused = await selectReset(scope, codeDigest(code));
    if (!unused) throw wrongResetCode();
    await replacePassword(scope, await selectUser(scope, unused.userId), passwordHash);
  });
};

export const changePassword = async (caller, { currentPassword, password }) => {
  const user = await selectUser(caller, caller.userId);
  // Not a 401, which would sign the user out for a slip of the thumb.
  if (!(await isRightPassword(caller, user, currentPassword)))
    throw invalidFields({ currentPassword: 'This is not your current password' });
  const passwordHash = await hashPassword(password);
  await writeAccounts(caller, async (scope) => {
    if (!(await hasSamePassword(scope, user))) throw new AppError('unauthorized');
    await replacePassword(scope, user, passwordHash);
  });
};
