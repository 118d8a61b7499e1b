import { parse } from 'csv-parse/sync';
import { DAY_MS } from '#core/dates';
import { bodyOrThrow, createMember, readingOf, withoutProof } from '#server/testing/client.js';
import { afternoonOf, lockDay, submitShift, submitStoreReport, TODAY } from './fixtures/days.js';
import { expect, test } from './fixtures/index.js';
import { DaysScreen } from './page-models/DaysScreen.js';

test.use({ serverOptions: { now: afternoonOf('2027-02-21') } });

// The first is the Sunday before last week. Last week, worked out by hand:
// IN 2,100.35 − OUT 900.10 − Labor 240.00 = 960.25. Sam paid 1,250.10 + 20.00 in bonuses, and is 3.00 + 45.00 short.
const SAMS_DAYS = [
  { date: '2027-02-21', inCents: 500_00, outCents: 100_00, paidCents: 100_00, countedCents: 890_00 },
  { date: '2027-02-22', inCents: 900_10, outCents: 600_05, paidCents: 600_05, countedCents: 787_05 },
  { date: '2027-02-28', inCents: 1200_25, outCents: 300_05, paidCents: 650_05, countedCents: 995_20 },
];
const MINUS = '−\u2060';

let screen;

test.beforeEach(async ({ page, server, manager }) => {
  screen = new DaysScreen(page);
  await manager.patch('/settings', { countsDrawer: true, cashoutsPayMachineOut: true });
  const [machine] = await manager.addMachines(1);
  const [sam, dana] = [await manager.hire('Sam Okafor'), await manager.addCustomer()];
  for (const { date, inCents, outCents, paidCents, countedCents } of SAMS_DAYS) {
    server.clock.set(afternoonOf(date));
    await sam.pay(dana, paidCents);
    await sam.pay(dana, 10_00, { type: 'bonus' });
    const readings = [readingOf(machine, [inCents, 0, outCents, 0])];
    await sam.post(`/days/${date}/shift-report/submit`, { startCents: 500_00, countedCents, readings });
    await submitStoreReport(manager, date, { laborCents: 120_00 });
    await lockDay(manager, date);
  }
  server.clock.set(afternoonOf(TODAY));
});

test('last week reads the same on the screen, on paper and in every file', async ({ phone, manager }) => {
  await phone.open(manager, '/manage');
  await expect(screen.row('Past days')).toBeVisible();
  await expect(screen.row('All stores')).toBeHidden();
  await screen.row('Past days').click();
  await screen.button('Last week').click();
  await expect(screen.part('profit')).toHaveText('$960.25$680.25 more than Feb 15 – Feb 21');
  await expect(screen.part('totals')).toContainText('Machines INPeriod before: $500.00$2,100.35');
  await expect(screen.part('cashouts')).toContainText('All completedPeriod before: $110.00$1,270.10');
  for (const text of ['Normal $1,250.10Bonus $20.00', 'Drawers $48.00 short', 'Paid $350.00 more than OUT'])
    await expect(screen.part('person')).toContainText(text);
  await expect(screen.text('Sam Okafor · Sun, Feb 28')).toHaveCount(2);

  await screen.row('1. Machine 1').click();
  await expect(screen.netRow('Mon, Feb 22', ['$900.10', '$600.05', '$300.05'])).toBeVisible();
  await expect(screen.netRow('All days', ['$2,100.35', '$900.10', '$1,200.25'])).toBeVisible();
  await screen.button('Back').click();

  const sheet = await screen.printPeriod();
  await expect(sheet).toContainText('Maple Street Summary, Feb 22, 2027 – Feb 28, 2027 LOCKED');
  await expect(sheet).toContainText('Profit $960.25$280.00');
  await expect(sheet).toContainText(`Sam Okafor $0.00$1,250.10$20.00$0.00$1,270.10${MINUS}$48.00$350.00`);
  await expect(sheet).toContainText('All days $2,100.35$900.10$240.00$0.00$0.00$960.25');

  await screen.openExport();
  const ofMachines = { 'Machines IN': 2100_35, 'Machines OUT': 900_10, 'Completed cashouts': 1270_10 };
  for (const [records, sums] of Object.entries({
    Days: { ...ofMachines, Profit: 960_25 },
    Shifts: { ...ofMachines, 'Over or short': -48_00 },
    Cashouts: { Amount: 1270_10 },
    Machines: { Net: 1200_25 },
  })) {
    const { name, bytes } = await screen.downloadCsv(records);
    expect(name).toBe(`maple-street-${records.toLowerCase()}-2027-02-22-to-2027-02-28.csv`);
    const rows = parse(bytes, { bom: true, columns: true });
    for (const [column, cents] of Object.entries(sums))
      expect(rows.reduce((sum, row) => sum + Math.round(row[column] * 100), 0)).toBe(cents);
  }
});

test('all stores are two taps from Home, and each opens on the same period', async ({
  phone,
  server,
  manager,
}) => {
  const added = bodyOrThrow(
    await manager.call('POST', '/stores', { name: 'Pier 9', timezone: 'America/Chicago' }),
  );
  const pier = createMember(server, manager.session, added.id);
  await submitShift(pier, '2027-02-27', [[(await pier.addMachines(1))[0], [100_00, 0, 60_50, 0]]]);
  await pier.pay(await pier.addCustomer(), 9_00, withoutProof);

  await phone.open(manager, '/');
  await screen.page.getByRole('button', { name: /^\W*Manage/ }).click();
  await screen.row('All stores').click();
  await screen.button('Last week').click();
  await expect(screen.part('profit')).toContainText(/\$999\.75.*Provisional/);
  await expect(screen.row('Maple Street')).toContainText(/\$960\.25.*2 findings/);
  await expect(screen.row('Pier 9')).toContainText(/\$39\.50.*1 day to lock.*1 pending cashout/);

  await screen.row('Pier 9').click();
  await expect(screen.heading('Past days')).toBeVisible();
  await expect(screen.part('profit')).toContainText(/^\$39\.50/);
  await screen.button('Back').click();
  await expect(screen.text(/^This phone is in Pier 9/)).toBeVisible();
});

test('Yesterday moves on when the screen is left open overnight', async ({
  page,
  phone,
  server,
  manager,
}) => {
  server.clock.set(afternoonOf('2027-03-01'));
  await phone.open(manager, '/days?period=yesterday');
  await expect(screen.part('profit')).toContainText(/^\$780\.20/);
  server.clock.set(afternoonOf('2027-03-02'));
  await page.clock.setSystemTime(Date.now() + DAY_MS);
  await expect(screen.row('Last day')).toContainText('Mar 1, 2027', { timeout: 15_000 });
  await expect(screen.text('No cashouts or reports on these days.')).toBeVisible();
});
