import * as z from 'zod';
import { date, each, flag, id, int, object, record, text } from '#server/http/replyShapes.js';
import { DaySummary, MachineNet } from '../days/replies.js';
import { Finding } from '../findings/replies.js';
import { CashoutTotals } from '../totals/replies.js';
import { PERIOD_FIGURES } from './totals.js';

const PeriodTotals = record('PeriodTotals', {
  from: date,
  to: date,
  ...each(PERIOD_FIGURES, int),
  provisional: flag.describe('Some day is not locked, though it has activity or has not ended'),
});

const compared = { ...PeriodTotals.shape, previous: PeriodTotals, cashouts: CashoutTotals };

const StaffLine = object({
  staffId: id,
  staffName: text,
  submittedShifts: int,
  cashouts: CashoutTotals,
  cashoutsCents: int,
  unreportedCents: int.describe('Completed cashouts on dates without their submitted report'),
  overShortCents: int.nullable().describe('Below 0 when short. Null if they counted no drawer'),
  paidOverOutCents: int
    .nullable()
    .describe(
      'Normal and without-proof cashouts less OUT, over their reports submitted under `cashoutsPayMachineOut`. Null without one',
    ),
});

export const Summary = record('Summary', {
  ...compared,
  days: z.array(DaySummary),
  machines: z.array(MachineNet),
  staff: z.array(StaffLine),
  findings: z.array(Finding),
});

export const Overview = object({
  items: z.array(
    object({
      storeId: id,
      storeName: text,
      ...Summary.shape,
      ...each(['daysToLock', 'pendingCount'], int.describe('Of any date, within the period or not')),
    }),
  ),
  total: object(compared),
});

export const MachineDays = MachineNet.extend({
  days: z.array(
    MachineNet.omit({ machineId: true, label: true }).extend({ businessDate: date, provisional: flag }),
  ),
});
