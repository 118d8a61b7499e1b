import { formatCode } from '#core/codes';
import { expect, test } from './fixtures/camera.js';
import { ScannerScreen } from './page-models/ScannerScreen.js';
import { VouchersScreen } from './page-models/VouchersScreen.js';

const LOOK_UP = 'POST /vouchers/lookup';
const SAVE = 'POST /cashouts';
const SETTLE = 'POST /cashouts/settle';

const redeem = (member, customer, { code }) =>
  member.pay(customer, undefined, { type: 'voucher', voucherCode: code });
const voucherCashouts = async (member) => (await member.get('/cashouts?type=voucher')).items;
const statusOf = async (manager, { id }) => (await manager.get(`/vouchers/${id}`)).status;

/** Dana has been paid before, which makes her one of the recent customers. */
const addRegular = async (member) => {
  const dana = await member.addCustomer();
  await member.pay(dana, 1234);
  return dana;
};

/** The QR on the manager's screen, as the app draws it. */
const qrOnScreen = async (managerPhone) => {
  const { qr } = new VouchersScreen(managerPhone.page);
  await expect(qr).toBeVisible();
  return qr.screenshot();
};

test('acceptance check 2: voucher redemption, in three taps after the scan', async ({
  phone,
  page,
  camera,
  newPhone,
  manager,
  staff,
}) => {
  const dana = await addRegular(staff);
  const managersPhone = await newPhone();
  await managersPhone.open(manager, VouchersScreen.path);
  await new VouchersScreen(managersPhone.page).issue('50');
  await camera.show(await qrOnScreen(managersPhone), { degrees: 8 });

  const scanner = new ScannerScreen(page);
  await phone.open(staff);
  await phone.button('Scan voucher').click();
  await expect(scanner.voucher).toContainText('$50.00');
  await expect(scanner.voucher).toContainText('Issued');
  await camera.waitForFrames(4);

  await page.evaluate(() => {
    window.taps = 0;
    window.addEventListener('pointerdown', () => (window.taps += 1), true);
  });
  await scanner.button('Dana Ruiz').click();
  await scanner.confirmAndSave();
  await expect(phone.text('Pay Dana Ruiz')).toBeVisible();
  expect(await page.evaluate(() => window.taps)).toBe(3);

  const [voucher] = (await manager.get('/vouchers')).items;
  expect(await voucherCashouts(manager)).toMatchObject([
    {
      id: voucher.redeemedCashoutId,
      type: 'voucher',
      amountCents: 5000,
      customerId: dana.id,
      staffId: staff.id,
    },
  ]);
  expect(voucher.status).toBe('redeemed');
  expect(phone.network.sent(LOOK_UP)).toHaveLength(1);
  await expect.poll(() => camera.isRunning()).toBe(false);
});

test('acceptance check 3: voucher reuse', async ({
  phone,
  page,
  camera,
  newPhone,
  server,
  manager,
  staff,
}) => {
  const dana = await addRegular(staff);
  const voucher = await manager.issueVoucher(5000);
  const managersPhone = await newPhone();
  await managersPhone.open(manager, `${VouchersScreen.path}/${voucher.id}`);
  const paper = await new VouchersScreen(managersPhone.page).print();
  await camera.show(await paper.getByRole('article').screenshot(), {
    heightPx: 300,
    degrees: -25,
    blurPx: 1,
  });

  const scanner = new ScannerScreen(page);
  await phone.open(staff, `${ScannerScreen.path}?customerId=${dana.id}`);
  await expect(scanner.button('Change customer')).toBeVisible();
  await scanner.confirmAndSave();
  await phone.button('Next customer').click();
  await phone.tab('Home').click();
  await phone.button('Scan voucher').click();

  await expect(scanner.alert('Already redeemed at 1:00 PM')).toContainText(
    'Sam Okafor paid $50.00 to Dana Ruiz',
  );
  await expect(scanner.button('Confirm')).toBeHidden();
  expect(phone.network.sent(SAVE)).toHaveLength(1);
  expect(await voucherCashouts(manager)).toHaveLength(1);

  server.clock.set('2027-03-05T18:00:00.000Z');
  await scanner.button('Scan next').click();
  await expect(scanner.alert('Already redeemed at Mar 4, 1:00 PM')).toBeVisible();
});

