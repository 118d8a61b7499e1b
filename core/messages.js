import { msg, t, translated } from './language.js';

/** Wording that is part of the product's contract. Staff are trained on it, so it stays exact. */
export const messages = translated({
  askManager: msg('Ask your manager to add you'),
  noCustomers: msg('No customers yet — add one'),
  cashoutNotSaved: msg('No connection — cashout not saved'),
  customerHasTransactions: msg('Customer has transactions'),
  voucherInvalid: msg('Voucher not valid'),
  alreadyRedeemed: (time) => t('Already redeemed at {time}', { time }),
  countRequired: msg('Enter Counted, even if it is 0'),
  pendingApproval: msg('Pending approval'),
  clockWrong: (serverTime, phoneTime) =>
    t(
      'The server’s clock is wrong. It says {serverTime}, but this phone says {phoneTime}. Tell whoever runs the server',
      { serverTime, phoneTime },
    ),
  receiptCopy: msg('Copy — do not pay again'),
});

export const cashoutTypeLabels = translated({
  voucher: msg('Voucher'),
  normal: msg('Normal'),
  bonus: msg('Bonus'),
  without_proof: msg('Without proof'),
});

export const cashoutStatusLabels = translated({
  completed: msg('Completed'),
  pending_approval: msg('Pending approval'),
  rejected: msg('Rejected'),
});

export const voucherStatusLabels = translated({
  issued: msg('Issued'),
  redeemed: msg('Redeemed'),
  void: msg('Void'),
});

export const reportStatusLabels = translated({
  draft: msg('Draft'),
  submitted: msg('Submitted'),
  locked: msg('Locked'),
});

export const roleLabels = translated({ staff: msg('Staff'), manager: msg('Manager') });

export const meterLabels = translated({ metersBefore: msg('Before'), metersNow: msg('Now') });

export const figureLabels = translated({
  in1Cents: 'IN 1',
  in2Cents: 'IN 2',
  out1Cents: 'OUT 1',
  out2Cents: 'OUT 2',
  startCents: msg('Start'),
  bonusCents: msg('Bonus'),
  extraCents: msg('Extra'),
  toSafeCents: msg('To safe'),
  countedCents: msg('Counted'),
  bankStartCents: msg('Bank Start'),
  laborCents: msg('Labor'),
  foodSupplyCents: msg('Food + Supply'),
});
