import { selectMachines } from '../machines/queries.js';
import { selectLastReadings } from '../machines/readings/history.js';

// Marking a machine later changes neither the boxes nor the figures of a reading that was submitted.
const hasSecondPairIn = (shift, machine, reading) => {
  if (!reading) return machine.hasSecondPair;
  if (!shift.submittedAt) return machine.hasSecondPair || reading.keepsSecondPair;
  if (reading.metersNow) return reading.metersNow.in2Cents !== null;
  return machine.hasSecondPair || reading.in2Cents + reading.out2Cents > 0;
};

const holdsMeters = ({ metersBefore, metersNow, noActivity }) => metersBefore || metersNow || noActivity;

/** The store's machines as they stand to one report, given its `saved` readings and any that were just `sent`. */
export const machinesOfShift = async (scope, shift, saved, sent = []) => {
  const date = shift.businessDate;
  const machines = await selectMachines(scope);
  const savedFor = new Map(saved.map((reading) => [reading.machineId, reading]));
  const meteredIds = scope.settings.readsMeters
    ? machines.map(({ id }) => id)
    : [...saved, ...sent].filter(holdsMeters).map(({ machineId }) => machineId);
  const lastReadings = await selectLastReadings(scope, meteredIds, date);
  return machines.map((machine) => ({
    id: machine.id,
    label: machine.label,
    active: machine.active,
    hasSecondPair: hasSecondPairIn(shift, machine, savedFor.get(machine.id)),
    addedSince: machine.addedOn > date,
    deactivatedSince: date < scope.today && machine.deactivatedOn >= date,
    lastReading: lastReadings.get(machine.id) ?? null,
  }));
};
