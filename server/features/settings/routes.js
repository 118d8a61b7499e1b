import { settingsChangeSchema } from '#core/schemas/settings';
import { ok } from '#server/http/replyShapes.js';
import { forManagers, forMembers } from '#server/http/routeOptions.js';
import { Settings } from './replies.js';
import { changeSettings } from './service.js';

export const settingsRoutes = async (store) => {
  store.get(
    '/settings',
    forMembers('Read the store’s settings', { response: ok(Settings) }),
    ({ scope }) => scope.settings,
  );

  store.patch(
    '/settings',
    forManagers('Change some of the store’s settings', {
      body: settingsChangeSchema,
      response: ok(Settings),
    }),
    ({ scope, body }) => changeSettings(scope, body),
  );
};
