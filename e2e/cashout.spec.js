import { withoutProof } from '#server/testing/client.js';
import { reconnect } from './fixtures/cashoutForm.js';
import { expect, test } from './fixtures/index.js';
import { CashoutScreen } from './page-models/CashoutScreen.js';
import { ReceiptScreen } from './page-models/ReceiptScreen.js';

const screensOf = ({ page }) => ({ form: new CashoutScreen(page), receipt: new ReceiptScreen(page) });
const cashoutsOf = async (member) => (await member.get('/cashouts')).items;

test('a recent customer and a usual amount take 4 taps and 3 requests, one of them between Save and the receipt', async ({
  phone,
  page,
  staff,
  server,
}) => {
  const { form, receipt } = screensOf(phone);
  const dana = await staff.addCustomer();
  await staff.pay(dana, 3500);
  await staff.pay(dana, 3500, { type: 'bonus' });
  await staff.pay(await staff.addCustomer('Ana Soto', '555 201 9000'), 1000);
  server.clock.advance(6 * 60_000);
  await phone.open(staff, '/cashout');
  await expect(form.usualAmounts).toHaveText(['$20', '$35', '$40', '$50']);
  await expect(form.recentCustomers).toContainText(['Ana Soto', 'Dana Ruiz']);

  // Logged inside the page, where the order of taps, requests and the receipt is exact.
  await page.evaluate(() => {
    window.events = [];
    document.addEventListener('pointerdown', () => window.events.push('tap'), true);
    const { open } = XMLHttpRequest.prototype;
    XMLHttpRequest.prototype.open = function (method, url, ...rest) {
      window.events.push(`${method} ${url.split('/').at(-1)}`);
      return open.call(this, method, url, ...rest);
    };
    new MutationObserver((_changes, observer) => {
      if (!document.querySelector('[data-testid=receipt]')) return;
      window.events.push('receipt');
      observer.disconnect();
    }).observe(document.body, { childList: true, subtree: true });
  });
  for (const name of ['Dana Ruiz', '$35', 'Confirm', 'Save']) await form.button(name).tap();

  await expect(receipt.payPrompt).toHaveText('Pay Dana Ruiz');
  const events = await page.evaluate(() => window.events);
  expect(events.filter((event) => event === 'tap')).toHaveLength(4);
  expect(events.slice(events.lastIndexOf('tap') + 1, events.indexOf('receipt'))).toEqual(['POST cashouts']);

  const [saved] = await cashoutsOf(staff);
  expect(saved).toMatchObject({
    customerId: dana.id,
    type: 'normal',
    amountCents: 3500,
    status: 'completed',
  });
  const receiptId = `${saved.id.slice(0, 4)}-${saved.id.slice(4, 8)}`.toUpperCase();
  for (const text of [
    '$35.00',
    `Cashout ID${receiptId}`,
    'TypeNormal',
    'Mar 4, 2027, 1:06 PM',
    'Paid bySam Okafor',
  ]) {
    await expect(receipt.slip).toContainText(text);
  }

  await receipt.button('Next customer').tap();
  await expect(form.amount).toHaveValue('');
  await expect(form.recentCustomers).toContainText(['Dana Ruiz', 'Ana Soto']);

  for (const name of ['Ana Soto', '$20', 'Confirm', 'Save', 'Next customer']) await form.button(name).tap();
  await expect(form.recentCustomers).toContainText(['Ana Soto', 'Dana Ruiz']);
  const requests = (await page.evaluate(() => window.events)).filter((event) => /^[A-Z]/.test(event));
  expect(requests.join()).toMatch(/^((GET recent-cashouts,){1,2}POST cashouts,?){2}$/);
  expect(Date.parse(phone.network.sent('POST /cashouts')[0].postDataJSON().phoneTime)).toBeGreaterThan(0);
});

test('chips stay where they are while the form shows, and come from the phone when the server is away', async ({
  phone,
  staff,
}) => {
  const { form } = screensOf(phone);
  await staff.pay(await staff.addCustomer(), 2000);
  await phone.open(staff, '/cashout');
  await expect(form.button('Dana Ruiz')).toBeVisible();
  await expect.poll(async () => (await phone.storage())['query-cache']).toContain('recentCustomers');

  phone.network.cut();
  await phone.restart();
  await expect(form.usualAmounts).toHaveText(['$20', '$40', '$50', '$100']);
  await phone.network.restore();

  await form.button('Dana Ruiz').click();
  await form.enter({ amount: '20' });
  await form.confirmAndSave();
  await expect(form.button('Next customer')).toBeVisible();
  await staff.pay(await staff.addCustomer('Ana Soto', '555 201 9000'), 2000);
  await form.button('Next customer').click();
  await reconnect(phone);
  await expect.poll(async () => (await phone.storage())['query-cache']).toContain('Ana Soto');
  await expect(form.recentCustomers).toContainText(['Dana Ruiz', 'Add']);
  await expect(form.button('Ana Soto')).toBeHidden();

  await form.tab('Home').click();
  await form.tab('Cashout').click();
  await expect(form.button('Ana Soto')).toBeVisible();
});

