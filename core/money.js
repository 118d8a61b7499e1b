import { msg, translated } from './language.js';
import { MAX_ENTRY_CENTS } from './limits.js';
import { collapseSpaces, toPlainCharacters } from './text.js';

const splitCents = (cents) => {
  const digits = String(Math.abs(cents)).padStart(3, '0');
  return [digits.slice(0, -2), digits.slice(-2)];
};

/** `123450` → `1234.50`: what entry fields and CSV files hold. */
export const formatDecimal = (cents) => `${cents < 0 ? '-' : ''}${splitCents(cents).join('.')}`;

// Without the word joiner a line may end on the minus, and leave a loss looking like a gain.
const MINUS = '−\u2060';

/** `-123450` → `−$1,234.50`. */
export const formatMoney = (cents) => {
  const [dollars, fraction] = splitCents(cents);
  return `${cents < 0 ? MINUS : ''}$${dollars.replace(/\B(?=(\d{3})+$)/g, ',')}.${fraction}`;
};

/** `2000` → `$20`, `1999` → `$19.99`: for chips, where room is short. */
export const formatMoneyShort = (cents) => formatMoney(cents).replace(/\.00$/, '');

/** A dash stands for a figure that is not known, so that it can never be mistaken for zero. */
export const moneyOrDash = (cents) => (typeof cents === 'number' ? formatMoney(cents) : '—');

export const moneyProblems = translated({
  negative: msg('An amount cannot be negative'),
  notANumber: msg('Use digits only, like 19.99'),
  separators: msg('Check the points, commas and spaces. Write it like 1234.50'),
  decimals: msg('Use at most two decimal places'),
  tooLarge: msg('The most you can enter is {amount}', { amount: formatMoney(MAX_ENTRY_CENTS) }),
});

const UNGROUPED = /^(\d*)(?:[.,](\d*))?$/;
const GROUPED = /^([1-9]\d{0,2}([., ])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d*))?$/;
// `100.000` could be a hundred with a slipped zero or a hundred thousand, so it is never read as grouped.
const LONE_POINT = /^\d+\.\d+$/;

const splitTyped = (number) => {
  const grouped = !LONE_POINT.test(number) && GROUPED.exec(number);
  if (grouped) return [grouped[1].replace(/\D/g, ''), grouped[3]];
  return UNGROUPED.exec(number)?.slice(1);
};

/**
 * Reads an amount as people type it, without going through a float.
 * Returns `{ cents }` (null when blank) or `{ problem }`.
 */
export const parseMoney = (text) => {
  const typed = collapseSpaces(toPlainCharacters(text));
  if (typed === '') return { cents: null };

  const number = typed.replace(/^\$ ?| ?\$$/, '');
  if (/^[-−–(]/.test(number)) return { problem: moneyProblems.negative };
  if (/[^\d., ]/.test(number) || !/\d/.test(number)) return { problem: moneyProblems.notANumber };

  const parts = splitTyped(number);
  if (!parts) return { problem: moneyProblems.separators };
  const [dollars, fraction = ''] = parts;
  if (fraction.length > 2) return { problem: moneyProblems.decimals };

  const cents = Number(dollars + fraction.padEnd(2, '0'));
  return cents > MAX_ENTRY_CENTS ? { problem: moneyProblems.tooLarge } : { cents };
};
