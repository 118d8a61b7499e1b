import { randomUUID } from 'node:crypto';
import { formatCode, formatReceiptId } from '#core/codes';
import { expect, test } from './fixtures/index.js';
import { photograph, readQrCodes } from './fixtures/pictures.js';
import { VouchersScreen } from './page-models/VouchersScreen.js';

// US Letter and A4 are both at least this wide between the sheet's margins.
const PAPER = { width: 718, height: 1000 };

const issueBatch = async (manager, count, amountCents) =>
  (await manager.post('/vouchers/batch', { clientRequestId: randomUUID(), amountCents, count })).items;

const redeem = async (member, { code }) =>
  member.pay(await member.addCustomer(), undefined, { type: 'voucher', voucherCode: code });

const pageCountOf = async (paper, options) =>
  (await paper.pdf(options)).toString('latin1').match(/\/Type \/Page\b/g).length;

test('the printed ticket decodes, also rotated, small and blurred', async ({ phone, page, server }) => {
  const manager = await server.openStore({ storeName: '<b>Maple</b> & Sons' });
  const vouchers = new VouchersScreen(page);
  await phone.open(manager, VouchersScreen.path);
  await expect(vouchers.text('No vouchers yet')).toBeVisible();
  await vouchers.issue('19,99');
  const code = await vouchers.shownCode();
  expect((await manager.get('/vouchers')).items).toMatchObject([{ code, amountCents: 1999 }]);

  const paper = await vouchers.print();
  const ticket = paper.getByRole('article');
  await expect(ticket).toHaveText(
    `<b>Maple</b> & Sons $19.99 ${formatCode(code)} Voucher · pays once Issued Mar 4, 2027`,
  );
  expect(await pageCountOf(paper, { preferCSSPageSize: true })).toBe(1);

  const printed = await ticket.screenshot();
  const poses = [
    { heightPx: 440 },
    { heightPx: 400, degrees: 37 },
    { heightPx: 400, degrees: 180 },
    { heightPx: 120 },
    { heightPx: 440, blurPx: 2.5 },
    { heightPx: 220, degrees: -20, blurPx: 1 },
  ];
  for (const pose of poses) {
    expect(await readQrCodes((await photograph(paper, printed, pose)).png), JSON.stringify(pose)).toEqual([
      code,
    ]);
  }
});

test('a batch of 100 prints as nine sheets, and a reprint leaves out what is spent', async ({
  phone,
  page,
  manager,
}) => {
  const vouchers = new VouchersScreen(page);
  await phone.open(manager, VouchersScreen.path);
  await vouchers.issue('0', '101');
  await expect(vouchers.alert('Enter an amount above zero')).toBeVisible();
  await expect(vouchers.alert('Issue 1 to 100 vouchers at a time')).toBeVisible();
  await vouchers.fill({ Amount: '25', 'How many': '100' });
  await expect(vouchers.dialog).toContainText('$2,500.00');
  await vouchers.button('Issue').dblclick();
  await expect(vouchers.heading('100 vouchers of $25.00')).toBeVisible();

  const [{ clientRequestId }] = (await manager.get('/vouchers')).items;
  const { items } = await manager.get(`/vouchers/batch/${clientRequestId}`);
  const paper = await vouchers.print('Print 100');
  await paper.setViewportSize(PAPER);
  expect((await readQrCodes(await paper.screenshot({ fullPage: true }))).sort()).toEqual(
    items.map(({ code }) => code).sort(),
  );
  expect(await pageCountOf(paper, { format: 'A4' })).toBe(9);
  expect(await pageCountOf(paper, { format: 'Letter' })).toBe(9);
  expect(await manager.get('/vouchers')).toMatchObject({ outstandingCount: 100, outstandingCents: 250_000 });

  await redeem(manager, items[0]);
  await manager.post(`/vouchers/${items[1].id}/void`);
  const reprint = await vouchers.print('Print 100');
  await expect(reprint.getByRole('article')).toHaveCount(98);
  await expect(reprint.getByRole('article').first()).toContainText(formatCode(items[2].code));
  await expect(vouchers.button('Print 98')).toBeVisible();
});

