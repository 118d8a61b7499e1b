// Which date's shift report to open. `home` is the server's word on today, and `drafts` are this phone's, each
// `{ kind, date, draft }`.
import { addDays, DAY_MS, MINUTE_MS } from '@store-staff/core/dates';
import { SHIFT_LOOKBACK_DAYS } from '@store-staff/core/limits';
import { isBlank, isClosed, isSynced } from '../drafts/logic/draft.js';
import { SHIFT_REPORT } from '../drafts/logic/kinds.js';

const typingOn = (drafts, wanted) =>
  drafts.find(
    ({ kind, date, draft }) =>
      kind === SHIFT_REPORT && date === wanted && !isClosed(draft) && !isBlank(draft),
  );

/** Yesterday while that is unlocked and this person has a draft or unreported cashouts on it, else today. */
const dueDate = ({ businessDate: today, yesterdayLocked, unfinishedShift }, drafts) => {
  const yesterday = addDays(today, -1);
  const typed = typingOn(drafts, yesterday);
  const isUnknownToServer = typed && !isSynced(typed.draft) && !yesterdayLocked;
  return isUnknownToServer || unfinishedShift?.businessDate === yesterday ? yesterday : today;
};

/** A form with typing in it keeps its `openDate`. Any other gives way to the due one, which only `home` can tell. */
export const dateToOpen = ({ openDate, drafts, home }) =>
  typingOn(drafts, openDate) ? openDate : home && dueDate(home, drafts);

/**
 * A guess at the store's date from the server's last word and the time since. It uses neither the phone's
 * timezone nor what its clock reads, and it is only ever offered for the user to confirm.
 */
export const proposedToday = ({ businessDate, minutesLeftToday }, elapsedMs) => {
  const pastDayEndMs = elapsedMs - minutesLeftToday * MINUTE_MS;
  const days = pastDayEndMs < 0 ? 0 : Math.floor(pastDayEndMs / DAY_MS) + 1;
  // Such a leap is a clock that was reset, rather than a week without a connection.
  return addDays(businessDate, days > SHIFT_LOOKBACK_DAYS ? 0 : days);
};

/** The dates to offer without a connection, the one that is probably due first. `today` is the proposed one. */
export const datesToOffer = ({ today, drafts, home }) => {
  const { businessDate: lastHeard, shift, myPaidCents } = home;
  if (today === lastHeard) return [...new Set([dueDate(home, drafts), today])];
  const isUnfinished =
    typingOn(drafts, lastHeard) || shift.status === 'draft' || (shift.status === 'none' && myPaidCents > 0);
  return isUnfinished && today === addDays(lastHeard, 1) ? [lastHeard, today] : [today, lastHeard];
};
