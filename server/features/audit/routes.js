import { auditFilterSchema } from '#core/schemas/reports';
import { forManagers } from '#server/http/routeOptions.js';
import { listEvents } from './service.js';

export const auditRoutes = async (store) => {
  store.get(
    '/audit',
    forManagers('List the audit trail', { querystring: auditFilterSchema }),
    ({ scope, query }) => listEvents(scope, query),
  );
};
