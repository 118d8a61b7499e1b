import {
  cashoutFilterSchema,
  cashoutRequestSchema,
  newCashoutSchema,
  recentCashoutsSchema,
  rejectionSchema,
  reversalSchema,
} from '#core/schemas/cashouts';
import { listOf, ok, repeatable } from '#server/http/replyShapes.js';
import { createdOrReplayed, forManagers, forMembers } from '#server/http/routeOptions.js';
import { getCashout, getDayTotals, listCashoutsAsJson, listRecentCashouts } from './history.js';
import { Cashout, CashoutWithLock, DayTotals, RecentCashouts, Settled, Suggestions } from './replies.js';
import { createCashout, decideCashout, settleCashout } from './service.js';
import { getSuggestions } from './suggestions.js';

const checkedByService = { validatorCompiler: () => () => true };

export const cashoutRoutes = async (store) => {
  store.post(
    '/cashouts',
    {
      ...forMembers('Pay a cashout, exactly once', { body: newCashoutSchema, response: repeatable(Cashout) }),
      ...checkedByService,
    },
    async ({ scope, body }, reply) => createdOrReplayed(reply, await createCashout(scope, body)),
  );

  store.post(
    '/cashouts/settle',
    forMembers('Find an attempt’s cashout or retire its id', {
      body: cashoutRequestSchema,
      response: ok(Settled),
    }),
    ({ scope, body }) => settleCashout(scope, body.clientRequestId),
  );

  store.post(
    '/cashouts/:id/approve',
    forManagers('Approve a pending cashout', { response: ok(Cashout) }),
    ({ scope, params }) => decideCashout(scope, params.id, 'approved'),
  );

  store.post(
    '/cashouts/:id/reject',
    forManagers('Reject a pending cashout', { body: rejectionSchema, response: ok(Cashout) }),
    ({ scope, params, body }) => decideCashout(scope, params.id, 'rejected', body.reason),
  );

  store.post(
    '/cashouts/:id/reverse',
    forManagers('Reverse a completed cashout', { body: reversalSchema, response: ok(Cashout) }),
    ({ scope, params, body }) => decideCashout(scope, params.id, 'reversed', body.reason),
  );

  store.get(
    '/cashouts',
    forMembers('List cashouts, newest first', {
      querystring: cashoutFilterSchema,
      response: ok(listOf(Cashout)),
    }),
    async ({ scope, query }, reply) =>
      reply.type('application/json').send(await listCashoutsAsJson(scope, query)),
  );

  store.get(
    '/cashouts/suggestions',
    forMembers('Read recent customers and usual amounts', { response: ok(Suggestions) }),
    ({ scope }) => getSuggestions(scope),
  );

  store.get(
    '/cashouts/:id',
    forMembers('Read a cashout', { response: ok(CashoutWithLock) }),
    ({ scope, params }) => getCashout(scope, params.id),
  );

  store.get(
    '/customers/:id/recent-cashouts',
    forMembers('List a customer’s cashouts of today with their age', {
      querystring: recentCashoutsSchema,
      response: ok(RecentCashouts),
    }),
    ({ scope, params, query }) => listRecentCashouts(scope, params.id, query),
  );

  store.get(
    '/days/:date/cashout-totals',
    forMembers('Add up a date’s cashouts by person, type and status', { response: ok(DayTotals) }),
    ({ scope, params }) => getDayTotals(scope, params.date),
  );
};
