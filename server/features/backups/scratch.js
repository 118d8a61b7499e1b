// A backup or restore works on a temporary copy. It holds personal details, so it must not outlive its process.
import { mkdtempSync, rmSync } from 'node:fs';
import { readdir, realpath, rm, symlink } from 'node:fs/promises';
import { basename, dirname, join } from 'node:path';
import Database from 'better-sqlite3';

const SCRATCH_NAME = /\.partial-[A-Za-z0-9]{6}$/;
const SCRATCH_CONTENT = /^(lock|store-staff\.sqlite)/;
const WHOLE = { recursive: true, force: true, maxRetries: 3 };

const ownPaths = new Set();

// The system frees this lock however its process ends, which a process id cannot tell across containers or a restart.
const lock = (folder) => {
  const database = new Database(join(folder, 'lock'), { timeout: 0 });
  try {
    return database.exec('pragma journal_mode = memory; begin exclusive');
  } catch (error) {
    database.close();
    throw error;
  }
};

const isInUse = (folder) => {
  try {
    lock(folder).close();
    return false;
  } catch (error) {
    return error.code === 'SQLITE_BUSY';
  }
};

const unlessMissing = (fallback) => (error) => {
  if (!['ENOENT', 'ENOTDIR'].includes(error.code)) throw error;
  return fallback;
};

/** Removes the copies that a kill or a power cut left in `parent`, or that links there lead to. */
export const removeAbandonedScratch = async (parent) => {
  for (const entry of await readdir(parent, { withFileTypes: true }).catch(unlessMissing([]))) {
    if (entry.isFile() || !SCRATCH_NAME.test(entry.name)) continue;
    const path = join(parent, entry.name);
    const folder = await realpath(path).catch(unlessMissing(path));
    const contents = await readdir(folder).catch(unlessMissing([]));
    const isScratch = SCRATCH_NAME.test(folder) && contents.every((name) => SCRATCH_CONTENT.test(name));
    if (isScratch && !isInUse(folder)) for (const each of [folder, path]) await rm(each, WHOLE);
  }
};

/** Runs `work(folder)` in a private folder on the same disk as `file`, and removes the folder afterwards. */
export const inScratchFolder = async ({ dataDir }, file, work) => {
  // Neither another user's leftovers nor a data folder that is full may stop a backup.
  await removeAbandonedScratch(dirname(file)).catch(() => {});
  const folder = mkdtempSync(`${file}.partial-`);
  const link = join(dataDir, basename(folder));
  ownPaths.add(folder).add(link);
  let held;
  try {
    held = lock(folder);
    // Through this the server finds a copy that was abandoned outside its data folder.
    await symlink(folder, link, 'junction').catch(() => {});
    return await work(folder);
  } finally {
    held?.close();
    for (const path of [folder, link]) await rm(path, WHOLE).then(() => ownPaths.delete(path));
  }
};

/** For a command. The server finishes its backup before it stops. */
export const removeScratchWhenInterrupted = () => {
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signal, function removeAndEnd() {
      for (const path of ownPaths) rmSync(path, WHOLE);
      process.off(signal, removeAndEnd).kill(process.pid, signal);
    });
  }
};
