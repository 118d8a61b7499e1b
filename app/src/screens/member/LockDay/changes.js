import { STORE_FIELDS } from '@store-staff/core/formulas';
import { figureLabels } from '@store-staff/core/messages';
import { describeMove } from '@/features/day/dayEvents';
import { isCounted } from '@/features/day/labels';

const FIGURES = [
  ['Machines IN', (report) => report.totalInCents],
  ['Machines OUT', (report) => report.totalOutCents],
  ...STORE_FIELDS.map((field) => [figureLabels[field], (report) => report[field] ?? 0]),
  ['Profit', (report) => report.profitCents],
  ['Final', (report) => report.finalCents],
  ['Completed cashouts', (report) => report.cashouts.completedCents],
  ['Pending cashouts', (report) => report.cashouts.pendingCents],
  ['Rejected cashouts', (report) => report.cashouts.rejectedCents],
];

const describeShiftChange = (before, after) => {
  const { staffName } = after;
  const wasCounted = before !== undefined && isCounted(before);
  if (isCounted(after) && before?.submittedAt !== after.submittedAt)
    return `${staffName} submitted a shift report`;
  if (wasCounted && !isCounted(after)) return `${staffName}’s shift report was reopened`;
  if (after.state === 'draft' && before?.state !== 'draft') return `${staffName} started a shift report`;
  return null;
};

/** What happened to a day between two readings of its store report, a sentence for each change. */
export const changesBetween = (before, after) => {
  if (before.version === after.version) return [];
  const changes = [
    before.submittedAt !== after.submittedAt && 'The store report was reopened',
    ...after.shifts.map((shift) =>
      describeShiftChange(
        before.shifts.find(({ staffId }) => staffId === shift.staffId),
        shift,
      ),
    ),
    ...FIGURES.map(
      ([label, centsOf]) =>
        centsOf(before) !== centsOf(after) && describeMove(label, centsOf(before), centsOf(after)),
    ),
  ].filter(Boolean);
  return changes.length > 0 ? changes : ['A shift report was edited. The store’s totals are the same'];
};
