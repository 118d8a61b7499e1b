import { formatDate } from '@store-staff/core/dates';
import { sumOf } from '@store-staff/core/formulas';
import { formatMoney } from '@store-staff/core/money';
import { countOf } from '@store-staff/core/text';

export const hasActivity = ({ status }) => status !== 'none';

export const isUnlocked = (day) => hasActivity(day) && day.status !== 'locked';

export const summarizeTrend = (days) => {
  const ranked = days.filter(hasActivity).sort((a, b) => b.profitCents - a.profitCents);
  return {
    totalCents: sumOf(ranked, 'profitCents'),
    best: ranked[0],
    worst: ranked.at(-1),
    activeCount: ranked.length,
    unlockedCount: ranked.filter(isUnlocked).length,
  };
};

const describeBar = (day) => {
  const profit = hasActivity(day) ? formatMoney(day.profitCents) : 'no activity';
  return `${formatDate(day.businessDate, 'short')}: ${profit}${isUnlocked(day) ? ', not locked' : ''}`;
};

/** Every bar of the chart, in words. */
export const describeTrend = (days) =>
  `Profit for ${countOf(days.length, 'day')}. ${days.map(describeBar).join('. ')}`;
