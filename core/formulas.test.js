import assert from 'node:assert/strict';
import { test } from 'node:test';
import { summarizeCashouts } from './cashoutTotals.js';
import { machinesMissingReadings, readingsTotals, shiftTotals, storeTotals } from './formulas.js';

const reading = (machineId, in1Cents, in2Cents, out1Cents, out2Cents) => ({
  machineId,
  in1Cents,
  in2Cents,
  out1Cents,
  out2Cents,
});

test('Payout is cashouts plus Bonus, and Final takes it from what came in', () => {
  const machines = readingsTotals([reading('a', 10000, 5000, 2000, 1000)]);
  const figures = { startCents: 20000, bonusCents: 500, extraCents: 1500, cashoutsCents: 3000 };
  assert.deepEqual(shiftTotals({ ...figures, ...machines }), { payoutCents: 3500, finalCents: 30000 });
});

test('Food + Supply is one figure, and is subtracted', () => {
  const figures = { bankStartCents: 50000, laborCents: 12000, bonusCents: 3000, foodSupplyCents: 5000 };
  assert.deepEqual(storeTotals({ ...figures, totalInCents: 100000, totalOutCents: 40000 }), {
    profitCents: 40000,
    finalCents: 90000,
  });
});

test('blank figures add nothing, and a total may be negative', () => {
  const machines = readingsTotals([reading('a', null, undefined, 700, null)]);
  assert.deepEqual(shiftTotals({ startCents: null, cashoutsCents: 100, ...machines }), {
    payoutCents: 100,
    finalCents: -800,
  });
});

test('blank is not zero: a reading needs all four figures', () => {
  const machines = ['zeros', 'partial', 'absent'].map((id) => ({ id, active: true }));
  const retired = ['retired', 'retired partial'].map((id) => ({ id, active: false }));
  const readings = [
    reading('zeros', 0, 0, 0, 0),
    reading('partial', 1, 0, 0, null),
    reading('retired partial', 5),
  ];
  const missing = machinesMissingReadings([...machines, ...retired], readings);
  assert.deepEqual(
    missing.map(({ id }) => id),
    ['partial', 'absent', 'retired partial'],
  );
});

test('cashout totals keep pending and rejected amounts apart, under any filter', () => {
  const groups = [
    { staffId: 'sam', type: 'normal', status: 'completed', count: 2, amountCents: 3000 },
    { staffId: 'sam', type: 'bonus', status: 'rejected', count: 1, amountCents: 700 },
    { staffId: 'lee', type: 'bonus', status: 'completed', count: 1, amountCents: 500 },
    { staffId: 'lee', type: 'without_proof', status: 'pending_approval', count: 1, amountCents: 2000 },
  ];
  assert.deepEqual(summarizeCashouts(groups), {
    count: 5,
    completedCents: 3500,
    pendingCents: 2000,
    pendingCount: 1,
    rejectedCents: 700,
    reversedCents: 0,
    byType: { voucher: 0, normal: 3000, bonus: 500, without_proof: 0 },
  });
  assert.equal(summarizeCashouts(groups, { staffId: 'lee', type: undefined }).completedCents, 500);
  assert.equal(summarizeCashouts(groups, { status: 'rejected' }).completedCents, 0);
});
