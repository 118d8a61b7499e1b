import { withoutProof } from '#server/testing/client.js';
import { expect, test } from './fixtures/index.js';
import { LedgerScreen } from './page-models/LedgerScreen.js';
import { ReceiptScreen } from './page-models/ReceiptScreen.js';

test('the ledger adds up to Home’s figure and to each Payout, and follows filters and a reversal', async ({
  phone,
  page,
  manager,
  staff,
}) => {
  const [ledger, receipt] = [new LedgerScreen(page), new ReceiptScreen(page)];
  const dana = await staff.addCustomer();
  await staff.pay(dana, 4001);
  await staff.pay(dana, 1000, { type: 'bonus' });
  await staff.pay(dana, 2000, withoutProof);
  await manager.pay(dana, 1999);
  await phone.open(manager, '/');
  await phone.text('$70.00').click();
  await expect(ledger.subtotals).toHaveText(
    'SubtotalsNormal$60.00Bonus$10.00By Alex Rivera$19.99By Sam Okafor$50.01Paid$70.00Pending approvalNot in the total$20.00',
  );
  expect(await staff.get('/days/2027-03-04/shift-report')).toMatchObject({ payoutCents: 5001 });

  await ledger.filterBy('Staff', 'Sam Okafor');
  await ledger.filterBy('Status', 'Completed');
  await expect(ledger.subtotals).toHaveText('SubtotalsNormal$40.01Bonus$10.00Paid$50.01');
  await expect(ledger.rows).toHaveCount(2);
  await ledger.filterBy('Type', 'Voucher');
  await ledger.button('Show all').click();
  await expect(ledger.rows).toHaveCount(4);

  await ledger.rows.filter({ hasText: '$40.01' }).click();
  await expect(receipt.copyHeading).toBeVisible();
  await receipt.reverse('Oops');
  await expect(receipt.alert('at least 5 characters')).toBeVisible();
  await receipt.fill({ Reason: 'Wrong customer' });
  await receipt.button('Reverse').click();
  await expect(receipt.slip).toContainText('Reversed by Alex Rivera at 1:00 PM: Wrong customer');
  await expect(receipt.button('Reverse cashout')).toBeHidden();

  await receipt.button('Back').click();
  await expect(ledger.subtotals).toContainText(
    /By Sam Okafor\$10\.00Paid\$29\.99.*reversedNot in the total\$40\.01/,
  );
  await ledger.button('Back').click();
  await expect(phone.text('$29.99')).toBeVisible();
});

test('an ID finds a cashout of another date, and its copy is printed and shared with names as text', async ({
  phone,
  page,
  staff,
  server,
}) => {
  const [ledger, receipt] = [new LedgerScreen(page), new ReceiptScreen(page)];
  const name = '<b>Bo</b> & "Co" <img src=x>';
  const { id } = await staff.pay(await staff.addCustomer(name), 123450, { note: '</table><h1>PAY' });
  server.clock.advance(24 * 60 * 60_000);
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await phone.open(staff, '/cashouts?date=nonsense&type=nonsense');
  await expect(ledger.text('No cashouts on this date')).toBeVisible();
  await ledger.pickDate('2027-03-04');
  await expect(ledger.subtotals).toContainText('Paid$1,234.50');

  await ledger.find(`${id.slice(0, 4)} ${id.slice(4, 8)}`);
  await ledger.rows.filter({ hasText: 'Mar 4, 2027' }).click();
  await expect(receipt.copyHeading).toBeVisible();
  await expect(receipt.button('Reverse cashout')).toBeHidden();

  await receipt.button('Share').click();
  await expect(receipt.text('Receipt copied')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toContain(
    'Maple Street: cashout receipt\nCopy — do not pay again\n$1,234.50 · Completed',
  );

  const ticket = await page.context().newPage();
  await ticket.setContent(await receipt.print());
  await expect(ticket.getByRole('heading')).toHaveText(['Maple Street']);
  await expect(ticket.getByText('Copy — do not pay again')).toBeVisible();
  await expect(ticket.getByRole('cell')).toContainText([name, 'Normal', 'Sam Okafor', '</table><h1>PAY']);
  const millimetresWide = ((await ticket.locator('body').boundingBox()).width / 96) * 25.4;
  expect(Math.round(millimetresWide)).toBe(72);
});
