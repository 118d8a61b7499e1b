import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { MAX_ENTRY_CENTS } from './limits.js';
import { formatDecimal, formatMoney, formatMoneyShort, moneyProblems, parseMoney } from './money.js';

const seeded = { seed: 20270304, numRuns: 2000 };
const anyEntry = fc.integer({ min: 0, max: MAX_ENTRY_CENTS });

const readable = [
  [2000, ['20', '20.', ' $20 ', '020', '20,', '$ 20', '20$', '20.0', '20.00']],
  [1999, ['19.99', '19,99']],
  [2860, ['28,6']],
  [50, ['.5', ',5', '0.50']],
  [123400, ['1,234', '1 234', '1,234.']],
  [123450, ['1,234.50', '1 234,50', '1.234,50', '1\u00a0234,50', '1\u202f234.5', '$1,234.50']],
  [123456700, ['1,234,567', '1.234.567']],
  [0, ['0', '0.00', '000']],
  [29, ['0.29']],
  [999999999, ['9,999,999.99', '9999999,99']],
  // As copied from a calculator, a right-to-left message or a web page.
  [123450, ['\u202d1,234.50\u202c', '\u200e$1,234.50', '1\u2060234.50\u200b']],
  // As a number pad in Arabic, Persian, Hindi, Bengali or Japanese types it.
  [1950, ['١٩٫٥', '۱۹٫۵۰', '१९.५', '১৯.৫', '１９．５']],
  [null, ['', '   ', '\u200b']],
];
for (const [cents, texts] of readable) {
  for (const text of texts)
    test(`"${text}" reads as ${cents}`, () => assert.deepEqual(parseMoney(text), { cents }));
}

const refused = {
  'Use at most two decimal places': ['49.995', '100.000', '0,500', '1.234', '1234,567', '1,234.567'],
  'An amount cannot be negative': ['-5', '−5', '−\u2060$5.00', '-$5', '$-5', '(5)'],
  'Use digits only, like 19.99': ['1e3', '0x10', 'ten', '.', '$', '5²', '€5', '2O', 'Infinity', '$5$'],
  'Check the points, commas and spaces. Write it like 1234.50': [
    '12.3.4',
    '12 50',
    '1,234,50',
    '1,23,456',
    '1..5',
  ],
  'The most you can enter is $9,999,999.99': ['10000000', '10,000,000.00', '9'.repeat(400)],
};
for (const [problem, texts] of Object.entries(refused)) {
  for (const text of texts) {
    test(`"${text.slice(0, 20)}" is refused: ${problem}`, () =>
      assert.deepEqual(parseMoney(text), { problem }));
  }
}

test('amounts are written with two decimals, and grouped for reading', () => {
  assert.deepEqual([0, 5, 123450, -40000, 2999999997].map(formatMoney), [
    '$0.00',
    '$0.05',
    '$1,234.50',
    '−\u2060$400.00',
    '$29,999,999.97',
  ]);
  assert.deepEqual([0, -5, 123450].map(formatDecimal), ['0.00', '-0.05', '1234.50']);
  assert.deepEqual([2000, 1999, 100000].map(formatMoneyShort), ['$20', '$19.99', '$1,000']);
});

test('whatever the app prints as an entry parses back to the same cents', () => {
  const format = fc.constantFrom(formatDecimal, formatMoney, formatMoneyShort);
  fc.assert(
    fc.property(anyEntry, format, (cents, print) => parseMoney(print(cents)).cents === cents),
    seeded,
  );
});

test('an amount reads the same as each country writes it', () => {
  const locale = fc.constantFrom('en-US', 'de-DE', 'fr-FR', 'es-MX', 'pt-BR', 'pl-PL');
  const written = (cents, name) => (cents / 100).toLocaleString(name, { minimumFractionDigits: 2 });
  fc.assert(
    fc.property(anyEntry, locale, (cents, name) => parseMoney(written(cents, name)).cents === cents),
    seeded,
  );
});

test('any text gives cents that keep every typed digit, or a named problem', () => {
  const typed = fc.string({ unit: fc.constantFrom(...'0123456789..,, $-e'), maxLength: 12 });
  const significant = (digits) =>
    String(digits)
      .replace(/\D/g, '')
      .replace(/^0+|0+$/g, '');
  fc.assert(
    fc.property(typed, (text) => {
      const { cents, problem } = parseMoney(text);
      if (problem) return Object.values(moneyProblems).includes(problem);
      if (cents === null) return text.trim() === '';
      return Number.isInteger(cents) && cents <= MAX_ENTRY_CENTS && significant(cents) === significant(text);
    }),
    seeded,
  );
});
