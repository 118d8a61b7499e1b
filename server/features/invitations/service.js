import { randomUUID } from 'node:crypto';
import { setTimeout as after } from 'node:timers/promises';
import { linkTo } from '#core/codeLinks';
import { DAY_MS, HOUR_MS } from '#core/dates';
import { AppError, orNotFound, parseOrThrow } from '#core/errors';
import { inLanguage, msg, t } from '#core/language';
import { INVITATION_DAYS } from '#core/limits';
import { acceptInviteSchema } from '#core/schemas/accounts';
import { formatStoreMoment } from '#core/storeTime';
import { readCursor, toPage } from '#server/db/paging.js';
import { enterStore, writeAccounts } from '#server/db/transactions.js';
import { invitationMail } from '#server/mail/templates.js';
import { codeDigest, randomCode } from '#server/secrets.js';
import { fromNow } from '#server/time.js';
import { recordEvent } from '../audit/queries.js';
import { endSessionsIfDeactivated, startSession } from '../sessions/service.js';
import { writeAsManager } from '../stores/asManager.js';
import { saveMembership } from '../stores/queries.js';
import { spendAttempt } from '../throttle/service.js';
import { findByCode, wrongCode } from '../users/codes.js';
import { hashPassword, isRightPassword } from '../users/passwords.js';
import { insertUser, selectStoresOf, selectUserByEmail } from '../users/queries.js';
import {
  deleteInvitations,
  insertInvitation,
  selectInvitationByCode,
  selectOpenInvitations,
} from './queries.js';

const INVITATIONS_PER_HOUR = 500;
// The manager is waiting to show the code, so a slower mail server finishes by itself.
const MAIL_WAIT_MS = 800;

const wrongInviteCode = wrongCode(
  msg('This invitation is not valid, or was used. Ask your manager for a new one'),
);

const wrongPassword = () => {
  const message = t('This e-mail already has an account. Enter its password');
  return new AppError('unauthorized', { message, fields: { password: message } });
};

const presenter =
  (scope) =>
  ({ seq, codeHash, ...invitation }) => ({
    ...invitation,
    expiresAtLabel: formatStoreMoment(invitation.expiresAt, scope),
  });

/** Within a transaction in the store. It replaces any for that e-mail, and its code can be read only now. */
export const createInvitation = async (scope, { email, role }) => {
  const code = randomCode();
  const invitation = {
    id: randomUUID(),
    storeId: scope.storeId,
    email,
    role,
    issuedBy: scope.userId ?? null,
    createdAt: scope.now,
    expiresAt: fromNow(scope, INVITATION_DAYS * DAY_MS),
  };
  await deleteInvitations(scope, { storeId: scope.storeId, email });
  await insertInvitation(scope, { ...invitation, codeHash: codeDigest(code) });
  return { ...presenter(scope)(invitation), code };
};

const refuseMember = async (scope, email) => {
  const user = await selectUserByEmail(scope, email);
  const membership = user && (await selectStoresOf(scope, user.id)).find(({ id }) => id === scope.storeId);
  if (!membership) return;
  const { role, active } = membership;
  throw new AppError('already_member', {
    staffId: user.id,
    displayName: user.displayName,
    role,
    active: Boolean(active),
  });
};

export const invite = async (manager, { mailer, publicUrl }, invitee) => {
  await spendAttempt(manager, [
    { key: `invite:${manager.userId}`, limit: INVITATIONS_PER_HOUR, windowMs: HOUR_MS },
  ]);
  const invitation = await writeAsManager(manager, async (scope) => {
    await refuseMember(scope, invitee.email);
    return createInvitation(scope, invitee);
  });
  const link = publicUrl && linkTo(publicUrl, 'invite', invitation.code);
  const delivery = mailer.send(
    inLanguage(manager.language, () => invitationMail({ ...invitation, storeName: manager.storeName, link })),
  );
  const mailed = await (mailer.sendsMail ? Promise.race([delivery, after(MAIL_WAIT_MS, null)]) : delivery);
  return { ...invitation, link, mailed: mailed === true, ...(mailed === null && { mailPending: true }) };
};

export const listInvitations = async (scope, { cursor }) =>
  toPage(await selectOpenInvitations(scope, readCursor(cursor)), presenter(scope));

export const revokeInvitation = (manager, id) =>
  writeAsManager(manager, async (scope) => {
    const [revoked] = await deleteInvitations(scope, { id, storeId: scope.storeId });
    orNotFound(revoked);
  });

const findInvitation = (scope, code) =>
  findByCode(scope, () => selectInvitationByCode(scope, codeDigest(code)), wrongInviteCode);

export const lookUpInvitation = async (scope, { code }) => {
  const { storeId, storeName, email, role } = await findInvitation(scope, code);
  return { storeId, storeName, email, role, hasAccount: Boolean(await selectUserByEmail(scope, email)) };
};

/** The account that will join: the existing one once its password is proved, else the details of a new one. */
const accountFor = async (scope, email, form) => {
  const existing = await selectUserByEmail(scope, email);
  if (existing) {
    if (!(await isRightPassword(scope, existing, form.password))) throw wrongPassword();
    return existing;
  }
  const { displayName, password } = parseOrThrow(acceptInviteSchema, form);
  return { displayName, email, passwordHash: await hashPassword(password) };
};

export const acceptInvitation = async (guest, form) => {
  const { id, storeId, storeName, email, role, issuedBy } = await findInvitation(guest, form.code);
  const account = await accountFor(guest, email, form);

  return writeAccounts(guest, async (accounts) => {
    const [unused] = await deleteInvitations(accounts, { id });
    if (!unused) throw wrongInviteCode();
    const current = await selectUserByEmail(accounts, email);
    const isAsChecked = account.id ? current?.passwordHash === account.passwordHash : !current;
    if (!isAsChecked) throw wrongPassword();

    const userId = account.id ?? (await insertUser(accounts, account));
    const scope = await enterStore({ ...accounts, userId }, { id: storeId, name: storeName });
    await endSessionsIfDeactivated(scope, userId);
    await saveMembership(scope, userId, role);
    await recordEvent(scope, 'staff_joined', { staffId: userId, role, invitedBy: issuedBy });
    return startSession(scope, userId);
  });
};
