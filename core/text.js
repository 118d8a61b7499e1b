// Letters that carry no separate accent for NFKD to strip.
const PLAIN_LETTERS = { ß: 'ss', æ: 'ae', œ: 'oe', ø: 'o', đ: 'd', ð: 'd', ł: 'l', ı: 'i', þ: 'th', ς: 'σ' };

// Controls, soft hyphens, zero-width spaces and direction marks come along with pasted text and show as nothing.
// The last range is half an emoji, which a cut leaves behind and no database can store.
const INVISIBLE =
  // eslint-disable-next-line no-control-regex
  /[\u0000-\u0008\u000e-\u001f\u007f-\u009f\u00ad\u061c\u200b\u200e\u200f\u202a-\u202e\u2060-\u2069\ufeff\ud800-\udfff]/gu;

export const withoutInvisibles = (text) => text.replace(INVISIBLE, '');

// The zeros of the Arabic, Persian, Devanagari and Bengali digits, which a phone's number pad may type.
const ZEROS = [0x660, 0x6f0, 0x966, 0x9e6];
const ASCII_OF = {
  ...Object.fromEntries(
    ZEROS.flatMap((zero) =>
      [...'0123456789'].map((digit) => [String.fromCharCode(zero + Number(digit)), digit]),
    ),
  ),
  '\u066b': '.',
  '\u066c': ',',
};

/** An amount, phone number or code in plain characters, whichever keyboard or clipboard it came from. */
export const toPlainCharacters = (text) =>
  withoutInvisibles(text)
    .replace(/[\uff01-\uff5e]/g, (fullWidth) => fullWidth.normalize('NFKC'))
    .replace(/[^ -~]/g, (character) => ASCII_OF[character] ?? character);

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

export const digitsOf = (text) => toPlainCharacters(text).replace(/\D/g, '');

export const hasLetters = (text) => /\p{L}/u.test(text);

/** `5552013344` → `555 201 3344`. Other lengths are left alone, since their grouping depends on the country. */
export const formatPhone = (digits) =>
  digits
    .replace(/^(1?)(\d{3})(\d{3})(\d{4})$/, '$1 $2 $3 $4')
    .replace(/^(\d{3})(\d{4})$/, '$1 $2')
    .trim();
