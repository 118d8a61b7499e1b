// The machines themselves. Only the first has IN 2 and OUT 2, whatever the others are marked as.
import { METERS } from '../model/books.js';

const byMeter = (valueOf) => Object.fromEntries(METERS.map((meter) => [meter, valueOf(meter)]));

/** Gives a function that plays them for one shift, and tells by machine what its meters really did. */
export const createMachines = (random, machines) => {
  const someCents = (index, most) =>
    byMeter((meter) => (index > 0 && meter.includes('2') ? 0 : random.between(1, most)));
  const totals = machines.map((_, index) => someCents(index, 20_000_000));

  const play = (index) => {
    const before = totals[index];
    const isReset = random.chance(0.04);
    const amounts = random.chance(0.15) ? byMeter(() => 0) : someCents(index, 90_000);
    totals[index] = isReset
      ? someCents(index, random.pick([5000, 40_000_000]))
      : byMeter((meter) => before[meter] + amounts[meter]);
    return { before, now: totals[index], amounts, isReset };
  };
  return () => Object.fromEntries(machines.map(({ id }, index) => [id, play(index)]));
};
