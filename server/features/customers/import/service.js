import { setTimeout } from 'node:timers/promises';
import pLimit from 'p-limit';
import { isSamePhone, phoneEnding } from '#core/phones';
import { writeInStore } from '#server/db/transactions.js';
import { recordEvent } from '../../audit/queries.js';
import { customerBatches, insertCustomers, selectAddedSince, selectLastSeq } from '../queries.js';
import { readInChildProcess } from './readInChildProcess.js';

const ROWS_PER_TRANSACTION = 500;
// SQLite answers without ever leaving the event loop, so waiting cashouts need their turn between transactions.
const PAUSE_MS = 2;
const SAMPLE_SIZE = 3;

// One at a time, so that the memory of several does not add up.
const inTurn = pLimit(1);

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
      for (const customer of await selectAddedSince(tx, seenSeq)) addedByOthers.add(customer);
      const rows = newcomers
        .slice(start, start + ROWS_PER_TRANSACTION)
        .filter((customer) => !addedByOthers.has(customer));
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
    const { customers, problems, columns } = await readInChildProcess(bytes, scope.language);
    const lastSeq = await selectLastSeq(scope);
    const newcomers = await findNewcomers(scope, customers);
    const added = preview ? newcomers.length : await addAll(scope, newcomers, lastSeq);
    const sample = newcomers.slice(0, SAMPLE_SIZE).map(({ name, phone, note }) => ({ name, phone, note }));
    return { added, existing: customers.length - added, problems, columns, sample };
  });
