import { storeNameSchema, storeSchema } from '#core/schemas/accounts';
import { ok, repeatable } from '#server/http/replyShapes.js';
import { createdOrReplayed, forManagers } from '#server/http/routeOptions.js';
import { Store } from './replies.js';
import { addStore, renameStore } from './service.js';

export const newStoreRoutes = async (api) => {
  api.post(
    '/stores',
    forManagers('Add a store and become its manager', { body: storeSchema, response: repeatable(Store) }),
    async ({ scope, body }, reply) => createdOrReplayed(reply, await addStore(scope, body)),
  );
};

export const storeNameRoutes = async (store) => {
  store.put(
    '/name',
    forManagers('Rename the store', { body: storeNameSchema, response: ok(Store) }),
    ({ scope, body }) => renameStore(scope, body.name),
  );
};
