import { DATED_TABLES, writtenRows } from '../totals/writtenRows.js';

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
