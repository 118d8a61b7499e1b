import { NO_CONTENT, ok } from '#server/http/replyShapes.js';
import { forManagers, forMembers } from '#server/http/routeOptions.js';
import { Home } from './replies.js';
import { getHome } from './service.js';
import { dismissSetUpList } from './setUpList.js';

export const homeRoutes = async (store) => {
  store.get(
    '/home',
    forMembers('Read today’s date, totals and what is unfinished', { response: ok(Home) }),
    async ({ scope }) => ({
      ...(await getHome(scope)),
      ...(scope.role === 'manager' && store.context.backups.isFailing && { backupFailing: true }),
    }),
  );

  store.delete(
    '/home/set-up',
    forManagers('Dismiss a new store’s list of first steps', { response: NO_CONTENT }),
    async ({ scope }, reply) => {
      await dismissSetUpList(scope);
      return reply.code(204).send();
    },
  );
};
