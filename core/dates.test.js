import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addDays, formatDate, formatRelativeDate, shiftDates } from './dates.js';
import { businessDateAt, formatStoreMoment, minutesUntilNextDate, todayAt } from './storeTime.js';

test('the business date is the date in the store', () => {
  const zones = ['Europe/London', 'UTC', 'America/Los_Angeles', 'Pacific/Kiritimati'];
  assert.deepEqual(
    zones.map((zone) => businessDateAt('2027-07-04T23:30Z', { timezone: zone })),
    ['2027-07-05', '2027-07-04', '2027-07-04', '2027-07-05'],
  );
});

test('the date turns at the very millisecond, forwards and back, whatever was asked before', () => {
  const [before, after] = ['2027-03-04T18:14:59.999Z', '2027-03-04T18:15:00.000Z'];
  const asked = [before, after, before].flatMap((instant) =>
    ['Asia/Kathmandu', 'UTC'].map((zone) => businessDateAt(instant, { timezone: zone }).slice(8)),
  );
  assert.deepEqual(asked, ['04', '04', '05', '04', '04', '04']);
});

test('days of 23 and 25 hours appear once among the shift dates', () => {
  assert.deepEqual(
    shiftDates('2027-03-16').map((date) => date.slice(8)),
    ['16', '15', '14', '13', '12', '11', '10', '09'],
  );
  assert.deepEqual(
    shiftDates('2027-11-08').map((date) => date.slice(8)),
    ['08', '07', '06', '05', '04', '03', '02', '01'],
  );
});

test('the time left today follows a change of the clocks', () => {
  const minutesFrom = (instant) => minutesUntilNextDate(instant, { timezone: 'America/New_York' });
  assert.equal(minutesFrom('2027-03-14T05:00Z'), 23 * 60);
  assert.equal(minutesFrom('2027-11-07T04:00Z'), 25 * 60);
  assert.equal(minutesFrom('2027-03-05T04:59:30Z'), 1);
});

test('dates cross months, years and leap days', () => {
  assert.deepEqual([addDays('2028-02-28', 1), addDays('2027-01-01', -1)], ['2028-02-29', '2026-12-31']);
});

test('dates and times are written for people', () => {
  assert.deepEqual(
    ['long', 'medium', 'short', 'withYear'].map((style) => formatDate('2027-03-04', style)),
    ['Thursday, March 4', 'Thu, Mar 4', 'Mar 4', 'Mar 4, 2027'],
  );
  assert.deepEqual(
    ['2027-03-04', '2027-03-03', '2027-03-02', '2026-03-04'].map((date) =>
      formatRelativeDate(date, '2027-03-04'),
    ),
    ['today', 'yesterday', 'Mar 2', 'Mar 4, 2026'],
  );
  const seenOn = (today) => formatStoreMoment('2027-03-04T23:42Z', { timezone: 'America/New_York', today });
  assert.deepEqual([seenOn('2027-03-04'), seenOn('2027-03-05')], ['6:42 PM', 'Mar 4, 6:42 PM']);
});

test('a day that ends after midnight follows the wall clock through both changes of the clocks', () => {
  const hoursFrom = (instant, dayEndsAtHour) =>
    minutesUntilNextDate(instant, { timezone: 'America/New_York', dayEndsAtHour }) / 60;
  assert.deepEqual(
    [1, 2, 3, 6].map((hour) => hoursFrom('2027-03-13T20:00-05:00', hour)),
    [5, 6, 6, 9],
  );
  assert.deepEqual(
    [1, 2, 3, 6].map((hour) => hoursFrom('2027-11-06T20:00-04:00', hour)),
    [5, 7, 8, 11],
  );
});

test('a time in the small hours is written with its real date', () => {
  const scope = { timezone: 'UTC', dayEndsAtHour: 6, today: '2027-03-04' };
  assert.deepEqual(
    ['04T02:00', '04T23:00', '05T02:00'].map((moment) => formatStoreMoment(`2027-03-${moment}Z`, scope)),
    ['Mar 4, 2:00 AM', '11:00 PM', 'Mar 5, 2:00 AM'],
  );
});

test('a date held under a wrong server clock does not outlast its correction', () => {
  const todayWith = (heldDate) =>
    todayAt('2027-03-04T12:00Z', { timezone: 'UTC', dayEndsAtHour: 0, heldDate });
  assert.deepEqual([null, '2027-03-06', '2031-01-01'].map(todayWith), [
    '2027-03-04',
    '2027-03-06',
    '2027-03-04',
  ]);
});
