import { DAY_MS } from '#core/dates';
import { withoutProof } from '#server/testing/client.js';
import { expect, test } from './fixtures/index.js';
import { HomeScreen } from './page-models/HomeScreen.js';

test('Home shows the store’s day, and catches up when it is opened again', async ({
  phone,
  manager,
  staff,
}) => {
  const home = new HomeScreen(phone.page);
  const dana = await staff.addCustomer();
  await manager.addMachines(12);
  await manager.pay(dana, 81000);
  await staff.pay(dana, 43000);
  await staff.pay(dana, 2000, withoutProof);

  await phone.open(staff);
  await expect(home.text('Thursday, March 4')).toBeVisible();
  await expect(home.total).toHaveAccessibleName('Cashouts paid today $1,240.00');
  await expect(home.button('Mine $430.00')).toBeVisible();
  await expect(home.button('Pending $20.00')).toBeVisible();
  await expect(home.shiftCards).toContainText(['0 of 12 machines read']);
  await expect(home.card('(Store Report|Manage)')).toHaveCount(0);

  await home.total.click();
  await expect(phone.page).toHaveURL(/\/cashouts\?date=2027-03-04$/);
  await manager.pay(dana, 1);
  await home.button('Back').click();
  await expect(home.total).toHaveAccessibleName('Cashouts paid today $1,240.01');
});

test('after midnight Home offers yesterday’s report first, and what waits for a manager', async ({
  phone,
  server,
  manager,
  staff,
}) => {
  const home = new HomeScreen(phone.page);
  const dana = await staff.addCustomer();
  await manager.pay(dana, 4000);
  await staff.pay(dana, 2000, withoutProof);
  await staff.call('POST', '/me/deletion-request');
  server.clock.advance(DAY_MS / 2);

  await phone.open(manager);
  await expect(home.total).toHaveAccessibleName('Cashouts paid today $0.00');
  await expect(home.shiftCards).toContainText(['Finish your report for yesterday', 'My shift report']);
  await expect(home.button('Manage, 1 pending')).toBeVisible();
  await expect(home.card('1 deletion request')).toBeVisible();
  await home.shiftCards.first().click();
  await expect(phone.page).toHaveURL(/\/shift\?date=2027-03-04$/);
});

test('offline, Home shows its last figures under their own date and says so', async ({ phone, staff }) => {
  const home = new HomeScreen(phone.page);
  await staff.pay(await staff.addCustomer(), 4000);
  await phone.open(staff);
  await expect.poll(async () => (await phone.storage())['query-cache']).toContain('paidTodayCents');

  phone.network.cut();
  await phone.restart();
  await expect(home.text('Offline')).toBeVisible();
  await expect(home.total).toHaveAccessibleName('Cashouts paid on Thu, Mar 4 $40.00');
});

test('Home and Cashout say when today is locked', async ({ phone, manager, staff }) => {
  const figures = { bankStartCents: 0, laborCents: 0, bonusCents: 0, foodSupplyCents: 0 };
  const { version } = await manager.post('/days/2027-03-04/store-report/submit', figures);
  await manager.post('/days/2027-03-04/lock', { version });
  await phone.open(staff);
  await expect(phone.text('Today is locked')).toBeVisible();
  await expect(new HomeScreen(phone.page).shiftCards).toContainText(['Locked']);
  await phone.goTo('/cashout');
  await expect(phone.text('Today is locked')).toBeVisible();
});

test('a manager is warned while the daily backup fails', async ({ phone, server, manager }) => {
  server.app.context.backups.isFailing = true;
  await phone.open(manager);
  await expect(phone.text('The daily backup is failing')).toBeVisible();
});
