import { reconnect } from './fixtures/cashoutForm.js';
import { expect, test as base } from './fixtures/index.js';
import { VouchersScreen } from './page-models/VouchersScreen.js';

const ISSUE = 'POST /vouchers/batch';
const SETTLE = 'POST /vouchers/settle';
const WENT_THROUGH = 'Your earlier attempt went through';

const test = base.extend({
  vouchers: async ({ phone, page, manager }, use) => {
    await phone.open(manager, VouchersScreen.path);
    await use(new VouchersScreen(page));
  },
});

/** Issues an order, and lets settling get through only once it is tapped. */
const issueAndSettle = async ({ network }, vouchers, noSettle, ...order) => {
  const settle = network.hold(SETTLE);
  noSettle.stop();
  await vouchers.issue(...order);
  settle.release();
};

test('an order in doubt cannot be put away, and issuing it again gives the same vouchers', async ({
  phone,
  manager,
  vouchers,
}) => {
  phone.network.loseReply(ISSUE);
  const noSettle = phone.network.cut(SETTLE);
  await vouchers.issue('20', '10');
  await vouchers.button('Cancel').click();
  await expect(vouchers.text('Issuing 10 vouchers of $20.00 was not confirmed')).toBeVisible();
  await expect(vouchers.button('Dismiss')).toBeHidden();

  await vouchers.issue('30', '2');
  await expect(vouchers.alert('Issuing 10 vouchers of $20.00')).toContainText(
    '2 vouchers of $30.00 was not sent',
  );
  await vouchers.button('Cancel').click();

  await issueAndSettle(phone, vouchers, noSettle, '20', '10');
  await expect(vouchers.text(WENT_THROUGH)).toBeVisible();
  expect(await manager.get('/vouchers')).toMatchObject({ outstandingCount: 10 });
  expect(phone.network.sent(ISSUE)).toHaveLength(1);
});

test('a second Issue, tapped while the app is already asking about the first, issues nothing more', async ({
  phone,
  manager,
  vouchers,
}) => {
  phone.network.loseReply(ISSUE);
  const slowSettle = phone.network.holdReply(SETTLE);
  await vouchers.issue('20', '10');
  await slowSettle.reached;
  await vouchers.button('Issue').click();
  await expect(vouchers.button('Issuing…')).toBeVisible();
  slowSettle.release();

  await expect(vouchers.text(WENT_THROUGH)).toBeVisible();
  await vouchers.button('Back').click();
  await expect(vouchers.outstanding).toHaveText('$200.00');
  expect(phone.network.sent(ISSUE)).toHaveLength(1);
  expect(await manager.get('/vouchers')).toMatchObject({ outstandingCount: 10 });
});

test('a lost reply issues once, even after a restart and with another amount', async ({
  phone,
  manager,
  vouchers,
}) => {
  phone.network.loseReply(ISSUE);
  const noSettle = phone.network.cut(SETTLE);
  await vouchers.issue('50', '3');
  await expect(vouchers.alert('was not confirmed')).toBeVisible();

  await phone.restart();
  await expect(vouchers.text('Issuing 3 vouchers of $50.00 was not confirmed')).toBeVisible();
  await issueAndSettle(phone, vouchers, noSettle, '60', '2');
  await expect(vouchers.text(WENT_THROUGH)).toBeVisible();
  await expect(vouchers.heading('3 vouchers of $50.00')).toBeVisible();
  await vouchers.button('Back').click();
  await expect(vouchers.outstanding).toHaveText('$150.00');
  await expect(vouchers.text(/was not confirmed/)).toBeHidden();
  await expect(vouchers.text('Your order of 2 vouchers of $60.00 was not issued.')).toBeVisible();

  // One that was shown may have been handed out, so it is never brought back as new.
  phone.network.loseReply(ISSUE);
  await vouchers.issue('60');
  const foundCode = await vouchers.shownCode();
  await vouchers.button('Back').click();
  await expect(vouchers.text(/was not confirmed/)).toBeHidden();
  await vouchers.issue('60');
  expect(await vouchers.shownCode()).not.toBe(foundCode);
  expect(await manager.get('/vouchers')).toMatchObject({ outstandingCount: 5, outstandingCents: 27_000 });
  expect(JSON.stringify(await phone.storage())).not.toContain(foundCode);
});

test('an order that never arrived is ruled out, and is issued only by a tap', async ({
  phone,
  manager,
  vouchers,
}) => {
  const straggler = phone.network.delay(ISSUE);
  await vouchers.issue('20', '4');
  await vouchers.button('Cancel').click();
  await reconnect(phone);
  await expect(vouchers.text('Your order of 4 vouchers of $20.00 was not issued.')).toBeVisible();
  expect((await straggler.deliver()).body.code).toBe('request_retired');

  await vouchers.button('Try again').click();
  await vouchers.button('Issue').click();
  await expect(vouchers.heading('4 vouchers of $20.00')).toBeVisible();
  expect(await manager.get('/vouchers')).toMatchObject({ outstandingCount: 4 });
});
