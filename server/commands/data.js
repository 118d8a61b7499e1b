import { statSync } from 'node:fs';
import { dirname, join, resolve } from 'node:path';
import { writeBackup } from '../features/backups/backup.js';
import { restoreBackup } from '../features/backups/restore.js';
import { removeScratchWhenInterrupted } from '../features/backups/scratch.js';
import { checkRecords } from '../features/check/service.js';
import { anyUserExists } from '../features/users/queries.js';
import { makePrivateFolder } from '../files.js';
import { countOf } from './countOf.js';
import { lastServedAddress, locate, refuseDemo, refuseWithoutDatabase, withDatabase } from './location.js';
import { describeRestore } from './restoreReport.js';

const reportMismatches = (mismatches) => {
  if (mismatches.length === 0) return console.log('Every total and voucher link matches its records.');
  console.log([...mismatches, `Found ${countOf(mismatches.length, 'mismatch', 'mismatches')}.`].join('\n'));
  process.exitCode = 1;
};

/** PostgreSQL has no missing file to give a mistyped name away. */
const refuseEmptyPostgres = async (location) => {
  if (location.databaseUrl && !(await withDatabase(location, anyUserExists)))
    throw new Error('There is no store in the database that DATABASE_URL names.');
};

export const check = async (options) => {
  const location = locate(options);
  await refuseEmptyPostgres(location);
  reportMismatches(await withDatabase(location, ({ db }) => checkRecords(db)));
};

export const backup = async (name, options) => {
  const location = locate(options);
  const file = resolve(name);
  refuseDemo(location, 'It needs no backup.');
  refuseWithoutDatabase(location);
  await refuseEmptyPostgres(location);
  if (file.startsWith(location.sqliteFile) && dirname(file) === location.dataDir)
    throw new Error('That name belongs to the database itself. Choose another.');
  const existing = statSync(file, { throwIfNoEntry: false });
  if (existing?.isDirectory())
    throw new Error(`${file} is a folder. Name a file, such as ${join(file, 'store.sqlite')}.`);
  if (existing && !options.force) throw new Error(`${file} exists. Choose another name, or add --force.`);

  await makePrivateFolder(dirname(file));
  removeScratchWhenInterrupted();
  await writeBackup(location, file);
  console.log(`Backed up to ${file}`);
};

export const restore = async (name, options) => {
  const location = locate(options);
  const file = resolve(name);
  refuseDemo(location, 'Restore into another folder.');
  if (file === location.sqliteFile && !location.databaseUrl)
    throw new Error('That is the database itself. Name a backup of it.');

  removeScratchWhenInterrupted();
  const outcome = await restoreBackup(location, file, { ...options, clock: () => new Date() });
  console.log(`Restored ${file}`);
  console.log(describeRestore(outcome, options.publicUrl ?? lastServedAddress(location)));
  reportMismatches(outcome.mismatches);
};
