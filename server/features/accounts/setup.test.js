import assert from 'node:assert/strict';
import { test } from 'node:test';
import { outcomeOf, postAuth, signIn, sortedStatuses } from '#server/testing/accounts.js';
import { TEST_PASSWORD } from '#server/testing/client.js';
import { startTestServer } from '#server/testing/server.js';
import { issueSetupCode } from './setup.js';

const form = {
  storeName: 'Maple Street',
  timezone: 'america/chicago',
  displayName: 'Alex Rivera',
  email: 'Alex@Example.com',
  password: TEST_PASSWORD,
};

const emptyServer = async (t) => {
  const server = await startTestServer();
  t.after(server.close);
  return {
    server,
    issue: () => issueSetupCode(server.app.context),
    setUp: (more) => postAuth(server, 'setup', { ...form, ...more }),
  };
};

test('set-up needs the printed code and a real timezone, and a refusal does not spend the code', async (t) => {
  const { server, issue, setUp } = await emptyServer(t);
  const code = await issue();
  assert.deepEqual(Object.keys((await setUp({ code: '0000000000000000' })).body.fields), ['code']);
  assert.deepEqual((await setUp({ code, timezone: 'Mars/Olympus' })).body.fields, {
    timezone: 'Choose a timezone like America/New_York',
  });
  assert.equal((await signIn(server, form)).status, 401);

  const { status, body } = await setUp({ code: code.toLowerCase() });
  assert.equal(status, 201);
  assert.equal(body.user.email, 'alex@example.com');
  assert.deepEqual(body.user.stores, [
    { id: body.user.storeId, name: 'Maple Street', timezone: 'America/Chicago', role: 'manager' },
  ]);
});

test("an earlier run's link still works, and using it ends every other", async (t) => {
  const { issue, setUp } = await emptyServer(t);
  const [earlier, later] = [await issue(), await issue()];
  assert.equal((await setUp({ code: earlier })).status, 201);
  for (const code of [earlier, later])
    assert.deepEqual(outcomeOf(await setUp({ code, email: 'b@example.com' })), [409, 'already_set_up']);
  assert.equal(await issue(), null);
});

test('of two set-ups at the same moment, one wins', async (t) => {
  const { server, issue, setUp } = await emptyServer(t);
  const codes = [await issue(), await issue()];
  const replies = await Promise.all(
    codes.map((code, index) => setUp({ code, email: `${index}@example.com` })),
  );
  assert.deepEqual(sortedStatuses(replies), [201, 409]);
  assert.equal((await server.db.selectFrom('stores').select('id').execute()).length, 1);
});
