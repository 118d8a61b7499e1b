// A machine's reading is of one kind, and figures typed as one kind are never read as another:
//   amounts  IN 1 to OUT 2 for the shift
//   meters   running totals, `metersBefore` and `metersNow`, whose differences are the amounts
//   reset    the meter was reset or replaced: `metersNow`, the amounts and a `resetReason`
import { READING_FIELDS } from './formulas.js';

const FIRST_PAIR = ['in1Cents', 'out1Cents'];

/** `{ in1Cents, in2Cents, out1Cents, out2Cents }` */
export const byFigure = (valueOf) => ({
  in1Cents: valueOf('in1Cents'),
  in2Cents: valueOf('in2Cents'),
  out1Cents: valueOf('out1Cents'),
  out2Cents: valueOf('out2Cents'),
});

/** The figures that a machine has boxes for. */
export const figuresOfMachine = ({ hasSecondPair = true }) => (hasSecondPair ? READING_FIELDS : FIRST_PAIR);

// Blank is null. Undefined is text that the phone cannot read, and still says which kind was typed.
const hasTyping = (machine, figures) =>
  Boolean(figures) && figuresOfMachine(machine).some((figure) => figures[figure] !== null);

/** `amounts`, `meters` or `reset`, and null while nothing is typed. */
export const kindOfReading = (machine, typed) => {
  if (typed.resetReason) return 'reset';
  if (typed.noActivity || hasTyping(machine, typed.metersNow) || hasTyping(machine, typed.metersBefore))
    return 'meters';
  return hasTyping(machine, typed) ? 'amounts' : null;
};

const areEntered = (before, now) => typeof before === 'number' && typeof now === 'number';

/**
 * What a typed reading comes to. A blank Before follows `machine.lastReading`, and with `noActivity` a blank Now
 * follows Before. A figure that the machine lacks is 0, and an amount is null until its two totals give one.
 */
export const resolveReading = (machine, typed, kind = kindOfReading(machine, typed)) => {
  const figures = figuresOfMachine(machine);
  const each = (valueOf, whenLacking = null) =>
    byFigure((figure) => (figures.includes(figure) ? valueOf(figure) : whenLacking));
  const typedIn = (meters) => (figure) => (meters ? meters[figure] : null);
  const reading = {
    machineId: machine.id,
    ...each(typedIn(typed), kind && 0),
    metersBefore: null,
    metersNow: null,
    resetReason: null,
  };
  if (kind === 'reset')
    return { ...reading, metersNow: each(typedIn(typed.metersNow)), resetReason: typed.resetReason };
  if (kind !== 'meters') return reading;

  const typedOr = (meters, followed) =>
    each((figure) => typedIn(typedIn(meters)(figure) === null ? followed : meters)(figure));
  const before = typedOr(typed.metersBefore, machine.lastReading?.meters);
  const now = typedOr(typed.metersNow, typed.noActivity && before);
  const amountOf = (figure) =>
    areEntered(before[figure], now[figure]) && now[figure] >= before[figure]
      ? now[figure] - before[figure]
      : null;
  return { ...reading, ...each(amountOf, 0), metersBefore: before, metersNow: now };
};

/** The figures of a resolved reading whose Now is below their Before. */
export const figuresGoneBack = ({ metersBefore: before, metersNow: now }) =>
  READING_FIELDS.filter(
    (figure) => before && areEntered(before[figure], now[figure]) && now[figure] < before[figure],
  );
