// The counter's events for vouchers: one in hand at a time, looked up once, and replaced only by a tap.
import { parseVoucherCode } from '@store-staff/core/codes';
import { hasFreshResult } from '../../attempts/attempts.js';
import { codeOf } from './payouts.js';
import { codeInDoubt, isAttemptOpen, isVerdict, lookUpOfError, scanOf } from './scans.js';

/** After Scan next, the voucher that is still in view gets this long to be put down before it is read again. */
const PUT_DOWN_MS = 2000;
const PAYING_MS = 60_000;

// `linked` is the customer who was chosen before the scanner opened, and `linkedId` is theirs while they load.
const AIMING = { scan: null, customer: null, linked: null, linkedId: null, showsProblems: false };

const identityOf = (text) => parseVoucherCode(text) ?? text;

export const createScanner = ({ getState, update, closeSummary, attempts, api, now }) => {
  // What the camera must not read just now.
  let ignored = null;

  const set = (changes) => update({ scanner: { ...getState().scanner, ...changes } });
  const setLookUp = (code, lookUp) => update({ lookUps: { ...getState().lookUps, [code]: lookUp } });
  const unsavedWith = (code) => code && getState().unsaved.find((order) => codeOf(order) === code);

  const lookUp = async (code) => {
    const checking = { status: 'checking' };
    setLookUp(code, checking);
    const answer = await api.lookUp(code).then((voucher) => ({ status: 'issued', voucher }), lookUpOfError);
    if (getState().lookUps[code] === checking) setLookUp(code, answer);
  };

  const take = (text, typed = false) => {
    const code = parseVoucherCode(text);
    const customer = getState().scanner.customer ?? unsavedWith(code)?.shown.customer ?? null;
    ignored = null;
    if (code && code === codeInDoubt(getState())) attempts.settle();
    else if (code) lookUp(code);
    set({ scan: { text, code, typed }, customer });
  };

  const scanNext = () => {
    const { scanner, status, refusal } = getState();
    const scan = scanOf(getState());
    if (!scan) return;
    const tried = unsavedWith(scan.code);
    // After a Save that failed, the next voucher is the next customer's.
    const linked = tried && !isVerdict(scan) ? null : scanner.linked;
    ignored = { identity: identityOf(scan.text), untilMs: now() + PUT_DOWN_MS };
    set({ scan: null, customer: linked, linked, showsProblems: false });
    if (tried && status !== 'unknown') attempts.dismiss(tried);
    else if (tried?.isKept) attempts.keepNone();
    if (codeOf(refusal?.order) === scan.code) attempts.forgetRefusal();
  };

  return {
    /** Asks again about each unsaved voucher, which a colleague may have redeemed meanwhile. */
    lookUpUnsaved: () => {
      const state = getState();
      const inHand = state.scanner?.scan?.code;
      const codes = new Set(isAttemptOpen(state) ? [] : state.unsaved.map(codeOf));
      if (!state.lookUps[inHand] && inHand !== codeInDoubt(state)) codes.add(inHand);
      for (const code of codes) if (code && !isVerdict(state.lookUps[code])) lookUp(code);
    },

    resume: (order) => {
      update({ scanner: { ...AIMING, customer: order.shown.customer } });
      take(codeOf(order));
    },

    clear: (code) => {
      if (getState().scanner?.scan?.code === code) set(AIMING);
    },

    /** A voucher that was just redeemed may still be in view, and "Already redeemed" would stop its payout. */
    ignoreWhilePaying: (code) => (ignored = { identity: code, untilMs: now() + PAYING_MS }),

    events: {
      /** Starts at the camera, or at the unsaved voucher whose order is named. */
      openScanner: ({ customerId = null, orderId } = {}) => {
        const order = getState().unsaved.find(({ id }) => id === orderId);
        ignored = null;
        closeSummary();
        update({ scanner: { ...AIMING, linkedId: customerId } });
        if (codeOf(order)) take(codeOf(order));
      },

      closeScanner: () => {
        const scan = scanOf(getState());
        if (isVerdict(scan)) scanNext();
        else if (unsavedWith(scan?.code)?.isKept) attempts.keepNone();
        const stillNeeded = Object.entries(getState().lookUps).filter(([code]) => unsavedWith(code));
        closeSummary();
        update({ scanner: null, lookUps: Object.fromEntries(stillNeeded) });
      },

      /** The camera sees a code. True if it was taken. */
      readCode: (text) => {
        const isIgnored = identityOf(text) === ignored?.identity && now() < ignored.untilMs;
        if (getState().scanner?.scan !== null || isIgnored || hasFreshResult(getState())) return false;
        take(text);
        return true;
      },

      enterCode: (text) => {
        scanNext();
        take(text, true);
      },

      retryLookUp: () => lookUp(getState().scanner.scan.code),

      pickCustomer: (customer) => set({ customer, linkedId: null, showsProblems: false }),

      scanNext,
    },
  };
};
