import { refreshSchema, signInSchema } from '#core/schemas/accounts';
import { NO_CONTENT, ok } from '#server/http/replyShapes.js';
import { forAnyone, forUsers } from '#server/http/routeOptions.js';
import { Session } from './replies.js';
import { refresh, signIn, signOut } from './service.js';

export const sessionRoutes = async (api) => {
  api.post(
    '/auth/sign-in',
    forAnyone('Sign in', { body: signInSchema, response: ok(Session) }),
    ({ scope, body }) => signIn(scope, body),
  );

  api.post(
    '/auth/refresh',
    forAnyone('Swap a refresh token for new tokens', { body: refreshSchema, response: ok(Session) }),
    ({ scope, body }) => refresh(scope, body),
  );

  api.post(
    '/auth/sign-out',
    forUsers('End this session', { response: NO_CONTENT }),
    async ({ scope }, reply) => {
      await signOut(scope);
      return reply.code(204).send();
    },
  );
};
