import { MINUTE_MS } from '#core/dates';
import { expect, test } from './fixtures/index.js';
import { GuestScreens } from './page-models/GuestScreens.js';

const PAID = '$1,240.00';
const PAST_TOKEN_LIFE_MS = 16 * MINUTE_MS;

/** Opens Home with a total that only this store's data can show, and waits until the phone has saved it. */
const openHome = async (phone, member) => {
  await member.pay(await member.addCustomer(), 124000);
  await phone.open(member);
  await expect(phone.text(PAID).first()).toBeVisible();
  await expect.poll(async () => (await phone.storage())['query-cache']).toContain('124000');
};

// Coming back to the app makes it ask for the user and for the open screen's data at once.
const bringForward = (page) => page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));

test('an expired session returns to Sign-in with a word why', async ({ phone, staff }) => {
  const guest = new GuestScreens(phone.page);
  await openHome(phone, staff);
  await phone.expireSession();
  await bringForward(phone.page);
  await expect(guest.text('Your session has ended. Sign in again')).toBeVisible();
  await guest.signIn(staff);
  await expect(phone.text(PAID).first()).toBeVisible();
});

test('a deactivated user is signed out at the next request', async ({ phone, manager, staff }) => {
  await openHome(phone, staff);
  await manager.patch(`/staff/${staff.id}`, { active: false });
  await bringForward(phone.page);
  await expect(phone.text('Your account is deactivated. Ask your manager')).toBeVisible();
  await expect.poll(() => phone.storage()).toEqual({});
});

test("signing out ends the session and clears the store's data from the phone", async ({
  phone,
  server,
  staff,
}) => {
  await openHome(phone, staff);
  const { refreshToken } = JSON.parse((await phone.storage())['session-tokens']);
  await phone.tab('Profile').click();
  await phone.button('Sign out').click();
  await phone.dialog.getByRole('button', { name: 'Sign out' }).click();
  await expect(phone.heading('Sign in')).toBeVisible();
  await expect.poll(() => phone.storage()).toEqual({});
  expect((await server.call('POST', '/auth/refresh', { body: { refreshToken } })).status).toBe(401);
});

test('parallel 401s share one refresh', async ({ phone, server, staff }) => {
  await openHome(phone, staff);
  await staff.pay(await staff.addCustomer('Lee Chen', '555 201 9000'), 1000);
  server.clock.advance(PAST_TOKEN_LIFE_MS);
  await phone.restart();
  await expect(phone.text('$1,250.00').first()).toBeVisible();
  const replies = await Promise.all(phone.network.sent().map((request) => request.response()));
  expect(replies.filter((reply) => reply?.status() === 401).length).toBeGreaterThan(1);
  expect(phone.network.sent('/auth/refresh')).toHaveLength(1);
});

test('a refresh whose reply is lost signs nobody out', async ({ phone, server, staff }) => {
  await openHome(phone, staff);
  await staff.pay(await staff.addCustomer('Lee Chen', '555 201 9000'), 1000);
  server.clock.advance(PAST_TOKEN_LIFE_MS);
  phone.network.loseReply('/auth/refresh');
  await phone.restart();
  await expect(phone.text('$1,250.00').first()).toBeVisible();
  expect(phone.network.sent('/auth/refresh')).toHaveLength(2);
});

test('two tabs share one refresh, and one sign-out', async ({ phone, server, staff }) => {
  await openHome(phone, staff);
  const otherTab = new GuestScreens(await phone.page.context().newPage());
  await otherTab.page.goto(server.url);
  await expect(otherTab.text(PAID).first()).toBeVisible();

  await staff.pay(await staff.addCustomer('Lee Chen', '555 201 9000'), 1000);
  server.clock.advance(PAST_TOKEN_LIFE_MS);
  const refresh = phone.network.holdReply('/auth/refresh');
  const bothRefused = [phone.page, otherTab.page].map((page) =>
    page.waitForResponse((reply) => reply.status() === 401),
  );
  await Promise.all([...bothRefused, bringForward(phone.page), bringForward(otherTab.page)]);
  refresh.release();
  for (const tab of [phone, otherTab]) await expect(tab.text('$1,250.00').first()).toBeVisible();
  expect(phone.network.sent('/auth/refresh')).toHaveLength(1);

  await phone.expireSession();
  await bringForward(phone.page);
  await expect(otherTab.signInHeading).toBeVisible();
});

test('the app starts without its server, and catches up by itself', async ({ phone, staff }) => {
  await openHome(phone, staff);
  await staff.pay(await staff.addCustomer('Lee Chen', '555 201 9000'), 1000);
  phone.network.cut();
  await phone.restart();
  await expect(phone.text('Offline')).toBeVisible();
  await expect(phone.text(PAID).first()).toBeVisible();
  await phone.network.restore();
  await expect(phone.text('$1,250.00').first()).toBeVisible();
});

test('someone deactivated in one of their stores loses its data and keeps the other', async ({
  phone,
  server,
  manager,
  staff,
}) => {
  const oak = await server.openStore({ storeName: 'Oak Avenue' });
  const { code } = await oak.post('/invites', { email: staff.email, role: 'staff' });
  await server.call('POST', '/auth/accept-invite', { body: { code, password: staff.password } });
  await openHome(phone, staff);

  await manager.patch(`/staff/${staff.id}`, { active: false });
  await bringForward(phone.page);
  await expect(phone.text('You no longer have access to Maple Street')).toBeVisible();
  await expect(phone.heading('Oak Avenue')).toBeVisible();
  await expect.poll(async () => JSON.stringify(await phone.storage())).not.toContain(staff.storeId);
});

test('a screen that crashes offers a way back, without the reply that crashed it', async ({
  phone,
  staff,
}) => {
  const customer = await staff.addCustomer();
  const items = [{ ...customer, name: { not: 'text' } }];
  const nonsense = phone.network.refuse('GET /customers', 200, { items, nextCursor: null });
  await phone.open(staff, '/customers');
  await expect(phone.alert('This screen stopped working')).toBeVisible();
  nonsense.stop();
  await phone.button('Back to Home').click();
  await expect(phone.text('Thursday, March 4')).toBeVisible();
  await phone.tab('Customers').click();
  await expect(phone.text('Dana Ruiz')).toBeVisible();
});
