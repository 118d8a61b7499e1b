import { shiftWith, storeReportWith } from '@/testing/storeReport';
import { changesBetween } from './changes';
import { describeTimeLeft } from './timeLeft';

const before = storeReportWith();
const changesTo = (fields) => changesBetween(before, storeReportWith({ version: '0.b', ...fields }));

test('a refused lock names each change', () => {
  expect(changesTo({ shifts: [shiftWith({ state: 'draft', submittedAt: null })], totalInCents: 0 })).toEqual([
    'Lee Park’s shift report was reopened',
    'Machines IN went from $1,000.00 to $0.00',
  ]);
  expect(
    changesTo({ shifts: [shiftWith(), shiftWith({ staffId: 'sam', staffName: 'Sam', state: 'draft' })] }),
  ).toEqual(['Sam started a shift report']);
  expect(changesTo({ cashouts: { ...before.cashouts, pendingCents: 2000 } })).toEqual([
    'Pending cashouts went from $0.00 to $20.00',
  ]);
  expect(changesTo({ cashouts: { ...before.cashouts, rejectedCents: 500, reversedCents: 500 } })).toEqual([
    'Reversed cashouts went from $0.00 to $5.00',
  ]);
});

test('a change that moves no total is still explained, and none is claimed before the new reading arrives', () => {
  expect(changesTo({})).toEqual(['A shift report was edited. The store’s totals are the same']);
  expect(changesBetween(before, before)).toEqual([]);
});

test('the time left today is exact, also on a day of 25 hours', () => {
  expect([1, 60, 125, 1500].map(describeTimeLeft)).toEqual(
    ['1 minute', '1 hour', '2 hours 5 minutes', '25 hours'].map(
      (time) => `No cashout can be paid for the next ${time}`,
    ),
  );
});
