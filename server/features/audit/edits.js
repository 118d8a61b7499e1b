import { pick } from 'es-toolkit/object/pick';

/** The fields that `edits` would change in `record`, as `{ from, to }`. Null where it changes none. */
export const effectOfEdits = (record, edits) => {
  const names = Object.keys(edits).filter(
    (name) => edits[name] !== undefined && edits[name] !== record[name],
  );
  return names.length > 0 ? { from: pick(record, names), to: pick(edits, names) } : null;
};
