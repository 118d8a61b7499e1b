import assert from 'node:assert/strict';
import { once } from 'node:events';
import { after, test } from 'node:test';
import { SMTPServer } from 'smtp-server';
import { formatCode } from '#core/codes';
import { DAY_MS } from '#core/dates';
import { mailTo, outcomeOf, postAuth, signIn, sortedStatuses } from '#server/testing/accounts.js';
import { emailFor, TEST_PASSWORD } from '#server/testing/client.js';
import { startTestServer } from '#server/testing/server.js';
import { assertFields, assertRefused } from '#server/testing/store.js';

const server = await startTestServer({ publicUrl: 'https://staff.example.com' });
after(server.close);
const manager = await server.openStore();

const invite = (issuer = manager, { email = emailFor('Sam'), role = 'staff' } = {}) =>
  issuer.post('/invites', { email, role });
const accept = ({ code }, form) =>
  postAuth(server, 'accept-invite', { code, displayName: 'Sam Lee', password: TEST_PASSWORD, ...form });
const lookUp = ({ code }) => postAuth(server, 'lookup-invite', { code });

test('an invitation is mailed and shown, and makes one account with its e-mail and role', async () => {
  const invitation = await invite(manager, { email: 'Sam.Lee@Example.com', role: 'manager' });
  assert.equal(invitation.link, `https://staff.example.com/invite?code=${invitation.code}`);
  assert.equal(invitation.expiresAtLabel, 'Mar 11, 1:00 PM');
  assert.ok(mailTo(server, invitation)[0].includes(invitation.link));

  const asTyped = { code: formatCode(invitation.code).toLowerCase() };
  assert.deepEqual((await lookUp(asTyped)).body, {
    storeId: manager.storeId,
    storeName: 'Maple Street',
    email: 'sam.lee@example.com',
    role: 'manager',
    hasAccount: false,
  });
  const { status, body } = await accept(asTyped, { email: 'other@example.com', role: 'staff' });
  assert.deepEqual([status, body.user.email, body.user.role], [201, 'sam.lee@example.com', 'manager']);
  assert.deepEqual(outcomeOf(await accept(invitation)), [400, 'invalid']);
});

test('a new account needs a name and a long enough password, and a refusal keeps the code', async () => {
  const invitation = await invite();
  assert.deepEqual((await accept(invitation, { displayName: ' ', password: 'short' })).body.fields, {
    displayName: 'Enter a name',
    password: 'Use at least 8 characters',
  });
  assert.equal((await accept(invitation)).status, 201);
});

test('one code accepted twice at the same moment works once', async () => {
  const invitation = await invite();
  const [first, second] = sortedStatuses(await Promise.all([accept(invitation), accept(invitation)]));
  assert.deepEqual([first, second], [201, 400]);
});

test("an e-mail that has an account needs that account's password, and keeps its name", async () => {
  const outsider = await server.openStore({ storeName: 'Oak Avenue', displayName: 'Jo Park' });
  const invitation = await invite(manager, outsider);
  assert.equal((await lookUp(invitation)).body.hasAccount, true);
  assert.equal((await accept(invitation, { password: 'a takeover attempt' })).status, 401);
  assert.equal((await signIn(server, outsider, 'a takeover attempt')).status, 401);

  const { user } = (await accept(invitation)).body;
  assert.deepEqual([user.id, user.displayName], [outsider.id, 'Jo Park']);
  assert.deepEqual(
    user.stores.map(({ name, role }) => `${name}: ${role}`),
    ['Oak Avenue: manager', 'Maple Street: staff'],
  );
});

test("an invitation is no way round the limit on guessing an account's password", async () => {
  const outsider = await server.openStore();
  const invitation = await invite(manager, outsider);
  const guesses = await Promise.all(
    Array.from({ length: 11 }, () => accept(invitation, { password: 'guess' })),
  );
  assert.deepEqual(sortedStatuses(guesses), [...Array(10).fill(401), 429]);
});

