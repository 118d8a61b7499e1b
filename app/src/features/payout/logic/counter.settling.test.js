import { acknowledge, ANA, setUpCounter, cut, DANA, loseReply, save, statusOf } from '@/testing/counterSetup';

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

describe('an unknown outcome', () => {
  test('may have left only if the phone had a network', async () => {
    setup.faults.create.push(cut, cut);
    await save(counter, DANA);
    expect(counter.getState().mayHaveLeft).toBe(true);
    counter = setUpCounter().launch({ hasNetwork: () => false, api: { create: cut } });
    await save(counter, DANA);
    expect(counter.getState().mayHaveLeft).toBe(false);
  });

  test('is retired by a settle, which sends no cashout and stops the request that is still on its way', async () => {
    let deliverLate;
    setup.faults.create.push((deliver) => {
      deliverLate = deliver;
      return cut();
    });
    await save(counter, DANA);
    await counter.settle();
    await expect(deliverLate()).rejects.toMatchObject({ code: 'request_retired' });
    expect([statusOf(counter), setup.paid()]).toEqual(['retired', []]);

    await relaunch();
    expect(statusOf(counter)).toBe('retired');
    expect(counter.getState().form).toMatchObject({ ...DANA, amount: '40.00' });
    expect(setup.requests()).toEqual(['create', 'settle']);
  });

  test('Save with a changed form settles first, and sends a new id once the old one is retired', async () => {
    setup.faults.create.push(cut);
    await save(counter, DANA);
    await save(counter, { ...DANA, amount: '45' });
    expect(counter.getState().result.clientRequestId).toBe('id2');
    expect([setup.requests(), setup.paid()]).toEqual([['create', 'settle', 'create'], [['dana', 4500]]]);
  });

  test('Save with a changed form sends nothing when the first was saved after all', async () => {
    setup.faults.create.push(loseReply);
    await save(counter, DANA);
    await save(counter, { ...DANA, amount: '45' });
    expect(counter.getState()).toMatchObject({ status: 'found', result: { amountCents: 4000 } });
    expect(setup.paid()).toEqual([['dana', 4000]]);
  });

  test('holds back every other cashout, and keeps its own record, while it cannot be settled', async () => {
    setup.faults.create.push(loseReply);
    setup.faults.settle.push(cut);
    await save(counter, DANA);
    expect(await save(counter, ANA)).toBe('unknown');
    await relaunch();
    expect(counter.getState()).toMatchObject({
      status: 'found',
      attempt: { request: { customerId: 'dana' } },
    });
  });

  test('a Save tapped during a background settle is dropped if that finds the cashout', async () => {
    setup.faults.create.push(loseReply);
    await save(counter, DANA);
    const [, status] = await Promise.all([counter.settle(), save(counter, DANA)]);
    expect([status, setup.paid()]).toEqual(['found', [['dana', 4000]]]);
  });

  test('"saved after all" returns at each launch until it is acknowledged', async () => {
    setup.faults.create.push(loseReply);
    await save(counter, DANA);
    await relaunch();
    await relaunch();
    expect(await save(counter, ANA)).toBe('found');
    await acknowledge(counter);
    await relaunch();
    expect(statusOf(counter)).toBe('idle');
  });
});
