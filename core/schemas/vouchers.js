import * as z from 'zod';
import { normalizeCode, parseVoucherCode, VOUCHER_CODE_LENGTH } from '../codes.js';
import { MAX_VOUCHER_BATCH } from '../limits.js';
import { messages, voucherStatusLabels } from '../messages.js';
import { amountCents, body, cursor, id, typedMoney, visibleText } from './fields.js';

// Any text passes: a QR that is no voucher answers "Voucher not valid", not a form error.
export const typedVoucherCode = z.string('Enter the voucher code');

export const voucherLookupSchema = body({ code: typedVoucherCode });

export const voucherSearchSchema = body({ code: typedVoucherCode, cursor });

export const newVoucherSchema = body({ clientRequestId: id, amountCents });

const batchSize = `Issue 1 to ${MAX_VOUCHER_BATCH} vouchers at a time`;
const voucherCount = z.int(batchSize).min(1, batchSize).max(MAX_VOUCHER_BATCH, batchSize);

export const newVoucherBatchSchema = newVoucherSchema.extend({ count: voucherCount });

export const voucherIssueForm = z.object({
  amountCents: typedMoney(amountCents),
  count: z.string().trim().regex(/^\d+$/, batchSize).transform(Number).pipe(voucherCount),
});

const whyNoCode = (typed) => {
  const code = normalizeCode(typed);
  if (code === '') return 'Enter the voucher code';
  const stray = [...code].find((character) => !parseVoucherCode(character.repeat(VOUCHER_CODE_LENGTH)));
  return code.length === VOUCHER_CODE_LENGTH
    ? `${messages.voucherInvalid}: no code contains “${stray}”`
    : `${messages.voucherInvalid}: a code has ${VOUCHER_CODE_LENGTH} characters, and this has ${code.length}`;
};

/** Names a typing slip while the text is still in its field. */
export const voucherCodeForm = z.object({
  code: visibleText('Enter the voucher code').refine(parseVoucherCode, {
    error: ({ input }) => whyNoCode(input),
  }),
});

export const voucherFilterSchema = z.object({
  status: z.enum(Object.keys(voucherStatusLabels), 'This is not a voucher status').optional(),
  cursor,
});
