import * as z from 'zod';
import { MAX_VOUCHER_BATCH } from '../limits.js';
import { voucherStatusLabels } from '../messages.js';
import { amountCents, body, cursor, id } from './fields.js';

// Any text passes: a QR that is no voucher answers "Voucher not valid", not a form error.
export const typedVoucherCode = z.string('Enter the voucher code');

export const voucherLookupSchema = body({ code: typedVoucherCode });

export const newVoucherSchema = body({ clientRequestId: id, amountCents });

const batchSize = `Issue 1 to ${MAX_VOUCHER_BATCH} vouchers at a time`;
export const voucherCount = z.int(batchSize).min(1, batchSize).max(MAX_VOUCHER_BATCH, batchSize);

export const newVoucherBatchSchema = newVoucherSchema.extend({ count: voucherCount });

export const voucherFilterSchema = z.object({
  status: z.enum(Object.keys(voucherStatusLabels), 'This is not a voucher status').optional(),
  cursor,
});
