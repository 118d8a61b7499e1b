import { readingOf } from '#server/testing/client.js';
import { readStoreReport, TODAY } from './fixtures/days.js';
import { expect, test } from './fixtures/index.js';
import { StoreReportScreen } from './page-models/StoreReportScreen.js';

let screen;

test.beforeEach(async ({ page, manager, staff }) => {
  screen = new StoreReportScreen(page);
  const [machine] = await manager.addMachines(1);
  await staff.pay(await staff.addCustomer(), 30_00);
  await staff.put(`/days/${TODAY}/shift-report`, { readings: [readingOf(machine, [1500_00, 0, 300_00, 0])] });
  await manager.patch(`/staff/${staff.id}`, { active: false });
});

test('a manager finishes the draft of someone who has left, across a restart and a lost reply', async ({
  phone,
  manager,
}) => {
  await phone.open(manager, '/store-report');
  await screen.row('Sam Okafor').click();
  await screen.button('Finish this report').click();
  await expect(screen.field('Machine 1 OUT 1')).toHaveValue('300.00');
  const saves = phone.network.cut(/PUT .*shift-reports/);
  await screen.fill({ Start: '200' });
  await saves.reached;
  await phone.restart();
  await expect(screen.field('Start')).toHaveValue(/^200/);
  saves.stop();

  phone.network.loseReply('POST /submit');
  await screen.button('Submit').click();
  await screen.confirm('Submit');
  await expect(screen.notice('Finished by Alex Rivera')).toBeVisible();
  expect((await readStoreReport(manager, TODAY)).shifts).toMatchObject([
    { staffName: 'Sam Okafor', finalCents: 1370_00 },
  ]);

  await phone.goTo('/store-report');
  await expect(screen.row('Sam Okafor')).toContainText('Finished by a manager');
  await phone.goTo('/audit');
  await expect(screen.text(/^Alex Rivera finished and submitted Sam Okafor’s shift report/)).toHaveCount(1);
});

test('once they are active again, what the manager typed is refused and stays readable', async ({
  phone,
  manager,
  staff,
}) => {
  await phone.open(manager, `/days/${TODAY}/shifts/${staff.id}/finish`);
  await expect(screen.field('Start')).toBeVisible();
  await manager.patch(`/staff/${staff.id}`, { active: true });
  await screen.fill({ Start: '200' });
  await expect(screen.alert('Its author is still active')).toContainText('Start$200.00');
  await expect(screen.text(/your manager/)).toBeHidden();
});
