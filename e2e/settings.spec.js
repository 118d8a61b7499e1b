import { expect, test } from './fixtures/index.js';
import { HomeScreen } from './page-models/HomeScreen.js';

const answer = (phone, question, name) =>
  phone.page.getByRole('group', { name: question }).getByRole('button', { name, exact: true });

test('each answer shows what it does, and Save sends only those that were changed', async ({
  phone,
  manager,
}) => {
  await phone.open(manager, '/manage');
  await phone.page.getByRole('button', { name: /^Settings/ }).click();
  await expect(phone.text('A cashout at 12:30 AM on Saturday counts on Saturday.')).toBeVisible();
  await expect(phone.text('Does the machines’ cash go into that drawer?')).toBeHidden();
  await phone.text('Midnight').click();
  await phone.button('6 AM').click();
  await expect(phone.text(/^A cashout at 5:30 AM on Saturday counts on Friday/)).toBeVisible();
  await answer(phone, 'count their own drawer', 'Yes').click();
  await expect(answer(phone, 'go into that drawer', 'Yes')).toHaveAttribute('aria-pressed', 'true');
  await phone.fill({ 'More than': '5.555' });
  await phone.button('Save').click();
  await expect(phone.text(/two decimal places/)).toBeVisible();
  await phone.fill({ 'More than': '5,50' });
  await phone.button('Back').click();
  await phone.button('Stay').click();

  await manager.patch('/settings', { readsMeters: true });
  phone.network.loseReply('PATCH /settings');
  await phone.button('Save').click();
  await expect(phone.alert('No connection')).toBeVisible();
  await phone.button('Save').click();
  await expect(phone.text('Settings saved')).toBeVisible();
  const changes = { dayEndsAtHour: 6, countsDrawer: true, toleranceCents: 550 };
  expect(phone.network.sent('PATCH /settings').map((request) => request.postDataJSON())).toEqual([
    changes,
    changes,
  ]);
  expect(await manager.get('/settings')).toMatchObject({ ...changes, readsMeters: true });
  await expect(answer(phone, 'running totals', 'Yes')).toHaveAttribute('aria-pressed', 'true');

  await answer(phone, 'running totals', 'No').click();
  await phone.button('Back').click();
  await phone.button('Leave').click();
  await expect(phone.heading('Manage')).toBeVisible();
});

test('a new store’s Home lists what is left to do until that is done or dismissed', async ({
  phone,
  manager,
}) => {
  const home = new HomeScreen(phone.page);
  await phone.open(manager);
  await expect(home.text('0 of 4 done')).toBeVisible();
  await home.card('Say how the store works').click();
  await phone.button('Save').click();
  await expect(phone.text('Settings saved')).toBeVisible();
  await manager.addMachines(1);
  await phone.button('Back').click();
  await expect(home.text('2 of 4 done')).toBeVisible();
  await expect(home.card('(Add|Invite|Say) ')).toContainText(['Invite your staff', 'Add your customers']);

  await home.button('Hide this list').click();
  await expect(home.heading('Get the store ready')).toBeHidden();
  expect((await manager.get('/home')).setUp).toBeNull();
});
