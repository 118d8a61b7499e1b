import { pick } from 'es-toolkit/object/pick';
import { businessDateAt } from '#core/storeTime';
import { writeInStore } from '#server/db/transactions.js';
import { effectOfEdits } from '../audit/edits.js';
import { recordEvent } from '../audit/queries.js';
import { updateStore } from '../stores/queries.js';
import { checkedTimezone } from '../stores/timezone.js';
import { hasMovedPast } from './queries.js';

/** Today, where the new rule would move it back onto a locked date or away from records that it already has. */
const dateToHold = async (scope, settings) => {
  const date = businessDateAt(scope.now, settings);
  return date < scope.today && (await hasMovedPast(scope, date)) ? scope.today : null;
};

export const changeSettings = (manager, edits) =>
  writeInStore(manager, async (scope) => {
    const settings = { ...scope.settings, ...edits };
    if (edits.timezone) settings.timezone = checkedTimezone(edits.timezone);
    const effect = effectOfEdits(scope.settings, pick(settings, Object.keys(edits)));
    await updateStore(scope, {
      ...effect?.to,
      heldDate: await dateToHold(scope, settings),
      settingsReviewed: true,
    });
    if (effect) await recordEvent(scope, 'settings_changed', effect);
    return settings;
  });
