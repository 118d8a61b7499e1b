import { PAGE_PROBE } from '#server/db/paging.js';
import { preparedRow } from '#server/db/prepared.js';

/**
 * Appends to the trail, inside the caller's transaction. `subjectId` is the record acted on and `staffId` the
 * person it concerns. People appear as ids only, so erasing an account leaves no name here.
 */
export const recordEvent = ({ db, storeId, userId, now, today }, action, event = {}) => {
  const { businessDate = today, subjectId = null, staffId = null, reason = null, ...details } = event;
  return db
    .insertInto('audit_events')
    .values({
      storeId,
      businessDate,
      actorId: userId ?? null,
      action,
      subjectId,
      staffId,
      reason,
      details: JSON.stringify(details),
      createdAt: now,
    })
    .execute();
};

export const selectEvents = ({ db, storeId }, { businessDate, after }) =>
  db
    .selectFrom('audit_events as event')
    .leftJoin('users as actor', 'actor.id', 'event.actorId')
    .leftJoin('users as staff', 'staff.id', 'event.staffId')
    .selectAll('event')
    .select(['actor.displayName as actorName', 'staff.displayName as staffName'])
    .where('event.storeId', '=', storeId)
    .$if(Boolean(businessDate), (query) => query.where('event.businessDate', '=', businessDate))
    .$if(Boolean(after), (query) => query.where('event.seq', '<', after.seq))
    .orderBy('event.seq', 'desc')
    .limit(PAGE_PROBE)
    .execute();

const lastReopening = preparedRow((db, $) =>
  db
    .selectFrom('audit_events as event')
    .innerJoin('users', 'users.id', 'event.actorId')
    .select(['users.displayName as byName', 'event.createdAt as at', 'event.reason', 'event.details'])
    .where('event.storeId', '=', $.storeId)
    .where('event.businessDate', '=', $.businessDate)
    .where('event.subjectId', '=', $.id)
    .where('event.action', 'in', ['shift_reopened', 'store_report_reopened'])
    .orderBy('event.seq', 'desc'),
);
export const selectLastReopening = ({ db, storeId }, { id, businessDate }) =>
  lastReopening(db, { storeId, id, businessDate });
