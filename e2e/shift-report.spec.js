import { readingOf, withoutProof } from '#server/testing/client.js';
import { TODAY } from './fixtures/days.js';
import { expect, test } from './fixtures/index.js';
import { OWN_REPORT } from './fixtures/shifts.js';
import { ShiftReportScreen } from './page-models/ShiftReportScreen.js';

test('Payout leaves a pending cashout out, and follows its approval after Submit', async ({
  phone,
  manager,
  staff,
}) => {
  await manager.addMachines(1);
  const customer = await staff.addCustomer();
  await staff.pay(customer, 2000);
  await staff.pay(customer, 1000, { type: 'bonus' });
  const pending = await staff.pay(customer, 2000, withoutProof);
  await phone.open(staff, '/shift');
  const shift = new ShiftReportScreen(phone.page);

  await expect(shift.payout).toHaveText('Payout $30.00');
  await expect(shift.final).toHaveText('Final —');
  await shift.fill({ Start: '0' });
  await expect(shift.final).toHaveText('Final −\u2060$30.00');
  await expect(shift.text('Final is negative')).toBeVisible();
  await shift.fillMachine('Machine 1', ['100', '50', '20', '10']);
  await shift.fill({ Start: '200', Bonus: '5', Extra: '15' });
  await expect(shift.machine('Machine 1')).toContainText('IN $150.00OUT $30.00');
  await expect(shift.payout).toHaveText('Payout $35.00');
  await expect(shift.final).toHaveText('Final $300.00');
  await expect(shift.text(/already holds \$10\.00 in bonus cashouts/)).toBeVisible();
  await expect(shift.text('Without $20.00 pending')).toBeVisible();

  await shift.submit();
  await expect(shift.text('Submitted 1:00 PM')).toBeVisible();
  await expect(shift.field('Start')).not.toBeEditable();
  expect(await staff.get(OWN_REPORT)).toMatchObject({
    status: 'submitted',
    payoutCents: 3500,
    finalCents: 30000,
  });

  await test.step('a later approval shows beside what was submitted', async () => {
    await manager.post(`/cashouts/${pending.id}/approve`);
    await shift.payout.click();
    await shift.dialog.getByRole('button', { name: 'Bonus cashouts' }).click();
    await expect(phone.page).toHaveURL(
      new RegExp(`/cashouts\\?date=${TODAY}&staffId=${staff.id}&type=bonus`),
    );
    await phone.button('Back').click();
    await expect(
      shift.text(/Payout was \$35\.00, now \$55\.00\s+Final was \$300\.00, now \$280\.00/),
    ).toBeVisible();
    await expect(shift.final).toHaveText('Final $280.00');
  });
});

test('Submit names every gap at once, and blanks that mean zero are saved as zero', async ({
  phone,
  manager,
  staff,
}) => {
  await manager.addMachines(2);
  await phone.open(staff, '/shift');
  const shift = new ShiftReportScreen(phone.page);

  await shift.fillMachine('Machine 1', ['100', '50', '20', '10']);
  await shift.button('Submit').click();
  await expect(shift.alert('Start is blank · Machine 2 needs a reading')).toBeVisible();
  await expect(shift.machine('Machine 2')).toContainText('Reading missing');
  await expect(shift.machine('Machine 1')).not.toContainText('Reading missing');
  await expect(shift.dialog).toBeHidden();
  expect(phone.network.sent('/submit')).toEqual([]);

  await shift.fill({ Start: '0' });
  await shift.button('No activity on Machine 2').click();
  await expect(shift.text('Reading missing')).toBeHidden();
  await shift.submit();
  await expect(shift.badge).toContainText('Submitted');
  await expect(shift.field('Machine 2 OUT 2')).toHaveValue('0.00');
  await expect(shift.field('Bonus')).toHaveValue('0.00');
});

test('a report of 40 machines is typed and submitted by keyboard alone', async ({
  phone,
  manager,
  staff,
}) => {
  const machines = await manager.addMachines(40);
  await phone.open(staff, '/shift');
  const shift = new ShiftReportScreen(phone.page);
  const { keyboard } = phone.page;

  await shift.field('Start').focus();
  await keyboard.type('200\n5\n15\n');
  for (let number = 1; number <= 40; number++) {
    await keyboard.type(`${number}\n2\n1\n0\n`);
    if (number === 31) {
      await expect(shift.progress('31 of 40')).toBeAttached();
      await expect(shift.field('Machine 32 IN 1')).toBeFocused();
      await expect(shift.field('Machine 32 IN 1')).toBeInViewport({ ratio: 1 });
    }
  }
  await keyboard.type('Jam');
  await expect(shift.final).toHaveText('Final $1,070.00');

  await shift.button('Submit').press('Enter');
  await expect(shift.dialog).toContainText('40 machines read');
  await expect(shift.dialog).toContainText('Machines IN+\u2060$900.00');
  await shift.dialogButton('Submit').press('Enter');
  await expect(shift.badge).toContainText('Submitted');
  expect(await staff.get(OWN_REPORT)).toMatchObject({
    note: 'Jam',
    finalCents: 107000,
    readings: machines.map((machine, index) => readingOf(machine, [(index + 1) * 100, 200, 100, 0])),
  });
});

