import { withoutProof } from '#server/testing/client.js';
import {
  afternoonOf,
  lockDay,
  readStoreReport,
  submitShift,
  submitStoreReport,
  TODAY,
  YESTERDAY,
} from './fixtures/days.js';
import { expect, test } from './fixtures/index.js';
import { StoreReportScreen } from './page-models/StoreReportScreen.js';

const IN_1000_OUT_400 = [70000, 30000, 25000, 15000];
const FIGURES = { 'Bank Start': '500', Labor: '120', Bonus: '30', 'Food + Supply': '50' };

let screen;
test.beforeEach(({ page }) => {
  screen = new StoreReportScreen(page);
});

const oneShiftIn = async (manager, staff, date = TODAY) => {
  const [machine] = await manager.addMachines(1);
  await submitShift(staff, date, [[machine, IN_1000_OUT_400]]);
  return machine;
};

test('no total shows over unreadable text, and Bank Start is never filled in or assumed', async ({
  phone,
  manager,
  staff,
}) => {
  await oneShiftIn(manager, staff);
  await submitStoreReport(manager, YESTERDAY, { bankStartCents: 123456 });
  await phone.open(manager, `/store-report?date=${TODAY}`);
  await expect(screen.text('Final on Mar 3 was $1,234.56, before cashouts')).toBeVisible();
  await expect(screen.figure('Final', 'not known yet')).toBeVisible();

  await screen.fill({ Labor: '49.995' });
  await expect(screen.figure('Profit', 'not known yet')).toBeVisible();
  await screen.button('Submit').click();
  await expect(screen.text('Use at most two decimal places')).toBeVisible();
  await expect(screen.text('Enter Bank Start, even if it is 0')).toBeVisible();
  await expect(screen.field('Labor')).toBeFocused();

  await screen.fill({ Labor: '1,234', 'Bank Start': '5o0' });
  await expect(screen.figure('Profit', '−\u2060$634.00')).toBeVisible();
  await expect(screen.figure('Final', 'not known yet')).toBeVisible();
  await screen.fill({ 'Bank Start': '500' });
  await expect(screen.figure('Final', '−\u2060$134.00')).toBeVisible();
  await expect(screen.text('Negative Final')).toBeVisible();
  expect(phone.network.sent('POST /store-report/submit')).toEqual([]);
});

test('a draft typed offline outlives a restart, asks for its date, and syncs', async ({
  phone,
  manager,
  staff,
}) => {
  await oneShiftIn(manager, staff);
  await phone.open(manager, '/store-report');
  await expect(screen.figure('Profit', '$600.00')).toBeVisible();
  await expect
    .poll(async () => (await phone.storage())['query-cache'])
    .toMatch(/(?=.*storeReportDate)(?=.*duplicateReadings)/);

  phone.network.cut();
  await screen.fill(FIGURES);
  await screen.button('Submit').click();
  await expect(screen.alert('Your figures are kept on this phone')).toBeVisible();

  await phone.goTo('/store-report');
  await screen.button('Open Thu, Mar 4').click();
  await expect(screen.field('Labor')).toHaveValue('120.00');
  await expect(screen.figure('Final', '$900.00')).toBeVisible();
  await expect(screen.badge).toContainText('On this phone');

  await phone.network.restore();
  await expect(screen.badge).toContainText('Synced');
  expect(await readStoreReport(manager, TODAY)).toMatchObject({ status: 'draft', finalCents: 90000 });
});

test('a day that cannot be loaded still takes figures, and a future one does not', async ({
  phone,
  manager,
}) => {
  const read = phone.network.hold('GET /store-report');
  await phone.open(manager, `/store-report?date=${YESTERDAY}`);
  await screen.fill({ Labor: '12' });
  await expect(screen.figure('Profit', 'not known yet')).toBeVisible();
  read.release();
  await expect(screen.figure('Profit', '−\u2060$12.00')).toBeVisible();

  await phone.goTo('/store-report?date=2027-03-05');
  await expect(screen.alert('That date is in the future')).toBeVisible();
  await expect(screen.inputs).toHaveCount(0);
});

