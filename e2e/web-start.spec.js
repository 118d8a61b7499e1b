import { expect, test } from './fixtures/index.js';
import { paceTaps } from './fixtures/taps.js';

const MEMBER_SCREENS = '**/Navigator-*.js';

const signIn = async (phone, { email, password }) => {
  await phone.fill({ 'E-mail': email, Password: password });
  await phone.button('Sign in').click();
};

/** Whether each font that Chromium really draws the element's text with is the app's own. */
const areFontsOwn = async (page, locator) => {
  await locator.evaluate((element) => (window.inspected = element) && document.fonts.ready.then(() => {}));
  const session = await page.context().newCDPSession(page);
  await session.send('DOM.getDocument');
  await session.send('CSS.enable');
  const { result } = await session.send('Runtime.evaluate', { expression: 'window.inspected' });
  const node = await session.send('DOM.requestNode', { objectId: result.objectId });
  const { fonts } = await session.send('CSS.getPlatformFontsForNode', node);
  return [...new Set(fonts.map(({ isCustomFont }) => isCustomFont))];
};

test('the page shows the app’s name before any script arrives', async ({ phone, page }) => {
  await page.route('**/*.js', (route) => route.abort());
  await phone.goTo('/shift');
  await expect(phone.text('Store Staff')).toBeVisible();
  await expect(phone.text('Opening the app…')).toBeVisible();
});

test('signing in waits for no font and no signed-in screen', async ({ phone, page, server, staff }) => {
  await page.route('**/*.woff2', () => {});
  const download = new Promise((resolve) => page.route(MEMBER_SCREENS, resolve));
  await page.addInitScript(paceTaps);
  await page.goto(server.url, { waitUntil: 'commit' });
  await signIn(phone, staff);
  await expect(page.getByRole('progressbar', { name: 'Opening the app' })).toBeVisible();

  await (await download).continue();
  await expect(phone.heading('Maple Street')).toBeVisible();
});

test('a download that broke off can be tried again, at the same link', async ({ phone, page, staff }) => {
  await page.route(MEMBER_SCREENS, (route) => route.abort(), { times: 1 });
  await phone.open(staff, '/shift');
  await expect(phone.alert('The app did not finish loading')).toBeVisible();
  await phone.button('Try again').click();
  await expect(phone.field('Start')).toBeEditable();
});

test('the cut fonts draw Spanish, accented names and icons', async ({ phone, page, staff }) => {
  const name = '¿Íñigo Güell-Łukasz Nguyễn O’Neil?';
  await staff.addCustomer(name);
  await phone.open(staff, '/customers');
  await expect.poll(() => areFontsOwn(page, phone.text(/Nguyễn/))).toEqual([true]);
  for (const tab of ['Home', 'Customers'])
    expect(await areFontsOwn(page, phone.tab(tab).locator('[aria-hidden]'))).toEqual([true]);
});

test('a request does not wait for the browser’s cookies', async ({ phone, page, staff }) => {
  await page.addInitScript(() => (window.cookieStore.get = () => new Promise(() => {})));
  await phone.open(staff, '/');
  await expect(phone.text('Cashouts paid today')).toBeVisible();
});
