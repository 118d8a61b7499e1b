import { formatDate } from '@store-staff/core/dates';
import { EXPENSE_FIELDS } from '@store-staff/core/formulas';
import { msg, t, translated } from '@store-staff/core/language';
import { cashoutTypeLabels, figureLabels } from '@store-staff/core/messages';
import { html } from '@/device/html';
import { describeFinding } from '@/features/day/findingWording';
import { cashoutsTable, grid, machinesTable, remarks, row, sheet } from '@/features/day/paper/parts';
import { pageStyles } from '@/features/day/paper/styles';
import { hasActivity, isUnlocked } from '@/features/day/trend';
import { formatRange, markProvisional, profitTerms } from '@/features/period/wording';

const totalsTable = (summary) => {
  const periods = [summary, summary.previous];
  const amounts = (field, factor = 1) => periods.map((period) => factor * period[field]);
  return html`<h2>${t('Summary')}</h2>
    ${grid(
      ['', ...periods.map((period) => formatRange(period, summary.to))],
      [
        profitTerms().map(({ field, label, factor }) => row(label, amounts(field, factor))),
        row(t('Profit'), amounts('profitCents'), 'total'),
      ],
    )}`;
};

const CHECK_HEADINGS = translated({
  overShortCents: msg('Over or short'),
  paidOverOutCents: msg('Paid over OUT'),
});

const peopleTable = ({ staff }) => {
  const types = Object.keys(cashoutTypeLabels);
  const checks = Object.keys(CHECK_HEADINGS).filter((field) =>
    staff.some((person) => person[field] !== null),
  );
  const headings = [
    t('Staff'),
    ...Object.values(cashoutTypeLabels),
    t('All cashouts'),
    ...checks.map((field) => CHECK_HEADINGS[field]),
  ];
  const personRow = (person) =>
    row(person.staffName, [
      ...types.map((type) => person.cashouts.byType[type]),
      person.cashoutsCents,
      ...checks.map((field) => person[field]),
    ]);
  return (
    staff.length > 0 &&
    html`<h2>${t('People')}</h2>
      ${grid(headings, staff.map(personRow))}`
  );
};

const daysTable = (summary) => {
  const amounts = (day) => [...profitTerms().map(({ field }) => day[field]), day.profitCents];
  const labelOf = (day) => markProvisional(formatDate(day.businessDate), isUnlocked(day));
  return html`<h2>${t('Days')}</h2>
    ${grid(
      [t('Date'), 'IN', 'OUT', ...EXPENSE_FIELDS.map((field) => figureLabels[field]), t('Profit')],
      [
        summary.days.filter(hasActivity).map((day) => row(labelOf(day), amounts(day))),
        row(t('All days'), amounts(summary), 'total'),
      ],
    )}`;
};

const describeDated = (finding) => {
  const words = describeFinding(finding);
  return { ...words, title: `${formatDate(finding.businessDate)} · ${words.title}` };
};

/** A period's summary on full pages. */
export const periodSheet = (storeName, summary) => {
  const dates = `${formatDate(summary.from, 'withYear')} – ${formatDate(summary.to, 'withYear')}`;
  const isLocked = !summary.provisional;
  const standing = isLocked
    ? t('Every day with activity is locked.')
    : t('Not every day is locked. These figures can still change.');
  return sheet(
    pageStyles,
    { storeName, title: t('Summary, {dates}', { dates }), isLocked, notes: [standing], asOf: summary },
    [
      html`<div class="pair">
        <section>${totalsTable(summary)}</section>
        <section>${cashoutsTable(summary.cashouts)}</section>
      </div>`,
      remarks(t('Worth a look'), summary.findings.map(describeDated)),
      peopleTable(summary),
      daysTable(summary),
      machinesTable(dates, isLocked, summary),
    ],
  );
};
