import assert from 'node:assert/strict';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { test } from 'node:test';
import { neededInstall } from './dependencies.js';

test('an install is asked for only when a locked package is missing or at another version', (t) => {
  const dir = fs.mkdtempSync(path.join(os.tmpdir(), 'install-'));
  t.after(() => fs.rmSync(dir, { recursive: true }));
  const writeLock = (file, packages) => fs.writeFileSync(path.join(dir, file), JSON.stringify({ packages }));
  const zod = (version) => ({ 'node_modules/zod': { version } });

  writeLock('package-lock.json', {
    '': { version: '1.0.0' },
    'node_modules/fsevents': { version: '2.3.3', optional: true },
    'app/node_modules/ajv': { version: '8.21.0', extraneous: true },
    ...zod('4.7.3'),
  });
  assert.deepEqual(neededInstall(dir), ['ci']);

  fs.mkdirSync(path.join(dir, 'node_modules/zod'), { recursive: true });
  assert.deepEqual(neededInstall(dir), ['ci']);

  writeLock('node_modules/.package-lock.json', zod('4.7.2'));
  assert.deepEqual(neededInstall(dir), ['install', '--no-save']);

  writeLock('node_modules/.package-lock.json', zod('4.7.3'));
  assert.equal(neededInstall(dir), null);

  fs.rmdirSync(path.join(dir, 'node_modules/zod'));
  assert.deepEqual(neededInstall(dir), ['install', '--no-save']);
});
