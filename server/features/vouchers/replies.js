import * as z from 'zod';
import { each, id, instant, int, object, record, storeTime, text } from '#server/http/replyShapes.js';

export const Voucher = record('Voucher', {
  ...each(['id', 'storeId', 'issuedBy'], id),
  code: text,
  amountCents: int,
  status: z.enum(['issued', 'redeemed', 'void']),
  createdAt: instant,
  issuedAtLabel: storeTime,
  issuedByName: text,
  redeemedCashoutId: id.nullable(),
  redeemedAt: instant.nullable(),
  paidByName: text.nullable(),
});

export const VoucherBatch = record('VoucherBatch', {
  id: id.describe('The clientRequestId that issued it'),
  count: int,
  counts: object(each(['issued', 'redeemed', 'void'], int)),
  voucher: Voucher,
});

export const outstanding = each(['outstandingCount', 'outstandingCents'], int);
