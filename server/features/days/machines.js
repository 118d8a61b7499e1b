import { machineTotals } from '#core/formulas';
import { sumReadingsByMachine } from './queries.js';

/** IN, OUT and net of each machine that has a submitted reading in the range, in the machines' order. */
export const machineBreakdown = async (scope, machines, from, to) => {
  const sums = new Map((await sumReadingsByMachine(scope, from, to)).map((sum) => [sum.machineId, sum]));
  return machines
    .filter(({ id }) => sums.has(id))
    .map(({ id, label, active }) => ({ machineId: id, label, active, ...machineTotals(sums.get(id)) }));
};

export const rankedByNet = (machines) => machines.toSorted((one, other) => other.netCents - one.netCents);

/** The `same_reading` findings, in the shape that release 1's app and API have. */
export const duplicateReadingsIn = (findings) =>
  findings
    .filter(({ kind }) => kind === 'same_reading')
    .map(({ machineId, machineLabel, inCents, outCents, reports }) => ({
      machineId,
      label: machineLabel,
      inCents,
      outCents,
      netCents: inCents - outCents,
      reports,
    }));
