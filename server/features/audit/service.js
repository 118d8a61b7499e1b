import { formatStoreMoment } from '#core/storeTime';
import { readCursor, toPage } from '#server/db/paging.js';
import { selectEvents, selectLastReopening } from './queries.js';

export const listEvents = async (scope, { businessDate, cursor }) =>
  toPage(
    await selectEvents(scope, { businessDate, after: readCursor(cursor) }),
    ({ seq, details, ...event }) => ({
      id: String(seq),
      ...event,
      createdAtLabel: formatStoreMoment(event.createdAt, scope),
      details: JSON.parse(details),
    }),
  );

/** Who returned this report to draft, when and why. Null unless it has stayed a draft since. */
export const findReopening = async (scope, report) => {
  const event = report.id && !report.submittedAt && (await selectLastReopening(scope, report));
  if (!event) return null;
  const { byName, at, reason } = event;
  return { byName, at, reason, atLabel: formatStoreMoment(at, scope) };
};
