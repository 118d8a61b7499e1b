import { shiftDraftSchema, shiftReviewSchema, shiftSubmitSchema } from '#core/schemas/reports';
import { ok } from '#server/http/replyShapes.js';
import { forManagers, forMembers } from '#server/http/routeOptions.js';
import { ShiftReport, ShiftReview } from './replies.js';
import { saveShiftDraft, submitShift } from './service.js';
import { getOwnShift, getShiftOf, reviewOwnShift } from './view.js';

export const shiftRoutes = async (store) => {
  store.get(
    '/days/:date/shift-report',
    forMembers('Read your shift report', { response: ok(ShiftReport) }),
    ({ scope, params }) => getOwnShift(scope, params.date),
  );

  store.put(
    '/days/:date/shift-report',
    forMembers('Save figures into your draft', { body: shiftDraftSchema, response: ok(ShiftReport) }),
    ({ scope, params, body }) => saveShiftDraft(scope, params.date, body),
  );

  store.post(
    '/days/:date/shift-report/review',
    forMembers('Find the meter jumps and unusual readings that submitting would make', {
      body: shiftReviewSchema,
      response: ok(ShiftReview),
    }),
    ({ scope, params, body }) => reviewOwnShift(scope, params.date, body),
  );

  store.post(
    '/days/:date/shift-report/submit',
    forMembers('Submit your shift report', { body: shiftSubmitSchema, response: ok(ShiftReport) }),
    ({ scope, params, body }) => submitShift(scope, params.date, body),
  );

  store.get(
    '/days/:date/shift-reports/:staffId',
    forManagers('Read someone’s shift report', { response: ok(ShiftReport) }),
    ({ scope, params }) => getShiftOf(scope, params.staffId, params.date),
  );
};
