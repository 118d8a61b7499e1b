import { readingsTotals } from '#core/formulas';
import { groupBy } from '#core/groupBy';
import { sumReadingsByMachine } from './queries.js';

/** IN, OUT and net of each machine that has any of these readings, in the machines' order. */
export const netsOfMachines = (machines, readings) => {
  const readingsOf = groupBy(readings, ({ machineId }) => machineId);
  return machines
    .filter(({ id }) => readingsOf.has(id))
    .map(({ id, label, active }) => {
      const { totalInCents: inCents, totalOutCents: outCents } = readingsTotals(readingsOf.get(id));
      return { machineId: id, label, active, inCents, outCents, netCents: inCents - outCents };
    });
};

export const machineBreakdown = async (scope, machines, from, to) =>
  netsOfMachines(machines, await sumReadingsByMachine(scope, from, to));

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
