// The real `store-staff` command on an empty folder, driven through the screens alone.
import { createTestLocation } from '#server/testing/database.js';
import { startServerProcess } from '#server/testing/process.js';
import { test as base, expect } from './fixtures/camera.js';
import { CashoutScreen } from './page-models/CashoutScreen.js';
import { CustomersScreen } from './page-models/CustomersScreen.js';
import { GuestScreens } from './page-models/GuestScreens.js';
import { HomeScreen } from './page-models/HomeScreen.js';
import { ManageScreens } from './page-models/ManageScreens.js';
import { ReceiptScreen } from './page-models/ReceiptScreen.js';
import { ScannerScreen } from './page-models/ScannerScreen.js';
import { ShiftReportScreen } from './page-models/ShiftReportScreen.js';
import { StoreReportScreen } from './page-models/StoreReportScreen.js';
import { VouchersScreen } from './page-models/VouchersScreen.js';

const ALEX = { displayName: 'Alex Rivera', email: 'alex@example.com', password: 'a long password' };
const SAM = { displayName: 'Sam Okafor', email: 'sam@example.com', password: 'another password' };

// The command runs on the real clock, so the store goes where midnight is hours away.
const cityInDaytime = () => (new Date().getUTCHours() < 12 ? 'Asia/Dhaka' : 'America/Chicago');

const test = base.extend({
  server: async ({}, use) => {
    const location = await createTestLocation();
    const server = await startServerProcess(location);
    await use(server);
    await server.kill();
    await location.remove();
  },
});

const screensOf = (phone) => ({
  phone,
  guest: new GuestScreens(phone.page),
  home: new HomeScreen(phone.page),
  manage: new ManageScreens(phone.page),
  customers: new CustomersScreen(phone.page),
  cashout: new CashoutScreen(phone.page),
  receipt: new ReceiptScreen(phone.page),
  vouchers: new VouchersScreen(phone.page),
  scanner: new ScannerScreen(phone.page),
  shift: new ShiftReportScreen(phone.page),
  report: new StoreReportScreen(phone.page),
});

const openManage = async ({ phone, manage }, section) => {
  await phone.goTo('/');
  await phone.button('Manage').click();
  await manage.row(new RegExp(`^${section}`)).click();
};