test('the Next bar, the jump to a gap and a cashout all keep the place', async ({
  phone,
  manager,
  staff,
}) => {
  const machines = await manager.addMachines(20);
  const isRead = (_machine, index) => ![11, 18].includes(index);
  await staff.put(OWN_REPORT, {
    readings: machines.filter(isRead).map((machine) => readingOf(machine, [0, 0, 0, 0])),
  });
  await phone.open(staff, '/shift');
  const shift = new ShiftReportScreen(phone.page);

  await shift.progress('18 of 20').tap();
  await expect(shift.field('Machine 12 IN 1')).toBeFocused();
  await shift.button('No activity on Machine 12').tap();
  await expect(shift.field('Machine 13 IN 1')).toBeFocused();
  await shift.progress('19 of 20').tap();
  await phone.page.keyboard.type('1,234');
  await shift.button('Next field').tap();
  await expect(shift.field('Machine 19 IN 1')).toHaveValue('1234.00');
  await expect(shift.field('Machine 19 IN 2')).toBeFocused();

  await phone.tab('Cashout').tap();
  await staff.pay(await staff.addCustomer(), 4000);
  await phone.tab('Shift').tap();
  await expect(shift.field('Machine 19 IN 2')).toBeFocused();
  await expect(shift.field('Machine 19 IN 2')).toBeInViewport({ ratio: 1 });
  await expect(shift.payout).toHaveText('Payout $40.00');
});

test('unreadable text stays in its field and no total is shown over it', async ({
  phone,
  manager,
  staff,
}) => {
  await manager.addMachines(1);
  await phone.open(staff, '/shift');
  const shift = new ShiftReportScreen(phone.page);

  await shift.fill({ Start: '200' });
  await shift.fillMachine('Machine 1', ['49.995', '0', '20', '0']);
  await expect(shift.alert('IN 1: Use at most two decimal places')).toBeVisible();
  await expect(shift.machine('Machine 1')).toContainText('IN —OUT $20.00');
  await expect(shift.final).toHaveText('Final —');
  await shift.button('Save draft').click();
  await expect(shift.text('Partly synced')).toBeVisible();
  await expect(shift.badge).toContainText('On this phone');

  await phone.restart();
  await expect(shift.field('Machine 1 IN 1')).toHaveValue('49.995');
  await shift.button('Submit').click();
  await expect(shift.field('Machine 1 IN 1')).toBeFocused();
  await shift.fill({ 'Machine 1 IN 1': '49,99' });
  await expect(shift.final).toHaveText('Final $229.99');
  await shift.button('Save draft').click();
  await expect(shift.text('Draft saved and synced')).toBeVisible();
  expect((await staff.get(OWN_REPORT)).finalCents).toBe(22999);
});

test('a manager reads someone’s report and reopens it', async ({ phone, manager, staff }) => {
  const [machine] = await manager.addMachines(1);
  const readings = [readingOf(machine, [10000, 5000, 2000, 1000])];
  await staff.post(`${OWN_REPORT}/submit`, { startCents: 20000, note: 'Bill jam', readings });
  await staff.pay(await staff.addCustomer(), 2000);
  await phone.open(manager, `/days/${TODAY}/shifts/${staff.id}`);
  const shift = new ShiftReportScreen(phone.page);

  await expect(shift.heading('Sam Okafor')).toBeVisible();
  await expect(shift.text(/Final was \$320\.00, now \$300\.00/)).toBeVisible();
  await expect(shift.text('Bill jam')).toBeVisible();
  await expect(shift.machine('Machine 1')).toContainText('$100.00 + $50.00$150.00');
  await expect(shift.inputs).toHaveCount(0);

  await shift.button('Reopen').click();
  await shift.dialogButton('Reopen').click();
  await expect(shift.text('Not submitted')).toBeVisible();
  expect((await staff.get(OWN_REPORT)).status).toBe('draft');

  await phone.open(staff, `/days/${TODAY}/shifts/${manager.id}`);
  await expect(phone.heading('Access denied').first()).toBeVisible();
});
