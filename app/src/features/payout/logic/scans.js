// What is known of the voucher in hand and of the unsaved ones. `lookUps` has the server's answers by code.
import { hasFreshResult } from '../../attempts/attempts.js';
import { codeOf } from './payouts.js';

const VERDICTS = { already_redeemed: 'redeemed', voucher_invalid: 'invalid' };

/** Only the server's own refusal is a verdict on the voucher. Any other error is a look-up that failed. */
export const lookUpOfError = (error) => ({ status: VERDICTS[error.code] ?? 'failed', error });

export const isVerdict = (lookUp) => Object.values(VERDICTS).includes(lookUp?.status);

export const isAttemptOpen = (state) => state.status === 'unknown' || hasFreshResult(state);

// A look-up would call one's own unanswered redemption "Already redeemed", and the customer would go unpaid.
export const codeInDoubt = (state) => (isAttemptOpen(state) ? codeOf(state.attempt) : undefined);

/**
 * The voucher in hand: null, or `{ text, code, typed, status, voucher, error }`. Its `status` is checking,
 * issued, unconfirmed, redeemed, invalid or failed.
 */
export const scanOf = (state) => {
  const scan = state.scanner?.scan;
  if (!scan) return null;
  const { code } = scan;
  // Any other QR, such as a Wi-Fi password, is none of the server's business.
  if (!code) return { ...scan, status: 'invalid' };
  if (code === codeInDoubt(state))
    return {
      ...scan,
      status: 'unconfirmed',
      voucher: { code, amountCents: state.attempt.shown.amountCents },
    };
  return { ...scan, ...(state.lookUps[code] ?? { status: 'checking' }) };
};

/** The payout that the scanner holds, or null without a payable voucher and a customer. */
export const payoutOfScan = (state) => {
  const voucher = scanOf(state)?.voucher;
  const customer = state.scanner?.customer;
  if (!voucher || !customer) return null;
  return {
    request: { type: 'voucher', customerId: customer.id, voucherCode: voucher.code },
    shown: { customer, amountCents: voucher.amountCents },
  };
};
