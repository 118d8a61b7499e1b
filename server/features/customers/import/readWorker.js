import { randomUUID } from 'node:crypto';
import { parentPort, workerData } from 'node:worker_threads';
import { readLanguageWith } from '#core/language';
import '#server/language.js';
import { readList } from './readList.js';

// This thread serves one request.
readLanguageWith(() => workerData.language);

const list = await readList(workerData.bytes);

// With names and ids both in order, a transaction writes a few pages of each index instead of hundreds.
const ids = list.customers.map(() => randomUUID()).sort();
list.customers.sort((a, b) => (a.foldedName > b.foldedName) - (a.foldedName < b.foldedName));
for (const [index, customer] of list.customers.entries()) customer.id = ids[index];

parentPort.postMessage(list);
