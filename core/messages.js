/** Wording that is part of the product's contract. Staff are trained on it, so it stays exact. */
export const messages = {
  askManager: 'Ask your manager to add you',
  noCustomers: 'No customers yet — add one',
  cashoutNotSaved: 'No connection — cashout not saved',
  customerHasTransactions: 'Customer has transactions',
  voucherInvalid: 'Voucher not valid',
  alreadyRedeemed: (time) => `Already redeemed at ${time}`,
  countRequired: 'Enter Counted, even if it is 0',
  pendingApproval: 'Pending approval',
  clockWrong: (serverTime, phoneTime) =>
    `The server’s clock is wrong. It says ${serverTime}, but this phone says ${phoneTime}. Tell whoever runs the server`,
  receiptCopy: 'Copy — do not pay again',
};

export const cashoutTypeLabels = {
  voucher: 'Voucher',
  normal: 'Normal',
  bonus: 'Bonus',
  without_proof: 'Without proof',
};

export const cashoutStatusLabels = {
  completed: 'Completed',
  pending_approval: messages.pendingApproval,
  rejected: 'Rejected',
};

export const voucherStatusLabels = { issued: 'Issued', redeemed: 'Redeemed', void: 'Void' };

export const reportStatusLabels = { draft: 'Draft', submitted: 'Submitted', locked: 'Locked' };

export const roleLabels = { staff: 'Staff', manager: 'Manager' };

export const meterLabels = { metersBefore: 'Before', metersNow: 'Now' };

export const figureLabels = {
  in1Cents: 'IN 1',
  in2Cents: 'IN 2',
  out1Cents: 'OUT 1',
  out2Cents: 'OUT 2',
  startCents: 'Start',
  bonusCents: 'Bonus',
  extraCents: 'Extra',
  toSafeCents: 'To safe',
  countedCents: 'Counted',
  bankStartCents: 'Bank Start',
  laborCents: 'Labor',
  foodSupplyCents: 'Food + Supply',
};
