import { dateRangeSchema } from '#core/schemas/reports';
import { file, ok } from '#server/http/replyShapes.js';
import { forManagers } from '#server/http/routeOptions.js';
import { customerSheet } from './customerSheet.js';
import { exportCsv } from './service.js';
import { sheets } from './sheets.js';

const sendCsv = (reply, name, csv) =>
  reply
    .type('text/csv; charset=utf-8')
    .header('content-disposition', `attachment; filename="${name}.csv"`)
    .send(csv);

export const exportRoutes = async (store) => {
  for (const [name, sheet] of Object.entries(sheets)) {
    store.get(
      `/exports/${name}.csv`,
      forManagers(`Export ${name} as CSV`, { querystring: dateRangeSchema, response: ok(file('text/csv')) }),
      ({ scope, query }, reply) =>
        sendCsv(reply, `${name}-${query.from}-to-${query.to}`, exportCsv(scope, sheet, query)),
    );
  }

  store.get(
    '/exports/customers.csv',
    forManagers('Export customers as CSV', { response: ok(file('text/csv')) }),
    ({ scope }, reply) => sendCsv(reply, 'customers', exportCsv(scope, customerSheet, {})),
  );
};
