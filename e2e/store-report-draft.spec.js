import { readStoreReport, submitStoreReport, TODAY } from './fixtures/days.js';
import { expect, test } from './fixtures/index.js';
import { StoreReportScreen } from './page-models/StoreReportScreen.js';

const NOTE = 'What were the expenses for?';

let screen;
test.beforeEach(async ({ page, phone, manager }) => {
  screen = new StoreReportScreen(page);
  await phone.open(manager, `/store-report?date=${TODAY}`);
  await screen.fill({ 'Bank Start': '500' });
});

test('a note is kept in the draft, submitted, and printed', async ({ phone, manager }) => {
  await screen.button('Add a note').click();
  await expect(screen.field(NOTE)).toBeFocused();
  await screen.fill({ [NOTE]: 'x'.repeat(501) });
  await screen.button('Submit').click();
  await expect(screen.field(NOTE)).toBeFocused();

  const note = 'Ice <b>and</b> cups';
  await screen.fill({ [NOTE]: note });
  await expect.poll(() => readStoreReport(manager, TODAY)).toMatchObject({ status: 'draft', note });
  await phone.restart();
  await expect(screen.field(NOTE)).toHaveValue(note);
  await screen.button('Submit').click();
  await expect(screen.inputs).toHaveCount(0);
  await expect(screen.text(note)).toBeVisible();
  await expect(await screen.print('Short')).toContainText(`Note: ${note}`);
});

test('the footer’s error goes when the connection, the figures or the report move on', async ({
  phone,
  manager,
}) => {
  phone.network.cut();
  await screen.button('Submit').click();
  await expect(screen.alert('No connection. Your figures')).toBeVisible();
  await phone.network.restore();
  await expect(screen.alert('Not submitted yet')).toBeVisible();
  await screen.fill({ Labor: '1' });
  await expect(screen.alert('Your figures are kept')).toBeHidden();

  const submit = phone.network.hold('POST /store-report/submit');
  await screen.button('Submit').click();
  await submit.reached;
  await submitStoreReport(manager, TODAY, { laborCents: 200 });
  submit.release();
  await expect(screen.alert(/already submitted/i)).toBeVisible();
  await manager.post(`/days/${TODAY}/reopen`, { storeReport: true });
  await screen.row('Machines IN').click();
  await screen.button('Back').click();
  await expect(screen.notice('Reopened by')).toBeVisible();
  await expect(screen.alert(/already submitted/i)).toBeHidden();
});
