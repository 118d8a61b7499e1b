import { formatDate, formatNearDate } from '@store-staff/core/dates';
import { msg, t, translated } from '@store-staff/core/language';

/** `Thu, Mar 4`, or `Mar 4, 2026` in another year. */
export const dayTitle = (date, today = date) =>
  date.slice(0, 4) === today.slice(0, 4) ? formatDate(date) : formatNearDate(date, today);

/** The figures that are worked out, where the core's `figureLabels` are those that are typed. */
export const totalLabels = translated({
  totalInCents: msg('Machines IN'),
  totalOutCents: msg('Machines OUT'),
  payoutCents: msg('Payout'),
  expectedCashCents: msg('Expected'),
  profitCents: msg('Profit'),
  finalCents: msg('Final'),
});

/** Pill props for a store report's status. */
export const dayPills = translated({
  none: { tone: 'neutral', icon: 'remove-circle-outline', label: msg('No activity') },
  draft: { tone: 'waiting', icon: 'create-outline', label: msg('Draft') },
  submitted: { tone: 'info', icon: 'lock-open-outline', label: msg('Submitted') },
  locked: { tone: 'good', icon: 'lock-closed', label: msg('Locked') },
});

const shiftPills = translated({
  submitted: { tone: 'good', label: msg('Submitted') },
  finished: { tone: 'info', icon: 'people-outline', label: msg('Finished by a manager') },
  changed: { tone: 'info', icon: 'swap-vertical', label: msg('Changed since submit') },
  draft: { tone: 'waiting', icon: 'create-outline', label: msg('Draft · not counted') },
  missing: { tone: 'bad', label: msg('Missing') },
  notDue: { tone: 'neutral', icon: 'remove-circle-outline', label: msg('No report due') },
});

export const isCounted = ({ state }) => state === 'submitted';

/** False for someone who started no report and has no completed cashout, whom a lock does not wait for. */
export const isReportDue = (shift) => isCounted(shift) || shift.needsLockReason;

/** The people whom a lock would leave out, and so needs a reason for. */
export const shiftsLeftOut = ({ shifts }) => shifts.filter(({ needsLockReason }) => needsLockReason);

/** Pill props for one person of a store report's `shifts`. */
export const shiftPill = (shift) => {
  if (!isReportDue(shift)) return shiftPills.notDue;
  if (shift.finishedBy) return shiftPills.finished;
  return shiftPills[shift.changedSinceSubmit ? 'changed' : shift.state];
};

export const describeLock = ({ lockedByName, lockedAtLabel }) =>
  t('Locked by {name}, {time}', { name: lockedByName, time: lockedAtLabel });

export const machineLabel = ({ label, active }) =>
  active ? label : t('{machine} (inactive)', { machine: label });
