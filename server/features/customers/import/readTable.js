import { isUtf8 } from 'node:buffer';
import { CsvError, parse } from 'csv-parse/sync';
import { unzipSync } from 'fflate';
// Unlike the library's Node entry, this one unpacks no more than the sizes that the archive states.
import readWorkbook from 'read-excel-file/universal';
import { MAX_IMPORT_ROWS } from '#core/limits';
import { findHeader, HEADER_WITHIN_ROWS } from './columns.js';
import { SHEET_PATH, withDrawnZeros } from './numberFormats.js';
import { refusal, REFUSALS } from './refusals.js';

const SEPARATORS = [',', ';', '\t'];
const CSV_OPTIONS = {
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_column_count: true,
  skip_empty_lines: true,
  ltrim: true,
};
// Leaves room for an empty row after each customer.
const MAX_RECORDS = 2 * MAX_IMPORT_ROWS + HEADER_WITHIN_ROWS;
const BLANK_BYTES = new Set(Buffer.from(`${SEPARATORS.join('')} \r\n`));
const BYTE_ORDER_MARK = Buffer.from('\ufeff');
// About 14 columns of the longest list. Reading takes up to eight times as much memory.
const MAX_UNPACKED_BYTES = 32 * 1024 * 1024;
const ZIP = 'PK\x03\x04';
// An .xls or a workbook with a password, and a PDF.
const OTHER_FORMATS = ['\xd0\xcf\x11\xe0', '%PDF'];

const isFilled = ({ cells }) => cells.some((cell) => String(cell ?? '').trim() !== '');

// What the parser makes of a stray quote that a later row's opening quote closes.
const hasSwallowedRows = (cell) => cell.startsWith('"') && /[\r\n]/.test(cell);

/** `{ rows, failure }`: the rows that hold something, as far as the text could be read. */
const parseCsv = (text, options) => {
  const rows = [];
  const keep = (cells, { records, empty_lines: emptyLines }) => {
    const row = records + emptyLines;
    if (options.relax_quotes && cells.some(hasSwallowedRows)) throw refusal(REFUSALS.openQuote(row));
    if (isFilled({ cells })) rows.push({ row, cells });
    if (records > MAX_RECORDS) throw refusal(REFUSALS.tooManyRows);
  };
  try {
    parse(text, { ...CSV_OPTIONS, ...options, on_record: keep });
    return { rows };
  } catch (error) {
    if (error.code !== 'CSV_QUOTE_NOT_CLOSED') return { rows, failure: error };
    return { rows, failure: refusal(REFUSALS.openQuote(error.records + error.empty_lines + 1)) };
  }
};

const readCsv = (bytes) => {
  const start = BYTE_ORDER_MARK.equals(bytes.subarray(0, BYTE_ORDER_MARK.length))
    ? BYTE_ORDER_MARK.length
    : 0;
  // A sheet whose columns were formatted whole is saved with a million empty rows at its end.
  const end = bytes.findLastIndex((byte) => !BLANK_BYTES.has(byte)) + 1;
  // Left as bytes, since the parser would copy a string whole at each try.
  const text = Buffer.from(bytes.buffer, bytes.byteOffset + start, end - start);
  if (!isUtf8(text) || text.includes(0)) throw refusal(REFUSALS.notUtf8);
  if (text.length === 0) throw refusal(REFUSALS.empty);
  // Counting separators goes wrong under a title, and with names like "Lee, Ann".
  const delimiter = SEPARATORS.find((each) =>
    findHeader(parseCsv(text, { delimiter: each, relax_quotes: true, to: HEADER_WITHIN_ROWS }).rows),
  );
  if (!delimiter) throw refusal(REFUSALS.noHeader);
  // Strictly first, since a well-formed note can look just like rows that a stray quote has swallowed.
  const strict = parseCsv(text, { delimiter });
  const { rows, failure } =
    strict.failure instanceof CsvError ? parseCsv(text, { delimiter, relax_quotes: true }) : strict;
  if (failure) throw failure;
  return rows;
};

const unpackedBytes = (bytes) => {
  let total = 0;
  unzipSync(bytes, { filter: ({ originalSize }) => void (total += originalSize) });
  return total;
};

// A spreadsheet shows a rounded number as 5.55201E+09. Some store an exact one as 5.5520133E9.
const parseNumber = (stored) => (/e\+|^0\d/i.test(stored) ? stored : String(Number(stored)));

// Only a cell that holds something has a closing tag.
const FILLED_ROW_END = '</c></row>';

const isTooLong = ({ buffer, byteOffset, length }) => {
  const xml = Buffer.from(buffer, byteOffset, length);
  let count = 0;
  for (let at = xml.indexOf(FILLED_ROW_END); at >= 0; at = xml.indexOf(FILLED_ROW_END, at + 1)) count += 1;
  return count > MAX_RECORDS;
};

/** `{ sheets }`, or why the workbook is `refused`. */
const readSheets = async (bytes) => {
  if (unpackedBytes(bytes) > MAX_UNPACKED_BYTES) return { refused: REFUSALS.tooMuch };
  // The reader cannot stop early, and may take half a minute over 350,000 rows.
  if (Object.values(unzipSync(bytes, { filter: ({ name }) => SHEET_PATH.test(name) })).some(isTooLong))
    return { refused: REFUSALS.tooManyRows };
  return { sheets: await readWorkbook(withDrawnZeros(bytes), { parseNumber }) };
};

const readXlsx = async (bytes) => {
  const { sheets, refused } = await readSheets(bytes).catch(() => ({ refused: REFUSALS.otherFormat }));
  if (refused) throw refusal(refused);
  const toRow = (cells, index) => ({ row: index + 1, cells });
  const lists = sheets
    .map(({ sheet, data }) => ({ sheet, rows: data.map(toRow).filter(isFilled) }))
    .filter(({ rows }) => findHeader(rows));
  if (lists.length === 0) throw refusal(REFUSALS.noHeader);
  if (lists.length > 1) throw refusal(REFUSALS.twoLists(lists[0].sheet, lists[1].sheet));
  return lists[0].rows;
};

/** The list's filled rows as `{ row, cells }`, numbered as a spreadsheet does. The bytes decide the format. */
export const readTable = async (bytes) => {
  const signature = String.fromCharCode(...bytes.subarray(0, ZIP.length));
  if (OTHER_FORMATS.includes(signature)) throw refusal(REFUSALS.otherFormat);
  return signature === ZIP ? readXlsx(bytes) : readCsv(bytes);
};
