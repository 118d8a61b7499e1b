import { expect, test as base } from './fixtures/index.js';
import { CashoutScreen } from './page-models/CashoutScreen.js';
import { GuestScreens } from './page-models/GuestScreens.js';
import { ReceiptScreen } from './page-models/ReceiptScreen.js';

const CREATE = 'POST /cashouts';
const SETTLE = 'POST /cashouts/settle';
const NOT_SAVED = 'No connection — cashout not saved';
const RETIRED = 'Checked: nothing was saved';

/** Every test starts with $40 for Dana Ruiz typed into the form. */
const test = base.extend({
  dana: async ({ staff }, use) => use(await staff.addCustomer()),
  receipt: async ({ page }, use) => use(new ReceiptScreen(page)),
  form: async ({ phone, page, staff, dana }, use) => {
    const form = new CashoutScreen(page);
    await phone.open(staff, `/cashout?customerId=${dana.id}`);
    await expect(form.button('Change customer')).toBeVisible();
    await form.enter({ amount: '40' });
    await use(form);
  },
  amountsOnRecord: async ({ staff }, use) =>
    use(async () => (await staff.get('/cashouts')).items.map((cashout) => cashout.amountCents)),
});

const reconnect = async ({ network, page }) => {
  await network.goOffline();
  await page.waitForFunction(() => !navigator.onLine);
  await network.restore();
};

test('Acceptance check 9: Offline cashout', async ({ phone, form, receipt, amountsOnRecord }) => {
  await phone.network.goOffline();
  phone.network.cut();
  await form.confirmAndSave();
  await expect(form.alert(NOT_SAVED)).toContainText('This phone is offline');
  await expect(form.text('Dana Ruiz')).toBeVisible();
  await expect(form.amount).toHaveValue('40');
  expect(await amountsOnRecord()).toEqual([]);

  await phone.network.restore();
  await expect(form.text(RETIRED)).toBeVisible();
  expect(await amountsOnRecord()).toEqual([]);

  await form.confirmAndSave();
  await expect(receipt.payPrompt).toBeVisible();
  expect(await amountsOnRecord()).toEqual([4000]);
});

for (const wasCommitted of [false, true]) {
  for (const isReloaded of [false, true]) {
    const cut = wasCommitted ? 'after the commit' : 'before the request';

    test(`cut ${cut}, then before and after the settle${isReloaded ? ', with a reload at each point' : ''}`, async ({
      phone,
      form,
      receipt,
      amountsOnRecord,
    }) => {
      const { network } = phone;
      const expectUnknown = async () => {
        await expect(form.alert(NOT_SAVED)).toContainText('Don’t pay yet. $40.00 for Dana Ruiz');
        await expect(form.amount).toHaveValue(/^40(\.00)?$/);
        expect(await amountsOnRecord()).toEqual(wasCommitted ? [4000] : []);
      };

      const request = wasCommitted ? network.loseReply(CREATE) : network.delay(CREATE);
      const noSettle = network.cut(SETTLE);
      await form.confirmAndSave();
      await expectUnknown();

      await (isReloaded ? phone.restart() : form.confirmAndSave());
      await noSettle.reached;
      await expectUnknown();

      const lostSettle = network.loseReply(SETTLE, { times: Infinity });
      noSettle.stop();
      await (isReloaded ? phone.restart() : form.confirmAndSave());
      await lostSettle.reached;
      await expectUnknown();

      lostSettle.stop();
      await (isReloaded ? phone.restart() : reconnect(phone));
      if (wasCommitted) {
        await expect(receipt.savedAfterAll).toBeVisible();
        await expect(receipt.laterCashouts).toContainText('None, from any phone');
        if (isReloaded) await phone.restart();
        await receipt.button('Got it').click();
        await receipt.tab('Cashout').click();
        await expect(form.amount).toHaveValue('');
        expect(network.sent(CREATE)).toHaveLength(1);
      } else {
        await expect(form.text(RETIRED)).toBeVisible();
        expect(await request.deliver()).toMatchObject({ status: 409, body: { code: 'request_retired' } });
        expect(network.sent(CREATE)).toHaveLength(1);
        await form.confirmAndSave();
        await expect(receipt.payPrompt).toBeVisible();
      }
      expect(await amountsOnRecord()).toEqual([4000]);
    });
  }
}

