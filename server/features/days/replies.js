import * as z from 'zod';
import { STORE_FIELDS } from '#core/formulas';
import { date, each, flag, id, instant, int, object, record, text } from '#server/http/replyShapes.js';
import { Cashout } from '../cashouts/replies.js';
import { Finding } from '../findings/replies.js';
import { machineTotals, report } from '../totals/replies.js';

export const MachineNet = object({
  machineId: id,
  label: text,
  ...each(['inCents', 'outCents', 'netCents'], int),
});

export const StoreReport = record('StoreReport', {
  ...report,
  ...each([...STORE_FIELDS, 'previousFinalCents'], int.nullable()),
  profitCents: int,
  note: text.nullable(),
  submittedBy: id.nullable(),
  lock: object({ lockedBy: id, lockedAt: instant, reason: text.nullable() }).nullable(),
  shifts: z.array(
    object({
      staffId: id,
      staffName: text,
      version: text,
      state: z.enum(['submitted', 'draft', 'missing']),
      payoutCents: int,
      finalCents: int.nullable(),
      needsLockReason: flag,
    }),
  ),
  findings: z.array(Finding),
  ...each(['machines', 'duplicateReadings'], z.array(MachineNet)),
  ...each(['pendingCashouts', 'reversals', 'selfApprovals'], z.array(Cashout)),
});

const dayStatus = z.enum(['none', 'draft', 'submitted', 'locked']);

export const DatedStatus = object({ businessDate: date, status: dayStatus });

export const DaySummary = record('DaySummary', {
  ...DatedStatus.shape,
  ...machineTotals,
  profitCents: int,
  ...each([...STORE_FIELDS, 'finalCents'], int.nullable()),
});

export const UnlockedDays = object({ count: int, oldestDate: date.nullable() });

export const Trends = object({
  from: date,
  to: date,
  days: z.array(DaySummary),
  machines: z.array(MachineNet),
});
