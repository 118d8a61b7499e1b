import { existsSync } from 'node:fs';
import { mkdir, readdir, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';

export const makePrivateFolder = (folder) => mkdir(folder, { recursive: true, mode: 0o700 });

export const writePrivateFile = async (file, contents) => {
  await makePrivateFolder(dirname(file));
  await writeFile(file, contents, { mode: 0o600 });
};

// A file's age is in its name, since copying a folder resets modification times.
const STAMP = /^(\d{4}-\d\d-\d\dT\d\d)(\d\d)(\d\d\.\d{3}Z)-/;

/** `2027-03-04T180000.000Z-rest`. */
export const datedName = (instant, rest) => `${instant.toISOString().replaceAll(':', '')}-${rest}`;

/** The folder's files that `datedName` named, as `{ name, path, madeAt }`. */
export const listDatedFiles = async (folder) =>
  (existsSync(folder) ? await readdir(folder) : [])
    .filter((name) => STAMP.test(name))
    .map((name) => ({ name, path: join(folder, name), madeAt: STAMP.exec(name).slice(1).join(':') }));

export const removeFiles = (files) => Promise.all(files.map(({ path }) => rm(path, { force: true })));
