import { randomUUID } from 'node:crypto';
import { DRAWER_FIELDS, overShortOf } from '#core/drawer';
import { AppError, invalidFields } from '#core/errors';
import { readingsTotals, SHIFT_FIELDS } from '#core/formulas';
import { messages } from '#core/messages';
import { refuseIfEditedSince } from '#core/versions';
import { writeInStore } from '#server/db/transactions.js';
import { recordEvent } from '../audit/queries.js';
import { checkClock } from '../locks/clock.js';
import { refuseIfLocked } from '../locks/dayLocks.js';
import { dateMeters, selectReadings } from '../machines/readings/queries.js';
import { countToSubmit, expectationAtSubmit } from './drawer.js';
import { machinesOfShift } from './machines.js';
import { currentTotals } from './payout.js';
import { saveShift } from './queries.js';
import {
  applyEdits,
  readingsToSubmit,
  refuseUnfinished,
  refuseUnknownMachines,
  repeatsReadings,
  replaceReadings,
  resolveReadings,
} from './readings.js';
import { reportSettingsOf } from './rows.js';
import { refreshStoreTotals } from './storeTotals.js';
import { describeShift, ownShift } from './view.js';

const openForWriting = async (tx, date, sentReadings, phoneTime) => {
  await refuseIfLocked(tx, date);
  await checkClock(tx, phoneTime);
  const shift = await ownShift(tx, date);
  const saved = await selectReadings(tx, shift);
  const machines = await machinesOfShift(tx, shift, saved, sentReadings);
  refuseUnknownMachines(machines, sentReadings);
  return { shift, machines, saved };
};

const refuseIfStale = (shift, version) =>
  refuseIfEditedSince(shift, version, 'This report was changed on another phone');

const nextRevision = async (tx, shift, figures, readings) => {
  const next = { ...shift, ...figures, ...readingsTotals(readings), id: shift.id ?? randomUUID() };
  return { ...next, ...(await currentTotals(tx, next)), revision: shift.revision + 1 };
};

export const saveShiftDraft = (scope, date, { version, readings: edits, ...figures }) =>
  writeInStore(scope, async (tx) => {
    const { shift, machines, saved } = await openForWriting(tx, date, edits);
    if (shift.submittedAt) throw new AppError('already_submitted');
    refuseIfStale(shift, version);

    const readings = applyEdits(saved, edits);
    const draft = await nextRevision(tx, shift, figures, resolveReadings(machines, readings));
    await saveShift(tx, draft);
    await replaceReadings(tx, draft.id, saved, readings);
    return describeShift(tx, draft);
  });

const repeatsFigures = (shift, figures) =>
  [...SHIFT_FIELDS, ...DRAWER_FIELDS].every((field) => shift[field] === figures[field]);

const asSubmitted = async (tx, draft) => {
  const shift = {
    ...draft,
    status: 'submitted',
    submittedAt: tx.now,
    settings: reportSettingsOf(tx.settings),
    payoutAtSubmitCents: draft.payoutCents,
    finalAtSubmitCents: draft.finalCents,
  };
  return { ...shift, ...(await expectationAtSubmit(tx, shift)) };
};

const recordSubmit = (tx, shift) => {
  const { id, businessDate, payoutCents, finalCents, countedCents } = shift;
  return recordEvent(tx, 'shift_submitted', {
    businessDate,
    subjectId: id,
    payoutCents,
    finalCents,
    ...(shift.settings.countsDrawer && { countedCents, overShortCents: overShortOf(shift) }),
  });
};

export const submitShift = (scope, date, { version, phoneTime, readings: sent, ...form }) =>
  writeInStore(scope, async (tx) => {
    const { shift, machines, saved } = await openForWriting(tx, date, sent, phoneTime);
    const figures = { ...form, ...countToSubmit(form, shift.settings ?? tx.settings) };
    if (shift.submittedAt) {
      if (repeatsFigures(shift, figures) && repeatsReadings(machines, saved, sent))
        return describeShift(tx, shift);
      throw new AppError('already_submitted');
    }
    refuseIfStale(shift, version);
    if (tx.settings.countsDrawer && figures.countedCents === null)
      throw invalidFields({ countedCents: messages.countRequired });
    const readings = readingsToSubmit(machines, saved, sent);
    refuseUnfinished(machines, readings);

    const submitted = await asSubmitted(tx, await nextRevision(tx, shift, figures, readings));
    await saveShift(tx, submitted);
    await replaceReadings(tx, submitted.id, saved, readings);
    await dateMeters(tx, submitted);
    await refreshStoreTotals(tx, date);
    await recordSubmit(tx, submitted);
    return describeShift(tx, submitted);
  });
