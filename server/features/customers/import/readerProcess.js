// Takes one file on standard input, and prints its list, or `{ refused }`, in the language of its argument.
import { randomUUID } from 'node:crypto';
import { buffer } from 'node:stream/consumers';
import { AppError } from '#core/errors';
import { readLanguageWith } from '#core/language';
import '#server/language.js';
import { readList } from './readList.js';

// With names and ids both in order, a transaction writes a few pages of each index instead of hundreds.
const inIndexOrder = (list) => {
  const ids = list.customers.map(() => randomUUID()).sort();
  list.customers.sort((a, b) => (a.foldedName > b.foldedName) - (a.foldedName < b.foldedName));
  for (const [index, customer] of list.customers.entries()) customer.id = ids[index];
  return list;
};

const asRefused = (error) => {
  if (!(error instanceof AppError)) throw error;
  return { refused: error.message };
};

readLanguageWith(() => process.argv[2]);
process.stdout.write(
  JSON.stringify(await readList(await buffer(process.stdin)).then(inIndexOrder, asRefused)),
);
