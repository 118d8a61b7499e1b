import { AppError } from '#core/errors';
import { enterStore, writeAccounts } from '#server/db/transactions.js';
import { requireManagedStores } from './service.js';

/** A change to who may use the store. The caller's role is read again, since it may just have been taken. */
export const writeAsManager = (manager, work) =>
  writeAccounts(manager, async (scope) => {
    const store = (await requireManagedStores(scope)).find(({ id }) => id === scope.storeId);
    if (!store) throw new AppError('forbidden');
    return work(await enterStore(scope, store));
  });
