import { formatCode } from '@store-staff/core/codes';
import { formatDate } from '@store-staff/core/dates';
import { currentLanguage, t } from '@store-staff/core/language';
import { formatMoney } from '@store-staff/core/money';
import { chunk } from 'es-toolkit/array/chunk';
import { create as encodeQr } from 'qrcode';
import { html } from '@/device/html';
import { papers } from '@/device/papers';

// The strongest correction at which 12 characters still fit the smallest QR, whose modules print largest.
export const QR_CORRECTION = 'Q';
const QUIET_MODULES = 4;
const SHEET_COLUMNS = 3;
// A row that spilled over would put vouchers on the backs, so these pages keep room for one to spare.
const ROWS_BEFORE_BLANK_BACK = 3;

const inMm = (length) => `${length}mm`;

const qrOf = (code) => {
  const { size, data } = encodeQr(code, { errorCorrectionLevel: QR_CORRECTION }).modules;
  const squares = Array.from(data, (isDark, index) =>
    // eslint-disable-next-line lingui/no-unlocalized-strings -- This is an SVG path.
    isDark ? `M${index % size} ${Math.floor(index / size)}h1v1h-1z` : '',
  );
  const side = size + 2 * QUIET_MODULES;
  return html`<svg
    viewBox="${-QUIET_MODULES} ${-QUIET_MODULES} ${side} ${side}"
    role="img"
    aria-label="${t('QR code')}"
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
    <p>${t('Voucher · pays once')}</p>
    <p>${t('Issued {date}', { date: formatDate(issuedDate, 'withYear') })}</p>
  </article>
`;

const documentOf = (title, layoutCss, body) =>
  html`<!doctype html>
    <html lang="${currentLanguage()}">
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
    t('Voucher'),
    html`<style>
      @page {
        size: ${inMm(papers.voucher.width)} ${inMm(papers.voucher.height)};
        margin: 0;
      }
      article {
        width: ${inMm(papers.voucher.width)};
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

const withBlankBacks = (rows) =>
  chunk(rows, ROWS_BEFORE_BLANK_BACK).map((page, index) => [
    index > 0 && html`<p class="back">&nbsp;</p>`,
    page,
  ]);

/**
 * Vouchers in rows with lines to cut along. Four rows fit both A4 and US Letter, and none is ever split.
 * `blankBacks` is for two-sided printing, where a ticket would otherwise carry a second code on its back.
 */
export const voucherSheet = (storeName, vouchers, { blankBacks }) => {
  const rows = chunk(vouchers, SHEET_COLUMNS).map(
    (row) => html`<section>${row.map((voucher) => faceOf(storeName, voucher))}</section>`,
  );
  return documentOf(
    t('Vouchers'),
    html`<style>
      @page {
        margin: 10mm;
      }
      .back {
        page-break-before: always;
        page-break-after: always;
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
    blankBacks ? withBlankBacks(rows) : rows,
  );
};
