// Bugs that the simulation must catch. Each edit is `[file, text, replacement]`, made as the file is loaded.
const CASHOUTS = 'server/features/cashouts/service.js';
const VOUCHERS = 'server/features/vouchers/service.js';
const SHIFTS = 'server/features/shifts/service.js';
const DAYS = 'server/features/days/service.js';
const RECORDS = 'server/db/migrations/002-records.js';
const GUARDS = 'server/db/migrations/003-guards.js';
const CASHIER = 'app/src/features/payout/cashier.js';
const DRAFT = 'app/src/features/drafts/logic/draft.js';
const LIVE_DRAFT = 'app/src/features/drafts/logic/liveDraft.js';

// The database would stop some of these by itself, so they take its guards down too.
const NO_TRIGGERS = [
  GUARDS,
  'export default ({ forbid }) => [',
  'export default () => [];\n({ forbid }) => [',
];

export const BUGS = {
  'voucher-paid-twice': [
    [VOUCHERS, '  refuseIfRedeemed(scope, voucher);\n', ''],
    [RECORDS, 'create unique index one_cashout_per_voucher', 'create index one_cashout_per_voucher'],
    NO_TRIGGERS,
  ],
  'settle-does-not-retire': [
    [
      CASHOUTS,
      'await claimRequest(tx, clientRequestId, tx.now)',
      '!(await findRequest(tx, clientRequestId))',
    ],
  ],
  'lock-does-not-retire': [
    [CASHOUTS, '!RETIRING_STATUSES.includes(refusal.status)', "refusal.code === 'day_locked'"],
  ],
  'write-outside-transaction': [
    [
      'server/db/transactions.js',
      'export const writeInStore = (scope, work) =>',
      `export const writeInStore = async (scope, work) => work(await lockStore(scope));\n(scope, work) =>`,
    ],
  ],
  'decision-leaves-payout': [[CASHOUTS, '    await followDecision(tx, cashout, decided);\n', '']],
  'decision-on-locked-day': [[CASHOUTS, '    await refuseIfLocked(tx, businessDate);\n', ''], NO_TRIGGERS],
  'draft-counts-in-store-report': [
    ['server/features/totals/storeReport.js', 'shifts.filter(({ submittedAt }) => submittedAt)', 'shifts'],
  ],
  'date-ignores-daylight-saving': [
    [
      'server/db/transactions.js',
      'today: todayAt(now, rules)',
      "today: todayAt(now, { ...rules, timezone: rules.timezone.replace('Europe/London', 'UTC').replace('America/New_York', 'Etc/GMT+5') })",
    ],
  ],
  'stale-shift-save-accepted': [
    [SHIFTS, 'refuseIfEditedSince(shift, version,', 'refuseIfEditedSince(shift, null,'],
  ],
  'stale-store-submit-accepted': [
    [DAYS, '    refuseIfEditedSince(report, version);\n    const next', '    const next'],
  ],
  'stale-reopen-accepted': [[DAYS, '  refuseIfEditedSince(shift, version);\n', '']],

  'attempt-not-stored-first': [
    [CASHIER, "    await write({ status: 'unknown', attempt, cashout: null });\n", ''],
  ],
  'server-error-is-a-refusal': [[CASHIER, 'DEFINITE_REFUSALS.includes(error.status)', 'error.status > 0']],
  'pay-shown-before-stored': [
    [CASHIER, "await conclude('seen', attempt, cashout);", "conclude('seen', attempt, cashout);"],
  ],
  'relaunch-says-pay': [
    [CASHIER, "conclude('seen', attempt, cashout)", "conclude('paid', attempt, cashout)"],
  ],
  'save-goes-on-after-found': [[CASHIER, 'if (isOpen || wouldRepeat)', "if (state.status === 'unknown')"]],
  'receipt-shows-the-form': [
    [
      CASHIER,
      "become('paid', { attempt, cashout });",
      "become('paid', { attempt, cashout: { ...cashout, amountCents: request.amountCents } });",
    ],
  ],
  'attempt-never-settled': [[CASHIER, '      await settleOpen(isStillStored);\n', '']],

  'edit-not-stored': [[LIVE_DRAFT, '    set({ draft });\n    return persist();', '    set({ draft });']],
  'reply-replaces-typing': [
    [
      DRAFT,
      'if (!field.unsynced) return field.value',
      'if (!field.unsynced || isNewRevision) return field.value',
    ],
  ],
  'conflict-never-asked': [[DRAFT, 'unsynced.theirs !== unsynced.from', 'false']],
  'typed-back-while-sending': [[DRAFT, 'unsynced.sent.length > 0 ?', 'false ?']],
  'other-phone-ignored': [
    [
      DRAFT,
      'return field.value === theirs ? field :',
      'return field.value === theirs || field !== BLANK ? field :',
    ],
  ],
};
