import { createHash } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import { rootDir } from './paths.js';

const IGNORED = /^(node_modules|dist|generated|android|ios|testing|\..*|.*\.test\.jsx?)$/;

/** Every source file under a file or folder, in a fixed order. */
export const sourceFiles = (target) =>
  fs.statSync(target).isFile()
    ? [target]
    : fs
        .readdirSync(target)
        .filter((name) => !IGNORED.test(name))
        .sort()
        .flatMap((name) => sourceFiles(path.join(target, name)));

/** A hash of the names and contents of the sources under `targets`, which are relative to the root. */
export const fingerprint = (targets, salt = '') => {
  const hash = createHash('sha256').update(salt);
  for (const file of targets.flatMap((target) => sourceFiles(path.join(rootDir, target)))) {
    hash.update(`${path.relative(rootDir, file)}\0`).update(fs.readFileSync(file));
  }
  return hash.digest('hex');
};

export const isStamped = (stampFile, value) =>
  fs.existsSync(stampFile) && fs.readFileSync(stampFile, 'utf8') === value;
