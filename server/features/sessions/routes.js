import { refreshSchema, signInSchema } from '#core/schemas/accounts';
import { forAnyone, forUsers } from '#server/http/routeOptions.js';
import { refresh, signIn, signOut } from './service.js';

export const sessionRoutes = async (api) => {
  api.post('/auth/sign-in', forAnyone('Sign in', { body: signInSchema }), ({ scope, body }) =>
    signIn(scope, body),
  );

  api.post(
    '/auth/refresh',
    forAnyone('Swap a refresh token for new tokens', { body: refreshSchema }),
    ({ scope, body }) => refresh(scope, body),
  );

  api.post('/auth/sign-out', forUsers('End this session'), async ({ scope }, reply) => {
    await signOut(scope);
    return reply.code(204).send();
  });
};
