import { formatReceiptId } from '@store-staff/core/codes';
import { formatDate } from '@store-staff/core/dates';
import { cashoutTypeLabels } from '@store-staff/core/messages';

/** A receipt's `[label, text]` lines, the same on the screen, on paper and in a message. */
export const detailsOf = (cashout) =>
  [
    ['Cashout ID', formatReceiptId(cashout.id)],
    ['Customer', cashout.customerName],
    ['Type', cashoutTypeLabels[cashout.type]],
    ['Time', `${formatDate(cashout.businessDate, 'withYear')}, ${cashout.localTime}`],
    ['Paid by', cashout.staffName],
    ['Note', cashout.note],
    ['Reason', cashout.reason],
  ].filter(([, text]) => text);
