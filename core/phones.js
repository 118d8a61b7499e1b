import { PHONE_DIGITS } from './limits.js';

/** What a full number would be without its country code of one to three digits, with or without a trunk 0. */
export const withoutCountryCode = (digits) => {
  const international = digits.replace(/^(00|011)/, '');
  return [0, 1, 2, 3]
    .map((length) => international.slice(length))
    .filter((national) => national !== digits && national.length >= PHONE_DIGITS.min)
    .flatMap((national) => [national, `0${national}`]);
};

/** Whether two stored numbers reach one phone: they are equal, or only one has the country code. */
export const isSamePhone = (a, b) =>
  a === b || withoutCountryCode(a).includes(b) || withoutCountryCode(b).includes(a);

/** The digits that all forms of one number have in common. */
export const phoneEnding = (digits) => digits.slice(-PHONE_DIGITS.min);

const SCIENTIFIC = /^(\d)(?:[.,](\d+))?e\+?(\d+)$/i;
const WITH_DECIMALS = /^(\+?\d{7,})[.,](\d+)$/;
const IN_THOUSANDS = /^(\d{1,3}([,.' ])\d{3}(?:\2\d{3})+)(?:(?!\2)[.,]0+)?$/;

/** `5552013344.0`, `5,552,013,344` and `5.552013344E+09` as a phone number. Any other text stays as it is. */
export const withoutNumberFormat = (text) =>
  text
    .replace(SCIENTIFIC, (all, first, rest = '', power) =>
      rest.length === Number(power) ? first + rest : all,
    )
    .replace(WITH_DECIMALS, (all, whole, decimals) => (Number(decimals) === 0 ? whole : all))
    .replace(IN_THOUSANDS, (_all, whole) => whole.replace(/[,']/g, ''));

export const isRoundedNumber = (text) => SCIENTIFIC.test(text);

export const hasDecimals = (text) => WITH_DECIMALS.test(text);
