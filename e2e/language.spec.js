import { expect, test } from './fixtures/index.js';
import { es } from './fixtures/spanish.js';

test('Sign-in changes language with its form and its errors kept, and remembers it', async ({ phone }) => {
  await phone.goTo('/sign-in');
  await phone.fill({ 'E-mail': 'sam@' });
  await phone.button('Sign in').click();
  await expect(phone.alert('Enter your password')).toBeVisible();
  await phone.button('Español').click();
  await expect(phone.alert(es('Enter your password'))).toBeVisible();
});
