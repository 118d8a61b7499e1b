import { CREATE, NOT_SAVED, RETIRED, saveAndSettle, SETTLE, test } from './fixtures/cashoutForm.js';
import { expect } from './fixtures/index.js';

const saveAgainNotice = (form) => form.text(/Save again/);

test.describe('offline, the kept form is the last one that staff tried to save', () => {
  const saveOffline = async ({ network }, form) => {
    await form.enter({ amount: '630' });
    network.cut(/^POST .*\/cashouts/);
    await network.goOffline();
    await form.confirmAndSave();
    await expect(form.alert(NOT_SAVED)).toBeVisible();
  };

  const saveReconnectAndRestart = async (phone, form) => {
    await form.confirmAndSave();
    await expect(form.dialog).toBeHidden();
    await phone.network.restore();
    await expect(form.text(RETIRED).first()).toBeVisible();
    await phone.restart();
  };

  test('with its amount corrected', async ({ phone, form, receipt, amountsOnRecord }) => {
    await saveOffline(phone, form);
    await form.enter({ amount: '63' });
    await saveReconnectAndRestart(phone, form);

    await expect(form.amount).toHaveValue('63.00');
    await expect(saveAgainNotice(form)).toContainText('$63.00 for Dana Ruiz');
    await expect(form.text(/\$630/)).toBeHidden();
    await form.confirmAndSave();
    await expect(receipt.payPrompt).toBeVisible();
    expect(await amountsOnRecord()).toEqual([6300]);
  });

  test('for another customer, and the first is not forgotten', async ({
    phone,
    page,
    staff,
    form,
    receipt,
    amountsOnRecord,
  }) => {
    await staff.addCustomer('Ana Soto', '555 201 9000');
    await saveOffline(phone, form);
    await page.context().setOffline(false);
    await form.button('Change customer').click();
    await form.enter({ customer: 'Ana Soto', amount: '15' });
    await saveReconnectAndRestart(phone, form);

    await expect(saveAgainNotice(form)).toContainText('$15.00 for Ana Soto');
    await form.confirmAndSave();
    await expect(receipt.payPrompt).toHaveText('Pay Ana Soto');
    await receipt.button('Next customer').click();

    await expect(form.text(/\$630\.00 for Dana Ruiz is not on record/)).toBeVisible();
    await expect(saveAgainNotice(form)).toBeHidden();
    await form.button('Open cashout').click();
    await form.confirmAndSave();
    await expect(receipt.payPrompt).toHaveText('Pay Dana Ruiz');
    expect(await amountsOnRecord()).toEqual([63000, 1500]);
  });
});

test('a bonus that finds the same customer’s lost cashout is kept, and said not to be saved', async ({
  phone,
  form,
  receipt,
  amountsOnRecord,
}) => {
  phone.network.loseReply(CREATE);
  const noSettle = phone.network.cut(SETTLE);
  await form.enter({ amount: '61' });
  await form.confirmAndSave();
  await expect(form.alert(NOT_SAVED)).toBeVisible();
  await form.enter({ type: 'Bonus', amount: '11' });
  await saveAndSettle(phone, form, noSettle);

  await expect(receipt.slip).toContainText('Saved after all$61.00');
  await expect(receipt.slip).toContainText('$11.00 is not saved yet');
  await receipt.button('Got it').click();
  await expect(form.text('$11.00 for Dana Ruiz is not saved yet')).toBeVisible();
  await expect(form.type('Bonus')).toBeChecked();
  await form.confirmAndSave();
  await expect(receipt.payPrompt).toBeVisible();
  expect(await amountsOnRecord()).toEqual([1100, 6100]);
});

test('a correction that finds the wrong amount saved shows both, and what to do', async ({
  phone,
  form,
  receipt,
  amountsOnRecord,
}) => {
  const whatToDo = 'If $630.00 is wrong, don’t pay it, and have a manager reverse it.';
  phone.network.loseReply(CREATE);
  const noSettle = phone.network.cut(SETTLE);
  await form.enter({ amount: '630' });
  await form.confirmAndSave();
  await expect(form.alert(NOT_SAVED)).toBeVisible();
  await form.enter({ amount: '63' });
  await saveAndSettle(phone, form, noSettle);

  await expect(receipt.slip).toContainText(`$630.00 was saved, and the form says $63.00${whatToDo}`);
  await expect(receipt.slip).not.toContainText('Hand over the cash');
  await phone.restart();
  await expect(receipt.slip).toContainText('the form says $63.00');
  await receipt.button('Got it').click();
  await receipt.tab('Cashout').click();
  await expect(form.amount).toHaveValue('63.00');
  await expect(saveAgainNotice(form)).toContainText('If the saved $630.00 is wrong, have it reversed');
  expect(await amountsOnRecord()).toEqual([63000]);
});

for (const isDismissed of [true, false]) {
  test(`the next customer gets a clean form after an unsaved payout is ${isDismissed ? 'dismissed' : 'left'}`, async ({
    phone,
    staff,
    form,
  }) => {
    await staff.addCustomer('Ana Soto', '555 201 9000');
    phone.network.cut(CREATE);
    await form.enter({ type: 'Without proof', reason: 'Printer jam' });
    await form.confirmAndSave();
    await expect(form.text(RETIRED)).toBeVisible();
    await form.button(isDismissed ? 'Dismiss' : 'Change customer').click();

    await expect(form.amount).toHaveValue('');
    await form.chooseCustomer('Ana Soto');
    await expect(form.type('Normal')).toBeChecked();
    await form.type('Without proof').click();
    await expect(form.field('Reason')).toHaveValue('');
  });
}
