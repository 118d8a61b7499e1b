import { dateRangeSchema } from '#core/schemas/reports';
import { file, ok } from '#server/http/replyShapes.js';
import { forManagers } from '#server/http/routeOptions.js';
import { exportCsv } from './service.js';
import { sheets } from './sheets.js';

export const exportRoutes = async (store) => {
  for (const [name, sheet] of Object.entries(sheets)) {
    store.get(
      `/exports/${name}.csv`,
      forManagers(`Export ${name} as CSV`, { querystring: dateRangeSchema, response: ok(file('text/csv')) }),
      ({ scope, query }, reply) =>
        reply
          .type('text/csv; charset=utf-8')
          .header('content-disposition', `attachment; filename="${name}-${query.from}-to-${query.to}.csv"`)
          .send(exportCsv(scope, sheet, query)),
    );
  }
};
