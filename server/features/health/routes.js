import { dialectOf } from '#server/db/prepared.js';
import { readSnapshot } from '#server/db/transactions.js';
import { freeBytesAt } from '#server/files.js';
import { diskFull } from '#server/http/errors.js';
import { flag, object, ok, text } from '#server/http/replyShapes.js';
import { forAnyone } from '#server/http/routeOptions.js';
import { anyUserExists } from '../users/queries.js';

export const healthRoutes = async (api) => {
  api.get(
    '/health',
    forAnyone('Check that the server and its database are up', {
      response: ok(object({ status: text, backupFailing: flag.optional() })),
    }),
    async () => {
      const { db, dataDir, demo, backups } = api.context;
      await readSnapshot(api.context, anyUserExists);
      // A full disk can still be read, while no cashout can be paid.
      if (dataDir && dialectOf(db) === 'sqlite' && (await freeBytesAt(dataDir)) === 0) throw diskFull();
      return { status: 'ok', ...(demo && { demo }), ...(backups.isFailing && { backupFailing: true }) };
    },
  );
};
