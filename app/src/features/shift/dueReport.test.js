import { HOUR_MS } from '@store-staff/core/dates';
import { edit, EMPTY_DRAFT, merge } from '@/features/drafts/logic/draft';
import { SHIFT_REPORT, STORE_REPORT } from '@/features/drafts/logic/kinds';
import { datesToOffer, dateToOpen, proposedToday } from './dueReport';

const [EARLIER, YESTERDAY, TODAY, TOMORROW] = ['2027-03-01', '2027-03-03', '2027-03-04', '2027-03-05'];
const HOME = {
  businessDate: TODAY,
  minutesLeftToday: 11 * 60,
  yesterdayLocked: false,
  unfinishedShift: null,
  shift: { status: 'none' },
  myPaidCents: 0,
};

const typed = edit(EMPTY_DRAFT, 'startCents', '1');
const erased = edit(typed, 'startCents', '');
const submitted = merge(typed, { version: '2', status: 'submitted' }, { startCents: 100 });
const on = (date, draft, kind = SHIFT_REPORT) => [{ kind, date, draft }];
const owing = (businessDate) => ({ unfinishedShift: { businessDate } });

test.each([
  ['nothing is unfinished', {}, {}, TODAY],
  ['the server knows yesterday to be unfinished', owing(YESTERDAY), {}, YESTERDAY],
  ['only an earlier date is unfinished', owing(EARLIER), {}, TODAY],
  ['yesterday’s draft is on this phone only', {}, { drafts: on(YESTERDAY, typed) }, YESTERDAY],
  ['that draft’s day is locked', { yesterdayLocked: true }, { drafts: on(YESTERDAY, typed) }, TODAY],
  ['that draft is of the store report', {}, { drafts: on(YESTERDAY, typed, STORE_REPORT) }, TODAY],
  ['the open form is submitted', {}, { openDate: YESTERDAY, drafts: on(YESTERDAY, submitted) }, TODAY],
  ['the open form is blank again', {}, { openDate: YESTERDAY, drafts: on(YESTERDAY, erased) }, TODAY],
  ['the open form has typing', owing(YESTERDAY), { openDate: EARLIER, drafts: on(EARLIER, typed) }, EARLIER],
])('the date that opens when %s', (_when, news, phone, date) => {
  expect(dateToOpen({ drafts: [], ...phone, home: { ...HOME, ...news } })).toBe(date);
});

test('without the server only a form with typing opens', () => {
  expect(dateToOpen({ openDate: TODAY, drafts: on(TODAY, typed) })).toBe(TODAY);
  expect(dateToOpen({ openDate: TODAY, drafts: on(TODAY, erased) })).toBeUndefined();
});

test.each([
  ['before the day’s end', 10 * HOUR_MS, '2027-03-04'],
  ['at the day’s end', 11 * HOUR_MS, '2027-03-05'],
  ['two nights on', 36 * HOUR_MS, '2027-03-06'],
  ['with a clock set back', -9000 * HOUR_MS, '2027-03-04'],
  ['with a clock set years ahead', 30_000 * HOUR_MS, '2027-03-04'],
])('the date proposed offline %s', (_when, elapsedMs, date) => {
  expect(proposedToday(HOME, elapsedMs)).toBe(date);
});

test('offline, the date that is probably due is offered first', () => {
  const offers = (today, news) => datesToOffer({ today, drafts: [], home: { ...HOME, ...news } });
  expect(offers(TODAY)).toEqual([TODAY]);
  expect(offers(TODAY, owing(YESTERDAY))).toEqual([YESTERDAY, TODAY]);
  expect(offers(TOMORROW)).toEqual([TOMORROW, TODAY]);
  expect(offers(TOMORROW, { myPaidCents: 100 })).toEqual([TODAY, TOMORROW]);
});
