import { DAY_MS } from '#core/dates';
import { ERASURE_AFTER_DAYS } from '#core/limits';
import { dropOldRowVersions } from '#server/db/scrub.js';
import { writeAccounts } from '#server/db/transactions.js';
import { removeMailTo } from '#server/mail/outbox.js';
import { fromNow } from '#server/time.js';
import { recordEvent } from '../audit/queries.js';
import { deleteInvitations } from '../invitations/queries.js';
import { deletePhotoOf } from '../profile/queries.js';
import { deleteSessionsOf } from '../sessions/queries.js';
import { forgetAttemptsOn } from '../throttle/service.js';
import { deleteResetsOf, selectUser, updateUser } from '../users/queries.js';
import { inEachStoreOf } from '../users/user.js';
import { countErased, deactivateEverywhere, selectLastAgreement, selectRequestedBy } from './queries.js';
import { standInName } from './standInName.js';

const LONGEST_LIKELY_DOWNTIME_MS = 180 * DAY_MS;

/** Within `writeAccounts`. Records hold only the user's id, so from here on they show the stand-in name. */
export const eraseUser = async (scope, { id, email }) => {
  await updateUser(scope, id, {
    displayName: standInName((await countErased(scope)) + 1),
    email: null,
    passwordHash: null,
    phone: null,
    address: null,
    deletionRequestedAt: null,
    erasedAt: scope.now,
  });
  await deletePhotoOf(scope, id);
  await deleteSessionsOf(scope, id);
  await deleteResetsOf(scope, id);
  await deleteInvitations(scope, { email });
  await deleteInvitations(scope, { issuedBy: id });
  await forgetAttemptsOn(scope, email);
  await deactivateEverywhere(scope, id);
  await inEachStoreOf(scope, id, (store) => recordEvent(store, 'staff_erased', { staffId: id }));
};

/** Gives a backup the live database's erasures, requests and withdrawals, from `selectDeletionStates`. */
export const carryOverDeletions = async (scope, people) => {
  for (const { id, erasedAt, deletionRequestedAt } of people) {
    const user = await selectUser(scope, id);
    if (!user || user.erasedAt) continue;
    await (erasedAt ? eraseUser(scope, user) : updateUser(scope, id, { deletionRequestedAt }));
  }
};

/** After the erasure has committed. Automatic backups age out, or else are erased from in their turn. */
export const removeCopies = async ({ db, dataDir }, { email }) => {
  if (dataDir) await removeMailTo(dataDir, email);
  await dropOldRowVersions(db);
};

// An erasure cannot be undone, and a request that looks months overdue more likely means a clock that jumped ahead
// than a server that was off. It waits until a phone agrees with that clock.
const selectDue = async (scope) => {
  const due = await selectRequestedBy(scope, fromNow(scope, -ERASURE_AFTER_DAYS * DAY_MS));
  const longAgo = fromNow(scope, -LONGEST_LIKELY_DOWNTIME_MS);
  const isClockInDoubt = ((await selectLastAgreement(scope)) ?? scope.now) < longAgo;
  return isClockInDoubt ? due.filter(({ deletionRequestedAt }) => deletionRequestedAt > longAgo) : due;
};

export const eraseDueUsers = async (context) => {
  const erased = await writeAccounts(context, async (scope) => {
    const due = await selectDue(scope);
    for (const user of due) await eraseUser(scope, user);
    return due;
  });
  for (const user of erased) await removeCopies(context, user);
};
