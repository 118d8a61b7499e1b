import { PHONE_DIGITS } from './limits.js';

// Letters that carry no separate accent for NFKD to strip.
const PLAIN_LETTERS = { ß: 'ss', æ: 'ae', œ: 'oe', ø: 'o', đ: 'd', ð: 'd', ł: 'l', ı: 'i', þ: 'th', ς: 'σ' };

export const collapseSpaces = (text) => text.replace(/\s+/g, ' ').trim();

/** The form in which names are compared: no case, accents, kinds of apostrophe or extra spaces. */
export const foldName = (name) =>
  collapseSpaces(
    name
      .replace(/[‘’‛ʼʻ`´′]/g, "'")
      .normalize('NFKD')
      .toLowerCase()
      .replace(/[\u0300-\u036f]/g, '')
      .replace(/[ßæœøđðłıþς]/g, (letter) => PLAIN_LETTERS[letter]),
  );

export const digitsOf = (text) => text.replace(/\D/g, '');

export const hasLetters = (text) => /\p{L}/u.test(text);

/** What a full number would be without its country code of one to three digits, with or without a trunk 0. */
export const withoutCountryCode = (digits) => {
  const international = digits.replace(/^(00|011)/, '');
  return [0, 1, 2, 3]
    .map((length) => international.slice(length))
    .filter((national) => national !== digits && national.length >= PHONE_DIGITS.min)
    .flatMap((national) => [national, `0${national}`]);
};

/** `5552013344` → `555 201 3344`. Other lengths are left alone, since their grouping depends on the country. */
export const formatPhone = (digits) =>
  digits
    .replace(/^(1?)(\d{3})(\d{3})(\d{4})$/, '$1 $2 $3 $4')
    .replace(/^(\d{3})(\d{4})$/, '$1 $2')
    .trim();

const naturalCollator = new Intl.Collator('en', { numeric: true, sensitivity: 'base' });

/** Machine 2 sorts before Machine 10. */
export const byLabel = (a, b) => naturalCollator.compare(a.label, b.label);

/** `3 machines`, `1 machine`. */
export const countOf = (count, noun, plural = `${noun}s`) => `${count} ${count === 1 ? noun : plural}`;
