import assert from 'node:assert/strict';
import { EventEmitter, once } from 'node:events';
import { request } from 'node:http';
import { text } from 'node:stream/consumers';
import { after, test } from 'node:test';
import { SMTPServer } from 'smtp-server';
import { MINUTE_MS } from '#core/dates';
import { mailTo, outcomeOf, postAuth, readMe, signIn, sortedStatuses } from '#server/testing/accounts.js';
import { TEST_PASSWORD } from '#server/testing/client.js';
import { codeIn } from '#server/testing/process.js';
import { startTestServer } from '#server/testing/server.js';

const NEW_PASSWORD = 'a much better one';
const publicUrl = 'https://staff.example.com';

const server = await startTestServer({ publicUrl });
after(server.close);

const forgot = ({ email }, on = server) => postAuth(on, 'forgot-password', { email });
const reset = (code, password = NEW_PASSWORD, on = server) =>
  postAuth(on, 'reset-password', { code, password });

const codeMailedTo = async (person) => {
  server.clock.advance(1);
  await forgot(person);
  return codeIn(mailTo(server, person).at(-1));
};

const startWithSmtp = async (t, smtpOptions) => {
  const inbox = new EventEmitter();
  const smtp = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    allowInsecureAuth: true,
    disableReverseLookup: true,
    onAuth: ({ username, password }, _session, done) =>
      password === 'p@ss' ? done(null, { user: username }) : done(new Error('Wrong password')),
    onData: async (stream, { envelope }, done) => {
      inbox.emit('letter', { to: envelope.rcptTo.map(({ address }) => address), raw: await text(stream) });
      done();
    },
    ...smtpOptions,
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  const smtpUrl = `smtp://owner:p%40ss@127.0.0.1:${smtp.server.address().port}`;
  const mailing = await startTestServer({ publicUrl, smtpUrl, mailFrom: 'Store <store@example.com>' });
  t.after(() => mailing.close().then(() => smtp.close()));
  return { mailing, nextLetter: () => once(inbox, 'letter') };
};

test('a forgotten password is reset with the link from a real SMTP server', async (t) => {
  const { mailing, nextLetter } = await startWithSmtp(t);
  const manager = await mailing.openStore();
  const [[letter], reply] = await Promise.all([nextLetter(), forgot(manager, mailing)]);
  assert.deepEqual(letter.to, [manager.email]);
  assert.match(letter.raw, /^From: Store <store@example.com>\r$/m);
  const [, code] = /^https:\/\/staff\.example\.com\/reset-password\?code=(\w+)\r$/m.exec(letter.raw);
  assert.ok(!JSON.stringify(reply.body).includes(code));
  assert.deepEqual(mailTo(mailing, manager), []);

  assert.equal((await reset(code, NEW_PASSWORD, mailing)).status, 204);
  assert.equal((await signIn(mailing, manager, NEW_PASSWORD)).status, 200);
  assert.equal((await signIn(mailing, manager)).status, 401);
  assert.equal((await readMe(mailing, manager.session)).status, 401);
});

test("an invitation is mailed, and a store's name stays out of the other headers", async (t) => {
  const { mailing, nextLetter } = await startWithSmtp(t);
  const manager = await mailing.openStore({ storeName: 'Maple\r\nBcc: spy@example.com' });
  const invitee = { email: 'sam@example.com', role: 'staff' };
  const [[letter], invitation] = await Promise.all([nextLetter(), manager.post('/invites', invitee)]);
  assert.equal(invitation.mailed, true);
  assert.deepEqual(letter.to, ['sam@example.com']);
  assert.doesNotMatch(letter.raw.split('\r\n\r\n')[0], /^Bcc:/m);
  assert.ok(letter.raw.includes(invitation.code));
});

test('a mail server that refuses loses no invitation and gives no account away', async (t) => {
  const { mailing } = await startWithSmtp(t, { onRcptTo: (_to, _session, done) => done(new Error('Full')) });
  const manager = await mailing.openStore();
  const { mailed, code } = await manager.post('/invites', { email: 'sam@example.com', role: 'staff' });
  assert.equal(mailed, false);
  assert.equal((await postAuth(mailing, 'lookup-invite', { code })).status, 200);
  assert.equal((await forgot(manager, mailing)).status, 202);
});

