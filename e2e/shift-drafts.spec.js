import { readingOf } from '#server/testing/client.js';
import { expect, test } from './fixtures/index.js';
import { keptForOffline, lockDay, OWN_REPORT } from './fixtures/shifts.js';
import { ShiftReportScreen } from './page-models/ShiftReportScreen.js';

const openReport = async (phone, member) => {
  await phone.open(member, '/shift');
  const shift = new ShiftReportScreen(phone.page);
  await expect(shift.field('Start')).toBeEditable();
  return shift;
};

const signIn = async (phone, { email, password }) => {
  await phone.fill({ 'E-mail': email, Password: password });
  await phone.button('Sign in').click();
};

test('figures outlive going offline and a restart, and sync from another screen', async ({
  phone,
  manager,
  staff,
}) => {
  const [machine] = await manager.addMachines(2);
  const shift = await openReport(phone, staff);
  await keptForOffline(phone);

  phone.network.cut();
  await shift.fill({ Start: '200' });
  await shift.fillMachine('Machine 1', ['100', '50', '20', '10']);
  await shift.button('Save draft').click();
  await expect(shift.text('Not synced: No connection')).toBeVisible();
  await shift.field('Machine 2 IN 1').pressSequentially('12.');
  await phone.restart();

  await expect(shift.field('Machine 2 IN 1')).toHaveValue('12.');
  await expect(shift.final).toHaveText('Final $332.00');
  await expect(shift.badge).toContainText('On this phone');
  await phone.tab('Home').click();
  await expect(phone.text('1 of 2 machines read')).toBeVisible();
  await expect(phone.text('Draft · on this phone')).toBeVisible();

  await phone.network.goOffline();
  await phone.network.restore();
  await expect(phone.text('Draft · synced')).toBeVisible();
  const { startCents, readings } = await staff.get(OWN_REPORT);
  expect(startCents).toBe(20000);
  expect(readings).toMatchObject([
    readingOf(machine, [10000, 5000, 2000, 1000]),
    { in1Cents: 1200, in2Cents: null },
  ]);
});

test('a draft outlives an expired session, and the next user never sees it', async ({
  phone,
  manager,
  staff,
}) => {
  await manager.addMachines(1);
  const shift = await openReport(phone, staff);

  await phone.expireSession();
  await shift.fill({ Start: '777' });
  await signIn(phone, manager);
  await phone.tab('Shift').click();
  await expect(shift.badge).toContainText('Not started');
  await expect(shift.field('Start')).toHaveValue('');

  await phone.expireSession();
  await shift.button('Save draft').click();
  await signIn(phone, staff);
  await expect(phone.text('Draft · synced')).toBeVisible();
  expect((await staff.get(OWN_REPORT)).startCents).toBe(77700);
  expect((await manager.get(OWN_REPORT)).startCents).toBe(null);
});

test('two phones merge field by field, and only a field changed on both asks', async ({
  phone,
  newPhone,
  manager,
  staff,
}) => {
  await manager.addMachines(1);
  const first = await openReport(phone, staff);
  const second = await openReport(await newPhone(), staff);

  await phone.network.goOffline();
  await first.fill({ Start: '200', Bonus: '5', Extra: '15', 'Machine 1 IN 1': '100' });
  await second.fill({ Start: '250', Bonus: '6', Extra: '15.00', 'Machine 1 IN 2': '50' });
  await second.button('Save draft').click();
  await expect(second.badge).toContainText('Synced');
  await phone.network.restore();

  await expect(first.dialog.getByRole('radiogroup')).toHaveCount(2);
  await first.keep('Start', 'This phone: $200.00');
  await first.keep('Bonus', 'Other phone: $6.00');
  await first.dialogButton('Keep chosen').click();
  await expect(first.badge).toContainText('Synced');
  await expect(first.final).toHaveText('Final $359.00');
  await second.button('Save draft').click();
  await expect(second.field('Start')).toHaveValue('200.00');
  await expect(second.final).toHaveText('Final $359.00');
});

test('two browser tabs that type offline keep each other’s figures', async ({ phone, page, staff }) => {
  const first = await openReport(phone, staff);
  const second = new ShiftReportScreen(await page.context().newPage());
  await second.page.goto(page.url());
  await expect(second.field('Start')).toBeEditable();
  await keptForOffline(phone);

  phone.network.cut();
  await first.fill({ Start: '200', Extra: '10' });
  await expect(second.field('Extra')).toHaveValue(/^10/);
  await second.fill({ Bonus: '5', Extra: '15' });
  await expect(first.final).toHaveText('Final $210.00');
  await second.page.close();
  await phone.restart();
  await expect(first.final).toHaveText('Final $210.00');

  await phone.network.restore();
  await expect(first.badge).toContainText('Synced');
  expect(await staff.get(OWN_REPORT)).toMatchObject({ startCents: 20000, bonusCents: 500, extraCents: 1500 });
});

