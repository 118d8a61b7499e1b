import { readingOf } from '#server/testing/client.js';
import { TODAY, YESTERDAY } from './fixtures/days.js';
import { expect, test } from './fixtures/index.js';
import { keptForOffline, OWN_REPORT, ownReportOn } from './fixtures/shifts.js';
import { ShiftReportScreen } from './page-models/ShiftReportScreen.js';

test('a drawer counted offline, bill by bill, is $5 short, and a later cashout does not erase that', async ({
  phone,
  manager,
  staff,
}) => {
  const [machine] = await manager.addMachines(1);
  await manager.patch('/settings', { countsDrawer: true, cashoutsPayMachineOut: true });
  const readings = [readingOf(machine, [0, 0, 0, 0])];
  await manager.post(`${ownReportOn(YESTERDAY)}/submit`, {
    startCents: 500_00,
    countedCents: 500_00,
    readings,
  });
  const dana = await staff.addCustomer();
  await staff.pay(dana, 600_00);
  await phone.open(staff, '/shift');
  const shift = new ShiftReportScreen(phone.page);
  await expect(shift.text('Last count: $500.00, by Alex Rivera for Mar 3.')).toBeVisible();
  await expect(shift.field('Start')).toHaveValue('');
  await keptForOffline(phone);

  phone.network.cut();
  await shift.fill({ Start: '500' });
  await expect(shift.text('Negative: OUT is subtracted twice')).toBeVisible();
  await shift.fillMachine('Machine 1', ['900', '0', '600', '0']);
  await shift.fill({ 'To safe': '300' });
  await shift.button('Submit').click();
  await expect(shift.alert('Counted is blank')).toBeVisible();

  await shift.button('Count bills and coins').click();
  await shift.fill({ 'How many of $100': '4', 'How many of $20': '4.5' });
  await expect(shift.alert('Enter a whole number')).toBeVisible();
  await phone.restart();
  await shift.button('Count bills and coins').click();
  await shift.fill({ 'How many of $20': '4', 'How many of $5': '2', 'How many of 25¢': '20' });
  await shift.dialogButton('Use $495.00').click();
  await expect(shift.field('Counted')).toHaveValue('495.00');
  await expect(shift.drawer).toContainText('Drawer: $5.00 short');
  await expect(shift.final).toHaveText('Final $200.00');

  await phone.network.restore();
  await shift.button('Submit').click();
  await expect(shift.dialog).toContainText(
    /\+\u2060\$900\.00Payout−\u2060\$600\.00To safe−\u2060\$300\.00Expected\$500\.00Counted\$495\.00/,
  );
  await shift.dialogButton('Submit').click();
  await expect(shift.badge).toContainText('Submitted');
  expect(await staff.get(OWN_REPORT)).toMatchObject({ expectedCashCents: 500_00, overShortCents: -5_00 });

  await staff.pay(dana, 5_00);
  await phone.open(manager, `/store-report?date=${TODAY}`);
  await shift.text('Drawer: $5.00 short').click();
  await expect(shift.drawer).toContainText(/\$5\.00 short.*\$5\.00 was saved after the count\./);
  await expect(shift.drawer).toContainText('4 × $100, 4 × $20, 2 × $5, 20 × 25¢');
});
