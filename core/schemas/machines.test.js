import assert from 'node:assert/strict';
import { test } from 'node:test';
import { machineRunSchema } from './machines.js';

const run = (label, first, last, isRun = true) => {
  const { data, error } = machineRunSchema.safeParse({ label, isRun, first, last });
  return data?.labels ?? `${error.issues[0].path}: ${error.issues[0].message}`;
};

test('one machine keeps its name, whatever the run’s fields hold', () => {
  assert.deepEqual(run(' Corner ', 'x', '', false), ['Corner']);
});

test('a run includes both ends and keeps leading zeros', () => {
  assert.deepEqual(run('Machine', '9', ' 11 '), ['Machine 9', 'Machine 10', 'Machine 11']);
  assert.deepEqual(run('M', '09', '10'), ['M 09', 'M 10']);
});

test('a run that cannot be made names the field and the cause', () => {
  assert.equal(run('M', '1.5', '3'), 'first: Enter a whole number');
  assert.equal(run('M', '1', ''), 'last: Enter a whole number');
  assert.equal(run('M', '5', '4'), 'last: Use 5 or more');
  assert.equal(run('M', '1', '1001'), 'last: A store has at most 1000 machines');
  assert.equal(run('M'.repeat(28), '1', '10'), 'label: Use at most 30 characters, the number included');
});
