import { DAY_MS } from '#core/dates';
import { TEST_NOW } from '#server/testing/server.js';
import { test } from './fixtures/cashoutForm.js';
import { readStoreReport, submitShift, TODAY } from './fixtures/days.js';
import { expect } from './fixtures/index.js';
import { ShiftReportScreen } from './page-models/ShiftReportScreen.js';
import { StoreReportScreen } from './page-models/StoreReportScreen.js';

const REFUSAL = /clock is wrong\. It says Mar 1, 2027, 1:00 PM, but this phone says Mar 4, 2027, 1:0\d PM/;

let machine;

test.beforeEach(async ({ page, manager, staff }) => {
  await page.clock.setSystemTime(TEST_NOW);
  [machine] = await manager.addMachines(1);
  await staff.pay(await staff.addCustomer('Lee Park', '555 201 9000'), 100, { phoneTime: TEST_NOW });
});

/** `tap` is refused while the server's clock is three days behind, which is then put right. */
const expectRefusal = async ({ server, page }, tap) => {
  server.clock.advance(-3 * DAY_MS);
  await tap();
  await expect(page.getByText(REFUSAL)).toBeInViewport();
  server.clock.set(TEST_NOW);
};

test('a cashout refused for the server’s clock keeps its form', async ({
  server,
  page,
  form,
  amountsOnRecord,
}) => {
  await expectRefusal({ server, page }, () => form.confirmAndSave());
  expect(await amountsOnRecord()).toEqual([100]);
  await form.confirmAndSave();
  await expect.poll(amountsOnRecord).toEqual([4000, 100]);
});

test('a shift report refused for the server’s clock keeps its figures', async ({
  server,
  page,
  phone,
  staff,
}) => {
  await phone.open(staff, '/shift');
  const shift = new ShiftReportScreen(page);
  await shift.fillMachine('Machine 1', ['500', '0', '1', '0']);
  await shift.fill({ Start: '200' });
  await shift.button('Done').tap();
  await expect(shift.badge).toContainText('Synced');
  await shift.button('Submit').tap();
  const send = () => shift.dialog.getByRole('button', { name: 'Submit' }).tap();
  await expectRefusal({ server, page }, send);
  await send();
  await expect(shift.badge).toContainText('Submitted');
});

test('a draft typed while the clock is days back is told so, and goes through once it is right', async ({
  server,
  page,
  phone,
  staff,
}) => {
  await phone.open(staff, '/shift');
  const shift = new ShiftReportScreen(page);
  await expect(shift.field('Start')).toBeVisible();
  await expect(shift.text('Machine 1').first()).toBeVisible();
  server.clock.advance(-3 * DAY_MS);
  await shift.fillMachine('Machine 1', ['500', '0', '1', '0']);
  await shift.fill({ Start: '200' });
  await shift.button('Done').tap();
  await shift.button('Submit').tap();
  await shift.dialog.getByRole('button', { name: 'Submit' }).tap();
  await expect(shift.dialog).toContainText('The server’s clock is wrong');
  server.clock.set(TEST_NOW);
  await shift.dialog.getByRole('button', { name: 'Submit' }).tap();
  await expect(shift.badge).toContainText('Submitted');
});

test('the store report and the lock wait for the server’s clock', async ({
  server,
  page,
  phone,
  manager,
  staff,
}) => {
  await submitShift(staff, TODAY, [[machine, [50000, 0, 100, 0]]]);
  await phone.open(manager, `/store-report?date=${TODAY}`);
  const screen = new StoreReportScreen(page);
  await screen.fill({ 'Bank Start': '500' });
  await expect.poll(() => readStoreReport(manager, TODAY)).toMatchObject({ bankStartCents: 50000 });
  await expectRefusal({ server, page }, () => screen.button('Submit').click());
  await screen.button('Submit').click();
  await expect(screen.badge).toContainText('Submitted');

  await phone.goTo(`/store-report/lock?date=${TODAY}`);
  await screen.button('Lock day').click();
  await screen.dialog.getByRole('checkbox').click();
  await expectRefusal({ server, page }, () => screen.dialog.getByRole('button', { name: 'Lock' }).click());
  await screen.confirm('Lock');
  await expect(screen.text(/is locked/)).toBeVisible();
});
