import { AppError } from '#core/errors';
import { enterStore, writeAccounts } from '#server/db/transactions.js';
import { selectStoresOf } from '../users/queries.js';
import { manages } from '../users/user.js';

/** The stores that the scope's user manages. Refuses a user who manages none. */
export const requireManagedStores = async (scope) => {
  const managed = (await selectStoresOf(scope, scope.userId)).filter(manages);
  if (managed.length === 0) throw new AppError('forbidden');
  return managed;
};

/** A change to who may use the store. The caller's role is read again, since it may just have been taken. */
export const writeAsManager = (manager, work) =>
  writeAccounts(manager, async (scope) => {
    const store = (await requireManagedStores(scope)).find(({ id }) => id === scope.storeId);
    if (!store) throw new AppError('forbidden');
    return work(await enterStore(scope, store));
  });
