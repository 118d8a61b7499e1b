import {
  acknowledge,
  ANA,
  setUpCounter,
  cut,
  DANA,
  loseReply,
  refusalOf,
  save,
  statusOf,
} from '@/testing/counterSetup';
import { receiptKindOf } from './receipt';

let setup;
let counter;

beforeEach(() => {
  setup = setUpCounter();
  counter = setup.launch();
});

describe('two tabs on one storage', () => {
  test('only the tab that saved says "Pay", and only until the other has seen the receipt', async () => {
    const other = setup.launch();
    await save(counter, DANA);
    await other.settle();
    expect([statusOf(counter), statusOf(other)]).toEqual(['shown', 'seen']);
    await acknowledge(other);
    await counter.settle();
    expect(receiptKindOf(counter.getState(), 'for-id1')).toBe('copy');
  });

  test('a kept form is not sent again after the other tab found its cashout and moved on', async () => {
    const other = setup.launch();
    setup.faults.create.push(loseReply, cut);
    await save(counter, DANA);
    await other.settle();
    await acknowledge(other);
    await save(other, ANA);

    expect(await save(counter, DANA)).toBe('refused');
    expect(setup.paid()).toEqual([['dana', 4000]]);
  });

  test('"Save again" is withdrawn once the other tab has saved again', async () => {
    const other = setup.launch();
    setup.faults.create.push(cut);
    await save(counter, DANA);
    await counter.settle();
    await save(other, DANA);
    expect(await save(counter, DANA)).toBe('refused');
    expect(setup.paid()).toEqual([['dana', 4000]]);
  });

  test.each([
    ['still unknown here', async () => {}, async () => {}],
    ['retired here', () => counter.settle(), async () => {}],
    ['forgotten here before the tap', () => counter.settle(), () => counter.settle()],
  ])(
    'a kept form that the other tab paid and put away is refused once, when %s',
    async (_when, before, after) => {
      const other = setup.launch();
      setup.faults.create.push(cut);
      await save(counter, DANA);
      await before();
      await save(other, DANA);
      await acknowledge(other);
      await after();

      await save(counter, DANA);
      expect(refusalOf(counter)).toBe('other_tab');
      expect(setup.paid()).toEqual([['dana', 4000]]);
      expect(await save(counter, DANA)).toBe('shown');
    },
  );

  test('another customer’s cashout is not held up by that', async () => {
    const other = setup.launch();
    setup.faults.create.push(cut);
    await save(counter, DANA);
    await save(other, DANA);
    await acknowledge(other);
    expect(await save(counter, ANA)).toBe('shown');
  });
});
