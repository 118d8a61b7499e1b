import { randomUUID } from 'node:crypto';
import { AppError } from '#core/errors';
import { machinesMissingReadings, readingsTotals, SHIFT_FIELDS } from '#core/formulas';
import { refuseIfEditedSince } from '#core/versions';
import { writeInStore } from '#server/db/transactions.js';
import { recordEvent } from '../audit/queries.js';
import { checkClock } from '../locks/clock.js';
import { refuseIfLocked } from '../locks/dayLocks.js';
import { selectMachines } from '../machines/queries.js';
import { currentTotals } from './payout.js';
import { saveShift, selectReadings } from './queries.js';
import {
  applyEdits,
  compareReadings,
  readingsToSubmit,
  refuseUnknownMachines,
  replaceReadings,
} from './readings.js';
import { refreshStoreTotals } from './storeTotals.js';
import { describeShift, ownShift } from './view.js';

const openForWriting = async (tx, date, sentReadings, phoneTime) => {
  await refuseIfLocked(tx, date);
  await checkClock(tx, phoneTime);
  const shift = await ownShift(tx, date);
  const machines = await selectMachines(tx);
  refuseUnknownMachines(machines, sentReadings);
  return { shift, machines, saved: await selectReadings(tx, shift) };
};

const refuseIfStale = (shift, version) =>
  refuseIfEditedSince(shift, version, 'This report was changed on another phone');

const nextRevision = async (tx, shift, figures, readings) => {
  const next = { ...shift, ...figures, ...readingsTotals(readings), id: shift.id ?? randomUUID() };
  return { ...next, ...(await currentTotals(tx, next)), revision: shift.revision + 1 };
};

export const saveShiftDraft = (scope, date, { version, readings: edits, ...figures }) =>
  writeInStore(scope, async (tx) => {
    const { shift, saved } = await openForWriting(tx, date, edits);
    if (shift.submittedAt) throw new AppError('already_submitted');
    refuseIfStale(shift, version);

    const readings = applyEdits(saved, edits);
    const draft = await nextRevision(tx, shift, figures, readings);
    await saveShift(tx, draft);
    await replaceReadings(tx, draft.id, saved, readings);
    return describeShift(tx, draft);
  });

const isRepeat = (shift, figures, saved, readings) => {
  const { changed, removedIds } = compareReadings(saved, readings);
  return (
    changed.length + removedIds.length === 0 && SHIFT_FIELDS.every((field) => shift[field] === figures[field])
  );
};

export const submitShift = (scope, date, { version, phoneTime, readings: sent, ...figures }) =>
  writeInStore(scope, async (tx) => {
    const { shift, machines, saved } = await openForWriting(tx, date, sent, phoneTime);
    const readings = readingsToSubmit(machines, saved, sent);
    if (shift.submittedAt) {
      if (isRepeat(shift, figures, saved, readings)) return describeShift(tx, shift);
      throw new AppError('already_submitted');
    }
    refuseIfStale(shift, version);
    const machineIds = machinesMissingReadings(machines, readings).map(({ id }) => id);
    if (machineIds.length > 0) throw new AppError('missing_readings', { machineIds });

    const next = await nextRevision(tx, shift, figures, readings);
    const { id, payoutCents, finalCents } = next;
    const submitted = {
      ...next,
      status: 'submitted',
      submittedAt: tx.now,
      payoutAtSubmitCents: payoutCents,
      finalAtSubmitCents: finalCents,
    };
    await saveShift(tx, submitted);
    await replaceReadings(tx, id, saved, readings);
    await refreshStoreTotals(tx, date);
    await recordEvent(tx, 'shift_submitted', { businessDate: date, subjectId: id, payoutCents, finalCents });
    return describeShift(tx, submitted);
  });
