import assert from 'node:assert/strict';
import { test } from 'node:test';
import { CompiledQuery } from 'kysely';
import { usingDatabase } from '#server/db/open.js';
import { hasRecords } from './queries.js';

test('whether a person has records is looked up by person, never by reading a store’s history', () =>
  usingDatabase({}, async (db) => {
    const queries = [];
    const recording = db.withPlugin({
      transformQuery: ({ node, queryId }) =>
        queries.push(db.getExecutor().compileQuery(node, queryId)) && node,
      transformResult: async ({ result }) => result,
    });
    assert.equal(await hasRecords({ db: recording, storeId: 'store' }, 'person'), false);
    assert.ok(queries.some(({ sql }) => sql.includes('"cashouts"')));
    for (const { sql, parameters } of queries) {
      const { rows } = await db.executeQuery(CompiledQuery.raw(`explain query plan ${sql}`, parameters));
      assert.match(rows[0].detail, /INDEX \w+ \((staffId|actorId|issuedBy|createdBy)=\? AND storeId=\?/);
    }
  }));
