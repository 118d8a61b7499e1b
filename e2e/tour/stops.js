import { CashoutScreen } from '../page-models/CashoutScreen.js';
import { CustomersScreen } from '../page-models/CustomersScreen.js';
import { ScannerScreen } from '../page-models/ScannerScreen.js';

/* What to look at on each screen, under the screen's name in its navigator. A stop gets a `Guide` and what
   `openBusyStore` made. */

export const guestStops = {
  SignIn: async (guide) => {
    await guide.phone.goTo('/sign-in');
    await guide.tap('Sign in');
    await guide.look('Enter your');
  },
  SetUp: async (guide) => {
    await guide.visit('/setup', 'already set up');
    guide.phone.network.refuse('GET /auth/setup', 200, { isSetUp: false });
    await guide.visit('/setup', 'Set-up code');
    await guide.peek('Timezone', 'Choose a timezone');
  },
  AcceptInvite: (guide, { invitation }) => guide.visit(`/invite?code=${invitation.code}`, 'Your role'),
  ForgotPassword: async (guide) => {
    await guide.visit('/forgot-password', 'sends no mail');
    await guide.phone.network.restore();
    guide.phone.network.refuse('GET /auth/setup', 200, { isSetUp: true, sendsMail: true });
    await guide.visit('/forgot-password', 'Send code');
  },
  ResetPassword: (guide) => guide.visit('/reset-password?from=mail', 'a code is on its way'),
};

export const storelessStops = {
  NoStore: (guide) => guide.visit('/', 'Ask your manager to add you'),
  JoinStore: (guide) => guide.visit('/invite', 'Invitation code'),
};

export const staffStops = {
  Customers: async (guide) => {
    await guide.visit('/customers', 'last cashout');
    await guide.peek('Add customer', 'Phone');
  },
  CustomerDetail: async (guide, { customer }) => {
    await guide.visit(`/customers/${customer.id}`, 'Paid by');
    await guide.peek('Delete customer', 'Customer has transactions');
  },
  Cashout: async (guide, { customer }) => {
    const cashout = new CashoutScreen(guide.page);
    await guide.phone.goTo('/cashout');
    await cashout.search.fill('r');
    await guide.look('last cashout');
    await cashout.enter({ customer: customer.name, amount: '9,999,999.99' });
    await guide.look('Change');
    await cashout.confirm();
    await guide.look('Unusual amount');
    guide.phone.network.loseReply('POST /cashouts');
    const settling = guide.phone.network.cut('POST /cashouts/settle');
    await guide.tap('Save');
    await guide.look('cashout not saved');
    await cashout.enter({ amount: '8,888,888.88' });
    await cashout.confirmAndSave();
    await guide.look('has to be checked first');
    settling.stop();
    await guide.look('None, from any phone');
    await guide.tap('Got it');
    await guide.look('Then Save again');
    await guide.tap('Dismiss');
    await cashout.enter({ customer: 'Dana Ruiz', amount: '20' });
    await cashout.confirmAndSave();
    await guide.look('Next customer');
    await guide.tap('Next customer');
  },
  Scanner: async (guide, { voucher, redeemed }) => {
    const scanner = new ScannerScreen(guide.page);
    await guide.visit('/scan', 'Voucher code');
    await scanner.typeCode(redeemed.code);
    await guide.look('Already redeemed');
    await scanner.typeCode(voucher.code);
    await guide.look('Issued');
  },
  ShiftReport: async (guide, { dates }) => {
    await guide.visit(`/shift?date=${dates.today}`, 'Wheel of Fortune');
    await guide.peek(/^Payout/, 'What is in Payout');
    await guide.tap('Submit');
    await guide.look('Reading missing');
    await guide.tap('No activity');
    await guide.tap('Submit');
    await guide.peek('No, it is right', 'only a manager can reopen');
    await guide.visit(`/shift?date=${dates.locked}`, 'This day is locked');
  },
  Ledger: async (guide) => {
    await guide.visit('/cashouts', 'Subtotals');
    await guide.peek('Staff: All', 'All');
    await guide.peek('Change date', 'Choose a date');
  },
  Profile: async (guide) => {
    await guide.visit('/profile', 'Contact');
    await guide.peek('Change password', 'Current password');
    await guide.peek('Request data deletion', 'you can withdraw');
  },
  ProfilePhoto: (guide) => guide.visit('/profile/photo', 'Choose from gallery'),
  AccessDenied: (guide) => guide.visit('/access-denied', 'This is for managers'),
};

