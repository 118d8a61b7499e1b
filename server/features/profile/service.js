import { randomUUID } from 'node:crypto';
import { AppError, invalidFields, orNotFound } from '#core/errors';
import { t } from '#core/language';
import { writeAccounts } from '#server/db/transactions.js';
import { selectUser, updateUser } from '../users/queries.js';
import { photoUrlOf, readUser } from '../users/user.js';
import { photoTypeOf } from './photoType.js';
import { deletePhotoOf, insertPhoto, selectVisiblePhoto } from './queries.js';

// A request that was under way when its account was erased must not write the details back.
const writeProfile = (caller, work) =>
  writeAccounts(caller, async (scope) => {
    const user = await selectUser(scope, scope.userId);
    if (user.erasedAt) throw new AppError('unauthorized');
    return work(scope, user);
  });

const changeUser = (caller, changesTo) =>
  writeProfile(caller, async (scope, user) => {
    await updateUser(scope, user.id, changesTo(user, scope.now));
    return readUser(scope);
  });

export const updateProfile = (caller, changes) =>
  changeUser(caller, (user) => {
    const { phone = user.phone, address = user.address } = changes;
    return { phone, address };
  });

/** Asking again does not move the day of the erasure. */
export const requestDeletion = (caller) =>
  changeUser(caller, (user, now) => ({ deletionRequestedAt: user.deletionRequestedAt ?? now }));

export const withdrawDeletion = (caller) => changeUser(caller, () => ({ deletionRequestedAt: null }));

export const savePhoto = async (caller, bytes = Buffer.alloc(0)) => {
  const contentType = await photoTypeOf(bytes);
  if (!contentType) throw invalidFields({ photo: t('Send a JPEG, PNG or WebP image') });

  // A new id for each upload, so that no cache shows the old picture.
  const id = randomUUID();
  await writeProfile(caller, async (scope, user) => {
    await deletePhotoOf(scope, user.id);
    await insertPhoto(scope, { id, userId: user.id, contentType, bytes });
  });
  return { photoUrl: photoUrlOf(id) };
};

export const removePhoto = (caller) => writeProfile(caller, (scope, user) => deletePhotoOf(scope, user.id));

export const readPhoto = async (scope, photoId) => orNotFound(await selectVisiblePhoto(scope, photoId));
