import { withoutProof } from '#server/testing/client.js';
import {
  afternoonOf,
  readStoreReport,
  submitShift,
  submitStoreReport,
  TODAY,
  YESTERDAY,
} from './fixtures/days.js';
import { expect, test } from './fixtures/index.js';
import { StoreReportScreen } from './page-models/StoreReportScreen.js';

test.use({ serverOptions: { now: afternoonOf(YESTERDAY) } });

let screen;
let machine;
let dana;

test.beforeEach(async ({ page, manager, staff }) => {
  screen = new StoreReportScreen(page);
  [machine] = await manager.addMachines(1);
  dana = await staff.addCustomer();
  await submitShift(staff, YESTERDAY, [[machine, [100000, 0, 40000, 0]]]);
});

test('a manager closes yesterday, with a late shift and a pending cashout', async ({
  phone,
  server,
  manager,
  staff,
}) => {
  const lee = await manager.hire('Lee Park');
  await lee.pay(dana, 3000);
  await staff.pay(dana, 2000, withoutProof);
  server.clock.set(afternoonOf(TODAY));

  await phone.open(manager, '/store-report');
  await expect(screen.dateButton).toHaveAccessibleName('Wed, Mar 3 · yesterday. Change date');
  await expect(screen.row('Lee Park')).toContainText('Missing');
  await screen.fill({ Labor: '120', 'Bank Start': '500' });
  await screen.button('Submit').click();
  await expect(screen.badge).toContainText('Submitted');

  await submitShift(lee, YESTERDAY, [[machine, [25000, 0, 5000, 0]]]);
  await screen.button('Lock day').click();
  await expect(screen.text('No shift report missing')).toBeVisible();
  await screen.row('Also on this day').click();
  await expect(screen.text(/Profit went from \$480\.00 to \$680\.00/)).toBeVisible();
  await screen.button('Lock day').click();
  await expect(screen.alert('Approve or reject the pending cashouts first')).toBeVisible();

  await screen.button('Approve').click();
  await expect(screen.row('Changed since submit: Sam Okafor')).toContainText(
    'Payout went from $0.00 to $20.00. Final went from $800.00 to $780.00.',
  );
  await expect(screen.alert('Approve or reject')).toBeHidden();
  await screen.button('Lock day').click();
  await expect(screen.dialog).toContainText(/Lock Wed, Mar 3\?.*Profit\$680\.00.*Final\$1,180\.00.*\$50\.00/);
  await screen.confirm('Lock');

  await screen.button('See the report').click();
  await expect(screen.badge).toContainText('Locked');
  await expect(screen.inputs).toHaveCount(0);
  await expect(screen.button('Reopen')).toBeHidden();
  await screen.button('Audit trail').click();
  await expect(screen.text('Alex Rivera locked the day: Profit $680.00, Final $1,180.00')).toBeVisible();
  await expect(screen.text('Alex Rivera approved Sam Okafor’s cashout of $20.00')).toBeVisible();
  expect(await readStoreReport(manager, YESTERDAY)).toMatchObject({ status: 'locked', finalCents: 118000 });
});

test('a refetch behind the confirmation cannot swap the figures that get locked', async ({
  phone,
  server,
  manager,
}) => {
  await submitStoreReport(manager, YESTERDAY);
  server.clock.set(afternoonOf(TODAY));
  await phone.page.clock.install();
  await phone.open(manager, `/store-report/lock?date=${YESTERDAY}`);
  await screen.button('Lock day').click();
  await expect(screen.dialog).toContainText('Profit$600.00');

  await submitShift(manager, YESTERDAY, [[machine, [5000, 0, 0, 0]]]);
  await phone.page.clock.fastForward('00:21');
  await expect(screen.text('2 reports submitted')).toBeVisible();
  await expect(screen.dialog).toContainText('Profit$600.00');
  await screen.confirm('Lock');

  const refusal = screen.alert('Not locked: the day changed while you were looking');
  await expect(refusal).toContainText('Alex Rivera submitted a shift report');
  await expect(refusal).toContainText('Profit went from $600.00 to $650.00');
  expect((await readStoreReport(manager, YESTERDAY)).status).toBe('submitted');

  await screen.button('Lock day').click();
  await expect(screen.dialog).toContainText('Profit$650.00');
  await screen.confirm('Lock');
  await expect(screen.text('Wed, Mar 3 is locked')).toBeVisible();
});

test('locking without a shift needs a reason, and a lost reply ends as locked', async ({
  phone,
  server,
  manager,
}) => {
  const lee = await manager.hire('Lee Park');
  await lee.put(`/days/${YESTERDAY}/shift-report`, { startCents: 100 });
  await submitStoreReport(manager, YESTERDAY);
  server.clock.set(afternoonOf(TODAY));
  await phone.open(manager, `/store-report/lock?date=${YESTERDAY}`);
  await screen.button('Lock day').click();
  await expect(screen.text('Give a reason of at least 5 characters')).toBeVisible();

  await screen.fill({ 'Reason for locking anyway': 'Lee went home sick' });
  await screen.button('Lock day').click();
  await expect(screen.dialog).toContainText('Left out for goodLee Park');
  phone.network.loseReply('POST /lock');
  const reads = phone.network.cut('GET /store-report');
  await screen.confirm('Lock');
  await expect(screen.alert('The day may or may not be locked')).toBeVisible();
  await screen.confirm('Lock');
  await expect(screen.alert('Wed, Mar 3 is locked')).toBeVisible();

  reads.stop();
  await screen.button('See the report').click();
  await expect(screen.notice('Locked by Alex Rivera')).toContainText('Reason: Lee went home sick');
});

test('locking today needs a submitted report and its own confirmation, with the hours left', async ({
  phone,
  manager,
}) => {
  const date = YESTERDAY; // The clock stays on it.
  await phone.open(manager, `/store-report?date=${date}`);
  await screen.button('Lock day').click();
  await expect(screen.heading('Checklist')).toBeVisible();
  await screen.button('Lock day').click();
  await expect(screen.alert('Submit the store report first')).toBeVisible();
  await screen.row('Store report not submitted').click();
  await screen.fill({ 'Bank Start': '0' });
  await screen.button('Submit').click();
  await expect(screen.badge).toContainText('Submitted');

  await screen.button('Lock day').click();
  await expect(screen.heading('Checklist')).toBeVisible();
  await screen.button('Lock day').click();
  await expect(screen.dialog).toContainText('No cashout can be paid for the next 11 hours');
  await screen.confirm('Lock');
  await expect(screen.alert('Tick the box to lock today')).toBeVisible();
  expect(phone.network.sent('POST /lock')).toEqual([]);

  await screen.dialog.getByRole('checkbox').click();
  await screen.confirm('Lock');
  await expect(screen.text('Wed, Mar 3 is locked')).toBeVisible();
});

test('a lock leads on to the oldest day that still needs one', async ({ phone, server, manager }) => {
  server.clock.set(afternoonOf(TODAY));
  await submitStoreReport(manager, TODAY);
  server.clock.set(afternoonOf('2027-03-05'));
  await phone.open(manager, '/store-report');
  await screen.button('Lock day').click();
  await expect(screen.text('No pending cashouts')).toBeVisible();
  await screen.button('Lock day').click();
  await screen.confirm('Lock');
  await expect(screen.notice('1 past day is not locked')).toBeVisible();
  await screen.button('Open Wed, Mar 3').click();
  await expect(screen.figure('Profit', '$600.00')).toBeVisible();
});
