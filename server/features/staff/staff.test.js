import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { bringIn, outcomeOf, readMe, signIn, sortedStatuses } from '#server/testing/accounts.js';
import { startTestServer, TEST_TODAY } from '#server/testing/server.js';

const server = await startTestServer();
after(server.close);

test('the staff list shows deletion requests and which actions apply', async () => {
  const manager = await server.openStore();
  const [leaving, gone, working] = [
    await manager.hire('Lee'),
    await manager.hire('Bo'),
    await manager.hire('Wu'),
  ];
  await leaving.call('POST', '/me/deletion-request');
  await manager.patch(`/staff/${gone.id}`, { active: false });
  await working.pay(await manager.addCustomer(), 2000);

  const columns = [
    'displayName',
    'active',
    'deletionDueDate',
    'isLastManager',
    'canChange',
    'canRemove',
    'canErase',
  ];
  const { items } = await manager.get('/staff');
  assert.deepEqual(
    items.map((person) => columns.map((column) => person[column])),
    [
      ['Alex Rivera', true, null, true, false, false, false],
      ['Lee', true, '2027-03-25', false, true, true, true],
      ['Wu', true, null, false, true, false, false],
      ['Bo', false, null, false, true, true, true],
    ],
  );
  assert.doesNotMatch(JSON.stringify(items), /argon2/);
});

test('a change of role applies to the next request, and each real change is audited by id', async () => {
  const manager = await server.openStore();
  const staff = await manager.hire('Sam Lee');
  const change = (changes) => manager.patch(`/staff/${staff.id}`, changes);
  await change({ role: 'manager' });
  assert.equal((await staff.attempt.get('/staff')).status, 200);
  await change({ role: 'staff', active: true });
  assert.equal((await staff.attempt.get('/staff')).status, 403);
  for (const changes of [{}, { active: false }, { active: false }, { active: true }]) await change(changes);

  const events = (await manager.get('/audit')).items.reverse();
  assert.deepEqual(
    events.map(({ action, actorId, staffId, details }) => [action, actorId, staffId, details]),
    [
      ['staff_joined', staff.id, staff.id, { role: 'staff', invitedBy: manager.id }],
      ['role_changed', manager.id, staff.id, { from: 'staff', to: 'manager' }],
      ['role_changed', manager.id, staff.id, { from: 'manager', to: 'staff' }],
      ['staff_deactivated', manager.id, staff.id, {}],
      ['staff_reactivated', manager.id, staff.id, {}],
    ],
  );
});

test('the last active manager cannot be demoted, deactivated or removed', async () => {
  const manager = await server.openStore();
  const deputy = await manager.hire('Dee Puty', 'manager');
  await manager.patch(`/staff/${deputy.id}`, { active: false });
  const self = `/staff/${manager.id}`;
  for (const changes of [{ role: 'staff' }, { active: false }])
    assert.deepEqual(outcomeOf(await manager.attempt.patch(self, changes)), [409, 'last_manager']);
  assert.deepEqual(outcomeOf(await manager.attempt.delete(self)), [409, 'last_manager']);

  await manager.patch(`/staff/${deputy.id}`, { active: true });
  assert.equal((await manager.patch(self, { role: 'staff' })).role, 'staff');
});

test('two managers who demote each other, or themselves, at the same moment leave one', async () => {
  const first = await server.openStore();
  const pair = [first, await first.hire('Dee Puty', 'manager')];
  for (const [targets, refusal] of [
    [pair.toReversed(), 403],
    [pair, 409],
  ]) {
    for (let round = 0; round < 5; round += 1) {
      const replies = await Promise.all(
        pair.map((actor, index) => actor.attempt.patch(`/staff/${targets[index].id}`, { role: 'staff' })),
      );
      assert.deepEqual(sortedStatuses(replies), [200, refusal]);
      const demotedId = replies.find(({ status }) => status === 200).body.id;
      await pair.find(({ id }) => id !== demotedId).patch(`/staff/${demotedId}`, { role: 'manager' });
    }
  }
});

test('a removed person signs in to no store, and needs a new invitation to come back', async () => {
  const manager = await server.openStore();
  const staff = await manager.hire('Sam Lee');
  const spare = await manager.attempt.post('/invites', { email: staff.email, role: 'manager' });
  assert.deepEqual(outcomeOf(spare), [409, 'already_member']);
  assert.equal((await manager.attempt.delete(`/staff/${staff.id}`)).status, 204);

  assert.equal((await staff.attempt.get('/home')).status, 403);
  const { storeId, role, stores } = (await signIn(server, staff)).body.user;
  assert.deepEqual([storeId, role, stores], [null, null, []]);

  assert.equal((await (await bringIn(server, manager, staff)).attempt.get('/home')).status, 200);
});

test('removing a deactivated person does not revive their sessions', async () => {
  const manager = await server.openStore();
  const staff = await manager.hire('Sam Lee');
  await manager.patch(`/staff/${staff.id}`, { active: false });
  await manager.delete(`/staff/${staff.id}`);
  assert.equal((await readMe(server, staff.session)).status, 401);
});

test('a person with any record in the store cannot be removed', async () => {
  const manager = await server.openStore();
  const customer = await manager.addCustomer();
  const records = [
    (person) => person.pay(customer, 2000),
    (person) => person.addCustomer('Lou Reed'),
    (person) => person.put(`/days/${TEST_TODAY}/shift-report`, { startCents: 100 }),
    (person) => person.issueVoucher(5000),
  ];
  for (const makeRecord of records) {
    const person = await manager.hire('Dee Puty', 'manager');
    await makeRecord(person);
    assert.deepEqual(outcomeOf(await manager.attempt.delete(`/staff/${person.id}`)), [409, 'has_records']);
  }
});
