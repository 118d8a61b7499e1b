import { invalidFields } from '#core/errors';
import { isReadingBlank, isReadingComplete, READING_FIELDS } from '#core/formulas';
import { deleteReadings, upsertReadings } from './queries.js';

const byMachine = (readings) => new Map(readings.map((reading) => [reading.machineId, reading]));

const figuresOf = (reading) => ({
  machineId: reading.machineId,
  ...Object.fromEntries(READING_FIELDS.map((field) => [field, reading[field] ?? null])),
});

/** Lays `edits` over `saved`, figure by figure. A machine left with no figure has no reading. */
export const applyEdits = (saved, edits) => {
  const readings = byMachine(saved);
  for (const edit of edits) readings.set(edit.machineId, { ...readings.get(edit.machineId), ...edit });
  return [...readings.values()].filter((reading) => !isReadingBlank(reading)).map(figuresOf);
};

/** Submit carries the whole form. Only the reading of a machine deactivated since then stays unasked. */
export const readingsToSubmit = (machines, saved, sent) => {
  const sentFor = byMachine(sent);
  const inactiveIds = new Set(machines.filter(({ active }) => !active).map(({ id }) => id));
  const stays = (reading) =>
    inactiveIds.has(reading.machineId) && !sentFor.has(reading.machineId) && isReadingComplete(reading);
  return applyEdits(saved.filter(stays), sent);
};

export const refuseUnknownMachines = (machines, readings) => {
  const knownIds = new Set(machines.map(({ id }) => id));
  const index = readings.findIndex(({ machineId }) => !knownIds.has(machineId));
  if (index >= 0)
    throw invalidFields({ [`readings.${index}.machineId`]: 'This is not a machine of this store' });
};

export const compareReadings = (saved, next) => {
  const savedFor = byMachine(saved);
  const nextFor = byMachine(next);
  return {
    changed: next.filter((reading) =>
      READING_FIELDS.some((field) => reading[field] !== savedFor.get(reading.machineId)?.[field]),
    ),
    removedIds: [...savedFor.keys()].filter((machineId) => !nextFor.has(machineId)),
  };
};

export const replaceReadings = async (tx, shiftId, saved, next) => {
  const { changed, removedIds } = compareReadings(saved, next);
  await upsertReadings(tx, shiftId, changed);
  await deleteReadings(tx, shiftId, removedIds);
};

export const inMachineOrder = (machines, readings) => {
  const readingFor = byMachine(readings);
  return machines.flatMap(({ id }) => readingFor.get(id) ?? []);
};
