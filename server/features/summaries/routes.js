import { machinePeriodSchema, periodSchema } from '#core/schemas/periods';
import { ok } from '#server/http/replyShapes.js';
import { forManagers } from '#server/http/routeOptions.js';
import { MachineDays, Overview, Summary } from './replies.js';
import { getMachineDays, getOverview, getSummary } from './service.js';

export const summaryRoutes = async (store) => {
  store.get(
    '/summary',
    forManagers('Sum up a period, beside the period before', {
      querystring: periodSchema,
      response: ok(Summary),
    }),
    ({ scope, query }) => getSummary(scope, query),
  );

  store.get(
    '/summary/machine',
    forManagers('Read one machine’s IN and OUT by day', {
      querystring: machinePeriodSchema,
      response: ok(MachineDays),
    }),
    ({ scope, query }) => getMachineDays(scope, query),
  );
};

export const overviewRoutes = async (api) => {
  api.get(
    '/overview',
    forManagers('Sum up a period in every store that you manage', {
      querystring: periodSchema,
      response: ok(Overview),
    }),
    ({ scope, query }) => getOverview(scope, query),
  );
};
