import { summarizeCashouts } from '#core/cashoutTotals';
import { shiftDates } from '#core/dates';
import { invalidFields, orNotFound } from '#core/errors';
import { readingsTotals, shiftTotals } from '#core/formulas';
import { SHIFT_LOOKBACK_DAYS } from '#core/limits';
import { formatStoreMoment } from '#core/storeTime';
import { readSnapshot } from '#server/db/transactions.js';
import { findReopening } from '../audit/service.js';
import { findLock, refuseFutureDate } from '../locks/dayLocks.js';
import { selectReadings } from '../machines/readings/queries.js';
import { selectDayGroups } from '../totals/cashouts.js';
import { sumPaidAfterDayEnd } from './afterDayEnd.js';
import { describeDrawer } from './drawer.js';
import { machinesOfShift } from './machines.js';
import { findAuthor, findShift, findWrittenShift, selectLatestCashouts } from './queries.js';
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
  revision: 0,
});

/** The caller's report, or an empty one where the date still allows starting it or is locked. */
export const ownShift = async (scope, date) => {
  // A blank draft does not keep a new hour from moving today back, which leaves it in the future.
  const saved = await (date > scope.today ? findWrittenShift : findShift)(scope, scope.userId, date);
  if (saved) return saved;
  refuseFutureDate(scope, date);
  if (!shiftDates(scope.today).includes(date) && !(await findLock(scope, date))) {
    throw invalidFields({ date: `A shift report is for today or the ${SHIFT_LOOKBACK_DAYS} days before` });
  }
  return emptyShift(scope, scope.userId, date);
};

export const hasChangedSinceSubmit = (shift) =>
  shift.submittedAt !== null && shift.payoutCents !== shift.payoutAtSubmitCents;

// An open draft's Before follows the other reports, so its totals are worked out at each reading.
const withCurrentTotals = (shift, readings, cashouts) => {
  if (shift.status !== 'draft') return shift;
  const figures = { ...shift, ...readingsTotals(readings) };
  return { ...figures, ...shiftTotals({ ...figures, cashoutsCents: cashouts.completedCents }) };
};

export const describeShift = async (
  scope,
  { revision, countedThroughSeq, ...shift },
  staffName = scope.userName,
) => {
  const { staffId, businessDate, submittedAt } = shift;
  const saved = await selectReadings(scope, shift);
  const machines = await machinesOfShift(scope, shift, saved);
  const cashouts = summarizeCashouts(await selectDayGroups(scope, businessDate), { staffId });
  const locked = Boolean(await findLock(scope, businessDate));
  const settings = shift.settings ?? reportSettingsOf(scope.settings);
  const current = withCurrentTotals(shift, resolveReadings(machines, saved), cashouts);
  return {
    ...current,
    ...(await describeDrawer(scope, current, settings)),
    settings,
    status: locked ? 'locked' : shift.status,
    version: String(revision),
    staffName,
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

export const reviewOwnShift = (scope, date, { readings }) =>
  readSnapshot(scope, async (snapshot) => reviewReadings(snapshot, await ownShift(snapshot, date), readings));

export const getShiftOf = (scope, staffId, date) =>
  readSnapshot(scope, async (snapshot) => {
    refuseFutureDate(scope, date);
    const { displayName } = orNotFound(await findAuthor(snapshot, staffId));
    const shift = (await findWrittenShift(snapshot, staffId, date)) ?? emptyShift(scope, staffId, date);
    return describeShift(snapshot, shift, displayName);
  });
