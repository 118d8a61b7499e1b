import { AppError } from '#core/errors';
import { enterStore, writeAccounts } from '#server/db/transactions.js';
import { selectStoresOf } from '../accounts/queries.js';

/** A change to who may use the store. The caller's role is read again, since it may just have been taken. */
export const writeAsManager = (manager, work) =>
  writeAccounts(manager, async (scope) => {
    const store = (await selectStoresOf(scope, scope.userId)).find(({ id }) => id === scope.storeId);
    if (!store?.active || store.role !== 'manager') throw new AppError('forbidden');
    return work(await enterStore(scope, store));
  });
