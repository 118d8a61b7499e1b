import { DAY_MS } from '#core/dates';
import { ERASURE_AFTER_DAYS, RESET_NOTICE_DAYS } from '#core/limits';
import { calendarDateAt } from '#core/storeTime';
import { enterStore } from '#server/db/transactions.js';
import { fromNow } from '#server/time.js';
import { selectResetIssuers, selectStoresLedOnlyBy, selectStoresOf, selectUser } from './queries.js';

export const photoUrlOf = (photoId) => photoId && `/api/v1/photos/${photoId}`;

/** Someone with no store at all is not deactivated: they can sign in, and are told to ask a manager. */
export const isDeactivated = (stores) => stores.length > 0 && stores.every(({ active }) => !active);

export const manages = ({ role, active }) => role === 'manager' && Boolean(active);

/** The fields of a user that are the same in every store. */
export const presentPerson = (user, timezone) => ({
  id: user.id,
  displayName: user.displayName,
  email: user.email,
  phone: user.phone,
  address: user.address,
  photoUrl: photoUrlOf(user.photoId),
  deletionRequestedAt: user.deletionRequestedAt,
  deletionDueDate:
    user.deletionRequestedAt &&
    calendarDateAt(Date.parse(user.deletionRequestedAt) + ERASURE_AFTER_DAYS * DAY_MS, timezone),
});

export const readUser = async (scope, userId = scope.userId) => {
  const stores = (await selectStoresOf(scope, userId))
    .filter(({ active }) => active)
    .map(({ active, ...store }) => store);
  const [first] = stores;
  const timezone = first?.timezone ?? 'UTC';
  const resets = await selectResetIssuers(scope, userId, fromNow(scope, -RESET_NOTICE_DAYS * DAY_MS));
  return {
    ...presentPerson(await selectUser(scope, userId), timezone),
    storeId: first?.id ?? null,
    role: first?.role ?? null,
    active: true,
    stores,
    lastManagerOf: await selectStoresLedOnlyBy(scope, userId),
    resetCodesIssued: resets.map((reset) => ({
      ...reset,
      issuedOn: calendarDateAt(reset.issuedAt, timezone),
    })),
  };
};

/** Within `writeAccounts`: runs `work(scope)` in each of the user's stores. The actor is named only in their own. */
export const inEachStoreOf = async (scope, userId, work) => {
  for (const store of await selectStoresOf(scope, userId)) {
    const actorId = store.id === scope.storeId ? scope.userId : null;
    await work(await enterStore({ ...scope, userId: actorId }, store));
  }
};
