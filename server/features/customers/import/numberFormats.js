// A workbook stores 07700 900123 as 7700900123, with a format that draws the zero. Its reader ignores formats.
import { strFromU8, unzipSync, zipSync } from 'fflate';

const STYLES_PATH = /(^|\/)styles\.xml$/;
export const SHEET_PATH = /(^|\/)worksheets\/[^/]+\.xml$/;
const LITERAL = /"[^"]*"|\\./g;

// Only of these styles, since `replace` holds all its matches at once, and a wide sheet's would fill the heap.
const numberCellsOf = (styleIds) =>
  new RegExp(
    String.raw`(<c\b(?![^<>]* t="[^n])[^<>]* s="(${styleIds.join('|')})"[^<>]*>\s*<v>)([\d.E]+)(?=<)`,
    'g',
  );

const tagsIn = (xml, name) => xml.match(new RegExp(`<${name} [^<>]*>`, 'g')) ?? [];
const attributeOf = (tag, name) => tag.match(new RegExp(` ${name}="([^"]*)"`))?.[1].replaceAll('&quot;', '"');

/** `00000\ 000000` pads a number to a `width`, and `"0"#` puts `zeros` before it. Null for a format that does neither. */
const leadingZerosOf = (format = '') => {
  const positive = format.replace(/\[[^[\]]*\]/g, '').split(';')[0];
  const zeros = positive.match(/^(?:\\?\()?["\\]\(?(0+)/)?.[1] ?? '';
  const [whole] = positive.replace(LITERAL, '').split('.');
  const width = whole.replace(/^[^0]*|[^0#]/g, '').length;
  return zeros || width > 1 ? { zeros, width } : null;
};

const zerosByStyle = (bytes) => {
  const [styles] = Object.values(unzipSync(bytes, { filter: ({ name }) => STYLES_PATH.test(name) }));
  const [formatList, styleList = ''] = styles ? strFromU8(styles).split(/<\/?cellXfs/) : [''];
  const formats = new Map(
    tagsIn(formatList, 'numFmt').map((tag) => [attributeOf(tag, 'numFmtId'), attributeOf(tag, 'formatCode')]),
  );
  return tagsIn(styleList, 'xf').map((tag) => leadingZerosOf(formats.get(attributeOf(tag, 'numFmtId'))));
};

// One character for each byte, which keeps UTF-8 as it is in half the memory that decoding it takes.
const editBytes = ({ buffer, byteOffset, length }, edit) =>
  Buffer.from(edit(Buffer.from(buffer, byteOffset, length).toString('latin1')), 'latin1');

/** The workbook, with the leading zeros that it draws written into its whole numbers. */
export const withDrawnZeros = (bytes) => {
  const styles = zerosByStyle(bytes);
  if (!styles.some(Boolean)) return bytes;
  const draw = (cell, opening, style, stored) => {
    if (!Number.isSafeInteger(Number(stored))) return cell;
    return opening + styles[style].zeros + String(Number(stored)).padStart(styles[style].width, '0');
  };
  const cells = numberCellsOf([...styles.keys()].filter((style) => styles[style]));
  const files = unzipSync(bytes);
  for (const path of Object.keys(files).filter((each) => SHEET_PATH.test(each)))
    files[path] = editBytes(files[path], (xml) => xml.replace(cells, draw));
  return zipSync(files, { level: 0 });
};
