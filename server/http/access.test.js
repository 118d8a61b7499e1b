import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import Fastify from 'fastify';
import { apiRoutes } from '../api.js';
import { outcomeOf, signIn } from '../testing/accounts.js';
import { withoutProof } from '../testing/client.js';
import { startTestServer, TEST_TODAY } from '../testing/server.js';

const lines = (text) => text.trim().split(/\s*\n\s*/);
const inStore = (text) => lines(text).map((route) => route.replace(' ', ' /stores/:storeId'));

// Listed here and not read from the routes, so that a new route needs a decision here too.
const EXPECTED = {
  anyone: lines(`
    GET /health
    GET /auth/setup
    POST /auth/setup
    POST /auth/sign-in
    POST /auth/refresh
    POST /auth/lookup-invite
    POST /auth/accept-invite
    POST /auth/forgot-password
    POST /auth/reset-password`),
  anyUser: lines(`
    GET /me
    PATCH /me
    POST /me/password
    PUT /me/photo
    DELETE /me/photo
    GET /photos/:id
    POST /me/deletion-request
    DELETE /me/deletion-request
    POST /auth/sign-out`),
  anyManager: ['POST /stores', 'GET /overview'],
  ownStaff: inStore(`
    GET /home
    GET /settings
    GET /customers
    POST /customers
    GET /customers/:id
    PATCH /customers/:id
    DELETE /customers/:id
    GET /customers/:id/recent-cashouts
    GET /cashouts
    POST /cashouts
    POST /cashouts/settle
    GET /cashouts/suggestions
    GET /cashouts/:id
    POST /vouchers/lookup
    GET /machines
    GET /days/:date/cashout-totals
    GET /days/:date/shift-report
    PUT /days/:date/shift-report
    GET /days/:date/shift-report/findings
    POST /days/:date/shift-report/review
    POST /days/:date/shift-report/submit`),
  ownManager: inStore(`
    POST /cashouts/:id/approve
    POST /cashouts/:id/reject
    POST /cashouts/:id/reverse
    GET /vouchers
    POST /vouchers
    POST /vouchers/batch
    POST /vouchers/settle
    POST /vouchers/search
    GET /vouchers/batches
    GET /vouchers/batch/:id
    POST /vouchers/batch/:id/void
    GET /vouchers/:id
    POST /vouchers/:id/void
    POST /machines
    POST /machines/batch
    PATCH /machines
    PATCH /machines/:id
    GET /days
    GET /unlocked-days
    GET /trends
    GET /summary
    GET /summary/machine
    GET /days/:date/shift-reports/:staffId
    PUT /days/:date/shift-reports/:staffId
    POST /days/:date/shift-reports/:staffId/review
    POST /days/:date/shift-reports/:staffId/submit
    GET /days/:date/store-report
    PUT /days/:date/store-report
    POST /days/:date/store-report/submit
    POST /days/:date/reopen
    POST /days/:date/lock
    GET /exports/cashouts.csv
    GET /exports/shifts.csv
    GET /exports/days.csv
    GET /exports/machines.csv
    GET /exports/vouchers.csv
    GET /exports/customers.csv
    POST /customers/import
    GET /customers/count
    GET /staff
    PATCH /staff/:id
    DELETE /staff/:id
    POST /staff/:id/erase
    POST /staff/:id/reset-code
    POST /staff/review
    GET /invites
    POST /invites
    DELETE /invites/:id
    PUT /name
    PATCH /settings
    DELETE /home/set-up
    GET /audit`),
};

const IN = 'let in';
const ANSWERS = {
  stranger: { anyone: IN, anyUser: 401, anyManager: 401, ownStaff: 401, ownManager: 401 },
  deactivated: { anyone: IN, anyUser: 401, anyManager: 401, ownStaff: 401, ownManager: 401 },
  staff: { anyone: IN, anyUser: IN, anyManager: 403, ownStaff: IN, ownManager: 403 },
  otherManager: { anyone: IN, anyUser: IN, anyManager: IN, ownStaff: 403, ownManager: 403 },
  manager: { anyone: IN, anyUser: IN, anyManager: IN, ownStaff: IN, ownManager: IN },
};

