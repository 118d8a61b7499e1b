import { checkRecords } from '#server/features/check/service.js';
import { expect, test } from './fixtures/index.js';
import { CashoutScreen } from './page-models/CashoutScreen.js';
import { HomeScreen } from './page-models/HomeScreen.js';
import { ReceiptScreen } from './page-models/ReceiptScreen.js';
import { ShiftReportScreen } from './page-models/ShiftReportScreen.js';
import { StoreReportScreen } from './page-models/StoreReportScreen.js';

// New York's clocks go from 2 AM to 3 AM in the night after this Saturday.
const SATURDAY = '2027-03-13';

test.use({ serverOptions: { now: `${SATURDAY}T20:00-05:00` } });

test('8 PM to 4 AM across the change to daylight saving is one report, with the drawer right to the cent', async ({
  phone,
  newPhone,
  server,
  manager,
  staff,
}) => {
  await manager.patch('/settings', { dayEndsAtHour: 6, countsDrawer: true, cashoutsPayMachineOut: true });
  await manager.addMachines(1);
  await staff.addCustomer();
  const [home, shift, cashout, receipt] = [HomeScreen, ShiftReportScreen, CashoutScreen, ReceiptScreen].map(
    (Screen) => new Screen(phone.page),
  );
  const waitUntil = (instant) => {
    server.clock.set(instant);
    return phone.page.clock.setSystemTime(server.clock());
  };

  await waitUntil(server.clock());
  await phone.open(staff, '/shift');
  await shift.fill({ Start: '500' });

  for (const [instant, amount, time] of [
    ['2027-03-13T20:30-05:00', '200.25', 'Mar 13, 2027, 8:30 PM'],
    ['2027-03-14T01:59-05:00', '149.99', 'Mar 14, 2027, 1:59 AM'],
    ['2027-03-14T03:00-04:00', '249.76', 'Mar 14, 2027, 3:00 AM'],
  ]) {
    await waitUntil(instant);
    await phone.tab('Cashout').last().click();
    await cashout.enter({ customer: 'Dana Ruiz', amount });
    await cashout.confirmAndSave();
    await expect(receipt.slip).toContainText(
      time.endsWith('PM') ? `${time}Paid by` : `${time}Business dateMar 13, 2027`,
    );
  }
  expect(await receipt.print()).toMatch(/Mar 14, 2027, 3:00\sAM[^]*Business date[^]*Mar 13, 2027/);

  await waitUntil('2027-03-14T04:00-04:00');
  await phone.tab('Home').last().click();
  await expect(home.total).toHaveAccessibleName('Cashouts paid today $600.00');
  await expect(home.shiftCards).toHaveText([/^My shift report/]);
  await phone.tab('Shift').click();
  await expect(shift.text('Sat, Mar 13 · today')).toBeVisible();
  await shift.fillMachine('Machine 1', ['900.10', '0', '600', '0']);
  await shift.fill({ 'To safe': '300', Counted: '500.10' });
  await shift.submit();
  await expect(shift.text('Submitted Mar 14, 4:00 AM')).toBeVisible();
  await expect(shift.drawer).toContainText('Right to the cent');

  const day = await manager.post(`/days/${SATURDAY}/store-report/submit`, { bankStartCents: 0 });
  expect(day.shifts).toMatchObject([
    { payoutCents: 60000, finalCents: 20010, expectedCashCents: 50010, overShortCents: 0 },
  ]);
  const managerPhone = await newPhone();
  const report = new StoreReportScreen(managerPhone.page);
  await managerPhone.open(manager, `/store-report/lock?date=${SATURDAY}`);
  await report.button('Lock day').click();
  await expect(report.notice('No cashout can be paid for the next 2 hours')).toBeVisible();
  await report.dialog.getByRole('checkbox').click();
  await report.confirm('Lock');
  await expect(report.button('See the report')).toBeVisible();

  await waitUntil('2027-03-14T06:01-04:00');
  await expect(shift.text('Sun, Mar 14 · today')).toBeVisible();
  await expect(shift.payout).toHaveText('Payout $0.00');
  expect(await checkRecords(server.db)).toEqual([]);
});
