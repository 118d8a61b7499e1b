import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addDays, formatDate, formatRelativeDate, shiftDates } from './dates.js';
import { businessDateAt, formatStoreMoment, minutesUntilNextDate } from './storeTime.js';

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
