// A reading as the API and the core have it, to its flat row and back.
import { READING_FIELDS } from '#core/formulas';
import { byFigure } from '#core/readings';

const BEFORE_COLUMNS = byFigure((figure) => figure.replace('Cents', 'BeforeCents'));
const NOW_COLUMNS = byFigure((figure) => figure.replace('Cents', 'NowCents'));

export const FIGURE_COLUMNS = [
  ...READING_FIELDS,
  ...Object.values(BEFORE_COLUMNS),
  ...Object.values(NOW_COLUMNS),
  'resetReason',
];

const metersIn = (row, columns) =>
  READING_FIELDS.some((figure) => row[columns[figure]] !== null)
    ? byFigure((figure) => row[columns[figure]])
    : null;

export const readingIn = (row) => ({
  machineId: row.machineId,
  shiftReportId: row.shiftReportId,
  in1Cents: row.in1Cents,
  in2Cents: row.in2Cents,
  out1Cents: row.out1Cents,
  out2Cents: row.out2Cents,
  metersBefore: metersIn(row, BEFORE_COLUMNS),
  metersNow: metersIn(row, NOW_COLUMNS),
  resetReason: row.resetReason,
});

export const PACKED_COLUMNS = [...FIGURE_COLUMNS, 'machineId'];
const AT = Object.fromEntries(PACKED_COLUMNS.map((column, index) => [column, index]));

const metersAt = (values, at) =>
  (values[at] ?? values[at + 1] ?? values[at + 2] ?? values[at + 3]) === null
    ? null
    : {
        in1Cents: values[at],
        in2Cents: values[at + 1],
        out1Cents: values[at + 2],
        out2Cents: values[at + 3],
      };

/** As `readingIn`, from the values of `PACKED_COLUMNS`, and with whose it is. */
export const datedReadingIn = (values, { id, businessDate, staffId, staffName }) => ({
  machineId: values[AT.machineId],
  shiftReportId: id,
  in1Cents: values[AT.in1Cents],
  in2Cents: values[AT.in2Cents],
  out1Cents: values[AT.out1Cents],
  out2Cents: values[AT.out2Cents],
  metersBefore: metersAt(values, AT.in1BeforeCents),
  metersNow: metersAt(values, AT.in1NowCents),
  resetReason: values[AT.resetReason],
  businessDate,
  staffId,
  staffName,
});

/** The columns that hold what was typed. */
export const typedColumnsOf = (reading) => ({
  ...Object.fromEntries(
    READING_FIELDS.flatMap((figure) => [
      [figure, reading[figure]],
      [BEFORE_COLUMNS[figure], reading.metersBefore?.[figure] ?? null],
      [NOW_COLUMNS[figure], reading.metersNow?.[figure] ?? null],
    ]),
  ),
  resetReason: reading.resetReason,
  noActivity: reading.noActivity ? 1 : 0,
});
