import { TODAY, YESTERDAY } from './fixtures/days.js';
import { expect, test } from './fixtures/index.js';
import { keptForOffline, OWN_REPORT, ownReportOn } from './fixtures/shifts.js';
import { ManageScreens } from './page-models/ManageScreens.js';
import { ShiftReportScreen } from './page-models/ShiftReportScreen.js';

const totals = (inDollars, outDollars) => ({ in1Cents: inDollars * 100, out1Cents: outDollars * 100 });

const submitMeters = (member, date, machines, metersBefore, metersNow) =>
  member.post(`${ownReportOn(date)}/submit`, {
    startCents: 0,
    readings: machines.map(({ id }) => ({ machineId: id, metersBefore, metersNow })),
  });

/** Two-figure machines whose meters stood at 1,000 IN and 400 OUT at the end of `date`. */
const addMeteredMachines = async (manager, count, date = YESTERDAY) => {
  const machines = await manager.addMachines(count);
  await manager.patch('/machines', { hasSecondPair: false });
  await manager.patch('/settings', { readsMeters: true });
  await submitMeters(manager, date, machines, totals(800, 300), totals(1000, 400));
  return machines;
};

for (const [kind, inText, outText] of [
  ['amounts', '200', '50'],
  ['running totals', '1200', '450'],
]) {
  test(`45 two-figure machines take 90 fields of ${kind}, without leaving the keyboard`, async ({
    phone,
    manager,
    staff,
  }) => {
    test.slow();
    await addMeteredMachines(manager, 45);
    await manager.patch('/settings', { readsMeters: kind !== 'amounts' });
    await phone.open(staff, '/shift');
    const shift = new ShiftReportScreen(phone.page);
    const { keyboard } = phone.page;

    await shift.field('Start').focus();
    await keyboard.type('500\n\n\n');
    await keyboard.type(`${inText}\n${outText}\n`.repeat(45));
    await expect(shift.field('Note for the manager (optional)')).toBeFocused();
    await expect(shift.final).toHaveText('Final $7,250.00');
    await shift.button('Submit').press('Enter');
    await shift.dialogButton('Submit').press('Enter');
    await expect(shift.badge).toContainText('Submitted');
    expect(await staff.get(OWN_REPORT)).toMatchObject({ totalInCents: 9000_00, totalOutCents: 2250_00 });
  });
}

test('Before and No activity follow the last reading until Submit, through an offline draft', async ({
  phone,
  manager,
  staff,
}) => {
  const machines = await addMeteredMachines(manager, 2);
  await phone.open(staff, '/shift');
  const shift = new ShiftReportScreen(phone.page);
  await expect(shift.machine('Machine 1')).toContainText('Before: Alex Rivera, Mar 3');
  await keptForOffline(phone);

  phone.network.cut();
  await shift.fill({ Start: '0', 'Machine 1 IN 1 Now': '1,500', 'Machine 1 OUT 1 Now': '500' });
  await shift.button('No activity on Machine 2').click();
  await phone.restart();
  await expect(shift.field('Machine 2 IN 1 Now')).toHaveAttribute('placeholder', '1000.00');
  await expect(shift.final).toHaveText('Final $400.00');

  await submitMeters(manager, TODAY, machines, totals(1000, 400), totals(1200, 450));
  await phone.network.restore();
  await expect(shift.field('Machine 1 IN 1 Before')).toHaveAttribute('placeholder', '1200.00');
  await expect(shift.final).toHaveText('Final $250.00');
  await shift.submit();
  await expect(shift.field('Machine 2 IN 1 Now')).toHaveValue('1200.00');
  await expect(shift.alert('Not accepted')).toBeHidden();
  expect(await staff.get(OWN_REPORT)).toMatchObject({ status: 'submitted', finalCents: 250_00, jumps: [] });
});

