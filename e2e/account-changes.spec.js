import { MINUTE_MS } from '#core/dates';
import { insertReview } from '#server/features/staff/queries.js';
import { expect, test } from './fixtures/index.js';
import { ManageScreens } from './page-models/ManageScreens.js';
import { ProfileScreen } from './page-models/ProfileScreen.js';

test("a promotion and the store's new name reach an open app", async ({ phone, manager, staff }) => {
  await phone.page.clock.install();
  await phone.open(staff);
  await expect(phone.text('Thursday, March 4')).toBeVisible();
  await phone.tab('Customers').click();
  await manager.patch(`/staff/${staff.id}`, { role: 'manager' });
  await phone.tab('Home').click();
  await expect(phone.button('Manage')).toBeVisible();

  await phone.tab('Customers').click();
  await manager.put('/name', { name: 'Maple Avenue' });
  await phone.page.clock.fastForward(MINUTE_MS);
  await expect(phone.text('Maple Avenue')).toBeVisible();
});

test('a manager corrects a mistyped name, their own too', async ({ phone, manager }) => {
  const manage = new ManageScreens(phone.page);
  await phone.open(manager, `/manage/staff/${manager.id}`);
  await manage.button('Correct name').click();
  await manage.fill({ Name: 'Alexa Rivera' });
  await manage.confirm('Save');
  await expect(manage.text('Alexa Rivera')).toBeVisible();
  await phone.goTo('/audit');
  await expect(phone.text('Alexa Rivera corrected their own name')).toBeVisible();
});

test('Add store, corrected after a lost reply, adds the corrected store once', async ({ phone, manager }) => {
  const manage = new ManageScreens(phone.page);
  await phone.open(manager, '/manage/stores/new');
  await manage.fill({ 'Store name': 'maple street' });
  await manage.button('Add store').click();
  await expect(manage.alert('You already have a store with this name')).toBeVisible();
  await manage.fill({ 'Store name': 'Harbor' });
  phone.network.loseReply('POST /stores');
  await manage.button('Add store').click();
  await expect(manage.alert('No connection')).toBeVisible();

  await manage.fill({ 'Store name': 'Harbour Road' });
  await manage.chooseTimezone('auckland', 'Pacific/Auckland');
  await manage.button('Add store').click();
  await expect(manage.heading('Harbour Road')).toBeVisible();
  expect((await manager.call('GET', '/me')).body.stores).toMatchObject([
    { name: 'Maple Street' },
    { name: 'Harbour Road', timezone: 'Pacific/Auckland' },
  ]);
});

test('a transparent photo is saved on white', async ({ phone, staff }) => {
  const profile = new ProfileScreen(phone.page);
  await phone.open(staff, '/profile');
  await profile.openPhoto();
  const emptyCanvas = await phone.page.evaluate(() => document.createElement('canvas').toDataURL());
  await profile.chooseFromGallery(Buffer.from(emptyCanvas.split(',')[1], 'base64'));
  await profile.button('Save photo').click();
  await expect(profile.button('Change photo')).toBeVisible();
  expect(await profile.measurePhotoOf('Sam Okafor')).toEqual({ size: [512, 512], edge: [1, 1, 1] });
});

test('an only manager who asks for deletion is told to hand over, not to carry it out', async ({
  phone,
  manager,
}) => {
  await manager.call('POST', '/me/deletion-request');
  await phone.open(manager);
  await expect(phone.text('Thursday, March 4')).toBeVisible();
  await expect(phone.text(/deletion request/)).toBeHidden();
  await phone.tab('Profile').click();
  await expect(phone.text(/You are the only manager of Maple Street/)).toBeVisible();
});

test('Home asks for a staff review until a manager confirms the list', async ({ phone, server, manager }) => {
  const manage = new ManageScreens(phone.page);
  await insertReview({ db: server.db, storeId: manager.storeId });
  await phone.open(manager);
  await manage.row('Go through the staff list').click();
  await manage.button('I have checked the list').click();
  await expect(manage.text('This list comes from a backup')).toBeHidden();
  await manage.button('Back').click();
  await expect(manage.heading('Maple Street')).toBeVisible();
  await expect(manage.row('Go through the staff list')).toBeHidden();
});
