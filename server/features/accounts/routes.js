import { inLanguage, t } from '#core/language';
import {
  changePasswordSchema,
  forgotPasswordSchema,
  resetPasswordSchema,
  setupSchema,
} from '#core/schemas/accounts';
import { created, flag, NO_CONTENT, object, ok, text } from '#server/http/replyShapes.js';
import { forAnyone, forUsers } from '#server/http/routeOptions.js';
import { Session } from '../sessions/replies.js';
import { anyUserExists } from '../users/queries.js';
import { changePassword, requestPasswordReset, resetPassword } from './recovery.js';
import { setUp } from './setup.js';

export const accountRoutes = async (api) => {
  api.get(
    '/auth/setup',
    forAnyone('See whether the server is set up, and sends mail', {
      response: ok(object({ isSetUp: flag, sendsMail: flag })),
    }),
    async ({ scope }) => ({ isSetUp: await anyUserExists(scope), sendsMail: api.context.mailer.sendsMail }),
  );

  api.post(
    '/auth/setup',
    forAnyone('Create the first store and its manager', { body: setupSchema, response: created(Session) }),
    async ({ scope, body }, reply) => reply.code(201).send(await setUp(scope, body)),
  );

  api.post(
    '/auth/forgot-password',
    forAnyone('Ask for a password-reset mail', {
      body: forgotPasswordSchema,
      response: { 202: object({ message: text }) },
    }),
    async ({ scope, body }, reply) => {
      await requestPasswordReset(scope, api.context, body);
      const message = inLanguage(scope.language, () =>
        api.context.mailer.sendsMail
          ? t('If this e-mail has an account, a code is on its way')
          : t('This server sends no mail. Ask your manager for a reset code'),
      );
      return reply.code(202).send({ message });
    },
  );

  api.post(
    '/auth/reset-password',
    forAnyone('Choose a new password with a reset code', { body: resetPasswordSchema, response: NO_CONTENT }),
    async ({ scope, body }, reply) => {
      await resetPassword(scope, body);
      return reply.code(204).send();
    },
  );

  api.post(
    '/me/password',
    forUsers('Change your password, which ends your other sessions', {
      body: changePasswordSchema,
      response: NO_CONTENT,
    }),
    async ({ scope, body }, reply) => {
      await changePassword(scope, body);
      return reply.code(204).send();
    },
  );
};
