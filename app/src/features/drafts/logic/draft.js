// A draft as plain data, and every change it can go through. Nothing here waits, stores or sends.
//
// Each field holds its `text` and the `value` that it means: null when blank, undefined when unreadable.
// Until the server has acknowledged that value the field also has `unsynced`:
//   from    the server's value that the typing started from
//   theirs  the server's value now. Where it has moved away from `from`, both sides changed the field
//   sent    values sent against the current revision, any of which may have landed or may still land
//
// `edits` counts how often the user has changed each field, which tells two browser tabs whose text is the later.
import { errorCatalog } from '@store-staff/core/errors';
import { revisionIn } from '@store-staff/core/versions';
import { mapValues } from 'es-toolkit/object/mapValues';
import { readText, writeText } from './kinds.js';

export const EMPTY_DRAFT = { version: null, status: 'draft', fields: {}, edits: {}, refusal: null };

const BLANK = { text: '', value: null };
const REFUSAL_CODES = { submitted: 'already_submitted', locked: 'day_locked' };

const fieldHolding = (value) => ({ text: writeText(value), value });
const withFields = (draft, fields) => ({ ...draft, fields: { ...draft.fields, ...fields } });
const withUsersFields = (draft, fields) => {
  const edits = { ...draft.edits };
  for (const name of Object.keys(fields)) edits[name] = (edits[name] ?? 0) + 1;
  return { ...withFields(draft, fields), edits };
};
const isConflict = ({ unsynced }) => unsynced.theirs !== unsynced.from;

// After a keystroke, every badge and notice asks this about the same few hundred fields.
const unsyncedByFields = new WeakMap();

const unsyncedFields = ({ fields }) => {
  if (!unsyncedByFields.has(fields)) {
    const names = Object.keys(fields).filter((name) => fields[name].unsynced);
    unsyncedByFields.set(
      fields,
      names.map((name) => [name, fields[name]]),
    );
  }
  return unsyncedByFields.get(fields);
};

// A field that was typed back to the server's value is not safe while an earlier value may still land.
const settled = ({ unsynced, ...field }) => {
  if (field.value !== unsynced.theirs) return { ...field, unsynced };
  return unsynced.sent.length > 0 ? { ...field, unsynced: { ...unsynced, from: unsynced.theirs } } : field;
};

export const isClosed = (draft) => draft.status !== 'draft';

export const isOlderThan = (report, draft) =>
  revisionIn(report.version) < revisionIn(draft.version) ||
  (draft.status === 'locked' && report.status !== 'locked');

export const edit = (draft, name, text) => {
  if (isClosed(draft)) return draft;
  const before = draft.fields[name] ?? BLANK;
  const unsynced = before.unsynced ?? { from: before.value, theirs: before.value, sent: [] };
  return withUsersFields(draft, { [name]: settled({ text, value: readText(name, text).value, unsynced }) });
};

const mergeField = (field, theirs, isNewRevision) => {
  if (!field.unsynced) return field.value === theirs ? field : fieldHolding(theirs);
  const { from, sent } = field.unsynced;
  if (theirs === field.unsynced.theirs && sent.length === 0) return field;
  return settled({
    ...field,
    // Finding a value that this phone sent means that only the reply was lost.
    unsynced: { from: sent.includes(theirs) ? theirs : from, theirs, sent: isNewRevision ? [] : sent },
  });
};

/** Merges the server's report into the draft, field by field. `values` are the report's, by field name. */
export const merge = (draft, { version, status }, values) => {
  const isNewRevision = revisionIn(version) !== revisionIn(draft.version) || status !== 'draft';
  const changes = {};
  for (const name of Object.keys({ ...draft.fields, ...values })) {
    const field = draft.fields[name] ?? BLANK;
    const merged = mergeField(field, values[name] ?? null, isNewRevision);
    if (merged !== field) changes[name] = merged;
  }
  // Each reply is also read from the query cache. The second time it must cost no redraw and no write.
  const isNews = Object.keys(changes).length > 0 || version !== draft.version || status !== draft.status;
  return isNews ? { ...withFields(draft, changes), version, status } : draft;
};

