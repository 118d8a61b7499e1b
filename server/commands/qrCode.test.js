import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setUpCommands } from '../testing/commands.js';
import { codeIn } from '../testing/process.js';
import { scanOutput } from '../testing/qrCode.js';

const PUBLIC_URL = 'https://staff.example.com';

const printedBy = async (t, ...args) => (await (await setUpCommands(t)).serve(...args)).output();

test('the set-up link is also a QR code, unless no phone could open it', async (t) => {
  const [reachable, local] = await Promise.all([printedBy(t, '--public-url', PUBLIC_URL), printedBy(t)]);
  assert.deepEqual(await scanOutput(reachable), [`${PUBLIC_URL}/setup?code=${codeIn(reachable)}`]);
  assert.deepEqual(await scanOutput(local), []);
});

test('the demo’s address is also a QR code', async (t) => {
  assert.deepEqual(await scanOutput(await printedBy(t, '--demo', '--public-url', PUBLIC_URL)), [PUBLIC_URL]);
});
