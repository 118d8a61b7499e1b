import { shiftWith, storeReportWith } from '@/testing/storeReport';
import { findingsOf } from './findings';

test('a clean day has nothing to look at, and a draft’s negative Final is not a finding yet', () => {
  const shifts = [shiftWith({ state: 'draft', finalCents: -1 })];
  expect(findingsOf(storeReportWith({ shifts, finalCents: -1 }))).toEqual([]);
});

test('negative Finals, self-approvals and a reading also filed the day before each lead to their record', () => {
  const report = storeReportWith({
    submittedAt: '2027-03-04T18:00:00.000Z',
    finalCents: -1,
    shifts: [shiftWith({ finalCents: -1 })],
    selfApprovals: [
      { id: 'c1', amountCents: 2000, customerName: 'Dana', staffName: 'Alex', reason: 'Printer jam' },
    ],
    duplicateReadings: [
      {
        label: 'Machine 2',
        inCents: 500,
        outCents: 0,
        reports: [shiftWith(), shiftWith({ staffId: 'sam', staffName: 'Sam', businessDate: '2027-03-03' })],
      },
    ],
  });
  const leesShift = ['StaffShift', { date: '2027-03-04', staffId: 'lee' }];
  expect(findingsOf(report).map(({ title, link }) => [title, link])).toEqual([
    ['Same reading twice: Machine 2', leesShift],
    ['Negative Final: the store', undefined],
    ['Negative Final: Lee Park', leesShift],
    ['Self-approved: $20.00 to Dana', ['Receipt', { cashoutId: 'c1' }]],
  ]);
  expect(findingsOf(report)[0].detail).toContain('from Lee Park and Sam (Mar 3)');
});
