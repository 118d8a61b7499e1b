import { formatDate } from '@store-staff/core/dates';
import { storeFinalOf } from '@store-staff/core/formulas';
import { cashoutStatusLabels, cashoutTypeLabels, figureLabels } from '@store-staff/core/messages';
import { html } from '@/device/html';
import { eventsOf } from '@/features/day/dayEvents';
import { describeFinding } from '@/features/day/findingWording';
import {
  describeLock,
  isCounted,
  machineLabel,
  moneyOrDash,
  shiftPill,
  shiftsLeftOut,
} from '@/features/day/labels';
import { EXPENSE_FIELDS } from './figures';
import { pageStyles, ticketStyles } from './sheetStyles';

const row = (label, amounts, kind = '') =>
  html`<tr class="${kind}">
    <td>${label}</td>
    ${amounts.map((cents) => html`<td class="money">${moneyOrDash(cents)}</td>`)}
  </tr>`;

const grid = ([first, ...headings], rows) =>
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
const moment = (date, time) => `${formatDate(date, 'withYear')}, ${time}`;

const describeStanding = ({ lock, submittedAt }) => {
  if (lock) {
    const locked = describeLock({ ...lock, lockedAtLabel: moment(lock.localDate, lock.localTime) });
    return lock.reason ? [locked, `Reason: ${lock.reason}`] : [locked];
  }
  return [`${submittedAt ? 'Submitted, not locked' : 'Not submitted'}. These figures can still change.`];
};

const heading = (storeName, report) =>
  html`<header>
    <div>
      <h1>${storeName}</h1>
      <p>Store Report, ${formatDate(report.businessDate, 'withYear')}</p>
    </div>
    <div class="state">
      <p class="stamp ${report.lock ? '' : 'provisional'}">${report.lock ? 'LOCKED' : 'PROVISIONAL'}</p>
      ${describeStanding(report).map((line) => html`<p class="note">${line}</p>`)}
    </div>
  </header>`;

const summary = (report) =>
  html`<h2>Summary</h2>
    <table class="figures">
      ${row('Machines IN', [report.totalInCents])} ${row('Machines OUT', [-report.totalOutCents])}
      ${EXPENSE_FIELDS.map((field) => row(figureLabels[field], [-(report[field] ?? 0)]))}
      ${row('Profit', [report.profitCents], 'total')}
      ${row(figureLabels.bankStartCents, [report.bankStartCents])}
      ${row('Final', [storeFinalOf(report)], 'total')}
    </table>
    ${report.note && html`<p class="note">Note: ${report.note}</p>`}`;

const cashouts = ({ byType, completedCents, pendingCents, rejectedCents }) =>
  html`<h2>Cashouts, not part of Profit</h2>
    <table>
      ${Object.entries(cashoutTypeLabels).map(([type, label]) => row(label, [byType[type]]))}
      ${row('All completed', [completedCents], 'total')}
      ${row(cashoutStatusLabels.pending_approval, [pendingCents])}
      ${row('Rejected or reversed', [rejectedCents])}
    </table>`;

const uncountedNote = (report) => {
  const names = shiftsLeftOut(report).map(({ staffName }) => staffName);
  return names.length > 0 && html`<p class="note">No submitted shift report from: ${names.join(', ')}</p>`;
};

const shiftRow = (shift) => {
  const name = html`${shift.staffName}<br /><span class="note">${shiftPill(shift).label}</span>`;
  // A draft's machine figures would make the columns disagree with their totals.
  if (!isCounted(shift)) return row(name, [null, null, null, null, shift.payoutCents, null]);
  const { startCents, extraCents, totalInCents, totalOutCents, payoutCents, finalCents } = shift;
  return row(name, [startCents, extraCents, totalInCents, totalOutCents, payoutCents, finalCents]);
};

const shiftsTable = ({ shifts }) =>
  shifts.length > 0 &&
  html`<h2>Shifts</h2>
    ${grid(['Staff', 'Start', 'Extra', 'IN', 'OUT', 'Payout', 'Final'], shifts.map(shiftRow))}`;

const countedDrawers = ({ shifts }) =>
  shifts.filter(({ overShortCents }) => Number.isInteger(overShortCents));

const drawerLines = (drawers) =>
  drawers.length > 0 &&
  html`<h2>Drawers, over or short</h2>
    <table>
      ${drawers.map(({ staffName, overShortCents }) => row(staffName, [overShortCents]))}
    </table>`;

const drawerRow = ({ staffName, toSafeCents, expectedCashCents, countedCents, overShortCents }) =>
  row(staffName, [toSafeCents, expectedCashCents, countedCents, overShortCents]);

const drawersTable = (drawers) =>
  drawers.length > 0 &&
  html`<h2>Drawers</h2>
    ${grid(['Staff', 'To safe', 'Expected', 'Counted', 'Over or short'], drawers.map(drawerRow))}`;

const machinesTable = ({ businessDate, lock, machines, totalInCents, totalOutCents }) =>
  machines.length > 0 &&
  html`<h2>Machines</h2>
    ${grid(
      // This heading repeats on every further page, which would otherwise not say what it is.
      [`${formatDate(businessDate, 'withYear')}, ${lock ? 'locked' : 'provisional'}`, 'IN', 'OUT', 'Net'],
      [
        machines.map((machine) =>
          row(machineLabel(machine), [machine.inCents, machine.outCents, machine.netCents]),
        ),
        row('All machines', [totalInCents, totalOutCents, totalInCents - totalOutCents], 'total'),
      ],
    )}`;

const remarks = (heading, items) =>
  items.length > 0 &&
  html`<h2>${heading}</h2>
    <ul>
      ${items.map(
        ({ title, amount, who, detail }) =>
          html`<li><b>${[title, amount, who].filter(Boolean).join(' · ')}.</b> ${detail}</li>`,
      )}
    </ul>`;

const sheet = (styles, storeName, report, body) =>
  html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width" />
        <title>${storeName} ${report.businessDate}</title>
        ${styles}
      </head>
      <body>
        ${heading(storeName, report)} ${body}
        <footer>As of ${moment(report.localDate ?? report.today, report.localTime)}, store time</footer>
      </body>
    </html>`;

/** The day's totals as a narrow ticket. */
export const shortSheet = (storeName, report) =>
  sheet(ticketStyles, storeName, report, [
    summary(report),
    uncountedNote(report),
    cashouts(report.cashouts),
    drawerLines(countedDrawers(report)),
  ]);

/** The totals with every shift and machine behind them, on full pages. */
export const detailedSheet = (storeName, report) =>
  sheet(pageStyles, storeName, report, [
    html`<div class="pair">
      <section>${summary(report)}</section>
      <section>${cashouts(report.cashouts)}</section>
    </div>`,
    shiftsTable(report),
    drawersTable(countedDrawers(report)),
    remarks('Worth a look', (report.findings ?? []).map(describeFinding)),
    remarks('Also on this day', eventsOf(report)),
    machinesTable(report),
  ]);
