import * as z from 'zod';
import { date, each, flag, id, instant, object, record, role, text } from '#server/http/replyShapes.js';

export const person = {
  id,
  displayName: text,
  ...each(['email', 'phone', 'address', 'photoUrl'], text.nullable()),
  active: flag,
  deletionRequestedAt: instant.nullable(),
  deletionDueDate: date.nullable(),
};

export const User = record('User', {
  ...person,
  storeId: id.nullable(),
  role: role.nullable(),
  stores: z.array(object({ id, name: text, timezone: text, role })),
  resetCodesIssued: z
    .array(
      object({ issuedBy: id.nullable(), issuedByName: text.nullable(), issuedAt: instant, issuedOn: date }),
    )
    .describe(
      'The managers who lately issued a reset code for this account. Null where a restore lost the manager',
    ),
});
