// What the audit trail keeps of a shift report.
import { DRAWER_FIELDS, overShortOf } from '#core/drawer';
import { READING_FIELDS, SHIFT_FIELDS } from '#core/formulas';
import { changesBetween, figuresOf, findBeforeReopening } from '../audit/corrections.js';
import { recordEvent } from '../audit/queries.js';
import { selectReadings } from '../machines/readings/queries.js';

const AUDITED_FIGURES = [
  ...SHIFT_FIELDS,
  ...DRAWER_FIELDS,
  'expectedCashCents',
  'payoutCents',
  'finalCents',
  'note',
];

const snapshotOf = (shift, readings) => ({
  figures: figuresOf(shift, AUDITED_FIGURES),
  readings: Object.fromEntries(
    readings.map((reading) => [reading.machineId, figuresOf(reading, READING_FIELDS)]),
  ),
});

const correctionsOf = (before, after, machines) => [
  ...changesBetween(before.figures, after.figures),
  ...machines.flatMap(({ id, label }) =>
    changesBetween(before.readings[id], after.readings[id]).map((change) => ({
      machineLabel: label,
      ...change,
    })),
  ),
];

/** Call it while the report is still submitted. */
export const recordReopening = async (tx, shift, reason) => {
  const { id, businessDate, staffId } = shift;
  const snapshot = snapshotOf(shift, await selectReadings(tx, shift));
  await recordEvent(tx, 'shift_reopened', { businessDate, subjectId: id, staffId, reason, ...snapshot });
};

export const recordSubmit = async (tx, shift, readings, machines) => {
  const { id, businessDate, staffId, payoutCents, finalCents, countedCents } = shift;
  const before = await findBeforeReopening(tx, shift);
  await recordEvent(tx, 'shift_submitted', {
    businessDate,
    subjectId: id,
    ...(shift.finishedBy && { staffId }),
    payoutCents,
    finalCents,
    ...(shift.settings.countsDrawer && { countedCents, overShortCents: overShortOf(shift) }),
    ...(before.figures && { changes: correctionsOf(before, snapshotOf(shift, readings), machines) }),
  });
};
