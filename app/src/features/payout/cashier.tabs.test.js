import { acknowledge, ANA, setUpCashier, cut, DANA, loseReply, statusOf } from '@/testing/cashierSetup';

let setup;
let cashier;

beforeEach(() => {
  setup = setUpCashier();
  cashier = setup.launch();
});

describe('two tabs on one storage', () => {
  test('only the tab that saved says "Pay", and only until the other has seen the receipt', async () => {
    const other = setup.launch();
    await cashier.save(DANA);
    await other.settle();
    expect([statusOf(cashier), statusOf(other)]).toEqual(['paid', 'seen']);
    await acknowledge(other);
    await cashier.settle();
    expect(statusOf(cashier)).toBe('seen');
  });

  test('a kept form is not sent again after the other tab found its cashout and moved on', async () => {
    const other = setup.launch();
    setup.faults.create.push(loseReply, cut);
    await cashier.save(DANA);
    await other.settle();
    await acknowledge(other);
    await other.save(ANA);

    expect((await cashier.save(DANA)).outcome).toBe('held');
    expect(setup.paid()).toEqual([['dana', 4000]]);
  });

  test('"Save again" is withdrawn once the other tab has saved again', async () => {
    const other = setup.launch();
    setup.faults.create.push(cut);
    await cashier.save(DANA);
    await cashier.settle();
    await other.save(DANA);
    expect((await cashier.save(DANA)).outcome).toBe('held');
    expect(setup.paid()).toEqual([['dana', 4000]]);
  });

  test.each([
    ['still unknown here', async () => {}, async () => {}],
    ['retired here', () => cashier.settle(), async () => {}],
    ['forgotten here before the tap', () => cashier.settle(), () => cashier.settle()],
  ])(
    'a kept form that the other tab paid and put away is refused once, when %s',
    async (_when, before, after) => {
      const other = setup.launch();
      setup.faults.create.push(cut);
      await cashier.save(DANA);
      await before();
      await other.save(DANA);
      await acknowledge(other);
      await after();

      expect(await cashier.save(DANA)).toMatchObject({ outcome: 'refused', error: { code: 'other_tab' } });
      expect(setup.paid()).toEqual([['dana', 4000]]);
      expect((await cashier.save(DANA)).outcome).toBe('paid');
    },
  );

  test('another customer’s cashout is not held up by that', async () => {
    const other = setup.launch();
    setup.faults.create.push(cut);
    await cashier.save(DANA);
    await other.save(DANA);
    await acknowledge(other);
    expect((await cashier.save(ANA)).outcome).toBe('paid');
  });
});
