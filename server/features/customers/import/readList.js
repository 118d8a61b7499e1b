import { nameKeys } from '#core/customerSearch';
import { msg, translated } from '#core/language';
import { MAX_IMPORT_ROWS, MAX_NAME_LENGTH, MAX_NOTE_LENGTH, PHONE_DIGITS } from '#core/limits';
import { notedCustomerSchema } from '#core/schemas/customers';
import { digitsOf } from '#core/text';
import { DAMAGED_LETTERS, FORMULA_ERROR, hasTextMark, TOTAL_LABEL, withoutTextMark } from '../textMark.js';
import { findHeader } from './columns.js';
import { readTable } from './readTable.js';
import { refusal, REFUSALS } from './refusals.js';

const SHOWN_LENGTH = 60;

const NOT_ONE_NUMBER = msg('Write the phone as one number, with no letters or extension');
const PROBLEMS = translated({
  name: {
    too_small: msg('The name is missing'),
    too_big: msg('The name is longer than {max} characters', { max: MAX_NAME_LENGTH }),
  },
  phone: {
    too_small: msg('The phone number is missing'),
    too_big: NOT_ONE_NUMBER,
    invalid_format: NOT_ONE_NUMBER,
  },
  note: { too_big: msg('The note is longer than {max} characters', { max: MAX_NOTE_LENGTH }) },
});
const DAMAGED = msg(
  'Some letters were damaged by a wrong encoding before the file was saved. Type them again',
);
const NOT_TEXT = msg('A cell holds a date or a formula’s error. Type the name and the phone again as text');
const TOTAL = msg('This row holds a total, not a customer');
const SHIFTED = msg(
  'This row has more cells than there are headings. Put quotation marks around text with a comma in it',
);

const textOf = (cell) => String((cell instanceof Date ? cell.toJSON()?.slice(0, 10) : cell) ?? '').trim();

const textsIn = (cells, columns) =>
  columns.map((column) => withoutTextMark(textOf(cells[column]))).filter(Boolean);

const couldBePhone = (text) => digitsOf(text).length >= PHONE_DIGITS.min;

const misreading = (cells, header, typed) => {
  const read = [...header.name, ...header.phone].map((column) => cells[column]);
  if (read.some((cell) => cell instanceof Date || FORMULA_ERROR.test(cell))) return NOT_TEXT();
  const unmarked = (columns) =>
    columns.map((column) => textOf(cells[column])).filter((text) => !hasTextMark(text));
  if (TOTAL_LABEL.test(typed.name) && unmarked(header.name).some(Boolean)) return TOTAL();
  if (unmarked([...header.name, ...header.note]).some((text) => DAMAGED_LETTERS.test(text))) return DAMAGED();
  if (typed.phone.split('/').filter(couldBePhone).length > 1) return NOT_ONE_NUMBER();
  // A stray separator before the phone shows itself there. One after it would cut a name short unnoticed.
  const endsWithText = Math.max(...header.name, ...header.note) > Math.min(...header.phone);
  return endsWithText && cells.slice(header.headings.length).some(Boolean) ? SHIFTED() : null;
};

const readRow = ({ row, cells }, header) => {
  const typed = {
    name: textsIn(cells, header.name).join(' '),
    phone: textsIn(cells, header.phone).find(digitsOf) ?? '',
    note: textsIn(cells, header.note).join(' '),
  };
  const { data, error } = notedCustomerSchema.safeParse(typed);
  const issue = error?.issues[0];
  const message =
    misreading(cells, header, typed) ?? (issue && (PROBLEMS[issue.path[0]][issue.code] ?? issue.message));
  if (!message) return { customer: { ...data, ...nameKeys(data.name) } };
  const shown = (text) => text.slice(0, SHOWN_LENGTH).toWellFormed();
  return { problem: { row, message, name: shown(typed.name), phone: shown(typed.phone) } };
};

/** A file's `customers`, the `problems` of its other rows, and the headings of the `columns` that were read. */
export const readList = async (bytes) => {
  const table = await readTable(bytes);
  const header = findHeader(table);
  if (header.repeated) throw refusal(REFUSALS.twoColumns(header.repeated));

  const columns = [...header.name, ...header.phone, ...header.note];
  const repeatsHeader = ({ cells }) => columns.every((column) => cells[column] === header.headings[column]);
  const rows = table.slice(header.index + 1).filter((row) => !repeatsHeader(row));
  if (rows.length > MAX_IMPORT_ROWS) throw refusal(REFUSALS.tooManyRows);

  const read = rows.map((row) => readRow(row, header));
  return {
    customers: read.flatMap(({ customer }) => customer ?? []),
    problems: read.flatMap(({ problem }) => problem ?? []),
    columns: columns.map((column) => header.headings[column]),
  };
};
