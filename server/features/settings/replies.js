import { YES_NO_SETTINGS } from '#core/settings';
import { each, flag, int, record, text } from '#server/http/replyShapes.js';

export const Settings = record('Settings', {
  timezone: text,
  dayEndsAtHour: int.describe('Until this hour of the store’s clock, the business date is the day before'),
  ...each(YES_NO_SETTINGS, flag),
  toleranceCents: int,
});
