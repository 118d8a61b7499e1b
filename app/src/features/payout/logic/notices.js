// What staff are told about payouts that are not on record. A notice is `{ order, tone, icon, title, message,
// actions }`, and its actions are any of `reopen`, `openVoucher`, `openReceipt` (of `cashoutId`) and `dismiss`.
import { msg, t, translated } from '@store-staff/core/language';
import { messages } from '@store-staff/core/messages';
import { formatMoney } from '@store-staff/core/money';
import { codeOf, isOnForm, isSamePayout, mayCorrect, payoutOfForm } from './payouts.js';
import { notSavedYet, wordsOf } from './receipt.js';
import { isVerdict, payoutOfScan } from './scans.js';

const sentences = (...all) => all.filter(Boolean).join(' ');

const whoWasPaid = ({ paidByName, amountCents, customerName, cashoutStatus }) =>
  sentences(
    t('{paidByName} paid {amount} to {customerName}.', {
      paidByName,
      amount: formatMoney(amountCents),
      customerName,
    }),
    cashoutStatus === 'rejected'
      ? t('That cashout was reversed. Don’t pay: a manager issues a new voucher.')
      : t('Don’t pay it again.'),
  );

/** Why a scan cannot be paid. */
export const verdictOf = ({ status, code, error }) => {
  if (status === 'redeemed') {
    return { tone: 'bad', icon: 'hand-left', title: error.message, message: whoWasPaid(error.details) };
  }
  if (status === 'invalid') {
    const message = code
      ? t('It is void, or not one of this store’s. Don’t pay.')
      : t('This QR code is not a voucher.');
    return { tone: 'bad', icon: 'close-circle', title: messages.voucherInvalid, message };
  }
  return {
    tone: 'waiting',
    icon: error.code === 'no_connection' ? 'cloud-offline-outline' : 'time-outline',
    title: error.message,
    message: t('The voucher could not be checked, and may well be good. Don’t pay yet.'),
  };
};

/** `order` is the attempt itself, or a later payout that waits for it. */
const inDoubt = ({ attempt, error, mayHaveLeft }, order, isAbove) => {
  const { amount, name } = wordsOf(order);
  const first = wordsOf(attempt);
  const waits =
    !isSamePayout(order, attempt) &&
    t(
      '{amount} for {name} is not saved yet. Don’t pay yet: the earlier {firstAmount} for {firstName} has to be checked first.',
      { amount, name, firstAmount: first.amount, firstName: first.name },
    );
  if (!error) {
    const message = waits || t('Don’t pay {amount} for {name} yet.', { amount, name });
    return { tone: 'waiting', title: t('Checking your last cashout'), message };
  }
  if (error.code !== 'no_connection') {
    const message = waits || t('Don’t pay yet: {amount} for {name} is being checked.', { amount, name });
    return { tone: 'bad', title: t('Cashout not confirmed'), message: `${error.message}. ${message}` };
  }
  const message = mayHaveLeft
    ? waits ||
      t('Don’t pay yet. {amount} for {name} is checked when the connection returns.', { amount, name })
    : sentences(
        t('This phone is offline, so {amount} for {name} is not saved.', { amount, name }),
        isAbove && t('Save again once it is connected.'),
      );
  return { tone: 'bad', title: messages.cashoutNotSaved, message };
};

const REFUSAL_TITLES = translated({
  not_found: msg('This customer was deleted'),
  other_tab: msg('Another tab took this cashout over. Check the customer’s cashouts first'),
  phone_storage: msg('This phone could not store the cashout'),
});

const refused = (error, order, isAbove) => {
  const { amount, name } = wordsOf(order);
  const title = REFUSAL_TITLES[error.code] ?? error.message;
  const message =
    error.code === 'phone_storage'
      ? sentences(
          `${notSavedYet(order)}.`,
          isAbove ? t('Free some space, then Save again.') : t('Free some space.'),
        )
      : t('{amount} for {name}. The cashout was not saved. Don’t pay.', { amount, name });
  return { tone: 'bad', title, message };
};

