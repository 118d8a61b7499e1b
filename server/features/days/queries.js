import { sql } from 'kysely';
import { READING_FIELDS } from '#core/formulas';
import { jsonField, jsonRows } from '#server/db/jsonRows.js';
import { prepared, preparedRow } from '#server/db/prepared.js';
import { ofDates } from '../totals/queries.js';
import { DATED_TABLES, writtenRows } from '../totals/writtenRows.js';

export const readingSumsBy = (db, $, column) =>
  ofDates(db.selectFrom('shift_reports as shift'), $)
    .innerJoin('machine_readings as reading', 'reading.shiftReportId', 'shift.id')
    .where('submittedAt', 'is not', null)
    .select(({ fn }) => [column, ...READING_FIELDS.map((field) => fn.sum(field).as(field))])
    .groupBy(column);

const sums = prepared((db, $) => readingSumsBy(db, $, 'machineId'));
/** For each machine, its submitted readings added into one. */
export const sumReadingsByMachine = ({ db, storeId }, from, to) => sums(db, { storeId, from, to });

const locks = prepared((db, $) =>
  db.selectFrom('day_locks').select('businessDate').where('storeId', '=', $.storeId),
);
export const selectLockedDates = async (scope) =>
  (await locks(scope.db, scope)).map(({ businessDate }) => businessDate);

const withRecords = prepared((db, $) => {
  const date = jsonField('date');
  // As `exists`, PostgreSQL may read the store's whole history once instead of looking each date up.
  const found = (table) =>
    writtenRows(db, $, table).select('businessDate').where('businessDate', '=', date).limit(sql.lit(1));
  return db
    .selectFrom(jsonRows(db, $.list))
    .select(date.as('date'))
    .where(db.fn.coalesce(...DATED_TABLES.map(found)), 'is not', null)
    .orderBy('date');
});
/** Those of `dates` that have a cashout or a report, oldest first. */
export const selectDatesWithRecords = async ({ db, storeId }, dates) => {
  const list = JSON.stringify(dates.map((date) => ({ date })));
  return (await withRecords(db, { storeId, list })).map(({ date }) => date);
};

const firstDates = preparedRow((db, $) =>
  db.selectNoFrom(
    DATED_TABLES.map((table) =>
      writtenRows(db, $, table)
        .select(sql`min("businessDate")`.as('date'))
        .as(table),
    ),
  ),
);
/** The earliest date with a record, or today in a store that has none. */
export const findFirstDate = async (scope) =>
  [scope.today, ...Object.values(await firstDates(scope.db, scope)).filter(Boolean)].sort()[0];
