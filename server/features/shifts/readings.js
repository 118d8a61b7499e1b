import { isDeepStrictEqual } from 'node:util';
import { AppError, invalidFields } from '#core/errors';
import { isReadingComplete, machinesMissingReadings } from '#core/formulas';
import { t } from '#core/language';
import { byFigure, figuresGoneBack, kindOfReading, resolveReading } from '#core/readings';
import { deleteReadings, upsertReadings } from '../machines/readings/queries.js';
import { typedColumnsOf } from '../machines/readings/rows.js';

const NO_FIGURES = byFigure(() => null);
const BLANK = { ...NO_FIGURES, metersBefore: null, metersNow: null, resetReason: null, noActivity: false };
const ANY_MACHINE = { hasSecondPair: true };

const byMachine = (readings) => new Map(readings.map((reading) => [reading.machineId, reading]));

const editMeters = (saved, edit) => (edit === null ? null : { ...NO_FIGURES, ...saved, ...edit });

/** Lays `edits` over `saved`, figure by figure. A machine left with no figure has no reading. */
export const applyEdits = (saved, edits) => {
  const readings = byMachine(saved);
  for (const edit of edits) {
    const reading = readings.get(edit.machineId) ?? BLANK;
    readings.set(edit.machineId, {
      ...reading,
      ...edit,
      metersBefore: editMeters(reading.metersBefore, edit.metersBefore),
      metersNow: editMeters(reading.metersNow, edit.metersNow),
    });
  }
  return [...readings.values()].filter((reading) => kindOfReading(ANY_MACHINE, reading));
};

export const inMachineOrder = (machines, readings) => {
  const readingFor = byMachine(readings);
  return machines.flatMap(({ id }) => readingFor.get(id) ?? []);
};

/** What the typed readings come to, in the machines' order. */
export const resolveReadings = (machines, typed) => {
  const typedFor = byMachine(typed);
  return machines
    .filter((machine) => kindOfReading(machine, typedFor.get(machine.id) ?? BLANK))
    .map((machine) => resolveReading(machine, typedFor.get(machine.id)));
};

/** Submit carries the whole form. Only the reading of a machine deactivated since then stays unasked. */
export const readingsToSubmit = (machines, saved, sent) => {
  const sentFor = byMachine(sent);
  const unasked = machines.filter(({ id, active }) => !active && !sentFor.has(id));
  return [
    ...resolveReadings(unasked, saved).filter(isReadingComplete),
    ...resolveReadings(machines, applyEdits([], sent)),
  ];
};

export const refuseUnknownMachines = (machines, readings) => {
  const knownIds = new Set(machines.map(({ id }) => id));
  const index = readings.findIndex(({ machineId }) => !knownIds.has(machineId));
  if (index >= 0)
    throw invalidFields({ [`readings.${index}.machineId`]: t('This is not a machine of this store') });
};

export const refuseUnfinished = (machines, readings) => {
  const backIds = readings
    .filter((reading) => figuresGoneBack(reading).length > 0)
    .map(({ machineId }) => machineId);
  if (backIds.length > 0) throw new AppError('meter_went_back', { machineIds: backIds });
  const machineIds = machinesMissingReadings(machines, readings).map(({ id }) => id);
  if (machineIds.length > 0) throw new AppError('missing_readings', { machineIds });
};

const compareReadings = (saved, next) => {
  const savedFor = byMachine(saved);
  const nextFor = byMachine(next);
  const isSaved = (reading) =>
    isDeepStrictEqual(typedColumnsOf(reading), typedColumnsOf(savedFor.get(reading.machineId) ?? BLANK));
  return {
    changed: next.filter((reading) => !isSaved(reading)),
    removedIds: [...savedFor.keys()].filter((machineId) => !nextFor.has(machineId)),
  };
};

/** Whether `sent` repeats the `submitted` readings. A Before that was left out is the one that it got then. */
export const repeatsReadings = (machines, submitted, sent) => {
  const submittedFor = byMachine(submitted);
  const asThen = machines.map((machine) => ({
    ...machine,
    lastReading: { meters: submittedFor.get(machine.id)?.metersBefore },
  }));
  const { changed, removedIds } = compareReadings(submitted, readingsToSubmit(asThen, submitted, sent));
  return changed.length + removedIds.length === 0;
};

export const replaceReadings = async (tx, shiftId, saved, next) => {
  const { changed, removedIds } = compareReadings(saved, next);
  await upsertReadings(tx, shiftId, changed);
  await deleteReadings(tx, shiftId, removedIds);
};
