import fs from 'node:fs';
import path from 'node:path';
import { appDir } from './paths.js';

export const generatedDir = path.join(appDir, 'generated');

// The exports for Android, iOS and the web run side by side, and none may read half a file.
export const writeGenerated = (name, content) => {
  const file = path.join(generatedDir, name);
  fs.mkdirSync(generatedDir, { recursive: true });
  fs.writeFileSync(`${file}.${process.pid}`, content);
  fs.renameSync(`${file}.${process.pid}`, file);
};
