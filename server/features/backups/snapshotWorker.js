import { workerData } from 'node:worker_threads';
import Database from 'better-sqlite3';

const database = new Database(workerData.source, { readonly: true, fileMustExist: true });
try {
  // Each page is read once, and the default cache would add 32 MB to the server's memory.
  database.pragma('cache_size = -1000');
  database.prepare('vacuum into ?').run(workerData.target);
} catch ({ message, code }) {
  // The library's own error class loses its message on the way out of a thread.
  throw Object.assign(new Error(message), { code });
} finally {
  database.close();
}
