import { addDays } from '#core/dates';
import { AppError, orNotFound } from '#core/errors';
import { wholeList } from '#server/db/paging.js';
import { readSnapshot } from '#server/db/transactions.js';
import { recordEvent } from '../audit/queries.js';
import { eraseUser, removeCopies } from '../erasure/service.js';
import { deleteInvitations } from '../invitations/queries.js';
import { endSessionsIfDeactivated } from '../sessions/service.js';
import { writeAsManager } from '../stores/asManager.js';
import { selectStoresLedOnlyBy } from '../users/queries.js';
import { presentPerson } from '../users/user.js';
import {
  countActiveManagers,
  deleteMembership,
  hasRecords,
  selectMember,
  selectMembers,
  updateMembership,
} from './queries.js';

const manages = ({ role, active }) => role === 'manager' && Boolean(active);

// Someone who is inactive everywhere cannot sign in to ask.
const mayBeErased = (member) =>
  !member.erasedAt && (Boolean(member.deletionRequestedAt) || !member.activeAnywhere);

const presenter = async (scope) => {
  const managerCount = await countActiveManagers(scope);
  return async (member) => {
    const dayBeforeJoining = addDays(member.joinedAt.slice(0, 10), -1);
    const isLastManager = manages(member) && managerCount === 1;
    return {
      ...presentPerson(member, scope.timezone),
      storeId: scope.storeId,
      role: member.role,
      active: Boolean(member.active),
      erasedAt: member.erasedAt,
      isLastManager,
      canChange: !member.erasedAt && !isLastManager,
      canRemove: !isLastManager && !(await hasRecords(scope, member.id, dayBeforeJoining)),
      canErase: mayBeErased(member) && !isLastManager,
    };
  };
};

const activeFirstThenByName = (a, b) =>
  b.active - a.active || a.displayName.localeCompare(b.displayName, 'en', { numeric: true });

export const listStaff = (manager) =>
  readSnapshot(manager, async (scope) => {
    const present = await presenter(scope);
    const items = [];
    for (const member of (await selectMembers(scope)).sort(activeFirstThenByName))
      items.push(await present(member));
    return wholeList(items);
  });

const findMember = async (scope, staffId) => orNotFound(await selectMember(scope, staffId));

const readMember = async (scope, staffId) => (await presenter(scope))(await findMember(scope, staffId));

/** The store must keep a manager, and the invitations of one who goes lapse with them. */
const standDown = async (scope, member) => {
  if ((await countActiveManagers(scope)) === 1) throw new AppError('last_manager');
  await deleteInvitations(scope, { storeId: scope.storeId, issuedBy: member.id });
};

/** Within a transaction in the store. */
export const changeMembership = async (scope, staffId, changes) => {
  const member = await findMember(scope, staffId);
  if (member.erasedAt) throw new AppError('account_erased');
  const { role = member.role, active = Boolean(member.active) } = changes;
  if (manages(member) && !manages({ role, active })) await standDown(scope, member);
  if (active) await endSessionsIfDeactivated(scope, staffId);

  await updateMembership(scope, staffId, { role, active: Number(active) });
  if (role !== member.role)
    await recordEvent(scope, 'role_changed', { staffId, from: member.role, to: role });
  if (active !== Boolean(member.active))
    await recordEvent(scope, active ? 'staff_reactivated' : 'staff_deactivated', { staffId });
  return readMember(scope, staffId);
};

export const changeStaff = (manager, staffId, changes) =>
  writeAsManager(manager, (scope) => changeMembership(scope, staffId, changes));

export const removeStaff = (manager, staffId) =>
  writeAsManager(manager, async (scope) => {
    const member = await findMember(scope, staffId);
    if (manages(member)) await standDown(scope, member);
    if (await hasRecords(scope, staffId)) throw new AppError('has_records');

    await endSessionsIfDeactivated(scope, staffId);
    await deleteMembership(scope, staffId);
    // A spare invitation would let them straight back in.
    if (member.email) await deleteInvitations(scope, { storeId: scope.storeId, email: member.email });
    await recordEvent(scope, 'staff_removed', { staffId });
  });

const refuseUnlessErasable = async (scope, member) => {
  if (!mayBeErased(member)) throw new AppError('not_erasable');
  const [orphaned] = await selectStoresLedOnlyBy(scope, member.id);
  if (!orphaned) return;
  const elsewhere = {
    message: 'This person is the only manager of another store, and must hand it over first',
  };
  throw new AppError('last_manager', orphaned.id === scope.storeId ? {} : elsewhere);
};

export const eraseStaff = async (manager, { dataDir }, staffId) => {
  const { before, after } = await writeAsManager(manager, async (scope) => {
    const member = await findMember(scope, staffId);
    if (!member.erasedAt) {
      await refuseUnlessErasable(scope, member);
      await eraseUser(scope, member);
    }
    return { before: member, after: await readMember(scope, staffId) };
  });
  if (!before.erasedAt) await removeCopies({ db: manager.db, dataDir }, before);
  return after;
};
