import {
  acknowledge,
  ANA,
  setUpCounter,
  cut,
  DANA,
  fail,
  KEY,
  nextTick,
  refusalOf,
  save,
  statusOf,
} from '@/testing/counterSetup';
import { PAY_PROMPT_MS } from './counter';

let setup;
let counter;

const relaunch = async () => {
  counter = setup.launch();
  await counter.settle();
};

beforeEach(() => {
  setup = setUpCounter();
  counter = setup.launch();
});

describe('a Save that goes through', () => {
  test('is stored before it is sent, and is one request', async () => {
    let storedAtSending;
    setup.faults.create.push((deliver) => {
      storedAtSending = JSON.parse(setup.stored.get(KEY));
      return deliver();
    });
    const status = await save(counter, DANA);

    expect(storedAtSending.attempt).toEqual({
      id: 'id1',
      request: { customerId: 'dana', type: 'normal', amountCents: 4000, note: null },
      shown: { customer: DANA.customer, amountCents: 4000 },
    });
    expect([status, counter.getState().result.id]).toEqual(['shown', 'for-id1']);
    expect(setup.requests()).toEqual(['create']);
  });

  test('ignores further taps until its receipt is left', async () => {
    await Promise.all([save(counter, DANA), save(counter, DANA)]);
    await save(counter, DANA);
    expect(setup.requests()).toEqual(['create']);

    await acknowledge(counter);
    expect(setup.stored.size).toBe(0);
    await save(counter, ANA);
    expect(setup.paid()).toEqual([
      ['dana', 4000],
      ['ana', 1000],
    ]);
  });

  test('never says "Pay" after a relaunch, which needs no request and blocks nothing', async () => {
    await save(counter, DANA);
    await relaunch();
    expect(counter.getState()).toMatchObject({ status: 'seen', result: { id: 'for-id1' } });
    expect(await save(counter, ANA)).toBe('shown');
    expect(setup.requests()).toEqual(['create', 'create']);
  });

  test('stops saying "Pay" when the receipt is left lying', async () => {
    let nowMs = 0;
    counter = setup.launch({ now: () => nowMs });
    await save(counter, DANA);
    nowMs = PAY_PROMPT_MS - 1;
    await counter.settle();
    expect(statusOf(counter)).toBe('shown');
    nowMs = PAY_PROMPT_MS;
    await counter.settle();
    expect(statusOf(counter)).toBe('seen');
  });

  test('is not overtaken by a settle while its reply is late', async () => {
    let reply;
    setup.faults.create.push((deliver) => new Promise((resolve) => (reply = () => resolve(deliver()))));
    const saving = save(counter, DANA);
    await nextTick();
    const settling = counter.settle();
    await nextTick();
    reply();
    await Promise.all([saving, settling]);
    expect([statusOf(counter), setup.requests()]).toEqual(['shown', ['create']]);
  });
});

describe('what closes an attempt', () => {
  test.each([
    [400, 'invalid'],
    [404, 'not_found'],
    [409, 'day_locked'],
    [409, 'clock_wrong'],
    [409, 'already_redeemed'],
  ])('%i %s does', async (status, code) => {
    setup.faults.create.push(fail(status, code));
    await save(counter, DANA);
    expect(refusalOf(counter)).toBe(code);
    await relaunch();
    expect([statusOf(counter), setup.requests()]).toEqual(['idle', ['create']]);
  });

  test.each([
    ['no reply', cut],
    ['401', fail(401, 'unauthorized')],
    ['403', fail(403, 'forbidden')],
    ['429', fail(429, 'too_many_attempts')],
    ['503', fail(503, 'storage_unavailable')],
    ['a proxy’s page', async () => '<html>Sign in to the Wi-Fi</html>'],
    ['a proxy’s JSON', async () => ({ ok: true })],
  ])('%s does not, for the Save or for its settle', async (_name, fault) => {
    setup.faults.create.push(fault);
    setup.faults.settle.push(fault);
    expect(await save(counter, DANA)).toBe('unknown');
    await counter.settle();
    await acknowledge(counter);
    expect([statusOf(counter), setup.stored.size]).toEqual(['unknown', 1]);
  });

  test('an id that turns out to be someone else’s does not block the phone for ever', async () => {
    setup.faults.create.push(cut);
    setup.faults.settle.push(fail(409, 'request_conflict'));
    await save(counter, DANA);
    await counter.settle();
    expect(statusOf(counter)).toBe('retired');
  });
});
