import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS } from '#core/dates';
import { eraseDueUsers } from '../features/erasure/service.js';
import { postAuth, signIn } from '../testing/accounts.js';
import { TEST_PASSWORD } from '../testing/client.js';
import { assertRefused } from '../testing/commands.js';
import { codeIn, runCommand } from '../testing/process.js';
import { startTestServer } from '../testing/server.js';

// The commands read the real clock, so this server starts in the past and never gets ahead of it.
const start = async (t) => {
  const server = await startTestServer({ now: Date.now() - 30 * DAY_MS });
  t.after(server.close);
  return { server, run: (...args) => runCommand(server, args) };
};

test('reset-password prints a link that sets a new password', async (t) => {
  const { server, run } = await start(t);
  const manager = await server.openStore();
  const [{ output }] = await Promise.all([
    run('reset-password', manager.email.toUpperCase(), '--public-url', 'https://staff.example.com/'),
    assertRefused(
      run('reset-password', 'nobody@example.com'),
      /No account has the e-mail nobody@example.com/,
    ),
  ]);
  assert.match(output, /^https:\/\/staff\.example\.com\/reset-password\?code=\w+$/m);
  await postAuth(server, 'reset-password', { code: codeIn(output), password: 'a new password' });
  assert.equal((await signIn(server, manager, 'a new password')).status, 200);
});

test('invite finds the store that lost its manager, and promote raises one of its staff', async (t) => {
  const { server, run } = await start(t);
  await server.openStore();
  const leaving = await server.openStore({ storeName: 'Oak Avenue' });
  const staff = await leaving.hire('Sam Lee');
  await assertRefused(run('invite', 'new@example.com'), /with --store[^]*Maple Street/);

  await leaving.call('POST', '/me/deletion-request');
  server.clock.advance(21 * DAY_MS);
  await eraseDueUsers(server.app.context);
  const [{ output }] = await Promise.all([
    run('invite', 'new@example.com'),
    assertRefused(run('invite', staff.email), /already belongs to Oak Avenue/),
  ]);
  const form = { code: codeIn(output), displayName: 'Nia Wong', password: TEST_PASSWORD };
  const { role, storeId } = (await postAuth(server, 'accept-invite', form)).body.user;
  assert.deepEqual([role, storeId], ['manager', leaving.storeId]);

  await run('promote', staff.email, '--store', 'oak avenue');
  assert.equal((await signIn(server, staff)).body.user.role, 'manager');
});
