import path from 'node:path';

export const rootDir = path.resolve(import.meta.dirname, '..');
export const appDir = path.join(rootDir, 'app');
export const webDir = path.join(appDir, 'dist');
