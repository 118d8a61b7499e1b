import { formatNearDate } from '@store-staff/core/dates';
import { EXPENSE_FIELDS } from '@store-staff/core/formulas';
import { msg, t, translated } from '@store-staff/core/language';
import { figureLabels } from '@store-staff/core/messages';
import { formatMoney } from '@store-staff/core/money';

export const periodLabels = translated({
  yesterday: msg('Yesterday'),
  thisWeek: msg('This week'),
  lastWeek: msg('Last week'),
  last7Days: msg('Last 7 days'),
  thisMonth: msg('This month'),
  lastMonth: msg('Last month'),
});

/** The lines that lead to Profit. */
export const profitTerms = () => [
  { field: 'totalInCents', label: t('Machines IN'), factor: 1 },
  { field: 'totalOutCents', label: t('Machines OUT'), factor: -1 },
  ...EXPENSE_FIELDS.map((field) => ({ field, label: figureLabels[field], factor: -1 })),
];

export const formatRange = ({ from, to }, today) =>
  from === to ? formatNearDate(from, today) : `${formatNearDate(from, today)} – ${formatNearDate(to, today)}`;

export const describeChange = ({ profitCents, previous, to, provisional }, today) => {
  const [change, before] = [profitCents - previous.profitCents, formatRange(previous, today)];
  if (change === 0) return t('The same as {before}', { before });
  // Today's reports are mostly still to come, and the period before has all of its own.
  if (change < 0 && to === today && provisional)
    return t('So far, {amount} less than {before}', { amount: formatMoney(-change), before });
  return change > 0
    ? t('{amount} more than {before}', { amount: formatMoney(change), before })
    : t('{amount} less than {before}', { amount: formatMoney(-change), before });
};

export const describePrevious = (cents) => t('Period before: {amount}', { amount: formatMoney(cents) });

export const markProvisional = (label, isProvisional) =>
  isProvisional ? t('{label} (provisional)', { label }) : label;
