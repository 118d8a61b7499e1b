// A restore brings back records, never access or spent vouchers. Each function here runs within `writeAccounts` on
// a copy of the backup, and `replaced` is what could be read of the database that it replaces.
import { enterStore } from '#server/db/transactions.js';
import { recordEvent } from '../audit/queries.js';
import { carryOverDeletions } from '../erasure/service.js';
import { createInvitation } from '../invitations/service.js';
import {
  deleteMembership,
  hasRecords,
  insertReview,
  selectMembers,
  updateMembership,
} from '../staff/queries.js';
import { selectStores } from '../stores/queries.js';
import { selectStoresOf, selectUser, updateUser } from '../users/queries.js';
import { manages } from '../users/user.js';
import { markVoid } from '../vouchers/queries.js';
import { selectIssuedVouchers, selectResetCodeEvents } from './queries.js';

const REASONS = {
  access: 'Carried over when a backup was restored',
  spent: 'Restored from a backup, and paid or voided since',
  unknown: 'Restored from a backup, so it may have been paid since',
};

export const NO_ACCESS_KNOWN = { users: [], memberships: [], removals: [], resetCodes: [], reviews: [] };

// The replaced database is the older of the two when a backup is restored onto a spare machine.
const hasLaterPassword = (user, inBackup) =>
  user.passwordHash !== inBackup.passwordHash &&
  (user.passwordChangedAt ?? '') >= (inBackup.passwordChangedAt ?? '');

const carryOverAccounts = async (scope, users) => {
  const changes = [];
  for (const user of users) {
    const { id, passwordHash, passwordChangedAt } = user;
    const inBackup = await selectUser(scope, id);
    if (!inBackup || inBackup.erasedAt) continue;
    await carryOverDeletions(scope, [user]);
    if (user.erasedAt) changes.push({ change: 'erased', person: await selectUser(scope, id) });
    else if (hasLaterPassword(user, inBackup)) {
      await updateUser(scope, id, { passwordHash, passwordChangedAt });
      changes.push({ change: 'password', person: inBackup });
    }
  }
  return changes;
};

// A password chosen with a manager's code is carried over, so its owner's Profile must go on telling of that code.
const carryOverResetCodes = async (scope, resetCodes) => {
  const keyOf = ({ staffId, createdAt }) => staffId + createdAt;
  const inBackup = new Set((await selectResetCodeEvents(scope)).map(keyOf));
  for (const { storeId, actorId, staffId, createdAt, businessDate } of resetCodes) {
    const stores = await selectStoresOf(scope, staffId);
    const store = stores.find(({ id }) => id === storeId) ?? stores[0];
    if (!store || inBackup.has(keyOf({ staffId, createdAt }))) continue;
    // The backup may be older than the manager's account.
    const issuer = await selectUser(scope, actorId);
    const event = { staffId, businessDate, reason: REASONS.access };
    await recordEvent(
      { ...scope, storeId: store.id, userId: issuer?.id, now: createdAt },
      'reset_code_issued',
      event,
    );
  }
};

/** Leaves the member with the lesser of their two standings, and names what that changed. */
const restrictMember = async (scope, member, { role = member.role, active, isRemoved }) => {
  const event = { staffId: member.id, reason: REASONS.access };
  if (isRemoved && !(await hasRecords(scope, member.id))) {
    await deleteMembership(scope, member.id);
    await recordEvent(scope, 'staff_removed', event);
    return ['removed'];
  }
  const changes = [];
  if (member.role === 'manager' && role === 'staff') {
    await updateMembership(scope, member.id, { role });
    await recordEvent(scope, 'role_changed', { ...event, from: member.role, to: role });
    changes.push('demoted');
  }
  if (member.active && !active) {
    await updateMembership(scope, member.id, { active: 0 });
    await recordEvent(scope, 'staff_deactivated', event);
    changes.push('deactivated');
  }
  return changes;
};

// Promotions are not carried over, so the managers of the replaced database are invited back.
const inviteManagers = async (scope, { users, memberships }) => {
  const invitations = [];
  for (const { userId } of memberships.filter((row) => row.storeId === scope.storeId && manages(row))) {
    const { email } = users.find(({ id }) => id === userId);
    invitations.push(await createInvitation(scope, { email, role: 'manager' }));
  }
  return invitations;
};

/** The member's standing in the replaced database, or undefined where that knows nothing of them. */
const standingIn = ({ memberships, removals }, storeId, member) => {
  const isTheirs = (row) => row.storeId === storeId && row.userId === member.id;
  const isRemoved = removals.some((row) => isTheirs(row) && row.createdAt >= member.joinedAt);
  return memberships.find(isTheirs) ?? (isRemoved ? { isRemoved } : undefined);
};

const carryOverStaff = async (scope, replaced) => {
  const changes = [];
  let needsReview = replaced.reviews.some(({ storeId }) => storeId === scope.storeId);
  for (const person of await selectMembers(scope)) {
    const standing = standingIn(replaced, scope.storeId, person);
    if (standing)
      for (const change of await restrictMember(scope, person, standing)) changes.push({ change, person });
    else if (person.active) needsReview = true;
  }
  if (needsReview) await insertReview(scope);

  const active = (await selectMembers(scope)).filter((member) => member.active);
  const hasManager = active.some(manages);
  const invitations = hasManager ? [] : await inviteManagers(scope, replaced);
  return { changes, toReview: needsReview ? active : [], hasManager, invitations };
};

/** Gives `{ accounts, stores }`: the changes to accounts, and each store with what `carryOverStaff` gives. */
export const carryOverAccess = async (scope, replaced) => {
  const accounts = await carryOverAccounts(scope, replaced.users);
  await carryOverResetCodes(scope, replaced.resetCodes);
  const stores = [];
  for (const store of await selectStores(scope))
    stores.push({ store, ...(await carryOverStaff(await enterStore(scope, store), replaced)) });
  return { accounts, stores };
};

/** Voids the vouchers in `spentIds` and, unless nothing else was paid since, every other issued one. */
export const voidVouchers = async (scope, spentIds, { nothingPaidSince }) => {
  const voided = [];
  for (const store of await selectStores(scope)) {
    const inStore = await enterStore(scope, store);
    for (const { id, ...voucher } of await selectIssuedVouchers(inStore)) {
      const isSpent = spentIds.has(id);
      if (!isSpent && nothingPaidSince) continue;
      await markVoid(inStore, id);
      const reason = isSpent ? REASONS.spent : REASONS.unknown;
      await recordEvent(inStore, 'voucher_voided', {
        subjectId: id,
        reason,
        amountCents: voucher.amountCents,
      });
      voided.push({ ...voucher, store, isSpent });
    }
  }
  return voided;
};