test('an open report keeps its date at midnight, and the server’s Profit wins on Submit', async ({
  phone,
  server,
  manager,
  staff,
}) => {
  const machine = await oneShiftIn(manager, staff);
  await phone.open(manager, '/store-report');
  await screen.fill(FIGURES);
  await expect(screen.badge).toContainText('Synced');

  const submit = phone.network.hold('POST /store-report/submit');
  await screen.button('Submit').click();
  await submit.reached;
  server.clock.set('2027-03-05T05:01:00.000Z');
  await submitShift(manager, TODAY, [[machine, [1000, 0, 0, 0]]]);
  submit.release();

  await expect(screen.notice('Profit went from $400.00 to $410.00')).toBeVisible();
  await expect(screen.figure('Final', '$910.00')).toBeVisible();
  await expect(screen.dateButton).toHaveAccessibleName('Thu, Mar 4 · yesterday. Change date');

  await screen.dateButton.click();
  await screen.pickDate('2027-03-06');
  await expect(screen.alert('The latest date is Mar 5, 2027')).toBeVisible();
  await screen.pickDate('2027-03-05');
  await expect(screen.field('Labor')).toHaveValue('');
  await expect(screen.figure('Profit', '$0.00')).toBeVisible();
});

test('a lost reply to Submit submits once, and a reopened report keeps its figures', async ({
  phone,
  manager,
  staff,
}) => {
  await oneShiftIn(manager, staff);
  await phone.open(manager, '/store-report');
  await screen.fill(FIGURES);
  phone.network.loseReply('POST /store-report/submit');
  await screen.button('Submit').click();
  await expect(screen.badge).toContainText('Submitted');
  await expect(screen.alert('No connection')).toBeHidden();
  await expect(screen.inputs).toHaveCount(0);

  await screen.button('Reopen').click();
  await screen.confirm('Reopen');
  await expect(screen.field('Labor')).toHaveValue('120.00');
  await screen.fill({ Labor: '100' });
  await screen.button('Submit').click();
  await expect(screen.badge).toContainText('Submitted');

  await phone.goTo(`/audit?date=${TODAY}`);
  await expect(screen.text(/^Alex Rivera/)).toHaveText([
    'Alex Rivera submitted the store report: Profit $420.00, Final $920.00',
    'Alex Rivera reopened the store report',
    'Alex Rivera submitted the store report: Profit $400.00, Final $900.00',
  ]);
  await expect(screen.text(/Labor went from \$120\.00 to \$100\.00/)).toBeVisible();
});

test('reopening a shift takes it out of a submitted store report, which says what changed', async ({
  phone,
  manager,
  staff,
}) => {
  await oneShiftIn(manager, staff);
  await submitStoreReport(manager, TODAY);
  await phone.open(manager, `/store-report?date=${TODAY}`);
  await expect(screen.row('Sam Okafor')).toContainText(/Submitted.*Payout \$0\.00.*Final \$800\.00/);
  await screen.row('Sam Okafor').click();
  await expect(screen.heading('Sam Okafor')).toBeVisible();
  await screen.button('Reopen').click();
  await screen.confirm('Reopen');
  await expect(screen.notice('Not submitted')).toBeVisible();

  await screen.button('Back').click();
  await expect(screen.row('Sam Okafor')).toContainText('Draft · not counted');
  await expect(screen.badge).toContainText('Submitted');
  await expect(screen.notice('Changed since submit')).toContainText(
    'Profit went from $600.00 to $0.00. Final went from $1,100.00 to $500.00.',
  );
});