const notOnRecord = (order, isAbove) => {
  const { amount, name } = wordsOf(order);
  const look = { tone: 'waiting', icon: 'refresh' };
  if (order.savedBefore) {
    const saved = formatMoney(order.savedBefore.amountCents);
    const message = sentences(
      t('If the saved {saved} is wrong, have it reversed.', { saved }),
      isAbove && t('Then Save again.'),
    );
    return { ...look, title: notSavedYet(order), message, cashoutId: order.savedBefore.id };
  }
  // Typed in as a normal cashout, the amount would be paid and the voucher would still be good.
  const whereToGo = codeOf(order) ? t('To pay it, open its voucher.') : t('Open it if it is still owed.');
  const advice = isAbove ? t('To pay it, Confirm and Save again.') : whereToGo;
  if (!order.isChecked) return { ...look, title: notSavedYet(order), message: advice };
  const finding = t('{amount} for {name} is not on record', { amount, name });
  // After a later Save, "nothing was saved" would be taken for that one's outcome.
  return order.isKept || isAbove
    ? { ...look, title: t('Checked: nothing was saved'), message: `${finding}. ${advice}` }
    : { ...look, title: finding, message: advice };
};

const spent = (lookUp, order) => {
  const { amount, name } = wordsOf(order);
  const verdict = verdictOf({ ...lookUp, code: codeOf(order) });
  return {
    ...verdict,
    message: t('Your voucher of {amount} for {name} was not saved. {message}', {
      amount,
      name,
      message: verdict.message,
    }),
  };
};

const lastSaved = ({ attempt, result }) => {
  const { amount, name } = wordsOf({ shown: { ...result, customer: { name: result.customerName } } });
  return {
    order: attempt,
    title: t('Your last cashout was saved'),
    message: t('{amount} for {name} at {time}. Don’t enter it again.', {
      amount,
      name,
      time: result.localTime,
    }),
    actions: ['openReceipt'],
    cashoutId: result.id,
  };
};

const PAYOUT_AT = { home: () => null, form: ({ form }) => payoutOfForm(form), scanner: payoutOfScan };

/** The notices for a `place` (home, form or scanner), the most pressing first. */
export const noticesOf = (state, place) => {
  const { status, attempt, refusal, unsaved, lookUps } = state;
  // Whatever was true before this Save may not be by now.
  if (state.isSaving) return [];
  if (status !== 'unknown' && status !== 'seen' && !refusal && unsaved.length === 0) return [];
  const inHand = PAYOUT_AT[place](state);
  const scan = place === 'scanner' && state.scanner?.scan;

  const isAbove = (order) =>
    inHand !== null && isSamePayout(inHand, order) && inHand.request.customerId === order.request.customerId;
  // The form has the customer's present name.
  const asShown = (order) => (isAbove(order) ? { ...order, shown: inHand.shown } : order);
  const isBeingEdited = (order) =>
    scan ? codeOf(order) === scan.code : place === 'form' && isOnForm(state.form, order);
  // Above one voucher's Confirm, a notice about any other payout would be taken for this one's.
  const belongs = (order) => !scan || isBeingEdited(order);

  const noticeOf = (order) => {
    const lookUp = lookUps[codeOf(order)];
    if (isVerdict(lookUp)) return { order, ...spent(lookUp, order), actions: ['dismiss'] };
    const notice =
      order === refusal?.order
        ? refused(refusal.error, asShown(order), isAbove(order))
        : notOnRecord(asShown(order), isAbove(order));
    const opening = !scan && !isAbove(order) && (codeOf(order) ? 'openVoucher' : 'reopen');
    return {
      order,
      ...notice,
      actions: [opening, notice.cashoutId && 'openReceipt', 'dismiss'].filter(Boolean),
    };
  };

  const waiting =
    status === 'unknown'
      ? [unsaved.find(isBeingEdited) ?? unsaved.find((order) => order.isKept && !scan) ?? attempt]
      : [];
  const isTold = (order) =>
    [...waiting, refusal?.order].some((told) => told && mayCorrect(told, order)) ||
    (status === 'unknown' && isSamePayout(order, attempt));
  const others = unsaved.filter((order) => !isTold(order) && (!scan || isAbove(order)));

  return [
    ...(refusal ? [noticeOf(refusal.order)] : []),
    ...waiting.map((order) => ({ order, ...inDoubt(state, asShown(order), isAbove(order)), actions: [] })),
    ...[...others.filter(isBeingEdited), ...others.filter((order) => !isBeingEdited(order))].map(noticeOf),
    ...(status === 'seen' ? [lastSaved(state)] : []),
  ].filter(({ order }) => belongs(order));
};
