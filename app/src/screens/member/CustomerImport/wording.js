export const formatCount = (count) => count.toLocaleString('en-US');

export const addLabel = (count) => (count === 1 ? 'Add 1 customer' : `Add ${formatCount(count)} customers`);

export const addedTitle = (count) =>
  count === 1 ? '1 customer was added' : `${formatCount(count)} customers were added`;
