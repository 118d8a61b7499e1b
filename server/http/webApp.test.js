import assert from 'node:assert/strict';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, test } from 'node:test';
import { brotliCompressSync } from 'node:zlib';
import { writePrivateFile } from '../files.js';
import { startTestServer } from '../testing/server.js';

const PAGE = '<!doctype html><title>Store Staff</title>';
const BUNDLE = '/_expo/static/js/web/index-0123456789abcdef0123456789abcdef.js';

const webRoot = mkdtempSync(join(tmpdir(), 'store-staff-web-'));
const files = {
  'index.html': PAGE,
  [BUNDLE]: 'start()',
  [`${BUNDLE}.br`]: brotliCompressSync('start()'),
  '.fingerprint': 'x',
};
for (const [name, contents] of Object.entries(files)) await writePrivateFile(join(webRoot, name), contents);

const server = await startTestServer({ webRoot, sentryDsn: 'https://key@errors.example.com/7' });
after(() => server.close().then(() => rmSync(webRoot, { recursive: true })));

const get = (url, headers) => server.app.inject({ url, headers });

test('a deep link gets the page, which is never cached unchecked', async () => {
  for (const url of ['/', '/store-report', '/invite?code=a.b', '/customers/42/history']) {
    const { statusCode, body, headers } = await get(url);
    assert.deepEqual([statusCode, body, headers['cache-control']], [200, PAGE, 'no-cache'], url);
  }
});

test('a missing file or API route is a 404 in JSON, never the page', async () => {
  for (const url of ['/api/v1/nope', '/api/v2/me', '/_expo/static/old.js', '/assets/gone', '/favicon.png'])
    assert.deepEqual((await get(url)).json(), { code: 'not_found', message: 'Not found' }, url);
  assert.notEqual((await get('/.fingerprint')).body, 'x');
});

test('a hashed file is cached for good, and sent compressed to a browser that can read that', async () => {
  const { headers } = await get(BUNDLE, { 'accept-encoding': 'gzip, br' });
  assert.equal(headers['cache-control'], 'public, max-age=31536000, immutable');
  assert.equal(headers['content-encoding'], 'br');
  assert.match(headers['content-type'], /javascript/);
  assert.match(headers.vary, /accept-encoding/i);
  assert.equal((await get(BUNDLE)).body, 'start()');
});

test('pages and API replies carry the security headers, refusals included', async () => {
  const [page, refusal] = [(await get('/setup?code=1')).headers, (await get('/api/v1/me')).headers];
  for (const headers of [page, refusal]) {
    assert.equal(headers['strict-transport-security'], 'max-age=31536000');
    assert.equal(headers['x-content-type-options'], 'nosniff');
    assert.equal(headers['referrer-policy'], 'no-referrer');
  }
  assert.equal(refusal['cache-control'], 'no-store');
  assert.match(page['content-security-policy'], /script-src 'self' 'wasm-unsafe-eval';/);
  assert.match(
    page['content-security-policy'],
    /connect-src 'self' blob: data: https:\/\/errors.example.com;/,
  );
});
