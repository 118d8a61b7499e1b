import {
  ANA,
  cut,
  DANA,
  fail,
  loseReply,
  nextTick,
  save,
  setUpCounter,
  wordsAt,
} from '@/testing/counterSetup';
import { scanOf } from './scans';

const FIRST = '7K3M9QXD2HWA';
const SECOND = 'A1B2C3D4E5F6';

let setup;
let counter;
let nowMs;

const scan = () => scanOf(counter.getState());

const scanAndSave = async (code, { customer }) => {
  counter.readCode(code);
  await nextTick();
  counter.pickCustomer(customer);
  return save(counter);
};

beforeEach(() => {
  nowMs = 0;
  setup = setUpCounter();
  counter = setup.launch({ now: () => nowMs });
  counter.openScanner();
});

test('Home says that a kept voucher was redeemed meanwhile, and its notice goes once the scanner has said so', async () => {
  setup.faults.create.push(cut);
  await scanAndSave(FIRST, DANA);
  counter.closeScanner();
  setup.faults.lookUp.push(fail(409, 'already_redeemed'), fail(409, 'already_redeemed'));
  await counter.reconnect();
  await nextTick();
  expect(wordsAt(counter, 'home')).toEqual([
    expect.stringMatching(/^already_redeemed.*Lee paid \$50.00 to Pat/),
  ]);

  counter.openScanner();
  counter.readCode(FIRST);
  await nextTick();
  expect(scan().status).toBe('redeemed');
  counter.closeScanner();
  expect(wordsAt(counter, 'home')).toEqual([]);
});

test.each([
  ['opens it again', () => {}, FIRST],
  ['opens the camera once staff have left it', () => counter.closeScanner(), undefined],
])('a relaunch into the scanner after a failed Save %s', async (_what, leave, code) => {
  setup.faults.create.push(cut);
  await scanAndSave(FIRST, DANA);
  leave();
  await nextTick();
  counter = setup.launch();
  counter.openScanner();
  await counter.reconnect();
  expect(scan()?.code).toBe(code);
});

test('after a failed Save, the next voucher has neither the last one’s customer nor its notice', async () => {
  counter.openScanner({ customerId: 'dana' });
  counter.customerLoaded(DANA.customer);
  setup.faults.create.push(cut);
  await scanAndSave(FIRST, DANA);
  counter.scanNext();
  counter.readCode(SECOND);
  await nextTick();
  expect([counter.getState().scanner.customer, wordsAt(counter, 'scanner')]).toEqual([null, []]);
});

test('a Save that finds the voucher before says that this one is not saved', async () => {
  setup.faults.create.push(loseReply);
  await scanAndSave(FIRST, DANA);
  counter.scanNext();
  expect(await scanAndSave(SECOND, ANA)).toBe('found');
  await counter.acknowledge();
  await nextTick();
  expect(wordsAt(counter, 'scanner')).toEqual([
    '$50.00 for Ana is not saved yet: To pay it, Confirm and Save again.',
  ]);
});

test('the camera leaves a voucher alone while staff pay it out after "Got it"', async () => {
  setup.faults.create.push(loseReply);
  await scanAndSave(FIRST, DANA);
  await counter.settle();
  await counter.acknowledge();
  nowMs = 59_000;
  expect(counter.readCode(FIRST)).toBe(false);
  nowMs = 60_000;
  expect(counter.readCode(FIRST)).toBe(true);
});
