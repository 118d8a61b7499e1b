import { readFileSync } from 'node:fs';
import { readingOf, withoutProof } from '#server/testing/client.js';
import { afternoonOf, TODAY } from './fixtures/days.js';
import { expect, test } from './fixtures/index.js';
import { keptForOffline, lockDay, OWN_REPORT } from './fixtures/shifts.js';
import { CashoutScreen } from './page-models/CashoutScreen.js';
import { ShiftReportScreen } from './page-models/ShiftReportScreen.js';

test('Payout holds a cashout that was paid just before the connection went', async ({
  phone,
  manager,
  staff,
}) => {
  await manager.addMachines(1);
  await staff.pay(await staff.addCustomer(), 3000);
  await staff.put(OWN_REPORT, { startCents: 20000 });
  await phone.open(staff, '/');
  await keptForOffline(phone);
  const cashout = new CashoutScreen(phone.page);
  const shift = new ShiftReportScreen(phone.page);

  await phone.tab('Cashout').click();
  phone.network.cut('GET /shift-report');
  await cashout.enter({ customer: 'Dana Ruiz', amount: '40' });
  await cashout.confirmAndSave();
  await expect(phone.button('Next customer')).toBeVisible();
  phone.network.cut();
  await phone.tab('Shift').click();
  await phone.button('Thursday, March 4').click();
  await expect(shift.payout).toHaveText('Payout $70.00');
  await expect(shift.final).toHaveText('Final $130.00');
});

test('a reversed cashout is called reversed, and a rejected one rejected', async ({
  phone,
  manager,
  staff,
}) => {
  const dana = await staff.addCustomer();
  await manager.post(`/cashouts/${(await staff.pay(dana, 6000)).id}/reverse`, { reason: 'Wrong customer' });
  await manager.post(`/cashouts/${(await staff.pay(dana, 2000, withoutProof)).id}/reject`);
  await phone.open(staff, '/shift');
  const shift = new ShiftReportScreen(phone.page);
  await shift.text('Without $20.00 rejected and $60.00 reversed').click();
  await expect(shift.dialog).toContainText(/Rejected.*\$20\.00Reversed.*\$60\.00/);

  await phone.open(manager, `/store-report?date=${TODAY}`);
  await expect(phone.text('Besides $20.00 rejected and $60.00 reversed')).toBeVisible();
});

test('a report for three days ago has that date’s machines, and keeps those it was submitted with', async ({
  server,
  phone,
  manager,
  staff,
}) => {
  const [, second] = await manager.addMachines(2);
  server.clock.set(afternoonOf('2027-03-07'));
  await manager.patch(`/machines/${second.id}`, { active: false });
  await manager.post('/machines', { label: 'Machine 3' });
  await phone.open(staff, `/shift?date=${TODAY}`);
  const shift = new ShiftReportScreen(phone.page);

  await expect(shift.machine('Machine 2')).toContainText('Deactivated since');
  await expect(shift.machine('Machine 3')).toContainText('Added since');
  await shift.fill({ Start: '0' });
  await shift.fillMachine('Machine 2', ['100', '0', '20', '0']);
  for (const label of ['Machine 1', 'Machine 3']) await shift.button(`No activity on ${label}`).click();
  await shift.submit();
  await expect(shift.badge).toContainText('Submitted');

  await manager.post('/machines', { label: 'Machine 4' });
  await lockDay(manager);
  await phone.restart();
  await expect(shift.badge).toContainText('Locked');
  await expect(shift.final).toHaveText('Final $80.00');
  await expect(phone.page.getByRole('group', { name: /^Machine \d$/ })).toHaveCount(3);
});

// The storage of a phone on which release 1 typed both reports, partly offline.
const RELEASE_1 = JSON.parse(readFileSync(new URL('./fixtures/release-1-drafts.json', import.meta.url)));

test('the drafts that release 1 left on a phone open whole offline, then sync and submit', async ({
  server,
  phone,
  manager,
}) => {
  const machines = await manager.addMachines(3);
  await manager.pay(await manager.addCustomer(), 3000);
  await manager.put(`/days/${TODAY}/store-report`, { bankStartCents: 50000 });
  await manager.put(OWN_REPORT, {
    startCents: 20000,
    readings: [readingOf(machines[0], [10000, 5000, 2000, 1000])],
  });
  const names = [server.url, manager.id, manager.storeId, ...machines.map(({ id }) => id)];
  const storage = RELEASE_1.names.reduce(
    (json, name, index) => json.replaceAll(name, names[index]),
    JSON.stringify(RELEASE_1.storage),
  );
  await phone.open(manager, '/api/v1/health');
  await phone.page.evaluate((json) => Object.assign(localStorage, JSON.parse(json)), storage);
  const shift = new ShiftReportScreen(phone.page);

  phone.network.cut();
  await phone.goTo('/');
  await expect(shift.text('2 of 3 machines read')).toBeVisible();
  await phone.goTo(`/store-report?date=${TODAY}`);
  await expect(shift.field('Bank Start')).toHaveValue('500.00');
  await expect(shift.field('Final $379.50').first()).toBeVisible();
  await phone.goTo(`/shift?date=${TODAY}`);
  await expect(shift.badge).toContainText('On this phone');
  await expect(shift.inputs).toHaveCount(16);
  expect((await shift.inputs.evaluateAll((inputs) => inputs.map(({ value }) => value))).join('|')).toBe(
    '200.00|5.00||100.00|50.00|20.00|10.00|1234.00|49.995|||0.00|0.00|0.00|0.00|Bill jam on 2',
  );

  await phone.network.restore();
  await shift.fill({ 'Machine 2 IN 2': '50', 'Machine 2 OUT 1': '1000', 'Machine 2 OUT 2': '0' });
  await shift.submit();
  await expect(shift.badge).toContainText('Submitted');
  expect(await manager.get(OWN_REPORT)).toMatchObject({ finalCents: 569_00, note: 'Bill jam on 2' });
  await expect
    .poll(() => manager.get(`/days/${TODAY}/store-report`))
    .toMatchObject({ bankStartCents: 50000, laborCents: 12050 });
});
