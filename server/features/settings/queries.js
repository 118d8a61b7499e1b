import { DATED_TABLES, writtenRows } from '../totals/writtenRows.js';

const toColumn = ([name, value]) => [name, typeof value === 'boolean' ? Number(value) : value];

export const updateStore = ({ db, storeId }, changes) =>
  db
    .updateTable('stores')
    .set(Object.fromEntries(Object.entries(changes).map(toColumn)))
    .where('id', '=', storeId)
    .execute();

/** Whether `date` is locked, or any later date has a cashout or a report. */
export const hasMovedPast = async ({ db, storeId }, date) => {
  const later = (table) =>
    writtenRows(db, { storeId }, table).select('businessDate').where('businessDate', '>', date);
  const found = await db
    .selectFrom('day_locks')
    .select('businessDate')
    .where('storeId', '=', storeId)
    .where('businessDate', '>=', date)
    .unionAll(DATED_TABLES.map(later))
    .limit(1)
    .executeTakeFirst();
  return Boolean(found);
};
