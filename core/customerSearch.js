// How a search reads names and what was typed. The server asks its database the same as `matchesSearch` asks.
import { withoutCountryCode } from './phones.js';
import { collapseSpaces, digitsOf, foldName, hasLetters } from './text.js';

const foldWords = (text) =>
  collapseSpaces(
    foldName(text)
      .replaceAll("'", '')
      .replace(/[-‐‒–—,.]/g, ' '),
  );

/** `Mary-Jane O'Neil` is sorted by `mary jane oneil` and searched as `maryjaneoneil`. Both are stored. */
export const nameKeys = (name) => {
  const foldedName = foldWords(name);
  return { foldedName, searchName: foldedName.replaceAll(' ', '') };
};

const joinNumbers = (words) =>
  words.reduce((texts, word, index) => {
    const continuesNumber = index > 0 && !hasLetters(words[index - 1] + word);
    return continuesNumber ? [...texts.slice(0, -1), texts.at(-1) + word] : [...texts, word];
  }, []);

/** Names that start with `prefix` come first. Each of `terms` must match; one with `digits` is a number. */
export const parseSearch = (typed) => {
  const prefix = foldWords(typed);
  const terms = [...new Set(joinNumbers(prefix.split(' ').filter(Boolean)))].map((text) => {
    const digits = hasLetters(text) ? '' : digitsOf(text);
    return { text, digits, nationalForms: withoutCountryCode(digits) };
  });
  return { prefix, terms };
};

export const matchesSearch = ({ name, phone }, { terms }) => {
  const { searchName } = nameKeys(name);
  const hasNumber = ({ digits, nationalForms }) =>
    digits !== '' && (searchName.includes(digits) || phone.includes(digits) || nationalForms.includes(phone));
  return terms.every((term) => searchName.includes(term.text) || hasNumber(term));
};
