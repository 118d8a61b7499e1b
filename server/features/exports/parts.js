// What sheets are made of. A sheet is its columns, and its rows in small batches. In a column, a number is always cents.
import { datesFromTo } from '#core/dates';
import { readSnapshot } from '#server/db/transactions.js';

export const ROWS_PER_BATCH = 250;

export const field = (name) => (row) => row[name];

export const dateByDate = (rowsOf) =>
  async function* (scope, from, to) {
    for (const date of datesFromTo(from, to)) yield readSnapshot(scope, (snapshot) => rowsOf(snapshot, date));
  };
