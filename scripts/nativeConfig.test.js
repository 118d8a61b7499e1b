import assert from 'node:assert/strict';
import { test } from 'node:test';
import { appDir } from './paths.js';
import { runTool } from './run.js';

test('the native projects ask only for what the app uses, and keep its data off backups and plain HTTP', async () => {
  const output = await runTool('expo', ['config', '--type', 'introspect', '--json'], {
    cwd: appDir,
    quiet: true,
  });
  const { android, ios } = JSON.parse(output.match(/^\{.*\}$/m)[0])._internal.modResults;

  const { manifest } = android.manifest;
  const granted = manifest['uses-permission'].filter(({ $ }) => $['tools:node'] !== 'remove');
  assert.deepEqual(granted.map(({ $ }) => $['android:name']).sort(), [
    'android.permission.CAMERA',
    'android.permission.INTERNET',
    'android.permission.VIBRATE',
  ]);
  assert.equal(manifest.application[0].$['android:allowBackup'], 'false');

  assert.deepEqual(
    Object.keys(ios.infoPlist)
      .filter((key) => key.endsWith('UsageDescription'))
      .sort(),
    ['NSCameraUsageDescription', 'NSLocalNetworkUsageDescription', 'NSPhotoLibraryUsageDescription'],
  );
  assert.equal(ios.infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads, false);
});
