import { statSync } from 'node:fs';
import { dirname, join, resolve } from 'node:path';
import { COPY_RETENTION_DAYS } from '#core/limits';
import { formatMoney } from '#core/money';
import { calendarDateAt } from '#core/storeTime';
import { countOf } from '#core/text';
import { writeBackup } from '../features/backups/backup.js';
import { restoreBackup } from '../features/backups/restore.js';
import { checkRecords } from '../features/check/service.js';
import { anyUserExists } from '../features/users/queries.js';
import { makePrivateFolder } from '../files.js';
import { locate, refuseDemo, refuseWithoutDatabase, withDatabase } from './location.js';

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
  await writeBackup(location, file);
  console.log(`Backed up to ${file}`);
};

const describeVoided = (vouchers) => [
  `Voided ${countOf(vouchers.length, 'voucher')} that may have been paid since the backup. Reissue any that was not:`,
  ...vouchers.map(
    ({ code, amountCents, createdAt, store }) =>
      `  ${code}  ${formatMoney(amountCents)}  issued ${calendarDateAt(createdAt, store.timezone)}  ${store.name}`,
  ),
];

export const restore = async (name, options) => {
  const location = locate(options);
  const file = resolve(name);
  refuseDemo(location, 'Restore into another folder.');
  if (file === location.sqliteFile && !location.databaseUrl)
    throw new Error('That is the database itself. Name a backup of it.');

  const { voided, mismatches, replacedFile } = await restoreBackup(location, file, {
    ...options,
    clock: () => new Date(),
  });
  const lines = [
    `Restored ${file}`,
    ...(replacedFile ? [`What it replaced is kept for ${COPY_RETENTION_DAYS} days as ${replacedFile}`] : []),
    'Everyone is signed out and open invitations have ended. Passwords, roles and deactivations are as they',
    'were in the backup, so review the staff list.',
    ...(voided.length > 0 ? describeVoided(voided) : []),
  ];
  console.log(lines.join('\n'));
  reportMismatches(mismatches);
};
