import { forMembers } from '#server/http/routeOptions.js';
import { getHome } from './service.js';

export const homeRoutes = async (store) => {
  store.get('/home', forMembers('Read today’s date, totals and what is unfinished'), async ({ scope }) => ({
    ...(await getHome(scope)),
    ...(scope.role === 'manager' && store.context.backups.isFailing && { backupFailing: true }),
  }));
};
