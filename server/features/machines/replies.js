import { date, flag, id, record, text } from '#server/http/replyShapes.js';

export const Machine = record('Machine', {
  id,
  storeId: id,
  label: text,
  active: flag,
  hasSecondPair: flag.describe('False where it has no IN 2 and OUT 2, which then count as 0'),
  addedOn: date.nullable().describe('Null where it is older than the record of such dates'),
  deactivatedOn: date.nullable(),
});
