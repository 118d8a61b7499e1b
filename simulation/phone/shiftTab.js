// The app's real rule for which date the Shift tab opens, held against what the user can see.
import { isClosed, unsyncedOf, valuesOf } from '../../app/src/features/drafts/logic/draft.js';
import { SHIFT_REPORT } from '../../app/src/features/drafts/logic/kinds.js';
import { dateToOpen } from '../../app/src/features/shift/dueReport.js';
import { plusDays } from '../model/calendar.js';

/** Resolves to the date that opens. The reply checker has held Home's answer against the books. */
export const tapShiftTab = async ({ journal }, { api }, drafts, openDate) => {
  const home = await api.get('/home');
  const yesterday = plusDays(home.businessDate, -1);
  const draftOn = (date) => drafts.storedDrafts.open(SHIFT_REPORT, date).getState().draft;
  const hasTyping = (date) =>
    !isClosed(draftOn(date)) && Object.values(valuesOf(draftOn(date))).some((value) => value !== null);
  const owesYesterday =
    home.unfinishedShifts.some(({ businessDate }) => businessDate === yesterday) ||
    (!home.yesterdayLocked && hasTyping(yesterday) && unsyncedOf(draftOn(yesterday)).length > 0);
  const [outcome, expected] = [
    ['kept its form', openDate && hasTyping(openDate) && openDate],
    ['opened yesterday', owesYesterday && yesterday],
    ['opened today', home.businessDate],
  ].find(([, date]) => date);

  const date = dateToOpen({ openDate, drafts: drafts.entries(), home });
  journal.count(`screen: Shift tab ${outcome}`);
  if (date !== expected)
    journal.fail('due-report', `The Shift tab opened ${date}, and should have opened ${expected}`);
  return date;
};
