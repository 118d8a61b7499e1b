import { expect, test } from './fixtures/index.js';
import { ManageScreens } from './page-models/ManageScreens.js';
import { ProfileScreen } from './page-models/ProfileScreen.js';

test('a shift report with no machines leads a manager to them, and tells staff who adds them', async ({
  phone,
  newPhone,
  manager,
  staff,
}) => {
  const WHO_ADDS = 'A manager adds the store’s machines under Manage.';
  const staffPhone = await newPhone();
  await staffPhone.open(staff, '/shift');
  await expect(staffPhone.text(WHO_ADDS)).toBeVisible();
  await expect(staffPhone.button('Add machines')).toBeHidden();

  const manage = new ManageScreens(phone.page);
  await phone.open(manager, '/shift');
  await expect(manage.text('No machines to read')).toBeVisible();
  await expect(manage.text(WHO_ADDS)).toBeHidden();
  await manage.button('Add machines').click();
  await expect(manage.text('No machines yet')).toBeVisible();
  await manage.addMachine('Corner');
  await expect(manage.machines).toHaveCount(1);
  await manage.button('Back').click();
  await expect(manage.field('Corner OUT 1')).toBeVisible();
});

test('machines are added singly or as a run, renamed, deactivated and reactivated', async ({
  phone,
  manager,
}) => {
  const manage = new ManageScreens(phone.page);
  const saved = async () =>
    (await manager.get('/machines')).items.map(({ label, active }) => [label, active]);
  await phone.open(manager, '/manage');
  await manage.row('Machines').click();
  await expect(manage.text('No machines yet')).toBeVisible();

  await manage.addRun('9', '11');
  await expect(manage.machines).toHaveCount(3);
  await manage.addMachine('machine 10');
  await expect(manage.alert('There is already a machine named machine 10')).toBeVisible();
  await manage.fill({ Name: 'Corner' });
  await manage.confirm('Add');

  await manage.editMachine('Machine 9', { name: 'Machine 2', active: false });
  await expect(manage.row('Machine 2')).toContainText('Inactive');
  expect(await saved()).toEqual([
    ['Corner', true],
    ['Machine 2', false],
    ['Machine 10', true],
    ['Machine 11', true],
  ]);

  await manage.editMachine('Machine 2', { active: true });
  await expect(manage.heading('4 active machines')).toBeVisible();
});

test('an invitation shows its code, works until it is revoked, and then does not', async ({
  phone,
  server,
  manager,
}) => {
  const manage = new ManageScreens(phone.page);
  await phone.open(manager, '/manage/staff');
  await manage.invite(' Lee@Example.com ', 'Manager');
  const code = await manage.invitationCode.textContent();
  const lookUp = () => server.call('POST', '/auth/lookup-invite', { body: { code } });
  expect((await lookUp()).body).toMatchObject({ email: 'lee@example.com', role: 'manager' });
  await manage.confirm('Done');

  await manage.button('Revoke the invitation for lee@example.com').click();
  await manage.confirm('Revoke');
  await expect(manage.text('lee@example.com')).toBeHidden();
  expect((await lookUp()).status).toBe(400);
});

test('staff are promoted, deactivated, reactivated and removed', async ({ phone, manager, staff }) => {
  const manage = new ManageScreens(phone.page);
  const saved = async () => (await manager.get('/staff')).items.find(({ id }) => id === staff.id);
  await phone.open(manager, '/manage/staff');
  await manage.row('Alex Rivera (you)').click();
  await expect(manage.text(/only manager/)).toBeVisible();
  await expect(manage.row('Deactivate')).toBeHidden();
  await manage.button('Back').click();

  await manage.row('Sam Okafor').click();
  await manage.act('Make manager');
  await manage.act('Deactivate');
  expect(await saved()).toMatchObject({ role: 'manager', active: false });
  await manage.act('Reactivate');
  expect(await saved()).toMatchObject({ active: true });
  await manage.act('Remove');
  await expect(manage.heading('Staff')).toBeVisible();
  await expect(manage.row('Sam Okafor')).toBeHidden();
  expect(await saved()).toBeUndefined();
});

test('a manager who steps down lands on a staff member’s Home', async ({ phone, manager }) => {
  const manage = new ManageScreens(phone.page);
  await manager.hire('Lee Park', 'manager');
  await phone.open(manager, `/manage/staff/${manager.id}`);
  await manage.act('Make staff');
  await expect(manage.heading('Maple Street')).toBeVisible();
  await expect(manage.button('Manage')).toBeHidden();
});

test('a deletion request is carried out, and the records stay without the name', async ({
  phone,
  manager,
  staff,
}) => {
  const manage = new ManageScreens(phone.page);
  await staff.pay(await staff.addCustomer(), 4000);
  await staff.call('POST', '/me/deletion-request');
  await phone.open(manager);
  await manage.row('1 deletion request').click();
  await expect(manage.row('Sam Okafor')).toContainText('Mar 25');
  await manage.row('Sam Okafor').click();
  await expect(manage.row('Remove')).toBeHidden();
  await manage.act('Erase');
  await expect(manage.text('Former staff 1')).toBeVisible();
  expect((await manager.get('/cashouts')).items).toMatchObject([
    { amountCents: 4000, staffName: 'Former staff 1' },
  ]);
});

test('a store is added once though its reply is lost, and switching leaves the old form behind', async ({
  phone,
  manager,
}) => {
  const manage = new ManageScreens(phone.page);
  const profile = new ProfileScreen(phone.page);
  await phone.open(manager, '/manage/stores');
  await manage.button('Add a store').click();
  await manage.fill({ 'Store name': 'Harbour Road' });
  await manage.chooseTimezone('auckland', 'Pacific/Auckland');
  phone.network.loseReply('POST /stores');
  await manage.button('Add store').click();
  await expect(manage.alert('No connection')).toBeVisible();
  await manage.button('Add store').click();

  await expect(manage.heading('Harbour Road')).toBeVisible();
  await expect(manage.text('Friday, March 5')).toBeVisible();
  expect((await manager.call('GET', '/me')).body.stores).toHaveLength(2);

  await manage.tab('Profile').click();
  await profile.fill({ Address: 'Half typed' });
  await profile.switchStore('Maple Street');
  await expect(manage.heading('Maple Street')).toBeVisible();
  await manage.tab('Profile').click();
  await expect(profile.field('Address')).toHaveValue('');
});

test('a renamed store has its new name at once, and after a restart', async ({ phone, manager }) => {
  const manage = new ManageScreens(phone.page);
  await phone.open(manager, '/manage/stores');
  await manage.button('Rename this store').click();
  await manage.fill({ 'Store name': 'Maple Avenue' });
  await manage.confirm('Save');
  await expect(manage.dialog).toBeHidden();
  await manage.button('Back').click();
  await expect(manage.heading('Maple Avenue')).toBeVisible();
  await phone.restart();
  await expect(manage.heading('Maple Avenue')).toBeVisible();
});
