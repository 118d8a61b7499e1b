import { ok } from '#server/http/replyShapes.js';
import { forMembers } from '#server/http/routeOptions.js';
import { Home } from './replies.js';
import { getHome } from './service.js';

export const homeRoutes = async (store) => {
  store.get(
    '/home',
    forMembers('Read today’s date, totals and what is unfinished', { response: ok(Home) }),
    async ({ scope }) => ({
      ...(await getHome(scope)),
      ...(scope.role === 'manager' && store.context.backups.isFailing && { backupFailing: true }),
    }),
  );
};
