import { formatCode } from '#core/codes';
import { FAILED_LOOKUPS_PER_MINUTE } from '#core/limits';
import { expect, test } from './fixtures/camera.js';
import { setVisibility } from './fixtures/visibility.js';
import { ScannerScreen } from './page-models/ScannerScreen.js';

const LOOK_UP = 'POST /vouchers/lookup';

test('only the server’s refusal, or a QR that is no voucher, is "Voucher not valid"', async ({
  phone,
  page,
  camera,
  server,
  manager,
  staff,
}) => {
  const good = await manager.issueVoucher(5000);
  const voided = await manager.issueVoucher(5000);
  await manager.post(`/vouchers/${voided.id}/void`);
  const foreign = await (await server.openStore({ storeName: 'Oak Avenue' })).issueVoucher(5000);
  const scanner = new ScannerScreen(page);
  const notValid = scanner.alert('Voucher not valid');
  const scanNext = async ({ code }) => {
    await camera.showQr(code);
    await camera.waitForFrames(2);
    await scanner.button('Scan next').click();
    await expect(scanner.text(formatCode(code))).toBeVisible();
  };

  await camera.showQr('WIFI:S:Maple;P:secret;;');
  await phone.open(staff, ScannerScreen.path);
  await expect(notValid).toContainText('This QR code is not a voucher');
  expect(phone.network.sent(LOOK_UP)).toHaveLength(0);
  for (const voucher of [voided, foreign]) {
    await scanNext(voucher);
    await expect(notValid).toBeVisible();
  }

  await phone.network.goOffline();
  phone.network.cut(LOOK_UP);
  await scanNext(good);
  await expect(scanner.alert('No connection')).toBeVisible();
  await expect(notValid).toBeHidden();
  await phone.network.restore();

  for (let guess = 0; guess < FAILED_LOOKUPS_PER_MINUTE; guess += 1) {
    await staff.attempt.post('/vouchers/lookup', { code: '000000000000' });
  }
  await scanner.button('Try again').click();
  await expect(scanner.alert('Too many attempts. Try again in 1 minute')).toBeVisible();
  await expect(notValid).toBeHidden();

  server.clock.set('2027-03-04T18:01:01.000Z');
  await scanner.button('Try again').click();
  await expect(scanner.voucher).toContainText('$50.00');
});

test('the camera stops in the background and off the screen, and scans again on return', async ({
  phone,
  page,
  camera,
  manager,
  staff,
}) => {
  const voucher = await manager.issueVoucher(5000);
  const scanner = new ScannerScreen(page);
  const expectRunning = (isRunning) => expect.poll(() => camera.isRunning()).toBe(isRunning);

  await phone.open(staff);
  await phone.tab('Cashout').click();
  await page.getByRole('radio', { name: 'Voucher' }).click();
  await expectRunning(true);
  await setVisibility(page, 'hidden');
  await expectRunning(false);
  await camera.showQr(voucher.code);
  await setVisibility(page, 'visible');
  await expect(scanner.voucher).toContainText('$50.00');
  await scanner.button('Back').click();
  await expectRunning(false);

  await camera.holdStart();
  await page.getByRole('radio', { name: 'Voucher' }).click();
  await expectRunning(true);
  await scanner.button('Back').click();
  await camera.finishStart();
  await expectRunning(false);
});

test('a decoder that could not be loaded says so, and loads on a second try', async ({
  phone,
  page,
  camera,
  manager,
  staff,
}) => {
  const scanner = new ScannerScreen(page);
  await camera.showQr((await manager.issueVoucher(5000)).code);
  await page.route('**/*.wasm', (route) => route.abort());
  await phone.open(staff, ScannerScreen.path);
  await expect(scanner.text('The camera did not start')).toBeVisible();
  await page.unroute('**/*.wasm');
  await scanner.button('Try again').click();
  await expect(scanner.voucher).toContainText('$50.00');
});

test.describe('before the camera is allowed', () => {
  test.use({ isCameraAllowed: false });

  test('it explains first, takes typed codes when denied, and scans once allowed', async ({
    phone,
    page,
    camera,
    manager,
    staff,
  }) => {
    const [typed, scanned] = [await manager.issueVoucher(2500), await manager.issueVoucher(5000)];
    const scanner = new ScannerScreen(page);
    await phone.open(staff, ScannerScreen.path);
    await expect(scanner.text('Scan with the camera')).toBeVisible();
    await scanner.button('Continue').click();
    await expect(scanner.text('The camera is not allowed')).toBeVisible();

    await scanner.fill({ 'Voucher code': typed.code.slice(1) });
    await scanner.button('Look up').click();
    await expect(scanner.alert('a code has 12 characters, and this has 11')).toBeVisible();
    await scanner.typeCode('oooo-iiii-llll');
    await expect(scanner.alert('Voucher not valid')).toBeVisible();
    await expect(scanner.text('0000 1111 1111')).toBeVisible();
    await scanner.button('Edit code').click();
    await expect(scanner.field('Voucher code')).toHaveValue('oooo-iiii-llll');
    await scanner.typeCode(
      ` ${formatCode(typed.code).toLowerCase().replaceAll('0', 'o').replaceAll('1', 'l')} `,
    );
    await expect(scanner.voucher).toContainText('$25.00');

    await scanner.button('Next code').click();
    await camera.showQr(scanned.code);
    await camera.allow();
    await scanner.button('Try again').click();
    await expect(scanner.voucher).toContainText('$50.00');
  });
});

test('without a camera, a code is typed and paid above the keyboard of a small phone', async ({
  phone,
  page,
  manager,
  staff,
}) => {
  await staff.addCustomer();
  const voucher = await manager.issueVoucher(999_999_999);
  const scanner = new ScannerScreen(page);
  await page.addInitScript(() => (navigator.mediaDevices.enumerateDevices = async () => []));
  await page.setViewportSize({ width: 320, height: 568 });
  await phone.open(staff, ScannerScreen.path);
  await expect(scanner.text('No camera found')).toBeVisible();

  // What the keyboard leaves of 568.
  await page.setViewportSize({ width: 320, height: 300 });
  await scanner.fill({ 'Voucher code': voucher.code });
  await expect(scanner.button('Look up')).toBeInViewport({ ratio: 1 });
  await scanner.field('Voucher code').press('Enter');
  await scanner.fill({ 'Name or phone': 'ruiz' });
  const match = page.getByRole('button', { name: /^Dana Ruiz/ });
  for (const part of [scanner.voucher, scanner.field('Name or phone'), match]) {
    await expect(part).toBeInViewport({ ratio: 1 });
  }
  await match.click();
  await page.setViewportSize({ width: 320, height: 568 });
  await scanner.confirmAndSave();
  await expect(phone.text('Pay Dana Ruiz')).toBeVisible();
  expect((await manager.get('/cashouts')).items).toMatchObject([{ amountCents: 999_999_999 }]);
});
