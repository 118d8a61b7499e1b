import { date, each, instant, object, record, text } from '#server/http/replyShapes.js';

export const AuditEvent = record('AuditEvent', {
  id: text,
  action: text,
  businessDate: date,
  createdAt: instant,
  ...each(['actorId', 'staffId', 'subjectId', 'reason', 'actorName', 'staffName'], text.nullable()),
  details: object({}),
});
