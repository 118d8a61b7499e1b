import { isAttemptOpen } from '@/features/payout/logic/scans';
import { useCounterState } from '@/features/payout/useCounter';

const isOpen = (state) =>
  state.isSaving || isAttemptOpen(state) || state.form.customer !== null || state.form.amount !== '';

/** True while a reload would lose or interrupt a payout. */
export const useIsPayoutOpen = () => useCounterState(isOpen);
