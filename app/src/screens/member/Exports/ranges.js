import { addDays } from '@store-staff/core/dates';

const firstOfMonth = (date) => `${date.slice(0, 8)}01`;

/** The ranges that bookkeepers usually ask for, counted from the store's today. */
export const usualRanges = (today) => {
  const endOfLastMonth = addDays(firstOfMonth(today), -1);
  return [
    { label: 'Last 7 days', from: addDays(today, -6), to: today },
    { label: 'This month', from: firstOfMonth(today), to: today },
    { label: 'Last month', from: firstOfMonth(endOfLastMonth), to: endOfLastMonth },
  ];
};
