import { Readable } from 'node:stream';
import { setImmediate } from 'node:timers/promises';
import { stringify } from 'csv-stringify/sync';
import { formatDecimal } from '#core/money';
import { hideCodes } from './hideCodes.js';
import { selectPayableCodes } from './queries.js';

const CSV_OPTIONS = {
  record_delimiter: 'windows',
  cast: { number: formatDecimal },
  escape_formulas: true,
  // Where Excel splits on semicolons, unquoted text could start a new cell with a formula in it.
  quoted_match: /[;\t\r\n]/,
};

async function* csvChunks(scope, { columns, batches }, { from, to }) {
  // A file travels, and whoever holds a voucher's code can have it paid.
  const payableCodes = await selectPayableCodes(scope);
  const withoutCodes = (value) => (typeof value === 'string' ? hideCodes(value, payableCodes) : value);
  // Excel reads the file as UTF-8 only when it starts with a byte order mark.
  yield stringify([Object.keys(columns)], { ...CSV_OPTIONS, bom: true });
  const cells = Object.values(columns);
  for await (const rows of batches(scope, from, to)) {
    yield stringify(
      rows.map((row) => cells.map((cell) => withoutCodes(cell(row)))),
      CSV_OPTIONS,
    );
    // SQLite answers without ever leaving the event loop, so waiting cashouts need their turn here.
    await setImmediate();
  }
}

export const exportCsv = (scope, sheet, range) =>
  Readable.from(csvChunks(scope, sheet, range), { objectMode: false });
