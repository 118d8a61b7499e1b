import fs from 'node:fs';
import path from 'node:path';
import { rootDir } from './paths.js';
import { runNpm } from './run.js';

const PROGRESS_MS = 20_000;

const readJson = (...parts) => JSON.parse(fs.readFileSync(path.join(...parts), 'utf8'));

const refuseOldNode = () => {
  const needed = readJson(rootDir, 'package.json').engines.node.replace('>=', '');
  if (process.versions.node.localeCompare(needed, 'en', { numeric: true }) < 0)
    throw new Error(`This needs Node ${needed} or later, and this is ${process.versions.node}.`);
};

/** The npm command that would bring `dir` in line with its lock file, or null when nothing is missing. */
export const neededInstall = (dir) => {
  // npm writes this record last, so an interrupted install has none.
  const record = path.join(dir, 'node_modules', '.package-lock.json');
  if (!fs.existsSync(record)) return ['ci'];
  const installed = readJson(record).packages;
  const isMissing = ([folder, { version, optional, extraneous }]) =>
    folder.includes('node_modules/') &&
    !optional &&
    !extraneous &&
    (installed[folder]?.version !== version || !fs.existsSync(path.join(dir, folder)));
  // Unlike `npm ci`, this keeps the compiled SQLite.
  return Object.entries(readJson(dir, 'package-lock.json').packages).some(isMissing)
    ? ['install', '--no-save']
    : null;
};

export const installMissing = async () => {
  refuseOldNode();
  const command = neededInstall(rootDir);
  if (!command) return;
  console.log('Installing packages. Where SQLite has to be compiled, this takes about two minutes.');
  // npm prints nothing while it compiles.
  const ticker = setInterval(
    () => console.log(`Still installing, after ${Math.round(process.uptime())} s.`),
    PROGRESS_MS,
  );
  await runNpm([...command, '--include=dev', '--no-audit', '--no-fund']).finally(() => clearInterval(ticker));
};
