// Module loader hooks that edit the product's source on its way in. No file is changed.
import { BUGS } from './bugs.js';

const ROOT = new URL('../../', import.meta.url);

export const urlOf = (file) => new URL(file, ROOT);

export const applyEdit = (source, [file, text, replacement]) => {
  const parts = source.split(text);
  if (parts.length !== 2)
    throw new Error(`${file} should hold this text once, and holds it ${parts.length - 1} times:\n${text}`);
  return parts.join(replacement);
};

let edits;

export const initialize = (bugName) => {
  edits = BUGS[bugName];
};

export const load = async (url, context, nextLoad) => {
  const loaded = await nextLoad(url, context);
  const own = edits.filter(([file]) => urlOf(file).href === url);
  return own.length === 0 ? loaded : { ...loaded, source: own.reduce(applyEdit, String(loaded.source)) };
};
