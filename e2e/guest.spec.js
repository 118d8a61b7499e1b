import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import AxeBuilder from '@axe-core/playwright';
import { issueResetCode } from '#server/features/accounts/recovery.js';
import { issueSetupCode } from '#server/features/accounts/setup.js';
import { outboxOf } from '#server/mail/outbox.js';
import { expect, test } from './fixtures/index.js';
import { GuestScreens } from './page-models/GuestScreens.js';

const ALEX = { displayName: 'Alex Rivera', email: 'alex@example.com', password: 'a long password' };
const SAM = { displayName: 'Sam Okafor', email: 'sam@example.com', password: 'another password' };

const mailedResetCode = ({ dataDir }) => {
  const outbox = outboxOf(dataDir);
  const letters = readdirSync(outbox).map((name) => readFileSync(join(outbox, name), 'utf8'));
  return letters.join().match(/reset code is:\n(.+)/)[1];
};

const expectAccessible = async (page) => {
  const { violations } = await new AxeBuilder({ page }).withTags(['wcag2a', 'wcag2aa']).analyze();
  expect(violations).toEqual([]);
};

test('set-up names what is missing, takes the phone’s timezone, and works once', async ({
  phone,
  newPhone,
  server,
}) => {
  const setupLink = `/setup?code=${await issueSetupCode(server.app.context)}`;
  const alex = new GuestScreens(phone.page);
  await phone.goTo(setupLink);
  await alex.setUp({ ...ALEX, storeName: '', password: 'short' });
  await expect(alex.text('Enter a name')).toBeVisible();
  await expect(alex.text('Use at least 8 characters')).toBeVisible();
  await expect(alex.field('Store name')).toBeFocused();
  await expectAccessible(phone.page);
  await alex.setUp({ ...ALEX, storeName: 'Maple Street' });
  await expect(alex.heading('Maple Street')).toBeVisible();

  const { user } = (await server.call('POST', '/auth/sign-in', { body: ALEX })).body;
  expect(user.stores).toMatchObject([{ name: 'Maple Street', timezone: 'Asia/Tokyo', role: 'manager' }]);

  const second = await newPhone();
  const sam = new GuestScreens(second.page);
  await second.goTo(setupLink);
  await expect(sam.alert('already')).toBeVisible();
  await expect(sam.field('Store name')).toBeHidden();
  await sam.button('Go to sign in').click();
  await expect(sam.signInHeading).toBeVisible();
});

test('a wrong set-up code is refused in sight on a small phone, and a pasted link mends it', async ({
  phone,
  server,
}) => {
  const alex = new GuestScreens(phone.page);
  await phone.page.setViewportSize({ width: 320, height: 480 });
  await phone.goTo('/setup?code=WRONG');
  await alex.setUp({ ...ALEX, storeName: 'Maple Street' });
  await expect(alex.alert('This is not the set-up code')).toBeInViewport({ ratio: 1 });
  await alex.fill({ 'Set-up code': `${server.url}/setup?code=${await issueSetupCode(server.app.context)}` });
  await alex.button('Create store').click();
  await expect(alex.heading('Maple Street')).toBeVisible();
});

test('a used invitation link says so, and a code works however it is typed', async ({ phone, manager }) => {
  const { code } = await manager.post('/invites', { email: SAM.email, role: 'manager' });
  const guest = new GuestScreens(phone.page);
  await phone.goTo('/invite?code=0000000000000000');
  await expect(guest.alert('This invitation is not valid')).toBeVisible();
  await guest.enterInvitationCode(` ${code.toLowerCase().replace(/(.{4})/g, '$1 ')}`);
  await expect(guest.field('E-mail')).toHaveValue(SAM.email);
  await guest.join(SAM);
  await expect(guest.button('Manage')).toBeVisible();
});

test('someone with an account joins a second store with its password', async ({ phone, server, staff }) => {
  const oak = await server.openStore({ storeName: 'Oak Avenue' });
  const { code } = await oak.post('/invites', { email: staff.email, role: 'staff' });
  const screens = new GuestScreens(phone.page);
  await phone.goTo(`/invite?code=${code}`);
  await screens.join({ password: 'not the password' });
  await expect(screens.text('This e-mail already has an account. Enter its password')).toBeVisible();
  await screens.join({ password: staff.password });
  await expect(screens.heading('Oak Avenue')).toBeVisible();
});

test('sign-in names what went wrong, keeps what was typed, and then opens the waiting link', async ({
  phone,
  staff,
}) => {
  const guest = new GuestScreens(phone.page);
  await phone.goTo('/profile');
  await guest.signIn({ email: staff.email, password: 'not the password' });
  await expect(guest.alert('Wrong e-mail or password')).toBeVisible();
  await expectAccessible(phone.page);

  phone.network.cut('/auth/sign-in', { times: 1 });
  await guest.signIn({ email: ` ${staff.email.toUpperCase()} `, password: staff.password });
  await expect(guest.alert('No connection')).toBeVisible();
  await guest.field('Password').press('Enter');
  await expect(guest.heading('Profile')).toBeVisible();
});

test('a forgotten password is replaced with the mailed code', async ({ phone, server, staff }) => {
  const guest = new GuestScreens(phone.page);
  await phone.goTo('/');
  // The letter still goes to the outbox, where the test can read it.
  server.app.context.mailer.sendsMail = true;
  await guest.fill({ 'E-mail': staff.email });
  await guest.button('Forgot password?').click();
  await expect(guest.button('Send code')).toBeVisible();
  await expect(guest.field('E-mail')).toHaveValue(staff.email);
  await guest.button('Send code').click();
  await expect(guest.text(/a code is on its way/)).toBeVisible();
  await guest.resetPassword({ code: 'WRONG', password: 'a new password' });
  await expect(guest.text('This code is not valid, or has expired. Ask for a new one')).toBeVisible();

  await server.app.context.mailer.drain();
  await guest.resetPassword({ code: mailedResetCode(server), password: 'a new password' });
  await guest.button('Go to sign in').click();
  await guest.signIn(staff);
  await expect(guest.alert('Wrong e-mail or password')).toBeVisible();
  await guest.signIn({ email: staff.email, password: 'a new password' });
  await expect(guest.heading('Maple Street')).toBeVisible();
});

test('a reset link also works on a phone that is still signed in', async ({ phone, server, staff }) => {
  const screens = new GuestScreens(phone.page);
  await phone.open(staff, `/reset-password?code=${await issueResetCode(server.app.context, staff.email)}`);
  await screens.resetPassword({ password: 'a new password' });
  await screens.button('Go to sign in').click();
  await screens.signIn({ email: staff.email, password: 'a new password' });
  await expect(screens.heading('Maple Street')).toBeVisible();
});
