import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { sumOf } from './formulas.js';
import { findLastReading, findMeterJumps } from './meterJumps.js';

const [MON, TUE, WED] = ['2027-03-01', '2027-03-02', '2027-03-03'];

const figures = (in1Cents) => ({ in1Cents, in2Cents: 0, out1Cents: 0, out2Cents: 0 });
const amounts = (businessDate, cents) => ({
  machineId: 'm',
  businessDate,
  ...figures(cents),
  metersNow: null,
});
const read = (date, before, now) => ({
  ...amounts(date, now - before),
  metersBefore: figures(before),
  metersNow: figures(now),
});
const reset = (date, now) => ({ ...amounts(date, 70), metersNow: figures(now), resetReason: 'New board' });

/** Each jump as `[the reading's place in the list, cents]`. */
const jumpsOf = (readings) =>
  findMeterJumps(readings).map(({ reading, cents }) => [readings.indexOf(reading), cents]);

const monday = read(MON, 800, 1000);

for (const [name, later, jumps, nextBefore] of [
  ['readings that continue each other', [read(TUE, 1000, 1200), read(WED, 1200, 1500)], [], 1500],
  ['a date filed late', [read(TUE, 1000, 1200), read(WED, 1000, 1500)], [[2, -200]], 1500],
  ['a date that nobody filed', [read(WED, 1200, 1500)], [[1, 200]], 1500],
  ['two shifts submitted in reverse', [read(TUE, 1200, 1500), read(TUE, 1000, 1200)], [], 1500],
  ['two shifts from one Before', [read(TUE, 1000, 1500), read(TUE, 1000, 1200)], [[1, -200]], 1500],
  ['the same reading twice', [read(TUE, 1000, 1200), read(TUE, 1000, 1200)], [[2, -200]], 1200],
  ['no activity beside a reading', [read(TUE, 1000, 1200), read(TUE, 1000, 1000)], [], 1200],
  [
    'a shift that spans two others',
    [read(TUE, 1000, 1500), read(TUE, 1000, 1200), read(TUE, 1200, 1300)],
    [[1, -300]],
    1500,
  ],
  [
    'a total that was measured from already',
    [read(TUE, 1000, 1200), read(TUE, 1000, 1500), read(WED, 1200, 1800)],
    [
      [2, -200],
      [3, -300],
    ],
    1800,
  ],
  ['a digit too many in Now', [read(TUE, 1000, 12000), read(TUE, 1200, 1500)], [[2, -10800]], 1500],
  ['a digit too few in Before', [read(TUE, 1000, 1200), read(TUE, 120, 1500)], [[2, -1080]], 1500],
  ['a reset between two shifts', [read(TUE, 50, 90), reset(TUE, 50), read(TUE, 1000, 1200)], [], 90],
  [
    'a Before from the meter that was replaced',
    [read(TUE, 1000, 1200), reset(TUE, 5000), read(WED, 1200, 5100)],
    [[3, -3800]],
    5100,
  ],
  ['amounts between two totals', [amounts(TUE, 200), read(WED, 1200, 1500)], [], 1500],
  ['amounts that a Before leaves out', [amounts(TUE, 200), read(WED, 1000, 1500)], [[2, -200]], 1500],
  ['amounts earlier on the same date', [amounts(TUE, 200), read(TUE, 1200, 1500)], [], 1500],
  ['amounts on the date that meters began', [amounts(MON, 300), read(TUE, 1000, 1200)], [], 1200],
  ['amounts since the last total', [amounts(TUE, 200)], [], null],
]) {
  test(`meters: ${name}`, () => {
    assert.deepEqual(jumpsOf([monday, ...later]), jumps);
    assert.equal(findLastReading([monday, ...later]).meters.in1Cents, nextBefore);
  });
}

const byDate = (one, other) => one.businessDate.localeCompare(other.businessDate);
const someDate = fc.constantFrom(MON, TUE, WED);

test('whatever is typed, amounts and jumps make up the last total less the first', () => {
  const typed = fc
    .tuple(someDate, fc.nat(9), fc.nat(4))
    .map(([date, before, cents]) => read(date, before, before + cents));
  fc.assert(
    fc.property(fc.array(typed, { minLength: 1, maxLength: 9 }), (readings) => {
      const all = [read('2027-02-28', 3, 3), ...readings.toSorted(byDate)];
      const accountedCents = sumOf(all, 'in1Cents') + sumOf(findMeterJumps(all), 'cents');
      assert.equal(accountedCents, findLastReading(all).meters.in1Cents - 3);
    }),
    { seed: 1, numRuns: 2000 },
  );
});

test('true readings of either kind make no jump, in whatever order they were submitted', () => {
  const shift = fc.record({
    businessDate: someDate,
    cents: fc.nat(3),
    isMetered: fc.boolean(),
    turn: fc.nat(),
  });
  fc.assert(
    fc.property(fc.array(shift, { maxLength: 9 }), (shifts) => {
      let total = 100;
      const readings = shifts.toSorted(byDate).map(({ businessDate, cents, isMetered, turn }) => {
        total += cents;
        return {
          turn,
          ...(isMetered ? read(businessDate, total - cents, total) : amounts(businessDate, cents)),
        };
      });
      assert.deepEqual(
        jumpsOf(readings.sort((one, other) => byDate(one, other) || one.turn - other.turn)),
        [],
      );
    }),
    { seed: 1, numRuns: 2000 },
  );
});
