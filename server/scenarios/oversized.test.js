import assert from 'node:assert/strict';
import { test } from 'node:test';
import { TEST_TODAY } from '#server/testing/server.js';
import { assertRefused, shareServer, shiftPath } from '#server/testing/store.js';

const openStore = shareServer();

const SHORT_BYTES = 4000;

test('a refusal is short, however many or however long the wrong fields are', async () => {
  const { manager } = await openStore();
  const reopen = `/days/${TEST_TODAY}/reopen`;
  const many = (item) => Array(40_000).fill(item);
  const requests = [
    [reopen, { storeReport: true, shiftVersions: { ...many(1) } }],
    [reopen, { storeReport: true, shiftVersions: { ['k'.repeat(400_000)]: '1' } }],
    [reopen, { staffIds: many('x') }],
    [`${shiftPath()}/submit`, { startCents: 0, readings: many({}) }],
    ['/machines/batch', { labels: many('') }],
    [`/customers/%zz${'z'.repeat(10_000)}`, {}],
  ];
  for (const [path, body] of requests) {
    const refusal = await assertRefused(manager.attempt.post(path, body), 400, 'invalid');
    assert.ok(JSON.stringify(refusal).length < SHORT_BYTES, path.slice(0, 40));
  }
});
