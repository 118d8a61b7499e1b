import {
  lockSchema,
  pageSchema,
  reopenSchema,
  storeDraftSchema,
  storeSubmitSchema,
  trendSchema,
} from '#core/schemas/reports';
import { listOf, ok } from '#server/http/replyShapes.js';
import { forManagers } from '#server/http/routeOptions.js';
import { countUnlockedDays, getTrends, listDays } from './history.js';
import { DaySummary, StoreReport, Trends, UnlockedDays } from './replies.js';
import { lockDay, reopenReports, saveStoreDraft, submitStoreReport } from './service.js';
import { getStoreReport } from './view.js';

const onDate =
  (action) =>
  ({ scope, params, body }) =>
    action(scope, params.date, body);

export const dayRoutes = async (store) => {
  store.get(
    '/days',
    forManagers('List days, newest first', { querystring: pageSchema, response: ok(listOf(DaySummary)) }),
    ({ scope, query }) => listDays(scope, query),
  );

  store.get(
    '/unlocked-days',
    forManagers('Count the past days that still need a lock', { response: ok(UnlockedDays) }),
    ({ scope }) => countUnlockedDays(scope),
  );

  store.get(
    '/trends',
    forManagers('Read Profit by day and machines ranked by net', {
      querystring: trendSchema,
      response: ok(Trends),
    }),
    ({ scope, query }) => getTrends(scope, query),
  );

  store.get(
    '/days/:date/store-report',
    forManagers('Read the store report with its parts', { response: ok(StoreReport) }),
    onDate(getStoreReport),
  );

  store.put(
    '/days/:date/store-report',
    forManagers('Save figures into the store report’s draft', {
      body: storeDraftSchema,
      response: ok(StoreReport),
    }),
    onDate(saveStoreDraft),
  );

  store.post(
    '/days/:date/store-report/submit',
    forManagers('Submit the store report', { body: storeSubmitSchema, response: ok(StoreReport) }),
    onDate(submitStoreReport),
  );

  store.post(
    '/days/:date/reopen',
    forManagers('Return reports to draft', { body: reopenSchema, response: ok(StoreReport) }),
    onDate(reopenReports),
  );

  store.post(
    '/days/:date/lock',
    forManagers('Lock the day for good', { body: lockSchema, response: ok(StoreReport) }),
    onDate(lockDay),
  );
};
