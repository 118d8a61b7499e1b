import { bonusWarning, repeatWarning, unusualWarning } from './warnings';

const earlier = {
  amountCents: 4000,
  status: 'completed',
  staffId: 'lee',
  staffName: 'Lee',
  localTime: '6:40 PM',
};
const warn = (changes, isCurrent = true) =>
  repeatWarning([{ ...earlier, ageMs: 0, ...changes }], { amountCents: 4000, userId: 'sam', isCurrent });

test.each([
  [{ ageMs: 59_999 }, 'Lee paid this customer $40.00, less than a minute ago.'],
  [{ ageMs: 60_000, staffId: 'sam' }, 'You paid this customer $40.00, 1 minute ago.'],
  [{ ageMs: 300_000, status: 'pending_approval' }, 'Lee paid this customer $40.00, 5 minutes ago.'],
  [{ ageMs: 300_001 }, null],
  [{ amountCents: 4001 }, null],
  [{ status: 'rejected' }, null],
])('the repeat warning for %j', (changes, warning) => expect(warn(changes)).toBe(warning));

test('a list that could not be refreshed gives the time, since its ages are out of date', () =>
  expect(warn({}, false)).toBe('Lee paid this customer $40.00, at 6:40 PM.'));

test('a second voucher of the same amount is no repeat, but cash beside a voucher is', () => {
  const warnsOf = (first, type) =>
    repeatWarning([{ ...earlier, ageMs: 0, type: first }], { type, amountCents: 4000, isCurrent: true }) !==
    null;
  expect([warnsOf('voucher', 'voucher'), warnsOf('voucher', 'normal'), warnsOf('normal', 'voucher')]).toEqual(
    [false, true, true],
  );
});

test('the bonus warning has each bonus that stands on this business date', () => {
  const bonus = { ...earlier, type: 'bonus', businessDate: '2027-03-04' };
  const others = [{ type: 'normal' }, { status: 'rejected' }, { businessDate: '2027-03-03' }];
  const warningOf = (changes) =>
    bonusWarning({ items: changes.map((change) => ({ ...bonus, ...change })), today: '2027-03-04' }, 'sam');
  expect(warningOf(others)).toBe('');
  expect(warningOf([{ staffId: 'sam', amountCents: 500, localTime: '1:10 AM' }, {}, ...others])).toBe(
    'Lee gave this customer a bonus of $40.00 at 6:40 PM.\nYou gave this customer a bonus of $5.00 at 1:10 AM.',
  );
});

test('only an amount above the store’s threshold is unusual', () => {
  const suggestions = { usualCents: 4000, unusualAboveCents: 20000 };
  expect(unusualWarning(suggestions, 20000)).toBeNull();
  expect(unusualWarning(suggestions, 20001)).toBe(
    'This is far above this store’s usual $40.00. Check it before you save.',
  );
});
