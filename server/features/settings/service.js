import { businessDateAt } from '#core/storeTime';
import { writeInStore } from '#server/db/transactions.js';
import { recordEvent } from '../audit/queries.js';
import { checkedTimezone } from '../stores/timezone.js';
import { hasMovedPast, updateStore } from './queries.js';

/** Today, where the new rule would move it back onto a locked date or away from records that it already has. */
const dateToHold = async (scope, settings) => {
  const date = businessDateAt(scope.now, settings);
  return date < scope.today && (await hasMovedPast(scope, date)) ? scope.today : null;
};

export const changeSettings = (manager, edits) =>
  writeInStore(manager, async (scope) => {
    const settings = { ...scope.settings, ...edits };
    if (edits.timezone) settings.timezone = checkedTimezone(edits.timezone);
    const changed = Object.keys(edits).filter((name) => settings[name] !== scope.settings[name]);
    const [from, to] = [scope.settings, settings].map((values) =>
      Object.fromEntries(changed.map((name) => [name, values[name]])),
    );
    await updateStore(scope, { ...to, heldDate: await dateToHold(scope, settings), settingsReviewed: true });
    if (changed.length > 0) await recordEvent(scope, 'settings_changed', { from, to });
    return settings;
  });
