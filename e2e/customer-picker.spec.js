import { expect, test } from './fixtures/index.js';
import { CashoutScreen } from './page-models/CashoutScreen.js';

const WHOLE = { ratio: 1 };
const KEYBOARD_HEIGHT = 260;

test.use({ viewport: { width: 360, height: 640 } });

test('recent customers match at the first key and stay put, and choosing one moves on to the amount', async ({
  phone,
  page,
  staff,
}) => {
  const form = new CashoutScreen(page);
  await staff.addCustomer('Dale Abbott', '555 0100');
  for (const name of [
    'Dana Ruiz',
    'Luis Alberto Vega',
    'Mary-Jane Cole',
    'Priya Raghunathan',
    'Keisha Washington',
  ])
    await staff.pay(await staff.addCustomer(name), 2000);
  await phone.open(staff, '/cashout');
  await expect(form.recentCustomers).toHaveCount(6);
  await expect(form.amount).toBeInViewport(WHOLE);

  const answer = phone.network.holdReply('GET /customers');
  await form.search.fill('d');
  await answer.reached;
  const place = await form.match('Dana Ruiz').boundingBox();
  answer.release();
  await expect(form.match('Dale Abbott')).toBeVisible();
  expect(await form.match('Dana Ruiz').boundingBox()).toEqual(place);

  // A phone's keyboard covers the tab bar too.
  const { height: tabBarHeight } = await form.tab('Cashout').boundingBox();
  await page.setViewportSize({ width: 360, height: Math.round(640 - KEYBOARD_HEIGHT + tabBarHeight) });
  await form.match('Dana Ruiz').click();
  await expect(form.amount).toBeFocused();
  for (const part of [form.text('Dana Ruiz'), form.amount, form.button('Confirm')])
    await expect(part).toBeInViewport(WHOLE);
});

test('two customers with one name are told apart, though only one is recent', async ({
  phone,
  page,
  staff,
}) => {
  const form = new CashoutScreen(page);
  await staff.pay(await staff.addCustomer('Dana Ruiz', '555 201 3344'), 2000);
  await staff.addCustomer('Dana Ruiz', '646 555 0199');
  await phone.open(staff, '/cashout');
  await expect(form.button('Dana Ruiz · 3344')).toBeVisible();
  await form.search.fill('ruiz dana');
  await expect(form.match('Dana Ruiz')).toHaveText([
    /555 201 3344 · last cashout/,
    /646 555 0199 · no cashouts/,
  ]);
});

test('the summary shows a note written a moment ago, and a bonus from another phone', async ({
  phone,
  page,
  manager,
  staff,
}) => {
  const form = new CashoutScreen(page);
  const dana = await staff.addCustomer();
  await phone.open(staff, '/cashout');
  await form.enter({ customer: 'Dana Ruiz', type: 'Bonus', amount: '5' });
  await manager.pay(dana, 1000, { type: 'bonus' });
  await manager.patch(`/customers/${dana.id}`, { note: 'Ask for ID' });
  await form.confirm();
  await expect(form.dialog).toContainText('Manager’s noteAsk for ID');
  await expect(form.dialog).toContainText('Alex Rivera gave this customer a bonus of $10.00 at 1:00 PM.');
  await form.button('Save').click();
  await expect(form.button('Next customer')).toBeVisible();
});
