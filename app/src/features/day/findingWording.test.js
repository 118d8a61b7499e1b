import { FINDING_KINDS } from '@store-staff/core/findings';
import { describeFinding } from './findingWording';

const LEE = { businessDate: '2027-03-04', staffId: 'lee', staffName: 'Lee' };
const READING = { machineId: 'm2', machineLabel: 'Machine 2', inCents: 7000, outCents: 3000 };

const FACTS = {
  drawer_off: { countedCents: 40000, expectedCashCents: 50000 },
  paid_over_out: { paidCents: 70000, outCents: 60000 },
  unusual_reading: { ...READING, side: 'outCents', usualCents: 900 },
  same_reading: { ...READING, reports: [{ staffName: 'Sam', businessDate: '2027-03-03' }, LEE] },
  meter_jump: { jumps: [-6000, 4000].map((cents) => ({ ...READING, figure: 'in1Cents', cents })) },
  meter_reset: { ...READING, reason: 'New board' },
  repeat_bonus: { customerName: 'Dana', count: 3, paidByNames: ['Lee', 'Sam'] },
  customer_changed: { from: { name: 'Dana', phone: '5550100' }, to: { name: 'Leo', phone: '5550101' } },
};

const lineOf = (kind) => {
  const { title, amount, who, detail, link } = describeFinding({
    kind,
    ...LEE,
    amountCents: -10000,
    ...FACTS[kind],
  });
  return [title, amount, who, detail, link.name].join(' | ');
};

test('each kind names its amount and its person, and leads to its evidence', () => {
  expect(FINDING_KINDS.map(lineOf)).toEqual([
    'Drawer short | $100.00 | Lee | Counted $400.00, expected $500.00. | StaffShift',
    'Paid more than OUT | $100.00 | Lee | Paid $700.00, but that shift’s machines show $600.00 OUT. | Ledger',
    'Unusual OUT: Machine 2 | $100.00 | Lee | It is usually about $9.00. Is this a running total? | StaffShift',
    'Same reading twice: Machine 2 | $100.00 | Sam (Mar 3), Lee | Each report holds IN $70.00 and OUT $30.00, and each is counted. | StaffShift',
    'Meter jumps | $100.00 | Lee | Machine 2, IN 1: $60.00 counted twice. Machine 2, IN 1: $40.00 missed. | StaffShift',
    'Meter reset: Machine 2 | $100.00 | Lee | No meter backs IN $70.00 and OUT $30.00: “New board” | StaffShift',
    'Repeated bonuses | $100.00 | Lee, Sam | Dana got 3 bonuses. This sums all but the first. | CustomerDetail',
    'Customer changed after being paid | $100.00 | Lee | Dana, 555 0100, is now Leo, 555 0101. | CustomerDetail',
  ]);
});

test('a kind from a newer server is still shown', () => {
  expect(lineOf('safe_short')).toBe('safe short | $100.00 | Lee |  | DayBreakdown');
});
