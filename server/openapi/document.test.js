import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { buildOpenApi, OPENAPI_FILE } from './document.js';

test('docs/openapi.json is what the routes and schemas give (else: npm run openapi)', async () => {
  const document = await buildOpenApi();
  assert.deepEqual(JSON.parse(readFileSync(OPENAPI_FILE)), JSON.parse(document));

  const { components } = JSON.parse(document);
  for (const [reference, kind, name] of document.matchAll(/"\$ref":"#\/\w+\/(\w+)\/?(\w*)"/g)) {
    assert.ok(components[kind]?.[name], reference);
  }
});
