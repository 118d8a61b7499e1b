export const deletePhotoOf = ({ db }, userId) =>
  db.deleteFrom('photos').where('userId', '=', userId).execute();

export const insertPhoto = ({ db }, photo) => db.insertInto('photos').values(photo).execute();

/** The caller's own photo, or that of someone who is active in a store where the caller is. */
export const selectVisiblePhoto = ({ db, userId }, photoId) =>
  db
    .selectFrom('photos')
    .select(['contentType', 'bytes'])
    .where('id', '=', photoId)
    .where((is) =>
      is('photos.userId', '=', userId).or(
        is.exists(
          is
            .selectFrom('memberships as viewer')
            .innerJoin('memberships as owner', 'owner.storeId', 'viewer.storeId')
            .select('owner.seq')
            .where('viewer.userId', '=', userId)
            .where('viewer.active', '=', 1)
            .where('owner.active', '=', 1)
            .whereRef('owner.userId', '=', 'photos.userId'),
        ),
      ),
    )
    .executeTakeFirst();
