import { summarizeCashouts } from '#core/cashoutTotals';
import { shiftDates } from '#core/dates';
import { AppError, invalidFields, orNotFound } from '#core/errors';
import { readingsTotals, shiftTotals } from '#core/formulas';
import { t } from '#core/language';
import { SHIFT_LOOKBACK_DAYS } from '#core/limits';
import { formatStoreMoment } from '#core/storeTime';
import { readSnapshot } from '#server/db/transactions.js';
import { findReopening } from '../audit/service.js';
import { refuseFutureReport } from '../clockCheck/clockCheck.js';
import { isLocked } from '../locks/dayLocks.js';
import { selectReadings } from '../machines/readings/queries.js';
import { selectDayGroups } from '../totals/cashouts.js';
import { sumPaidAfterDayEnd } from './afterDayEnd.js';
import { describeDrawer } from './drawer.js';
import { machinesOfShift } from './machines.js';
import { findAuthor, findShift, findUserName, findWrittenShift, selectLatestCashouts } from './queries.js';
import { inMachineOrder, resolveReadings } from './readings.js';
import { jumpsOfShift, reviewReadings } from './review.js';
import { reportSettingsOf } from './rows.js';

export const emptyShift = ({ storeId }, staffId, businessDate) => ({
  id: null,
  storeId,
  staffId,
  businessDate,
  startCents: null,
  bonusCents: null,
  extraCents: null,
  toSafeCents: null,
  countedCents: null,
  cashCount: null,
  note: null,
  settings: null,
  expectedCashCents: null,
  overShortCents: null,
  totalInCents: 0,
  totalOutCents: 0,
  payoutAtSubmitCents: null,
  finalAtSubmitCents: null,
  status: 'draft',
  submittedAt: null,
  finishedBy: null,
  revision: 0,
});

/** The caller's report, or an empty one where the date still allows starting it or is locked. */
const ownShift = async (scope, date) => {
  // A blank draft does not keep a new hour from moving today back, which leaves it in the future.
  const saved = await (date > scope.today ? findWrittenShift : findShift)(scope, scope.userId, date);
  if (saved) return saved;
  await refuseFutureReport(scope, date);
  if (!shiftDates(scope.today).includes(date) && !(await isLocked(scope, date))) {
    throw invalidFields({
      date: () =>
        t('A shift report is for today or the {shiftLookbackDays} days before', {
          shiftLookbackDays: SHIFT_LOOKBACK_DAYS,
        }),
    });
  }
  return emptyShift(scope, scope.userId, date);
};

/** Only for someone who can no longer do it themselves, on a date for which they have a report or a cashout. */
const shiftToFinish = async (scope, staffId, date) => {
  if (orNotFound(await findAuthor(scope, staffId)).active) throw new AppError('author_active');
  await refuseFutureReport(scope, date);
  const saved = await findShift(scope, staffId, date);
  if (saved) return saved;
  orNotFound((await selectLatestCashouts(scope, staffId, date))[0]);
  return emptyShift(scope, staffId, date);
};

export const shiftToWrite = (scope, date, staffId = scope.userId) =>
  staffId === scope.userId ? ownShift(scope, date) : shiftToFinish(scope, staffId, date);

const describeAuthor = async (scope, { staffId, finishedBy }) => {
  const author =
    staffId === scope.userId
      ? { displayName: scope.userName, active: true }
      : await findAuthor(scope, staffId);
  return {
    staffName: orNotFound(author).displayName,
    authorActive: Boolean(author.active),
    finishedByName: finishedBy && (await findUserName(scope, finishedBy)),
  };
};

export const hasChangedSinceSubmit = (shift) =>
  shift.submittedAt !== null && shift.payoutCents !== shift.payoutAtSubmitCents;

// An open draft's Before follows the other reports, so its totals are worked out at each reading.
const withCurrentTotals = (shift, readings, cashouts) => {
  if (shift.status !== 'draft') return shift;
  const figures = { ...shift, ...readingsTotals(readings) };
  return { ...figures, ...shiftTotals({ ...figures, cashoutsCents: cashouts.completedCents }) };
};

export const describeShift = async (scope, { revision, countedThroughSeq, ...shift }) => {
  const { staffId, businessDate, submittedAt } = shift;
  const saved = await selectReadings(scope, shift);
  const machines = await machinesOfShift(scope, shift, saved);
  const cashouts = summarizeCashouts(await selectDayGroups(scope, businessDate), { staffId });
  const locked = await isLocked(scope, businessDate);
  const settings = shift.settings ?? reportSettingsOf(scope.settings);
  const current = withCurrentTotals(shift, resolveReadings(machines, saved), cashouts);
  return {
    ...current,
    ...(await describeDrawer(scope, current, settings)),
    settings,
    status: locked ? 'locked' : shift.status,
    version: String(revision),
    ...(await describeAuthor(scope, shift)),
    submittedAtLabel: formatStoreMoment(submittedAt, scope),
    changedSinceSubmit: hasChangedSinceSubmit(shift),
    readings: inMachineOrder(machines, saved).map(({ keepsSecondPair, ...reading }) => reading),
    machines,
    jumps: await jumpsOfShift(scope, shift, saved),
    cashouts,
    latestCashouts: await selectLatestCashouts(scope, staffId, businessDate),
    paidAfterMidnightCents: await sumPaidAfterDayEnd(scope, shift),
    reopened: await findReopening(scope, shift),
    today: scope.today,
  };
};

export const getOwnShift = (scope, date) =>
  readSnapshot(scope, async (snapshot) => describeShift(snapshot, await ownShift(snapshot, date)));

export const reviewShift = (scope, date, { readings }, staffId) =>
  readSnapshot(scope, async (snapshot) => {
    const shift = await shiftToWrite(snapshot, date, staffId);
    return reviewReadings(snapshot, { ...shift, ...(await describeAuthor(snapshot, shift)) }, readings);
  });

export const getShiftOf = (scope, staffId, date) =>
  readSnapshot(scope, async (snapshot) => {
    await refuseFutureReport(snapshot, date);
    const written = await findWrittenShift(snapshot, staffId, date);
    if (written) return describeShift(snapshot, written);
    // A draft that is blank again reads as none, but a write to it must still carry its version.
    const revision = (await findShift(snapshot, staffId, date))?.revision ?? 0;
    return describeShift(snapshot, { ...emptyShift(scope, staffId, date), revision });
  });
