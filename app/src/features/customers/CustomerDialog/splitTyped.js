import { collapseSpaces, hasLetters } from '@store-staff/core/text';

const TRAILING_NUMBER = /^(.*?) ([+(]?\d[\d ().-]{5,}\d)$/;

/** A search that found nobody, as the start of a new customer: a name, a number, or a name and a number. */
export const splitTyped = (typed) => {
  const text = collapseSpaces(typed);
  if (!hasLetters(text)) return { name: '', phone: text };
  const [, name = text, phone = ''] = TRAILING_NUMBER.exec(text) ?? [];
  return { name, phone };
};
