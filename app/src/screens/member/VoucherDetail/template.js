import { formatCode } from '@store-staff/core/codes';
import { formatDate } from '@store-staff/core/dates';
import { formatMoney } from '@store-staff/core/money';
import { create as encodeQr } from 'qrcode';
import { html } from '@/device/html';

// The strongest correction at which 12 characters still fit the smallest QR, whose modules print largest.
export const QR_CORRECTION = 'Q';
const QUIET_MODULES = 4;
const SHEET_COLUMNS = 3;

const TICKET_MM = { width: 58, height: 105 };
const toPoints = (mm) => Math.round((mm / 25.4) * 72);
export const TICKET_SIZE_PT = { width: toPoints(TICKET_MM.width), height: toPoints(TICKET_MM.height) };

const qrOf = (code) => {
  const { size, data } = encodeQr(code, { errorCorrectionLevel: QR_CORRECTION }).modules;
  const squares = Array.from(data, (isDark, index) =>
    isDark ? `M${index % size} ${Math.floor(index / size)}h1v1h-1z` : '',
  );
  const side = size + 2 * QUIET_MODULES;
  return html`<svg
    viewBox="${-QUIET_MODULES} ${-QUIET_MODULES} ${side} ${side}"
    role="img"
    aria-label="QR code"
  >
    <path d="${squares}" />
  </svg>`;
};

const faceOf = (storeName, { code, amountCents, issuedDate }) => html`
  <article>
    <h1>${storeName}</h1>
    <p class="amount">${formatMoney(amountCents)}</p>
    ${qrOf(code)}
    <p class="code">${formatCode(code)}</p>
    <p>Voucher · pays once</p>
    <p>Issued ${formatDate(issuedDate, 'withYear')}</p>
  </article>
`;

const documentOf = (title, layoutCss, body) =>
  html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title}</title>
        <style>
          * {
            box-sizing: border-box;
            margin: 0;
          }
          body {
            color: #000;
            background: #fff;
            font:
              8pt/1.25 Helvetica,
              Arial,
              sans-serif;
            text-align: center;
          }
          h1 {
            font-size: 9pt;
            overflow-wrap: anywhere;
          }
          svg {
            display: block;
            margin: 0 auto;
          }
          .amount {
            font-size: 17pt;
            font-weight: bold;
          }
          .code {
            margin-bottom: 1mm;
            font:
              bold 12pt Menlo,
              Consolas,
              monospace;
            white-space: nowrap;
          }
        </style>
        ${layoutCss}
      </head>
      <body>
        ${body}
      </body>
    </html>`;

/** One voucher, as wide as a receipt printer's roll. */
export const voucherTicket = (storeName, voucher) =>
  documentOf(
    'Voucher',
    html`<style>
      @page {
        size: ${TICKET_MM.width}mm ${TICKET_MM.height}mm;
        margin: 0;
      }
      article {
        width: ${TICKET_MM.width}mm;
        max-width: 100%;
        margin: 0 auto;
        padding: 6mm 5mm 0;
      }
      h1 {
        margin-bottom: 2mm;
        padding-bottom: 2mm;
        border-bottom: 1px dashed #000;
        font-size: 10pt;
      }
      svg {
        width: 48mm;
        height: 48mm;
      }
    </style>`,
    faceOf(storeName, voucher),
  );

/** Vouchers in rows with lines to cut along. Four rows fit both A4 and US Letter, and none is ever split. */
export const voucherSheet = (storeName, vouchers) => {
  const rows = Array.from({ length: Math.ceil(vouchers.length / SHEET_COLUMNS) }, (_, row) =>
    vouchers.slice(row * SHEET_COLUMNS, (row + 1) * SHEET_COLUMNS),
  );
  return documentOf(
    'Vouchers',
    html`<style>
      @page {
        margin: 10mm;
      }
      section {
        display: flex;
        break-inside: avoid;
      }
      article {
        display: flex;
        flex-direction: column;
        justify-content: center;
        width: 33.3%;
        min-height: 63mm;
        padding: 2mm;
        border: 1px dashed #888;
      }
      svg {
        width: 33mm;
        height: 33mm;
      }
    </style>`,
    rows.map((row) => html`<section>${row.map((voucher) => faceOf(storeName, voucher))}</section>`),
  );
};
