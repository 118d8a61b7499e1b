import { expect, test } from './fixtures/index.js';
import { scanLink } from './fixtures/pictures.js';
import { GuestScreens } from './page-models/GuestScreens.js';
import { ManageScreens } from './page-models/ManageScreens.js';

test('someone points their camera at an invitation, chooses a password and is in', async ({
  phone,
  newPhone,
  server,
  manager,
}) => {
  const manage = new ManageScreens(phone.page);
  await phone.open(manager, '/manage/staff');
  await manage.invite('lee@example.com');
  const lees = await newPhone();
  await scanLink(lees, phone, server);
  await new GuestScreens(lees.page).join({ displayName: 'Lee Park', password: 'a long password' });
  await expect(lees.heading('Maple Street')).toBeVisible();

  await manage.confirm('Done');
  await expect(manage.row('Lee Park')).toBeVisible();
  await expect(manage.row('Revoke')).toBeHidden();
});

test("a forgotten password is replaced from the manager's screen, and Profile says so", async ({
  phone,
  newPhone,
  server,
  manager,
  staff,
}) => {
  const sams = await newPhone();
  const sam = new GuestScreens(sams.page);
  await sams.goTo('/');
  await sam.button('Forgot password?').click();
  await expect(sam.heading('Forgot password')).toBeVisible();
  await expect(sam.text('Ask your manager for a reset code')).toBeVisible();
  await expect(sam.button('Send code')).toBeHidden();
  await sam.button('Enter the code').click();
  await expect(sam.field('Reset code')).toBeVisible();

  const manage = new ManageScreens(phone.page);
  await phone.open(manager, `/manage/staff/${staff.id}`);
  await manage.row('Reset password').click();
  phone.network.loseReply('/reset-code');
  await manage.confirm('Show code');
  await expect(manage.alert('No connection')).toBeVisible();
  await manage.confirm('Show code');
  await scanLink(sams, phone, server);
  await sam.resetPassword({ password: 'a new password' });
  await sam.button('Go to sign in').click();
  await sam.signIn({ email: staff.email, password: 'a new password' });
  await sam.tab('Profile').click();
  await expect(
    sam.text(/Alex Rivera issued a password reset code for you on Thursday, March 4/),
  ).toBeVisible();
});

test('inviting someone who belongs to the store offers what was meant', async ({ phone, manager, staff }) => {
  const manage = new ManageScreens(phone.page);
  const saved = async () => (await manager.get('/staff')).items.find(({ id }) => id === staff.id);
  await phone.open(manager, '/manage/staff');
  await manage.invite(staff.email, 'Staff');
  await expect(manage.heading('Already in this store')).toBeVisible();
  await manage.confirm('Close');

  await manage.invite(staff.email, 'Manager');
  await manage.confirm('Make manager');
  await expect.poll(saved).toMatchObject({ role: 'manager', active: true });

  await manager.patch(`/staff/${staff.id}`, { active: false });
  await manage.invite(staff.email, 'Staff');
  await manage.confirm('Reactivate');
  await expect.poll(saved).toMatchObject({ role: 'staff', active: true });
  expect((await manager.get('/invites')).items).toEqual([]);
});

test('deactivating a manager says that their invitations stop working', async ({ phone, manager }) => {
  const manage = new ManageScreens(phone.page);
  const deputy = await manager.hire('Dee Puty', 'manager');
  for (const email of ['a@example.com', 'b@example.com'])
    await deputy.post('/invites', { email, role: 'staff' });
  await phone.open(manager, `/manage/staff/${deputy.id}`);
  await manage.row('Deactivate').click();
  await expect(manage.dialog).toContainText('The 2 invitations that they sent stop working');
});
