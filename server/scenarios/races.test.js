// Two real server processes on one database, with the racing requests split between them.
import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { cashoutBody, createMember, withoutProof } from '../testing/client.js';
import { createTestLocation } from '../testing/database.js';
import { runCommand, startServerProcess } from '../testing/process.js';
import { populateStore, readAll, shiftForm, shiftPath, STORE_FORM, storePath } from '../testing/store.js';

const ROUNDS = 8;

let location;
let servers;
let store;

// The processes run on the real clock, so the store is placed where it is around noon.
const timezone = `Etc/GMT${new Intl.NumberFormat('en', { signDisplay: 'always' }).format(new Date().getUTCHours() - 12)}`;

before(async () => {
  location = await createTestLocation();
  servers = await Promise.all([startServerProcess(location), startServerProcess(location)]);
  store = await populateStore(await servers[0].openStore({ timezone }));
});

after(async () => {
  await Promise.all(servers.map((server) => server.stop()));
  await location.remove();
});

const via = (index, member) => createMember(servers[index % 2], member.session, member.storeId).attempt;
const outcomes = (responses) =>
  responses.map(({ status, body }) => (status < 400 ? status : body.code)).sort();
const times = (count, make) => Promise.all(Array.from({ length: count }, (_, index) => make(index)));
const redemption = (customer, { code }) =>
  cashoutBody(customer, undefined, { type: 'voucher', voucherCode: code });

const assertRecordsAddUp = async () => {
  const { exitCode, output } = await runCommand(location, ['check']);
  assert.equal(exitCode, 0, output);
};

test('50 simultaneous requests with one clientRequestId make one cashout', async () => {
  const customer = await store.sam.addCustomer();
  const body = cashoutBody(customer, 4000);
  const responses = await times(50, (index) => via(index, store.sam).post('/cashouts', body));
  assert.deepEqual(outcomes(responses), [...Array(49).fill(200), 201]);
  const saved = await readAll(store.sam, `/cashouts?customerId=${customer.id}`);
  assert.deepEqual(
    [...new Set(responses.map((response) => response.body.id))],
    saved.map(({ id }) => id),
  );
});

test('50 simultaneous redemptions by different users give one cashout', async () => {
  const staff = await times(50, (index) => store.manager.hire(`Clerk ${index}`));
  const [customer, voucher] = [await store.sam.addCustomer(), await store.manager.issueVoucher(5000)];
  const responses = await times(50, (index) =>
    via(index, staff[index]).post('/cashouts', redemption(customer, voucher)),
  );
  assert.deepEqual(outcomes(responses), [201, ...Array(49).fill('already_redeemed')]);
  assert.equal((await readAll(store.sam, `/cashouts?customerId=${customer.id}`)).length, 1);
});

/** Runs each pair of requests at once, on different processes, with each of them first in turn. */
const race = async (round, first, second) =>
  round % 2 ? Promise.all([first(), second()]) : (await Promise.all([second(), first()])).reverse();

test('redeem against void, settle against its cashout, and approve against reject each have one winner', async () => {
  const { manager, sam, dana } = store;
  for (let round = 0; round < ROUNDS; round += 1) {
    const voucher = await manager.issueVoucher(5000);
    const spent = await race(
      round,
      () => via(0, sam).post('/cashouts', redemption(dana, voucher)),
      () => via(1, manager).post(`/vouchers/${voucher.id}/void`),
    );
    const { status } = await manager.get(`/vouchers/${voucher.id}`);
    assert.deepEqual(
      outcomes(spent),
      status === 'void' ? [200, 'voucher_invalid'] : [201, 'already_redeemed'],
    );

    const body = cashoutBody(dana, 100);
    const [sent, settled] = await race(
      round,
      () => via(0, sam).post('/cashouts', body),
      () => via(1, sam).post('/cashouts/settle', body),
    );
    if (settled.body.cashout) assert.deepEqual(sent.body, settled.body.cashout);
    else assert.equal(sent.body.code, 'request_retired');

    const { id } = await sam.pay(dana, 100, withoutProof);
    const decided = await race(
      round,
      () => via(0, manager).post(`/cashouts/${id}/approve`),
      () => via(1, manager).post(`/cashouts/${id}/reject`),
    );
    assert.deepEqual(outcomes(decided), [200, 'already_decided']);
  }
});

test('a lock racing a cashout, an approval or a submit never locks a figure that its records disagree with', async () => {
  const rivals = {
    cashout:
      async ({ manager, dana }) =>
      () =>
        via(1, manager).post('/cashouts', cashoutBody(dana, 100)),
    approval: async ({ manager, dana }) => {
      const { id } = await manager.pay(dana, 100, withoutProof);
      return () => via(1, manager).post(`/cashouts/${id}/approve`);
    },
    submit: async ({ manager, machines, date }) => {
      await manager.post(`/days/${date}/reopen`, { staffIds: [manager.id] });
      return () => via(1, manager).post(`${shiftPath(date)}/submit`, shiftForm(machines));
    },
  };

  for (const [name, prepare] of Object.entries(rivals)) {
    for (let round = 0; round < ROUNDS; round += 1) {
      const { id } = (await store.manager.call('POST', '/stores', { name: `${name} ${round}`, timezone }))
        .body;
      const manager = createMember(servers[0], store.manager.session, id);
      const { businessDate: date } = await manager.get('/home');
      const day = {
        manager,
        date,
        dana: await manager.addCustomer(),
        machines: await manager.addMachines(1),
      };
      await manager.post(`${shiftPath(date)}/submit`, shiftForm(day.machines));
      const rival = await prepare(day);
      const seen = await manager.post(`${storePath(date)}/submit`, STORE_FORM);

      const lock = () =>
        via(0, manager).post(`/days/${date}/lock`, { version: seen.version, reason: 'Racing' });
      const [locked, change] = await race(round, lock, rival);
      const final = await manager.get(storePath(date));
      if (locked.status === 200) {
        assert.equal(change.body.code, 'day_locked');
        const figures = (report) => [report.finalCents, report.cashouts, report.shifts[0].payoutCents];
        assert.deepEqual(figures(final), figures(seen));
      } else {
        assert.match(locked.body.code, /^(stale_version|pending_cashouts)$/);
        assert.deepEqual([final.status, change.body.code], ['submitted', undefined]);
      }
    }
  }
  await assertRecordsAddUp();
});

test('killing a server under load loses no cashout that it acknowledged', async () => {
  const { sam, machines } = store;
  const { businessDate } = await sam.get('/home');
  await sam.post(`${shiftPath(businessDate)}/submit`, shiftForm(machines));
  const customer = await sam.addCustomer();
  const acknowledged = [];
  const unanswered = [];

  await times(16, async () => {
    for (;;) {
      const body = cashoutBody(customer, 100);
      const response = await sam.attempt.post('/cashouts', body).catch(() => null);
      if (!response) return unanswered.push(body);
      assert.equal(response.status, 201);
      if (acknowledged.push(response.body.id) === 200) servers[0].kill();
    }
  });
  await servers[0].start();

  const settled = await Promise.all(unanswered.map((body) => sam.post('/cashouts/settle', body)));
  const savedAfterAll = settled.flatMap(({ cashout }) => cashout?.id ?? []);
  const saved = await readAll(sam, `/cashouts?customerId=${customer.id}`);
  assert.deepEqual(saved.map(({ id }) => id).sort(), [...acknowledged, ...savedAfterAll].sort());
  await assertRecordsAddUp();
});
