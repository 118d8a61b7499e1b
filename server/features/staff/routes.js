import { staffChangeSchema } from '#core/schemas/accounts';
import { forManagers } from '#server/http/routeOptions.js';
import { changeStaff, eraseStaff, listStaff, removeStaff } from './service.js';

export const staffRoutes = async (store) => {
  store.get('/staff', forManagers('List staff, with their deletion requests'), ({ scope }) =>
    listStaff(scope),
  );

  store.patch(
    '/staff/:id',
    forManagers('Set a role, deactivate or reactivate', { body: staffChangeSchema }),
    ({ scope, params, body }) => changeStaff(scope, params.id, body),
  );

  store.delete(
    '/staff/:id',
    forManagers('Remove a person who has no records'),
    async ({ scope, params }, reply) => {
      await removeStaff(scope, params.id);
      return reply.code(204).send();
    },
  );

  store.post('/staff/:id/erase', forManagers("Erase a person's details"), ({ scope, params }) =>
    eraseStaff(scope, store.context, params.id),
  );
};
