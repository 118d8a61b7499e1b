import { acknowledge, ANA, createWorld, cut, DANA, loseReply, statusOf } from '../../testing/cashierWorld';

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