test('a voucher redeemed while its screen was open is not printed, with or without a connection', async ({
  phone,
  page,
  manager,
}) => {
  const voucher = await manager.issueVoucher(5000);
  await phone.open(manager, `${VouchersScreen.path}/${voucher.id}`);
  await expect(phone.button('Print')).toBeVisible();
  await redeem(manager, voucher);

  const outage = phone.network.cut(/\/batch\//);
  // Or the app would notice that the server is back, and read the voucher again by itself.
  phone.network.cut('/health');
  await phone.button('Print').click();
  await expect(phone.alert('it is not known what can still be paid')).toBeVisible();
  await expect(page.locator('#print-frame')).toHaveCount(0);

  outage.stop();
  await phone.button('Print').click();
  await expect(phone.text('1 voucher left out: already redeemed or void')).toBeVisible();
  await expect(phone.text('Redeemed')).toBeVisible();
  await expect(page.locator('#print-frame')).toHaveCount(0);
});

test('a slow filter shows none of the other filter’s rows', async ({ phone, page, manager }) => {
  await manager.issueVoucher(5000);
  const vouchers = new VouchersScreen(page);
  await phone.open(manager, VouchersScreen.path);
  await expect(vouchers.rows).toHaveCount(1);

  const slow = phone.network.hold(/GET .*\/vouchers/);
  await vouchers.button('Void').click();
  await slow.reached;
  await expect(vouchers.rows).toHaveCount(0);
  await expect(vouchers.outstanding).toHaveText('$50.00');
  slow.release();
  await expect(vouchers.text('No void vouchers')).toBeVisible();
});

test('the list filters, totals, voids and leads to the receipt', async ({ phone, page, manager, staff }) => {
  const [paid, mistaken, raced, ...rest] = await issueBatch(manager, 5, 1000);
  const cashout = await redeem(staff, paid);
  const vouchers = new VouchersScreen(page);
  await phone.open(manager, VouchersScreen.path);
  await expect(vouchers.outstanding).toHaveText('$40.00');

  await expect(vouchers.batches).toHaveText([/^5 vouchers of \$10\.00By .+ · 1:00 PM.*4 left.*1 redeemed$/]);
  await expect(vouchers.rows).toHaveCount(0);

  await vouchers.search(formatCode(mistaken.code).slice(2, 11).toLowerCase());
  await expect(vouchers.rows).toHaveCount(1);
  await vouchers.row(mistaken).click();
  await vouchers.button('Void voucher').click();
  await vouchers.dialog.getByRole('button', { name: 'Void' }).click();
  await expect(vouchers.qr).toBeHidden();
  await expect(vouchers.button('Print')).toBeHidden();
  await vouchers.button('Back').click();
  await expect(vouchers.row(mistaken)).toContainText('Void');
  await vouchers.button('Clear').click();
  await expect(vouchers.outstanding).toHaveText('$30.00');

  await vouchers.search(raced.code);
  await vouchers.row(raced).click();
  await vouchers.button('Void voucher').click();
  await redeem(staff, raced);
  await vouchers.dialog.getByRole('button', { name: 'Void' }).click();
  await expect(vouchers.alert('Already redeemed at 1:00 PM')).toBeVisible();
  await vouchers.button('Close').click();

  await vouchers.link('Batch').click();
  await vouchers.button('Void all unredeemed').click();
  await vouchers.dialog.getByRole('button', { name: 'Void' }).click();
  await expect(vouchers.text('2 vouchers voided')).toBeVisible();
  await vouchers.button('Back').click();
  await vouchers.button('Back').click();
  await vouchers.button('Clear').click();
  await expect(vouchers.outstanding).toHaveText('$0.00');
  expect(phone.network.sent('POST /void')).toHaveLength(3);

  await vouchers.button('Void').click();
  await expect(vouchers.batches).toHaveText([/2 redeemed.*3 void$/]);
  await vouchers.button('Redeemed').click();
  await expect(vouchers.rows).toHaveCount(2);
  await vouchers.row(paid).click();
  await vouchers.link('Receipt').click();
  await expect(vouchers.text('Copy — do not pay again')).toBeVisible();
  await expect(vouchers.text(formatReceiptId(cashout.id))).toBeVisible();

  const traces = JSON.stringify([
    await phone.storage(),
    phone.network.sent().map((request) => request.url()),
  ]);
  for (const { code } of [paid, mistaken, raced, ...rest]) expect(traces).not.toContain(code);
});
