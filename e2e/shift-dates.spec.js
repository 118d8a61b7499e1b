import { HOUR_MS } from '#core/dates';
import { expect, test } from './fixtures/index.js';
import { keptForOffline, OWN_REPORT, ownReportOn } from './fixtures/shifts.js';
import { ShiftReportScreen } from './page-models/ShiftReportScreen.js';

test.describe('with the phone in Honolulu and its clock years behind', () => {
  test.use({ timezoneId: 'Pacific/Honolulu', serverOptions: { now: '2027-07-04T23:30:00.000Z' } });

  test('a London store’s report is for July 5 and the seven dates before it', async ({ phone, server }) => {
    const manager = await server.openStore({ timezone: 'Europe/London' });
    await phone.page.clock.setSystemTime('2019-01-01T12:00:00Z');
    await phone.open(manager, '/shift');
    const shift = new ShiftReportScreen(phone.page);

    await shift.date('Monday, July 5').click();
    await shift.pickDate('2027-07-06');
    await expect(shift.alert('The latest date is Jul 5, 2027')).toBeVisible();
    await shift.pickDate('2027-06-27');
    await expect(shift.alert('The earliest date is Jun 28, 2027')).toBeVisible();
    await shift.pickDate('2027-06-28');
    await expect(shift.date('Monday, June 28')).toBeVisible();
    await shift.fill({ Start: '28' });
    await shift.submit();
    await expect(shift.text('Submitted 12:30 AM')).toBeVisible();
    expect((await manager.get(ownReportOn('2027-06-28'))).startCents).toBe(2800);

    await phone.goTo('/shift?date=2027-07-06');
    await expect(shift.text('That date is in the future. In the store it is Mon, Jul 5')).toBeVisible();
  });
});

test.describe('with the phone on Lord Howe Island and its clock years ahead', () => {
  test.use({ timezoneId: 'Australia/Lord_Howe' });

  // Seven times 24 hours before each of these moments is not the seventh date before it in New York.
  for (const [hours, now, earliest, label, longDate] of [
    [23, '2027-03-15T04:30Z', '2027-03-08', 'Mar 8, 2027', 'Monday, March 8'],
    [25, '2027-11-09T04:30Z', '2027-11-01', 'Nov 1, 2027', 'Monday, November 1'],
  ]) {
    test(`a day of ${hours} hours counts once among the seven dates`, async ({ phone, server, manager }) => {
      server.clock.set(now);
      await phone.page.clock.setSystemTime('2035-01-01T12:00:00Z');
      await phone.open(manager, '/shift');
      const shift = new ShiftReportScreen(phone.page);

      await expect(shift.field('Start')).toBeEditable();
      await phone.page.getByRole('button', { name: /Change the date$/ }).click();
      await shift.pickDate('2027-01-01');
      await expect(shift.alert(`The earliest date is ${label}`)).toBeVisible();
      await shift.pickDate(earliest);
      await expect(shift.date(longDate)).toBeVisible();
      await expect(shift.field('Start')).toBeEditable();
    });
  }
});

test('midnight does not move an open form', async ({ phone, server, manager, staff }) => {
  await manager.addMachines(1);
  await phone.open(staff, '/shift');
  const shift = new ShiftReportScreen(phone.page);
  await shift.fill({ Start: '200' });
  await expect(shift.badge).toContainText('Synced');

  server.clock.set('2027-03-05T05:10:00.000Z');
  await staff.pay(await staff.addCustomer(), 2500);
  await phone.tab('Home').click();
  await expect(phone.text('Finish your report for yesterday')).toBeVisible();
  await phone.tab('Shift').click();
  await expect(shift.date('Thursday, March 4')).toBeVisible();
  await expect(shift.text('$25.00 was paid after midnight')).toBeVisible();
  await expect(shift.payout).toHaveText('Payout $0.00');

  await phone.goTo('/shift');
  await expect(shift.date('Thursday, March 4')).toBeVisible();
  await expect(shift.field('Start')).toHaveValue('200');
});

test('offline the date is confirmed first, and a wrong one is refused and moved', async ({
  phone,
  manager,
  staff,
}) => {
  await manager.addMachines(1);
  await phone.open(staff, '/');
  await keptForOffline(phone);
  const shift = new ShiftReportScreen(phone.page);

  // The phone's clock jumps a day ahead while the store is still on March 4.
  phone.network.cut();
  await phone.page.clock.setSystemTime(Date.now() + 24 * HOUR_MS);
  await phone.goTo('/shift');
  await expect(shift.text('Which date is this report for?')).toBeVisible();
  await expect(shift.inputs).toHaveCount(0);
  await shift.button('Friday, March 5').click();
  await shift.fill({ Start: '200', 'Machine 1 IN 1': '100' });
  await expect(shift.final).toHaveText('Final —');

  await phone.network.goOffline();
  await phone.network.restore();
  await expect(shift.alert('Not accepted: That date is in the future')).toBeVisible();
  await expect(shift.refusedLines).toHaveText(['Start$200.00', 'Machine 1 IN 1$100.00']);
  await shift.button('Move to another date').click();
  await shift.pickDate('2027-03-04');
  await expect(shift.badge).toContainText('Synced');
  await expect(shift.final).toHaveText('Final $300.00');
  expect((await staff.get(OWN_REPORT)).finalCents).toBe(30000);
});

test('Shift opens on the new day when its own request is the first to hear of it', async ({
  phone,
  server,
  manager,
  staff,
}) => {
  await manager.addMachines(1);
  await phone.open(staff);
  await keptForOffline(phone);
  const shift = new ShiftReportScreen(phone.page);

  server.clock.set('2027-03-05T05:10:00.000Z');
  await phone.tab('Shift').click();
  await expect(shift.date('Friday, March 5')).toBeVisible();
  await expect(shift.field('Start')).toBeEditable();
});
