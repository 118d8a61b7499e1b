// A shift report's draft, read as machines and totals.
import {
  isReadingBlank,
  isReadingComplete,
  machinesMissingReadings,
  READING_FIELDS,
  readingsTotals,
  SHIFT_FIELDS,
  shiftTotals,
} from '@store-staff/core/formulas';
import { shownField } from './draft.js';
import { fieldsOfMachine, NOTE } from './kinds.js';

export const fieldOrder = (machines) => [
  ...SHIFT_FIELDS,
  ...machines.flatMap(({ id }) => fieldsOfMachine(id)),
  NOTE,
];

/** A machine's four fields as a reading. An unreadable figure is undefined. */
export const toReading = (machineId, [in1, in2, out1, out2]) => ({
  machineId,
  in1Cents: in1.value,
  in2Cents: in2.value,
  out1Cents: out1.value,
  out2Cents: out2.value,
});

// The totals and each progress count ask for the same readings after a keystroke.
const readingsByDraft = new WeakMap();

const readingOf = (draft, machineId) => {
  if (!readingsByDraft.has(draft)) readingsByDraft.set(draft, new Map());
  const readings = readingsByDraft.get(draft);
  if (!readings.has(machineId)) {
    readings.set(
      machineId,
      toReading(
        machineId,
        fieldsOfMachine(machineId).map((name) => shownField(draft, name)),
      ),
    );
  }
  return readings.get(machineId);
};

/**
 * The machines that the form lists. One that was deactivated stays once it has been typed into, and one that
 * was added after Submit has no place in the report.
 */
export const machinesOnForm = (draft, machines) =>
  machines.filter(({ id, active }) => {
    if (draft.status === 'submitted') return !isReadingBlank(readingOf(draft, id));
    return active || fieldsOfMachine(id).some((name) => name in draft.fields);
  });

const readingsOf = (draft, machines) => machines.map(({ id }) => readingOf(draft, id));

export const firstUnreadableFigure = (draft, machines) => {
  const isUnreadable = (name) => shownField(draft, name).value === undefined;
  const reading = readingsOf(draft, machines).find((figures) =>
    READING_FIELDS.some((figure) => figures[figure] === undefined),
  );
  return (
    SHIFT_FIELDS.find(isUnreadable) ?? (reading && fieldsOfMachine(reading.machineId).find(isUnreadable))
  );
};

/** Every term of Payout and Final, with both. */
export const figuresOf = (draft, machines, cashoutsCents) => {
  const terms = {
    ...Object.fromEntries(SHIFT_FIELDS.map((name) => [name, shownField(draft, name).value])),
    ...readingsTotals(readingsOf(draft, machines)),
  };
  return { ...terms, ...shiftTotals({ ...terms, cashoutsCents }) };
};

export const missingMachines = (draft, machines) =>
  machinesMissingReadings(machines, readingsOf(draft, machines));

/** How many of the active machines have all four figures. */
export const progressOf = (draft, machines) => {
  const active = machines.filter((machine) => machine.active);
  return {
    machinesRead: readingsOf(draft, active).filter(isReadingComplete).length,
    machineCount: active.length,
  };
};

/** Every field that stands in the way of Submit, in typing order. */
export const fieldsToFix = (draft, machines) => {
  const required = new Set([
    'startCents',
    ...missingMachines(draft, machines).flatMap(({ id }) => fieldsOfMachine(id)),
  ]);
  return fieldOrder(machines).filter((name) => {
    const { value } = shownField(draft, name);
    return value === undefined || (value === null && required.has(name));
  });
};

/** The next machine figure to fill in after the field `current`, starting over at the end. */
export const nextGap = (draft, machines, current) => {
  const order = fieldOrder(machines);
  const gaps = fieldsToFix(draft, machines).filter((name) => !SHIFT_FIELDS.includes(name));
  const skipped = machines.map(({ id }) => fieldsOfMachine(id)).find((names) => names.includes(current));
  // Standing in a gap already, the next one is the next machine's.
  const after = order.indexOf(gaps.includes(current) ? (skipped?.at(-1) ?? current) : current);
  return gaps.find((name) => order.indexOf(name) > after) ?? gaps[0];
};
