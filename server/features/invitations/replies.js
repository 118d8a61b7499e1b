import { flag, id, instant, object, record, role, text } from '#server/http/replyShapes.js';

export const Invitation = record('Invitation', {
  id,
  email: text,
  role,
  expiresAt: instant,
  code: text.optional().describe('Only in the answer that creates it'),
  mailPending: flag.optional().describe('The mail server had not answered yet'),
});

export const Invitee = object({ storeId: id, storeName: text, email: text, role, hasAccount: flag });
