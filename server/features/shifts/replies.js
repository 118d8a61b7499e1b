import * as z from 'zod';
import { DRAWER_FIELDS } from '#core/drawer';
import { READING_FIELDS, SHIFT_FIELDS } from '#core/formulas';
import { YES_NO_SETTINGS } from '#core/settings';
import { SIDES } from '#core/unusualReadings';
import { date, each, flag, id, instant, int, object, record, text } from '#server/http/replyShapes.js';
import { report } from '../totals/replies.js';

const Meters = record('Meters', each(READING_FIELDS, int.nullable()));
const whose = { businessDate: date, staffId: id, staffName: text };

const Reading = object({
  ...each(['id', 'shiftReportId', 'machineId'], id),
  ...Meters.shape,
  ...each(['metersBefore', 'metersNow'], Meters.nullable()),
  noActivity: flag,
  resetReason: text.nullable(),
}).describe('A draft holds only what was typed. Submit fills in Before and the amounts');

const MachineOnReport = object({
  id,
  label: text,
  ...each(['active', 'hasSecondPair', 'addedSince', 'deactivatedSince'], flag),
  lastReading: object({ meters: Meters, ...whose }).nullable(),
});

const MeterJump = record('MeterJump', {
  machineId: id,
  figure: z.enum(READING_FIELDS),
  cents: int.describe('Above 0 it was missed, and below 0 it was counted twice'),
  ...whose,
});

export const ShiftReport = record('ShiftReport', {
  ...report,
  staffId: id,
  authorActive: flag,
  finishedBy: id.nullable().describe('The manager who submitted it, where its author was no longer active'),
  ...each([...SHIFT_FIELDS, 'payoutAtSubmitCents', 'finalAtSubmitCents'], int.nullable()),
  ...each(['payoutCents', 'paidAfterMidnightCents'], int),
  note: text.nullable(),
  settings: object({ ...each(YES_NO_SETTINGS, flag), toleranceCents: int }).describe(
    'Those that it was submitted under, or the store’s while it is a draft',
  ),
  ...each([...DRAWER_FIELDS, 'expectedCashCents', 'overShortCents'], int.nullable()),
  paidAfterCountCents: int.describe('In Payout, and not in Expected'),
  cashCount: z.record(text, int).nullable(),
  lastCount: object({ countedCents: int, businessDate: date, staffName: text }).nullable(),
  latestCashouts: z
    .array(object({ id, createdAt: instant }))
    .describe('The last saved of the cashouts that it holds, by which a phone can tell a later one'),
  readings: z.array(Reading),
  machines: z.array(MachineOnReport),
  jumps: z.array(MeterJump),
});

export const ShiftReview = object({
  jumps: z.array(MeterJump),
  unusualReadings: z.array(
    object({ machineId: id, side: z.enum(SIDES), cents: int, usualCents: int.nullable() }),
  ),
});
