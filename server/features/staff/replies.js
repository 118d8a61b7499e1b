import { each, flag, id, instant, int, object, record, role, text } from '#server/http/replyShapes.js';
import { person } from '../users/replies.js';

export const StaffUser = record('StaffUser', {
  ...person,
  storeId: id,
  role,
  ...each(['isLastManager', 'canChange', 'canRename', 'canResetPassword', 'canRemove', 'canErase'], flag),
  openInvitationCount: int.describe('They lapse if this person stops being a manager'),
});

export const ResetCode = object({ code: text, link: text.nullable(), expiresAt: instant });
