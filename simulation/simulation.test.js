import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { test } from 'node:test';
import { describeFailure } from './describe.js';
import { simulate } from './simulate.js';

// A run that never meets these would pass and prove nothing.
const MUST_OCCUR = [
  'fault: 401 from the server',
  'fault: 500 after the commit',
  'fault: app killed after a storage write',
  'fault: app killed awaiting a reply',
  'fault: app killed before a storage write',
  'fault: cashout landed after its id was retired',
  'fault: cashout landed on an open day after its twin met a locked one',
  'fault: database failed within a request',
  'fault: daylight-saving change',
  'fault: day ended',
  'fault: phone put away',
  'fault: reply heard after the day ended',
  'fault: reply later than the timeout',
  'fault: reply lost',
  'fault: request dropped',
  'fault: request duplicated',
  'fault: request landed after the day ended',
  'fault: request later than the timeout',
  'fault: server restarted',
  'fault: settings left today put',
  'fault: settings moved today on',
  'fault: signed out',
  'fault: storage write failed',
  'meters: Now below Before',
  'meters: jump told at review',
  'meters: lock',
  'meters: read as amounts',
  'meters: read as reset',
  'meters: reopen',
  'meters: typo',
  'reply: approve ok',
  'reply: cashout already_redeemed',
  'reply: cashout day_locked',
  'reply: cashout replayed',
  'reply: cashout request_retired',
  'reply: lock ok',
  'reply: reopen ok',
  'reply: reopen stale_version',
  'reply: reverse day_locked',
  'reply: reverse ok',
  'reply: shift save stale_version',
  'reply: shift submit ok',
  'reply: store submit ok',
  'reply: voucher issue request_retired',
  'reply: voucher settle ok',
  'reply: voucher void already_redeemed',
  'reply: voucher void ok',
  'screen: asked for a reversal',
  'screen: attempt found',
  'screen: attempt paid',
  'screen: attempt retired',
  'screen: Shift tab kept its form',
  'screen: Shift tab opened yesterday',
  'screen: draft conflict',
  'screen: draft refused',
  'screen: draft synced',
  'screen: kept voucher spent meanwhile',
];

test('no invariant breaks in a short run that meets every important fault', async (t) => {
  let unmet = MUST_OCCUR;
  // Any change to the product deals a seed's events anew, so a run that misses a rare one is followed by another.
  for (let seed = 1; unmet.length > 0 && seed <= 10; seed++) {
    const { counts, failure } = await simulate({ seed, operations: 20_000 });
    if (failure) assert.fail(describeFailure(failure));
    for (const name of unmet) t.diagnostic(`Seed ${seed}: ${counts[name] ?? 0} × ${name}`);
    unmet = unmet.filter((name) => !counts[name]);
  }
  assert.deepEqual(unmet, []);
});

test('a seed gives the same run in another process, and another seed does not', async () => {
  const digestOf = async (seed) => (await simulate({ seed, operations: 600 })).digest;
  const first = await digestOf(2);
  assert.equal(await digestOf(2), first);
  assert.notEqual(await digestOf(3), first);
});

test('the model imports nothing of the product', () => {
  const folder = new URL('./model/', import.meta.url);
  const imported = readdirSync(folder).flatMap((file) =>
    [...readFileSync(new URL(file, folder), 'utf8').matchAll(/from '(.+)';/g)].map(([, name]) => name),
  );
  assert.deepEqual(
    imported.filter((name) => !name.startsWith('./')),
    ['better-sqlite3'],
  );
});
