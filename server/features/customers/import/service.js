import { once } from 'node:events';
import { setTimeout } from 'node:timers/promises';
import { Worker } from 'node:worker_threads';
import pLimit from 'p-limit';
import { ENGLISH } from '#core/language';
import { isSamePhone, phoneEnding } from '#core/phones';
import { writeInStore } from '#server/db/transactions.js';
import { recordEvent } from '../../audit/queries.js';
import { customerBatches, insertCustomers, selectAddedSince, selectLastSeq } from '../queries.js';
import { refusal, REFUSALS } from './refusals.js';

const READER_LIMITS = { maxOldGenerationSizeMb: 128, maxYoungGenerationSizeMb: 16 };
const READER_TIMEOUT_MS = 30_000;
const ROWS_PER_TRANSACTION = 500;
// SQLite answers without ever leaving the event loop, so waiting cashouts need their turn between transactions.
const PAUSE_MS = 2;
const SAMPLE_SIZE = 3;

// One at a time, so that the memory of several does not add up.
const inTurn = pLimit(1);

// In a thread with a heap of its own: a few kilobytes of workbook can describe billions of cells.
const readInWorker = async (bytes, language = ENGLISH) => {
  const worker = new Worker(new URL('./readWorker.js', import.meta.url), {
    workerData: { bytes, language },
    resourceLimits: READER_LIMITS,
  });
  try {
    const [list] = await once(worker, 'message', { signal: AbortSignal.timeout(READER_TIMEOUT_MS) });
    return list;
  } catch (error) {
    if (['ERR_WORKER_OUT_OF_MEMORY', 'ABORT_ERR'].includes(error.code)) throw refusal(REFUSALS.tooMuch);
    // An error loses its class on the way out of a thread. Its message is in the request's language already.
    throw error.code === 'invalid' ? refusal(() => error.message) : error;
  } finally {
    await worker.terminate();
  }
};

/** A set of people, in which the same name with the same phone is one person. */
class People {
  #phones = new Map();

  #keyOf = ({ searchName, phone }) => phoneEnding(phone) + searchName;

  has(person) {
    return (this.#phones.get(this.#keyOf(person)) ?? []).some((phone) => isSamePhone(phone, person.phone));
  }

  add(person) {
    const phones = this.#phones.get(this.#keyOf(person)) ?? [];
    if (!phones.includes(person.phone)) this.#phones.set(this.#keyOf(person), [...phones, person.phone]);
    return this;
  }
}

const findNewcomers = async (scope, listed) => {
  const known = new People();
  for await (const batch of customerBatches(scope)) {
    for (const customer of batch) known.add(customer);
    await setTimeout(PAUSE_MS);
  }
  return listed.filter((customer) => !known.has(customer) && known.add(customer));
};

/** In many short transactions, so that cashouts flow. An import that is cut off is finished by repeating it. */
const addAll = async (scope, newcomers, lastSeq) => {
  const addedByOthers = new People();
  let [seenSeq, added] = [lastSeq, 0];
  for (let start = 0; start < newcomers.length; start += ROWS_PER_TRANSACTION) {
    await writeInStore(scope, async (tx) => {
      const { storeId, userId, now } = tx;
      for (const customer of await selectAddedSince(tx, seenSeq)) addedByOthers.add(customer);
      const rows = newcomers
        .slice(start, start + ROWS_PER_TRANSACTION)
        .filter((customer) => !addedByOthers.has(customer))
        .map((each) => ({
          ...each,
          storeId,
          createdBy: userId,
          createdAt: now,
          updatedAt: now,
        }));
      if (rows.length > 0) {
        // With the first rows, so that none is ever there without it.
        if (added === 0) await recordEvent(tx, 'customers_imported', { count: newcomers.length - start });
        await insertCustomers(tx, rows);
      }
      seenSeq = await selectLastSeq(tx);
      added += rows.length;
    });
    await setTimeout(PAUSE_MS);
  }
  return added;
};

export const importCustomers = (scope, bytes, { preview }) =>
  inTurn(async () => {
    const { customers, problems, columns } = await readInWorker(bytes, scope.language);
    const lastSeq = await selectLastSeq(scope);
    const newcomers = await findNewcomers(scope, customers);
    const added = preview ? newcomers.length : await addAll(scope, newcomers, lastSeq);
    const sample = newcomers.slice(0, SAMPLE_SIZE).map(({ name, phone, note }) => ({ name, phone, note }));
    return { added, existing: customers.length - added, problems, columns, sample };
  });
