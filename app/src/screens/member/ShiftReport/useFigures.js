import { DRAWER_FIELDS } from '@store-staff/core/drawer';
import { isBlank } from '@/features/drafts/logic/draft';
import { NOTE } from '@/features/drafts/logic/kinds';
import { figuresOf, unreadableFields } from '@/features/drafts/logic/shiftForm';
import { useDraftState } from '@/features/drafts/useDraft';

const isInFinal = (name) => name !== NOTE && !DRAWER_FIELDS.includes(name);

/**
 * The report's terms and totals: live while it is a draft, and the server's once it is not. A total is null
 * while it cannot be right, because of the `unreadable` field or because the cashouts have never loaded.
 * A report with nothing typed has no Final yet: it would be minus the Payout, and read as a shortage.
 */
export const useFigures = (draft, sheet, report, when) =>
  useDraftState(
    draft,
    (state) => {
      if (report && report.status !== 'draft') return report;
      const figures = figuresOf(state.draft, sheet, report?.cashouts.completedCents ?? 0);
      const unreadable = unreadableFields(state.draft, sheet).find(isInFinal);
      return {
        ...figures,
        unreadable,
        payoutCents: report && figures.bonusCents !== undefined ? figures.payoutCents : null,
        finalCents: report && !unreadable && !isBlank(state.draft) ? figures.finalCents : null,
      };
    },
    when,
  );
