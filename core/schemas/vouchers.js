import * as z from 'zod';
import { normalizeCode, parseVoucherCode, VOUCHER_CODE_LENGTH } from '../codes.js';
import { saying, t } from '../language.js';
import { MAX_VOUCHER_BATCH } from '../limits.js';
import { voucherStatusLabels } from '../messages.js';
import { amountCents, body, cursor, id, typedMoney, visibleText } from './fields.js';

// Any text passes: a QR that is no voucher answers "Voucher not valid", not a form error.
export const typedVoucherCode = z.string(saying('Enter the voucher code'));

export const voucherLookupSchema = body({ code: typedVoucherCode });

export const voucherSearchSchema = body({ code: typedVoucherCode, cursor });

export const newVoucherSchema = body({ clientRequestId: id, amountCents });

const batchSize = saying('Issue 1 to {max} vouchers at a time', { max: MAX_VOUCHER_BATCH });
const voucherCount = z.int(batchSize).min(1, batchSize).max(MAX_VOUCHER_BATCH, batchSize);

export const newVoucherBatchSchema = newVoucherSchema.extend({ count: voucherCount });

export const voucherIssueForm = z.object({
  amountCents: typedMoney(amountCents),
  count: z.string().trim().regex(/^\d+$/, batchSize).transform(Number).pipe(voucherCount),
});

const whyNoCode = (typed) => {
  const code = normalizeCode(typed);
  if (code === '') return t('Enter the voucher code');
  const stray = [...code].find((character) => !parseVoucherCode(character.repeat(VOUCHER_CODE_LENGTH)));
  return code.length === VOUCHER_CODE_LENGTH
    ? t('Voucher not valid: no code contains “{stray}”', { stray })
    : t('Voucher not valid: a code has {expected} characters, and this has {length}', {
        expected: VOUCHER_CODE_LENGTH,
        length: code.length,
      });
};

/** Names a typing slip while the text is still in its field. */
export const voucherCodeForm = z.object({
  code: visibleText(saying('Enter the voucher code')).refine(parseVoucherCode, {
    error: ({ input }) => whyNoCode(input),
  }),
});

export const voucherFilterSchema = z.object({
  status: z.enum(Object.keys(voucherStatusLabels), saying('This is not a voucher status')).optional(),
  cursor,
});
