// A shift report's draft, read as machines and totals. A `sheet` is what the form lists: `{ machines, settings }`.
import { DRAWER_FIELDS, expectedCashOf, overShortOf } from '@store-staff/core/drawer';
import { READING_FIELDS, readingsTotals, SHIFT_FIELDS, shiftTotals } from '@store-staff/core/formulas';
import { shownField } from './draft.js';
import { CASH_COUNT, fieldsOfMachine, NOTE, SHIFT_REPORT, splitField } from './kinds.js';
import { machineEntry } from './machineEntry.js';

const PARTS = ['metersBefore', 'metersNow', 'amounts'];
const REQUIRED = ['startCents', 'countedCents'];

const valueIn = (draft, name) => shownField(draft, name).value;

const drawerFieldsOf = ({ settings }) => (settings.countsDrawer ? DRAWER_FIELDS : []);

const boxesOf = ({ id }) =>
  READING_FIELDS.flatMap((figure) => PARTS.map((part) => fieldsOfMachine(id)[part][figure]));

/** Every box that the form can show, in typing order. Next goes only to those for which `isStop` holds. */
export const fieldOrder = (sheet) => [
  ...SHIFT_FIELDS,
  ...sheet.machines.flatMap(boxesOf),
  ...drawerFieldsOf(sheet),
  NOTE,
];

// The totals and each progress count ask for the same entries after a keystroke.
const lastRead = new WeakMap();

export const entriesOf = (draft, sheet) => {
  if (lastRead.get(sheet)?.draft !== draft) {
    const fieldsOf = ({ id }) => fieldsOfMachine(id).all.map((name) => shownField(draft, name));
    const entries = sheet.machines.map((machine) =>
      machineEntry(machine, sheet.settings.readsMeters, fieldsOf(machine)),
    );
    lastRead.set(sheet, { draft, entries });
  }
  return lastRead.get(sheet).entries;
};

export const isStop = (draft, sheet, name) => {
  const { machineId } = splitField(name);
  return (
    !machineId ||
    entriesOf(draft, sheet).some(({ machine, stops }) => machine.id === machineId && stops.includes(name))
  );
};

/**
 * The machines that the form lists. One that was deactivated stays once it has been typed into, and a submitted
 * report has only those that it was submitted with.
 */
export const machinesOnForm = (draft, machines, submittedAt) =>
  machines.filter(({ id, active, deactivatedSince }) => {
    const names = fieldsOfMachine(id);
    if (draft.status === 'submitted' || (draft.status === 'locked' && submittedAt))
      return valueIn(draft, names.amounts.in1Cents) !== null;
    return active || deactivatedSince || names.all.some((name) => name in draft.fields);
  });

/** The report's own fields that pass `test`, around each machine's `list` of fields, in typing order. */
const fieldsWhere = (draft, sheet, test, list) => [
  ...SHIFT_FIELDS.filter(test),
  ...entriesOf(draft, sheet).flatMap((entry) => entry[list]),
  ...[...drawerFieldsOf(sheet), NOTE].filter(test),
];

export const unreadableFields = (draft, sheet) =>
  fieldsWhere(draft, sheet, (name) => valueIn(draft, name) === undefined, 'unreadable');

/** Every field that stands in the way of Submit. */
export const fieldsToFix = (draft, sheet) => {
  const isWrong = (name) =>
    valueIn(draft, name) === undefined || (valueIn(draft, name) === null && REQUIRED.includes(name));
  return fieldsWhere(draft, sheet, isWrong, 'toFix');
};

const valuesIn = (draft, names) => Object.fromEntries(names.map((name) => [name, valueIn(draft, name)]));

const readingsOf = (draft, sheet) =>
  entriesOf(draft, sheet)
    .filter(({ isTyped }) => isTyped)
    .map(({ reading }) => reading);

/** Every term of Payout and Final, with both. The drawer's are there once no figure is left to fill in. */
export const figuresOf = (draft, sheet, cashoutsCents) => {
  const terms = {
    ...valuesIn(draft, [...SHIFT_FIELDS, ...drawerFieldsOf(sheet)]),
    ...readingsTotals(readingsOf(draft, sheet)),
  };
  const figures = { ...terms, ...shiftTotals({ ...terms, cashoutsCents }) };
  const isCounted = sheet.settings.countsDrawer && fieldsToFix(draft, sheet).every((name) => name === NOTE);
  const expectedCashCents = isCounted ? expectedCashOf(figures, sheet.settings) : null;
  return { ...figures, expectedCashCents, overShortCents: overShortOf({ ...figures, expectedCashCents }) };
};

/** What Submit sends: the boxes that show, with each Before as it stands now. */
export const submitBodyOf = (draft, sheet) => {
  const drawer = sheet.settings.countsDrawer ? [...DRAWER_FIELDS, CASH_COUNT] : [];
  return {
    ...SHIFT_REPORT.bodyOf(valuesIn(draft, [...SHIFT_FIELDS, ...drawer, NOTE])),
    readings: readingsOf(draft, sheet),
  };
};

/** How many of the active machines have a whole reading. */
export const progressOf = (draft, sheet) => {
  const active = entriesOf(draft, sheet).filter(({ machine }) => machine.active);
  return { machinesRead: active.filter(({ isRead }) => isRead).length, machineCount: active.length };
};

/** The next machine figure to fill in after the field `current`, starting over at the end. */
export const nextGap = (draft, sheet, current) => {
  const placeOf = new Map(fieldOrder(sheet).map((name, index) => [name, index]));
  const gaps = entriesOf(draft, sheet).flatMap(({ toFix }) => toFix);
  // Standing in a gap already, the next one is the next machine's.
  const skippedId = gaps.includes(current) && splitField(current).machineId;
  const isAhead = (name) =>
    placeOf.get(name) > placeOf.get(current) && splitField(name).machineId !== skippedId;
  return gaps.find(isAhead) ?? gaps[0];
};
