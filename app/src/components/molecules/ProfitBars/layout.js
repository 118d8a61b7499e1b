const GAP_SHARE = 0.22;
// A cent beside thousands of dollars must still show, on its own side of the zero line.
const MIN_BAR_HEIGHT = 2;

/**
 * One bar for each amount, rising or falling from a shared zero line. Heights are in dp and widths in percent,
 * so nothing waits for a measurement. A null amount keeps its place and gets no bar.
 */
export const layOutBars = (amounts, height) => {
  const highest = Math.max(0, ...amounts);
  const lowest = Math.min(0, ...amounts);
  const scale = (height - 2 * MIN_BAR_HEIGHT) / (highest - lowest || 1);
  const zeroY = lowest < 0 ? MIN_BAR_HEIGHT + highest * scale : height - MIN_BAR_HEIGHT;
  const slot = 100 / amounts.length;

  const bars = amounts.map((cents, index) => {
    const barHeight = cents === null ? 0 : Math.max(Math.abs(cents) * scale, MIN_BAR_HEIGHT);
    return {
      x: `${slot * (index + GAP_SHARE / 2)}%`,
      width: `${slot * (1 - GAP_SHARE)}%`,
      y: cents < 0 ? zeroY : zeroY - barHeight,
      height: barHeight,
    };
  });
  return { zeroY, bars };
};
