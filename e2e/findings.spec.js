import { readingOf, withoutProof } from '#server/testing/client.js';
import { TODAY } from './fixtures/days.js';
import { expect, test } from './fixtures/index.js';
import { StoreReportScreen } from './page-models/StoreReportScreen.js';

let screen;

test.beforeEach(async ({ page, manager, staff }) => {
  screen = new StoreReportScreen(page);
  await manager.patch('/settings', { cashoutsPayMachineOut: true, countsDrawer: true });
  const [one, two] = await manager.addMachines(2);
  const lee = await manager.hire('Lee Park');
  const [dana, leo] = [await staff.addCustomer(), await staff.addCustomer('Leo Marsh', '5550100')];
  const submit = (person, first, second, countedCents) =>
    person.post(`/days/${TODAY}/shift-report/submit`, {
      startCents: 2000_00,
      countedCents,
      readings: [readingOf(one, first), readingOf(two, second)],
    });

  for (const cents of [600_00, 1926_00]) await staff.pay(dana, cents);
  await submit(staff, [900_00, 0, 600_00, 0], [0, 0, 0, 0], 374_00);
  for (const cents of [10_00, 25_00, 40_00]) await lee.pay(leo, cents, { type: 'bonus' });
  await manager.post(`/cashouts/${(await lee.pay(dana, 7_00)).id}/reverse`, { reason: 'Wrong customer' });
  await submit(lee, [0, 0, 0, 0], [12_000_00, 0, 0, 0], 13_805_00);
  await manager.post(`/cashouts/${(await manager.pay(dana, 20_00, withoutProof)).id}/reject`);
});

test('the store report leads with findings, largest first, each one tap from its evidence', async ({
  phone,
  page,
  manager,
}) => {
  await phone.open(manager, '/store-report');
  await expect(page.getByTestId('findings').getByRole('button')).toHaveText([
    /Unusual IN: Machine 2\$12,000\.00Lee Park/,
    /Paid more than OUT\$1,926\.00Sam Okafor/,
    /Drawer short\$120\.00Lee Park/,
    /Repeated bonuses\$65\.00Lee ParkLeo Marsh/,
  ]);
  await expect(screen.row('Reversed')).toBeHidden();

  const evidence = {
    'Unusual IN': page.getByRole('group', { name: 'Machine 2' }).first(),
    'Paid more than OUT': page.getByRole('button', { name: /Dana Ruiz.*\$1,926\.00/ }),
    'Drawer short': page.getByTestId('drawer'),
    'Repeated bonuses': page.getByRole('button', { name: /\$40\.00/ }),
  };
  for (const [finding, shown] of Object.entries(evidence)) {
    await screen.row(finding).click();
    await expect(shown).toBeInViewport();
    await screen.button('Back').click();
  }
});

test('the lock opens without a date, leads with findings, and agrees with the report on who owes one', async ({
  phone,
  page,
  manager,
}) => {
  await phone.open(manager, '/store-report/lock');
  await expect(page.getByRole('heading', { level: 2 })).toHaveText(['Worth a look', 'Checklist']);
  await expect(page).toHaveURL(new RegExp(`date=${TODAY}`));
  await expect(screen.text('No shift report missing')).toBeVisible();
  await screen.row('Also on this day').click();
  await expect(screen.row('Reversed')).toContainText('Wrong customer');

  await phone.goTo('/store-report');
  await expect(screen.row('Alex Rivera')).toContainText('No report due');
  await expect(screen.text('2 of 2 in')).toBeVisible();
});

test('staff see the findings about their own report alone', async ({ phone, page, staff }) => {
  await phone.open(staff, `/shift?date=${TODAY}`);
  await expect(page.getByTestId('findings')).toContainText('Worth a look1Paid more than OUT$1,926.00');
});
