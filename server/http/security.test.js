import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MAX_BODY_BYTES } from '#core/limits';
import { outcomeOf, postAuth } from '../testing/accounts.js';
import { startTestServer } from '../testing/server.js';

const [PROXY, PHONE, LOOPBACK] = ['192.0.2.1', '198.51.100.7', '127.0.0.1'];
const [SERVED, REFUSED] = ['unauthorized', 'https_required'];

const forwarded = (protocol) => ({ 'x-forwarded-for': PHONE, 'x-forwarded-proto': protocol });

const start = async (t, options) => {
  const server = await startTestServer(options);
  t.after(server.close);
  const answerTo = async (remoteAddress, headers, url = '/api/v1/me') =>
    (await server.app.inject({ url, remoteAddress, headers })).json().code;
  return { server, answerTo };
};

test('plain HTTP is served to this machine only, whatever the headers claim', async (t) => {
  const { answerTo } = await start(t);
  assert.equal(await answerTo(LOOPBACK), SERVED);
  assert.equal(await answerTo('::1'), SERVED);
  assert.equal(await answerTo(PHONE), REFUSED);
  assert.equal(await answerTo(PHONE, {}, '/setup'), REFUSED);
  assert.equal(await answerTo(PHONE, { 'x-forwarded-proto': 'https', 'x-forwarded-for': LOOPBACK }), REFUSED);
  assert.equal(await answerTo(LOOPBACK, forwarded('http')), REFUSED);
});

test('a trusted proxy is believed about HTTPS, and nobody else is', async (t) => {
  const { answerTo } = await start(t, { trustProxy: PROXY });
  assert.equal(await answerTo(PROXY, forwarded('https')), SERVED);
  assert.equal(await answerTo(PROXY, forwarded('http')), REFUSED);
  assert.equal(await answerTo(PROXY), REFUSED);
  assert.equal(await answerTo(PHONE, forwarded('https')), REFUSED);
  assert.equal(await answerTo(PROXY, {}, '/api/v1/health'), undefined);
});

test('the demo store answers plain HTTP on a network', async (t) => {
  const { answerTo } = await start(t, { demo: true });
  assert.equal(await answerTo(PHONE), SERVED);
});

test('a body that is too large, or is not JSON, is refused by name', async (t) => {
  const { server } = await start(t);
  const oversized = await postAuth(server, 'sign-in', { email: 'x'.repeat(MAX_BODY_BYTES) });
  assert.deepEqual(outcomeOf(oversized), [413, 'too_large']);
  assert.match(oversized.body.message, /The limit is 512 KB/);
  for (const [type, payload] of [
    ['application/json', '{"email":'],
    ['text/xml', '<a/>'],
    ['application/json', '[]'],
  ]) {
    const request = {
      method: 'POST',
      url: '/api/v1/auth/sign-in',
      headers: { 'content-type': type },
      payload,
    };
    assert.equal((await server.app.inject(request)).json().code, 'invalid', payload);
  }
});
