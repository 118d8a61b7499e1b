import { expect, test } from './fixtures/index.js';
import { englishOn, es } from './fixtures/spanish.js';
import { CashoutScreen } from './page-models/CashoutScreen.js';

const SPANISH_CATALOG = '**/catalog-es-*.js';

test('Sign-in changes language with its form and errors kept, and remembers it', async ({ phone, staff }) => {
  await phone.goTo('/sign-in');
  await phone.fill({ 'E-mail': staff.email });
  await phone.button('Sign in').click();
  await expect(phone.alert('Enter your password')).toBeVisible();

  await phone.button('Español').click();
  await expect(phone.alert('Escribe tu contraseña')).toBeVisible();
  await expect(phone.field('Correo')).toHaveValue(staff.email);
  await phone.fill({ Contraseña: 'not the password' });
  await phone.button('Iniciar sesión').click();
  await expect(phone.alert('Correo o contraseña incorrectos')).toBeVisible();

  await phone.button('English').click();
  await expect(phone.alert('Wrong e-mail or password')).toBeVisible();
  await expect(phone.field('Password')).toHaveValue('not the password');

  await phone.button('Español').click();
  await phone.restart();
  await expect(phone.heading('Iniciar sesión')).toBeVisible();
});

test('Profile changes language under half-filled forms, its own and the cashout’s', async ({
  phone,
  page,
  staff,
}) => {
  await staff.addCustomer();
  await phone.open(staff, '/cashout');
  await new CashoutScreen(page).enter({ customer: 'Dana Ruiz', amount: '45.50' });
  await phone.tab('Profile').click();
  await phone.fill({ Phone: '555', Address: '12 Elm' });
  await expect(phone.alert('A phone number has 7 to 15 digits')).toBeVisible();

  await phone.button('Español').click();
  await expect(phone.alert('Un teléfono tiene de 7 a 15 dígitos')).toBeVisible();
  await expect(phone.field('Dirección')).toHaveValue('12 Elm');
  expect(await englishOn(page)).toEqual([]);
  await phone.tab('Pago').click();
  await expect(phone.text('Dana Ruiz')).toBeVisible();
  await expect(page.locator('input[inputmode=decimal]')).toHaveValue('45.50');
});

test('dates that the server wrote follow a change of language', async ({ phone, page, manager }) => {
  await manager.post('/invites', { email: 'nia@example.com', role: 'staff' });
  await phone.open(manager, '/manage/staff');
  await expect(phone.text('Staff · until Mar 11, 1:00 PM')).toBeVisible();

  const otherTab = await page.context().newPage();
  await otherTab.goto(new URL('/profile', page.url()).href);
  await otherTab.getByRole('button', { name: 'Español' }).click();
  await expect(phone.text('Personal · vence: 11 mar, 1:00 PM')).toBeVisible();
});

test('Spanish is downloaded only once chosen, and can be chosen again after a failure', async ({
  phone,
  page,
}) => {
  await page.route(SPANISH_CATALOG, (route) => route.abort(), { times: 1 });
  await phone.goTo('/sign-in');
  await phone.button('Español').click();
  await expect(phone.alert('language not downloaded')).toBeVisible();
  await phone.button('Español').click();
  await expect(phone.heading('Iniciar sesión')).toBeVisible();
});

test.describe('with the app stored on the phone', () => {
  test.use({ serviceWorkers: 'allow' });

  test('Spanish can first be chosen with no connection', async ({ phone, page, server }) => {
    await phone.goTo('/sign-in');
    await page.waitForFunction(() => navigator.serviceWorker.controller);
    await server.stop();
    await phone.button('Español').click();
    await expect(phone.heading('Iniciar sesión')).toBeVisible();
    await server.start();
  });
});

test.describe('on a phone in Spanish', () => {
  test.use({ locale: 'es-MX' });

  test('the app is in Spanish from its launch screen on, until English is chosen', async ({
    phone,
    page,
    staff,
  }) => {
    await page.route('**/index-*.js', (route) => route.abort(), { times: 1 });
    await phone.goTo('/sign-in');
    await expect(phone.text('Abriendo la app…')).toBeVisible();
    await phone.restart();
    await expect(phone.heading(es('Sign in'))).toBeVisible();
    await expect(page.locator('html')).toHaveAttribute('lang', 'es');

    // The browser would ask the server for Spanish by itself.
    await phone.button('English').click();
    await phone.fill({ 'E-mail': staff.email, Password: 'not the password' });
    await phone.button('Sign in').click();
    await expect(phone.alert('Wrong e-mail or password')).toBeVisible();
  });
});
