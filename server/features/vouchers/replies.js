import * as z from 'zod';
import { each, id, instant, int, record, text } from '#server/http/replyShapes.js';

export const Voucher = record('Voucher', {
  ...each(['id', 'storeId', 'issuedBy'], id),
  code: text,
  amountCents: int,
  status: z.enum(['issued', 'redeemed', 'void']),
  createdAt: instant,
  redeemedCashoutId: id.nullable(),
  redeemedAt: instant.nullable(),
  paidByName: text.nullable(),
});
