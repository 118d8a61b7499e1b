import assert from 'node:assert/strict';
import { once } from 'node:events';
import { test } from 'node:test';
import { SMTPServer } from 'smtp-server';
import { makeCertificate, needsOpensslAndLinux } from '../testing/certificate.js';
import { createMailer } from './mailer.js';

// On this machine, but not by a name that the mailer would talk to in the clear.
const HOST = '127.0.0.2';
const LETTER = { to: 'sam@example.com', subject: 'Your code', text: 'ABCD' };

/** Sends one letter to a real SMTP server, and gives what that server heard and what the mailer logged. */
const sendThrough = async (t, { scheme, isTrusted = true, ...smtpOptions }) => {
  const { cert, key } = makeCertificate(t, HOST);
  const heard = [];
  const hear = (what, { secure }) => heard.push(`${what} ${secure ? 'encrypted' : 'in the clear'}`);
  const smtp = new SMTPServer({
    cert,
    key,
    secure: scheme === 'smtps',
    allowInsecureAuth: true,
    disableReverseLookup: true,
    onAuth: ({ username }, session, done) => {
      hear('password', session);
      done(null, { user: username });
    },
    onData: (stream, session, done) => {
      hear('letter', session);
      stream.resume().on('end', done);
    },
    ...smtpOptions,
  }).on('error', () => {});
  await once(smtp.listen(0, HOST), 'listening');
  t.after(() => smtp.close());

  const smtpUrl = new URL(`${scheme}://owner:secret@${HOST}:${smtp.server.address().port}`);
  if (isTrusted) smtpUrl.searchParams.set('tls.ca', cert);
  let logged = '';
  const log = { error: (...entry) => (logged += JSON.stringify(entry)) };
  const mailer = await createMailer({ smtpUrl: smtpUrl.href, mailFrom: 'store@example.com', log });
  return { mailed: await mailer.send(LETTER), heard, logged };
};

for (const scheme of ['smtp', 'smtps']) {
  test(`${scheme}:// encrypts the password and the letter`, needsOpensslAndLinux, async (t) => {
    assert.deepEqual(await sendThrough(t, { scheme }), {
      mailed: true,
      heard: ['password encrypted', 'letter encrypted'],
      logged: '',
    });
  });

  test(
    `${scheme}:// sends nothing under an unknown certificate, and logs why`,
    needsOpensslAndLinux,
    async (t) => {
      const { mailed, heard, logged } = await sendThrough(t, { scheme, isTrusted: false });
      assert.deepEqual([mailed, heard], [false, []]);
      assert.match(logged, /self-signed certificate/);
    },
  );
}

test('a mail server that offers no encryption is sent nothing', needsOpensslAndLinux, async (t) => {
  const { mailed, heard, logged } = await sendThrough(t, { scheme: 'smtp', disabledCommands: ['STARTTLS'] });
  assert.deepEqual([mailed, heard], [false, []]);
  assert.match(logged, /STARTTLS/);
});

test('a refusal that quotes the recipient is logged without them', needsOpensslAndLinux, async (t) => {
  const onRcptTo = ({ address }, _session, done) => done(new Error(`No mailbox ${address}`));
  const { logged } = await sendThrough(t, { scheme: 'smtp', onRcptTo });
  assert.match(logged, /"responseCode":550/);
  assert.doesNotMatch(logged, /sam@/);
});
