// Bugs that the simulation must catch. Each edit is `[file, text, replacement]`, made as the file is loaded.
import { METER_BUGS } from './meterBugs.js';

const CASHOUTS = 'server/features/cashouts/service.js';
const VOUCHERS = 'server/features/vouchers/service.js';
const SHIFTS = 'server/features/shifts/service.js';
const DAYS = 'server/features/days/service.js';
const RECORDS = 'server/db/migrations/002-records.js';
const GUARDS = 'server/db/migrations/003-guards.js';
const ISSUING = 'server/features/vouchers/issuing.js';
const ATTEMPTS = 'app/src/features/attempts/attempts.js';
const STORED_RECORD = 'app/src/features/attempts/storedRecord.js';
const COUNTER = 'app/src/features/payout/logic/counter.js';
const PAYOUTS = 'app/src/features/payout/logic/payouts.js';
const SCANNER = 'app/src/features/payout/logic/scanner.js';
const ISSUER = 'app/src/features/vouchers/issuer.js';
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
  'day-ends-an-hour-late': [
    ['core/storeTime.js', 'hour < dayEndsAtHour', 'dayEndsAtHour && hour <= dayEndsAtHour'],
  ],
  'today-moves-back': [['server/features/settings/service.js', '? scope.today : null', '? null : null']],
  'shift-tab-keeps-yesterday': [
    ['app/src/features/shift/dueReport.js', 'typingOn(drafts, openDate) ? openDate', 'openDate ? openDate'],
  ],
  'stale-shift-save-accepted': [
    [SHIFTS, 'refuseIfEditedSince(shift, version,', 'refuseIfEditedSince(shift, null,'],
  ],
  'stale-store-submit-accepted': [
    [DAYS, '    refuseIfEditedSince(report, version);\n    const next', '    const next'],
  ],
  'stale-reopen-accepted': [[DAYS, '  refuseIfEditedSince(shift, version);\n', '']],
  'voucher-settle-does-not-retire': [[ISSUING, 'await claimRequest(tx, clientRequestId, tx.now);', ';']],

  'attempt-not-stored-first': [
    [ATTEMPTS, '    await record.write({ attempt, unsaved: keeping(attempt) });\n', ''],
  ],
  'server-error-is-a-refusal': [[ATTEMPTS, 'DEFINITE_REFUSALS.includes(error.status)', 'error.status > 0']],
  'relaunch-says-pay': [[ATTEMPTS, "result ? 'seen' : 'unknown'", "result ? 'answered' : 'unknown'"]],
  'save-goes-on-after-found': [
    [ATTEMPTS, "state.status === 'idle' ? send", "state.status !== 'unknown' ? send"],
  ],
  'receipt-shows-the-form': [
    [
      ATTEMPTS,
      "'found', attempt, result, unsaved };",
      "'found', attempt, result: { ...result, amountCents: attempt.request.amountCents ?? 1 }, unsaved };",
    ],
  ],
  'attempt-never-settled': [
    [ATTEMPTS, "        if (state.status === 'unknown') update(await settleAttempt());\n", ''],
  ],
  'reply-in-background-counts-as-seen': [
    [ATTEMPTS, "hasStayedInView ? 'answered' : 'found'", "hasStayedInView ? 'answered' : 'shown'"],
  ],
  'stored-as-seen-before-drawn': [
    [STORED_RECORD, "status === 'shown' || status === 'seen' ? result : null", 'result'],
  ],
  'first-form-is-kept': [[ATTEMPTS, '    update({ unsaved: keeping(order) });\n', '']],
  'outcome-clears-another-type': [
    [
      PAYOUTS,
      'export const isSamePayout = (a, b) =>',
      `export const isSamePayout = (a, b) => (!codeOf(a) && !codeOf(b) &&
      a.request.customerId === b.request.customerId && a.request.type !== b.request.type) ||`,
    ],
  ],
  'unknown-order-dismissed': [
    [ISSUER, 'return { title, message: ', 'return { order: attempt, title, message: '],
    [
      ATTEMPTS,
      '        unsaved: notReplacedBy(order),',
      '...(!order.shown && IDLE), unsaved: notReplacedBy(order),',
    ],
  ],
  'kept-voucher-not-looked-up': [
    [COUNTER, '    update({ lookUps: { ...state.lookUps, [codeOf(attempt)]: undefined } });\n', ''],
    [SCANNER, 'code && !isVerdict(state.lookUps[code])', 'code && !state.lookUps[code]'],
  ],
  'scanner-opens-old-voucher': [
    [
      SCANNER,
      'unsaved.find(({ id }) => id === orderId)',
      'unsaved.find(({ id }) => id === orderId) ?? getState().unsaved.find(codeOf)',
    ],
  ],
  'outcome-clears-the-correction': [[PAYOUTS, 'a.request.amountCents === b.request.amountCents', 'true']],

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

  ...METER_BUGS,
};
