import { existsSync } from 'node:fs';
import { mkdir, open, readdir, rename, rm, statfs, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { DAY_MS } from '#core/dates';
import { COPY_RETENTION_DAYS } from '#core/limits';

export const makePrivateFolder = (folder) => mkdir(folder, { recursive: true, mode: 0o700 });

export const writePrivateFile = async (file, contents) => {
  await makePrivateFolder(dirname(file));
  await writeFile(file, contents, { mode: 0o600 });
};

export const freeBytesAt = async (folder) => {
  const { bavail, bsize } = await statfs(folder);
  return bavail * bsize;
};

const flush = async (path, flags) => {
  const handle = await open(path, flags);
  await handle.sync().finally(() => handle.close());
};

/** After a power cut, `to` is either as it was or the whole new file. */
export const moveDurably = async (from, to) => {
  await flush(from, 'r+');
  await rename(from, to);
  // Windows cannot flush a folder.
  if (process.platform !== 'win32') await flush(dirname(to), 'r');
};

// A file's age is in its name, since copying a folder resets modification times.
const STAMP = /^(\d{4}-\d\d-\d\dT\d\d)(\d\d)(\d\d\.\d{3}Z)-/;

/** `2027-03-04T180000.000Z-rest`. */
export const datedName = (instant, rest) => `${instant.toISOString().replaceAll(':', '')}-${rest}`;

/** The folder's files that `datedName` named, oldest first, as `{ name, path, madeAt }`. */
export const listDatedFiles = async (folder) =>
  (existsSync(folder) ? await readdir(folder) : [])
    .filter((name) => STAMP.test(name))
    .sort()
    .map((name) => ({ name, path: join(folder, name), madeAt: STAMP.exec(name).slice(1).join(':') }));

/** Those of them that have been kept as long as a copy of personal details may be, or are dated as far ahead. */
export const listExpiredCopies = async (folder, now) =>
  (await listDatedFiles(folder)).filter(
    ({ madeAt }) => Math.abs(now - Date.parse(madeAt)) >= COPY_RETENTION_DAYS * DAY_MS,
  );

export const removeFiles = (files) =>
  Promise.all(files.map(({ path }) => rm(path, { recursive: true, force: true })));
