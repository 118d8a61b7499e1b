import { syncStateOf } from '@/features/drafts/logic/draft';
import { figuresOf, firstUnreadableFigure } from '@/features/drafts/logic/shiftForm';
import { useDraftState } from '@/features/drafts/useDraft';

/**
 * The report's terms and totals: live while it is a draft, and the server's once it is not. A total is null
 * while it cannot be right, because of the `unreadable` field or because the cashouts have never loaded.
 * A report with nothing typed has no Final yet: it would be minus the Payout, and read as a shortage.
 */
export const useFigures = (draft, machines, report) =>
  useDraftState(draft, (state) => {
    if (report && report.status !== 'draft') return report;
    const figures = figuresOf(state.draft, machines, report?.cashouts.completedCents ?? 0);
    const unreadable = firstUnreadableFigure(state.draft, machines);
    return {
      ...figures,
      unreadable,
      payoutCents: report && figures.bonusCents !== undefined ? figures.payoutCents : null,
      finalCents: report && !unreadable && syncStateOf(state.draft) !== 'empty' ? figures.finalCents : null,
    };
  });
