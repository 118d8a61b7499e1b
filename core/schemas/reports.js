import * as z from 'zod';
import { daysBetween } from '../dates.js';
import { BILLS, COINS, DRAWER_FIELDS } from '../drawer.js';
import { SHIFT_FIELDS, STORE_FIELDS } from '../formulas.js';
import { msg, saying } from '../language.js';
import { MAX_BILL_COUNT, MAX_RANGE_DAYS, MAX_REPORT_NOTE_LENGTH, REASON_LENGTH } from '../limits.js';
import {
  body,
  businessDate,
  cursor,
  entryCents,
  flag,
  id,
  optionalText,
  phoneTime,
  reason,
  version,
} from './fields.js';
import { draftReadings, submittedReadings } from './readings.js';

// In a draft, null blanks a figure and leaving it out keeps what is saved.
const draftFigures = (fields) => Object.fromEntries(fields.map((field) => [field, entryCents().nullish()]));

const zeroWhenBlank = entryCents()
  .nullish()
  .transform((cents) => cents ?? 0);

const howMany = saying('Enter a whole number up to {max}', { max: MAX_BILL_COUNT });
const billCount = z.int(howMany).min(0, howMany).max(MAX_BILL_COUNT, howMany);

export const typedBillCount = z.string().trim().regex(/^\d*$/, howMany).transform(Number).pipe(billCount);

const cashCount = z
  .partialRecord(
    z.enum([...BILLS, ...COINS].map(String)),
    billCount,
    saying('Send a count for each bill and coin'),
  )
  .nullish()
  .describe('How many of each bill and coin, by its value in cents');

export const reportNote = optionalText(MAX_REPORT_NOTE_LENGTH);

export const shiftDraftSchema = body({
  version: version.nullish(),
  ...draftFigures([...SHIFT_FIELDS, ...DRAWER_FIELDS]),
  cashCount,
  note: reportNote,
  readings: draftReadings,
});

export const shiftSubmitSchema = body({
  phoneTime,
  version: version.nullish(),
  startCents: entryCents(saying('Enter Start, even if it is 0')),
  bonusCents: zeroWhenBlank,
  extraCents: zeroWhenBlank,
  toSafeCents: zeroWhenBlank,
  countedCents: entryCents().nullish().describe('Required where the store counts drawers'),
  cashCount,
  note: reportNote,
  readings: submittedReadings,
});

export const shiftReviewSchema = body({ readings: submittedReadings });

export const storeDraftSchema = body({
  version: version.nullish(),
  ...draftFigures(STORE_FIELDS),
  note: reportNote,
});

export const storeSubmitSchema = body({
  phoneTime,
  version: version.nullish(),
  bankStartCents: entryCents(saying('Enter Bank Start, even if it is 0')),
  laborCents: zeroWhenBlank,
  bonusCents: zeroWhenBlank,
  foodSupplyCents: zeroWhenBlank,
  note: reportNote,
});

export const reopenReasonSchema = body({ reason: optionalText(REASON_LENGTH.max) });

export const reopenSchema = body({
  ...reopenReasonSchema.shape,
  staffIds: z
    .array(id, saying('Send a list of staff IDs'))
    .max(1000, saying('Reopen at most 1000 at a time'))
    .default([]),
  shiftVersions: z.record(id, version, saying('Send a version for each staff ID')).default({}),
  storeReport: flag.default(false),
  version: version.nullish(),
}).refine(({ staffIds, storeReport }) => storeReport || staffIds.length > 0, {
  error: msg('Choose a report to reopen'),
  path: ['staffIds'],
});

export const lockSchema = body({ phoneTime, version, reason: optionalText(1000).pipe(reason.nullish()) });

export const dateRangeSchema = z
  .object({ from: businessDate, to: businessDate })
  .refine(({ from, to }) => from <= to, { error: msg('The last date is before the first'), path: ['to'] })
  .refine(({ from, to }) => daysBetween(from, to) < MAX_RANGE_DAYS, {
    error: msg('Choose at most {max} days at a time', { max: MAX_RANGE_DAYS }),
    path: ['to'],
  });

export const pageSchema = z.object({ cursor });

export const auditFilterSchema = pageSchema.extend({ businessDate: businessDate.optional() });

const trendLength = saying('Choose 1 to 90 days');
export const trendSchema = z.object({
  days: z.coerce.number(trendLength).int(trendLength).min(1, trendLength).max(90, trendLength).default(7),
  to: businessDate.optional(),
});
