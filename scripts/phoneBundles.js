import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { appDir } from './paths.js';
import { runTool } from './run.js';

const SENTRY_SDK_MARK = 'sentry.javascript.react-native';

// One platform is built each way, which proves both at no extra cost. The bundles are never run.
const BUILDS = [
  { platform: 'android', sentryDsn: '' },
  { platform: 'ios', sentryDsn: 'https://key@localhost/1' },
];

// React Native ships its Hermes compiler for Linux on x64 only.
const BYTECODE_FLAGS = process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];

const exportBundle = async ({ platform, sentryDsn }, outputDir) => {
  await runTool('expo', ['export', '--platform', platform, '--output-dir', outputDir, ...BYTECODE_FLAGS], {
    cwd: appDir,
    env: { EXPO_PUBLIC_SENTRY_DSN: sentryDsn },
    quiet: true,
  });
  const { fileMetadata } = JSON.parse(fs.readFileSync(path.join(outputDir, 'metadata.json'), 'utf8'));
  return fs.readFileSync(path.join(outputDir, fileMetadata[platform].bundle));
};

/** Exports the Android and iOS bundles, which catches imports that only the web accepts. Gives their sizes. */
export const checkPhoneBundles = async () => {
  const scratchDir = fs.mkdtempSync(path.join(os.tmpdir(), 'store-staff-bundles-'));
  const lines = [];
  try {
    for (const build of BUILDS) {
      const bundle = await exportBundle(build, path.join(scratchDir, build.platform));
      const description = `${build.platform} ${build.sentryDsn ? 'with' : 'without'} a Sentry DSN`;
      if (bundle.includes(SENTRY_SDK_MARK) !== Boolean(build.sentryDsn))
        throw new Error(`${description}: the bundle must hold Sentry exactly when there is a DSN`);
      lines.push(`${description}: ${(bundle.length / 1e6).toFixed(2)} MB`);
    }
  } finally {
    fs.rmSync(scratchDir, { recursive: true });
  }
  return lines.join('\n');
};
