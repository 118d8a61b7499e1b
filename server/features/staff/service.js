import { linkTo } from '#core/codeLinks';
import { AppError, errorCatalog } from '#core/errors';
import { t } from '#core/language';
import { formatStoreMoment } from '#core/storeTime';
import { recordEvent } from '../audit/queries.js';
import { eraseUser, removeCopies } from '../erasure/service.js';
import { deleteInvitations } from '../invitations/queries.js';
import { endSessionsIfDeactivated } from '../sessions/service.js';
import { writeAsManager } from '../stores/asManager.js';
import { createResetCode } from '../users/codes.js';
import { selectStoresLedOnlyBy, updateUser } from '../users/queries.js';
import { inEachStoreOf, manages } from '../users/user.js';
import { findMember, readMember } from './members.js';
import { mayBeErased, mayIssueResetCode, showsDeletionRequest, worksOnlyElsewhere } from './permissions.js';
import {
  countActiveManagers,
  deleteMembership,
  deleteReview,
  hasRecords,
  updateMembership,
} from './queries.js';

const findAccount = async (scope, staffId) => {
  const member = await findMember(scope, staffId);
  if (member.erasedAt) throw new AppError('account_erased');
  return member;
};

/** The store must keep a manager, and the invitations of one who goes lapse with them. */
const endManagerRole = async (scope, member) => {
  if ((await countActiveManagers(scope)) === 1) throw new AppError('last_manager');
  await deleteInvitations(scope, { storeId: scope.storeId, issuedBy: member.id });
};

// A restore can print an invitation for a member, which must not undo what a manager decides afterwards.
const endInvitationTo = (scope, { email }) =>
  email && deleteInvitations(scope, { storeId: scope.storeId, email });

const rename = async (scope, member, displayName) => {
  if (worksOnlyElsewhere(member)) throw new AppError('works_elsewhere');
  await updateUser(scope, member.id, { displayName });
  // Without either name, since the trail outlives an erasure.
  await inEachStoreOf(scope, member.id, (store) =>
    recordEvent(store, 'staff_renamed', { staffId: member.id }),
  );
};

/** Within a transaction in the store. */
export const changeMembership = async (scope, staffId, changes) => {
  const member = await findAccount(scope, staffId);
  const { displayName = member.displayName, role = member.role, active = Boolean(member.active) } = changes;
  if (displayName !== member.displayName) await rename(scope, member, displayName);
  if (manages(member) && !manages({ role, active })) await endManagerRole(scope, member);
  if (active) await endSessionsIfDeactivated(scope, staffId);

  await updateMembership(scope, staffId, { role, active: Number(active) });
  await endInvitationTo(scope, member);
  if (role !== member.role)
    await recordEvent(scope, 'role_changed', { staffId, from: member.role, to: role });
  if (active !== Boolean(member.active))
    await recordEvent(scope, active ? 'staff_reactivated' : 'staff_deactivated', { staffId });
};

export const changeStaff = (manager, staffId, changes) =>
  writeAsManager(manager, async (scope) => {
    await changeMembership(scope, staffId, changes);
    return readMember(scope, staffId);
  });

const erase = async (scope, member) => {
  if (worksOnlyElsewhere(member))
    throw new AppError('not_erasable', { message: errorCatalog.works_elsewhere[1] });
  if (!mayBeErased(member)) throw new AppError('not_erasable');
  const [orphaned] = await selectStoresLedOnlyBy(scope, member.id);
  if (orphaned?.id === scope.storeId) throw new AppError('last_manager');
  if (orphaned) {
    const message = t('This person is the only manager of another store, and must hand it over first');
    throw new AppError('last_manager', { message });
  }
  await eraseUser(scope, member);
};

/** Carries out their deletion request too, which would otherwise leave the list with them. */
export const removeStaff = async (manager, { dataDir }, staffId) => {
  const removed = await writeAsManager(manager, async (scope) => {
    const member = await findMember(scope, staffId);
    if (manages(member)) await endManagerRole(scope, member);
    if (await hasRecords(scope, staffId)) throw new AppError('has_records');
    if (showsDeletionRequest(member)) await erase(scope, member);

    await endSessionsIfDeactivated(scope, staffId);
    await deleteMembership(scope, staffId);
    await endInvitationTo(scope, member);
    await recordEvent(scope, 'staff_removed', { staffId });
    return member;
  });
  if (showsDeletionRequest(removed)) await removeCopies({ db: manager.db, dataDir }, removed);
};

export const eraseStaff = async (manager, { dataDir }, staffId) => {
  const { before, after } = await writeAsManager(manager, async (scope) => {
    const member = await findMember(scope, staffId);
    if (!member.erasedAt) await erase(scope, member);
    return { before: member, after: await readMember(scope, staffId) };
  });
  if (!before.erasedAt) await removeCopies({ db: manager.db, dataDir }, before);
  return after;
};

export const issueStaffResetCode = (manager, { publicUrl }, staffId) =>
  writeAsManager(manager, async (scope) => {
    await findAccount(scope, staffId);
    if (!(await mayIssueResetCode(scope, scope.userId, staffId))) throw new AppError('reset_not_allowed');
    const { code, expiresAt } = await createResetCode(scope, staffId, scope.userId);
    await recordEvent(scope, 'reset_code_issued', { staffId });
    const link = publicUrl && linkTo(publicUrl, 'reset-password', code);
    return { code, link, expiresAt, expiresAtLabel: formatStoreMoment(expiresAt, scope) };
  });

export const confirmStaffList = (manager) =>
  writeAsManager(manager, async (scope) => {
    if (await deleteReview(scope)) await recordEvent(scope, 'staff_reviewed');
  });
