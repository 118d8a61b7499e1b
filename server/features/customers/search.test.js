import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { sql } from 'kysely';
import { matchesSearch, nameKeys, parseSearch } from '#core/customerSearch';
import { digitsOf, foldName, hasLetters } from '#core/text';
import { NAME_KEYS } from '#server/db/migrations/011-customers.js';
import { usingDatabase } from '#server/db/open.js';
import { createTestLocation } from '#server/testing/database.js';
import { readAll, shareServer } from '#server/testing/store.js';

const openStore = shareServer();

const search = (member, query) => readAll(member, `/customers?q=${encodeURIComponent(query)}`);
const namesFor = async (member, query) => (await search(member, query)).map(({ name }) => name);

const PIECES = [
  'an',
  'a',
  'Ló',
  'ß',
  '12',
  '555',
  ' ',
  ' ',
  '-',
  '‑',
  '—',
  ', ',
  '.',
  '…',
  "'",
  '’',
  '%',
  '_',
  '"',
  '(',
];
const texts = (maxLength, numRuns) =>
  fc.sample(fc.string({ unit: fc.constantFrom(...PIECES), minLength: 1, maxLength }), { seed: 18, numRuns });

test('words match in any order, whatever the punctuation, with name and digits mixed', async () => {
  const { sam } = await openStore();
  const expected = [
    ['Luis Alberto Vega', '5550100', ['luis vega', 'vega luis', 'Vega,Luis', 'v al lu ga be']],
    ['Mary-Jane Cole', '5550101', ['mary jane', 'maryjane', 'cole, mary-jane', 'j. cole']],
    ["Pat O'Neil", '5550102', ['oneil', 'o neil', 'O’Neil Pat']],
    ['Table 12', '5550103', ['table 12', '12 table', 'table #12', 'table12']],
    ['Dana Ruiz', '6465550199', ['dana 0199', '646 555 ruiz', 'ruiz (646) 555-0199', 'dana +1 646 555 0199']],
  ];
  for (const [name, phone] of expected) await sam.addCustomer(name, phone);
  for (const [name, phone, queries] of expected)
    for (const query of queries)
      assert.deepEqual(
        (await search(sam, query)).map((found) => [found.name, found.phone]),
        [[name, phone]],
        query,
      );

  assert.deepEqual(await namesFor(sam, 'ruiz dana'), ['Dana Ruiz', 'Dana Ruiz']);
  for (const query of ['luis cole', 'dana 0100', 'dana 0199 646'])
    assert.deepEqual(await namesFor(sam, query), [], query);
  assert.deepEqual(await namesFor(sam, Array.from({ length: 40 }, (_, index) => `a ${index}`).join(' ')), []);
});

test('a name that starts with the words comes first, whatever its punctuation', async () => {
  const { sam } = await openStore();
  for (const name of ['Ann Mary Jane', 'Mary-Jane Cole', 'Mary Jane Abel', 'Maryann Ito'])
    await sam.addCustomer(name);
  assert.deepEqual(await namesFor(sam, 'mary jane'), ['Mary Jane Abel', 'Mary-Jane Cole', 'Ann Mary Jane']);
  assert.deepEqual(await namesFor(sam, 'mary'), [
    'Mary Jane Abel',
    'Mary-Jane Cole',
    'Maryann Ito',
    'Ann Mary Jane',
  ]);
});

test('the database finds whom the app would, and everyone whose name or phone holds the text as typed', async () => {
  const { sam, dana } = await openStore();
  const customers = [dana];
  for (const [index, name] of texts(9, 60).entries())
    if (name.trim()) customers.push(await sam.addCustomer(name, String(7_000_000 + index * 15_551)));

  for (const query of texts(4, 150)) {
    const found = (await search(sam, query)).map(({ id }) => id).sort();
    const idsWhere = (isMatch) => customers.filter(isMatch).map(({ id }) => id);
    assert.deepEqual(
      found,
      idsWhere((customer) => matchesSearch(customer, parseSearch(query))).sort(),
      query,
    );

    const digits = hasLetters(query) ? '' : digitsOf(query);
    const holdsText = ({ name, phone }) =>
      foldName(name).includes(foldName(query)) || (digits && phone.includes(digits));
    assert.deepEqual(
      idsWhere(holdsText).filter((id) => !found.includes(id)),
      [],
      query,
    );
  }
});

test('an upgrade gives stored names the keys that new ones get', async (t) => {
  const location = await createTestLocation();
  t.after(location.remove);
  await usingDatabase(location, async (db) => {
    for (const name of [...texts(9, 100), `a${'…'.repeat(78)}b`]) {
      const { rows } = await sql`
        select ${sql.raw(NAME_KEYS.foldedName)} as "foldedName", ${sql.raw(NAME_KEYS.searchName)} as "searchName"
        from (select cast(${foldName(name)} as text) as "foldedName") as stored`.execute(db);
      assert.deepEqual({ ...rows[0] }, nameKeys(name), name);
    }
  });
});
