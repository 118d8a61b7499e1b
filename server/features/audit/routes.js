import { auditFilterSchema } from '#core/schemas/reports';
import { listOf, ok } from '#server/http/replyShapes.js';
import { forManagers } from '#server/http/routeOptions.js';
import { AuditEvent } from './replies.js';
import { listEvents } from './service.js';

export const auditRoutes = async (store) => {
  store.get(
    '/audit',
    forManagers('List the audit trail', { querystring: auditFilterSchema, response: ok(listOf(AuditEvent)) }),
    ({ scope, query }) => listEvents(scope, query),
  );
};
