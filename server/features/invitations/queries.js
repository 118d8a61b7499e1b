import { PAGE_PROBE } from '#server/db/paging.js';

export const insertInvitation = ({ db }, invitation) =>
  db.insertInto('invitations').values(invitation).execute();

export const selectInvitationByCode = ({ db, clock }, codeHash) =>
  db
    .selectFrom('invitations')
    .innerJoin('stores', 'stores.id', 'invitations.storeId')
    .selectAll('invitations')
    .select('stores.name as storeName')
    .where('codeHash', '=', codeHash)
    .where('expiresAt', '>', clock().toISOString())
    .executeTakeFirst();

export const selectOpenInvitations = ({ db, storeId, now }, after) =>
  db
    .selectFrom('invitations')
    .leftJoin('users as issuer', 'issuer.id', 'invitations.issuedBy')
    .selectAll('invitations')
    .select('issuer.displayName as issuedByName')
    .where('storeId', '=', storeId)
    .where('expiresAt', '>', now)
    .$if(Boolean(after), (query) => query.where('seq', '<', after.seq))
    .orderBy('seq', 'desc')
    .limit(PAGE_PROBE)
    .execute();

/** Deletes those whose columns all equal `match`, and gives them. */
export const deleteInvitations = ({ db }, match) =>
  db
    .deleteFrom('invitations')
    .where(({ and }) => and(match))
    .returning('id')
    .execute();

export const countOpenInvitationsBy = async ({ db, storeId, now }, issuedBy) => {
  const { open } = await db
    .selectFrom('invitations')
    .select(({ fn }) => fn.countAll().as('open'))
    .where(({ and }) => and({ storeId, issuedBy }))
    .where('expiresAt', '>', now)
    .executeTakeFirstOrThrow();
  return open;
};
