// Holds the database file against the books, through a connection of its own.
import Database from 'better-sqlite3';
import { shiftSums, statusOf, storeSums } from './books.js';
import { firstDifference, invariantOf } from './replyChecker.js';

const ROWS_OF_DATE = [
  'select * from cashouts where "businessDate" = ? order by seq',
  'select * from shift_reports where "businessDate" = ? order by id',
  'select * from store_reports where "businessDate" = ?',
  'select * from day_locks where "businessDate" = ?',
  `select machine_readings.* from machine_readings join shift_reports on shift_reports.id = "shiftReportId"
   where "businessDate" = ? order by "shiftReportId", "machineId"`,
];

export const createDatabaseCheck = ({ books, journal, databaseFile }) => {
  const lockedRows = new Map();

  const reading = (work) => {
    const database = new Database(databaseFile, { readonly: true });
    try {
      work((query, ...values) => database.prepare(query).all(...values));
    } finally {
      database.close();
    }
  };

  const compare = (label, expected, actual) => {
    const difference = firstDifference(expected, actual ?? null, label);
    if (difference) journal.fail(invariantOf(difference), `In the database, ${difference}`);
  };

  const checkLockedDays = (select) => {
    for (const { date } of [...books.days.values()].filter(({ isLocked }) => isLocked)) {
      const rows = JSON.stringify(ROWS_OF_DATE.map((query) => select(query, date)));
      if (!lockedRows.has(date)) lockedRows.set(date, rows);
      if (lockedRows.get(date) !== rows) journal.fail('locked-day', `The rows of ${date} changed after lock`);
    }
  };

  const checkVouchers = (select) => {
    const rows =
      select(`select *, (select count(*) from cashouts where "voucherId" = vouchers.id) as "timesPaid"
      from vouchers order by seq`);
    const paidTwice = rows.find(({ timesPaid }) => timesPaid > 1);
    if (paidTwice)
      journal.fail('voucher-once', `Voucher ${paidTwice.id} has ${paidTwice.timesPaid} cashouts`);
    compare('vouchers', books.vouchers, rows);
  };

  const checkReports = (select) => {
    const shiftRows = select('select * from shift_reports');
    const storeRows = select('select * from store_reports');
    for (const day of books.days.values()) {
      const isOfDay = ({ businessDate }) => businessDate === day.date;
      for (const [staffId, shift] of day.shifts) {
        const expected = shift.edits ? { ...shiftSums(day, staffId), status: statusOf(day, shift) } : null;
        const row = shiftRows.find((each) => isOfDay(each) && each.staffId === staffId);
        compare(`${day.date}.shift.${staffId}`, expected, row);
      }
      const { storeReport } = day;
      const expected = storeReport.edits ? { ...storeSums(day), status: statusOf(day, storeReport) } : null;
      compare(`${day.date}.store`, expected, storeRows.find(isOfDay));
    }
  };

  return {
    /** Call it straight after a lock too, which is when it takes its copy of that date's rows. */
    checkLockedDays: () => reading(checkLockedDays),

    checkAll: () =>
      reading((select) => {
        checkLockedDays(select);
        checkVouchers(select);
        compare('cashouts', books.cashouts, select('select * from cashouts order by seq'));
        checkReports(select);
      }),
  };
};
