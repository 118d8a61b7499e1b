import fc from 'fast-check';
import { ANA, cut, DANA, loseReply, nextTick, setUpCounter } from '@/testing/counterSetup';
import { noticesOf } from './notices';
import { payoutOfForm } from './payouts';
import { receiptKindOf } from './receipt';

const FAULTS = { none: (deliver) => deliver(), cut, loseReply };
const fault = fc.constantFrom(...Object.keys(FAULTS));

const typed = fc.record({
  customer: fc.constantFrom(DANA.customer, ANA.customer),
  type: fc.constantFrom('normal', 'bonus'),
  amount: fc.constantFrom('63', '630'),
});

const step = fc.oneof(
  { weight: 3, arbitrary: fc.record({ name: fc.constant('save'), typed, create: fault, settle: fault }) },
  fc.record({ name: fc.constant('edit'), typed }),
  { weight: 2, arbitrary: fc.record({ name: fc.constantFrom('settle', 'relaunch'), settle: fault }) },
  {
    weight: 3,
    arbitrary: fc.record({ name: fc.constantFrom('leaveReceipt', 'dismiss', 'putAway', 'pickUp') }),
  },
);

const keyOf = ({ customerId, type }) => `${customerId} ${type}`;
const nameOf = (request) => `${keyOf(request)} ${request.amountCents}`;

/** The model is what staff know: the payouts that they tried and have seen no end of, and the prompts they read. */
const run = async (steps) => {
  const setup = setUpCounter();
  const owed = new Map();
  const prompted = new Set();
  let counter = setup.launch();
  let onScreen = null;
  let isInView = true;

  const look = () => {
    const state = counter.getState();
    const kind = state.result ? receiptKindOf(state, state.result.id) : 'copy';
    const receipt = kind === 'copy' ? null : state.result;
    if (receipt && receipt !== onScreen) {
      if (kind === 'pay') expect(prompted).not.toContain(receipt.id);
      prompted.add(receipt.id);
      if (owed.get(keyOf(receipt)) === nameOf(receipt)) owed.delete(keyOf(receipt));
    }
    onScreen = receipt;
    counter.receiptShown();
    for (const { order, message } of noticesOf(state, 'form'))
      if (message.includes('Save again'))
        expect(nameOf(payoutOfForm(state.form).request)).toBe(nameOf(order.request));
  };

  const setInView = (value) => counter.setInView((isInView = value));

  const events = {
    edit: (event) => !onScreen && counter.edit(event.typed),
    save: async (event) => {
      if (onScreen || counter.getState().status === 'found') return;
      counter.edit(event.typed);
      counter.confirm();
      const { request } = counter.getState().review;
      owed.set(keyOf(request), nameOf(request));
      await counter.save();
    },
    settle: () => counter.settle(),
    relaunch: () => {
      counter = setup.launch();
      setInView(true);
      return counter.reconnect();
    },
    leaveReceipt: () => isInView && Promise.all([counter.acknowledge(), counter.receiptLeft()]),
    dismiss: () => {
      const notice = noticesOf(counter.getState(), 'form').find(({ actions }) => actions.includes('dismiss'));
      if (!notice) return null;
      owed.delete(keyOf(notice.order.request));
      return counter.dismiss(notice.order);
    },
    putAway: () => setInView(false),
    pickUp: () => setInView(true),
  };

  const ending = ['pickUp', 'relaunch', 'leaveReceipt'].map((name) => ({ name }));
  for (const event of [...steps, ...ending]) {
    const sentBefore = setup.calls.filter((name) => name === 'create').length;
    setup.faults.create = [FAULTS[event.create ?? 'none']];
    setup.faults.settle = [FAULTS[event.settle ?? 'none']];
    await events[event.name](event);
    if (isInView) look();
    await nextTick();
    const sent = setup.calls.filter((name) => name === 'create').length - sentBefore;
    expect(sent).toBeLessThanOrEqual(event.name === 'save' ? 1 : 0);
  }

  expect(prompted.size).toBe(setup.paid().length);
  const listed = noticesOf(counter.getState(), 'home').map(({ order }) => nameOf(order.request));
  expect(listed).toEqual(expect.arrayContaining([...owed.values()]));
};

test('every cashout prompts, "Pay" shows at most once, and every payout that was tried is paid or listed', () =>
  fc.assert(fc.asyncProperty(fc.array(step, { maxLength: 25, size: 'max' }), run), {
    seed: 13,
    numRuns: 300,
  }));
