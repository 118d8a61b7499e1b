import assert from 'node:assert/strict';
import { test } from 'node:test';
import { findUnusualReadings } from './unusualReadings.js';

const reading = (inDollars, outDollars = 0) => ({
  machineId: 'm',
  in1Cents: Math.round(inDollars * 100),
  out2Cents: outDollars * 100,
});
const times = (count, dollars) => Array(count).fill(dollars * 100);
const isUnusual = (dollars, earlier) => findUnusualReadings([reading(dollars)], () => earlier).length > 0;

test('a reading is unusual above $1,000 and ten times its median', () => {
  assert.deepEqual(
    [1000, 1000.01].map((dollars) => isUnusual(dollars, times(5, 20))),
    [false, true],
  );
  assert.deepEqual(
    [3000, 3000.01].map((dollars) => isUnusual(dollars, [...times(3, 200), ...times(3, 400)])),
    [false, true],
  );
});

test('with fewer than five readings it takes $10,000', () => {
  assert.deepEqual(
    [10_000, 10_000.01].map((dollars) => isUnusual(dollars, times(4, 20))),
    [false, true],
  );
});

test('only the last 30 non-zero readings count, and IN apart from OUT', () => {
  assert.equal(isUnusual(2000, [...times(40, 20), ...times(16, 500)]), false);
  const readings = [...Array(5).fill(reading(100, 900)), ...Array(40).fill(reading(0)), reading(1500, 1500)];
  assert.deepEqual(
    findUnusualReadings(readings, () => []),
    [{ reading: readings.at(-1), side: 'inCents', cents: 1500_00, usualCents: 100_00 }],
  );
});
