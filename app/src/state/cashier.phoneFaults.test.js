import { acknowledge, createWorld, DANA, never, nextTick, statusOf } from '../../testing/cashierWorld';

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