test('every total opens into parts that add up to it, down to the single cashout', async ({
  phone,
  manager,
  staff,
}) => {
  const [one, two] = await manager.addMachines(2);
  const lee = await manager.hire('Lee Park');
  const dana = await staff.addCustomer();
  await staff.pay(dana, 4001);
  await lee.pay(dana, 1050, { type: 'bonus' });
  await staff.pay(dana, 2000, withoutProof);
  await manager.post(`/cashouts/${(await staff.pay(dana, 700)).id}/reverse`, { reason: 'Wrong customer' });
  await submitShift(staff, TODAY, [
    [one, [10001, 5000, 2000, 1000]],
    [two, [100, 0, 9000, 0]],
  ]);
  await submitShift(
    manager,
    TODAY,
    [
      [one, [20000, 0, 4002, 0]],
      [two, [100, 0, 9000, 0]],
    ],
    0,
  );
  await lee.put(`/days/${TODAY}/shift-report`, { readings: [{ machineId: one.id, in1Cents: 99900 }] });

  await phone.open(manager, `/store-report?date=${TODAY}`);
  await expect(screen.text('2 of 3 in')).toBeVisible();
  await screen.row('Machines IN').click();
  await expect(screen.netRow('Sam Okafor', ['$151.01', '$120.00', '$31.01'])).toBeVisible();
  await expect(screen.netRow('Alex Rivera', ['$201.00', '$130.02', '$70.98'])).toBeVisible();
  await expect(screen.netRow('All shifts', ['$352.01', '$250.02', '$101.99'])).toBeVisible();
  await expect(screen.row('Lee Park')).toContainText('Draft · not counted');

  await screen.button('By machine').click();
  await expect(screen.netRow('Machine 1', ['$350.01', '$70.02', '$279.99'])).toBeVisible();
  await expect(screen.netRow('Machine 2', ['$2.00', '$180.00', '−\u2060$178.00'])).toBeVisible();
  await expect(screen.netRow('All machines', ['$352.01', '$250.02', '$101.99'])).toBeVisible();

  await screen.button('Cashouts').click();
  const parts = {
    Normal: '$40.01',
    Bonus: '$10.50',
    'All completed': '$50.51',
    'Pending approval': '$20.00',
    'Rejected or reversed': '$7.00',
    'Sam Okafor': '$40.01',
  };
  for (const [label, amount] of Object.entries(parts)) await expect(screen.row(label)).toContainText(amount);
  await screen.row('Bonus').click();
  await expect(phone.page.getByRole('button', { name: /Dana Ruiz/ })).toHaveText([/\$10\.50/]);

  await phone.goTo(`/store-report/lock?date=${TODAY}`);
  // Machine 2 reads the same twice, which at $91 is chance.
  await screen.row('Also on this day').click();
  await expect(screen.heading('Worth a look')).toBeHidden();
  await expect(screen.row('Reversed: \\$7.00 to Dana Ruiz')).toContainText('“Wrong customer”');
});

test('the printouts are marked provisional or locked, and names stay text', async ({ phone, server }) => {
  const manager = await server.openStore({ storeName: 'Café <b>Ñandú</b>' });
  await oneShiftIn(manager, await manager.hire('<img src=x> O’Neil'));
  await submitStoreReport(manager, TODAY, { laborCents: 12000 });
  await phone.open(manager, `/store-report?date=${TODAY}`);

  const short = await screen.print('Short');
  await expect(short).toContainText('Café <b>Ñandú</b> Store Report, Mar 4, 2027 PROVISIONAL');
  await expect(short).toContainText(
    'Machines IN $1,000.00 Machines OUT −\u2060$400.00 Labor −\u2060$120.00 Bonus $0.00 Food + Supply $0.00 Profit $480.00 Bank Start $500.00 Final $980.00',
  );
  await expect(short).not.toContainText('Machine 1');

  await lockDay(manager, TODAY);
  server.clock.set(afternoonOf('2027-03-05'));
  await phone.restart();
  await expect(screen.badge).toContainText('Locked');
  const detailed = await screen.print('Detailed');
  await expect(detailed).toContainText(/LOCKED\s+Locked by Alex Rivera, Mar 4, 2027, 1:00\sPM/);
  await expect(detailed).toContainText('<img src=x> O’Neil');
  await expect(detailed).toContainText('Machine 1 $1,000.00$400.00$600.00');
  await expect(detailed.locator('img, h1 b')).toHaveCount(0);
});
