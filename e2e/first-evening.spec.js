// The real `store-staff` command on an empty folder, reached by name over HTTPS.
import { createHash, X509Certificate } from 'node:crypto';
import { join } from 'node:path';
import { test as base, chromium, expect } from '@playwright/test';
import { makeCertificateIn, needsOpenssl } from '#server/testing/certificate.js';
import { createTestLocation } from '#server/testing/database.js';
import { startServerProcess } from '#server/testing/process.js';
import { findChromium } from '../scripts/chromium.js';
import { FakeCamera, fakeCameraFlags } from './fixtures/camera.js';
import { putAway } from './fixtures/index.js';
import { Phone } from './fixtures/phone.js';
import { scanLink } from './fixtures/pictures.js';
import { storedOnPhone } from './fixtures/webApp.js';
import { CashoutScreen } from './page-models/CashoutScreen.js';
import { CustomersScreen } from './page-models/CustomersScreen.js';
import { GuestScreens } from './page-models/GuestScreens.js';
import { ManageScreens } from './page-models/ManageScreens.js';
import { ReceiptScreen } from './page-models/ReceiptScreen.js';
import { ScannerScreen } from './page-models/ScannerScreen.js';
import { VouchersScreen } from './page-models/VouchersScreen.js';

// A browser trusts a loopback address even without HTTPS, so the phones know the server only by this name.
const SITE = { url: 'https://store.test' };

const publicKeyHash = (cert) =>
  createHash('sha256')
    .update(new X509Certificate(cert).publicKey.export({ type: 'spki', format: 'der' }))
    .digest('base64');

const test = base.extend({
  location: async ({}, use) => {
    const location = await createTestLocation();
    await use(location);
    await location.remove();
  },

  certificate: ({ location }, use) => use(makeCertificateIn(location.dataDir)),

  server: async ({ location, certificate: { certFile, keyFile } }, use) => {
    const args = ['--tls-cert', certFile, '--tls-key', keyFile, '--public-url', SITE.url];
    const server = await startServerProcess(location, { args });
    await use(server);
    await server.kill();
  },

  /** Each phone is a whole Chromium with a profile and a camera, since a private window can install nothing. */
  newPhone: async ({ location, certificate, server, launchOptions }, use) => {
    const phones = [];
    await use(async () => {
      const videoFile = join(location.dataDir, `camera-${phones.length}.y4m`);
      const context = await chromium.launchPersistentContext('', {
        executablePath: await findChromium(),
        serviceWorkers: 'allow',
        args: [
          ...launchOptions.args,
          ...(await fakeCameraFlags(videoFile)),
          '--no-proxy-server',
          `--host-resolver-rules=MAP * ${new URL(server.url).host}`,
          `--ignore-certificate-errors-spki-list=${publicKeyHash(certificate.cert)}`,
        ],
      });
      const phone = await Phone.create(context.pages()[0], SITE);
      phones.push(phone);
      return { phone, camera: new FakeCamera(phone.page, videoFile) };
    });
    await Promise.all(phones.map((phone) => putAway(phone).finally(() => phone.page.context().close())));
  },
});

test.skip(Boolean(needsOpenssl.skip), 'openssl is not installed');

test('from an empty server over HTTPS to an invited phone that redeems a voucher', async ({
  server,
  newPhone,
}) => {
  test.slow();
  const { phone: alex } = await newPhone();
  const { phone: sam, camera } = await newPhone();
  const vouchers = new VouchersScreen(alex.page);

  await test.step('the owner sets up a store by the printed link', async () => {
    await alex.goTo(server.setUpLink());
    await new GuestScreens(alex.page).setUp({
      storeName: 'Maple Street',
      displayName: 'Alex Rivera',
      email: 'alex@example.com',
      password: 'a long password',
    });
    await expect(alex.heading('Maple Street')).toBeVisible();
    await expect(alex.page).toHaveURL(`${SITE.url}/`);
  });

  await test.step('a second phone joins by the invitation’s QR code', async () => {
    await alex.goTo('/manage/staff');
    await new ManageScreens(alex.page).invite('sam@example.com');
    await scanLink(sam, alex, SITE);
    await new GuestScreens(sam.page).join({ displayName: 'Sam Okafor', password: 'another password' });
    await expect(sam.heading('Maple Street')).toBeVisible();
  });

  await test.step('Chromium finds the app installable, and its prompt reaches Home', async () => {
    const session = await sam.page.context().newCDPSession(sam.page);
    expect(await session.send('Page.getInstallabilityErrors')).toEqual({ installabilityErrors: [] });
    expect(await session.send('Page.getAppManifest')).toMatchObject({
      errors: [],
      manifest: { name: 'Store Staff' },
    });
    await expect(sam.text('Install Store Staff')).toBeVisible();
    await storedOnPhone(sam.page);
  });

  await test.step('it scans a voucher from the owner’s screen, and pays it', async () => {
    const customers = new CustomersScreen(sam.page);
    await customers.tab('Customers').click();
    await customers.add('Dana Ruiz', '555 201 3344');
    await expect(customers.dialog).toBeHidden();

    await alex.goTo(VouchersScreen.path);
    await vouchers.issue('50');
    await camera.allow();
    await camera.show(await vouchers.qr.screenshot(), { degrees: 8 });

    const scanner = new ScannerScreen(sam.page);
    await sam.tab('Home').click();
    await sam.button('Scan voucher').click();
    await expect(scanner.voucher).toContainText('$50.00');
    await new CashoutScreen(sam.page).chooseCustomer('Dana Ruiz');
    await scanner.confirmAndSave();
    const receipt = new ReceiptScreen(sam.page);
    await expect(receipt.payPrompt).toHaveText('Pay Dana Ruiz');
    await expect(receipt.slip).toContainText('$50.00');

    await alex.restart();
    await vouchers.link('Receipt').click();
    await expect(new ReceiptScreen(alex.page).slip).toContainText('Sam Okafor');
  });
});
