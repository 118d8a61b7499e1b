import { expect, test } from './fixtures/index.js';
import { GuestScreens } from './page-models/GuestScreens.js';
import { ProfileScreen } from './page-models/ProfileScreen.js';

/** A 1600 × 900 PNG whose middle square is green and whose sides are red. */
const widePicture = async (page) => {
  const dataUri = await page.evaluate(() => {
    const canvas = Object.assign(document.createElement('canvas'), { width: 1600, height: 900 });
    const pen = canvas.getContext('2d');
    Object.assign(pen, { fillStyle: '#f00' }).fillRect(0, 0, 1600, 900);
    Object.assign(pen, { fillStyle: '#0f0' }).fillRect(350, 0, 900, 900);
    return canvas.toDataURL();
  });
  return Buffer.from(dataUri.split(',')[1], 'base64');
};

test('check 12, Profile: a changed phone number and photo persist after a restart', async ({
  phone,
  server,
  staff,
}) => {
  const profile = new ProfileScreen(phone.page);
  await phone.open(staff, '/profile');
  await expect(profile.text(staff.email)).toBeVisible();
  await profile.fill({ Phone: '555 867 5309', Address: '12 Elm Road' });
  await profile.button('Save').click();
  await expect(profile.text('Profile saved')).toBeVisible();
  await expect(profile.button('Save')).toBeHidden();
  await profile.openPhoto();
  await profile.chooseFromGallery(await widePicture(phone.page));
  await profile.button('Save photo').click();
  await expect(profile.photoOf('Sam Okafor')).toBeVisible();

  await server.restart();
  await phone.restart();
  await expect(profile.field('Phone')).toHaveValue('555 867 5309');
  await expect(profile.field('Address')).toHaveValue('12 Elm Road');
  expect(await profile.measurePhotoOf('Sam Okafor')).toEqual({ size: [512, 512], edge: [0, 1, 0] });
  expect((await staff.call('GET', '/me')).body.phone).toBe('555 867 5309');
});

test('a removed photo is gone from the profile and from the server', async ({ phone, staff }) => {
  const profile = new ProfileScreen(phone.page);
  await phone.open(staff, '/profile');
  await profile.openPhoto();
  await profile.chooseFromGallery(await widePicture(phone.page));
  await profile.button('Save photo').click();
  await profile.button('Change photo').click();
  const { photoUrl } = (await staff.call('GET', '/me')).body;

  phone.network.cut('DELETE /me/photo', { times: 1 });
  await profile.button('Remove photo').click();
  await expect(profile.alert('Photo not removed')).toBeVisible();
  await profile.button('Remove photo').click();
  await expect(profile.button('Remove photo')).toBeHidden();
  await profile.button('Back').click();
  await expect(profile.button('Add a photo')).toBeVisible();
  await expect(profile.photoOf('Sam Okafor')).toBeHidden();
  expect((await staff.call('GET', photoUrl.replace('/api/v1', ''))).status).toBe(404);
});

test('a bad number, a lost connection and a file that is no picture each say so and lose nothing', async ({
  phone,
  staff,
}) => {
  const profile = new ProfileScreen(phone.page);
  await phone.open(staff, '/profile');
  await profile.fill({ Phone: '555' });
  await profile.button('Save').click();
  await expect(profile.alert('A phone number has 7 to 15 digits')).toBeVisible();

  phone.network.cut('PATCH /me');
  await profile.fill({ Phone: '555 867 5309' });
  await profile.button('Save').click();
  await expect(profile.alert('Profile not saved')).toBeVisible();

  await profile.openPhoto();
  await profile.chooseFromGallery(Buffer.from('not a picture'));
  await profile.button('Save photo').click();
  await expect(profile.alert('This picture could not be read')).toBeVisible();
  await profile.button('Back').click();
  await expect(profile.field('Phone')).toHaveValue('555 867 5309');
});

test('a changed password is the one that signs in', async ({ phone, staff }) => {
  const profile = new ProfileScreen(phone.page);
  await phone.open(staff, '/profile');
  await profile.button('Change password').click();
  await profile.fill({ 'Current password': 'a wrong guess', 'New password': 'staple battery horse' });
  await profile.confirm('Change');
  await expect(profile.alert('This is not your current password')).toBeVisible();
  await profile.fill({ 'Current password': staff.password });
  await profile.confirm('Change');
  await expect(profile.text('Password changed')).toBeVisible();

  await profile.signOut();
  await new GuestScreens(phone.page).signIn({ email: staff.email, password: 'staple battery horse' });
  await expect(profile.heading('Maple Street')).toBeVisible();
});

test('data deletion is requested, dated and withdrawn', async ({ phone, manager, staff }) => {
  const profile = new ProfileScreen(phone.page);
  const requestCount = async () => (await manager.get('/home')).deletionRequestCount;
  await phone.open(staff, '/profile');
  await profile.button('Request data deletion').click();
  await profile.confirm('Request');
  await expect(profile.text(/erased on Thursday, March 25/)).toBeVisible();
  expect(await requestCount()).toBe(1);
  await profile.button('Withdraw the request').click();
  await expect(profile.button('Request data deletion')).toBeVisible();
  expect(await requestCount()).toBe(0);
});

test('an account with no store is told to ask a manager, and joins with a code', async ({
  phone,
  manager,
  staff,
}) => {
  const guest = new GuestScreens(phone.page);
  await manager.delete(`/staff/${staff.id}`);
  await phone.goTo('/');
  await guest.signIn(staff);
  await expect(phone.text('Ask your manager to add you')).toBeVisible();

  const { code } = await manager.post('/invites', { email: staff.email, role: 'staff' });
  await phone.button('Enter an invitation code').click();
  const other = await manager.post('/invites', { email: 'lee@example.com', role: 'manager' });
  await phone.fill({ 'Invitation code': other.code, 'Your password': staff.password });
  await phone.button('Join').click();
  await expect(phone.alert('This invitation is for lee@example.com')).toBeVisible();
  await phone.fill({ 'Invitation code': code });
  await phone.button('Join').click();
  await expect(phone.heading('Maple Street')).toBeVisible();
});
