import { expect, test } from './fixtures/index.js';
import { ShiftReportScreen } from './page-models/ShiftReportScreen.js';

test('a figure that a cashout interrupts goes on where it stopped', async ({
  phone,
  page,
  manager,
  staff,
}) => {
  await manager.addMachines(1);
  await phone.open(staff, '/shift');
  const field = new ShiftReportScreen(page).field('Machine 1 IN 1');
  await field.tap();
  await page.keyboard.type('123');
  await phone.tab('Cashout').tap();
  await phone.tab('Shift').tap();
  await expect(field).toBeFocused();
  await page.keyboard.type('45.5');
  await phone.button('Next field').tap();
  await expect(field).toHaveValue('12345.50');

  await phone.button('Previous field').tap();
  await page.keyboard.type('7');
  await expect(field).toHaveValue('7');
});

test('a toast lasts three seconds, also when a dialog closes meanwhile', async ({ phone, page, manager }) => {
  const cashout = await manager.pay(await manager.addCustomer(), 4000);
  await page.clock.install();
  await page.context().grantPermissions(['clipboard-write']);
  await phone.open(manager, `/receipts/${cashout.id}`);
  await expect(phone.button('Share')).toBeVisible();
  await page.clock.pauseAt(Date.now() + 60_000);

  await phone.button('Share').tap();
  await expect(phone.text('Receipt copied')).toBeVisible();
  await page.clock.runFor(2000);
  await phone.button('Reverse cashout').tap();
  await phone.button('Cancel').tap();
  await expect(phone.dialog).toBeHidden();
  await expect(phone.text('Receipt copied')).toBeVisible();
  await page.clock.runFor(1100);
  await expect(phone.text('Receipt copied')).toBeHidden();
});
