import * as z from 'zod';
import { READING_FIELDS, SHIFT_FIELDS } from '#core/formulas';
import { each, flag, id, int, object, record, text } from '#server/http/replyShapes.js';
import { report } from '../totals/replies.js';

export const ShiftReport = record('ShiftReport', {
  ...report,
  staffId: id,
  ...each([...SHIFT_FIELDS, 'payoutAtSubmitCents', 'finalAtSubmitCents'], int.nullable()),
  ...each(['payoutCents', 'paidAfterMidnightCents'], int),
  note: text.nullable(),
  readings: z.array(
    object({ id, shiftReportId: id, machineId: id, ...each(READING_FIELDS, int.nullable()) }),
  ),
  machines: z.array(object({ id, label: text, active: flag })),
});
