// One machine's fields in a draft, read as its card shows them.
import { isReadingComplete } from '@store-staff/core/formulas';
import {
  byFigure,
  figuresGoneBack,
  figuresOfMachine,
  kindOfReading,
  resolveReading,
} from '@store-staff/core/readings';
import { fieldsOfMachine } from './kinds.js';

/** The boxes that each kind of reading has for a figure, in typing order. */
export const PARTS_OF_KIND = {
  amounts: ['amounts'],
  meters: ['metersBefore', 'metersNow'],
  reset: ['metersNow', 'amounts'],
};

const readEntry = (machine, readsMeters, fields) => {
  const names = fieldsOfMachine(machine.id);
  const valueOf = (name) => fields[names.all.indexOf(name)].value;
  const figuresIn = (part) => byFigure((figure) => valueOf(names[part][figure]));
  const typed = {
    ...figuresIn('amounts'),
    metersBefore: figuresIn('metersBefore'),
    metersNow: figuresIn('metersNow'),
    noActivity: valueOf(names.noActivity),
    resetReason: valueOf(names.resetReason),
  };
  const typedKind = kindOfReading(machine, typed);
  const kind = typedKind ?? (readsMeters ? 'meters' : 'amounts');
  const reading = resolveReading(machine, typed, kind);
  const goneBack = figuresGoneBack(reading).map((figure) => names.metersNow[figure]);

  const boxes = figuresOfMachine(machine).flatMap((figure) =>
    PARTS_OF_KIND[kind].map((part) => ({
      part,
      name: names[part][figure],
      value: (reading[part] ?? reading)[figure],
      isGiven: part === 'metersBefore' && typeof machine.lastReading?.meters[figure] === 'number',
    })),
  );
  const namesWhere = (test) => boxes.filter(test).map(({ name }) => name);
  const isRequired = machine.active || typedKind !== null;
  const unreadable = namesWhere(({ value }) => value === undefined);
  const blank = namesWhere(({ value }) => value === null && isRequired);

  return {
    machine,
    kind,
    typed,
    reading,
    isTyped: typedKind !== null,
    isRead: isReadingComplete(reading),
    isMissing: blank.length + unreadable.length > 0,
    isUntouched:
      boxes.every(({ part, value }) => part === 'metersBefore' || value === null) &&
      !typed.noActivity &&
      !typed.resetReason,
    // Lists of field names. Next passes over a Before that the last reading gives.
    stops: namesWhere(({ isGiven }) => !isGiven),
    blank,
    unreadable,
    goneBack,
    toFix: namesWhere(({ name }) => [blank, unreadable, goneBack].some((list) => list.includes(name))),
  };
};

// A keystroke changes one machine, and the totals then ask about all of them.
const lastRead = new WeakMap();

/** `fields` are the `{ text, value }` of `fieldsOfMachine(id).all`. A machine keeps the kind that was typed into it. */
export const machineEntry = (machine, readsMeters, fields) => {
  const last = lastRead.get(machine);
  if (
    last &&
    last.readsMeters === readsMeters &&
    fields.every((field, index) => field === last.fields[index])
  )
    return last.entry;
  const entry = readEntry(machine, readsMeters, fields);
  lastRead.set(machine, { readsMeters, fields, entry });
  return entry;
};
