import { linkTo } from '#core/codeLinks';
import { MINUTE_MS } from '#core/dates';
import { AppError, invalidFields } from '#core/errors';
import { inLanguage, msg, t } from '#core/language';
import { writeAccounts } from '#server/db/transactions.js';
import { passwordResetMail } from '#server/mail/templates.js';
import { codeDigest } from '#server/secrets.js';
import { deleteSessionsOf } from '../sessions/queries.js';
import { hasSamePassword } from '../sessions/service.js';
import { mayIssueResetCode } from '../staff/permissions.js';
import { emailKey, forgetAttemptsOn, spendAttempt } from '../throttle/service.js';
import { createResetCode, findByCode, wrongCode } from '../users/codes.js';
import { hashPassword, isRightPassword } from '../users/passwords.js';
import { deleteResetsOf, selectReset, selectUser, selectUserByEmail, updateUser } from '../users/queries.js';

const MAIL_WINDOW_MS = 15 * MINUTE_MS;

const wrongResetCode = wrongCode(msg('This code is not valid, or has expired. Ask for a new one'));

/** Null when the e-mail has no account. */
export const issueResetCode = (context, email) =>
  writeAccounts(context, async (scope) => {
    const user = await selectUserByEmail(scope, email);
    return user ? (await createResetCode(scope, user.id)).code : null;
  });

export const requestPasswordReset = async (guest, { mailer, publicUrl }, { email }) => {
  await spendAttempt(guest, [
    { key: `reset-mail:${guest.address}`, limit: 60, windowMs: MAIL_WINDOW_MS },
    { key: emailKey(email, 'reset-mail'), limit: 5, windowMs: MAIL_WINDOW_MS },
  ]);
  const code = await issueResetCode(guest, email);
  if (!code) return;
  const link = publicUrl && linkTo(publicUrl, 'reset-password', code);
  await mailer.post(inLanguage(guest.language, () => passwordResetMail({ email, code, link })));
};

const replacePassword = async (scope, user, passwordHash) => {
  await updateUser(scope, user.id, { passwordHash, passwordChangedAt: scope.now });
  await deleteSessionsOf(scope, user.id, { except: scope.sessionId });
  await deleteResetsOf(scope, user.id);
  await forgetAttemptsOn(scope, user.email);
};

// A manager's code must not open an account that has since been given more than that manager has.
const findUsableReset = async (scope, code) => {
  const reset = await selectReset(scope, codeDigest(code));
  return reset?.issuedBy && !(await mayIssueResetCode(scope, reset.issuedBy, reset.userId)) ? null : reset;
};

export const resetPassword = async (guest, { code, password }) => {
  await findByCode(guest, () => findUsableReset(guest, code), wrongResetCode);
  const passwordHash = await hashPassword(password);
  await writeAccounts(guest, async (scope) => {
    const unused = await findUsableReset(scope, code);
    if (!unused) throw wrongResetCode();
    await replacePassword(scope, await selectUser(scope, unused.userId), passwordHash);
  });
};

export const changePassword = async (caller, { currentPassword, password }) => {
  const user = await selectUser(caller, caller.userId);
  // When a change is repeated after a lost reply, the new password is already the current one.
  // The refusal is not a 401, which would sign the user out for a slip of the thumb.
  if (!(await isRightPassword(caller, user, currentPassword, password)))
    throw invalidFields({ currentPassword: t('This is not your current password') });
  const passwordHash = await hashPassword(password);
  await writeAccounts(caller, async (scope) => {
    if (!(await hasSamePassword(scope, user))) throw new AppError('unauthorized');
    await replacePassword(scope, user, passwordHash);
  });
};
