import { acknowledge, ANA, setUpCashier, cut, DANA, loseReply, statusOf } from '@/testing/cashierSetup';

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

describe('an unknown outcome', () => {
  test('may have left only if the phone had a network', async () => {
    setup.faults.create.push(cut, cut);
    await cashier.save(DANA);
    expect(cashier.getState().mayHaveLeft).toBe(true);
    cashier = setUpCashier().launch({ hasNetwork: () => false, api: { create: cut } });
    await cashier.save(DANA);
    expect(cashier.getState().mayHaveLeft).toBe(false);
  });

  test('is retired by a settle, which sends no cashout and stops the request that is still on its way', async () => {
    let deliverLate;
    setup.faults.create.push((deliver) => {
      deliverLate = deliver;
      return cut();
    });
    await cashier.save(DANA);
    await cashier.settle();
    await expect(deliverLate()).rejects.toMatchObject({ code: 'request_retired' });
    expect([statusOf(cashier), setup.paid()]).toEqual(['retired', []]);

    await relaunch();
    expect(cashier.getState()).toMatchObject({ status: 'retired', attempt: { request: DANA } });
    expect(setup.requests()).toEqual(['create', 'settle']);
  });

  test('Save with a changed form settles first, and sends a new id once the old one is retired', async () => {
    setup.faults.create.push(cut);
    await cashier.save(DANA);
    const { cashout } = await cashier.save({ ...DANA, amountCents: 4500 });
    expect(cashout.clientRequestId).toBe('id2');
    expect([setup.requests(), setup.paid()]).toEqual([['create', 'settle', 'create'], [['dana', 4500]]]);
  });

  test('Save with a changed form sends nothing when the first was saved after all', async () => {
    setup.faults.create.push(loseReply);
    await cashier.save(DANA);
    expect((await cashier.save({ ...DANA, amountCents: 4500 })).outcome).toBe('held');
    expect(cashier.getState()).toMatchObject({ status: 'found', cashout: { amountCents: 4000 } });
    expect(setup.paid()).toEqual([['dana', 4000]]);
  });

  test('holds back every other cashout, and keeps its own record, while it cannot be settled', async () => {
    setup.faults.create.push(loseReply);
    setup.faults.settle.push(cut);
    await cashier.save(DANA);
    expect((await cashier.save(ANA)).outcome).toBe('held');
    await relaunch();
    expect(cashier.getState()).toMatchObject({ status: 'found', attempt: { request: DANA } });
  });

  test('a Save tapped during a background settle is dropped if that finds the cashout', async () => {
    setup.faults.create.push(loseReply);
    await cashier.save(DANA);
    const [, { outcome }] = await Promise.all([cashier.settle(), cashier.save(DANA)]);
    expect([outcome, setup.paid()]).toEqual(['held', [['dana', 4000]]]);
  });

  test('"saved after all" returns at each launch until it is acknowledged', async () => {
    setup.faults.create.push(loseReply);
    await cashier.save(DANA);
    await relaunch();
    await relaunch();
    expect((await cashier.save(ANA)).outcome).toBe('held');
    await acknowledge(cashier);
    await relaunch();
    expect(statusOf(cashier)).toBe('idle');
  });
});
