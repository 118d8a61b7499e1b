import { t } from '@store-staff/core/language';
import { cashoutTypeLabels, messages } from '@store-staff/core/messages';
import Line from '@/components/molecules/Line/Line';

// Bonus cashouts are reported separately, so their line stays even at zero.
const ALWAYS_SHOWN = ['normal', 'bonus'];

/** The completed amounts of the core's `summarizeCashouts`, by type. */
export const TypeLines = ({ totals }) =>
  Object.entries(totals.byType)
    .filter(([type, cents]) => cents > 0 || ALWAYS_SHOWN.includes(type))
    .map(([type, cents]) => <Line key={type} label={cashoutTypeLabels[type]} cents={cents} />);

/** What stands outside the total. */
export const UnpaidLines = ({ totals: { pendingCents, rejectedCents } }) => (
  <>
    {pendingCents > 0 && (
      <Line
        label={messages.pendingApproval}
        hint={t('Not in the total')}
        tone="waiting"
        cents={pendingCents}
      />
    )}
    {rejectedCents > 0 && (
      <Line label={t('Rejected or reversed')} hint={t('Not in the total')} tone="bad" cents={rejectedCents} />
    )}
  </>
);
