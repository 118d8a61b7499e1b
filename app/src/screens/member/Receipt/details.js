import { formatReceiptId } from '@store-staff/core/codes';
import { t } from '@store-staff/core/language';
import { cashoutTypeLabels } from '@store-staff/core/messages';
import { formatOtherBusinessDate, formatSavedAt } from '@/features/cashouts/savedAt';

/** A receipt's `[label, text]` lines, the same on the screen, on paper and in a message. */
export const detailsOf = (cashout) =>
  [
    [t('Cashout ID'), formatReceiptId(cashout.id)],
    [t('Customer'), cashout.customerName],
    [t('Type'), cashoutTypeLabels[cashout.type]],
    [t('Time'), formatSavedAt(cashout)],
    [t('Business date'), formatOtherBusinessDate(cashout)],
    [t('Paid by'), cashout.staffName],
    [t('Note'), cashout.note],
    [t('Reason'), cashout.reason],
  ].filter(([, text]) => text);
