import { invalidFields } from '#core/errors';
import { t } from '#core/language';
import { PAGE_SIZE } from '#core/limits';

/** One more than a page, which shows whether another follows. */
export const PAGE_PROBE = PAGE_SIZE + 1;

// Lists are ordered by an optional text key, then by row number. A cursor is those of a page's last row.
export const readCursor = (cursor) => {
  if (!cursor) return null;
  const match = /^(\d{1,15}):([^\0]*)$/.exec(Buffer.from(cursor, 'base64url').toString());
  if (!match) throw invalidFields({ cursor: t('This is not a valid cursor') });
  return { seq: Number(match[1]), key: match[2] };
};

export const toPage = (rows, present, keyColumn) => {
  const last = rows.length > PAGE_SIZE && rows[PAGE_SIZE - 1];
  const nextCursor = last
    ? Buffer.from(`${last.seq ?? 0}:${last[keyColumn] ?? ''}`).toString('base64url')
    : null;
  return { items: rows.slice(0, PAGE_SIZE).map(present), nextCursor };
};

/** As `toPage`, but `present` gives JSON text, and so does this. */
export const toJsonPage = (rows, present, keyColumn) => {
  const { items, nextCursor } = toPage(rows, present, keyColumn);
  return `{"items":[${items.join()}],"nextCursor":${JSON.stringify(nextCursor)}}`;
};

/** A list that is short by nature, in the same shape as a paged one. */
export const wholeList = (items) => ({ items, nextCursor: null });
