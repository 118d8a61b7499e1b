import { orNotFound } from '#core/errors';
import { wholeList } from '#server/db/paging.js';
import { readSnapshot } from '#server/db/transactions.js';
import { countOpenInvitationsBy } from '../invitations/queries.js';
import { manages, presentPerson } from '../users/user.js';
import { mayBeErased, mayIssueResetCode, showsDeletionRequest, worksOnlyElsewhere } from './permissions.js';
import {
  countActiveManagers,
  hasRecords,
  isReviewDue,
  selectAskingForDeletion,
  selectMember,
  selectMembers,
} from './queries.js';

const asSeenByStore = (member) => ({
  ...member,
  ...(!member.active && { phone: null, address: null, photoId: null }),
  ...(!showsDeletionRequest(member) && { deletionRequestedAt: null }),
});

const present = async (scope, member) => {
  const isLastManager = manages(member) && (await countActiveManagers(scope)) === 1;
  const hasAccount = !member.erasedAt;
  return {
    ...presentPerson(asSeenByStore(member), scope.timezone),
    storeId: scope.storeId,
    role: member.role,
    active: Boolean(member.active),
    erasedAt: member.erasedAt,
    isLastManager,
    openInvitationCount: manages(member) ? await countOpenInvitationsBy(scope, member.id) : 0,
    canChange: hasAccount && !isLastManager,
    canRename: hasAccount && !worksOnlyElsewhere(member),
    canResetPassword: hasAccount && (await mayIssueResetCode(scope, scope.userId, member.id)),
    canRemove: !isLastManager && !(await hasRecords(scope, member.id)),
    canErase: mayBeErased(member) && !isLastManager,
  };
};

const activeFirstThenByName = (a, b) =>
  b.active - a.active || a.displayName.localeCompare(b.displayName, 'en', { numeric: true });

export const listStaff = (manager) =>
  readSnapshot(manager, async (scope) => {
    const items = [];
    for (const member of (await selectMembers(scope)).sort(activeFirstThenByName))
      items.push(await present(scope, member));
    return wholeList(items);
  });

export const findMember = async (scope, staffId) => orNotFound(await selectMember(scope, staffId));

export const readMember = async (scope, staffId) => present(scope, await findMember(scope, staffId));

/** What Home asks this manager to do about the staff. An only manager cannot carry out their own request. */
export const staffReminders = async (scope) => {
  const requests = (await selectAskingForDeletion(scope.db, scope)).filter(showsDeletionRequest);
  const mustHandOver =
    requests.some(({ id }) => id === scope.userId) && (await countActiveManagers(scope)) === 1;
  return {
    deletionRequestCount: requests.length - Number(mustHandOver),
    ...((await isReviewDue(scope)) && { staffReviewDue: true }),
  };
};
