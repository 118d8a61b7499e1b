const toColumn = ([name, value]) => [name, typeof value === 'boolean' ? Number(value) : value];

export const updateStoreRules = ({ db, storeId }, changes) =>
  db
    .updateTable('stores')
    .set(Object.fromEntries(Object.entries(changes).map(toColumn)))
    .where('id', '=', storeId)
    .execute();

/** Whether `date` is locked, or any later date has a cashout or a report. */
export const hasMovedPast = async ({ db, storeId }, date) => {
  const dated = (table, comparison) =>
    db
      .selectFrom(table)
      .select('businessDate')
      .where('storeId', '=', storeId)
      .where('businessDate', comparison, date);
  const found = await dated('day_locks', '>=')
    .unionAll(['cashouts', 'shift_reports', 'store_reports'].map((table) => dated(table, '>')))
    .limit(1)
    .executeTakeFirst();
  return Boolean(found);
};
