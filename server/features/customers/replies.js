import * as z from 'zod';
import { date, each, id, instant, object, record, text } from '#server/http/replyShapes.js';
import { CashoutTotals } from '../totals/replies.js';

export const Customer = record('Customer', {
  ...each(['id', 'storeId', 'createdBy'], id),
  ...each(['name', 'phone'], text),
  ...each(['createdAt', 'updatedAt'], instant),
  lastCashoutDate: date.nullable(),
  sharesPhoneWith: z.array(object({ id, name: text })).optional(),
  totals: CashoutTotals.optional(),
});