test('a first day, from an empty folder to a locked day that outlives a restart', async ({
  phone,
  camera,
  newPhone,
  server,
}) => {
  test.slow();
  const alex = screensOf(phone);
  const sam = screensOf(await newPhone());

  await test.step('the owner sets up a store by the printed link, and adds a machine', async () => {
    await phone.goTo(server.setUpLink());
    const timezone = cityInDaytime();
    await alex.manage.chooseTimezone(timezone.split('/')[1], timezone);
    await alex.guest.setUp({ ...ALEX, storeName: 'Maple Street' });
    await expect(phone.heading('Maple Street')).toBeVisible();
    await expect(phone.page).toHaveURL(`${server.url}/`);

    await openManage(alex, 'Machines');
    await alex.manage.addMachine('Machine 1');
    await expect(alex.manage.machines).toHaveCount(1);
  });

  await test.step('a staff member is invited, and accepts', async () => {
    await openManage(alex, 'Staff');
    await alex.manage.invite(SAM.email);
    const code = await alex.manage.invitationCode.textContent();

    await sam.phone.goTo('/');
    await sam.phone.button('I have an invitation').click();
    await sam.guest.enterInvitationCode(code);
    await expect(sam.phone.text('Your role: Staff')).toBeVisible();
    await sam.guest.join(SAM);
    await expect(sam.phone.heading('Maple Street')).toBeVisible();
    await expect(sam.phone.button('Manage')).toBeHidden();
  });

  await test.step('Acceptance check 1: Customer search', async () => {
    const { customers } = sam;
    await customers.tab('Customers').click();
    await expect(customers.text('No customers yet — add one')).toBeVisible();
    await customers.add('Dana Ruiz', '555 201 3344');
    await expect(customers.dialog).toBeHidden();

    for (const query of ['ruiz', '2013']) {
      await customers.search.fill('nobody');
      await expect(customers.text('No customer matches')).toBeVisible();
      await customers.search.fill(query);
      await expect(customers.rows).toContainText(['Dana Ruiz555 201 3344 · no cashouts yet']);
    }
  });

  await test.step('the customer is paid a normal and a bonus cashout', async () => {
    await sam.cashout.tab('Cashout').click();
    for (const [type, amount] of Object.entries({ Normal: '20', Bonus: '10' })) {
      await sam.cashout.enter({ customer: 'Dana Ruiz', type, amount });
      await sam.cashout.confirmAndSave();
      await expect(sam.receipt.payPrompt).toHaveText('Pay Dana Ruiz');
      await expect(sam.receipt.slip).toContainText(`$${amount}.00`);
      await sam.receipt.button('Next customer').click();
    }
  });

  await test.step('a voucher is issued, scanned and paid', async () => {
    const { vouchers, scanner, cashout, receipt } = alex;
    await openManage(alex, 'Vouchers');
    await vouchers.issue('25');
    await camera.show(await vouchers.qr.screenshot(), { degrees: 8 });
    await phone.goTo('/');
    await phone.button('Scan voucher').click();
    await expect(scanner.voucher).toContainText('$25.00');
    await cashout.chooseCustomer('Dana Ruiz');
    await scanner.confirmAndSave();
    await expect(receipt.payPrompt).toHaveText('Pay Dana Ruiz');
    await expect(receipt.slip).toContainText('$25.00');
    await receipt.button('Next customer').click();
  });

  await test.step('Acceptance check 6: Shift formula', async () => {
    const { shift } = sam;
    await shift.tab('Shift').click();
    await shift.fillMachine('Machine 1', ['100', '50', '20', '10']);
    await shift.fill({ Start: '200', Bonus: '5', Extra: '15' });
    await expect(shift.machine('Machine 1')).toContainText('IN $150.00OUT $30.00');
    await expect(shift.payout).toHaveText('Payout $35.00');
    await expect(shift.final).toHaveText('Final $300.00');
    await shift.submit();
    await expect(shift.badge).toContainText('Submitted');
  });

  await test.step('Acceptance check 8: Missing reading', async () => {
    const { shift } = alex;
    await openManage(alex, 'Machines');
    await alex.manage.addMachine('Machine 2');
    await expect(alex.manage.machines).toHaveCount(2);
    await phone.goTo('/shift');

    await shift.fill({ Start: '0' });
    await shift.fillMachine('Machine 1', ['500', '200', '200', '100']);
    await shift.button('Submit').click();
    await expect(shift.alert('Machine 2 needs a reading')).toBeVisible();
    await expect(shift.machine('Machine 2')).toContainText('Reading missing');
    await expect(shift.machine('Machine 1')).not.toContainText('Reading missing');
    await expect(shift.dialog).toBeHidden();
    expect(phone.network.sent('/submit')).toEqual([]);

    await shift.fillMachine('Machine 2', ['100', '50', '50', '20']);
    await shift.submit();
    await expect(shift.badge).toContainText('Submitted');
  });

  await test.step('Acceptance check 7: Store formula', async () => {
    const { report } = alex;
    await report.tab('Home').click();
    await report.button('Store Report').click();
    await expect(report.row('Machines IN')).toContainText('$1,000.00');
    await expect(report.row('Machines OUT')).toContainText('−\u2060$400.00');
    await report.fill({ 'Bank Start': '500', Labor: '120', Bonus: '30', 'Food + Supply': '50' });
    await expect(report.figure('Profit', '$400.00')).toBeVisible();
    await expect(report.figure('Final', '$900.00')).toBeVisible();
    await report.button('Submit').click();
    await expect(report.badge).toContainText('Submitted');
  });

  await test.step('Acceptance check 10: Lock', async () => {
    const { report } = alex;
    await report.button('Lock day').click();
    await expect(report.heading('Checklist')).toBeVisible();
    await report.button('Lock day').click();
    await report.dialog.getByRole('checkbox').click();
    await report.confirm('Lock');
    await expect(report.button('See the report')).toBeVisible();

    const { shift } = sam;
    await sam.phone.goTo('/shift');
    await expect(shift.text('This day is locked')).toBeVisible();
    await expect(shift.field('Start')).toHaveValue('200.00');
    await expect(shift.field('Machine 1 OUT 2')).toHaveValue('10.00');
    for (const input of await shift.inputs.all()) await expect(input).not.toBeEditable();
    await expect(shift.button('Submit')).toBeHidden();
    await expect(shift.button('Save draft')).toBeHidden();
  });

  await test.step('Acceptance check 11: Role guard', async () => {
    await sam.phone.goTo('/store-report');
    await expect(sam.phone.heading('Access denied')).toBeVisible();
    expect(sam.phone.network.sent('/store-report')).toEqual([]);
    await sam.phone.button('Go to Home').click();
    await expect(sam.phone.heading('Maple Street')).toBeVisible();
  });

  await test.step('after a restart, a phone that has cached nothing finds it all', async () => {
    expect((await server.stop()).exitCode).toBe(0);
    await server.start();
    expect(server.output()).not.toContain('Set up');

    const { phone: spare, guest, home, customers, report } = screensOf(await newPhone());
    await spare.goTo('/');
    await guest.signIn(ALEX);
    await expect(home.total).toContainText('$55.00');
    await home.tab('Customers').click();
    await expect(customers.rows).toContainText(['Dana Ruiz']);
    await spare.goTo('/store-report');
    await expect(report.badge).toContainText('Locked');
    await expect(report.figure('Profit', '$400.00')).toBeVisible();
    await expect(report.figure('Final', '$900.00')).toBeVisible();
  });

  // The fixtures then fail the test if any of the three phones asked another host for anything.
});
