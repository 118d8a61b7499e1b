import * as z from 'zod';
import { saying } from '../language.js';
import { LATEST_DAY_END_HOUR, YES_NO_SETTINGS } from '../settings.js';
import { body, entryCents, flag, timezone, typedMoney } from './fields.js';

const wholeHour = saying('Choose a whole hour from 0 (midnight) to {latestDayEndHour}', {
  latestDayEndHour: LATEST_DAY_END_HOUR,
});

export const settingsChangeSchema = body({
  timezone,
  dayEndsAtHour: z.int(wholeHour).min(0, wholeHour).max(LATEST_DAY_END_HOUR, wholeHour),
  ...Object.fromEntries(YES_NO_SETTINGS.map((name) => [name, flag])),
  toleranceCents: entryCents(),
}).partial();

export const settingsFormSchema = settingsChangeSchema.extend({ toleranceCents: typedMoney(entryCents()) });
