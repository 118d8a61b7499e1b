import { createHash } from 'node:crypto';
import { summarizeCashouts } from '#core/cashoutTotals';
import { addDays } from '#core/dates';
import { storeTotals } from '#core/formulas';
import { formatStoreMoment, localDateAndTime, minutesUntilNextDate } from '#core/storeTime';
import { readSnapshot } from '#server/db/transactions.js';
import { findReopening } from '../audit/service.js';
import { presentCashout } from '../cashouts/present.js';
import { selectNotableCashouts } from '../cashouts/queries.js';
import { refuseFutureReport } from '../clockCheck/clockCheck.js';
import { selectFindings } from '../findings/service.js';
import { findLock } from '../locks/dayLocks.js';
import { selectMachines } from '../machines/queries.js';
import { findUserName, selectShifts } from '../shifts/queries.js';
import { selectDayGroups } from '../totals/cashouts.js';
import { findStoreReport } from '../totals/queries.js';
import { emptyStoreReport, withTotals } from '../totals/storeReport.js';
import { duplicateReadingsIn, machineBreakdown } from './machines.js';
import { describePeople } from './people.js';

/**
 * The report's own revision, then a digest of everything else on the date. Revisions only rise and a cashout's
 * status only moves on, so the date never returns to a state it had before.
 */
const versionOf = (revision, shifts, cashoutGroups) => {
  const state = [
    shifts.map((shift) => [shift.id, shift.revision]),
    cashoutGroups.map(({ staffName, ...group }) => group),
  ];
  return `${revision}.${createHash('sha256').update(JSON.stringify(state)).digest('hex').slice(0, 16)}`;
};

const totalsAtSubmit = ({
  totalInAtSubmitCents: totalInCents,
  totalOutAtSubmitCents: totalOutCents,
  ...report
}) => {
  if (!report.submittedAt) return null;
  return { totalInCents, totalOutCents, ...storeTotals({ ...report, totalInCents, totalOutCents }) };
};

const describeLock = (scope, lock) =>
  lock
    ? {
        ...lock,
        lockedAtLabel: formatStoreMoment(lock.lockedAt, scope),
        ...localDateAndTime(lock.lockedAt, scope),
      }
    : null;

export const describeDay = async (scope, date) => {
  await refuseFutureReport(scope, date);
  const shifts = await selectShifts(scope, date);
  const stored = (await findStoreReport(scope, date)) ?? withTotals(emptyStoreReport(scope, date), shifts);
  const { revision, totalInAtSubmitCents, totalOutAtSubmitCents, ...report } = stored;
  const previous = await findStoreReport(scope, addDays(date, -1));
  const machines = await selectMachines(scope);
  const cashoutGroups = await selectDayGroups(scope, date);
  const notable = (await selectNotableCashouts(scope, date)).map((row) => presentCashout(scope, row));
  const atSubmit = totalsAtSubmit(stored);
  const findings = await selectFindings(scope, date);

  return {
    ...report,
    version: versionOf(revision, shifts, cashoutGroups),
    submittedByName: report.submittedBy && (await findUserName(scope, report.submittedBy)),
    submittedAtLabel: formatStoreMoment(report.submittedAt, scope),
    reopened: await findReopening(scope, report),
    atSubmit,
    changedSinceSubmit: Object.entries(atSubmit ?? {}).some(([total, cents]) => report[total] !== cents),
    lock: describeLock(scope, await findLock(scope, date)),
    previousFinalCents: previous?.submittedAt ? previous.finalCents : null,
    shifts: describePeople(scope, date, shifts, cashoutGroups),
    machines: await machineBreakdown(scope, machines, date, date),
    cashouts: summarizeCashouts(cashoutGroups),
    pendingCashouts: notable.filter(({ status }) => status === 'pending_approval'),
    reversals: notable.filter(({ decision }) => decision === 'reversed'),
    selfApprovals: notable.filter(({ selfApproved }) => selfApproved),
    findings,
    duplicateReadings: duplicateReadingsIn(findings),
    today: scope.today,
    ...localDateAndTime(scope.now, scope),
    minutesLeftToday: date === scope.today ? minutesUntilNextDate(scope.now, scope) : null,
  };
};

export const getStoreReport = (scope, date) => readSnapshot(scope, (snapshot) => describeDay(snapshot, date));