/** What the next save carries. Unreadable text and conflicts stay behind. */
export const valuesToSend = (draft) =>
  Object.fromEntries(
    unsyncedFields(draft)
      .filter(([, field]) => field.value !== undefined && !isConflict(field))
      .map(([name, { value }]) => [name, value]),
  );

export const needsSync = (draft) =>
  !isClosed(draft) && !draft.refusal && Object.keys(valuesToSend(draft)).length > 0;

export const markSent = (draft, values) =>
  withFields(
    draft,
    mapValues(values, (value, name) => {
      const { unsynced, ...field } = draft.fields[name];
      return { ...field, unsynced: { ...unsynced, sent: [...new Set([...unsynced.sent, value])] } };
    }),
  );

/** The fields whose text is on this phone only, each as `{ name, text, value, theirs }`. */
export const unsyncedOf = (draft) =>
  unsyncedFields(draft).map(([name, { text, value, unsynced }]) => ({
    name,
    text,
    value,
    theirs: unsynced.theirs,
  }));

export const conflictsOf = (draft) =>
  isClosed(draft) ? [] : unsyncedOf(draft).filter(({ name }) => isConflict(draft.fields[name]));

/** Settles a conflict for `mine` or `theirs`. */
export const resolve = (draft, name, choice) => {
  const field = draft.fields[name];
  if (!field?.unsynced) return draft;
  const { theirs } = field.unsynced;
  const kept = choice === 'mine' ? field : fieldHolding(theirs);
  return withUsersFields(draft, {
    [name]: settled({ ...kept, unsynced: { ...field.unsynced, from: theirs } }),
  });
};

/** Returns the named fields, or all, to the server's values. A refusal ends with the last field that it was about. */
export const discard = (draft, names) => {
  const dropped = unsyncedOf(draft).filter(({ name }) => !names || names.includes(name));
  const rest = withUsersFields(
    draft,
    Object.fromEntries(dropped.map(({ name, theirs }) => [name, fieldHolding(theirs)])),
  );
  return isSynced(rest) ? { ...rest, refusal: null } : rest;
};

/**
 * Takes in text that was typed for another date, as if on another phone: a figure already saved here becomes a
 * conflict, and a closed report refuses it readably. Fields with unsynced typing of their own are not `taken`.
 */
export const adopt = (draft, entries) => {
  const taken = entries.filter(({ name }) => !draft.fields[name]?.unsynced);
  const fields = taken.map(({ name, text, value }) => {
    const theirs = (draft.fields[name] ?? BLANK).value;
    return [name, settled({ text, value, unsynced: { from: null, theirs, sent: [] } })];
  });
  return { draft: withUsersFields(draft, Object.fromEntries(fields)), taken: taken.map(({ name }) => name) };
};

/** A draft whose fields are all blank, or blank again, is no draft. */
export const isBlank = ({ fields }) => Object.values(fields).every(({ value }) => value === null);

export const isSynced = (draft) => unsyncedFields(draft).length === 0;

/** Why the server will not take what is on this phone, as `{ code, message }`, or null. */
export const refusalOf = (draft) => {
  if ((!isClosed(draft) && !draft.refusal) || isSynced(draft)) return null;
  const code = REFUSAL_CODES[draft.status];
  return code ? { code, message: errorCatalog[code][1] } : draft.refusal;
};

/** `empty`, `synced`, `waiting`, `unreadable`, `conflict` or `refused`. */
export const syncStateOf = (draft) => {
  const unsynced = unsyncedFields(draft).map(([, field]) => field);
  if (unsynced.length === 0) return isBlank(draft) ? 'empty' : 'synced';
  if (isClosed(draft) || draft.refusal) return 'refused';
  if (unsynced.some(isConflict)) return 'conflict';
  return unsynced.some(({ value }) => value === undefined) ? 'unreadable' : 'waiting';
};

/** The `{ text, value }` that the form shows. A closed report shows the server's, whatever was refused. */
export const shownField = (draft, name) => {
  const field = draft.fields[name] ?? BLANK;
  return isClosed(draft) && field.unsynced ? fieldHolding(field.unsynced.theirs) : field;
};

/** Every value of the form by field name: null when blank, undefined when unreadable. */
export const valuesOf = (draft) => mapValues(draft.fields, (_field, name) => shownField(draft, name).value);
