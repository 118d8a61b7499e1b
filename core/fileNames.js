import { foldName } from './text.js';

const MOST_NAME_CHARACTERS = 50;

const wordsOf = (name) =>
  [...foldName(name).normalize('NFC')]
    .slice(0, MOST_NAME_CHARACTERS)
    .join('')
    .replaceAll("'", '')
    .match(/[\p{L}\p{N}][\p{L}\p{N}\p{M}]*/gu) ?? ['store'];

/** `joes-cafe-days-2027-03-01-to-2027-03-31`. Only the letters and digits of the store's name get into it. */
export const fileStemOf = (storeName, contents, { from, to } = {}) =>
  [...wordsOf(storeName), contents, from, to && `to-${to}`].filter(Boolean).join('-');
