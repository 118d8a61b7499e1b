import { randomUUID } from 'node:crypto';
import { AppError, errorCatalog } from '#core/errors';
import { foldName } from '#core/text';
import { enterStore, writeAccounts } from '#server/db/transactions.js';
import { recordEvent } from '../audit/queries.js';
import { selectStoresOf } from '../users/queries.js';
import { requireManagedStores, writeAsManager } from './asManager.js';
import { insertStore, isInUse, saveMembership, selectStore, updateStore } from './queries.js';
import { checkedTimezone } from './timezone.js';

/** Within `writeAccounts`. The scope's user becomes the store's manager. */
export const createStore = async (scope, { id = randomUUID(), name, timezone }) => {
  const store = { id, name, timezone: checkedTimezone(timezone), createdAt: scope.now };
  await insertStore(scope, store);
  await saveMembership({ ...scope, storeId: id }, scope.userId, 'manager');
  return store;
};

// Names are all that tells a person's stores apart when they switch.
const refuseTakenName = async (scope, { id, name }) => {
  const isNamesake = (store) => store.active && store.id !== id && foldName(store.name) === foldName(name);
  if ((await selectStoresOf(scope, scope.userId)).some(isNamesake))
    throw new AppError('name_taken', { fields: { name: errorCatalog.name_taken[1] } });
};

/** A repeat may carry a corrected name and timezone, which hold while the store is still unused. */
export const addStore = (caller, details) =>
  writeAccounts(caller, async (scope) => {
    const managed = await requireManagedStores(scope);
    const existing = details.id && (await selectStore(scope, details.id));
    if (existing && !managed.some(({ id }) => id === existing.id)) throw new AppError('request_conflict');
    const inStore = existing && (await enterStore(scope, existing));
    if (existing && (await isInUse(inStore))) return { ...existing, replayed: true };

    const correction = { name: details.name, timezone: checkedTimezone(details.timezone) };
    await refuseTakenName(scope, details);
    return existing
      ? { ...(await updateStore(inStore, correction)), replayed: true }
      : createStore(scope, details);
  });

export const renameStore = (manager, name) =>
  writeAsManager(manager, async (scope) => {
    if (name !== scope.storeName) {
      await refuseTakenName(scope, { id: scope.storeId, name });
      await recordEvent(scope, 'store_renamed', { from: scope.storeName, to: name });
    }
    return updateStore(scope, { name });
  });
