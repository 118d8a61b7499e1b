// How each report maps to a draft's flat fields and back.
import { DRAWER_FIELDS } from '@store-staff/core/drawer';
import { READING_FIELDS, SHIFT_FIELDS, STORE_FIELDS } from '@store-staff/core/formulas';
import { formatDecimal, parseMoney } from '@store-staff/core/money';
import { byFigure } from '@store-staff/core/readings';
import { reportNote } from '@store-staff/core/schemas/reports';
import { pick } from 'es-toolkit/object/pick';

export const NOTE = 'note';
export const CASH_COUNT = 'cashCount';

/** The text of a field that is either set or blank. */
export const YES = 'yes';

// Reading a draft takes every machine's field names at each keystroke, so they are made once.
const namesByMachine = new Map();

/** A machine's field names: `amounts`, `metersBefore` and `metersNow` by figure, its two others, and `all`. */
export const fieldsOfMachine = (machineId) => {
  if (!namesByMachine.has(machineId)) {
    const names = {
      amounts: byFigure((figure) => `${machineId}/${figure}`),
      metersBefore: byFigure((figure) => `${machineId}/metersBefore/${figure}`),
      metersNow: byFigure((figure) => `${machineId}/metersNow/${figure}`),
    };
    const others = { noActivity: `${machineId}/noActivity`, resetReason: `${machineId}/resetReason` };
    const all = [...Object.values(names), others].flatMap(Object.values);
    namesByMachine.set(machineId, { ...names, ...others, all });
  }
  return namesByMachine.get(machineId);
};

/** `{ machineId, meters, figure }`. Only a running total has `meters`, and only a machine's field a `machineId`. */
export const splitField = (name) => {
  const parts = name.split('/');
  const figure = parts.pop();
  return { machineId: parts[0], meters: parts[1], figure };
};

const readNote = (text) => {
  const { data, error } = reportNote.safeParse(text);
  return error ? { problem: error.issues[0].message } : { value: data };
};

const asChecked = (text) => ({ value: text || null });

// All other fields hold money. A reset's reason and a count of bills, as JSON, come checked from their dialogs.
const READERS = {
  [NOTE]: readNote,
  [CASH_COUNT]: asChecked,
  resetReason: asChecked,
  noActivity: (text) => ({ value: text === YES || null }),
};

/** What typed text means: `{ value }`, which is null when blank, or `{ problem }`. */
export const readText = (name, text) => {
  const read = READERS[splitField(name).figure];
  if (read) return read(text);
  const { cents, problem } = parseMoney(text);
  return problem ? { problem } : { value: cents };
};

export const writeText = (value) => {
  if (typeof value === 'number') return formatDecimal(value);
  return value === true ? YES : (value ?? '');
};

const valuesOfReading = (reading) => {
  const names = fieldsOfMachine(reading.machineId);
  const named = (part, figures) =>
    figures ? READING_FIELDS.map((figure) => [names[part][figure], figures[figure]]) : [];
  return [
    ...named('amounts', reading),
    ...named('metersBefore', reading.metersBefore),
    ...named('metersNow', reading.metersNow),
    ...['noActivity', 'resetReason']
      .filter((part) => reading[part])
      .map((part) => [names[part], reading[part]]),
  ];
};

export const SHIFT_REPORT = {
  name: 'shift-report',
  valuesOf: (report) => ({
    ...pick(report, [...SHIFT_FIELDS, ...DRAWER_FIELDS, NOTE]),
    [CASH_COUNT]: report.cashCount && JSON.stringify(report.cashCount),
    ...Object.fromEntries(report.readings.flatMap(valuesOfReading)),
  }),
  bodyOf: (values) => {
    const body = {};
    const readings = {};
    for (const [name, value] of Object.entries(values)) {
      const { machineId, meters, figure } = splitField(name);
      const record = machineId ? (readings[machineId] ??= { machineId }) : body;
      const holder = meters ? (record[meters] ??= {}) : record;
      holder[figure] = name === CASH_COUNT ? JSON.parse(value) : value;
    }
    return { ...body, readings: Object.values(readings) };
  },
};

export const STORE_REPORT = {
  name: 'store-report',
  valuesOf: (report) => pick(report, [...STORE_FIELDS, NOTE]),
  bodyOf: (values) => values,
};

/** The shift report of someone who is no longer active, in a manager's hands. */
export const shiftReportOf = (staffId) => ({ ...SHIFT_REPORT, name: `shift-reports/${staffId}` });

export const kindNamed = (name) =>
  [SHIFT_REPORT, STORE_REPORT, shiftReportOf(name?.split('/')[1])].find((kind) => kind.name === name);
