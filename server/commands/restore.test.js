import assert from 'node:assert/strict';
import { join } from 'node:path';
import { test } from 'node:test';
import { writeBackup } from '../features/backups/backup.js';
import { postAuth, signIn } from '../testing/accounts.js';
import { createMember, TEST_PASSWORD } from '../testing/client.js';
import { codeIn, runCommand } from '../testing/process.js';
import { startTestServer } from '../testing/server.js';
import { assertRefused } from '../testing/store.js';

const NEW_PASSWORD = 'a brand new password';

const openServer = async (t) => {
  // The command runs on the real clock.
  const server = await startTestServer({ now: new Date() });
  t.after(server.close);
  return {
    server,
    backUp: async (name = 'copy') => {
      const file = join(server.dataDir, name);
      await writeBackup(server, file);
      return file;
    },
    restore: async (file, ...flags) => {
      await server.stop();
      const { exitCode, output } = await runCommand(server, ['restore', file, '--force', ...flags]);
      await server.start();
      assert.equal(exitCode, 0, output);
      return output;
    },
  };
};

const changePassword = (person) =>
  person.call('POST', '/me/password', { currentPassword: TEST_PASSWORD, password: NEW_PASSWORD });

const accept = (server, output) =>
  postAuth(server, 'accept-invite', { code: codeIn(output), displayName: 'Dee', password: TEST_PASSWORD });

test('deactivations, removals, demotions and new passwords outlast a restore, and are printed', async (t) => {
  const { server, backUp, restore } = await openServer(t);
  const manager = await server.openStore();
  const [ann, bo, cy] = [await manager.hire('Ann'), await manager.hire('Bo'), await manager.hire('Cy')];
  const dee = await manager.hire('Dee', 'manager');
  const file = await backUp();
  await manager.patch(`/staff/${ann.id}`, { active: false });
  await manager.delete(`/staff/${bo.id}`);
  await changePassword(cy);
  await manager.patch(`/staff/${dee.id}`, { role: 'staff' });

  for (const round of ['first', 'second']) {
    const output = await restore(file);
    for (const line of [
      `Ann <${ann.email}> stays deactivated in Maple Street`,
      `Bo <${bo.email}> stays removed from Maple Street`,
      `Cy <${cy.email}> keeps their latest password`,
      `Dee <${dee.email}> stays demoted to staff in Maple Street`,
    ])
      assert.ok(output.includes(line), `${round}: ${output}`);
    assert.equal((await signIn(server, ann)).status, 401);
    assert.deepEqual((await signIn(server, bo)).body.user.stores, []);
    assert.equal((await signIn(server, cy)).status, 401);
    assert.equal((await signIn(server, cy, NEW_PASSWORD)).status, 200);
    assert.equal((await signIn(server, dee)).body.user.role, 'staff');
    assert.equal((await manager.get('/home')).staffReviewDue, undefined);
  }
});

test('Profile still tells of reset codes issued since the backup, once each', async (t) => {
  const { server, backUp, restore } = await openServer(t);
  const manager = await server.openStore();
  const [ann, bo, cy] = [await manager.hire('Ann'), await manager.hire('Bo'), await manager.hire('Cy')];
  await manager.post(`/staff/${ann.id}/reset-code`);
  const file = await backUp();
  await manager.post(`/staff/${bo.id}/reset-code`);
  await (await manager.hire('Dee', 'manager')).post(`/staff/${cy.id}/reset-code`);
  await manager.post(`/staff/${(await manager.hire('Eve')).id}/reset-code`);

  await restore(file);
  await restore(file);
  const issuers = [];
  for (const person of [ann, bo, cy])
    issuers.push((await signIn(server, person)).body.user.resetCodesIssued.map((code) => code.issuedByName));
  assert.deepEqual(issuers, [['Alex Rivera'], ['Alex Rivera'], [null]]);
  const { items } = await manager.get('/audit');
  assert.equal(items.filter(({ action }) => action === 'reset_code_issued').length, 3);
});

test('a voucher paid or voided since the backup is void, even with --nothing-paid-since', async (t) => {
  const { server, backUp, restore } = await openServer(t);
  const manager = await server.openStore();
  const [paid, voided, unspent] = [
    await manager.issueVoucher(100),
    await manager.issueVoucher(200),
    await manager.issueVoucher(300),
  ];
  const file = await backUp();
  await manager.pay(await manager.addCustomer(), undefined, { type: 'voucher', voucherCode: paid.code });
  await manager.post(`/vouchers/${voided.id}/void`);

  const output = await restore(file, '--nothing-paid-since');
  assert.match(output, new RegExp(`paid or voided since the backup:\n  ${paid.code} .*\n  ${voided.code} `));
  const lookUp = ({ code }) => manager.attempt.post('/vouchers/lookup', { code });
  for (const voucher of [paid, voided]) await assertRefused(lookUp(voucher), 409, 'voucher_invalid');
  assert.equal((await lookUp(unspent)).status, 200);
});

for (const isInBackup of [false, true]) {
  test(`a store left without a manager gets an invitation for one who ${isInBackup ? 'was promoted' : 'joined'} since`, async (t) => {
    const { server, backUp, restore } = await openServer(t);
    const founder = await server.openStore();
    const early = isInBackup && (await founder.hire('Dee'));
    const file = await backUp();
    const dee = early || (await founder.hire('Dee'));
    await founder.patch(`/staff/${dee.id}`, { role: 'manager' });
    await dee.patch(`/staff/${founder.id}`, { active: false });

    const output = await restore(file, '--public-url', 'https://staff.example.com');
    assert.ok(output.includes(`${dee.email}  https://staff.example.com/invite?code=`), output);
    assert.equal((await signIn(server, founder)).status, 401);
    const { user } = (await accept(server, output)).body;
    assert.deepEqual([user.email, user.storeId, user.role], [dee.email, founder.storeId, 'manager']);
  });
}

test('with the database gone, it lists who has access, and Home asks managers until one has checked', async (t) => {
  const [lost, { server, restore }] = [await openServer(t), await openServer(t)];
  const founder = await lost.server.openStore();
  const [working, gone] = [await founder.hire('Sam'), await founder.hire('Bo')];
  await founder.patch(`/staff/${gone.id}`, { active: false });
  const file = await lost.backUp();

  const output = await restore(file);
  assert.deepEqual(output.match(/^ {2}(Manager|Staff) .*/gm).sort(), [
    `  Manager  Alex Rivera <${founder.email}>`,
    `  Staff    Sam <${working.email}>`,
  ]);
  await restore(file);
  const [manager, sam] = [founder, working].map(({ session }) => createMember(server, session));
  assert.equal((await manager.get('/home')).staffReviewDue, true);
  assert.equal((await sam.get('/home')).staffReviewDue, undefined);
  await manager.post('/staff/review');
  assert.equal((await manager.get('/home')).staffReviewDue, undefined);
  assert.equal((await manager.get('/audit')).items[0].action, 'staff_reviewed');
});

test('a later backup restored over an earlier one keeps its own passwords and people', async (t) => {
  const [live, spare] = [await openServer(t), await openServer(t)];
  const manager = await live.server.openStore();
  await spare.restore(await live.backUp('monday'));
  const sam = await manager.hire('Sam');
  await changePassword(manager);

  await spare.restore(await live.backUp('tuesday'));
  assert.equal((await signIn(spare.server, manager)).status, 401);
  assert.equal((await signIn(spare.server, manager, NEW_PASSWORD)).status, 200);
  assert.equal((await signIn(spare.server, sam)).body.user.storeId, manager.storeId);
});
