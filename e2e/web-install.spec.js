// Chromium's own verdict and prompt are in first-evening.spec.js.
import { devices } from '@playwright/test';
import { CREATE, NOT_SAVED, RETIRED, SETTLE, test } from './fixtures/cashoutForm.js';
import { expect } from './fixtures/index.js';
import { offerInstallPrompt } from './fixtures/installPrompt.js';
import { OWN_REPORT } from './fixtures/shifts.js';
import { Guide } from './tour/Guide.js';
import { allowLargeText } from './tour/largeText.js';

const OFFER = 'Install Store Staff';

for (const [answer, prompts] of [
  ['Install', 1],
  ['No thanks', 0],
]) {
  test(`after “${answer}”, Home does not offer installing again`, async ({ phone, page, staff }) => {
    await phone.open(staff, '/');
    await offerInstallPrompt(page);
    await phone.button(answer).click();
    await expect(phone.text(OFFER)).toBeHidden();
    expect(await page.evaluate(() => window.installPrompts)).toBe(prompts);

    await phone.restart();
    await offerInstallPrompt(page);
    await expect(phone.heading('Maple Street')).toBeVisible();
    await expect(phone.text(OFFER)).toBeHidden();
  });
}

test('the app asks the browser to keep its storage', async ({ phone, page, staff }) => {
  await page.addInitScript(() => (navigator.storage.persist = async () => (window.wasAskedToKeep = true)));
  await phone.open(staff, '/');
  await expect.poll(() => page.evaluate(() => window.wasAskedToKeep)).toBe(true);
});

test.describe('on an iPhone', () => {
  test.use({ userAgent: devices['iPhone 15'].userAgent, viewport: { width: 320, height: 640 } });

  test('the steps come once the drafts have synced', async ({ phone, page, staff }) => {
    const guide = new Guide(phone);
    await allowLargeText(page);
    await phone.open(staff, '/shift');
    const saving = phone.network.cut(/^PUT /);
    await phone.fill({ Start: '200' });
    await phone.tab('Home').click();
    await phone.button('Install').click();
    await guide.look('Your report for Thursday, March 4 has not synced');
    await expect(phone.dialog).toBeHidden();

    saving.stop();
    await phone.button('Install').click();
    await guide.look('Tap Add to Home Screen');
    expect((await staff.get(OWN_REPORT)).startCents).toBe(20000);
    await phone.button('Done').click();
    await expect(phone.text(OFFER)).toBeHidden();
  });

  test('the offer waits until a cashout is settled and seen to', async ({ phone, form }) => {
    phone.network.cut(CREATE);
    const settling = phone.network.cut(SETTLE);
    await form.confirmAndSave();
    await expect(form.alert(NOT_SAVED)).toBeVisible();
    await phone.goTo('/');
    await expect(phone.alert(NOT_SAVED)).toBeVisible();
    await expect(phone.text(OFFER)).toBeHidden();

    settling.stop();
    await expect(phone.text(RETIRED)).toBeVisible();
    await expect(phone.text(OFFER)).toBeHidden();
    await phone.button('Dismiss').click();
    await expect(phone.text(OFFER)).toBeVisible();
  });

  test('the installed app makes no offer', async ({ phone, page, staff }) => {
    await page.addInitScript(() => (navigator.standalone = true));
    await phone.open(staff, '/');
    await expect(phone.heading('Maple Street')).toBeVisible();
    await expect(phone.text(OFFER)).toBeHidden();
  });
});