test('someone who belongs to the store, active or not, cannot be invited, and stays as they are', async () => {
  const staff = await manager.hire('Sam Lee');
  for (const isActive of [true, false]) {
    await manager.patch(`/staff/${staff.id}`, { active: isActive });
    const promotion = manager.attempt.post('/invites', { email: staff.email.toUpperCase(), role: 'manager' });
    const expected = { role: 'staff', active: isActive };
    assertFields(await assertRefused(promotion, 409, 'already_member'), { staffId: staff.id, ...expected });
    assertFields(
      (await manager.get('/staff')).items.find(({ id }) => id === staff.id),
      expected,
    );
  }
});

test("inviting an e-mail again ends its earlier invitation, but not another store's", async () => {
  const email = emailFor('Sam');
  const elsewhere = await invite(await server.openStore(), { email });
  const mistake = await invite(manager, { email, role: 'manager' });
  const corrected = await invite(manager, { email, role: 'staff' });
  assert.deepEqual(outcomeOf(await accept(mistake)), [400, 'invalid']);
  assert.equal((await accept(corrected)).body.user.role, 'staff');
  assert.equal((await lookUp(elsewhere)).status, 200);
});

test('a pasted link, or the whole mail, works as the code', async () => {
  const invitation = await invite();
  for (const code of [` ${invitation.link}. `, `${invitation.link}&utm=chat`, mailTo(server, invitation)[0]])
    assert.equal((await lookUp({ code })).status, 200, code);
});

test('the code comes while the mail server has yet to take the letter', async (t) => {
  let takeLetter;
  const reached = new Promise((resolve) => (takeLetter = resolve));
  const smtp = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onData: (stream, _session, done) => stream.resume().on('end', () => takeLetter(done)),
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  const smtpUrl = `smtp://127.0.0.1:${smtp.server.address().port}`;
  const mailing = await startTestServer({ smtpUrl, mailFrom: 'store@example.com' });
  t.after(() => mailing.close().then(() => smtp.close()));

  const { code, mailed, mailPending } = await invite(await mailing.openStore());
  assert.deepEqual([code.length, mailed, mailPending], [16, false, true]);
  (await reached)();
});

test('managers list open invitations without their codes, and revoke them', async () => {
  const own = await server.openStore();
  const [revoked, kept] = [await invite(own), await invite(own)];
  assert.equal((await manager.attempt.delete(`/invites/${revoked.id}`)).status, 404);
  assert.equal((await own.attempt.delete(`/invites/${revoked.id}`)).status, 204);

  const { code, link, mailed, ...listed } = kept;
  assert.deepEqual((await own.get('/invites')).items, [{ ...listed, issuedByName: 'Alex Rivera' }]);
  assert.equal((await accept(revoked)).status, 400);
});

for (const change of [{ role: 'staff' }, { active: false }]) {
  test(`an invitation lapses for good when its issuer gets ${JSON.stringify(change)}`, async () => {
    const deputy = await manager.hire('Dee Puty', 'manager');
    const [theirs, mine] = [await invite(deputy), await invite(manager)];
    assert.equal((await manager.patch(`/staff/${deputy.id}`, {})).openInvitationCount, 1);
    await manager.patch(`/staff/${deputy.id}`, change);
    await manager.patch(`/staff/${deputy.id}`, { role: 'manager', active: true });
    assert.equal((await accept(theirs)).status, 400);
    assert.equal((await lookUp(mine)).status, 200);
  });
}

test('an invitation lasts 7 days', async () => {
  const invitation = await invite();
  server.clock.advance(7 * DAY_MS - 1);
  assert.equal((await lookUp(invitation)).status, 200);
  server.clock.advance(1);
  assert.equal((await accept(invitation)).status, 400);
  assert.deepEqual((await manager.get('/invites')).items, []);
});
