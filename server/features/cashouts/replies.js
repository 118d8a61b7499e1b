import * as z from 'zod';
import { CASHOUT_STATUSES, CASHOUT_TYPES } from '#core/schemas/cashouts';
import {
  date,
  each,
  flag,
  id,
  instant,
  int,
  listOf,
  object,
  record,
  storeTime,
  text,
} from '#server/http/replyShapes.js';
import { Customer } from '../customers/replies.js';
import { CashoutTotals } from '../totals/replies.js';

const cashoutKind = { type: z.enum(CASHOUT_TYPES), status: z.enum(CASHOUT_STATUSES), amountCents: int };

export const Cashout = record('Cashout', {
  ...each(['id', 'storeId', 'customerId', 'staffId', 'clientRequestId'], id),
  ...cashoutKind,
  ...each(['voucherId', 'decidedBy'], id.nullable()),
  ...each(['note', 'reason', 'decidedByName', 'decisionReason'], text.nullable()),
  ...each(['customerName', 'staffName'], text),
  businessDate: date,
  createdAt: instant,
  localDate: date.describe('The store’s calendar date when it was saved'),
  localTime: storeTime,
  decision: z.enum(['approved', 'rejected', 'reversed']).nullable(),
  decidedAt: instant.nullable(),
  selfApproved: flag,
  replayed: z.literal(true).optional(),
});

const CashoutGroup = object({ staffId: id, staffName: text, count: int, ...cashoutKind });

export const Suggestions = object({
  amountsCents: z.array(int),
  unusualAboveCents: int,
  recentCustomers: z.array(Customer),
});

export const RecentCashouts = listOf(Cashout.and(object({ ageMs: int })), {
  customer: Customer,
  today: date,
  locked: flag,
});

export const CashoutWithLock = Cashout.and(object({ dayLocked: flag }));

export const Settled = object({ cashout: Cashout.nullable() });

export const DayTotals = CashoutTotals.and(object({ groups: z.array(CashoutGroup) }));
