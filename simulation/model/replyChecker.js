// Holds each of the server's replies against the rules.
import * as cashouts from './cashoutRules.js';
import * as days from './dayRules.js';
import * as reports from './reportRules.js';

const route = (name, pattern, rule) => ({
  name,
  pattern: new RegExp(`^${pattern.replaceAll('*', '([^/]+)')}$`),
  rule,
});

const ROUTES = [
  route('cashout', 'POST /cashouts', cashouts.pay),
  route('settle', 'POST /cashouts/settle', cashouts.settle),
  route('approve', 'POST /cashouts/*/(approve)', cashouts.decide),
  route('reject', 'POST /cashouts/*/(reject)', cashouts.decide),
  route('reverse', 'POST /cashouts/*/(reverse)', cashouts.decide),
  route('voucher issue', 'POST /vouchers/batch', cashouts.issueVouchers),
  route('voucher settle', 'POST /vouchers/settle', cashouts.settleIssue),
  route('voucher look-up', 'POST /vouchers/lookup', cashouts.lookUpVoucher),
  route('voucher void', 'POST /vouchers/*/void', cashouts.voidVoucher),
  route('home', 'GET /home', days.readHome),
  route('settings', 'PATCH /settings', days.changeSettings),
  route('shift read', 'GET /days/*/shift-report', reports.readShift),
  route('shift save', 'PUT /days/*/shift-report', reports.saveShift),
  route('shift submit', 'POST /days/*/shift-report/submit', reports.submitShift),
  route('store read', 'GET /days/*/store-report', reports.readStoreReport),
  route('store save', 'PUT /days/*/store-report', reports.saveStoreReport),
  route('store submit', 'POST /days/*/store-report/submit', reports.submitStoreReport),
  route('reopen', 'POST /days/*/reopen', reports.reopen),
  route('lock', 'POST /days/*/lock', reports.lock),
  route('machine', 'PATCH /machines/*', reports.switchMachine),
];

const INVARIANT_OF_REFUSAL = {
  already_redeemed: 'voucher-once',
  voucher_invalid: 'voucher-once',
  request_retired: 'unsaved-stays-unsaved',
  day_locked: 'locked-day',
};

/** The first field of `expected` that `actual` does not match, in words, or null. */
export const firstDifference = (expected, actual, path = '') => {
  const isNested = expected !== null && typeof expected === 'object' && actual;
  if (!isNested) {
    if (expected === actual) return null;
    return `${path} is ${JSON.stringify(actual)}, and should be ${JSON.stringify(expected)}`;
  }
  for (const key of Array.isArray(expected) ? ['length', ...expected.keys()] : Object.keys(expected)) {
    const difference = firstDifference(expected[key], actual[key], path ? `${path}.${key}` : key);
    if (difference) return difference;
  }
  return null;
};

export const invariantOf = (difference) => (/^\S*Cents /.test(difference) ? 'totals' : 'server-rules');

export const createReplyChecker = ({ books, scheduler, journal, visits, typing }) => ({
  /** `request` is `{ phone, userId, method, path, body, sentAtStep }`, and reached the server on `today`. */
  judge: (request, today, { status, body: reply }) => {
    const line = `${request.method} ${request.path}`;
    const { name, pattern, rule } = ROUTES.find((each) => each.pattern.test(line));
    const cashoutCount = books.cashouts.length;
    const overwrites = [];
    const expected = rule(
      books,
      { ...request, today, nowMs: scheduler.nowMs(), reply, overwrites },
      ...pattern.exec(line).slice(1),
    );

    const answer = status < 400 ? 'ok' : reply.code;
    journal.count(`reply: ${name} ${reply.replayed ? 'replayed' : answer}`);
    if (answer !== (expected.code ?? 'ok')) {
      const detail = `${line} was answered ${answer}, and should have been ${expected.code ?? 'ok'}`;
      return journal.fail(INVARIANT_OF_REFUSAL[expected.code] ?? 'server-rules', detail);
    }
    const difference = firstDifference(expected, reply);
    if (difference) return journal.fail(invariantOf(difference), `${line}: ${difference}`);

    if (books.cashouts.length > cashoutCount) visits.saved(books.cashouts.at(-1));
    return overwrites.forEach((overwrite) => typing.overwritten(request, overwrite));
  },
});
