import { normalizeCode, VOUCHER_CODE_LENGTH } from '#core/codes';

const bare = (text) => normalizeCode(text).replace(/[^0-9A-Z]/g, '');

// Most long cells are the server's own ids and times, and searching those would slow a year's export.
const ID_OR_TIME = /^(?:[0-9a-f]{8}(?:-[0-9a-f]{4}){4}[0-9a-f]{8}|[\d-]{10}T[\d:.]{12}Z)$/;

/** The text with a `*` for each character of any of the set's `codes`, in whatever case or grouping it was typed. */
export const hideCodes = (text, codes) => {
  if (text.length < VOUCHER_CODE_LENGTH || ID_OR_TIME.test(text)) return text;
  const characters = bare(text);
  const starts = [];
  for (let at = 0; at + VOUCHER_CODE_LENGTH <= characters.length; at += 1)
    if (codes.has(characters.slice(at, at + VOUCHER_CODE_LENGTH))) starts.push(at);
  if (starts.length === 0) return text;

  let next = 0;
  return text.replace(/./gsu, (character) => {
    const at = next;
    next += bare(character).length;
    const isInCode = starts.some((start) => next > start && at < start + VOUCHER_CODE_LENGTH);
    return next > at && isInCode ? '*' : character;
  });
};
