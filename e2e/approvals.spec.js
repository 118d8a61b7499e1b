import { withoutProof } from '#server/testing/client.js';
import { expect, test } from './fixtures/index.js';
import { ApprovalsScreen } from './page-models/ApprovalsScreen.js';
import { CashoutScreen } from './page-models/CashoutScreen.js';
import { ReceiptScreen } from './page-models/ReceiptScreen.js';
import { ShiftReportScreen } from './page-models/ShiftReportScreen.js';

test('Acceptance check 4: Cashout without proof', async ({ phone, page, staff }) => {
  const [form, receipt, shift] = [
    new CashoutScreen(page),
    new ReceiptScreen(page),
    new ShiftReportScreen(page),
  ];
  await staff.pay(await staff.addCustomer(), 3000);
  await phone.open(staff, '/shift');
  await expect(shift.payout).toHaveText('Payout $30.00');

  await shift.tab('Cashout').click();
  await form.enter({ customer: 'Dana Ruiz', type: 'Without proof', amount: '20', reason: 'Printer jam' });
  await form.confirmAndSave();
  await expect(receipt.slip).toContainText('Pending approvalNot in Payout until a manager approves it.');
  const [saved] = (await staff.get('/cashouts')).items;
  expect(saved).toMatchObject({ status: 'pending_approval', amountCents: 2000, reason: 'Printer jam' });

  await receipt.tab('Shift').click();
  await expect(shift.text(/\$20\.00.*pending|pending.*\$20\.00/i).first()).toBeVisible();
  await expect(shift.payout).toHaveText('Payout $30.00');
});

test('Acceptance check 5: Approval', async ({ phone, page, newPhone, manager, staff }) => {
  const dana = await staff.addCustomer();
  await staff.pay(dana, 3000);
  await staff.pay(dana, 2000, withoutProof);
  const shift = new ShiftReportScreen(page);
  await phone.open(staff, '/shift');
  await expect(shift.payout).toHaveText('Payout $30.00');

  const managersPhone = await newPhone();
  const approvals = new ApprovalsScreen(managersPhone.page);
  await managersPhone.open(manager, '/');
  await approvals.text('1 cashout to decide').click();
  await approvals.approve('Printer jam');
  await expect(approvals.text('Nothing to decide')).toBeVisible();

  await shift.tab('Home').click();
  await shift.tab('Shift').click();
  await expect(shift.payout).toHaveText('Payout $50.00');
});

test('a manager rejects, approves their own, and is told who decided first', async ({
  phone,
  page,
  manager,
  staff,
}) => {
  const approvals = new ApprovalsScreen(page);
  const dana = await staff.addCustomer();
  const contested = await staff.pay(dana, 1100, withoutProof);
  await staff.pay(dana, 2200, withoutProof);
  await manager.pay(dana, 3300, withoutProof);
  const lee = await manager.hire('Lee Park', 'manager');
  await phone.open(manager, '/manage/approvals');
  await expect(approvals.card('$33.00')).toContainText('Your own cashout');

  await lee.post(`/cashouts/${contested.id}/reject`, {});
  await approvals.approve('$11.00');
  await expect(approvals.card('$11.00')).toContainText('Already rejected by Lee Park at 1:00 PM');
  await approvals.button('OK').click();

  await approvals.reject('$22.00', 'No jam in the log');
  await approvals.approve('$33.00');
  await expect(approvals.text('Nothing to decide')).toBeVisible();
  expect((await manager.get('/cashouts')).items).toMatchObject([
    { amountCents: 3300, status: 'completed', selfApproved: true },
    { amountCents: 2200, status: 'rejected', decisionReason: 'No jam in the log' },
    { amountCents: 1100, status: 'rejected', decidedByName: 'Lee Park' },
  ]);
});