test('a second voucher in view never swaps the amount, and a new customer keeps the scan', async ({
  phone,
  page,
  camera,
  manager,
  staff,
}) => {
  const [first, second] = [await manager.issueVoucher(2000), await manager.issueVoucher(90_000)];
  const scanner = new ScannerScreen(page);
  await camera.showQr(first.code);
  await phone.open(staff, ScannerScreen.path);
  await scanner.button('Confirm').click();
  await expect(scanner.alert('Choose a customer')).toBeVisible();

  await camera.showQr(second.code);
  await expect(scanner.text('A different voucher is in view')).toBeVisible();
  await scanner.button('Add customer').click();
  await scanner.fill({ Name: 'Ana Soto', Phone: '555 777 1212' });
  await scanner.button('Add').click();
  await expect(scanner.voucher).toContainText(formatCode(first.code));
  await scanner.button('Confirm').click();
  await camera.waitForFrames(2);
  await expect(scanner.dialog).toContainText('$20.00');
  await scanner.button('Save').click();

  await expect(phone.text('Pay Ana Soto')).toBeVisible();
  expect(await voucherCashouts(manager)).toMatchObject([{ amountCents: 2000, voucherId: first.id }]);
  expect(await statusOf(manager, second)).toBe('issued');
  expect(phone.network.sent(LOOK_UP)).toHaveLength(1);
});

test('a voucher that is spent between look-up and Save is not paid', async ({
  phone,
  page,
  camera,
  manager,
  staff,
}) => {
  const dana = await addRegular(staff);
  const [taken, voided] = [await manager.issueVoucher(5000), await manager.issueVoucher(7000)];
  const scanner = new ScannerScreen(page);
  await camera.showQr(taken.code);
  await phone.open(staff, `${ScannerScreen.path}?customerId=${dana.id}`);
  await expect(scanner.voucher).toContainText('$50.00');
  await redeem(manager, await manager.addCustomer('Ana Soto', '555 777 1212'), taken);
  await scanner.confirmAndSave();
  await expect(scanner.alert('Already redeemed at 1:00 PM')).toContainText(
    'Alex Rivera paid $50.00 to Ana Soto',
  );

  await camera.showQr(voided.code);
  await camera.waitForFrames(2);
  await scanner.button('Scan next').click();
  await expect(scanner.voucher).toContainText('$70.00');
  await manager.post(`/vouchers/${voided.id}/void`);
  await scanner.confirmAndSave();
  await expect(scanner.alert('Voucher not valid')).toBeVisible();
  expect(await voucherCashouts(manager)).toMatchObject([{ staffId: manager.id }]);
});

test('rescanning your own voucher after a lost reply gives your receipt', async ({
  phone,
  page,
  camera,
  manager,
  staff,
}) => {
  await addRegular(staff);
  const voucher = await manager.issueVoucher(5000);
  const scanner = new ScannerScreen(page);
  await camera.showQr(voucher.code);
  await phone.open(staff, ScannerScreen.path);
  await scanner.button('Dana Ruiz').click();
  phone.network.loseReply(SAVE);
  const settling = phone.network.cut(SETTLE);
  await scanner.confirmAndSave();
  await expect(scanner.alert('No connection — cashout not saved')).toContainText('Don’t pay yet');

  // Look-ups get through here, and would answer "Already redeemed".
  await camera.showNothing();
  await camera.waitForFrames(2);
  await scanner.button('Scan next').click();
  await expect(scanner.aiming).toBeVisible();
  await camera.showQr(voucher.code);
  await expect(scanner.voucher).toContainText('Not confirmed');
  await expect(scanner.text('Dana Ruiz')).toBeVisible();

  await scanner.button('Scan next').click();
  settling.stop();
  await expect(phone.text(/saved after all/i)).toBeVisible();
  expect(phone.network.sent(LOOK_UP)).toHaveLength(1);
  expect(phone.network.sent(SAVE)).toHaveLength(1);
  expect(await voucherCashouts(manager)).toHaveLength(1);
});

test('a redemption that never arrived is kept through a restart, and paid once', async ({
  phone,
  page,
  camera,
  manager,
  staff,
}) => {
  await addRegular(staff);
  const voucher = await manager.issueVoucher(5000);
  const scanner = new ScannerScreen(page);
  await camera.showQr(voucher.code);
  await phone.open(staff, ScannerScreen.path);
  await scanner.button('Dana Ruiz').click();
  const straggler = phone.network.delay(SAVE);
  await scanner.confirmAndSave();
  await straggler.reached;

  await camera.showNothing();
  await phone.restart();
  await expect(scanner.text('Checked: nothing was saved')).toBeVisible();
  await expect(scanner.voucher).toContainText('$50.00');
  expect((await straggler.deliver()).body.code).toBe('request_retired');
  expect(await statusOf(manager, voucher)).toBe('issued');

  // A phone starts again at Home, and the Cashout tab must not invite typing the amount in.
  await phone.goTo('/cashout');
  await phone.button('Open voucher').click();
  await expect(scanner.voucher).toContainText(formatCode(voucher.code));
  await scanner.confirmAndSave();
  await phone.button('Next customer').click();
  expect(await voucherCashouts(manager)).toMatchObject([{ amountCents: 5000, customerName: 'Dana Ruiz' }]);
  const traces = async () =>
    JSON.stringify([await phone.storage(), page.url(), phone.network.sent().map((sent) => sent.url())]);
  await expect.poll(traces).not.toContain(voucher.code);
});
