import { setupSchema } from '#core/schemas/accounts';
import { forAnyone, forUsers } from '#server/http/routeOptions.js';
import { setUp } from './setup.js';
import { readUser } from './user.js';

export const accountRoutes = async (api) => {
  api.post(
    '/auth/setup',
    forAnyone('Create the first store and its manager', { body: setupSchema }),
    async ({ scope, body }, reply) => reply.code(201).send(await setUp(scope, body)),
  );

  api.get('/me', forUsers('Read your profile and stores'), ({ scope }) => readUser(scope));
};
