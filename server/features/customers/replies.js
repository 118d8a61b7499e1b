import * as z from 'zod';
import { date, each, flag, id, instant, int, object, record, text } from '#server/http/replyShapes.js';
import { CashoutTotals } from '../totals/replies.js';

export const Customer = record('Customer', {
  ...each(['id', 'storeId', 'createdBy'], id),
  ...each(['name', 'phone'], text),
  ...each(['createdAt', 'updatedAt'], instant),
  note: text.nullable(),
  lastCashoutDate: date.nullable(),
  hasNamesake: flag.optional(),
  sharesPhoneWith: z.array(object({ id, name: text })).optional(),
  totals: CashoutTotals.optional(),
});

export const CustomerImport = record('CustomerImport', {
  added: int,
  existing: int.describe('Rows whose name and phone the store, or an earlier row, already has'),
  problems: z.array(object({ row: int, ...each(['message', 'name', 'phone'], text) })),
  columns: z.array(text).describe('The headings of the columns that were read'),
  sample: z.array(object({ name: text, phone: text, note: text.nullable() })),
});
