export const formatCount = (count) => count.toLocaleString('en-US');

export const describeCounts = (counts) =>
  Object.keys(counts)
    .sort()
    .map((name) => `${formatCount(counts[name]).padStart(11)}  ${name}`)
    .join('\n');

export const describeFailure = ({ invariant, detail, seed, episode, operations, step, events }, shown = 40) =>
  [
    ...events.slice(-shown),
    '',
    `FAILED ${invariant}: ${detail}`,
    `Seed ${seed}, episode ${episode}, step ${step}. To replay it:`,
    `  npm run simulate -- --seed ${seed} --episode ${episode} --operations ${operations}`,
  ].join('\n');
