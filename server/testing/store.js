import assert from 'node:assert/strict';
import { after, before } from 'node:test';
import { readingOf } from './client.js';
import { startTestServer, TEST_NOW, TEST_TODAY } from './server.js';

/**
 * One server for a whole test file. The function it gives opens a fresh store on it, with the clock put back:
 * a manager, Sam on the staff, the customer Dana and two machines.
 */
export const shareServer = () => {
  let starting;
  before(() => (starting = startTestServer()));
  after(async () => (await starting).close());

  return async (storeOptions) => {
    const server = await starting;
    server.clock.set(TEST_NOW);
    return { server, ...(await populateStore(await server.openStore(storeOptions))) };
  };
};

export const populateStore = async (manager) => ({
  manager,
  sam: await manager.hire('Sam Okafor'),
  dana: await manager.addCustomer(),
  machines: await manager.addMachines(2),
});

/** Checks the status and the code of a refusal, and gives its body. */
export const assertRefused = async (request, status, code) => {
  const response = await request;
  assert.deepEqual([response.status, response.body.code], [status, code]);
  return response.body;
};

/** Checks only the fields that `expected` names. */
export const assertFields = (actual, expected) =>
  assert.deepEqual(
    Object.fromEntries(Object.keys(expected).map((field) => [field, actual[field]])),
    expected,
  );

export const shiftPath = (date = TEST_TODAY) => `/days/${date}/shift-report`;
export const storePath = (date = TEST_TODAY) => `/days/${date}/store-report`;

/** Start 200, Bonus 5 and Extra 15; 150 IN and 30 OUT on the first machine, and no activity on the others. */
export const shiftForm = (machines, more) => ({
  startCents: 20000,
  bonusCents: 500,
  extraCents: 1500,
  readings: machines.map((machine, index) =>
    readingOf(machine, index ? [0, 0, 0, 0] : [10000, 5000, 2000, 1000]),
  ),
  ...more,
});

export const STORE_FORM = {
  bankStartCents: 50000,
  laborCents: 12000,
  bonusCents: 3000,
  foodSupplyCents: 5000,
};

export const submitAndLock = async (manager, date = TEST_TODAY) => {
  const { version } = await manager.post(`${storePath(date)}/submit`, STORE_FORM);
  return manager.post(`/days/${date}/lock`, { version, reason: 'Closing for the test' });
};

/** Every item of a paged list. */
export const readAll = async (member, path) => {
  const items = [];
  for (let cursor = ''; cursor !== null;) {
    const page = await member.get(`${path}${path.includes('?') ? '&' : '?'}cursor=${cursor}`);
    items.push(...page.items);
    cursor = page.nextCursor;
  }
  return items;
};
