import * as z from 'zod';
import { CASHOUT_TYPES } from '#core/schemas/cashouts';
import { date, each, flag, id, instant, int, object, record, text } from '#server/http/replyShapes.js';

export const CashoutTotals = record('CashoutTotals', {
  ...each(['count', 'completedCents', 'pendingCents', 'pendingCount', 'rejectedCents'], int),
  reversedCents: int.describe('The part of `rejectedCents` that was completed and then reversed'),
  byType: object(each(CASHOUT_TYPES, int)).describe('Completed cents of each type'),
});

export const machineTotals = each(['totalInCents', 'totalOutCents'], int);

export const Reopening = record('Reopening', { byName: text, at: instant, reason: text.nullable() });

export const report = {
  id: id.nullable().describe('Null until something is saved'),
  storeId: id,
  businessDate: date,
  status: z.enum(['draft', 'submitted', 'locked']),
  submittedAt: instant.nullable(),
  reopened: Reopening.nullable(),
  version: text,
  changedSinceSubmit: flag,
  ...machineTotals,
  finalCents: int,
  cashouts: CashoutTotals,
};
