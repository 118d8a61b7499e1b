import { shiftDraftSchema, shiftSubmitSchema } from '#core/schemas/reports';
import { forManagers, forMembers } from '#server/http/routeOptions.js';
import { saveShiftDraft, submitShift } from './service.js';
import { getOwnShift, getShiftOf } from './view.js';

export const shiftRoutes = async (store) => {
  store.get('/days/:date/shift-report', forMembers('Read your shift report'), ({ scope, params }) =>
    getOwnShift(scope, params.date),
  );

  store.put(
    '/days/:date/shift-report',
    forMembers('Save figures into your draft', { body: shiftDraftSchema }),
    ({ scope, params, body }) => saveShiftDraft(scope, params.date, body),
  );

  store.post(
    '/days/:date/shift-report/submit',
    forMembers('Submit your shift report', { body: shiftSubmitSchema }),
    ({ scope, params, body }) => submitShift(scope, params.date, body),
  );

  store.get(
    '/days/:date/shift-reports/:staffId',
    forManagers('Read someone’s shift report'),
    ({ scope, params }) => getShiftOf(scope, params.staffId, params.date),
  );
};