const registeredRoutes = async () => {
  const routes = [];
  const app = Fastify({ exposeHeadRoutes: false });
  app.addHook('onRoute', ({ method, url }) => routes.push(`${method} ${url}`));
  await app.register(apiRoutes).ready();
  return routes;
};

const server = await startTestServer();
after(server.close);
const [manager, otherManager] = [await server.openStore(), await server.openStore()];
const [staff, deactivated] = [await manager.hire('Sam Lee'), await manager.hire('Dee Puty', 'manager')];
await manager.patch(`/staff/${deactivated.id}`, { active: false });

const callRoute = (route, { accessToken }, params, body = {}) => {
  const [method, pattern] = route.split(' ');
  const path = pattern.replace(
    /:(\w+)/g,
    (_, name) => ({ date: TEST_TODAY, ...params })[name] ?? randomUUID(),
  );
  return server.call(method, path, { accessToken, body: method === 'GET' ? undefined : body });
};

test('every route has an expectation', async () => {
  const [registered, expected] = [await registeredRoutes(), Object.values(EXPECTED).flat()];
  const unexpected = registered.filter((route) => !expected.includes(route));
  const gone = expected.filter((route) => !registered.includes(route));
  assert.deepEqual({ unexpected, gone }, { unexpected: [], gone: [] });
});

const people = { stranger: { session: {} }, deactivated, staff, otherManager, manager };
for (const [who, answers] of Object.entries(ANSWERS)) {
  test(`every route as ${who}`, async () => {
    for (const [audience, routes] of Object.entries(EXPECTED)) {
      for (const route of routes) {
        const spendsSession = route === 'POST /auth/sign-out' && answers[audience] === IN;
        const session = spendsSession ? (await signIn(server, people[who])).body : people[who].session;
        const { status } = await callRoute(route, session, { storeId: manager.storeId });
        const wasLetIn = status < 500 && status !== 401 && status !== 403;
        assert.equal(wasLetIn ? IN : status, answers[audience], route);
      }
    }
  });
}

test("a store's records are not found through another store", async () => {
  const customer = await manager.addCustomer();
  await staff.put(`/days/${TEST_TODAY}/shift-report`, { startCents: 100 });
  await staff.call('POST', '/me/deletion-request');
  const records = {
    customers: customer,
    cashouts: await staff.pay(customer, 2000, withoutProof),
    vouchers: await manager.issueVoucher(5000),
    machines: (await manager.addMachines(1))[0],
    invites: await manager.post('/invites', { email: 'new@example.com', role: 'staff' }),
    staff,
    days: staff,
  };
  const change = {
    name: 'Taken',
    phone: '5550001111',
    label: 'Taken',
    reason: 'Taken over',
    active: false,
    startCents: 0,
    readings: [],
  };
  for (const route of [...EXPECTED.ownStaff, ...EXPECTED.ownManager].filter((text) =>
    /:(id|staffId)/.test(text),
  )) {
    const record = records[route.split('/')[3]];
    const id = route.includes('/batch/') ? record.clientRequestId : record.id;
    const params = { storeId: otherManager.storeId, id, staffId: id };
    const reply = await callRoute(route, otherManager.session, params, change);
    if (reply.body.items) assert.deepEqual(reply.body.items, [], route);
    else assert.deepEqual(outcomeOf(reply), [404, 'not_found'], route);
  }
});

test('a store that does not exist is 403, and a token that is malformed is 401', async () => {
  for (const storeId of [randomUUID(), 'nope', '%00'])
    assert.equal((await manager.call('GET', `/stores/${storeId}/home`)).status, 403);
  assert.equal((await manager.call('GET', `/stores/${manager.storeId.toUpperCase()}/home`)).status, 200);
  for (const accessToken of ['x', 'two words', 'x'.repeat(4000)])
    assert.deepEqual(outcomeOf(await server.call('GET', '/me', { accessToken })), [401, 'unauthorized']);
});
