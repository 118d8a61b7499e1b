import { sql } from 'kysely';
import { READING_FIELDS } from '#core/formulas';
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

const reportDates = prepared((db, $) => {
  const of = (table) => writtenRows(db, $, table).select(['businessDate', 'status']);
  return of('store_reports').union(of('shift_reports'));
});
/** Each date that has a report of either kind, once for each status among them. */
export const selectReportDates = ({ db, storeId }) => reportDates(db, { storeId });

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
