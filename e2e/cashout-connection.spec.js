import { CREATE, NOT_SAVED, reconnect, RETIRED, SETTLE, test } from './fixtures/cashoutForm.js';
import { expect } from './fixtures/index.js';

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
