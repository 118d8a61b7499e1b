import * as z from 'zod';
import { parseReceiptId } from '../codes.js';
import { saying } from '../language.js';
import { MAX_NOTE_LENGTH } from '../limits.js';
import { cashoutStatusLabels, cashoutTypeLabels } from '../messages.js';
import { amountCents, body, businessDate, cursor, id, optionalText, phoneTime, reason } from './fields.js';
import { typedVoucherCode } from './vouchers.js';

export const CASHOUT_TYPES = Object.keys(cashoutTypeLabels);
export const CASHOUT_STATUSES = Object.keys(cashoutStatusLabels);

export const note = optionalText(MAX_NOTE_LENGTH);

export const cashoutRequestSchema = body({ clientRequestId: id });

const forCustomer = cashoutRequestSchema.extend({ customerId: id, note, phoneTime });

export const newCashoutSchema = z.discriminatedUnion(
  'type',
  [
    forCustomer.extend({ type: z.enum(['normal', 'bonus']), amountCents }),
    forCustomer.extend({ type: z.literal('without_proof'), amountCents, reason }),
    forCustomer.extend({ type: z.literal('voucher'), voucherCode: typedVoucherCode }),
  ],
  saying('Choose a type of cashout'),
);

export const rejectionSchema = body({ reason: optionalText(MAX_NOTE_LENGTH) });

export const reversalSchema = body({ reason });

export const cashoutFilterSchema = z.object({
  customerId: id.optional(),
  businessDate: businessDate.optional(),
  staffId: id.optional(),
  type: z.enum(CASHOUT_TYPES, saying('This is not a type of cashout')).optional(),
  status: z.enum(CASHOUT_STATUSES, saying('This is not a cashout status')).optional(),
  receiptId: z
    .string(saying('Send one cashout ID'))
    .transform(parseReceiptId)
    .pipe(z.string(saying('A cashout ID has 8 characters, like 9F3A-61C2')))
    .optional(),
  cursor,
});

export const recentCashoutsSchema = z.object({ cursor });