test('mistakes are named beside their field, and a new customer is added without losing the form', async ({
  phone,
  staff,
}) => {
  const { form, receipt } = screensOf(phone);
  await phone.open(staff, '/cashout');
  await form.confirm();
  await expect(form.alert('Choose a customer')).toBeVisible();
  await expect(form.alert('Enter an amount')).toBeVisible();
  await expect(form.search).toBeFocused();

  for (const [typed, problem] of [
    ['0', 'Enter an amount above zero'],
    ['49.995', 'Use at most two decimal places'],
    ['-5', 'An amount cannot be negative'],
    ['10000000', 'The most you can enter is $9,999,999.99'],
  ]) {
    await form.amount.fill(typed);
    await expect(form.alert(problem)).toBeVisible();
    await expect(form.amount).toHaveValue(typed);
  }

  await form.enter({ type: 'Without proof', amount: '19,99', reason: 'Jam' });
  await expect(form.alert('Give a reason of at least 5 characters')).toBeVisible();
  await form.enter({ type: 'Bonus', note: 'Birthday' });
  await form.search.fill('María López');
  await form.button('Add “María López”').click();
  await form.fill({ Phone: '(555) 201-7788' });
  await form.button('Add').click();
  await form.confirm();
  await expect(form.dialog).toContainText('Bonus cashout$19.99CustomerMaría LópezPhoneends 7788NoteBirthday');
  await form.button('Save').click();

  await expect(receipt.payPrompt).toHaveText('Pay María López');
  expect(await cashoutsOf(staff)).toMatchObject([
    { type: 'bonus', amountCents: 1999, note: 'Birthday', reason: null },
  ]);
});

test('the summary warns of a repeat from another phone and of an unusual amount, and blocks neither', async ({
  phone,
  manager,
  staff,
  server,
}) => {
  const { form, receipt } = screensOf(phone);
  const dana = await staff.addCustomer();
  await staff.pay(dana, 1000, { type: 'bonus' });
  await staff.pay(dana, 500, withoutProof);
  await phone.open(staff, `/cashout?customerId=${dana.id}`);
  await expect(form.customerToday).toContainText(/Dana today.*Pending approval\$5\.00.*Bonus\$10\.00/);

  await manager.pay(dana, 90000);
  server.clock.advance(2 * 60_000);
  await form.enter({ amount: '900' });
  await form.confirm();
  await expect(form.dialog).toContainText('Alex Rivera paid this customer $900.00, 2 minutes ago.');
  await expect(form.dialog).toContainText('Unusual amount');
  await form.button('Back').click();

  server.clock.advance(3 * 60_000 + 1);
  await form.confirm();
  await expect(form.dialog).toContainText('Unusual amount');
  await expect(form.dialog).not.toContainText('paid this customer');
  await form.button('Back').click();

  phone.network.hold('/recent-cashouts', { times: Infinity });
  await form.confirm();
  await expect(form.dialog).toContainText('could not be checked');
  await form.button('Save').click();
  await expect(receipt.payPrompt).toBeVisible();
});

test('a refusal stays on the screen with the form, and the Voucher tile takes the customer to the scanner', async ({
  phone,
  page,
  staff,
}) => {
  const { form } = screensOf(phone);
  const dana = await staff.addCustomer();
  await phone.open(staff, `/cashout?customerId=${dana.id}`);
  await expect(form.button('Change customer')).toBeVisible();
  await form.type('Voucher').click();
  await expect(page).toHaveURL(new RegExp(`/scan\\?customerId=${dana.id}$`));
  await form.button('Back').click();

  await form.enter({ amount: '40' });
  await staff.delete(`/customers/${dana.id}`);
  await form.confirmAndSave();
  await expect(form.alert('This customer was deleted')).toContainText(
    'The cashout was not saved. Don’t pay.',
  );
  await expect(form.amount).toHaveValue('40');
  expect(phone.network.sent('/cashouts/settle')).toEqual([]);
});
