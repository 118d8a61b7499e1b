import { expect, test } from './fixtures/index.js';

test('two phones are signed in as two people', async ({ phone, newPhone, manager, staff }) => {
  const second = await newPhone();
  await phone.open(manager);
  await second.open(staff);
  await expect(phone.button('Manage')).toBeVisible();
  await expect(second.heading('Maple Street')).toBeVisible();
  await expect(second.button('Manage')).toBeHidden();
  expect(second.page.viewportSize().width).toBe(390);
  await second.tab('Cashout').click();
  await second.expireSession();
  await second.restart();
  await expect(second.heading('Sign in')).toBeVisible();
});
