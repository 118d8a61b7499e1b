import { AppError } from '#core/errors';
import { auditRoutes } from './features/audit/routes.js';
import { accountRoutes } from './features/accounts/routes.js';
import { invitationRoutes, inviteeRoutes } from './features/invitations/routes.js';
import { sessionRoutes } from './features/sessions/routes.js';
import { enforceAccess } from './http/access.js';
import { acceptInput } from './http/input.js';
import { forAnyone } from './http/routeOptions.js';

const serverRoutes = [accountRoutes, sessionRoutes, inviteeRoutes];
const storeRoutes = [invitationRoutes, auditRoutes];

/** Everything under `/api/v1`. */
export const apiRoutes = async (api) => {
  enforceAccess(api);
  acceptInput(api);
  api.setNotFoundHandler(() => {
    throw new AppError('not_found');
  });

  api.get('/health', forAnyone('Check that the server and its database are up'), async () => {
    await api.context.db.selectFrom('stores').select('id').limit(1).execute();
    return { status: 'ok' };
  });

  for (const routes of serverRoutes) api.register(routes);
  for (const routes of storeRoutes) api.register(routes, { prefix: '/stores/:storeId' });
};
