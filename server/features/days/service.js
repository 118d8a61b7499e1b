import { randomUUID } from 'node:crypto';
import { AppError, orNotFound } from '#core/errors';
import { STORE_FIELDS } from '#core/formulas';
import { refuseIfEditedSince } from '#core/versions';
import { writeInStore } from '#server/db/transactions.js';
import { changesBetween, figuresOf, findBeforeReopening } from '../audit/corrections.js';
import { recordEvent } from '../audit/queries.js';
import { checkClock, refuseFutureReport } from '../clockCheck/clockCheck.js';
import { insertLock, refuseIfLocked } from '../locks/dayLocks.js';
import { returnShiftToDraft, selectShifts } from '../shifts/queries.js';
import { refreshStoreTotals } from '../shifts/storeTotals.js';
import { recordReopening } from '../shifts/trail.js';
import { findStoreReport, saveStoreReport } from '../totals/queries.js';
import { emptyStoreReport, withTotals } from '../totals/storeReport.js';
import { describeDay } from './view.js';

/** Runs `change(tx, report)` on a date that still takes writes, and answers with the day as it then stands. */
const changeDay = ({ phoneTime, ...scope }, date, change) =>
  writeInStore(scope, async (tx) => {
    await refuseIfLocked(tx, date);
    await checkClock(tx, phoneTime);
    await refuseFutureReport(tx, date);
    await change(tx, (await findStoreReport(tx, date)) ?? emptyStoreReport(tx, date));
    return describeDay(tx, date);
  });

const nextRevision = async (tx, report, changes) =>
  withTotals(
    { ...report, ...changes, id: report.id ?? randomUUID(), revision: report.revision + 1 },
    await selectShifts(tx, report.businessDate),
  );

const auditedFigures = (report) => figuresOf(report, [...STORE_FIELDS, 'profitCents', 'finalCents', 'note']);

export const saveStoreDraft = (scope, date, { version, ...figures }) =>
  changeDay(scope, date, async (tx, report) => {
    if (report.submittedAt) throw new AppError('already_submitted');
    refuseIfEditedSince(report, version);
    await saveStoreReport(tx, await nextRevision(tx, report, figures));
  });

export const submitStoreReport = (scope, date, { version, phoneTime, ...figures }) =>
  changeDay({ ...scope, phoneTime }, date, async (tx, report) => {
    if (report.submittedAt) {
      if (STORE_FIELDS.every((field) => report[field] === figures[field])) return;
      throw new AppError('already_submitted');
    }
    refuseIfEditedSince(report, version);
    const next = await nextRevision(tx, report, figures);
    const { id, profitCents, finalCents } = next;
    await saveStoreReport(tx, {
      ...next,
      status: 'submitted',
      submittedAt: tx.now,
      submittedBy: tx.userId,
      totalInAtSubmitCents: next.totalInCents,
      totalOutAtSubmitCents: next.totalOutCents,
    });
    const before = await findBeforeReopening(tx, next);
    await recordEvent(tx, 'store_report_submitted', {
      businessDate: date,
      subjectId: id,
      profitCents,
      finalCents,
      ...(before.figures && { changes: changesBetween(before.figures, auditedFigures(next)) }),
    });
  });

const reopenShift = async (tx, shift, version, reason) => {
  if (!shift.submittedAt) return;
  refuseIfEditedSince(shift, version);
  await recordReopening(tx, shift, reason);
  await returnShiftToDraft(tx, shift);
};

const UNSUBMITTED = {
  status: 'draft',
  submittedAt: null,
  submittedBy: null,
  totalInAtSubmitCents: null,
  totalOutAtSubmitCents: null,
};

export const reopenReports = (scope, date, { staffIds, shiftVersions, storeReport, version, reason }) =>
  changeDay(scope, date, async (tx, report) => {
    const shifts = await selectShifts(tx, date);
    for (const id of new Set(staffIds))
      await reopenShift(
        tx,
        orNotFound(shifts.find(({ staffId }) => staffId === id)),
        shiftVersions[id],
        reason,
      );

    if (storeReport && report.submittedAt) {
      refuseIfEditedSince(report, version);
      await saveStoreReport(tx, await nextRevision(tx, report, UNSUBMITTED));
      await recordEvent(tx, 'store_report_reopened', {
        businessDate: date,
        subjectId: report.id,
        reason,
        figures: auditedFigures(report),
      });
    } else {
      await refreshStoreTotals(tx, date);
    }
  });

export const lockDay = (scope, date, { version, phoneTime, reason = null }) =>
  changeDay({ ...scope, phoneTime }, date, async (tx, { id, submittedAt, profitCents, finalCents }) => {
    if (!submittedAt) throw new AppError('not_submitted');
    const day = await describeDay(tx, date);
    const cashoutIds = day.pendingCashouts.map((cashout) => cashout.id);
    if (cashoutIds.length > 0) throw new AppError('pending_cashouts', { cashoutIds });
    if (version !== day.version) throw new AppError('stale_version');
    const staffIds = day.shifts
      .filter(({ needsLockReason }) => needsLockReason)
      .map(({ staffId }) => staffId);
    if (staffIds.length > 0 && !reason) throw new AppError('shifts_missing', { staffIds });

    await insertLock(tx, date, reason);
    await recordEvent(tx, 'day_locked', {
      businessDate: date,
      subjectId: id,
      reason,
      profitCents,
      finalCents,
    });
  });
