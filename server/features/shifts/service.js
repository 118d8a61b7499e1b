import { randomUUID } from 'node:crypto';
import { DRAWER_FIELDS } from '#core/drawer';
import { AppError, invalidFields } from '#core/errors';
import { readingsTotals, SHIFT_FIELDS } from '#core/formulas';
import { t } from '#core/language';
import { messages } from '#core/messages';
import { refuseIfEditedSince } from '#core/versions';
import { writeInStore } from '#server/db/transactions.js';
import { checkClock } from '../clockCheck/clockCheck.js';
import { refuseIfLocked } from '../locks/dayLocks.js';
import { saveMeterDates, selectReadings } from '../machines/readings/queries.js';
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
import { recordSubmit } from './trail.js';
import { describeShift, shiftToWrite } from './view.js';

const openForWriting = async (tx, { date, staffId, phoneTime }, sentReadings) => {
  await refuseIfLocked(tx, date);
  await checkClock(tx, phoneTime);
  const shift = await shiftToWrite(tx, date, staffId);
  const saved = await selectReadings(tx, shift);
  const machines = await machinesOfShift(tx, shift, saved, sentReadings);
  refuseUnknownMachines(machines, sentReadings);
  return { shift, machines, saved };
};

const refuseIfStale = (shift, version) =>
  refuseIfEditedSince(shift, version, t('This report was changed on another phone'));

const nextRevision = async (tx, shift, figures, readings) => {
  const next = { ...shift, ...figures, ...readingsTotals(readings), id: shift.id ?? randomUUID() };
  return { ...next, ...(await currentTotals(tx, next)), revision: shift.revision + 1 };
};

/** The report is the caller's own, here and in `submitShift`, unless `staffId` names a former colleague. */
export const saveShiftDraft = (scope, date, { version, readings: edits, ...figures }, staffId) =>
  writeInStore(scope, async (tx) => {
    const { shift, machines, saved } = await openForWriting(tx, { date, staffId }, edits);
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
    finishedBy: draft.staffId === tx.userId ? null : tx.userId,
    settings: reportSettingsOf(tx.settings),
    payoutAtSubmitCents: draft.payoutCents,
    finalAtSubmitCents: draft.finalCents,
  };
  return { ...shift, ...(await expectationAtSubmit(tx, shift)) };
};

export const submitShift = (scope, date, { version, phoneTime, readings: sent, ...form }, staffId) =>
  writeInStore(scope, async (tx) => {
    const { shift, machines, saved } = await openForWriting(tx, { date, staffId, phoneTime }, sent);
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
    await saveMeterDates(tx, submitted);
    await refreshStoreTotals(tx, date);
    await recordSubmit(tx, submitted, readings, machines);
    return describeShift(tx, submitted);
  });
