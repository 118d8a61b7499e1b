import { MAX_PHOTO_BYTES } from '#core/limits';
import { profileSchema } from '#core/schemas/accounts';
import { acceptUploads } from '#server/http/input.js';
import { file, NO_CONTENT, object, ok, text } from '#server/http/replyShapes.js';
import { forUsers } from '#server/http/routeOptions.js';
import { User } from '../users/replies.js';
import { readUser } from '../users/user.js';
import {
  readPhoto,
  removePhoto,
  requestDeletion,
  savePhoto,
  updateProfile,
  withdrawDeletion,
} from './service.js';

export const profileRoutes = async (api) => {
  api.get('/me', forUsers('Read your profile and stores', { response: ok(User) }), ({ scope }) =>
    readUser(scope),
  );

  api.patch(
    '/me',
    forUsers('Change your phone or address', { body: profileSchema, response: ok(User) }),
    ({ scope, body }) => updateProfile(scope, body),
  );

  api.post(
    '/me/deletion-request',
    forUsers('Ask for your data to be deleted', { response: ok(User) }),
    ({ scope }) => requestDeletion(scope),
  );

  api.delete(
    '/me/deletion-request',
    forUsers('Withdraw your deletion request', { response: ok(User) }),
    ({ scope }) => withdrawDeletion(scope),
  );
};

export const photoRoutes = async (api) => {
  acceptUploads(api);

  api.put(
    '/me/photo',
    {
      ...forUsers('Set your photo: the body is a JPEG, PNG or WebP image', {
        response: ok(object({ photoUrl: text })),
      }),
      bodyLimit: MAX_PHOTO_BYTES,
    },
    ({ scope, body }) => savePhoto(scope, body),
  );

  api.delete(
    '/me/photo',
    forUsers('Remove your photo', { response: NO_CONTENT }),
    async ({ scope }, reply) => {
      await removePhoto(scope);
      return reply.code(204).send();
    },
  );

  api.get(
    '/photos/:id',
    forUsers("Read your own or a colleague's photo", { response: ok(file('image/*')) }),
    async ({ scope, params }, reply) => {
      const { contentType, bytes } = await readPhoto(scope, params.id);
      return reply.type(contentType).send(bytes);
    },
  );
};
