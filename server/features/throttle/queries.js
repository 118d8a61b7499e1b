import { sql } from 'kysely';
import { preparedRow } from '#server/db/prepared.js';

export const selectWindow = preparedRow((db, $) =>
  db
    .selectFrom('throttles')
    .select(['attempts', 'expiresAt'])
    .where('key', '=', $.key)
    .where('expiresAt', '>', $.now),
);

/** One statement, so that attempts made at the same moment all count. */
export const addAttempt = (db, { key, now, expiresAt }) => {
  const whileOpen = (open, lapsed) =>
    sql`case when throttles."expiresAt" > ${now} then ${open} else ${lapsed} end`;
  return db
    .insertInto('throttles')
    .values({ key, attempts: 1, expiresAt })
    .onConflict((conflict) =>
      conflict.column('key').doUpdateSet({
        attempts: whileOpen(sql`throttles.attempts + 1`, sql`1`),
        expiresAt: whileOpen(sql`throttles."expiresAt"`, expiresAt),
      }),
    )
    .returning(['attempts', 'expiresAt'])
    .executeTakeFirstOrThrow();
};

export const deleteWindows = (db, keyPrefix) =>
  db.deleteFrom('throttles').where('key', 'like', `${keyPrefix}%`).execute();
