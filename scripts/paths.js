import path from 'node:path';
import { fileURLToPath } from 'node:url';

export const rootDir = fileURLToPath(new URL('..', import.meta.url));
export const appDir = path.join(rootDir, 'app');
export const webDir = path.join(appDir, 'dist');
