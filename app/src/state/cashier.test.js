import { createCashier, PAY_PROMPT_MS } from './cashier';

const KEY = 'attempt';
const DANA = { customerId: 'dana', type: 'normal', amountCents: 4000 };
const ANA = { customerId: 'ana', type: 'bonus', amountCents: 1000 };
const SHOWN = { amountCents: 4000 };

const refusal = (status, code) => Object.assign(new Error(code), { status, code });
const fail = (status, code) => () => Promise.reject(refusal(status, code));
const cut = fail(0, 'no_connection');
const loseReply = (deliver) => deliver().then(cut);
const never = () => new Promise(() => {});
const nextTick = () => new Promise((resolve) => setImmediate(resolve));

/** A phone's storage and the server's rule for ids. `faults` queues what happens to the next calls. */
const createWorld = () => {
  const ids = new Map();
  const stored = new Map();
  const calls = [];
  const faults = { create: [], settle: [], getItem: [], setItem: [], removeItem: [] };
  let lastId = 0;

  const faulty =
    (name, work) =>
    (...args) => {
      calls.push(name);
      const deliver = async () => work(...args);
      return faults[name].shift()?.(deliver) ?? deliver();
    };

  const api = {
    create: faulty('create', (body) => {
      if (!ids.has(body.clientRequestId))
        ids.set(body.clientRequestId, { ...body, id: `for-${body.clientRequestId}` });
      return ids.get(body.clientRequestId) ?? Promise.reject(refusal(409, 'request_retired'));
    }),
    settle: faulty('settle', (id) => {
      if (!ids.has(id)) ids.set(id, null);
      return { cashout: ids.get(id) };
    }),
  };
  const storage = {
    getItem: faulty('getItem', (key) => stored.get(key) ?? null),
    setItem: faulty('setItem', (key, value) => void stored.set(key, value)),
    removeItem: faulty('removeItem', (key) => void stored.delete(key)),
  };

  return {
    faults,
    calls,
    stored,
    requests: () => calls.filter((name) => name in api),
    paid: () =>
      [...ids.values()].filter(Boolean).map(({ customerId, amountCents }) => [customerId, amountCents]),
    launch: (options) => createCashier({ storage, key: KEY, api, newId: () => `id${++lastId}`, ...options }),
  };
};

const statusOf = (cashier) => cashier.getState().status;
const acknowledge = (cashier) => cashier.acknowledge(cashier.getState().attempt.id);

let world;
let cashier;

const relaunch = async () => {
  cashier = world.launch();
  await cashier.settle();
};

beforeEach(() => {
  world = createWorld();
  cashier = world.launch();
});

describe('a Save that goes through', () => {
  test('is stored before it is sent, and is one request', async () => {
    let storedAtSending;
    world.faults.create.push((deliver) => {
      storedAtSending = JSON.parse(world.stored.get(KEY));
      return deliver();
    });
    const { outcome, cashout } = await cashier.save(DANA, SHOWN);

    expect(storedAtSending.attempt).toEqual({ id: 'id1', request: DANA, shown: SHOWN });
    expect([outcome, cashout.id]).toEqual(['paid', 'for-id1']);
    expect(world.requests()).toEqual(['create']);
  });

  test('ignores further taps until its receipt is left', async () => {
    const taps = await Promise.all([cashier.save(DANA), cashier.save(DANA)]);
    taps.push(await cashier.save(DANA));
    expect(taps.map((tap) => tap.outcome)).toEqual(['paid', 'held', 'held']);

    await acknowledge(cashier);
    expect(world.stored.size).toBe(0);
    await cashier.save(ANA);
    expect(world.paid()).toEqual([
      ['dana', 4000],
      ['ana', 1000],
    ]);
  });

  test('never says "Pay" after a relaunch, which needs no request and blocks nothing', async () => {
    await cashier.save(DANA);
    await relaunch();
    expect(cashier.getState()).toMatchObject({ status: 'seen', cashout: { id: 'for-id1' } });
    expect((await cashier.save(ANA)).outcome).toBe('paid');
    expect(world.requests()).toEqual(['create', 'create']);
  });

  test('stops saying "Pay" when the receipt is left lying', async () => {
    let nowMs = 0;
    cashier = world.launch({ now: () => nowMs });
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
    world.faults.create.push((deliver) => new Promise((resolve) => (reply = () => resolve(deliver()))));
    const saving = cashier.save(DANA);
    await nextTick();
    const settling = cashier.settle();
    await nextTick();
    reply();
    await Promise.all([saving, settling]);
    expect([statusOf(cashier), world.requests()]).toEqual(['paid', ['create']]);
  });
});

describe('what closes an attempt', () => {
  test.each([
    [400, 'invalid'],
    [404, 'not_found'],
    [409, 'day_locked'],
    [409, 'already_redeemed'],
  ])('%i %s does', async (status, code) => {
    world.faults.create.push(fail(status, code));
    expect(await cashier.save(DANA)).toMatchObject({ outcome: 'refused', error: { code } });
    expect([statusOf(cashier), world.stored.size]).toEqual(['idle', 0]);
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
    world.faults.create.push(fault);
    world.faults.settle.push(fault);
    expect((await cashier.save(DANA)).outcome).toBe('unknown');
    await cashier.settle();
    await acknowledge(cashier);
    expect([statusOf(cashier), world.stored.size]).toEqual(['unknown', 1]);
  });

  test('an id that turns out to be someone else’s does not block the phone for ever', async () => {
    world.faults.create.push(cut);
    world.faults.settle.push(fail(409, 'request_conflict'));
    await cashier.save(DANA);
    await cashier.settle();
    expect(statusOf(cashier)).toBe('retired');
  });
});

