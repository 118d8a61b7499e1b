import {
  acknowledge,
  ANA,
  setUpCashier,
  cut,
  DANA,
  fail,
  KEY,
  nextTick,
  SHOWN,
  statusOf,
} from '@/testing/cashierSetup';
import { PAY_PROMPT_MS } from './cashier';

let setup;
let cashier;

const relaunch = async () => {
  cashier = setup.launch();
  await cashier.settle();
};

beforeEach(() => {
  setup = setUpCashier();
  cashier = setup.launch();
});

describe('a Save that goes through', () => {
  test('is stored before it is sent, and is one request', async () => {
    let storedAtSending;
    setup.faults.create.push((deliver) => {
      storedAtSending = JSON.parse(setup.stored.get(KEY));
      return deliver();
    });
    const { outcome, cashout } = await cashier.save(DANA, SHOWN);

    expect(storedAtSending.attempt).toEqual({ id: 'id1', request: DANA, shown: SHOWN });
    expect([outcome, cashout.id]).toEqual(['paid', 'for-id1']);
    expect(setup.requests()).toEqual(['create']);
  });

  test('ignores further taps until its receipt is left', async () => {
    const taps = await Promise.all([cashier.save(DANA), cashier.save(DANA)]);
    taps.push(await cashier.save(DANA));
    expect(taps.map((tap) => tap.outcome)).toEqual(['paid', 'held', 'held']);

    await acknowledge(cashier);
    expect(setup.stored.size).toBe(0);
    await cashier.save(ANA);
    expect(setup.paid()).toEqual([
      ['dana', 4000],
      ['ana', 1000],
    ]);
  });

  test('never says "Pay" after a relaunch, which needs no request and blocks nothing', async () => {
    await cashier.save(DANA);
    await relaunch();
    expect(cashier.getState()).toMatchObject({ status: 'seen', cashout: { id: 'for-id1' } });
    expect((await cashier.save(ANA)).outcome).toBe('paid');
    expect(setup.requests()).toEqual(['create', 'create']);
  });

  test('stops saying "Pay" when the receipt is left lying', async () => {
    let nowMs = 0;
    cashier = setup.launch({ now: () => nowMs });
    await cashier.save(DANA);
    nowMs = PAY_PROMPT_MS - 1;
    await cashier.settle();
    expect(statusOf(cashier)).toBe('paid');
    nowMs = PAY_PROMPT_MS;
    await cashier.settle();
    expect(statusOf(cashier)).toBe('seen');
  });

  test('is not overtaken by a settle while its reply is late', async () => {
    let reply;
    setup.faults.create.push((deliver) => new Promise((resolve) => (reply = () => resolve(deliver()))));
    const saving = cashier.save(DANA);
    await nextTick();
    const settling = cashier.settle();
    await nextTick();
    reply();
    await Promise.all([saving, settling]);
    expect([statusOf(cashier), setup.requests()]).toEqual(['paid', ['create']]);
  });
});

describe('what closes an attempt', () => {
  test.each([
    [400, 'invalid'],
    [404, 'not_found'],
    [409, 'day_locked'],
    [409, 'already_redeemed'],
  ])('%i %s does', async (status, code) => {
    setup.faults.create.push(fail(status, code));
    expect(await cashier.save(DANA)).toMatchObject({ outcome: 'refused', error: { code } });
    expect([statusOf(cashier), setup.stored.size]).toEqual(['idle', 0]);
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
    expect((await cashier.save(DANA)).outcome).toBe('unknown');
    await cashier.settle();
    await acknowledge(cashier);
    expect([statusOf(cashier), setup.stored.size]).toEqual(['unknown', 1]);
  });

  test('an id that turns out to be someone else’s does not block the phone for ever', async () => {
    setup.faults.create.push(cut);
    setup.faults.settle.push(fail(409, 'request_conflict'));
    await cashier.save(DANA);
    await cashier.settle();
    expect(statusOf(cashier)).toBe('retired');
  });
});
