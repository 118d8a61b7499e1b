import {
  acknowledge,
  ANA,
  cut,
  wordsAt,
  setUpCounter,
  DANA,
  never,
  nextTick,
  refusalOf,
  save,
  statusOf,
} from '@/testing/counterSetup';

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

describe('an app that is killed', () => {
  test.each([
    ['before the attempt is stored', 'setItem', [never], 'idle', 0],
    ['before the request leaves', 'create', [never], 'retired', 0],
    ['while it waits for the reply', 'create', [(deliver) => deliver().then(never)], 'found', 1],
  ])('%s', async (_when, step, faults, status, count) => {
    setup.faults[step].push(...faults);
    save(counter, DANA);
    await nextTick();
    expect(statusOf(counter)).toBe('idle');
    await relaunch();
    expect([statusOf(counter), setup.paid().length]).toEqual([status, count]);
  });

  test('between the reply and the receipt', async () => {
    counter.edit(DANA);
    counter.confirm();
    await counter.save();
    await relaunch();
    expect([statusOf(counter), setup.paid().length]).toEqual(['found', 1]);
  });
});

describe('a reply that nobody saw is "saved after all"', () => {
  test('when it comes in the background, and still after a relaunch', async () => {
    counter.setInView(false);
    expect(await save(counter, DANA)).toBe('found');
    await relaunch();
    expect(statusOf(counter)).toBe('found');
  });

  test('when a suspended app is handed it only after coming back into view', async () => {
    setup.faults.create.push(async (deliver) => {
      counter.setInView(false);
      const cashout = await deliver();
      counter.setInView(true);
      return cashout;
    });
    expect(await save(counter, DANA)).toBe('found');
    await counter.acknowledge();
    expect(await save(counter, DANA)).toBe('shown');
  });

  test('when the app leaves the view before the receipt is drawn', async () => {
    counter.edit(DANA);
    counter.confirm();
    await counter.save();
    counter.setInView(false);
    expect(statusOf(counter)).toBe('found');
  });
});

describe('storage that fails', () => {
  const broken = () => Promise.reject(new Error('disk full'));

  test.each(['getItem', 'setItem'])('in %s stops the Save before anything is sent', async (step) => {
    setup.faults[step].push(broken);
    await save(counter, DANA);
    expect(refusalOf(counter)).toBe('phone_storage');
    expect(setup.requests()).toEqual([]);
    expect(await save(counter, DANA)).toBe('shown');
  });

  test('at a second try does not make the phone forget the first', async () => {
    setup.faults.create.push(cut);
    await save(counter, DANA);
    setup.faults.setItem.push(broken);
    expect(await save(counter, DANA)).toBe('refused');
    await save(counter, ANA);
    expect(wordsAt(counter, 'home').join()).toContain('$40.00 for Dana is not on record');
  });

  test('after the reply neither hides the receipt nor brings it back', async () => {
    setup.faults.setItem.push((deliver) => deliver(), broken);
    setup.faults.removeItem.push(broken);
    expect(await save(counter, DANA)).toBe('shown');
    await counter.settle();
    expect(statusOf(counter)).toBe('shown');
    await acknowledge(counter);
    await counter.settle();
    expect(statusOf(counter)).toBe('idle');
  });
});

test('a correction whose Save waits behind a hanging settle survives a relaunch', async () => {
  setup.faults.create.push(cut);
  await save(counter, { ...DANA, amount: '630' });
  setup.faults.settle.push(never);
  counter.settle();
  await nextTick();
  save(counter, { amount: '63' });
  await nextTick();
  await relaunch();
  expect(counter.getState().form.amount).toBe('63.00');
});
