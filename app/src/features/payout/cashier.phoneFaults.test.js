import { acknowledge, setUpCashier, DANA, never, nextTick, statusOf } from '@/testing/cashierSetup';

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

describe('an app that is killed', () => {
  test.each([
    ['before the attempt is stored', 'setItem', [never], 'idle', 0],
    ['before the request leaves', 'create', [never], 'retired', 0],
    ['while it waits for the reply', 'create', [(deliver) => deliver().then(never)], 'found', 1],
    ['between the reply and the receipt', 'setItem', [(deliver) => deliver(), never], 'found', 1],
  ])('%s', async (_when, step, faults, status, count) => {
    setup.faults[step].push(...faults);
    cashier.save(DANA);
    await nextTick();
    expect(statusOf(cashier)).toBe('idle');
    await relaunch();
    expect([statusOf(cashier), setup.paid().length]).toEqual([status, count]);
  });
});

describe('storage that fails', () => {
  const broken = () => Promise.reject(new Error('disk full'));

  test.each(['getItem', 'setItem'])('in %s stops the Save before anything is sent', async (step) => {
    setup.faults[step].push(broken);
    expect(await cashier.save(DANA)).toMatchObject({ outcome: 'refused', error: { code: 'phone_storage' } });
    expect(setup.requests()).toEqual([]);
    expect((await cashier.save(DANA)).outcome).toBe('paid');
  });

  test('after the reply neither hides the receipt nor brings it back', async () => {
    setup.faults.setItem.push((deliver) => deliver(), broken);
    setup.faults.removeItem.push(broken);
    expect((await cashier.save(DANA)).outcome).toBe('paid');
    await cashier.settle();
    expect(statusOf(cashier)).toBe('paid');
    await acknowledge(cashier);
    await cashier.settle();
    expect(statusOf(cashier)).toBe('idle');
  });
});
