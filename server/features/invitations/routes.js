import { inviteCodeSchema, inviteSchema, joinStoreSchema } from '#core/schemas/accounts';
import { body, cursor } from '#core/schemas/fields';
import { created, listOf, NO_CONTENT, ok } from '#server/http/replyShapes.js';
import { forAnyone, forManagers } from '#server/http/routeOptions.js';
import { Session } from '../sessions/replies.js';
import { Invitation, Invitee } from './replies.js';
import { acceptInvitation, invite, listInvitations, lookUpInvitation, revokeInvitation } from './service.js';

export const invitationRoutes = async (store) => {
  store.post(
    '/invites',
    forManagers('Invite someone by e-mail', { body: inviteSchema, response: created(Invitation) }),
    async (request, reply) => reply.code(201).send(await invite(request.scope, store.context, request.body)),
  );

  store.get(
    '/invites',
    forManagers('List open invitations', { querystring: body({ cursor }), response: ok(listOf(Invitation)) }),
    ({ scope, query }) => listInvitations(scope, query),
  );

  store.delete(
    '/invites/:id',
    forManagers('Revoke an invitation', { response: NO_CONTENT }),
    async ({ scope, params }, reply) => {
      await revokeInvitation(scope, params.id);
      return reply.code(204).send();
    },
  );
};

export const inviteeRoutes = async (api) => {
  api.post(
    '/auth/lookup-invite',
    forAnyone('See whom an invitation is for', { body: inviteCodeSchema, response: ok(Invitee) }),
    (request) => lookUpInvitation(request.scope, request.body),
  );

  api.post(
    '/auth/accept-invite',
    forAnyone('Join a store, with a new account or your own', {
      body: joinStoreSchema,
      response: created(Session),
    }),
    async (request, reply) => reply.code(201).send(await acceptInvitation(request.scope, request.body)),
  );
};
