import assert from 'node:assert/strict';
import { test } from 'node:test';
import { shareServer, shiftPath } from '#server/testing/store.js';

const openStore = shareServer();

// Each is a day of March and a time in the store at which Sam pays $1. The report is March 4's, read on the 7th.
const CASES = [
  ['a night that runs on, but not the next evening', 0, '04T23:00 05T00:20 05T03:50 05T20:00', 200],
  ['a night whose first cashout is after midnight', 0, '05T00:20 05T15:00', 100],
  ['nothing of the next day’s shift', 0, '04T16:00 05T09:00 05T10:00', 0],
  ['nothing of the next shift that starts at midnight', 0, '04T07:30 05T00:20 05T02:00', 0],
  ['a night that runs past a day’s end of 6', 6, '05T05:40 05T06:10 05T18:00', 100],
  ['nothing of an early opening after a late close', 6, '05T01:50 05T08:30', 0],
];

for (const [what, dayEndsAtHour, moments, cents] of CASES) {
  test(`paid after the day’s end: ${what}`, async () => {
    const { server, manager, sam, dana } = await openStore();
    await manager.patch('/settings', { dayEndsAtHour });
    for (const moment of moments.split(' ')) {
      server.clock.set(`2027-03-${moment}-05:00`);
      await sam.pay(dana, 100);
    }
    server.clock.set('2027-03-07T18:00Z');
    assert.equal((await sam.get(shiftPath())).paidAfterMidnightCents, cents);
  });
}
