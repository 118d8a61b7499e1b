// What a store may do to an account, which its owner may share with other stores.
import { selectStoresOf } from '../users/queries.js';
import { manages } from '../users/user.js';

/** They have left this store for another, so the account is no longer this store's to change. */
export const worksOnlyElsewhere = ({ active, activeAnywhere }) => !active && Boolean(activeAnywhere);

export const showsDeletionRequest = (member) =>
  Boolean(member.deletionRequestedAt) && !worksOnlyElsewhere(member);

// Someone who is inactive everywhere cannot sign in to ask.
export const mayBeErased = (member) =>
  !member.erasedAt && (showsDeletionRequest(member) || !member.activeAnywhere);

/** Whoever holds a reset code can take the account, so it must open nothing that the manager cannot. */
export const mayIssueResetCode = async (scope, managerId, staffId) => {
  const managed = (await selectStoresOf(scope, managerId)).filter(manages).map(({ id }) => id);
  const stores = await selectStoresOf(scope, staffId);
  return stores.length > 0 && stores.every(({ id, role }) => role === 'staff' && managed.includes(id));
};
