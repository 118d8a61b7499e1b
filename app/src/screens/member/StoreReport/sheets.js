import { formatDate } from '@store-staff/core/dates';
import { EXPENSE_FIELDS, storeFinalOf } from '@store-staff/core/formulas';
import { t } from '@store-staff/core/language';
import { figureLabels } from '@store-staff/core/messages';
import { html } from '@/device/html';
import { eventsOf } from '@/features/day/dayEvents';
import { describeFinding } from '@/features/day/findingWording';
import { describeLock, isCounted, shiftPill, shiftsLeftOut } from '@/features/day/labels';
import { cashoutsTable, grid, machinesTable, moment, remarks, row, sheet } from '@/features/day/paper/parts';
import { pageStyles, ticketStyles } from '@/features/day/paper/styles';

const describeStanding = ({ lock, submittedAt }) => {
  if (lock) {
    const locked = describeLock({ ...lock, lockedAtLabel: moment(lock.localDate, lock.localTime) });
    return lock.reason ? [locked, t('Reason: {reason}', { reason: lock.reason })] : [locked];
  }
  return [
    submittedAt
      ? t('Submitted, not locked. These figures can still change.')
      : t('Not submitted. These figures can still change.'),
  ];
};

const summary = (report) =>
  html`<h2>${t('Summary')}</h2>
    <table class="figures">
      ${row(t('Machines IN'), [report.totalInCents])} ${row(t('Machines OUT'), [-report.totalOutCents])}
      ${EXPENSE_FIELDS.map((field) => row(figureLabels[field], [-(report[field] ?? 0)]))}
      ${row(t('Profit'), [report.profitCents], 'total')}
      ${row(figureLabels.bankStartCents, [report.bankStartCents])}
      ${row(t('Final'), [storeFinalOf(report)], 'total')}
    </table>
    ${report.note && html`<p class="note">${t('Note: {note}', { note: report.note })}</p>`}`;

const uncountedNote = (report) => {
  const names = shiftsLeftOut(report).map(({ staffName }) => staffName);
  return (
    names.length > 0 &&
    html`<p class="note">${t('No submitted shift report from: {names}', { names: names.join(', ') })}</p>`
  );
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
  html`<h2>${t('Shifts')}</h2>
    ${grid([t('Staff'), t('Start'), t('Extra'), 'IN', 'OUT', t('Payout'), t('Final')], shifts.map(shiftRow))}`;

const countedDrawers = ({ shifts }) =>
  shifts.filter(({ overShortCents }) => Number.isInteger(overShortCents));

const drawerLines = (drawers) =>
  drawers.length > 0 &&
  html`<h2>${t('Drawers, over or short')}</h2>
    <table>
      ${drawers.map(({ staffName, overShortCents }) => row(staffName, [overShortCents]))}
    </table>`;

const drawerRow = ({ staffName, toSafeCents, expectedCashCents, countedCents, overShortCents }) =>
  row(staffName, [toSafeCents, expectedCashCents, countedCents, overShortCents]);

const drawersTable = (drawers) =>
  drawers.length > 0 &&
  html`<h2>${t('Drawers')}</h2>
    ${grid([t('Staff'), t('To safe'), t('Expected'), t('Counted'), t('Over or short')], drawers.map(drawerRow))}`;

const dateOf = (report) => formatDate(report.businessDate, 'withYear');

const headingOf = (storeName, report) => ({
  storeName,
  title: t('Store Report, {date}', { date: dateOf(report) }),
  isLocked: Boolean(report.lock),
  notes: describeStanding(report),
  asOf: report,
});

/** The day's totals as a narrow ticket. */
export const shortSheet = (storeName, report) =>
  sheet(ticketStyles, headingOf(storeName, report), [
    summary(report),
    uncountedNote(report),
    cashoutsTable(report.cashouts),
    drawerLines(countedDrawers(report)),
  ]);

/** The totals with every shift and machine behind them, on full pages. */
export const detailedSheet = (storeName, report) =>
  sheet(pageStyles, headingOf(storeName, report), [
    html`<div class="pair">
      <section>${summary(report)}</section>
      <section>${cashoutsTable(report.cashouts)}</section>
    </div>`,
    shiftsTable(report),
    drawersTable(countedDrawers(report)),
    remarks(t('Worth a look'), report.findings.map(describeFinding)),
    remarks(t('Also on this day'), eventsOf(report)),
    machinesTable(dateOf(report), Boolean(report.lock), report),
  ]);
