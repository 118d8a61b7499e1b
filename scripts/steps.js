import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { findChromium } from './chromium.js';
import { appDir, rootDir } from './paths.js';
import { checkPhoneBundles } from './phoneBundles.js';
import { run, runTool } from './run.js';
import { buildWeb } from './webBuild.js';

const NO_CHROMIUM = `No Chromium or Chrome was found for the browser tests. Do one of these:
  Debian:    sudo apt-get install chromium
  Anywhere:  npx playwright install chromium
  Or name the browser's executable in CHROMIUM_PATH.`;

// Their tests start other processes, or work through months of records.
const SLOW_FOLDERS = ['backups', 'commands', 'db', 'demo', 'findings', 'import', 'scenarios'];

// Node 20 takes no globs, and later versions take no folders.
const testFilesIn = (folder) =>
  fs
    .readdirSync(path.join(rootDir, folder), { recursive: true })
    .filter((name) => name.endsWith('.test.js'))
    .map((name) => path.join(folder, name));

const nodeTestsIn =
  (folders, leftOut = []) =>
  (args) => {
    const flags = args.filter((arg) => arg.startsWith('-'));
    const words = args.filter((arg) => !arg.startsWith('-'));
    const files = folders
      .flatMap(testFilesIn)
      .filter((file) => !file.split(path.sep).some((folder) => leftOut.includes(folder)))
      .filter((file) => !words.length || words.some((word) => file.includes(word)));
    if (!files.length) throw new Error(`No test file matches ${words.join(' ')}`);
    const concurrency = `--test-concurrency=${os.availableParallelism()}`;
    return run(process.execPath, ['--test', '--test-reporter=spec', concurrency, ...flags, ...files]);
  };

const runBrowserTests = async (args) => {
  if (!(await findChromium())) throw new Error(NO_CHROMIUM);
  return runTool('@playwright/test', ['test', ...args]);
};

/** The steps of `npm test`. Each takes further arguments for its tool, and resolves to output it held back. */
export const steps = {
  lint: (args) =>
    runTool(
      'eslint',
      ['--max-warnings', '0', '--cache', '--cache-location', 'node_modules/.cache/eslint/', ...args],
      { quiet: true },
    ),
  format: () => runTool('prettier', ['--check', '--cache', '.'], { quiet: true }),
  // Imported late: this file is loaded before anything is installed.
  catalogs: async () => (await import('./catalogs/check.js')).checkCatalogs(),
  bundles: checkPhoneBundles,
  web: () => buildWeb({ quiet: true }),
  server: nodeTestsIn(['core', 'scripts', 'server']),
  api: nodeTestsIn(['core', 'server'], SLOW_FOLDERS),
  simulation: nodeTestsIn(['simulation']),
  app: (args) => runTool('jest', args, { cwd: appDir }),
  browser: runBrowserTests,
};
