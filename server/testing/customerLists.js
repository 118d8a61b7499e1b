import { strToU8, zipSync } from 'fflate';

const XLSX_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

const SCHEMAS = 'http://schemas.openxmlformats.org';
const MAIN = `xmlns="${SCHEMAS}/spreadsheetml/2006/main"`;
const RELATION = `${SCHEMAS}/officeDocument/2006/relationships`;

const cellXml = (value, at) => {
  if (value === null) return '';
  const style = value.format === undefined ? '' : ` s="${value.format}"`;
  if (typeof value !== 'string') return `<c r="${at}"${style}><v>${value.stored ?? value}</v></c>`;
  return `<c r="${at}" t="inlineStr"><is><t>${value.replaceAll('&', '&amp;').replaceAll('<', '&lt;')}</t></is></c>`;
};

const rowXml = (cells, index) => {
  const toXml = (value, column) => cellXml(value, `${String.fromCharCode(65 + column)}${index + 1}`);
  return `<row r="${index + 1}">${cells.map(toXml).join('')}</row>`;
};

const stylesXml = (formats) => {
  const each = (toXml) =>
    formats.map((code, index) => toXml(164 + index, code.replaceAll('"', '&quot;'))).join('');
  const codes = each((id, code) => `<numFmt numFmtId="${id}" formatCode="${code}"/>`);
  const styles = each((id) => `<xf numFmtId="${id}"/>`);
  return `<styleSheet ${MAIN}><numFmts>${codes}</numFmts><cellXfs>${styles}</cellXfs></styleSheet>`;
};

/**
 * An .xlsx of `{ sheetName: rows }`, where rows may also be XML. A cell is text, a number, null or
 * `{ stored, format }`, whose format is an index into `formats`.
 */
export const workbookOf = (sheets, formats = []) => {
  const each = (toXml) => Object.keys(sheets).map(toXml).join('');
  const files = {
    'xl/workbook.xml': `<workbook ${MAIN} xmlns:r="${RELATION}"><sheets>${each(
      (name, index) => `<sheet name="${name}" sheetId="${index + 1}" r:id="r${index}"/>`,
    )}</sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': `<Relationships xmlns="${SCHEMAS}/package/2006/relationships">${each(
      (_name, index) =>
        `<Relationship Id="r${index}" Type="${RELATION}/worksheet" Target="worksheets/sheet${index}.xml"/>`,
    )}<Relationship Id="styles" Type="${RELATION}/styles" Target="styles.xml"/></Relationships>`,
    'xl/styles.xml': stylesXml(formats),
  };
  for (const [index, rows] of Object.values(sheets).entries()) {
    const xml = typeof rows === 'string' ? rows : rows.map(rowXml).join('');
    files[`xl/worksheets/sheet${index}.xml`] = `<worksheet ${MAIN}><sheetData>${xml}</sheetData></worksheet>`;
  }
  return zipSync(Object.fromEntries(Object.entries(files).map(([path, xml]) => [path, strToU8(xml)])));
};

/** Sends text or bytes to the import: `{ status, body }`. */
export const sendList = async (server, { storeId, session }, file, { preview = false } = {}) => {
  const response = await fetch(`${server.url}/api/v1/stores/${storeId}/customers/import?preview=${preview}`, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${session.accessToken}`,
      'content-type': typeof file === 'string' ? 'text/csv' : XLSX_TYPE,
    },
    body: file,
  });
  return { status: response.status, body: await response.json() };
};
