// What a receipt tells staff to do.
import { t } from '@store-staff/core/language';
import { messages } from '@store-staff/core/messages';
import { formatMoney } from '@store-staff/core/money';
import { shortName } from '../../customers/shortName.js';
import { isSamePayout, mayCorrect, payoutOfForm } from './payouts.js';
import { payoutOfScan } from './scans.js';

const KINDS = { answered: 'pay', shown: 'pay', found: 'found' };

/** `pay`, `found` or `copy`. Only the counter can make a receipt more than a copy: no link, reload or Back does. */
export const receiptKindOf = ({ status, result }, cashoutId) =>
  (result?.id === cashoutId && KINDS[status]) || 'copy';

/** What the scanner and the form hold, other than the latest attempt. */
export const payoutsInHand = (state) =>
  [payoutOfScan(state), payoutOfForm(state.form)].filter(
    (payout) => payout && !isSamePayout(payout, state.attempt),
  );

/** The unsaved payout that may have been meant in place of the latest attempt's `cashout`. */
export const correctionOf = (state, cashout) =>
  cashout.status === 'rejected'
    ? undefined
    : [...payoutsInHand(state), ...state.unsaved].find((payout) => mayCorrect(payout, state.attempt));

/** The values that name a payout in a sentence. */
export const wordsOf = ({ shown }) => ({
  amount: formatMoney(shown.amountCents),
  name: shortName(shown.customer.name),
});

export const notSavedYet = (payout) => {
  const { amount, name } = wordsOf(payout);
  return t('{amount} for {name} is not saved yet', { amount, name });
};

const foundReceipt = (state, cashout) => {
  const head = { seal: 'waiting', icon: 'cloud-done-outline', title: t('Saved after all') };
  const saved = formatMoney(cashout.amountCents);
  const correction = correctionOf(state, cashout);
  if (correction) {
    const title = t('{saved} was saved, and the form says {amount}', {
      saved,
      amount: wordsOf(correction).amount,
    });
    const message = t(
      'If {saved} is wrong, don’t pay it, and have a manager reverse it. If it is right, pay it only if nobody has yet.',
      { saved },
    );
    return { ...head, warning: { tone: 'bad', title, message } };
  }
  const advice = t('Don’t enter it again. Hand over the cash only if nobody has yet.');
  const other = payoutsInHand(state)[0] ?? state.unsaved.find(({ isKept }) => isKept);
  if (!other) return { ...head, advice };
  const title =
    other.request.customerId === cashout.customerId
      ? t('{amount} is not saved yet', { amount: wordsOf(other).amount })
      : notSavedYet(other);
  return {
    ...head,
    advice,
    warning: { tone: 'waiting', title, message: t('It is kept for you to save next.') },
  };
};

/** `{ seal, icon, title, advice, warning }` for the receipt of `cashout`, as the server last gave it. */
export const receiptOf = (state, cashout) => {
  const kind = receiptKindOf(state, cashout.id);
  if (kind === 'copy') return { seal: 'copy', icon: 'copy-outline', title: messages.receiptCopy };
  if (cashout.status === 'rejected') {
    const title = cashout.decision === 'reversed' ? t('Reversed — do not pay') : t('Rejected — do not pay');
    return { seal: 'bad', icon: 'close', title };
  }
  if (kind === 'found') return foundReceipt(state, cashout);
  const title = t('Pay {name}', { name: cashout.customerName });
  return cashout.status === 'pending_approval'
    ? { seal: 'waiting', icon: 'time-outline', title }
    : { seal: 'good', icon: 'checkmark', title };
};
