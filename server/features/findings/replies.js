import * as z from 'zod';
import { FINDING_KINDS } from '#core/findings';
import { date, each, id, int, record, text } from '#server/http/replyShapes.js';

export const Finding = record('Finding', {
  kind: z.enum(FINDING_KINDS),
  businessDate: date,
  amountCents: int.describe('Below 0 for a drawer that is short, and for jumps that were all counted twice'),
  ...each(['staffId', 'machineId', 'customerId'], id.optional()),
  ...each(['staffName', 'machineLabel', 'customerName'], text.optional()),
});
