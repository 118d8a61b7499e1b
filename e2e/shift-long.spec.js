import { readingOf } from '#server/testing/client.js';
import { TODAY } from './fixtures/days.js';
import { expect, test } from './fixtures/index.js';
import { OWN_REPORT } from './fixtures/shifts.js';
import { ShiftReportScreen } from './page-models/ShiftReportScreen.js';

const MOST_CARDS_DRAWN = 12;

const readAll = (machines) => machines.map((machine) => readingOf(machine, [100, 0, 0, 0]));

const expectFewDrawn = ({ page }, most = MOST_CARDS_DRAWN) =>
  expect.poll(() => page.getByRole('group').count()).toBeLessThanOrEqual(most);

test('of 1,000 machines few are drawn, and Submit finds the one that lacks a reading', async ({
  phone,
  manager,
  staff,
}) => {
  const machines = await manager.addMachines(1000);
  await staff.put(OWN_REPORT, { startCents: 0, readings: readAll(machines.toSpliced(899, 1)) });
  await phone.open(staff, '/shift');
  const shift = new ShiftReportScreen(phone.page);
  const field = shift.field('Machine 900 IN 1');

  await shift.button('Submit').click();
  await expect(field).toBeFocused();
  await expect(shift.machine('Machine 1')).toBeHidden();
  await expect(field).toBeInViewport({ ratio: 1 });
  await expectFewDrawn(phone);

  // Scrolled far out of sight, the field still has the keys.
  await phone.page.keyboard.type('1');
  await shift.field('Start').scrollIntoViewIfNeeded();
  await expect(shift.machine('Machine 1')).toBeInViewport();
  await phone.page.keyboard.type('2\n0\n0\n0');
  await expect(field).toHaveValue('12.00');
  await expect(shift.field('Machine 900 OUT 2')).toBeInViewport({ ratio: 1 });
  await shift.submit();
  await expect(shift.badge).toContainText('Submitted');
  expect((await staff.get(OWN_REPORT)).totalInCents).toBe(1011_00);
});

test('Tab goes through every machine in order, down and up', async ({ phone, manager, staff }) => {
  await staff.put(OWN_REPORT, { readings: readAll(await manager.addMachines(16)) });
  await phone.open(staff, '/shift');
  const shift = new ShiftReportScreen(phone.page);
  const pressOften = async (key) => {
    for (let press = 0; press < 16 * 4; press++) await phone.page.keyboard.press(key);
  };

  await shift.field('Extra').focus();
  await pressOften('Tab');
  await expect(shift.field('Machine 16 OUT 2')).toBeFocused();
  await expect(shift.machine('Machine 1')).toBeHidden();
  await pressOften('Shift+Tab');
  await expect(shift.field('Extra')).toBeFocused();
});

test('a manager scrolls to the last of someone’s many readings', async ({ phone, manager, staff }) => {
  await staff.post(`${OWN_REPORT}/submit`, {
    startCents: 0,
    readings: readAll(await manager.addMachines(60)),
  });
  await phone.open(manager, `/days/${TODAY}/shifts/${staff.id}`);
  const shift = new ShiftReportScreen(phone.page);

  await shift.scrollToMachine('Machine 60');
  await expect(shift.machine('Machine 60')).toContainText('Net $1.00');
  await expectFewDrawn(phone, 20);
});
