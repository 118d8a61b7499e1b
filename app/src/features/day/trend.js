import { formatDate } from '@store-staff/core/dates';
import { formatMoney } from '@store-staff/core/money';
import { countOf } from '@store-staff/core/text';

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
  const profit = hasActivity(day) ? formatMoney(day.profitCents) : 'no activity';
  return `${formatDate(day.businessDate, 'short')}: ${profit}${isUnlocked(day) ? ', not locked' : ''}`;
};

/** Every bar of the chart, in words. */
export const describeTrend = (days) =>
  `Profit for ${countOf(days.length, 'day')}. ${days.map(describeBar).join('. ')}`;
