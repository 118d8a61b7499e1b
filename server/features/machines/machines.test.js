import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readingOf } from '#server/testing/client.js';
import { assertFields, assertRefused, shareServer, shiftPath } from '#server/testing/store.js';

const openStore = shareServer();

test('machines sort naturally, and two active ones never share a name', async () => {
  const { manager, sam, machines } = await openStore();
  const tenth = await manager.post('/machines', { label: ' machine  10 ' });
  assert.deepEqual(
    (await sam.get('/machines')).items.map(({ label }) => label),
    ['Machine 1', 'Machine 2', 'machine 10'],
  );

  await assertRefused(
    manager.attempt.post('/machines/batch', { labels: ['New', 'MACHINE 2'] }),
    409,
    'label_taken',
  );
  await assertRefused(
    manager.attempt.patch(`/machines/${tenth.id}`, { label: 'Machine 1' }),
    409,
    'label_taken',
  );
  assertFields(await manager.patch(`/machines/${machines[0].id}`, { active: false }), {
    label: 'Machine 1',
    active: false,
  });
  assertFields(await manager.patch(`/machines/${tenth.id}`, { label: 'Machine 1' }), {
    label: 'Machine 1',
    active: true,
  });
  await assertRefused(
    manager.attempt.patch(`/machines/${machines[0].id}`, { active: true }),
    409,
    'label_taken',
  );
  assert.equal((await sam.get('/machines')).items.length, 3);
});

test('a store holds 1000 machines, and a report of all of them at the largest entry fits', async () => {
  const { manager, sam } = await openStore();
  await manager.post('/machines/batch', {
    labels: Array.from({ length: 998 }, (_, index) => `Row ${index}`),
  });
  const refusal = await assertRefused(
    manager.attempt.post('/machines', { label: 'One more' }),
    409,
    'too_many_machines',
  );
  assert.equal(refusal.message, 'A store has at most 1000 machines');

  const most = 999_999_999;
  const readings = (await sam.get('/machines')).items.map((machine) =>
    readingOf(machine, [most, most, most, 0]),
  );
  assert.equal(
    (await sam.post(`${shiftPath()}/submit`, { startCents: 0, readings })).finalCents,
    999_999_999_000,
  );
});
