import { storeSchema } from '#core/schemas/accounts';
import { createdOrReplayed, forManagers } from '#server/http/routeOptions.js';
import { addStore } from './service.js';

export const newStoreRoutes = async (api) => {
  api.post(
    '/stores',
    forManagers('Add a store and become its manager', { body: storeSchema }),
    async ({ scope, body }, reply) => createdOrReplayed(reply, await addStore(scope, body)),
  );
};
