import { bringIn } from '#server/testing/accounts.js';
import { TODAY, YESTERDAY } from './fixtures/days.js';
import { expect, test } from './fixtures/index.js';
import { GuestScreens } from './page-models/GuestScreens.js';
import { ProfileScreen } from './page-models/ProfileScreen.js';

const draftDates = async (phone) =>
  Object.keys(await phone.storage())
    .filter((key) => key.includes('|draft|'))
    .map((key) => key.split('|').at(-1))
    .sort();

/** Leaves today's draft synced, and yesterday's on the phone only. */
const typeTwoDrafts = async (phone, staff) => {
  phone.network.cut(`PUT /days/${YESTERDAY}/shift-report`);
  await phone.open(staff, `/shift?date=${YESTERDAY}`);
  await phone.fill({ Start: '111' });
  await expect.poll(() => draftDates(phone)).toEqual([YESTERDAY]);
  await phone.goTo(`/shift?date=${TODAY}`);
  await phone.fill({ Start: '222' });
  await expect(phone.text('Synced')).toBeVisible();
  expect(await draftDates(phone)).toEqual([YESTERDAY, TODAY]);
};

test('signing out removes synced drafts, which come back from the server', async ({ phone, staff }) => {
  await typeTwoDrafts(phone, staff);
  await phone.tab('Profile').click();
  await new ProfileScreen(phone.page).signOut();
  await expect.poll(() => draftDates(phone)).toEqual([YESTERDAY]);

  await new GuestScreens(phone.page).signIn(staff);
  await expect(phone.heading('Maple Street')).toBeVisible();
  await phone.goTo(`/shift?date=${TODAY}`);
  await expect(phone.field('Start')).toHaveValue(/^222/);
});

for (const hasOtherStore of [false, true]) {
  test(`deactivation in ${hasOtherStore ? 'one of two stores' : 'the only store'} removes its synced drafts`, async ({
    phone,
    server,
    manager,
    staff,
  }) => {
    if (hasOtherStore) await bringIn(server, await server.openStore({ storeName: 'Oak Avenue' }), staff);
    await typeTwoDrafts(phone, staff);
    await manager.patch(`/staff/${staff.id}`, { active: false });
    await phone.restart();
    await expect.poll(() => draftDates(phone)).toEqual([YESTERDAY]);
    await expect.poll(async () => JSON.stringify(await phone.storage())).not.toMatch(/\b22200\b/);
  });
}

test('so does an erasure that follows before the phone has heard of the deactivation', async ({
  phone,
  manager,
  staff,
}) => {
  await typeTwoDrafts(phone, staff);
  const outage = phone.network.cut();
  await manager.patch(`/staff/${staff.id}`, { active: false });
  await manager.post(`/staff/${staff.id}/erase`);
  outage.stop();
  await phone.restart();
  await expect.poll(() => draftDates(phone)).toEqual([YESTERDAY]);
});

test('an expired session removes no draft', async ({ phone, staff }) => {
  await typeTwoDrafts(phone, staff);
  await phone.expireSession();
  await phone.restart();
  await expect(phone.text('Your report drafts are kept on this phone.')).toBeVisible();
  expect(await draftDates(phone)).toEqual([YESTERDAY, TODAY]);
});
