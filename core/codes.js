import { toPlainCharacters } from './text.js';

// Codes that people read out and type: Crockford's base 32 has no I, L, O or U to confuse.
const ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';

export const VOUCHER_CODE_LENGTH = 12;

const VOUCHER_CODE = new RegExp(`^[${ALPHABET}]{${VOUCHER_CODE_LENGTH}}$`);

/** One character for each random byte. 32 divides 256, so no character is favoured. */
export const codeFromBytes = (bytes) => Array.from(bytes, (byte) => ALPHABET[byte % 32]).join('');

export const normalizeCode = (typed) =>
  toPlainCharacters(typed)
    .toUpperCase()
    .replace(/[\s\-‐-―−]/g, '')
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1');

/** The bare code, or null when the text cannot be a voucher's. */
export const parseVoucherCode = (typed) => {
  const code = normalizeCode(typed);
  return VOUCHER_CODE.test(code) ? code : null;
};

/** `7K3M9QXD2HWA` → `7K3M 9QXD 2HWA`. */
export const formatCode = (code) => code.match(/.{1,4}/g).join(' ');

/** The ID on a receipt is the start of the cashout's UUID: `9F3A-61C2`. */
export const formatReceiptId = (cashoutId) =>
  `${cashoutId.slice(0, 4)}-${cashoutId.slice(4, 8)}`.toUpperCase();

/** The start of the UUID that a typed receipt ID (or a whole UUID) stands for, or null. */
export const parseReceiptId = (typed) =>
  /^([0-9A-F]{8})(?:[0-9A-F]{24})?$/.exec(normalizeCode(typed.replace('#', '')))?.[1].toLowerCase() ?? null;
