import fs from 'node:fs';
import path from 'node:path';
import { expect } from './fixtures/index.js';
import { keptForOffline, OWN_REPORT } from './fixtures/shifts.js';
import { cachedPaths, storedOnPhone, test, upgradedApp } from './fixtures/webApp.js';
import { AppScreen } from './page-models/AppScreen.js';
import { CashoutScreen } from './page-models/CashoutScreen.js';
import { ScannerScreen } from './page-models/ScannerScreen.js';

const NEW_VERSION = 'A new version is ready';

test('any link opens with no connection, and a draft typed there syncs later', async ({
  phone,
  page,
  server,
  staff,
}) => {
  await phone.open(staff, '/');
  await storedOnPhone(page);
  await keptForOffline(phone);
  await server.stop();
  await phone.network.goOffline();

  await phone.goTo('/cashouts?type=bonus');
  await expect(phone.heading('Cashouts')).toBeVisible();
  await phone.goTo('/shift');
  await phone.button('Thursday, March 4').click();
  await phone.fill({ Start: '200' });
  await phone.restart();
  await expect(phone.field('Start')).toHaveValue(/^200/);
  await expect(page.evaluate(() => fetch('/api/v1/health'))).rejects.toThrow('Failed to fetch');
  expect((await cachedPaths(page)).filter((path) => /^\/api|\.wasm$/.test(path))).toEqual([]);

  await server.start();
  await phone.network.restore();
  await expect.poll(async () => (await staff.get(OWN_REPORT)).startCents).toBe(20000);
  await phone.goTo('/api/v1/health');
  await expect(page.locator('#root')).toHaveCount(0);
});

test('the decoder is stored once used, and reads a code with no connection', async ({
  phone,
  page,
  server,
  camera,
  manager,
}) => {
  const { code } = await manager.issueVoucher(2500);
  const scanner = new ScannerScreen(page);
  await phone.open(manager, '/');
  await storedOnPhone(page);
  await camera.showQr(code);
  await phone.goTo('/scan');
  await expect(scanner.voucher).toContainText('$25.00');
  await expect.poll(() => cachedPaths(page)).toContainEqual(expect.stringMatching(/\.wasm$/));

  await server.stop();
  const lookup = page.waitForRequest('**/vouchers/lookup');
  await phone.restart();
  expect((await lookup).postData()).toContain(code);
  await server.start();
});

test('an open version pays out after an upgrade, and the new one waits for a tap between payouts', async ({
  phone,
  page,
  staff,
  upgradeServer,
}) => {
  const form = new CashoutScreen(page);
  const { name } = await staff.addCustomer();
  await phone.open(staff, '/cashout');
  await storedOnPhone(page);
  await form.enter({ customer: name, amount: '40' });

  await upgradeServer();
  await phone.tab('Home').click();
  await expect(phone.heading('Maple Street')).toBeVisible();
  await expect(phone.text(NEW_VERSION)).toBeHidden();
  await phone.tab('Cashout').click();
  await form.confirmAndSave();
  await phone.button('Next customer').click();
  await phone.tab('Home').click();
  await expect(phone.text(NEW_VERSION)).toBeVisible();
  await expect(upgradedApp(page)).toHaveCount(0);

  await phone.button('Update').dblclick();
  await expect(upgradedApp(page)).toHaveCount(1);
  await expect(phone.text('$40.00').first()).toBeVisible();
  await expect(phone.text(NEW_VERSION)).toBeHidden();
});

test('an update waits for an unsynced draft, and leaves another tab alone', async ({
  phone,
  page,
  server,
  staff,
  upgradeServer,
}) => {
  await phone.open(staff, '/shift');
  await storedOnPhone(page);
  const otherTab = new AppScreen(await page.context().newPage());
  await otherTab.page.goto(`${server.url}/cashout`);
  await otherTab.fill({ Amount: '15' });
  const saving = phone.network.cut(/^PUT /);
  await phone.fill({ Start: '200' });

  await upgradeServer();
  await expect(phone.text(NEW_VERSION)).toBeHidden();
  await phone.tab('Home').click();
  await phone.button('Update').click();
  await expect(phone.text(/^Your report for Thursday, March 4 has not synced/)).toBeVisible();
  await expect(upgradedApp(page)).toHaveCount(0);

  saving.stop();
  await phone.button('Update').click();
  await expect(upgradedApp(page)).toHaveCount(1);
  expect((await staff.get(OWN_REPORT)).startCents).toBe(20000);

  await expect(otherTab.field('Amount')).toHaveValue(/^15/);
  await otherTab.fill({ Amount: '' });
  await otherTab.tab('Home').click();
  await expect(upgradedApp(otherTab.page)).toHaveCount(0);
  await otherTab.button('Update').click();
  await expect(upgradedApp(otherTab.page)).toHaveCount(1);
});

test('an update is announced although its first download broke off', async ({
  phone,
  page,
  staff,
  webRoot,
  upgradeServer,
}) => {
  await phone.open(staff, '/');
  await storedOnPhone(page);
  fs.appendFileSync(
    path.join(webRoot, 'sw.js'),
    "addEventListener('install', (e) => e.waitUntil(Promise.reject()));",
  );
  const state = await page.evaluate(async () => {
    const { installing } = await (await navigator.serviceWorker.ready).update();
    await new Promise((resolve) => installing.addEventListener('statechange', resolve));
    return installing.state;
  });
  expect(state).toBe('redundant');
  await expect(phone.text(NEW_VERSION)).toBeHidden();

  await upgradeServer();
  await expect(phone.text(NEW_VERSION)).toBeVisible();
});
