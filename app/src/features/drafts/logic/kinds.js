// How each report maps to a draft's flat fields and back.
import { READING_FIELDS, SHIFT_FIELDS, STORE_FIELDS } from '@store-staff/core/formulas';
import { formatDecimal, parseMoney } from '@store-staff/core/money';
import { shiftNote } from '@store-staff/core/schemas/reports';

export const NOTE = 'note';

export const readingField = (machineId, figure) => `${machineId}/${figure}`;

// Reading a draft takes every machine's field names at each keystroke, so they are made once.
const namesByMachine = new Map();

/** A machine's four field names, in typing order. */
export const fieldsOfMachine = (machineId) => {
  if (!namesByMachine.has(machineId)) {
    namesByMachine.set(
      machineId,
      READING_FIELDS.map((figure) => readingField(machineId, figure)),
    );
  }
  return namesByMachine.get(machineId);
};

/** `{ machineId, figure }`. A field of the report itself has no `machineId`. */
export const splitField = (name) => {
  const [figure, machineId] = name.split('/').reverse();
  return { machineId, figure };
};

/** What typed text means: `{ value }`, which is null when blank, or `{ problem }`. */
export const readText = (name, text) => {
  if (name === NOTE) {
    const { data, error } = shiftNote.safeParse(text);
    return error ? { problem: error.issues[0].message } : { value: data };
  }
  const { cents, problem } = parseMoney(text);
  return problem ? { problem } : { value: cents };
};

export const writeText = (name, value) => {
  if (value === null) return '';
  return name === NOTE ? value : formatDecimal(value);
};

const pick = (record, names) => names.map((name) => [name, record[name]]);

export const SHIFT_REPORT = {
  name: 'shift-report',
  valuesOf: (report) =>
    Object.fromEntries([
      ...pick(report, [...SHIFT_FIELDS, NOTE]),
      ...report.readings.flatMap((reading) =>
        fieldsOfMachine(reading.machineId).map((name, index) => [name, reading[READING_FIELDS[index]]]),
      ),
    ]),
  bodyOf: (values) => {
    const body = {};
    const readings = {};
    for (const [name, value] of Object.entries(values)) {
      const { machineId, figure } = splitField(name);
      const holder = machineId ? (readings[machineId] ??= { machineId }) : body;
      holder[figure] = value;
    }
    return { ...body, readings: Object.values(readings) };
  },
};

export const STORE_REPORT = {
  name: 'store-report',
  valuesOf: (report) => Object.fromEntries(pick(report, STORE_FIELDS)),
  bodyOf: (values) => values,
};

export const kindNamed = (name) => [SHIFT_REPORT, STORE_REPORT].find((kind) => kind.name === name);
