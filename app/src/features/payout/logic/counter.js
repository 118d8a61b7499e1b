// What the Cashout form and the scanner hold, decided from events. `notices.js` and `receipt.js` say what staff
// are told of this state. The screens only draw it, and the simulation drives this very module.
import { createAttempts, hasFreshResult } from '../../attempts/attempts.js';
import {
  BLANK_FORM,
  codeOf,
  formOfPayout,
  isOnForm,
  isSamePayout,
  payoutOfForm,
  PAYOUTS,
} from './payouts.js';
import { correctionOf, payoutsInHand } from './receipt.js';
import { createScanner } from './scanner.js';
import { isVerdict, lookUpOfError, payoutOfScan } from './scans.js';

/** A receipt left on the counter must not tell whoever picks the phone up to pay. */
export const PAY_PROMPT_MS = 3 * 60_000;

/**
 * One user's counter in one store. It takes the options of `createAttempts`, with `api.lookUp(code)` and `now`.
 * Its state is that of the attempts, and:
 * - `form`: the Cashout form as typed. `formCount` goes up whenever it starts afresh, `showsProblems` is true
 *   after a Confirm that failed, and `linkedId` is a link's customer while they load.
 * - `scanner`, `lookUps`: see `scanner.js`. The first is null while that screen is closed.
 * - `review`: the payout in the summary, between Confirm and the outcome of Save.
 */
