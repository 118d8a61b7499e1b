import { submitAndLock } from '#server/testing/store.js';
import { CREATE, test } from './fixtures/cashoutForm.js';
import { expect } from './fixtures/index.js';
import { CashoutScreen } from './page-models/CashoutScreen.js';
import { ScannerScreen } from './page-models/ScannerScreen.js';

test('a name that is typed and not chosen asks for the choice', async ({ form }) => {
  await form.button('Change customer').click();
  await form.search.fill('Dana');
  await form.confirm();
  await expect(form.alert('Choose a customer')).toBeInViewport();
});

test('a day that was locked while the form stood open is told before Save', async ({
  phone,
  manager,
  form,
}) => {
  await submitAndLock(manager);
  await form.confirm();
  await expect(form.dialog).toContainText('Today is locked');
  await expect(form.button('Save')).toBeDisabled();
  await form.button('Back').click();
  await expect(form.text('Today is locked')).toBeVisible();
  expect(phone.network.sent(CREATE)).toEqual([]);
});

test('a renamed customer has the new name on the form and in the summary', async ({ staff, dana, form }) => {
  await form.tab('Home').click();
  await staff.patch(`/customers/${dana.id}`, { name: 'Dana Vega' });
  await form.tab('Cashout').click();
  await expect(form.text('Dana Vega')).toBeVisible();
  await staff.patch(`/customers/${dana.id}`, { name: 'Dana Cole' });
  await form.confirm();
  await expect(form.dialog).toContainText('Dana Cole');
});

test('a link’s customer who loads slowly leaves the amount that was typed meanwhile', async ({
  phone,
  page,
  staff,
  dana,
}) => {
  const form = new CashoutScreen(page);
  const lookUp = phone.network.holdReply(`GET /customers/${dana.id}`);
  await phone.open(staff, `/cashout?customerId=${dana.id}`);
  await form.enter({ amount: '27' });
  lookUp.release();
  await expect(form.button('Change customer')).toBeVisible();
  await expect(form.amount).toHaveValue('27');
});

test('search text goes with the payout', async ({ page, manager, form, receipt }) => {
  const scanner = new ScannerScreen(page);
  await form.button('Change customer').click();
  await form.search.fill('Dan');
  await form.type('Voucher').click();
  await scanner.typeCode((await manager.issueVoucher(5000)).code);
  await form.chooseCustomer('Dana Ruiz');
  await scanner.confirmAndSave();
  await receipt.button('Next customer').click();
  await expect(form.search).toHaveValue('');
});

test('a summary that was left by Back does not wait with its Save for the next customer', async ({
  page,
  form,
}) => {
  await form.tab('Home').click();
  await form.tab('Cashout').click();
  await form.confirm();
  await page.goBack();
  await form.tab('Cashout').click();
  await expect(form.amount).toHaveValue(/^40/);
  await expect(form.button('Save')).toBeHidden();
});