test('a double tap on Save sends once, and a reload while it saves ends in "Saved after all"', async ({
  phone,
  form,
  receipt,
  amountsOnRecord,
}) => {
  const reply = phone.network.holdReply(CREATE);
  await form.confirm();
  await expect(form.button('Save')).toBeEnabled();
  // Both clicks land before the button can redraw as busy.
  await form.button('Save').evaluate((button) => [button.click(), button.click()]);
  await reply.reached;
  await expect(form.button('Saving…')).toBeDisabled();

  await phone.restart();
  await expect(receipt.savedAfterAll).toBeVisible();
  expect(phone.network.sent(CREATE)).toHaveLength(1);
  expect(await amountsOnRecord()).toEqual([4000]);
});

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
  await form.confirm();
  const settle = phone.network.hold(SETTLE);
  noSettle.stop();
  await form.button('Save').click();
  settle.release();
  await expect(receipt.slip).toContainText('Saved after all$40.00');
  await expect(receipt.laterCashouts).toContainText('Alex Rivera$25.00');

  await receipt.tab('Home').click();
  await receipt.button('Got it').click();
  await expect(receipt.slip).toBeHidden();
  await receipt.tab('Cashout').click();
  await expect(form.amount).toHaveValue('');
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
  await form.enter({ customer: 'Ana Soto' });
  await form.confirm();
  const settle = phone.network.hold(SETTLE);
  noSettle.stop();
  await form.button('Save').click();
  settle.release();

  await expect(receipt.slip).toContainText('Saved after all$40.00for Dana Ruiz');
  await receipt.button('Got it').click();
  await expect(form.alert('$40.00 for Ana Soto is not saved yet')).toBeVisible();
  expect(await amountsOnRecord()).toEqual([4000]);
});

test('a session that expires at Save saves nothing, and the form is back after sign-in', async ({
  phone,
  page,
  staff,
  form,
  receipt,
  amountsOnRecord,
}) => {
  const request = phone.network.hold(CREATE);
  await form.confirmAndSave();
  await request.reached;
  await phone.expireSession();
  request.release();

  await new GuestScreens(page).signIn(staff);
  await expect(form.text(RETIRED)).toBeVisible();
  expect(await amountsOnRecord()).toEqual([]);
  await form.tab('Cashout').click();
  await expect(form.amount).toHaveValue('40.00');

  await form.confirm();
  await expect(form.button('Save')).toBeEnabled();
  await phone.expireAccessToken();
  await form.button('Save').click();
  await expect(receipt.payPrompt).toBeVisible();
  expect(await amountsOnRecord()).toEqual([4000]);
});

test('a session that expires after the commit ends in "Saved after all" for that user alone', async ({
  phone,
  page,
  manager,
  staff,
  form,
  receipt,
  amountsOnRecord,
}) => {
  const guest = new GuestScreens(page);
  phone.network.loseReply(CREATE);
  phone.network.cut(SETTLE);
  await form.confirmAndSave();
  await expect(form.alert(NOT_SAVED)).toBeVisible();
  await phone.expireSession();
  await reconnect(phone);

  await guest.signIn(manager);
  await form.tab('Cashout').click();
  await expect(form.button('Dana Ruiz')).toBeVisible();
  await expect(form.amount).toHaveValue('');
  await phone.expireSession();
  await phone.restart();

  await guest.signIn(staff);
  await expect(receipt.savedAfterAll).toBeVisible();
  expect(await amountsOnRecord()).toEqual([4000]);
});

test('a phone that cannot store the attempt sends nothing', async ({ phone, page, form }) => {
  await page.evaluate(() => {
    const { setItem } = Storage.prototype;
    Storage.prototype.setItem = function (key, value) {
      if (key.endsWith('cashout-attempt')) throw new DOMException('Full', 'QuotaExceededError');
      setItem.call(this, key, value);
    };
  });
  await form.confirmAndSave();
  await expect(form.alert('This phone could not store the cashout')).toBeVisible();
  expect(phone.network.sent(CREATE)).toEqual([]);
});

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
