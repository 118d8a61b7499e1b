import { CREATE, RETIRED, SETTLE, test } from './fixtures/cashoutForm.js';
import { expect } from './fixtures/index.js';
import { CashoutScreen } from './page-models/CashoutScreen.js';
import { ReceiptScreen } from './page-models/ReceiptScreen.js';

test('a second tab waits for the first one’s Save, and only the first says "Pay"', async ({
  phone,
  page,
  form,
  receipt,
  amountsOnRecord,
}) => {
  const request = phone.network.hold(CREATE);
  await form.confirmAndSave();
  await request.reached;
  const second = new ReceiptScreen(await page.context().newPage());
  await second.page.goto(page.url());
  await expect(second.button('Confirm')).toBeVisible();

  request.release();
  await expect(receipt.payPrompt).toBeVisible();
  await second.button('Open receipt').click();
  await expect(second.copyHeading).toBeVisible();
  expect(phone.network.sent(SETTLE)).toEqual([]);
  expect(await amountsOnRecord()).toEqual([4000]);
});

test('a kept form is not paid again after a second tab has paid it and moved on', async ({
  phone,
  page,
  form,
  amountsOnRecord,
}) => {
  phone.network.cut(CREATE, { times: 1 });
  await form.confirmAndSave();
  await expect(form.text(RETIRED)).toBeVisible();

  const second = new CashoutScreen(await page.context().newPage());
  await second.page.goto(page.url());
  await expect(second.amount).toHaveValue('40.00');
  await second.confirmAndSave();
  await second.button('Next customer').click();

  await form.confirmAndSave();
  await expect(form.alert('Another tab took this cashout over')).toContainText('Don’t pay');
  expect(await amountsOnRecord()).toEqual([4000]);
});
