import * as z from 'zod';
import { object, ok } from '#server/http/replyShapes.js';
import { forMembers } from '#server/http/routeOptions.js';
import { Finding } from './replies.js';
import { listOwnFindings } from './service.js';

export const findingRoutes = async (store) => {
  store.get(
    '/days/:date/shift-report/findings',
    forMembers('List the findings that concern your shift report', {
      response: ok(object({ findings: z.array(Finding) })),
    }),
    ({ scope, params }) => listOwnFindings(scope, params.date),
  );
};
