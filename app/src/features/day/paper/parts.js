// What the printed sheets of a day and of a period share.
import { formatDate } from '@store-staff/core/dates';
import { currentLanguage, t } from '@store-staff/core/language';
import { cashoutStatusLabels, cashoutTypeLabels } from '@store-staff/core/messages';
import { moneyOrDash } from '@store-staff/core/money';
import { html } from '@/device/html';
import { machineLabel } from '../labels';

export const row = (label, amounts, kind = '') =>
  html`<tr class="${kind}">
    <td>${label}</td>
    ${amounts.map((cents) => html`<td class="money">${moneyOrDash(cents)}</td>`)}
  </tr>`;

export const grid = ([first, ...headings], rows) =>
  html`<table class="grid">
    <thead>
      <tr>
        <th>${first}</th>
        ${headings.map((heading) => html`<th class="money">${heading}</th>`)}
      </tr>
    </thead>
    <tbody>
      ${rows}
    </tbody>
  </table>`;

// Paper outlives "today", so its times always carry their date.
export const moment = (date, time) => `${formatDate(date, 'withYear')}, ${time}`;

export const cashoutsTable = ({ byType, completedCents, pendingCents, rejectedCents }) =>
  html`<h2>${t('Cashouts, not part of Profit')}</h2>
    <table>
      ${Object.entries(cashoutTypeLabels).map(([type, label]) => row(label, [byType[type]]))}
      ${row(t('All completed'), [completedCents], 'total')}
      ${row(cashoutStatusLabels.pending_approval, [pendingCents])}
      ${row(t('Rejected or reversed'), [rejectedCents])}
    </table>`;

export const machinesTable = (dates, isLocked, { machines, totalInCents, totalOutCents }) =>
  machines.length > 0 &&
  html`<h2>${t('Machines')}</h2>
    ${grid(
      // This heading repeats on every further page, which would otherwise not say what it is.
      [
        isLocked ? t('{dates}, locked', { dates }) : t('{dates}, provisional', { dates }),
        'IN',
        'OUT',
        t('Net'),
      ],
      [
        machines.map((machine) =>
          row(machineLabel(machine), [machine.inCents, machine.outCents, machine.netCents]),
        ),
        row(t('All machines'), [totalInCents, totalOutCents, totalInCents - totalOutCents], 'total'),
      ],
    )}`;

export const remarks = (heading, items) =>
  items.length > 0 &&
  html`<h2>${heading}</h2>
    <ul>
      ${items.map(
        ({ title, amount, who, detail }) =>
          html`<li><b>${[title, amount, who].filter(Boolean).join(' · ')}.</b> ${detail}</li>`,
      )}
    </ul>`;

/** `asOf` is the server's answer, for its `localDate` and `localTime`. */
export const sheet = (styles, { storeName, title, isLocked, notes, asOf }, body) =>
  html`<!doctype html>
    <html lang="${currentLanguage()}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width" />
        <title>${storeName}, ${title}</title>
        ${styles}
      </head>
      <body>
        <header>
          <div>
            <h1>${storeName}</h1>
            <p>${title}</p>
          </div>
          <div class="state">
            <p class="stamp ${isLocked ? '' : 'provisional'}">${isLocked ? t('LOCKED') : t('PROVISIONAL')}</p>
            ${notes.map((line) => html`<p class="note">${line}</p>`)}
          </div>
        </header>
        ${body}
        <footer>${t('As of {time}, store time', { time: moment(asOf.localDate, asOf.localTime) })}</footer>
      </body>
    </html>`;
