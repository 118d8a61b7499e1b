// Retakes the README's pictures from the demo store, in Chromium at phone size.
import fs from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { chromium } from '@playwright/test';
import { addDays } from '#core/dates';
import { fillDemoStore } from '#server/demo/fill.js';
import { bodyOrThrow, createMember } from '#server/testing/client.js';
import { startTestServer, TEST_TODAY } from '#server/testing/server.js';
import { FakeCamera, fakeCameraFlags } from '../e2e/fixtures/camera.js';
import { Phone } from '../e2e/fixtures/phone.js';
import { CashoutScreen } from '../e2e/page-models/CashoutScreen.js';
import { ScannerScreen } from '../e2e/page-models/ScannerScreen.js';
import { launchOptionsWith } from './chromium.js';
import { rootDir, webDir } from './paths.js';
import { buildWeb } from './webBuild.js';

const PHONE = { viewport: { width: 390, height: 844 }, deviceScaleFactor: 1.5, permissions: ['camera'] };
const SETTLING_MS = 800;

const visitScreens = async ({ phone, camera, manager, staff, shoot }) => {
  await phone.open(staff, '/');
  await phone.text('Draft · synced').waitFor();
  await shoot('home');

  const cashout = new CashoutScreen(phone.page);
  await phone.tab('Cashout').click();
  await cashout.recentCustomers.nth(2).click();
  await cashout.usualAmounts.nth(1).click();
  await shoot('cashout');

  await camera.showQr((await manager.issueVoucher(5000)).code);
  await phone.goTo(ScannerScreen.path);
  await cashout.recentCustomers.first().click();
  await shoot('voucher');
  await cashout.confirmAndSave();
  await phone.button('Next customer').waitFor();
  await shoot('receipt');

  await phone.tab('Shift').click();
  await phone.field('Start').waitFor();
  await shoot('shift-report');

  await phone.open(manager, `/store-report?date=${addDays(TEST_TODAY, -2)}`);
  await phone.text('Profit').first().waitFor();
  await shoot('store-report');
};

// The demo store takes this computer's timezone.
process.env.TZ = 'America/New_York';
await buildWeb();
const scratchDir = await fs.mkdtemp(path.join(os.tmpdir(), 'store-staff-screenshots-'));
const videoFile = path.join(scratchDir, 'view.y4m');
const server = await startTestServer({ webRoot: webDir });
const browser = await chromium.launch(await launchOptionsWith(await fakeCameraFlags(videoFile)));
try {
  const signIn = async ({ email, password }) => {
    const session = bodyOrThrow(await server.call('POST', '/auth/sign-in', { body: { email, password } }));
    return Object.assign(createMember(server, session), { password });
  };
  const [manager, staff] = await Promise.all((await fillDemoStore(server)).map(signIn));
  const page = await browser.newPage(PHONE);
  const shoot = async (name) => {
    await page.waitForTimeout(SETTLING_MS);
    await page.screenshot({ path: path.join(rootDir, 'docs', 'screenshots', `${name}.png`) });
  };
  const camera = new FakeCamera(page, videoFile);
  await visitScreens({ phone: new Phone(page, server), camera, manager, staff, shoot });
} finally {
  await browser.close();
  await server.close();
  await fs.rm(scratchDir, { recursive: true });
}
