import { shiftWith, storeReportWith } from '@/testing/storeReport';
import { eventsOf } from './dayEvents';

test('a clean day has no events, and a draft’s negative Final is not one yet', () => {
  const shifts = [shiftWith({ state: 'draft', finalCents: -1 })];
  expect(eventsOf(storeReportWith({ shifts, finalCents: -1 }))).toEqual([]);
});

test('negative Finals and self-approvals each lead to their record', () => {
  const report = storeReportWith({
    submittedAt: '2027-03-04T18:00:00.000Z',
    finalCents: -1,
    shifts: [shiftWith({ finalCents: -1 })],
    selfApprovals: [
      { id: 'c1', amountCents: 2000, customerName: 'Dana', staffName: 'Alex', reason: 'Printer jam' },
    ],
  });
  const leesShift = { name: 'StaffShift', params: { date: '2027-03-04', staffId: 'lee' } };
  expect(eventsOf(report).map(({ title, link }) => [title, link])).toEqual([
    ['Negative Final: the store', undefined],
    ['Negative Final: Lee Park', leesShift],
    ['Self-approved: $20.00 to Dana', { name: 'Receipt', params: { cashoutId: 'c1' } }],
  ]);
});