export const closingStops = {
  Home: (guide) => guide.visit('/', 'machines read'),
  StoreReport: async (guide, { dates }) => {
    await guide.visit(`/store-report?date=${dates.today}`, 'Before you lock');
    await guide.peek('Print, share or export', 'Share PDF');
    await guide.visit(`/store-report?date=${dates.locked}`, 'Audit trail');
    await guide.visit(`/store-report?date=${dates.submitted}`, 'Loss');
  },
  LockDay: async (guide, { dates }) => {
    await guide.visit(`/store-report/lock?date=${dates.today}`, 'Approve');
    await guide.visit(`/store-report/lock?date=${dates.submitted}`, 'Worth a look');
    await guide.peek('Lock day', 'Nothing on this day can be changed');
  },
  DayBreakdown: async (guide, { dates }) => {
    await guide.visit(`/store-report/breakdown?date=${dates.today}`, 'All shifts');
    await guide.tap('By machine');
    await guide.look('All machines');
    await guide.tap('Cashouts');
    await guide.look('All completed');
  },
  StaffShift: (guide, { dates, colleague }) =>
    guide.visit(`/days/${dates.submitted}/shifts/${colleague.id}`, 'Final is negative'),
  Days: async (guide) => {
    await guide.visit('/days', 'Machines ranked');
    await guide.peek('Print, share or export', 'Share PDF');
  },
  MachineDays: async (guide, { manager }) => {
    const { items } = await manager.get('/machines');
    await guide.visit(`/days/machines/${items[0].id}`, 'All days');
  },
  AllStores: (guide) => guide.visit('/all-stores', 'Profit of all stores'),
  AuditTrail: (guide) => guide.visit('/audit', 'submitted their shift report'),
  Exports: (guide) => guide.visit('/days/export', 'Last month'),
};

export const managingStops = {
  Manage: (guide) => guide.visit('/manage', '1 pending'),
  CustomerImport: async (guide, { customer }) => {
    await guide.visit('/manage/customers', 'You see a preview first');
    const list = `Name,Phone\n${customer.name},5550100\n${customer.name},5.55201E+09`;
    await new CustomersScreen(guide.page).chooseFile('All our customers.csv', list);
    await guide.look('Will be added');
  },
  Settings: async (guide) => {
    await guide.visit('/manage/settings', 'Where is the store?');
    await guide.phone.text('Midnight').click();
    await guide.look('well after closing');
    await guide.tap('7 AM');
    await guide.look('keeps its date');
    await guide.peek('Back', 'Leave without saving?');
  },
  Approvals: async (guide) => {
    await guide.visit('/manage/approvals', 'Approve');
    await guide.peek('Reject', 'This cannot be undone');
  },
  Receipt: (guide, { cashout }) => guide.visit(`/receipts/${cashout.id}`, 'Reverse cashout'),
  Vouchers: async (guide, { redeemed }) => {
    await guide.visit('/manage/vouchers', 'not yet redeemed');
    await guide.peek('Issue vouchers', 'How many');
    await guide.page.getByLabel('Any part of a code').fill(redeemed.code);
    await guide.look(redeemed.code.slice(-4));
  },
  VoucherDetail: async (guide, { voucher }) => {
    await guide.visit(`/manage/vouchers/${voucher.id}`, 'Issued by');
    await guide.peek('Void voucher', 'This cannot be undone');
  },
  VoucherBatch: (guide, { batchId }) => guide.visit(`/manage/voucher-batches/${batchId}`, 'Outstanding'),
  Machines: async (guide) => {
    await guide.visit('/manage/machines', 'active machines');
    await guide.peek('Add machines', 'Add a numbered run');
  },
  Staff: async (guide, { colleague }) => {
    await guide.visit('/manage/staff', 'Revoke');
    await guide.tap('Invite by e-mail');
    await guide.look('Invite to');
    await guide.phone.fill({ 'E-mail': 'nia@example.com' });
    await guide.peek(/^Invite$/, 'It works once');
    await guide.tap('Invite by e-mail');
    await guide.phone.fill({ 'E-mail': colleague.email });
    await guide.peek(/^Invite$/, 'needs no invitation');
  },
  StaffMember: async (guide, { colleague }) => {
    await guide.visit(`/manage/staff/${colleague.id}`, 'Asked for data deletion');
    await guide.peek('Deactivate', 'Their records stay');
    await guide.peek('Correct name', 'all their records');
    await guide.tap('Reset password');
    await guide.peek('Show code', 'It works once');
  },
  Stores: async (guide) => {
    await guide.visit('/manage/stores', 'Current');
    await guide.peek('Rename this store', 'Store name');
  },
  NewStore: (guide) => guide.visit('/manage/stores/new', 'You become its manager'),
};
