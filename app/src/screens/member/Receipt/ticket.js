import { formatReceiptId } from '@store-staff/core/codes';
import { currentLanguage, msg, t } from '@store-staff/core/language';
import { messages } from '@store-staff/core/messages';
import { formatMoney } from '@store-staff/core/money';
import { html } from '@/device/html';
import { describeDecision, statusPill } from '@/features/cashouts/cashoutLooks';
import { detailsOf } from './details';

// It leaves with the customer, so not even the first one tells anybody to pay.
const notAVoucher = msg('A record only. Not redeemable for cash.');

export const ticketText = ({ cashout, storeName, isCopy }) =>
  [
    t('{storeName}: cashout receipt', { storeName }),
    isCopy && messages.receiptCopy,
    `${formatMoney(cashout.amountCents)} · ${statusPill(cashout).label}`,
    describeDecision(cashout),
    ...detailsOf(cashout).map(([label, text]) => `${label}: ${text}`),
    notAVoucher(),
  ]
    .filter(Boolean)
    .join('\n');

/** Black on white and at most 72 mm wide: it fills an 80 mm roll and shrinks to a 58 mm one. */
export const ticketHtml = ({ cashout, storeName, isCopy }) =>
  html`<!doctype html>
    <html lang="${currentLanguage()}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${t('Receipt {id}', { id: formatReceiptId(cashout.id) })}</title>
        <style>
          @page {
            margin: 4mm;
          }
          body {
            max-width: 72mm;
            margin: 0 auto;
            font:
              9.5pt/1.35 Helvetica,
              Arial,
              sans-serif;
            color: #000;
            text-align: center;
            overflow-wrap: anywhere;
          }
          h1 {
            margin: 0;
            font-size: 13pt;
          }
          p {
            margin: 1mm 0;
          }
          .copy {
            margin: 2mm 0;
            padding: 1.5mm;
            border: 0.5mm solid;
            font-weight: bold;
          }
          .amount {
            margin-top: 3mm;
            font-size: 19pt;
            font-weight: bold;
          }
          table {
            width: 100%;
            margin: 3mm 0;
            padding: 2mm 0;
            border: dashed;
            border-width: 0.3mm 0;
          }
          th {
            padding-right: 2mm;
            font-weight: normal;
            text-align: left;
            vertical-align: top;
            white-space: nowrap;
          }
          td {
            font-weight: bold;
            text-align: right;
          }
        </style>
      </head>
      <body>
        <h1>${storeName}</h1>
        <p>${t('Cashout receipt')}</p>
        ${isCopy && html`<p class="copy">${messages.receiptCopy}</p>`}
        <p class="amount">${formatMoney(cashout.amountCents)}</p>
        <p><b>${statusPill(cashout).label}</b></p>
        <p>${describeDecision(cashout)}</p>
        <table>
          ${detailsOf(cashout).map(
            ([label, text]) =>
              html`<tr>
                <th>${label}</th>
                <td>${text}</td>
              </tr>`,
          )}
        </table>
        <p>${notAVoucher()}</p>
      </body>
    </html>`;
