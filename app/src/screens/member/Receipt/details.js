import { formatReceiptId } from '@store-staff/core/codes';
import { cashoutTypeLabels } from '@store-staff/core/messages';
import { formatOtherBusinessDate, formatSavedAt } from '@/features/cashouts/savedAt';

/** A receipt's `[label, text]` lines, the same on the screen, on paper and in a message. */
export const detailsOf = (cashout) =>
  [
    ['Cashout ID', formatReceiptId(cashout.id)],
    ['Customer', cashout.customerName],
    ['Type', cashoutTypeLabels[cashout.type]],
    ['Time', formatSavedAt(cashout)],
    ['Business date', formatOtherBusinessDate(cashout)],
    ['Paid by', cashout.staffName],
    ['Note', cashout.note],
    ['Reason', cashout.reason],
  ].filter(([, text]) => text);
