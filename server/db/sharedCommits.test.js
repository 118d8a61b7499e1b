import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setImmediate } from 'node:timers/promises';
import { sql } from 'kysely';
import { openDatabase } from './open.js';
import { inSharedCommit } from './sharedCommits.js';

const openNotes = async (t) => {
  const db = await openDatabase();
  t.after(() => db.destroy());
  await sql`create table notes (text text unique, follows text references notes (text) deferrable initially deferred)`.execute(
    db,
  );
  return {
    db,
    together: async (...works) =>
      (await Promise.allSettled(works.map((work) => inSharedCommit(db, work)))).map(
        ({ value, reason }) => value ?? reason.code,
      ),
    saved: async () => (await db.selectFrom('notes').select('text').execute()).map(({ text }) => text),
  };
};

const add =
  (text, follows = null) =>
  async (db) => {
    await db.insertInto('notes').values({ text, follows }).execute();
    return text;
  };

test('a write that throws is undone alone, and each sees those before it', async (t) => {
  const { together, saved } = await openNotes(t);
  const addThenRepeat = (db) => add('b')(db).then(() => add('a')(db));
  assert.deepEqual(await together(add('a'), addThenRepeat, add('c')), ['a', 'SQLITE_CONSTRAINT_UNIQUE', 'c']);
  assert.deepEqual(await saved(), ['a', 'c']);
});

test('when the commit fails, so does every write, and a refusal that rested on one is not given', async (t) => {
  const { together, saved } = await openNotes(t);
  const outcomes = await together(add('a'), add('a'), add('b', 'nothing'));
  assert.deepEqual(outcomes, Array(3).fill('SQLITE_CONSTRAINT_FOREIGNKEY'));
  assert.deepEqual(await saved(), []);
  assert.deepEqual(await together(add('a')), ['a']);
});

test('a disk that fills up fails the writes before and after too', async (t) => {
  const { db, together, saved } = await openNotes(t);
  await sql`pragma max_page_count = 1`.execute(db);
  assert.deepEqual(await together(add('a'), add('b'.repeat(1e6)), add('c')), Array(3).fill('SQLITE_FULL'));
  assert.deepEqual(await saved(), []);
});

test('a read that comes between two writes sees neither before their commit', async (t) => {
  const { together, saved } = await openNotes(t);
  let reading;
  const startRead = async (db) => {
    reading = saved();
    await setImmediate();
    return add('b', 'nothing')(db);
  };
  await together(add('a'), startRead);
  assert.deepEqual(await reading, []);
});
