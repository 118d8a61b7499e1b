// A reopening records the report's figures, so that its next submit can say what was corrected.
import { selectLastReopening } from './queries.js';

/** What the last reopening of this report recorded. Empty for a first submit. */
export const findBeforeReopening = async (scope, report) =>
  JSON.parse((await selectLastReopening(scope, report))?.details ?? '{}');

export const figuresOf = (record, names) =>
  Object.fromEntries(names.map((name) => [name, record[name] ?? null]));

/** `{ figure, from, to }` for each figure that differs. One that a side lacks is null there. */
export const changesBetween = (before, after) =>
  Object.keys({ ...before, ...after })
    .map((figure) => ({ figure, from: before?.[figure] ?? null, to: after?.[figure] ?? null }))
    .filter(({ from, to }) => from !== to);
