import { withoutProof } from '#server/testing/client.js';
import { expect, test } from './fixtures/index.js';
import { CashoutScreen } from './page-models/CashoutScreen.js';
import { CustomersScreen } from './page-models/CustomersScreen.js';

test('a long list pages as it scrolls, and a search never shows the answer to an older one', async ({
  phone,
  page,
  staff,
}) => {
  const customers = new CustomersScreen(page);
  const numbers = Array.from({ length: 60 }, (_, index) => String(index).padStart(2, '0'));
  await Promise.all(numbers.map((number) => staff.addCustomer(`Guest ${number}`, `55500000${number}`)));
  await staff.addCustomer('Zoë Last', '555 777 0000');
  await phone.open(staff, '/customers');
  await customers.row('Guest 03').hover();
  expect(await customers.rows.count()).toBeLessThan(50);
  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(customers.row('Zoë Last')).toBeInViewport({ timeout: 200 });
  }).toPass();

  const older = phone.network.holdReply('GET /customers');
  await customers.search.fill('guest');
  await older.reached;
  await expect(customers.rows).toHaveCount(0);
  await customers.search.fill('zoe');
  await expect(customers.rows).toContainText(['Zoë Last']);
  older.release();
  await customers.row('Zoë Last').click();
  await customers.button('Back').click();
  await expect(customers.rows).toHaveCount(1);
});

test('a duplicate phone warns and is allowed, and a lost reply adds nobody twice', async ({
  phone,
  page,
  staff,
}) => {
  const customers = new CustomersScreen(page);
  await staff.addCustomer();
  await phone.open(staff, '/customers');
  await customers.add('Leo Ruis', '+1 555 201 3344');
  await expect(customers.dialog).toContainText('It belongs to Dana Ruiz.');

  phone.network.loseReply('POST /customers');
  await customers.button('Add anyway').click();
  await expect(customers.alert('No connection')).toBeVisible();
  await customers.fill({ Name: 'Leo Ruiz' });
  await customers.button('Add anyway').click();
  await expect(customers.row('Leo Ruiz')).toBeVisible();
  expect((await staff.get('/customers')).items.map(({ name }) => name)).toEqual(['Dana Ruiz', 'Leo Ruiz']);
});

test('a customer’s page has their history and totals, edits, deletes and starts a cashout', async ({
  phone,
  page,
  staff,
}) => {
  const [customers, form] = [new CustomersScreen(page), new CashoutScreen(page)];
  const dana = await staff.addCustomer();
  await staff.addCustomer('Ana Soto', '555 201 9000');
  await staff.pay(dana, 4000);
  await staff.pay(dana, 1000, { type: 'bonus' });
  await staff.pay(dana, 2000, withoutProof);
  await phone.open(staff, '/customers');

  await customers.row('Ana Soto').click();
  await customers.button('Delete customer').click();
  await customers.button('Delete').click();
  await expect(customers.rows).toHaveText([/Dana Ruiz555 201 3344 · last cashout today/]);

  await customers.row('Dana Ruiz').click();
  await expect(customers.totals).toContainText('Normal$40.00Bonus$10.00Paid$50.00Pending approval');
  await expect(customers.history).toHaveText([/\$20\.00.*Pending approval/, /\$10\.00.*Bonus/, /\$40\.00/]);
  await customers.button('Delete customer').click();
  await expect(customers.heading('Customer has transactions')).toBeVisible();
  await customers.button('Close').click();

  await customers.button('Edit customer').click();
  await customers.fill({ Name: 'Dana Ruiz-Vega', Phone: '555' });
  await customers.button('Save').click();
  await expect(customers.alert('A phone number has 7 to 15 digits')).toBeVisible();
  await customers.fill({ Phone: '555 201 0001' });
  await customers.button('Save').click();
  await expect(customers.heading('Dana Ruiz-Vega')).toBeVisible();

  await customers.button('New cashout').click();
  await form.enter({ amount: '5' });
  await form.confirm();
  await expect(form.dialog).toContainText('CustomerDana Ruiz-VegaPhoneends 0001');
});

test('a manager’s note undoes no other phone’s edit, and staff can only read it', async ({
  phone,
  newPhone,
  manager,
  staff,
}) => {
  const dana = await staff.addCustomer();
  await phone.open(manager, `/customers/${dana.id}`);
  await phone.button('Edit customer').click();
  await phone.fill({ 'Note for staff (optional)': 'Ask for ID' });
  await staff.patch(`/customers/${dana.id}`, { name: 'Dana Vega' });
  await phone.button('Save').click();
  await expect(phone.heading('Dana Vega')).toBeVisible();

  const other = await newPhone();
  await other.open(staff, `/customers/${dana.id}`);
  await expect(other.text('Ask for ID')).toBeVisible();
  await other.button('Edit customer').click();
  await expect(other.dialog.getByRole('textbox')).toHaveCount(2);
});
