import { workerData } from 'node:worker_threads';
import Database from 'better-sqlite3';

const database = new Database(workerData.source, { readonly: true, fileMustExist: true });
try {
  database.prepare('vacuum into ?').run(workerData.target);
} catch ({ message, code }) {
  // The library's own error class loses its message on the way out of a thread.
  throw Object.assign(new Error(message), { code });
} finally {
  database.close();
}
