import assert from 'node:assert/strict';
import { once } from 'node:events';
import http from 'node:http';
import https from 'node:https';
import { json } from 'node:stream/consumers';
import { test } from 'node:test';
import { mailTo, outcomeOf } from '../testing/accounts.js';
import { makeCertificate, needsOpensslAndLinux } from '../testing/certificate.js';
import { TEST_PASSWORD } from '../testing/client.js';
import { setUpCommands } from '../testing/commands.js';

const [GUESSER, COLLEAGUE] = ['127.0.0.2', '127.0.0.3'];

/** A proxy that forwards as docs/running.md asks. Gives a function that posts through it from an address. */
const startProxy = async (t, serverUrl, certificate) => {
  const [scheme, transport] = certificate ? ['https', https] : ['http', http];
  const proxy = transport.createServer({ ...certificate }, (request, response) => {
    const { method, url, headers, socket } = request;
    const hops = [headers['x-forwarded-for'], socket.remoteAddress].filter(Boolean).join(', ');
    const forwarded = { ...headers, 'x-forwarded-for': hops, 'x-forwarded-proto': scheme };
    request.pipe(
      http.request(`${serverUrl}${url}`, { method, headers: forwarded }, (reply) =>
        reply.pipe(response.writeHead(reply.statusCode, reply.headers)),
      ),
    );
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  t.after(() => proxy.close().closeAllConnections());

  return async (localAddress, action, body, headers) => {
    const request = transport.request(`${scheme}://127.0.0.1:${proxy.address().port}/api/v1/auth/${action}`, {
      method: 'POST',
      ca: certificate?.cert,
      localAddress,
      headers: { 'content-type': 'application/json', ...headers },
    });
    const [reply] = await once(request.end(JSON.stringify(body)), 'response');
    return { status: reply.statusCode, body: await json(reply) };
  };
};

test(
  'behind a proxy: only HTTPS is served, links are public, and limits count each phone',
  needsOpensslAndLinux,
  async (t) => {
    const bench = await setUpCommands(t);
    const server = await bench.serve(
      '--trust-proxy',
      '127.0.0.1',
      '--public-url',
      'https://staff.example.com',
    );
    assert.match(server.output(), /https:\/\/staff\.example\.com\/setup\?code=/);
    const manager = await server.openStore();
    const secure = await startProxy(t, server.url, makeCertificate(t));
    const plain = await startProxy(t, server.url);

    const signIn = { email: manager.email, password: TEST_PASSWORD };
    assert.equal((await secure(COLLEAGUE, 'sign-in', signIn)).status, 200);
    assert.deepEqual(outcomeOf(await plain(COLLEAGUE, 'sign-in', signIn)), [400, 'https_required']);

    await secure(COLLEAGUE, 'forgot-password', { email: manager.email });
    assert.match(mailTo(bench.location, manager)[0], /https:\/\/staff\.example\.com\/reset-password\?code=/);

    const guess = { code: '0000000000000000' };
    await Promise.all(Array.from({ length: 30 }, () => secure(GUESSER, 'lookup-invite', guess)));
    assert.equal((await secure(GUESSER, 'lookup-invite', guess)).status, 429);
    assert.equal(
      (await secure(GUESSER, 'lookup-invite', guess, { 'x-forwarded-for': COLLEAGUE })).status,
      429,
    );
    assert.equal((await secure(COLLEAGUE, 'lookup-invite', guess)).status, 400);
  },
);
