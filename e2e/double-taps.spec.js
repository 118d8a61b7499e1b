import { submitShift, TODAY } from './fixtures/days.js';
import { expect, test } from './fixtures/index.js';
import { doubleTap } from './fixtures/taps.js';
import { CashoutScreen } from './page-models/CashoutScreen.js';
import { ReceiptScreen } from './page-models/ReceiptScreen.js';
import { ShiftReportScreen } from './page-models/ShiftReportScreen.js';

test.use({ viewport: { width: 375, height: 667 } });

/** A point in both boxes. Without one, a test of a double tap would prove nothing. */
const spotIn = (...boxes) => {
  const middle = (start, length) => {
    const from = Math.max(...boxes.map((box) => box[start]));
    const to = Math.min(...boxes.map((box) => box[start] + box[length]));
    expect(to - from, `the controls overlap: ${JSON.stringify(boxes)}`).toBeGreaterThan(2);
    return (from + to) / 2;
  };
  return { x: middle('x', 'width'), y: middle('y', 'height') };
};

const enabledIn = (dialog, name) => dialog.getByRole('button', { name, exact: true, disabled: false });

/** Opens a dialog to find where its `inner` button comes to lie over `opener`, then closes it again. */
const spotOver = async (opener, inner) => {
  await opener.scrollIntoViewIfNeeded();
  const below = await opener.boundingBox();
  await opener.tap();
  const spot = spotIn(below, await inner.boundingBox());
  await opener.page().keyboard.press('Escape');
  await expect(inner).toBeHidden();
  return spot;
};

/** A summary with a warning and two long texts fills the screen, so its Save lies over the footer's button. */
const enterTallCashout = async (phone, staff) => {
  const dana = await staff.addCustomer();
  await staff.pay(dana, 4000);
  await phone.open(staff, `/cashout?customerId=${dana.id}`);
  const form = new CashoutScreen(phone.page);
  await expect(form.button('Change customer')).toBeVisible();
  await form.enter({ type: 'Without proof', amount: '40', reason: 'The printer jammed. '.repeat(5) });
  return form;
};

test('a double tap on Confirm leaves the summary and its warning to be read', async ({ phone, staff }) => {
  const form = await enterTallCashout(phone, staff);
  const [confirm, save] = [form.button('Confirm'), enabledIn(form.dialog, 'Save')];
  await doubleTap(confirm, { spot: await spotOver(confirm, save), until: save });

  await expect(form.dialog).toContainText('Paid already?');
  await enabledIn(form.dialog, 'Back').tap();
  expect((await staff.get('/cashouts')).items).toHaveLength(1);
});

test('a double tap on Save leaves the receipt on the screen', async ({ phone, page, staff }) => {
  const form = await enterTallCashout(phone, staff);
  const receipt = new ReceiptScreen(page);
  const [save, next] = [enabledIn(form.dialog, 'Save'), receipt.button('Next customer')];
  const spot = await spotOver(form.button('Confirm'), save);
  await form.confirm();
  await doubleTap(save, { spot, until: next });

  spotIn(await next.boundingBox(), { x: spot.x - 2, y: spot.y - 2, width: 4, height: 4 });
  await expect(receipt.slip).toBeVisible();
  await page.touchscreen.tap(spot.x, spot.y);
  await expect(receipt.slip).toBeHidden();
});

test('a double tap on Reverse reverses once, with no error', async ({ phone, page, manager }) => {
  const cashout = await manager.pay(await manager.addCustomer(), 4000);
  const reversals = [];
  page.on('request', (request) => request.url().endsWith('/reverse') && reversals.push(request));
  await phone.open(manager, `/receipts/${cashout.id}`);
  const reverse = enabledIn(phone.dialog, 'Reverse');

  await doubleTap(phone.button('Reverse cashout'), { until: reverse });
  await expect(phone.field('Reason')).toBeFocused();
  await expect(phone.field('Reason')).toHaveAttribute('aria-invalid', 'false');

  await phone.fill({ Reason: 'Wrong amount' });
  // A slow phone handles a waiting tap before any timer, but after the promises that the first tap started.
  await reverse.evaluate(async (button) => {
    button.click();
    for (let turn = 0; turn < 200; turn += 1) await Promise.resolve();
    button.click();
  });
  await expect(phone.text('Cashout reversed')).toBeVisible();
  await expect(phone.dialog).toBeHidden();
  expect(reversals).toHaveLength(1);
});

test('a double tap on No activity zeroes one machine, and Next takes every tap', async ({
  phone,
  manager,
  staff,
}) => {
  await manager.addMachines(12);
  await phone.open(staff, '/shift');
  const shift = new ShiftReportScreen(phone.page);
  // What an open keyboard leaves: each machine then scrolls into the place of the one before.
  await phone.page.setViewportSize({ width: 375, height: 480 });
  await shift.progress('0 of 12').tap();
  await shift.button('No activity on Machine 1').tap();
  const second = await shift.button('No activity on Machine 2').boundingBox();

  await doubleTap(shift.button('No activity on Machine 2'));
  await expect(shift.field('Machine 3 IN 1')).toHaveValue('');
  await expect(shift.field('Machine 3 IN 1')).toBeFocused();
  spotIn(second, await shift.button('No activity on Machine 3').boundingBox());

  await doubleTap(shift.button('Next field'));
  await expect(shift.field('Machine 3 OUT 1')).toBeFocused();
});

test('a double tap on a shift’s Submit stops at the review, where a key goes on at once', async ({
  phone,
  manager,
  staff,
}) => {
  await manager.addMachines(1);
  await phone.page.setViewportSize({ width: 320, height: 568 });
  await phone.open(staff, '/shift');
  const shift = new ShiftReportScreen(phone.page);
  await shift.fillMachine('Machine 1', ['0', '0', '500', '0']);
  await shift.fill({ Start: '200' });
  await shift.button('Done').tap();
  const [submit, send] = [shift.button('Submit'), enabledIn(shift.dialog, 'Submit')];
  await doubleTap(submit, { spot: await spotOver(submit, send), until: send });

  await expect(send).toBeVisible();
  expect((await staff.get(`/days/${TODAY}/shift-report`)).status).toBe('draft');
  await send.press('Enter');
  await expect(shift.badge).toContainText('Submitted');
});

test('a double tap on the store report’s Submit does not open Lock day', async ({
  phone,
  page,
  manager,
  staff,
}) => {
  const [machine] = await manager.addMachines(1);
  await submitShift(staff, TODAY, [[machine, [100, 0, 0, 0]]]);
  await phone.open(manager, `/store-report?date=${TODAY}`);
  await phone.fill({ 'Bank Start': '500' });
  await doubleTap(phone.button('Submit'), { until: phone.button('Reopen') });

  await phone.button('Reopen').tap();
  await expect(phone.dialog).toBeVisible();
  expect(page.url()).not.toContain('/lock');
});