test('known and unknown e-mails get the same answers, the limit included', async () => {
  const manager = await server.openStore();
  const answersFor = async (person) => {
    const answers = [];
    while (answers.length < 6)
      answers.push(await forgot(person).then(({ status, body }) => ({ status, body })));
    return answers;
  };
  const known = await answersFor(manager);
  assert.deepEqual(sortedStatuses(known), [202, 202, 202, 202, 202, 429]);
  assert.deepEqual(await answersFor({ email: 'nobody@example.com' }), known);
  assert.equal(mailTo(server, manager).length, 5);
  assert.equal(mailTo(server, { email: 'nobody@example.com' }).length, 0);
  assert.equal((await signIn(server, manager)).status, 200);
});

test("a link never takes its address from the request's headers", async (t) => {
  const unnamed = await startTestServer({ trustProxy: 'loopback' });
  t.after(unnamed.close);
  const manager = await unnamed.openStore();
  const headers = {
    host: 'forged.example',
    'x-forwarded-host': 'forged.example',
    'content-type': 'application/json',
  };
  const sent = request(`${unnamed.url}/api/v1/auth/forgot-password`, { method: 'POST', headers });
  const [response] = await once(sent.end(JSON.stringify({ email: manager.email })), 'response');
  assert.equal(response.resume().statusCode, 202);
  const [letter] = mailTo(unnamed, manager);
  assert.match(letter, /your reset code is:\n\w{16}\n/);
  assert.doesNotMatch(letter, /forged|http/);
});

test('a reset code lasts an hour, survives a newer request, and dies with any reset', async () => {
  const manager = await server.openStore();
  const expired = await codeMailedTo(manager);
  server.clock.advance(60 * MINUTE_MS);
  assert.deepEqual(outcomeOf(await reset(expired)), [400, 'invalid']);

  const [older, newer] = [await codeMailedTo(manager), await codeMailedTo(manager)];
  assert.deepEqual((await reset(older, 'short')).body.fields, { password: 'Use at least 8 characters' });
  assert.deepEqual(sortedStatuses(await Promise.all([reset(older), reset(older)])), [204, 400]);
  assert.equal((await reset(newer)).status, 400);
});

test('a reset lifts the wait that wrong passwords caused', async () => {
  const manager = await server.openStore();
  await Promise.all(Array.from({ length: 10 }, () => signIn(server, manager, 'I forgot it')));
  await reset(await codeMailedTo(manager));
  assert.equal((await signIn(server, manager, NEW_PASSWORD)).status, 200);
});

test('guessing codes is slowed after 30 in a minute', async () => {
  server.clock.advance(MINUTE_MS);
  const guesses = await Promise.all(Array.from({ length: 32 }, (_, index) => reset(`GUESS${index}`)));
  assert.deepEqual(sortedStatuses(guesses), [...Array(30).fill(400), 429, 429]);
  server.clock.advance(MINUTE_MS);
});

test('changing a password needs the current one and ends the other sessions', async () => {
  const manager = await server.openStore();
  const { body: otherPhone } = await signIn(server, manager);
  const unusedCode = await codeMailedTo(manager);
  const change = (currentPassword) =>
    manager.call('POST', '/me/password', { currentPassword, password: 'cafe\u0301 au lait' });

  assert.deepEqual((await change('a slip')).body.fields, {
    currentPassword: 'This is not your current password',
  });
  assert.equal((await change(TEST_PASSWORD)).status, 204);
  assert.equal((await readMe(server, manager.session)).status, 200);
  assert.equal((await readMe(server, otherPhone)).status, 401);
  assert.equal((await reset(unusedCode)).status, 400);
  assert.equal((await signIn(server, manager, 'caf\u00e9 au lait')).status, 200);
});

test('a password change that is repeated after a lost reply succeeds again', async () => {
  const manager = await server.openStore();
  const change = () =>
    manager.call('POST', '/me/password', { currentPassword: TEST_PASSWORD, password: NEW_PASSWORD });
  assert.deepEqual([(await change()).status, (await change()).status], [204, 204]);
  assert.equal((await signIn(server, manager, NEW_PASSWORD)).status, 200);
});

test('without a mail server, Forgot password says to ask a manager', async () => {
  assert.deepEqual((await postAuth(server, 'forgot-password', { email: 'anyone@example.com' })).body, {
    message: 'This server sends no mail. Ask your manager for a reset code',
  });
  assert.equal((await server.call('GET', '/auth/setup')).body.sendsMail, false);
});
