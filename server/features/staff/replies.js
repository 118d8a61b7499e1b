import { each, flag, id, record, role } from '#server/http/replyShapes.js';
import { person } from '../users/replies.js';

export const StaffUser = record('StaffUser', {
  ...person,
  storeId: id,
  role,
  ...each(['isLastManager', 'canChange', 'canRemove', 'canErase'], flag),
});
