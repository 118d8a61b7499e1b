import { randomUUID } from 'node:crypto';
import { AppError } from '#core/errors';
import { writeAccounts, writeInStore } from '#server/db/transactions.js';
import { selectStoresOf } from '../users/queries.js';
import { insertMembership, insertStore, selectStore, updateStoreName } from './queries.js';
import { checkedTimezone } from './timezone.js';

/** Within `writeAccounts`. The scope's user becomes the store's manager. */
export const createStore = async (scope, { id = randomUUID(), name, timezone }) => {
  const store = { id, name, timezone: checkedTimezone(timezone), createdAt: scope.now };
  await insertStore(scope, store);
  await insertMembership({ ...scope, storeId: id }, scope.userId, 'manager');
  return store;
};

/** The stores that the scope's user manages. Refuses a user who manages none. */
export const requireManagedStores = async (scope) => {
  const stores = await selectStoresOf(scope, scope.userId);
  const managed = stores.filter(({ role, active }) => active && role === 'manager');
  if (managed.length === 0) throw new AppError('forbidden');
  return managed;
};

export const addStore = (caller, details) =>
  writeAccounts(caller, async (scope) => {
    const managed = await requireManagedStores(scope);
    const existing = details.id && (await selectStore(scope, details.id));
    if (!existing) return createStore(scope, details);
    if (!managed.some(({ id }) => id === existing.id)) throw new AppError('request_conflict');
    return { ...existing, replayed: true };
  });

export const renameStore = (caller, name) => writeInStore(caller, (scope) => updateStoreName(scope, name));
