import { CREATE, test } from './fixtures/cashoutForm.js';
import { expect } from './fixtures/index.js';
import { setVisibility } from './fixtures/visibility.js';

test('"Pay" does not come back by Back, Forward or a reload', async ({ phone, page, form, receipt }) => {
  // A test can leave a receipt before it is even drawn, and that one rightly comes back.
  const drawn = () =>
    page.waitForFunction(() =>
      Object.entries(localStorage).some(
        ([key, text]) => key.endsWith('cashout-attempt') && JSON.parse(text).result,
      ),
    );
  await form.confirmAndSave();
  await expect(receipt.payPrompt).toBeVisible();
  await expect(page).toHaveURL(/\/receipts\/[0-9a-f-]{36}$/);
  await drawn();
  await page.goBack();
  await expect(form.amount).toHaveValue('');
  await page.goForward();
  await expect(receipt.copyHeading).toBeVisible();

  await receipt.tab('Cashout').click();
  await form.enter({ customer: 'Dana Ruiz', amount: '15' });
  await form.confirmAndSave();
  await expect(receipt.payPrompt).toBeVisible();
  await expect(receipt.button('Share')).toBeVisible();
  await drawn();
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

for (const isClosed of [true, false]) {
  test(`a reply that comes in the background still prompts to pay, ${isClosed ? 'after the app is closed' : 'three minutes later'}`, async ({
    phone,
    page,
    form,
    receipt,
  }) => {
    await page.clock.install();
    const reply = phone.network.holdReply(CREATE);
    await form.enter({ amount: '92' });
    await form.confirmAndSave();
    await reply.reached;
    await setVisibility(page, 'hidden');
    reply.release();
    await expect(receipt.slip).toBeVisible();

    if (isClosed) await phone.restart();
    else {
      await page.clock.fastForward('03:10');
      await setVisibility(page, 'visible');
    }
    await expect(receipt.slip).toContainText('Saved after all$92.00');
    await expect(receipt.slip).toContainText('Hand over the cash only if nobody has yet');
    await receipt.button('Got it').click();
    await expect(receipt.slip).toBeHidden();
  });
}
