import { DEFAULT_SETTINGS } from '@store-staff/core/settings';

const NO_CASHOUTS = {
  count: 0,
  completedCents: 0,
  pendingCents: 0,
  pendingCount: 0,
  rejectedCents: 0,
  byType: { voucher: 0, normal: 0, bonus: 0, without_proof: 0 },
};

export const shiftWith = (fields) => ({
  businessDate: '2027-03-04',
  staffId: 'lee',
  staffName: 'Lee Park',
  state: 'submitted',
  submittedAt: '2027-03-04T17:00:00.000Z',
  startCents: 20000,
  extraCents: 0,
  totalInCents: 100000,
  totalOutCents: 40000,
  payoutCents: 0,
  finalCents: 80000,
  settings: DEFAULT_SETTINGS,
  cashouts: NO_CASHOUTS,
  ...fields,
});

/** The server's store report for a day with one shift in and nothing typed yet. */
export const storeReportWith = (fields) => ({
  businessDate: '2027-03-04',
  today: '2027-03-04',
  localDate: '2027-03-04',
  localTime: '1:00 PM',
  minutesLeftToday: 660,
  status: 'draft',
  version: '0.a',
  submittedAt: null,
  lock: null,
  bankStartCents: null,
  laborCents: null,
  bonusCents: null,
  foodSupplyCents: null,
  totalInCents: 100000,
  totalOutCents: 40000,
  profitCents: 60000,
  finalCents: 60000,
  previousFinalCents: null,
  shifts: [shiftWith()],
  machines: [],
  cashouts: NO_CASHOUTS,
  pendingCashouts: [],
  reversals: [],
  selfApprovals: [],
  findings: [],
  ...fields,
});
