import { startTransition, useEffect, useEffectEvent, useState } from 'react';
import { Keyboard } from 'react-native';
import { useCashier } from './cashoutAttempt';
import { heldNotice, refusedNotice } from './wording';

const isSamePayout = (a, b) => a.customerId === b.customerId && a.voucherCode === b.voucherCode;

/**
 * Confirm, Save and whatever follows. The screen draws `<PayDialog flow />` anywhere and `<PayNotice flow />`
 * above its Confirm button. The receipt opens by itself.
 *
 * - `confirm(request, { customer, amountCents })` opens the summary. `request` is the body without its id,
 *   and the rest is for display; `amountCents` is needed only for a voucher.
 * - `onSaved(cashout, { wasJustSaved })`: a cashout is on record, by a Save on any screen or found by a
 *   settle. A form that is about the same customer or voucher must clear itself.
 * - `onRefused(error)`: the server said no. Return true if the screen shows that itself.
 */
export const usePayFlow = ({ onSaved, onRefused } = {}) => {
  const cashier = useCashier();
  const [review, setReview] = useState(null);
  const [refusal, setRefusal] = useState(null);

  const handleSaved = useEffectEvent((cashout, status) => {
    const wasJustSaved = status === 'paid';
    const clear = () => {
      setReview(null);
      setRefusal(null);
      onSaved?.(cashout, { wasJustSaved });
    };
    // The receipt is about to cover this screen, and is drawn first.
    if (wasJustSaved) startTransition(clear);
    else clear();
  });
  useEffect(
    () =>
      cashier.store.subscribe(({ status, cashout }, before) => {
        // A receipt from before this launch has nothing to do with what is being typed now.
        const isOldNews = status === 'seen' && before.status === 'idle';
        if (cashout && cashout.id !== before.cashout?.id && !isOldNews) handleSaved(cashout, status);
      }),
    [cashier],
  );

  const confirm = (request, { customer: { id, name, phone, lastCashoutDate }, amountCents }) => {
    Keyboard.dismiss();
    setRefusal(null);
    const customer = { id, name, phone, lastCashoutDate };
    setReview({ request, shown: { customer, amountCents: request.amountCents ?? amountCents } });
  };

  const save = async () => {
    if (cashier.getState().isSaving) return;
    const { outcome, error } = await cashier.save(review.request, review.shown);
    if (outcome === 'paid') return;
    setReview(null);
    if (outcome === 'refused' && !onRefused?.(error)) setRefusal(refusedNotice(error));
    // The receipt that opens now is another cashout's, and could pass for this one's.
    const { cashout, attempt } = cashier.getState();
    if (outcome === 'held' && cashout && !isSamePayout(attempt.request, review.request))
      setRefusal(heldNotice(review));
  };

  return {
    review,
    refusal,
    confirm,
    save,
    back: () => !cashier.getState().isSaving && setReview(null),
    clearRefusal: () => setRefusal(null),
  };
};
