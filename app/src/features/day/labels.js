import { formatDate, formatNearDate } from '@store-staff/core/dates';
import { reportStatusLabels } from '@store-staff/core/messages';
import { formatMoney } from '@store-staff/core/money';

/** Stands for a figure that is not known, so that it can never be mistaken for zero. */
export const moneyOrDash = (cents) => (cents === null ? '—' : formatMoney(cents));

/** `Thu, Mar 4`, or `Mar 4, 2026` in another year. */
export const dayTitle = (date, today = date) =>
  date.slice(0, 4) === today.slice(0, 4) ? formatDate(date) : formatNearDate(date, today);

/** Pill props for a store report's status. */
export const dayPills = {
  none: { tone: 'neutral', icon: 'remove-circle-outline', label: 'No activity' },
  draft: { tone: 'waiting', icon: 'create-outline', label: reportStatusLabels.draft },
  submitted: { tone: 'info', icon: 'lock-open-outline', label: reportStatusLabels.submitted },
  locked: { tone: 'good', icon: 'lock-closed', label: reportStatusLabels.locked },
};

const shiftPills = {
  submitted: { tone: 'good', label: 'Submitted' },
  finished: { tone: 'info', icon: 'people-outline', label: 'Finished by a manager' },
  changed: { tone: 'info', icon: 'swap-vertical', label: 'Changed since submit' },
  draft: { tone: 'waiting', icon: 'create-outline', label: 'Draft · not counted' },
  missing: { tone: 'bad', label: 'Missing' },
  notDue: { tone: 'neutral', icon: 'remove-circle-outline', label: 'No report due' },
};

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
  `Locked by ${lockedByName}, ${lockedAtLabel}`;

export const machineLabel = ({ label, active }) => (active ? label : `${label} (inactive)`);
