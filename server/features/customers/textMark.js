// A leading apostrophe says that a cell is text, to be taken as it stands. The export and the import share this
// rule, so that whatever one marks the other unmarks, and a name like 't Hooft is left alone by both.

const FORMULA_OR_NUMBER = /^([=+\-@＝＋－＠]|\d+$)/;
export const FORMULA_ERROR = /^#(N\/[AD]|[¡¿]?[A-Z/0]+[!?])$/;
export const TOTAL_LABEL = /^(grand |sub)?total(s|es)?:?$/i;
// What is left of é or ’ once UTF-8 has been opened as another encoding, or another encoding as UTF-8.
export const DAMAGED_LETTERS = /\ufffd|[ÃÂ][\u0080-\u00bf‰‘“šœ]|â€|√[°©≠≥∫±]/;

const MISREAD = [FORMULA_OR_NUMBER, FORMULA_ERROR, TOTAL_LABEL, DAMAGED_LETTERS];

// Text that only looks marked, such as '77, needs a mark too.
const needsMark = (text) => {
  const bare = text.replace(/^'+/, '');
  return MISREAD.some((pattern) => pattern.test(bare));
};

export const withTextMark = (text) => (needsMark(text) ? `'${text}` : text);

export const hasTextMark = (text) => text.startsWith("'") && needsMark(text);

/** Other programs' exports may also mark text as `="0123"`. */
export const withoutTextMark = (text) =>
  hasTextMark(text) ? text.slice(1) : text.replace(/^="(.*)"$/, '$1');
