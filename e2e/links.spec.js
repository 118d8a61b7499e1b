import { readFileSync } from 'node:fs';
import { expect, test } from './fixtures/index.js';
import { GuestScreens } from './page-models/GuestScreens.js';
import { ProfileScreen } from './page-models/ProfileScreen.js';

const UNKNOWN_ID = '00000000-0000-4000-8000-000000000000';
// Written apart from the table's own flags, so that a row which forgets `managerOnly` fails.
const DENIED_TO_STAFF = /^\/(manage|store-report|days|all-stores|audit|access-denied)\b/;

// Read as text, since Node takes the app's .js files for CommonJS.
const table = readFileSync(new URL('../app/src/screens/member/routes.js', import.meta.url), 'utf8');
const links = [...table.matchAll(/\bpath: '([^']*)'/g)].map(
  ([, path]) => `/${path.replace(/:\w+/g, UNKNOWN_ID)}`,
);

const titleOf = (phone) => phone.page.getByRole('heading', { level: 1 });

test('from a cold start, staff reach every screen but the managers’', async ({ phone, staff }) => {
  expect(links).toEqual(expect.arrayContaining(['/', '/scan', '/manage/staff']));
  await phone.open(staff);
  for (const link of links) {
    await phone.goTo(link);
    const title = await titleOf(phone).textContent();
    expect(title === 'Access denied', `${link} shows ${title}`).toBe(DENIED_TO_STAFF.test(link));
    expect(new URL(phone.page.url()).pathname).toBe(link);
  }
});

test('from a cold start, a manager reaches the managers’ screens, with Home beneath', async ({
  phone,
  manager,
}) => {
  await phone.open(manager);
  for (const link of links.filter((each) => DENIED_TO_STAFF.test(each) && each !== '/access-denied')) {
    await phone.goTo(link);
    await expect(titleOf(phone), link).not.toHaveText(/Access denied|Maple Street|went wrong/);
    await phone.button('Back').click();
    await expect(titleOf(phone), link).toHaveText('Maple Street');
  }
});

test('a link waits for sign-in, is guarded then, and is not kept for the next person', async ({
  phone,
  manager,
  staff,
}) => {
  const guest = new GuestScreens(phone.page);
  await phone.goTo('/manage/machines');
  await guest.signIn(staff);
  await expect(titleOf(phone)).toHaveText('Access denied');

  await phone.button('Back').click();
  await phone.tab('Profile').click();
  await new ProfileScreen(phone.page).signOut();
  await guest.signIn(manager);
  await expect(titleOf(phone)).toHaveText('Maple Street');
});

test('a 403 opens access denied, and Back does not return to the refused screen', async ({
  phone,
  manager,
}) => {
  const other = await manager.hire('Lee Park', 'manager');
  await phone.open(manager, '/manage/machines');
  await phone.button('Add machines').click();
  await phone.fill({ Name: 'Corner' });
  await other.patch(`/staff/${manager.id}`, { role: 'staff' });
  await phone.button('Add').click();

  await expect(phone.page).toHaveURL(/\/access-denied$/);
  await expect(phone.dialog).toBeHidden();
  await phone.button('Back').click();
  await expect(titleOf(phone)).toHaveText('Maple Street');
});
