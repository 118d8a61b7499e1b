import { date, each, flag, int, record, text } from '#server/http/replyShapes.js';
import { DatedStatus } from '../days/replies.js';
import { Settings } from '../settings/replies.js';

const shiftProgress = DatedStatus.extend({ machineCount: int, machinesRead: int });

export const Home = record('Home', {
  businessDate: date,
  storeName: text,
  locked: flag,
  settings: Settings,
  ...each(['paidTodayCents', 'myPaidCents', 'pendingCents', 'pendingCount', 'minutesLeftToday'], int),
  shift: shiftProgress,
  unfinishedShift: shiftProgress.nullable(),
  storeReportDate: date.optional().describe('For managers: the date to close next'),
  backupFailing: flag.optional().describe('For managers, while the daily backup cannot be made'),
});
