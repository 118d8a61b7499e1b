import { staffChangeSchema } from '#core/schemas/accounts';
import { created, listOf, NO_CONTENT, ok } from '#server/http/replyShapes.js';
import { forManagers } from '#server/http/routeOptions.js';
import { listStaff } from './members.js';
import { ResetCode, StaffUser } from './replies.js';
import { changeStaff, confirmStaffList, eraseStaff, issueStaffResetCode, removeStaff } from './service.js';

export const staffRoutes = async (store) => {
  store.get(
    '/staff',
    forManagers('List staff, with their deletion requests', { response: ok(listOf(StaffUser)) }),
    ({ scope }) => listStaff(scope),
  );

  store.patch(
    '/staff/:id',
    forManagers('Correct a name, set a role, deactivate or reactivate', {
      body: staffChangeSchema,
      response: ok(StaffUser),
    }),
    ({ scope, params, body }) => changeStaff(scope, params.id, body),
  );

  store.delete(
    '/staff/:id',
    forManagers('Remove a person who has no records, and carry out their deletion request', {
      response: NO_CONTENT,
    }),
    async ({ scope, params }, reply) => {
      await removeStaff(scope, store.context, params.id);
      return reply.code(204).send();
    },
  );

  store.post(
    '/staff/:id/erase',
    forManagers("Erase a person's details", { response: ok(StaffUser) }),
    ({ scope, params }) => eraseStaff(scope, store.context, params.id),
  );

  store.post(
    '/staff/:id/reset-code',
    forManagers('Issue a code with which a person chooses a new password', { response: created(ResetCode) }),
    async ({ scope, params }, reply) =>
      reply.code(201).send(await issueStaffResetCode(scope, store.context, params.id)),
  );

  store.post(
    '/staff/review',
    forManagers('Confirm the staff list after a restore', { response: NO_CONTENT }),
    async ({ scope }, reply) => {
      await confirmStaffList(scope);
      return reply.code(204).send();
    },
  );
};
