import { describeChange } from './wording';

const TODAY = '2027-03-04';
const previous = { from: '2027-02-19', to: '2027-02-25', profitCents: 700_00 };

test.each([
  [{ to: TODAY, provisional: true }, 'So far, $100.00 less than Feb 19 – Feb 25'],
  [{ to: TODAY, provisional: false }, '$100.00 less than Feb 19 – Feb 25'],
  [{ to: '2027-03-03', provisional: true }, '$100.00 less than Feb 19 – Feb 25'],
])('a period %j that is behind reads “%s”', (period, words) => {
  expect(describeChange({ ...period, profitCents: 600_00, previous }, TODAY)).toBe(words);
});
