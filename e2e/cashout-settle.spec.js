import { CREATE, NOT_SAVED, saveAndSettle, SETTLE, test } from './fixtures/cashoutForm.js';
import { expect } from './fixtures/index.js';

test('Save with a changed form shows the cashout that was saved, with later ones, until it is acknowledged', async ({
  phone,
  manager,
  dana,
  form,
  receipt,
  amountsOnRecord,
}) => {
  phone.network.loseReply(CREATE);
  const noSettle = phone.network.cut(SETTLE);
  await form.confirmAndSave();
  await expect(form.alert(NOT_SAVED)).toBeVisible();
  await manager.pay(dana, 2500);

  await form.enter({ amount: '45' });
  await saveAndSettle(phone, form, noSettle);
  await expect(receipt.slip).toContainText('Saved after all$40.00');
  await expect(receipt.laterCashouts).toContainText('Alex Rivera$25.00');

  await receipt.tab('Home').click();
  await receipt.button('Got it').click();
  await expect(receipt.slip).toBeHidden();
  await receipt.tab('Cashout').click();
  await expect(form.amount).toHaveValue('45');
  expect(await amountsOnRecord()).toEqual([2500, 4000]);
});

test('the timer settles after a proxy’s error and a 503, and leaves the next customer’s form alone', async ({
  phone,
  page,
  staff,
  form,
  receipt,
  amountsOnRecord,
}) => {
  await staff.addCustomer('Ana Soto', '555 201 9000');
  await page.clock.install();
  await page.route('**/cashouts', async (route) => {
    await route.fetch();
    await route.fulfill({ status: 502, contentType: 'text/html', body: '<h1>Bad Gateway</h1>' });
  });
  const outage = phone.network.refuse(SETTLE, 503, { code: 'storage_unavailable', message: 'No database' });
  await form.confirmAndSave();
  await expect(form.alert('Don’t pay yet')).toBeVisible();
  await page.clock.fastForward(5000);
  await expect(form.alert('Cashout not confirmed')).toContainText('No database. Don’t pay yet');

  await form.button('Change customer').click();
  await form.enter({ customer: 'Ana Soto', amount: '15' });
  outage.stop();
  await page.clock.fastForward(5000);
  await expect(receipt.slip).toContainText('Saved after all$40.00for Dana Ruiz');
  await receipt.button('Got it').click();
  await expect(form.text('Ana Soto')).toBeVisible();
  await expect(form.amount).toHaveValue('15');
  expect(await amountsOnRecord()).toEqual([4000]);
});

test('a Save for the next customer that finds the last one’s cashout says that it saved nothing', async ({
  phone,
  staff,
  form,
  receipt,
  amountsOnRecord,
}) => {
  await staff.addCustomer('Ana Soto', '555 201 9000');
  phone.network.loseReply(CREATE);
  const noSettle = phone.network.cut(SETTLE);
  await form.confirmAndSave();
  await form.button('Change customer').click();
  await form.enter({ customer: 'Ana Soto', amount: '40' });
  await saveAndSettle(phone, form, noSettle);

  await expect(receipt.slip).toContainText('Saved after all$40.00for Dana Ruiz');
  await receipt.button('Got it').click();
  await expect(form.text('$40.00 for Ana Soto is not saved yet')).toBeVisible();
  expect(await amountsOnRecord()).toEqual([4000]);
});
