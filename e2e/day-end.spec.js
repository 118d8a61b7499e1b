import { DAY_MS, HOUR_MS } from '#core/dates';
import { shiftForm } from '#server/testing/store.js';
import { TODAY } from './fixtures/days.js';
import { expect, test } from './fixtures/index.js';
import { lockDay, OWN_REPORT, ownReportOn } from './fixtures/shifts.js';
import { setVisibility } from './fixtures/visibility.js';
import { HomeScreen } from './page-models/HomeScreen.js';
import { ShiftReportScreen } from './page-models/ShiftReportScreen.js';

test('after Submit, the next day’s tap on Shift opens that day’s report', async ({
  phone,
  server,
  staff,
}) => {
  const shift = new ShiftReportScreen(phone.page);
  await phone.open(staff, '/shift');
  await shift.fill({ Start: '200' });
  await shift.submit();
  await expect(shift.text('Submitted 1:00 PM')).toBeVisible();

  server.clock.advance(DAY_MS);
  await phone.tab('Shift').click();
  await expect(shift.date('Friday, March 5')).toBeVisible();
  await expect(shift.field('Start')).toHaveValue('');
});

test('a form left open overnight moves on if it is blank, and stays if it has typing', async ({
  phone,
  server,
  staff,
}) => {
  const shift = new ShiftReportScreen(phone.page);
  const sleepUntil = (days) => {
    server.clock.advance(DAY_MS);
    return phone.page.clock.setSystemTime(Date.now() + days * DAY_MS);
  };
  await phone.open(staff, '/shift');
  await shift.fill({ Start: '2' });
  await expect(shift.badge).toContainText('Synced');
  await shift.fill({ Start: '' });
  await expect.poll(async () => (await staff.get(OWN_REPORT)).startCents).toBeNull();
  await sleepUntil(1);
  await expect(shift.date('Friday, March 5')).toBeVisible();

  await shift.fill({ Start: '300' });
  const asked = phone.page.waitForResponse((response) => response.url().endsWith('/home') && response.ok());
  await sleepUntil(2);
  await asked;
  await expect(shift.text('Fri, Mar 5 · today')).toBeHidden();
  await expect(shift.field('Start')).toBeFocused();
  await expect(phone.page).toHaveURL(/date=2027-03-05$/);
});

test('a blank form also moves on when the server is the first to say that the day has ended', async ({
  phone,
  server,
  staff,
}) => {
  const shift = new ShiftReportScreen(phone.page);
  await phone.open(staff);
  await phone.tab('Shift').click();
  await expect(shift.text('Thu, Mar 4 · today')).toBeVisible();
  server.clock.advance(DAY_MS);
  await setVisibility(phone.page, 'visible');
  await expect(shift.text('Fri, Mar 5 · today')).toBeVisible();
});

test('Home lists every unfinished report, and says who reopened one and why', async ({
  phone,
  newPhone,
  server,
  manager,
  staff,
}) => {
  await staff.post(`${OWN_REPORT}/submit`, shiftForm(await manager.addMachines(2)));
  server.clock.advance(9 * DAY_MS);
  await staff.put(ownReportOn('2027-03-11'), { startCents: 100 });
  const managersPhone = await newPhone();
  await managersPhone.open(manager, `/days/${TODAY}/shifts/${staff.id}`);
  await managersPhone.button('Reopen').click();
  await managersPhone.fill({ 'Reason (optional)': 'Machine 2 cannot be 0' });
  await managersPhone.dialog.getByRole('button', { name: 'Reopen' }).click();
  await expect(managersPhone.text('Not submitted')).toBeVisible();

  const home = new HomeScreen(phone.page);
  await phone.open(staff);
  await expect(home.shiftCards).toContainText([
    'Finish your report for Mar 11',
    /Mar 4.*Reopened by Alex Rivera: Machine 2 cannot be 0/,
    'My shift report',
  ]);
  await home.shiftCards.nth(1).click();
  await expect(phone.text('Reason: Machine 2 cannot be 0')).toBeVisible();
  await new ShiftReportScreen(phone.page).submit();
  await expect(phone.text('Submitted 1:00 PM')).toBeVisible();
});

test('after the day’s end on Wi-Fi that hangs, Home is marked out of date without an answer', async ({
  phone,
  server,
  staff,
}) => {
  const home = new HomeScreen(phone.page);
  await staff.pay(await staff.addCustomer(), 4000);
  await phone.open(staff);
  await expect(home.total).toHaveAccessibleName('Cashouts paid today $40.00');

  const hanging = phone.network.hold(undefined, { times: Infinity });
  server.clock.advance(12 * HOUR_MS);
  await phone.page.clock.setSystemTime(Date.now() + 12 * HOUR_MS);
  await expect(home.text('Out of date')).toBeVisible();
  await phone.restart();
  await expect(home.text('Out of date')).toBeVisible();
  await expect(home.total).toHaveAccessibleName('Cashouts paid on Thu, Mar 4 $40.00');
  hanging.release();
  await expect(home.total).toHaveAccessibleName('Cashouts paid today $0.00');
  await expect(home.text('Out of date')).toBeHidden();
});

test('a Submit that hangs can be left, and the report shows how it ended', async ({ phone, staff }) => {
  const shift = new ShiftReportScreen(phone.page);
  await phone.open(staff, '/shift');
  await shift.fill({ Start: '200' });
  const hanging = phone.network.hold('POST /shift-report/submit');
  await shift.submit();
  await hanging.reached;
  await shift.dialogButton('Close').click();
  await phone.tab('Cashout').click();
  await expect(phone.heading('Cashout')).toBeVisible();

  hanging.release();
  await phone.tab('Shift').click();
  await expect(shift.text('Submitted 1:00 PM')).toBeVisible();
});

test('a locked date with no report says so, and the lock lasts until the day’s end', async ({
  phone,
  manager,
  staff,
}) => {
  await manager.patch('/settings', { dayEndsAtHour: 6 });
  await staff.pay(await staff.addCustomer(), 4000);
  await lockDay(manager);
  await phone.open(staff);
  await expect(phone.text('No cashout can be paid until 6 AM, store time.')).toBeVisible();
  await expect(new HomeScreen(phone.page).shiftCards).toContainText(['No report']);
  await phone.tab('Shift').click();
  await expect(phone.text(/you filed no report for it. Your \$40.00 in cashouts is on record/)).toBeVisible();
  await expect(new ShiftReportScreen(phone.page).final).toBeHidden();
});