test('lost replies cause no conflict and no second report', async ({ phone, staff }) => {
  const shift = await openReport(phone, staff);
  phone.network.cut('/health');

  const lost = phone.network.loseReply('PUT /shift-report');
  await shift.fill({ Start: '20' });
  await lost.reached;
  await shift.fill({ Start: '200' });
  await expect(shift.badge).toContainText('Synced');

  phone.network.loseReply('POST /submit');
  await shift.submit();
  await expect(shift.text('Submitted 1:00 PM')).toBeVisible();
  await expect(shift.dialog).toBeHidden();
  expect(await staff.get(OWN_REPORT)).toMatchObject({ status: 'submitted', startCents: 20000 });
});

test('a machine added or deactivated meanwhile costs no figure', async ({ phone, manager, staff }) => {
  const [kept, halfRead, unread] = await manager.addMachines(3);
  const shift = await openReport(phone, staff);

  await phone.network.goOffline();
  await shift.fill({ Start: '0' });
  await shift.fillMachine('Machine 1', ['100', '50', '20', '10']);
  await shift.fillMachine('Machine 2', ['7']);
  for (const { id } of [kept, halfRead, unread]) await manager.patch(`/machines/${id}`, { active: false });
  const added = await manager.post('/machines', { label: 'Machine 10' });
  await phone.network.restore();

  await expect(shift.machine('Machine 1')).toContainText('Deactivated');
  await expect(shift.machine('Machine 3')).toBeHidden();
  await shift.button('Submit').click();
  await expect(shift.alert('2 machines need a reading')).toBeVisible();
  await shift.button('Clear Machine 2').click();
  await shift.fillMachine('Machine 10', ['1', '2', '3', '4']);
  await expect(shift.badge).toContainText('Synced');

  await test.step('even while Submit is being confirmed', async () => {
    const refresh = phone.network.holdReply('GET /shift-report');
    await shift.button('Submit').click();
    await expect(shift.dialog).toContainText('Final$116.00');
    await refresh.reached;
    refresh.release();
    const late = await manager.post('/machines', { label: 'Machine 11' });
    await shift.dialogButton('Submit').click();
    await expect(shift.machine('Machine 11')).toContainText('Reading missing');
    await shift.button('No activity on Machine 11').click();
    await shift.submit();
    await expect(shift.badge).toContainText('Submitted');
    expect((await staff.get(OWN_REPORT)).readings).toMatchObject([
      readingOf(kept, [10000, 5000, 2000, 1000]),
      readingOf(added, [100, 200, 300, 400]),
      readingOf(late, [0, 0, 0, 0]),
    ]);
  });
});

test('a lock that arrives before the sync refuses the draft and leaves it readable', async ({
  phone,
  manager,
  staff,
}) => {
  await manager.addMachines(1);
  const shift = await openReport(phone, staff);

  await phone.network.goOffline();
  await shift.fill({ Start: '200', 'Machine 1 IN 1': '100', 'Machine 1 IN 2': '5.555' });
  await phone.tab('Home').click();
  await lockDay(manager);
  await phone.network.restore();
  await expect(phone.text('Not accepted')).toBeVisible();

  await phone.restart();
  await phone.text('My shift report').click();
  await expect(shift.alert('Not accepted: This day is locked')).toBeVisible();
  await expect(shift.refusedLines).toHaveText([
    'Start$200.00',
    'Machine 1 IN 1$100.00',
    'Machine 1 IN 2“5.555”',
  ]);
  await expect(shift.field('Start')).toHaveValue('');
  await expect(shift.final).toHaveText('Final $0.00');

  await shift.button('Discard').click();
  await shift.dialogButton('Discard').click();
  await expect(shift.refusedLines).toHaveCount(0);
});

test('a phone that cannot store the draft says so until the server has it', async ({ phone, staff }) => {
  const shift = await openReport(phone, staff);
  await phone.network.goOffline();
  await phone.page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new DOMException('The disk is full', 'QuotaExceededError');
    };
  });

  await shift.fill({ Start: '200' });
  await expect(shift.alert('This phone could not save your draft')).toBeVisible();
  await expect(shift.badge).toContainText('Not saved');
  await phone.network.restore();
  await expect(shift.badge).toContainText('Synced');
  await expect(shift.alert('This phone could not save your draft')).toBeHidden();
});
