// Browser tabs share one storage, and each holds its own copy of a draft. Here two copies become one.
import { mapValues } from 'es-toolkit/object/mapValues';
import { isOlderThan, isSynced, merge } from './draft.js';

const editsOf = (draft, name) => draft.edits[name] ?? 0;

const serverValuesOf = ({ fields }) =>
  mapValues(fields, ({ value, unsynced }) => (unsynced ? unsynced.theirs : value));

const upToDate = (draft, other) =>
  isOlderThan(draft, other) ? merge(draft, other, serverValuesOf(other)) : draft;

// What either tab sent may land, and is then no other phone's change.
const withSentOf = (field, other) => {
  if (!field.unsynced || !other?.unsynced) return field;
  const sent = [...new Set([...field.unsynced.sent, ...other.unsynced.sent])];
  return { ...field, unsynced: { ...field.unsynced, sent } };
};

/** True when `draft` holds typing that `other` has not heard of. */
export const isAheadOf = (draft, other) =>
  Object.keys(draft.edits).some((name) => editsOf(draft, name) > editsOf(other, name));

/** Each field as it was last typed in either tab, against the later of their two readings of the server. */
export const joinTabs = (ownDraft, otherDraft) => {
  const own = upToDate(ownDraft, otherDraft);
  const other = upToDate(otherDraft, ownDraft);
  const joined = { ...own, fields: { ...own.fields }, edits: { ...own.edits } };
  for (const [name, field] of Object.entries(other.fields)) {
    const ownField = own.fields[name];
    const isOwnLater = editsOf(own, name) > editsOf(other, name);
    joined.fields[name] = isOwnLater ? withSentOf(ownField, field) : withSentOf(field, ownField);
    joined.edits[name] = Math.max(editsOf(own, name), editsOf(other, name));
  }
  return isSynced(joined) ? { ...joined, refusal: null } : joined;
};
