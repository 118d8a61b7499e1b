import assert from 'node:assert/strict';
import { test } from 'node:test';
import { checkRecords } from '../features/check/service.js';
import { selectFindings } from '../features/findings/service.js';
import { bodyOrThrow, createMember } from '../testing/client.js';
import { startTestServer } from '../testing/server.js';
import { fillDemoStore } from './fill.js';

test('the demo store has a locked month, a day to close, and records that add up', async (t) => {
  const server = await startTestServer();
  t.after(server.close);
  const signIns = await fillDemoStore(server.app.context);
  assert.deepEqual(
    signIns.map(({ role }) => role),
    ['manager', 'staff', 'staff'],
  );

  const manager = createMember(
    server,
    bodyOrThrow(await server.call('POST', '/auth/sign-in', { body: signIns[0] })),
  );
  const { items: days } = await manager.get('/days');
  assert.deepEqual(
    days.map(({ status }) => status),
    ['draft', 'draft', ...Array(29).fill('locked')],
  );
  assert.equal((await manager.get('/machines')).items.length, 12);
  const home = await manager.get('/home');
  assert.equal(home.approvalCount, 1);
  assert.equal(home.storeReportDate, days[1].businessDate);
  assert.deepEqual(await checkRecords(server.db), []);
  const onDefaults = { db: server.db, storeId: manager.storeId, settings: home.settings };
  assert.ok((await selectFindings(onDefaults, days.at(-1).businessDate, home.businessDate)).length <= 4);

  const nights = createMember(server, manager.session, manager.session.user.stores[1].id);
  const { storeReportDate } = await nights.get('/home');
  const { shifts, findings } = await nights.get(`/days/${storeReportDate}/store-report`);
  assert.equal(shifts.length, 2);
  assert.deepEqual(
    findings.map(({ kind, staffName }) => [kind, staffName]),
    [
      ['paid_over_out', 'Lee Park'],
      ['repeat_bonus', 'Sam Okafor'],
    ],
  );
  for (const { staffId } of shifts) {
    const report = await nights.get(`/days/${storeReportDate}/shift-reports/${staffId}`);
    assert.ok(report.readings.every(({ metersNow }) => metersNow));
    assert.ok(report.countedCents > 0 && Math.abs(report.overShortCents) <= 500);
    assert.deepEqual(report.jumps, []);
  }
});
