import { fileStemOf } from '#core/fileNames';
import { dateRangeSchema } from '#core/schemas/reports';
import { file, ok } from '#server/http/replyShapes.js';
import { forManagers } from '#server/http/routeOptions.js';
import { customerSheet } from './customerSheet.js';
import { exportCsv } from './service.js';
import { sheets } from './sheets.js';

// A header holds only ASCII, so a name in another script travels in the second form.
const attachment = (fileName) =>
  `attachment; filename="${fileName.replace(/[^ -~]/gu, '_')}"; filename*=UTF-8''${encodeURIComponent(fileName)}`;

const sendCsv = (reply, scope, name, sheet, range = {}) =>
  reply
    .type('text/csv; charset=utf-8')
    .header('content-disposition', attachment(`${fileStemOf(scope.storeName, name, range)}.csv`))
    .send(exportCsv(scope, sheet, range));

export const exportRoutes = async (store) => {
  for (const [name, sheet] of Object.entries(sheets)) {
    store.get(
      `/exports/${name}.csv`,
      forManagers(`Export ${name} as CSV`, { querystring: dateRangeSchema, response: ok(file('text/csv')) }),
      ({ scope, query }, reply) => sendCsv(reply, scope, name, sheet, query),
    );
  }

  store.get(
    '/exports/customers.csv',
    forManagers('Export customers as CSV', { response: ok(file('text/csv')) }),
    ({ scope }, reply) => sendCsv(reply, scope, 'customers', customerSheet),
  );
};
