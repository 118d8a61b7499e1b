import { test } from './fixtures/cashoutForm.js';
import { expect } from './fixtures/index.js';

test('"Pay" does not come back by Back, Forward or a reload', async ({ phone, page, form, receipt }) => {
  await form.confirmAndSave();
  await expect(receipt.payPrompt).toBeVisible();
  await expect(page).toHaveURL(/\/receipts\/[0-9a-f-]{36}$/);
  await page.goBack();
  await expect(form.amount).toHaveValue('');
  await page.goForward();
  await expect(receipt.copyHeading).toBeVisible();

  await receipt.tab('Cashout').click();
  await form.enter({ customer: 'Dana Ruiz', amount: '15' });
  await form.confirmAndSave();
  await expect(receipt.payPrompt).toBeVisible();
  await phone.restart();
  await expect(receipt.copyHeading).toBeVisible();
  await expect(receipt.slip).toContainText('This is your last cashout');
});

test('an open "Pay" receipt follows a reversal, and turns into a copy when left lying', async ({
  page,
  manager,
  form,
  receipt,
}) => {
  await page.clock.install();
  await form.confirmAndSave();
  await expect(receipt.payPrompt).toBeVisible();

  const [{ id }] = (await manager.get('/cashouts')).items;
  await manager.post(`/cashouts/${id}/reverse`, { reason: 'Wrong customer' });
  await page.clock.fastForward('00:10');
  await expect(receipt.heading('Reversed — do not pay')).toBeVisible();

  await page.clock.fastForward('03:00');
  await expect(receipt.copyHeading).toBeVisible();
});