test('Now below Before stops Submit, and each of three ways leads out', async ({ phone, manager, staff }) => {
  await addMeteredMachines(manager, 3);
  await phone.open(staff, '/shift');
  const shift = new ShiftReportScreen(phone.page);
  const wayOut = (label, name) => shift.machine(label).getByRole('button', { name, exact: true }).click();

  await shift.fill({ Start: '0', 'Machine 1 IN 1 Now': '120' });
  await expect(shift.alert('Now is below Before')).toBeHidden();
  for (const number of [1, 2, 3])
    await shift.fill({ [`Machine ${number} IN 1 Now`]: '120', [`Machine ${number} OUT 1 Now`]: '400' });
  await shift.button('Submit').click();
  await expect(shift.alert('Now is below Before on 3 machines')).toBeVisible();

  await wayOut('Machine 1', 'Correct Now');
  await phone.page.keyboard.type('1200');
  await wayOut('Machine 2', 'Correct Before');
  await phone.page.keyboard.type('100');
  await wayOut('Machine 3', 'Meter reset or replaced');
  await shift.dialogButton('Continue').click();
  await expect(shift.alert('at least 5 characters')).toBeVisible();
  await shift.fill({ 'What happened?': 'New board' });
  await shift.dialogButton('Continue').click();
  await shift.fill({ 'Machine 3 IN 1': '170', 'Machine 3 OUT 1': '30' });

  await shift.button('Submit').click();
  await expect(shift.dialog).toContainText('Machine 2 IN 1: $900.00 is counted twice.');
  await shift.dialogButton('Submit').click();
  await expect(shift.badge).toContainText('Submitted');
  expect(await staff.get(OWN_REPORT)).toMatchObject({ totalInCents: 390_00, totalOutCents: 30_00 });

  await phone.open(manager, `/days/${TODAY}/shifts/${staff.id}`);
  await expect(shift.machine('Machine 1')).toContainText('From $1,000.00 to $1,200.00$200.00');
  await expect(shift.machine('Machine 3')).toContainText('Meter reset or replaced: New board');
  await expect(shift.text('Machine 2 IN 1: $900.00 is counted twice.')).toBeVisible();
});

test('a report filed late is told of the jump that it makes, which one tap mends once reopened', async ({
  phone,
  manager,
  staff,
}) => {
  const machines = await addMeteredMachines(manager, 1, '2027-03-02');
  await submitMeters(staff, TODAY, machines, totals(1000, 400), totals(1500, 400));
  await phone.open(staff, `/shift?date=${YESTERDAY}`);
  const shift = new ShiftReportScreen(phone.page);
  await shift.fill({ Start: '0', 'Machine 1 IN 1 Now': '1200', 'Machine 1 OUT 1 Now': '400' });

  const unreachable = phone.network.cut('POST /review');
  await shift.button('Submit').click();
  await expect(shift.alert('No connection — not submitted')).toBeVisible();
  unreachable.stop();
  await expect(shift.dialog).toContainText('$200.00 is counted twice. See Sam Okafor’s Before on Mar 4.');
  await shift.dialogButton('Submit').click();
  await expect(shift.badge).toContainText('Submitted');

  await manager.post(`/days/${TODAY}/reopen`, { staffIds: [staff.id] });
  await phone.goTo(`/shift?date=${TODAY}`);
  await expect(shift.machine('Machine 1')).toContainText(
    'Sam Okafor’s reading of Mar 3 ends on IN 1 $1,200.00',
  );
  await shift.button('Use it as Before on Machine 1').click();
  await shift.submit();
  await expect(shift.badge).toContainText('Submitted');
  expect(await staff.get(OWN_REPORT)).toMatchObject({ totalInCents: 300_00, jumps: [] });
});

test('Submit asks about a running total typed as an amount, which stays an amount under meters', async ({
  phone,
  manager,
  staff,
}) => {
  await manager.addMachines(1);
  await phone.open(staff, '/shift');
  const shift = new ShiftReportScreen(phone.page);
  await shift.fill({ Start: '0' });
  await shift.fillMachine('Machine 1', ['0', '123,225', '20', '0']);

  await shift.button('Submit').click();
  await expect(shift.dialog).toContainText(/Is this a running total\?.*Machine 1 IN\$123,225\.00/);
  await shift.dialogButton('Correct it').click();
  await expect(shift.field('Machine 1 IN 2')).toBeFocused();
  expect(phone.network.sent('/submit')).toEqual([]);

  await manager.patch('/settings', { readsMeters: true });
  await phone.restart();
  await expect(shift.machine('Machine 1')).toContainText('Typed as amounts for the shift.');
  await shift.button('Submit').click();
  await shift.dialogButton('No, it is right').click();
  await shift.dialogButton('Submit').click();
  await expect(shift.badge).toContainText('Submitted');
  expect((await staff.get(OWN_REPORT)).readings).toMatchObject([{ in2Cents: 123_225_00, metersNow: null }]);
});

test('a manager takes IN 2 and OUT 2 from every machine at once, and new ones follow suit', async ({
  phone,
  manager,
}) => {
  await manager.addMachines(3);
  await phone.open(manager, '/manage/machines');
  const manage = new ManageScreens(phone.page);
  await manage.row('Machine 2').click();
  await manage.dialog.getByRole('checkbox', { name: 'Has IN 2 and OUT 2' }).click();
  await manage.dialog.getByRole('checkbox', { name: 'No machine has them' }).click();
  await manage.confirm('Save');
  await expect(manage.text('IN 1 and OUT 1 only')).toHaveCount(3);
  await manage.addMachine('Corner');
  await expect(manage.text('IN 1 and OUT 1 only')).toHaveCount(4);
});