export const createCounter = ({ onChange = () => {}, now = () => Date.now(), ...options }) => {
  const attempts = createAttempts({ ...options, kind: PAYOUTS, onChange: (...both) => follow(...both) });
  let state = {
    ...attempts.getState(),
    form: BLANK_FORM,
    formCount: 0,
    showsProblems: false,
    linkedId: null,
    hasLinkFailed: false,
    scanner: null,
    lookUps: {},
    review: null,
  };
  let isFollowing = false;
  let payUntilMs = 0;

  const getState = () => state;
  const update = (changes) => {
    state = { ...state, ...changes };
    // A summary must not outlive the verdict on its voucher.
    if (!state.isSaving && isVerdict(state.lookUps[codeOf(state.review)])) state.review = null;
    if (!isFollowing) onChange(state);
  };
  // Wherever staff go during a Save, its summary stays. Another payout's would say "Saving…" and never be sent.
  const closeSummary = () => {
    if (state.review && !state.isSaving) update({ review: null });
  };
  const scanner = createScanner({ getState, update, closeSummary, attempts, api: options.api, now });

  const edit = (fields) => update({ form: { ...state.form, ...fields } });
  const startForm = (form = BLANK_FORM, linkedId = null) =>
    update({ form, linkedId, formCount: state.formCount + 1, showsProblems: false, hasLinkFailed: false });

  const wasFormTried = () =>
    [...state.unsaved, state.refusal?.order].some((order) => order && isOnForm(state.form, order));

  const restoreKept = (knownOrders = []) => {
    const kept = state.unsaved.find(
      ({ id, isKept }) => isKept && !knownOrders.some((known) => known.id === id),
    );
    if (!kept) return;
    if (codeOf(kept)) {
      if (state.scanner?.scan === null) scanner.resume(kept);
    } else if (state.form === BLANK_FORM && !state.linkedId) startForm(formOfPayout(kept));
  };

  const isFormSpent = ({ status, attempt, form }) => {
    const typed = payoutOfForm(form);
    if (!codeOf(attempt)) return typed !== null && isSamePayout(typed, attempt);
    // Voucher is a type on this form, so what was begun here ended in the scanner.
    if (status === 'shown') return !wasFormTried();
    return form.customer?.id === attempt.request.customerId && !form.amount;
  };

  const clearWhatWasSaved = () => {
    update({ review: null });
    if (isFormSpent(state)) startForm();
    if (codeOf(state.attempt)) scanner.clear(codeOf(state.attempt));
  };

  const followVoucherAttempt = ({ attempt, result }) => {
    // What the server said of the voucher before its Save says nothing of it now.
    update({ lookUps: { ...state.lookUps, [codeOf(attempt)]: undefined } });
    if (result) scanner.ignoreWhilePaying(codeOf(attempt));
  };

  const followRefusal = ({ order, error }) => {
    if (!codeOf(order)) return;
    const lookUp = lookUpOfError(error);
    if (isVerdict(lookUp)) update({ lookUps: { ...state.lookUps, [codeOf(order)]: lookUp } });
    if (error.code === 'not_found' && state.scanner) scanner.events.pickCustomer(null);
  };

  /** Draws the consequences of a change in the attempts, and reports them all as one change. */
  const follow = (next, before) => {
    const hasChanged = next.status !== before.status || next.attempt?.id !== before.attempt?.id;
    const became = (...statuses) => hasChanged && statuses.includes(next.status);
    const hasSaveEnded = before.isSaving && !next.isSaving;
    const isNew = ({ id }) => !before.unsaved.some((order) => order.id === id);
    isFollowing = true;
    update(next);

    if (became('answered')) payUntilMs = now() + PAY_PROMPT_MS;
    else if (hasSaveEnded) update({ review: null });
    // Not yet while `answered`: the receipt is drawn first.
    if (became('shown', 'found')) clearWhatWasSaved();
    if (hasChanged && codeOf(before.attempt)) followVoucherAttempt(before);
    if (next.refusal && next.refusal !== before.refusal) followRefusal(next.refusal);
    if (!next.isSaving && (hasChanged || hasSaveEnded || next.unsaved.some(isNew))) scanner.lookUpUnsaved();
    if (!next.isSaving && !hasSaveEnded) restoreKept(before.unsaved);

    isFollowing = false;
    onChange(state);
  };

  const settle = () => {
    if (now() >= payUntilMs) attempts.lapse();
    return attempts.settle();
  };

  return {
    getState,
    ...scanner.events,

    edit,

    chooseCustomer: (customer) => {
      // What staff tried to pay one customer must not pass to the next.
      if (!customer && wasFormTried()) startForm();
      else update({ form: { ...state.form, customer }, linkedId: null, hasLinkFailed: false });
    },

    /** A link names the form's customer, who arrives by `customerLoaded`. What is typed meanwhile is theirs. */
    linkCustomer: (customerId) => {
      if (state.form.customer?.id === customerId) return;
      closeSummary();
      startForm(BLANK_FORM, customerId);
    },

    linkFailed: () => update({ linkedId: null, hasLinkFailed: state.linkedId !== null }),

    /** The server's present record of a customer, for whichever form awaits or holds them. */
    customerLoaded: (customer) => {
      const fresh = (held, awaitedId) => ((held?.id ?? awaitedId) === customer.id ? customer : held);
      const { form, linkedId, scanner: open, review } = state;
      update({
        ...(fresh(form.customer, linkedId) !== form.customer && {
          form: { ...form, customer },
          linkedId: null,
        }),
        scanner: open && {
          ...open,
          customer: fresh(open.customer, open.linkedId),
          linked: fresh(open.linked, open.linkedId),
          linkedId: open.linkedId === customer.id ? null : open.linkedId,
        },
        review: review && { ...review, shown: { ...review.shown, customer: fresh(review.shown.customer) } },
      });
    },

    /** Opens the summary of the scanner's payout while that is open, else the form's. False if it has a problem. */
    confirm: () => {
      const review = state.scanner ? payoutOfScan(state) : payoutOfForm(state.form);
      if (review) update({ review });
      else if (state.scanner) update({ scanner: { ...state.scanner, showsProblems: true } });
      else update({ showsProblems: true });
      return review !== null;
    },

    closeSummary,

    save: async () => {
      if (state.review) await attempts.save(state.review);
    },

    /** The receipt that says "Pay" is on the screen. */
    receiptShown: attempts.markShown,

    /** Staff have left the latest cashout's receipt. "Saved after all" needs `acknowledge` instead. */
    receiptLeft: async () => {
      if (state.status === 'answered') attempts.lapse();
      else if (state.status !== 'found') await attempts.acknowledge();
    },

    /** "Got it". That receipt could pass for the one of the payout in hand, which is so listed as not saved. */
    acknowledge: async () => {
      if (state.status !== 'found' || state.isSaving) return;
      const correction = correctionOf(state, state.result);
      const [inHand] = payoutsInHand(state);
      const { id, amountCents } = state.result;
      if (correction) attempts.keep({ ...correction, savedBefore: { id, amountCents } });
      if (inHand && !(correction && isSamePayout(inHand, correction))) attempts.keep(inHand);
      await attempts.acknowledge();
    },

    /** Puts an unsaved payout back on the form, or on the open scanner. */
    reopen: (order) => (codeOf(order) ? scanner.resume(order) : startForm(formOfPayout(order))),

    dismiss: (order) => {
      const typed = payoutOfForm(state.form);
      if (typed ? isSamePayout(typed, order) : isOnForm(state.form, order)) startForm();
      if (codeOf(order) && codeOf(order) === state.scanner?.scan?.code) scanner.events.scanNext();
      return attempts.dismiss(order);
    },

    dayOpened: () => {
      if (state.refusal?.error.code === 'day_locked') attempts.forgetRefusal();
    },

    settle,

    /** The app has started, has come back into view, or can reach the server again. */
    reconnect: () => {
      if (!state.isSaving) scanner.lookUpUnsaved();
      return settle();
    },

    setInView: attempts.setInView,

    /** The user has signed out or changed store. They come back to what a relaunch would show. */
    close: () => {
      update({ scanner: null, review: null });
      if (state.isSaving || hasFreshResult(state)) return;
      startForm();
      restoreKept();
    },
  };
};
