import { isReadingComplete } from '#core/formulas';
import { countActiveMachines } from '../machines/queries.js';
import { selectReadings } from '../machines/readings/queries.js';
import { machinesOfShift } from './machines.js';
import { resolveReadings } from './readings.js';

/** Of the machines that a report was submitted with, or of the active ones. `shift` may be missing. */
export const countMachinesRead = async (scope, shift) => {
  if (!shift) return { machineCount: await countActiveMachines(scope), machinesRead: 0 };
  const saved = await selectReadings(scope, shift);
  if (shift.submittedAt) return { machineCount: saved.length, machinesRead: saved.length };
  const active = (await machinesOfShift(scope, shift, saved)).filter((machine) => machine.active);
  return {
    machineCount: active.length,
    machinesRead: resolveReadings(active, saved).filter(isReadingComplete).length,
  };
};
