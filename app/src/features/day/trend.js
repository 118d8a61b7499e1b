import { formatDate } from '@store-staff/core/dates';
import { t } from '@store-staff/core/language';
import { formatMoney } from '@store-staff/core/money';

export const hasActivity = ({ status }) => status !== 'none';

export const isUnlocked = (day) => hasActivity(day) && day.status !== 'locked';

export const summarizeTrend = (days) => {
  const active = days.filter(hasActivity);
  // A day that is still a draft lacks shifts or expenses, and would often pass for the best or the worst.
  const ranked = active
    .filter(({ status }) => status !== 'draft')
    .sort((a, b) => b.profitCents - a.profitCents);
  return {
    best: ranked[0],
    worst: ranked.at(-1),
    activeCount: active.length,
    unlockedCount: active.filter(isUnlocked).length,
  };
};

const describeBar = (day) => {
  const date = formatDate(day.businessDate, 'short');
  if (!hasActivity(day)) return t('{date}: no activity', { date });
  const amount = formatMoney(day.profitCents);
  return isUnlocked(day) ? t('{date}: {amount}, not locked', { date, amount }) : `${date}: ${amount}`;
};

/** Every bar of the chart, in words. */
export const describeTrend = (days) =>
  [
    t('Profit for {count, plural, one {# day} other {# days}}', { count: days.length }),
    ...days.map(describeBar),
  ].join('. ');
