import { DAY_MS } from '#core/dates';
import { ERASURE_AFTER_DAYS } from '#core/limits';
import { calendarDateAt } from '#core/storeTime';
import { selectStoresLedOnlyBy, selectStoresOf, selectUser } from './queries.js';

export const photoUrlOf = (photoId) => photoId && `/api/v1/photos/${photoId}`;

/** Someone with no store at all is not deactivated: they can sign in, and are told to ask a manager. */
export const isDeactivated = (stores) => stores.length > 0 && stores.every(({ active }) => !active);

/** The fields of the spec's StaffUser that are the same in every store. */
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
  return {
    ...presentPerson(await selectUser(scope, userId), first?.timezone ?? 'UTC'),
    storeId: first?.id ?? null,
    role: first?.role ?? null,
    active: true,
    stores,
    lastManagerOf: await selectStoresLedOnlyBy(scope, userId),
  };
};
