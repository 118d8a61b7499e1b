import { storeNameSchema, storeSchema } from '#core/schemas/accounts';
import { createdOrReplayed, forManagers } from '#server/http/routeOptions.js';
import { addStore, renameStore } from './service.js';

export const newStoreRoutes = async (api) => {
  api.post(
    '/stores',
    forManagers('Add a store and become its manager', { body: storeSchema }),
    async ({ scope, body }, reply) => createdOrReplayed(reply, await addStore(scope, body)),
  );
};

export const storeNameRoutes = async (store) => {
  store.put('/name', forManagers('Rename the store', { body: storeNameSchema }), ({ scope, body }) =>
    renameStore(scope, body.name),
  );
};
