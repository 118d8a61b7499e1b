import { afternoonOf, lockDay, submitShift, submitStoreReport, TODAY } from './fixtures/days.js';
import { expect, test } from './fixtures/index.js';
import { DaysScreen } from './page-models/DaysScreen.js';

test.use({ serverOptions: { now: afternoonOf('2027-02-20') } });

let screen;

test.beforeEach(async ({ page, server, manager }) => {
  screen = new DaysScreen(page);
  const [one, two] = await manager.addMachines(2);
  const days = [
    ['2027-02-20', [100000, 0, 0, 0], [0, 0, 0, 0]],
    ['2027-03-01', [10000, 0, 0, 0], [50000, 0, 10000, 0]],
    ['2027-03-02', [0, 0, 30050, 0], [10000, 0, 0, 0]],
  ];
  for (const [date, first, second] of days) {
    server.clock.set(afternoonOf(date));
    await submitShift(manager, date, [
      [one, first],
      [two, second],
    ]);
    await submitStoreReport(manager, date);
    if (date !== '2027-03-02') await lockDay(manager, date);
  }
  server.clock.set(afternoonOf(TODAY));
});

test('past days show a loss, empty days, the ranking and what is not locked', async ({ phone, manager }) => {
  await phone.open(manager, '/days');
  await expect(screen.chart).toHaveAccessibleName(
    'Profit for 7 days. Feb 26: no activity. Feb 27: no activity. Feb 28: no activity. Mar 1: $500.00. Mar 2: −\u2060$200.50, not locked. Mar 3: no activity. Mar 4: no activity',
  );
  await expect(screen.bars).toHaveCount(2);
  const [gain, loss] = await screen.bars.evaluateAll((bars) =>
    bars.map(({ y, height }) => ({ top: y.baseVal.value, height: height.baseVal.value })),
  );
  expect(loss.top).toBeCloseTo(gain.top + gain.height);
  expect(loss.height / gain.height).toBeCloseTo(200.5 / 500);
  await expect(screen.netRow('1. Machine 2', ['$600.00', '$100.00', '$500.00'])).toBeVisible();
  await expect(screen.netRow('2. Machine 1', ['$100.00', '$300.50', '−\u2060$200.50'])).toBeVisible();

  await screen.row('First day').click();
  await screen.pickDate('2027-02-03');
  await expect(screen.part('profit')).toContainText('$1,299.50');
  await expect(screen.netRow('1. Machine 1', ['$1,100.00', '$300.50', '$799.50'])).toBeVisible();

  await expect(screen.notice('1 past day is not locked')).toBeVisible();
  await screen.scrollToDays();
  await expect(screen.row('Tue, Mar 2')).toContainText(
    /Submitted · not locked.*Profit −\u2060\$200\.50.*Final \$299\.50/,
  );
  await screen.row('Tue, Mar 2').click();
  await expect(screen.figure('Profit', '−\u2060$200.50')).toBeVisible();
  await lockDay(manager, '2027-03-02');
  await screen.button('Back').click();
  await expect(screen.row('Tue, Mar 2')).toContainText('Locked');
});

test('a shared CSV holds the server’s very bytes, for the chosen dates', async ({ phone, manager }) => {
  await manager.pay(await manager.addCustomer('=María López'), 1999);
  await phone.open(manager, '/days');
  await screen.button('This month').click();
  await screen.openExport();

  const cashouts = await screen.downloadCsv('Cashouts');
  expect(cashouts.name).toBe('maple-street-cashouts-2027-03-01-to-2027-03-04.csv');
  expect([...cashouts.bytes.subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
  expect(cashouts.bytes.toString()).toContain(",19.99,'=María López,");
  const path = '/exports/cashouts.csv?from=2027-03-01&to=2027-03-04';
  expect(cashouts.bytes.subarray(3).toString()).toBe(await manager.get(path));

  await screen.row('Last day').click();
  await screen.pickDate('2027-02-28');
  await expect(screen.alert('The last date is before the first')).toBeVisible();
  await screen.row('Last day').click();
  await screen.pickDate('2027-03-02');
  const days = await screen.downloadCsv('Days');
  expect(days.name).toBe('maple-street-days-2027-03-01-to-2027-03-02.csv');
  expect(days.bytes.toString()).toContain(
    '2027-03-02,Submitted,100.00,300.50,500.00,0.00,0.00,0.00,-200.50,299.50,',
  );

  phone.network.cut();
  await screen.button('Share CSV').click();
  await expect(screen.alert('The file was not shared')).toContainText('No connection');
});
