import * as z from 'zod';
import { date, each, flag, int, object, record, text } from '#server/http/replyShapes.js';
import { DatedStatus } from '../days/replies.js';
import { Settings } from '../settings/replies.js';
import { Reopening } from '../totals/replies.js';

const shiftProgress = DatedStatus.extend({
  machineCount: int,
  machinesRead: int,
  reopened: Reopening.optional(),
});

export const Home = record('Home', {
  businessDate: date,
  storeName: text,
  locked: flag,
  yesterdayLocked: flag,
  settings: Settings,
  ...each(['paidTodayCents', 'myPaidCents', 'pendingCents', 'pendingCount', 'minutesLeftToday'], int),
  shift: shiftProgress,
  unfinishedShifts: z.array(shiftProgress).describe('The caller’s, of unlocked past dates, the latest first'),
  unfinishedShift: shiftProgress.nullable().describe('The first of those'),
  setUp: object(each(['machines', 'settings', 'staff', 'customers'], flag))
    .nullish()
    .describe('For a new store’s managers: which first steps are done'),
  storeReportDate: date.optional().describe('For managers: the date to close next'),
  staffReviewDue: flag.optional().describe('For managers, after a restore that may have brought back access'),
  backupFailing: flag.optional().describe('For managers, while the daily backup cannot be made'),
});
