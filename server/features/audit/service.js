import { formatStoreMoment } from '#core/storeTime';
import { readCursor, toPage } from '#server/db/paging.js';
import { selectEvents } from './queries.js';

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
