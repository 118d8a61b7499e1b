import { STORE_FIELDS } from '@store-staff/core/formulas';
import { t } from '@store-staff/core/language';
import { figureLabels } from '@store-staff/core/messages';
import { unpaidOf } from '@/features/cashouts/unpaid';
import { describeMove } from '@/features/day/dayEvents';
import { isCounted, totalLabels } from '@/features/day/labels';

const FIELDS = ['totalInCents', 'totalOutCents', ...STORE_FIELDS, 'profitCents', 'finalCents'];

/** Cents by label. */
const figuresOf = (report) => {
  const { pendingCents, rejectedCents, reversedCents } = unpaidOf(report.cashouts);
  return new Map([
    ...FIELDS.map((field) => [figureLabels[field] ?? totalLabels[field], report[field] ?? 0]),
    [t('Completed cashouts'), report.cashouts.completedCents],
    [t('Pending cashouts'), pendingCents],
    [t('Rejected cashouts'), rejectedCents],
    [t('Reversed cashouts'), reversedCents],
  ]);
};

const describeMoves = (before, after) =>
  [...before].map(
    ([label, cents]) => cents !== after.get(label) && describeMove(label, cents, after.get(label)),
  );

const describeShiftChange = (before, after) => {
  const { staffName } = after;
  const wasCounted = before !== undefined && isCounted(before);
  if (isCounted(after) && before?.submittedAt !== after.submittedAt)
    return t('{staffName} submitted a shift report', { staffName });
  if (wasCounted && !isCounted(after)) return t('{staffName}’s shift report was reopened', { staffName });
  if (after.state === 'draft' && before?.state !== 'draft')
    return t('{staffName} started a shift report', { staffName });
  return null;
};

/** What happened to a day between two readings of its store report, a sentence for each change. */
export const changesBetween = (before, after) => {
  if (before.version === after.version) return [];
  const changes = [
    before.submittedAt !== after.submittedAt && t('The store report was reopened'),
    ...after.shifts.map((shift) =>
      describeShiftChange(
        before.shifts.find(({ staffId }) => staffId === shift.staffId),
        shift,
      ),
    ),
    ...describeMoves(figuresOf(before), figuresOf(after)),
  ].filter(Boolean);
  return changes.length > 0 ? changes : [t('A shift report was edited. The store’s totals are the same')];
};
