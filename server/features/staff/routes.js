import { staffChangeSchema } from '#core/schemas/accounts';
import { listOf, NO_CONTENT, ok } from '#server/http/replyShapes.js';
import { forManagers } from '#server/http/routeOptions.js';
import { StaffUser } from './replies.js';
import { changeStaff, eraseStaff, listStaff, removeStaff } from './service.js';

export const staffRoutes = async (store) => {
  store.get(
    '/staff',
    forManagers('List staff, with their deletion requests', { response: ok(listOf(StaffUser)) }),
    ({ scope }) => listStaff(scope),
  );

  store.patch(
    '/staff/:id',
    forManagers('Set a role, deactivate or reactivate', { body: staffChangeSchema, response: ok(StaffUser) }),
    ({ scope, params, body }) => changeStaff(scope, params.id, body),
  );

  store.delete(
    '/staff/:id',
    forManagers('Remove a person who has no records', { response: NO_CONTENT }),
    async ({ scope, params }, reply) => {
      await removeStaff(scope, params.id);
      return reply.code(204).send();
    },
  );

  store.post(
    '/staff/:id/erase',
    forManagers("Erase a person's details", { response: ok(StaffUser) }),
    ({ scope, params }) => eraseStaff(scope, store.context, params.id),
  );
};
