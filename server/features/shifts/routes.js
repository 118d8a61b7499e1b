import { shiftDraftSchema, shiftReviewSchema, shiftSubmitSchema } from '#core/schemas/reports';
import { ok } from '#server/http/replyShapes.js';
import { forManagers, forMembers } from '#server/http/routeOptions.js';
import { ShiftReport, ShiftReview } from './replies.js';
import { saveShiftDraft, submitShift } from './service.js';
import { getOwnShift, getShiftOf, reviewShift } from './view.js';

const onReport =
  (action) =>
  ({ scope, params, body }) =>
    action(scope, params.date, body, params.staffId);

const addWritingRoutes = (store, path, forWriters, whose) => {
  store.put(
    path,
    forWriters(`Save figures into the draft of ${whose}`, {
      body: shiftDraftSchema,
      response: ok(ShiftReport),
    }),
    onReport(saveShiftDraft),
  );

  store.post(
    `${path}/review`,
    forWriters(`Find the meter jumps and unusual readings that ${whose} would make`, {
      body: shiftReviewSchema,
      response: ok(ShiftReview),
    }),
    onReport(reviewShift),
  );

  store.post(
    `${path}/submit`,
    forWriters(`Submit ${whose}`, { body: shiftSubmitSchema, response: ok(ShiftReport) }),
    onReport(submitShift),
  );
};

export const shiftRoutes = async (store) => {
  const ownPath = '/days/:date/shift-report';
  store.get(
    ownPath,
    forMembers('Read your shift report', { response: ok(ShiftReport) }),
    ({ scope, params }) => getOwnShift(scope, params.date),
  );
  addWritingRoutes(store, ownPath, forMembers, 'your shift report');

  const othersPath = '/days/:date/shift-reports/:staffId';
  store.get(
    othersPath,
    forManagers('Read someone’s shift report', { response: ok(ShiftReport) }),
    ({ scope, params }) => getShiftOf(scope, params.staffId, params.date),
  );
  addWritingRoutes(store, othersPath, forManagers, 'an inactive person’s shift report');
};
