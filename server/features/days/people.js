import { summarizeCashouts } from '#core/cashoutTotals';
import { formatStoreMoment } from '#core/storeTime';
import { emptyShift, hasChangedSinceSubmit } from '../shifts/view.js';

const describeReport = (scope, { revision, countedThroughSeq, authorActive, ...shift }, state) => ({
  ...shift,
  version: String(revision),
  state,
  authorActive: Boolean(authorActive),
  submittedAtLabel: formatStoreMoment(shift.submittedAt, scope),
  changedSinceSubmit: hasChangedSinceSubmit(shift),
});

/** Everyone with a report or a cashout on the date. `state` is submitted, draft or missing. */
export const describePeople = (scope, date, shifts, cashoutGroups) => {
  const people = new Map(
    shifts.map((shift) => [
      shift.staffId,
      describeReport(scope, shift, shift.submittedAt ? 'submitted' : 'draft'),
    ]),
  );
  for (const { staffId, staffName } of cashoutGroups) {
    if (people.has(staffId)) continue;
    const unwritten = { ...emptyShift(scope, staffId, date), status: null, staffName, finalCents: null };
    people.set(staffId, describeReport(scope, unwritten, 'missing'));
  }

  const withCashouts = (person) => {
    const cashouts = summarizeCashouts(cashoutGroups, { staffId: person.staffId });
    const needsLockReason =
      person.state === 'draft' || (person.state === 'missing' && cashouts.completedCents > 0);
    return { payoutCents: cashouts.completedCents, ...person, cashouts, needsLockReason };
  };
  return [...people.values()].map(withCashouts).sort((a, b) => a.staffName.localeCompare(b.staffName));
};
