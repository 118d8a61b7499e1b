import { msg, translated } from '@store-staff/core/language';

/**
 * Every signed-in screen, one row each. `path` is its deep link, and `load` defers its code until it opens.
 *
 * - `tab`: it is one of the bottom tabs; every other screen is pushed over them.
 * - `underTab`: it is pushed, but keeps the tab bar with that tab marked.
 * - `managerOnly`: staff see Access denied in its place, however they got there.
 * - `withoutStore`: an account that has no store may open it too.
 */
// prettier-ignore
export const routes = translated([
  { name: 'Home', path: '', load: () => require('./Home'), tab: { label: msg('Home'), icon: 'home' } },
  { name: 'Customers', path: 'customers', load: () => require('./Customers'), tab: { label: msg('Customers'), icon: 'people' } },
  { name: 'Cashout', path: 'cashout', load: () => require('./Cashout'), tab: { label: msg('Cashout'), icon: 'cash' } },
  { name: 'ShiftReport', path: 'shift', load: () => require('./ShiftReport'), tab: { label: msg('Shift'), icon: 'document-text' } },
  { name: 'Profile', path: 'profile', load: () => require('./Profile'), tab: { label: msg('Profile'), icon: 'person' }, withoutStore: true },

  // Cashouts
  { name: 'CustomerDetail', path: 'customers/:customerId', load: () => require('./CustomerDetail') },
  { name: 'CustomerImport', path: 'manage/customers', load: () => require('./CustomerImport'), managerOnly: true },
  { name: 'Receipt', path: 'receipts/:cashoutId', load: () => require('./Receipt'), underTab: 'Cashout' },
  { name: 'Ledger', path: 'cashouts', load: () => require('./Ledger') },
  { name: 'Approvals', path: 'manage/approvals', load: () => require('./Approvals'), managerOnly: true },

  // Vouchers
  { name: 'Scanner', path: 'scan', load: () => require('./Scanner') },
  { name: 'Vouchers', path: 'manage/vouchers', load: () => require('./Vouchers'), managerOnly: true },
  { name: 'VoucherDetail', path: 'manage/vouchers/:voucherId', load: () => require('./VoucherDetail'), managerOnly: true },
  { name: 'VoucherBatch', path: 'manage/voucher-batches/:batchId', load: () => require('./VoucherBatch'), managerOnly: true },

  // Closing the day
  { name: 'StoreReport', path: 'store-report', load: () => require('./StoreReport'), managerOnly: true },
  { name: 'DayBreakdown', path: 'store-report/breakdown', load: () => require('./DayBreakdown'), managerOnly: true },
  { name: 'LockDay', path: 'store-report/lock', load: () => require('./LockDay'), managerOnly: true },
  { name: 'AuditTrail', path: 'audit', load: () => require('./AuditTrail'), managerOnly: true },
  { name: 'Exports', path: 'days/export', load: () => require('./Exports'), managerOnly: true },
  { name: 'MachineDays', path: 'days/machines/:machineId', load: () => require('./MachineDays'), managerOnly: true },
  { name: 'StaffShift', path: 'days/:date/shifts/:staffId', load: () => require('./StaffShift'), managerOnly: true },
  { name: 'FinishShift', path: 'days/:date/shifts/:staffId/finish', load: () => require('./FinishShift'), managerOnly: true },
  { name: 'Days', path: 'days', load: () => require('./Days'), managerOnly: true },
  { name: 'AllStores', path: 'all-stores', load: () => require('./AllStores'), managerOnly: true },

  // Stores and accounts
  { name: 'Manage', path: 'manage', load: () => require('./Manage'), managerOnly: true },
  { name: 'Machines', path: 'manage/machines', load: () => require('./Machines'), managerOnly: true },
  { name: 'Staff', path: 'manage/staff', load: () => require('./Staff'), managerOnly: true },
  { name: 'Settings', path: 'manage/settings', load: () => require('./Settings'), managerOnly: true },
  { name: 'Stores', path: 'manage/stores', load: () => require('./Stores'), managerOnly: true },
  { name: 'StaffMember', path: 'manage/staff/:staffId', load: () => require('./StaffMember'), managerOnly: true },
  { name: 'NewStore', path: 'manage/stores/new', load: () => require('./NewStore'), managerOnly: true },
  { name: 'ProfilePhoto', path: 'profile/photo', load: () => require('./ProfilePhoto'), withoutStore: true },
  { name: 'JoinStore', path: 'invite', load: () => require('./JoinStore'), withoutStore: true },
  { name: 'ResetPassword', path: 'reset-password', load: () => require('@/screens/guest/ResetPassword'), withoutStore: true },
  { name: 'AccessDenied', path: 'access-denied', load: () => require('./AccessDenied') },
]);

/** Options for `navigate`. A tab comes back as it was left, but Shift works out afresh which date is due. */
export const returningTo = (name) => ({ merge: name !== 'ShiftReport' });
