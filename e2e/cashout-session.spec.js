import { CREATE, NOT_SAVED, reconnect, RETIRED, SETTLE, test } from './fixtures/cashoutForm.js';
import { expect } from './fixtures/index.js';
import { GuestScreens } from './page-models/GuestScreens.js';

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
  await expect(form.amount).toHaveValue(/^40(\.00)?$/);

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
