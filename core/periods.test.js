import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { addDays, datesFromTo } from './dates.js';
import { namedPeriods, periodBefore, splitRange } from './periods.js';

const written = ({ from, to }) => `${from} ${to}`;

for (const [name, today, period, before] of [
  ['yesterday', '2027-01-01', '2026-12-31 2026-12-31', '2026-12-30 2026-12-30'],
  ['last7Days', '2027-03-04', '2027-02-26 2027-03-04', '2027-02-19 2027-02-25'],
  ['thisWeek', '2027-03-01', '2027-03-01 2027-03-01', '2027-02-22 2027-02-22'],
  ['thisWeek', '2027-03-04', '2027-03-01 2027-03-04', '2027-02-22 2027-02-25'],
  ['thisWeek', '2027-03-07', '2027-03-01 2027-03-07', '2027-02-22 2027-02-28'],
  ['lastWeek', '2027-01-07', '2026-12-28 2027-01-03', '2026-12-21 2026-12-27'],
  ['thisMonth', '2027-03-04', '2027-03-01 2027-03-04', '2027-02-01 2027-02-04'],
  ['thisMonth', '2028-03-30', '2028-03-01 2028-03-30', '2028-02-01 2028-02-29'],
  ['thisMonth', '2027-04-30', '2027-04-01 2027-04-30', '2027-03-01 2027-03-31'],
  ['lastMonth', '2027-03-31', '2027-02-01 2027-02-28', '2027-01-01 2027-01-31'],
  ['lastMonth', '2027-01-01', '2026-12-01 2026-12-31', '2026-11-01 2026-11-30'],
]) {
  test(`${name} on ${today}, and the period before it`, () => {
    const range = namedPeriods[name](today);
    assert.deepEqual([written(range), written(periodBefore(range))], [period, before]);
  });
}

test('chosen dates are set beside as many days just before them', () => {
  assert.equal(written(periodBefore({ from: '2027-03-01', to: '2027-03-10' })), '2027-02-19 2027-02-28');
});

test('the parts of a range hold each of its dates once', () => {
  fc.assert(
    fc.property(fc.nat(100), fc.integer({ min: 1, max: 40 }), (length, days) => {
      const range = { from: '2027-12-20', to: addDays('2027-12-20', length) };
      const parts = splitRange(range, days).map(({ from, to }) => datesFromTo(from, to));
      assert.deepEqual(parts.flat(), datesFromTo(range.from, range.to));
      assert.ok(parts.every((dates) => dates.length > 0 && dates.length <= days));
    }),
    { seed: 17 },
  );
});
