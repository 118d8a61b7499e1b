import {
  acknowledge,
  ANA,
  cut,
  DANA,
  fail,
  loseReply,
  save,
  setUpCounter,
  wordsAt,
} from '@/testing/counterSetup';
import { BLANK_FORM } from './payouts';
import { receiptOf } from './receipt';

let setup;
let counter;

const relaunch = async () => {
  counter = setup.launch();
  await counter.settle();
};
const form = () => counter.getState().form;
const receipt = () => receiptOf(counter.getState(), counter.getState().result);

const saveInVain = async (typed) => {
  setup.faults.create.push(cut);
  await save(counter, typed);
  await counter.settle();
};

beforeEach(() => {
  setup = setUpCounter();
  counter = setup.launch();
});

test('the kept form is the last one tried, and the customer before is not forgotten', async () => {
  setup.faults.create.push(cut);
  setup.faults.settle.push(cut);
  await save(counter, DANA);
  await save(counter, ANA);
  await relaunch();
  expect(form()).toMatchObject({ ...ANA, amount: '10.00' });
  expect(wordsAt(counter, 'form')).toEqual([
    'Checked: nothing was saved: $10.00 for Ana is not on record. To pay it, Confirm and Save again.',
    '$40.00 for Dana is not on record: Open it if it is still owed.',
  ]);

  await save(counter);
  await acknowledge(counter);
  await relaunch();
  expect(form()).toBe(BLANK_FORM);
  counter.reopen(counter.getState().unsaved[0]);
  await save(counter);
  await acknowledge(counter);
  expect([wordsAt(counter, 'home'), setup.stored.size]).toEqual([[], 0]);
});

test.each([{ amount: '45' }, { type: 'bonus' }, { customer: ANA.customer }])(
  '"Save again" is not said at Home, nor above a form with %j',
  async (changes) => {
    await saveInVain(DANA);
    expect(wordsAt(counter, 'form').join()).toContain('Save again');
    counter.edit(changes);
    expect([...wordsAt(counter, 'form'), ...wordsAt(counter, 'home')].join()).not.toContain('Save again');
  },
);

test('a correction that was only typed is shown beside what was saved, and outlives a relaunch', async () => {
  setup.faults.create.push(loseReply);
  await save(counter, { ...DANA, amount: '630' });
  counter.edit({ amount: '63' });
  await counter.settle();
  expect(receipt().warning.title).toBe('$630.00 was saved, and the form says $63.00');
  expect(receipt().advice).toBeUndefined();

  await acknowledge(counter);
  await relaunch();
  expect(form().amount).toBe('63.00');
  expect(wordsAt(counter, 'form')).toEqual([
    expect.stringContaining('If the saved $630.00 is wrong, have it reversed'),
  ]);
});

test('Change keeps what was typed for a wrong customer, and nothing that staff tried to pay', async () => {
  counter.edit(ANA);
  counter.chooseCustomer(null);
  expect(form()).toMatchObject({ type: 'bonus', amount: '10' });
  await saveInVain(ANA);
  counter.chooseCustomer(null);
  expect(form()).toBe(BLANK_FORM);
});

test('dismissing a payout clears its own form and no other', async () => {
  await saveInVain(DANA);
  await saveInVain(ANA);
  const [ana, dana] = counter.getState().unsaved;
  await counter.dismiss(dana);
  expect(form()).toMatchObject(ANA);
  await counter.dismiss(ana);
  expect([form(), setup.stored.size]).toEqual([BLANK_FORM, 0]);
});

test('a locked day is no longer given as the reason once the next has begun', async () => {
  setup.faults.create.push(fail(409, 'day_locked'));
  await save(counter, DANA);
  expect(wordsAt(counter, 'form')).toEqual([
    'day_locked: $40.00 for Dana. The cashout was not saved. Don’t pay.',
  ]);
  counter.dayOpened();
  expect(wordsAt(counter, 'form')).toEqual([
    '$40.00 for Dana is not saved yet: To pay it, Confirm and Save again.',
  ]);
});