describe('an unknown outcome', () => {
  test('may have left only if the phone had a network', async () => {
    world.faults.create.push(cut, cut);
    await cashier.save(DANA);
    expect(cashier.getState().mayHaveLeft).toBe(true);
    cashier = createWorld().launch({ hasNetwork: () => false, api: { create: cut } });
    await cashier.save(DANA);
    expect(cashier.getState().mayHaveLeft).toBe(false);
  });

  test('is retired by a settle, which sends no cashout and stops the request that is still on its way', async () => {
    let deliverLate;
    world.faults.create.push((deliver) => {
      deliverLate = deliver;
      return cut();
    });
    await cashier.save(DANA);
    await cashier.settle();
    await expect(deliverLate()).rejects.toMatchObject({ code: 'request_retired' });
    expect([statusOf(cashier), world.paid()]).toEqual(['retired', []]);

    await relaunch();
    expect(cashier.getState()).toMatchObject({ status: 'retired', attempt: { request: DANA } });
    expect(world.requests()).toEqual(['create', 'settle']);
  });

  test('Save with a changed form settles first, and sends a new id once the old one is retired', async () => {
    world.faults.create.push(cut);
    await cashier.save(DANA);
    const { cashout } = await cashier.save({ ...DANA, amountCents: 4500 });
    expect(cashout.clientRequestId).toBe('id2');
    expect([world.requests(), world.paid()]).toEqual([['create', 'settle', 'create'], [['dana', 4500]]]);
  });

  test('Save with a changed form sends nothing when the first was saved after all', async () => {
    world.faults.create.push(loseReply);
    await cashier.save(DANA);
    expect((await cashier.save({ ...DANA, amountCents: 4500 })).outcome).toBe('held');
    expect(cashier.getState()).toMatchObject({ status: 'found', cashout: { amountCents: 4000 } });
    expect(world.paid()).toEqual([['dana', 4000]]);
  });

  test('holds back every other cashout, and keeps its own record, while it cannot be settled', async () => {
    world.faults.create.push(loseReply);
    world.faults.settle.push(cut);
    await cashier.save(DANA);
    expect((await cashier.save(ANA)).outcome).toBe('held');
    await relaunch();
    expect(cashier.getState()).toMatchObject({ status: 'found', attempt: { request: DANA } });
  });

  test('a Save tapped during a background settle is dropped if that finds the cashout', async () => {
    world.faults.create.push(loseReply);
    await cashier.save(DANA);
    const [, { outcome }] = await Promise.all([cashier.settle(), cashier.save(DANA)]);
    expect([outcome, world.paid()]).toEqual(['held', [['dana', 4000]]]);
  });

  test('"saved after all" returns at each launch until it is acknowledged', async () => {
    world.faults.create.push(loseReply);
    await cashier.save(DANA);
    await relaunch();
    await relaunch();
    expect((await cashier.save(ANA)).outcome).toBe('held');
    await acknowledge(cashier);
    await relaunch();
    expect(statusOf(cashier)).toBe('idle');
  });
});

describe('an app that is killed', () => {
  test.each([
    ['before the attempt is stored', 'setItem', [never], 'idle', 0],
    ['before the request leaves', 'create', [never], 'retired', 0],
    ['while it waits for the reply', 'create', [(deliver) => deliver().then(never)], 'found', 1],
    ['between the reply and the receipt', 'setItem', [(deliver) => deliver(), never], 'found', 1],
  ])('%s', async (_when, step, faults, status, count) => {
    world.faults[step].push(...faults);
    cashier.save(DANA);
    await nextTick();
    expect(statusOf(cashier)).toBe('idle');
    await relaunch();
    expect([statusOf(cashier), world.paid().length]).toEqual([status, count]);
  });
});

describe('storage that fails', () => {
  const broken = () => Promise.reject(new Error('disk full'));

  test.each(['getItem', 'setItem'])('in %s stops the Save before anything is sent', async (step) => {
    world.faults[step].push(broken);
    expect(await cashier.save(DANA)).toMatchObject({ outcome: 'refused', error: { code: 'phone_storage' } });
    expect(world.requests()).toEqual([]);
    expect((await cashier.save(DANA)).outcome).toBe('paid');
  });

  test('after the reply neither hides the receipt nor brings it back', async () => {
    world.faults.setItem.push((deliver) => deliver(), broken);
    world.faults.removeItem.push(broken);
    expect((await cashier.save(DANA)).outcome).toBe('paid');
    await cashier.settle();
    expect(statusOf(cashier)).toBe('paid');
    await acknowledge(cashier);
    await cashier.settle();
    expect(statusOf(cashier)).toBe('idle');
  });
});

describe('two tabs on one storage', () => {
  test('only the tab that saved says "Pay", and only until the other has seen the receipt', async () => {
    const other = world.launch();
    await cashier.save(DANA);
    await other.settle();
    expect([statusOf(cashier), statusOf(other)]).toEqual(['paid', 'seen']);
    await acknowledge(other);
    await cashier.settle();
    expect(statusOf(cashier)).toBe('seen');
  });

  test('a kept form is not sent again after the other tab found its cashout and moved on', async () => {
    const other = world.launch();
    world.faults.create.push(loseReply, cut);
    await cashier.save(DANA);
    await other.settle();
    await acknowledge(other);
    await other.save(ANA);

    expect((await cashier.save(DANA)).outcome).toBe('held');
    expect(world.paid()).toEqual([['dana', 4000]]);
  });

  test('"Save again" is withdrawn once the other tab has saved again', async () => {
    const other = world.launch();
    world.faults.create.push(cut);
    await cashier.save(DANA);
    await cashier.settle();
    await other.save(DANA);
    expect((await cashier.save(DANA)).outcome).toBe('held');
    expect(world.paid()).toEqual([['dana', 4000]]);
  });
});
