import { formatNearDate } from '@store-staff/core/dates';
import { EXPENSE_FIELDS } from '@store-staff/core/formulas';
import { figureLabels } from '@store-staff/core/messages';
import { formatMoney } from '@store-staff/core/money';

export const periodLabels = {
  yesterday: 'Yesterday',
  thisWeek: 'This week',
  lastWeek: 'Last week',
  last7Days: 'Last 7 days',
  thisMonth: 'This month',
  lastMonth: 'Last month',
};

/** The lines that lead to Profit. */
export const PROFIT_TERMS = [
  { field: 'totalInCents', label: 'Machines IN', factor: 1 },
  { field: 'totalOutCents', label: 'Machines OUT', factor: -1 },
  ...EXPENSE_FIELDS.map((field) => ({ field, label: figureLabels[field], factor: -1 })),
];

export const formatRange = ({ from, to }, today) =>
  from === to ? formatNearDate(from, today) : `${formatNearDate(from, today)} – ${formatNearDate(to, today)}`;

export const describeChange = ({ profitCents, previous }, today) => {
  const [change, before] = [profitCents - previous.profitCents, formatRange(previous, today)];
  if (change === 0) return `The same as ${before}`;
  return change > 0
    ? `${formatMoney(change)} more than ${before}`
    : `${formatMoney(-change)} less than ${before}`;
};

export const describePrevious = (cents) => `Period before: ${formatMoney(cents)}`;

export const markProvisional = (label, isProvisional) => (isProvisional ? `${label} (provisional)` : label);
