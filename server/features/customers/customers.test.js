import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { withoutProof } from '#server/testing/client.js';
import { assertFields, assertRefused, readAll, shareServer } from '#server/testing/store.js';

const openStore = shareServer();

const namesFor = async (member, query) =>
  (await readAll(member, `/customers?q=${encodeURIComponent(query)}`)).map(({ name }) => name);

test('search finds names and phones as people type them', async () => {
  const { sam } = await openStore();
  const others = [
    ['María López', '(212) 555-0111'],
    ["Pat O'Neil", '+1 646 555 0122'],
    ['Søren Weiß', '07700 900123'],
    ['100% "Al_B" \\', '5550133'],
    ['李小龙', '5550144'],
  ];
  for (const [name, phone] of others) await sam.addCustomer(name, phone);
  await (await openStore()).sam.addCustomer('Maria Elsewhere', '5552013344');

  const expected = [
    [
      'Dana Ruiz',
      ['ruiz', '2013', '  DANA   ru ', 'uI', '(555) 201-3344', '+1 555 201 3344', '001 555 201 3344'],
    ],
    ['María López', ['maria', 'LÓPEZ', 'lo\u0301pez', '212.555']],
    ["Pat O'Neil", ['O’Neil', "o'n", 'o`neil', '646-555-0122']],
    ['Søren Weiß', ['soren weiss', '+44 7700 900123']],
    ['100% "Al_B" \\', ['%', '_', '\\', '"al_b"', 'l_b']],
    ['李小龙', ['小', '李小龙']],
  ];
  for (const [name, queries] of expected) {
    for (const query of queries) assert.deepEqual(await namesFor(sam, query), [name], query);
  }
  for (const query of ['ruiz 2014', 'd_na', 'd%z', 'x555', "' or 1=1 --", 'ana OR mar', 'NEAR(', '\0zzz']) {
    assert.deepEqual(await namesFor(sam, query), [], query);
  }
});

test('a long list pages in name order without gaps, for rare and common terms alike', async () => {
  const { sam } = await openStore();
  const names = Array.from(
    { length: 450 },
    (_, index) => `${index % 7 ? 'Common' : 'Common rare'} ${index % 90}`,
  );
  for (const name of names) await sam.addCustomer(name, '5550100');
  const inOrder = names.toSorted();

  assert.equal((await sam.get('/customers')).items.length, 50);
  assert.deepEqual(await namesFor(sam, ''), [...inOrder, 'Dana Ruiz']);
  assert.deepEqual(await namesFor(sam, 'common'), inOrder);
  assert.deepEqual(await namesFor(sam, '0100'), inOrder);
  assert.deepEqual(await namesFor(sam, '0100 common'), inOrder);
  assert.deepEqual(
    await namesFor(sam, 'rare'),
    inOrder.filter((name) => name.includes('rare')),
  );
  await assertRefused(sam.attempt.get('/customers?cursor=nonsense'), 400, 'invalid');
});

test('names that start with the text come first, and paging carries on into the other matches', async () => {
  const { sam } = await openStore();
  const numbered = (name) => Array.from({ length: 60 }, (_, index) => `${name} ${10 + index}`);
  for (const name of ['Zoe Mars', 'Mara', 'Amar'].flatMap(numbered)) await sam.addCustomer(name);
  assert.deepEqual(await namesFor(sam, 'mar'), ['Mara', 'Amar', 'Zoe Mars'].flatMap(numbered));
});

test('a customer is cleaned up, and bad input names each field', async () => {
  const { sam } = await openStore();
  assertFields(await sam.addCustomer('  Ana \n Soto\0 ', '\u202a+1 (555) 201‑9999\u202c'), {
    name: 'Ana Soto',
    phone: '15552019999',
  });
  assert.equal((await sam.addCustomer('😀'.repeat(80))).name, '😀'.repeat(80));

  const problemsOf = async (body) =>
    (await assertRefused(sam.attempt.post('/customers', body), 400, 'invalid')).fields;
  assert.deepEqual(await problemsOf({ name: ' ', phone: '555 01' }), {
    name: 'Enter a name',
    phone: 'A phone number has 7 to 15 digits',
  });
  assert.deepEqual(await problemsOf({ name: 'x'.repeat(81), phone: '5550100 ext 5' }), {
    name: 'Use at most 80 characters',
    phone: 'Use digits only, with no letters or extension',
  });
  await assertRefused(sam.attempt.post('/customers', { name: 'x'.repeat(600_000) }), 413, 'too_large');
});

test('a duplicate phone is allowed and pointed out, and adding is safe to repeat', async () => {
  const { sam, dana } = await openStore();
  const body = { id: randomUUID(), name: 'Dana’s brother', phone: '555-201-3344' };
  const answers = [await sam.attempt.post('/customers', body), await sam.attempt.post('/customers', body)];
  assert.deepEqual(
    answers.map(({ status }) => status),
    [201, 200],
  );
  assert.deepEqual(answers[0].body.sharesPhoneWith, [{ id: dana.id, name: 'Dana Ruiz' }]);
  assert.equal((await sam.get('/customers')).items.length, 2);
  await assertRefused((await openStore()).sam.attempt.post('/customers', body), 409, 'request_conflict');
});

test('search follows an edit and a deletion', async () => {
  const { sam, dana } = await openStore();
  assertFields(await sam.patch(`/customers/${dana.id}`, { name: 'Dana Vega' }), {
    name: 'Dana Vega',
    phone: '5552013344',
  });
  assert.deepEqual([await namesFor(sam, 'ruiz'), await namesFor(sam, 'vega')], [[], ['Dana Vega']]);
  assert.equal((await sam.attempt.delete(`/customers/${dana.id}`)).status, 204);
  assert.deepEqual(await namesFor(sam, 'vega'), []);
  await assertRefused(sam.attempt.get(`/customers/${dana.id}`), 404, 'not_found');
});

test('any cashout, pending or rejected too, keeps a customer from being deleted', async () => {
  const { manager, sam, dana } = await openStore();
  const remove = () =>
    assertRefused(sam.attempt.delete(`/customers/${dana.id}`), 409, 'customer_has_transactions');
  const pending = await sam.pay(dana, 2000, withoutProof);
  assert.equal((await remove()).message, 'Customer has transactions');
  await manager.post(`/cashouts/${pending.id}/reject`);
  await remove();
});

test('a customer shows their last cashout date, and bonus cashouts totalled apart', async () => {
  const { sam, dana } = await openStore();
  await sam.pay(dana, 3000);
  await sam.pay(dana, 500, { type: 'bonus' });
  const { totals, lastCashoutDate } = await sam.get(`/customers/${dana.id}`);
  assert.deepEqual([lastCashoutDate, totals.completedCents, totals.byType.bonus], ['2027-03-04', 3500, 500]);
});

test('a number is the same with or without its country code, and not for ending alike', async () => {
  const { sam, dana } = await openStore();
  const abroad = await sam.addCustomer('Leo Ruiz', '+1 555 201 3344');
  await sam.addCustomer('Ana Soto', '646 201 3344');
  assert.deepEqual(abroad.sharesPhoneWith, [{ id: dana.id, name: 'Dana Ruiz' }]);
  assert.deepEqual((await sam.get(`/customers/${dana.id}`)).sharesPhoneWith, [
    { id: abroad.id, name: 'Leo Ruiz' },
  ]);
});

test('a number pasted from a spreadsheet keeps its digits, and a rounded one is refused', async () => {
  const { sam } = await openStore();
  assert.equal((await sam.addCustomer('Ana', '5552013344.0')).phone, '5552013344');
  const rounded = sam.attempt.post('/customers', { name: 'Ana', phone: '5.55201E+09' });
  assert.match((await assertRefused(rounded, 400, 'invalid')).fields.phone, /has rounded/);
});

test('only a manager writes the note, staff read it, and their edits leave it', async () => {
  const { manager, sam, dana } = await openStore();
  const path = `/customers/${dana.id}`;
  await manager.patch(path, { note: ' Ask for ID ' });
  for (const note of ['Pay double', null])
    await assertRefused(sam.attempt.patch(path, { note }), 403, 'forbidden');
  await assertRefused(manager.attempt.patch(path, { note: 'x'.repeat(201) }), 400, 'invalid');
  assert.equal((await sam.patch(path, { name: 'Dana Vega' })).note, 'Ask for ID');
  assert.equal((await sam.get('/customers?q=dana')).items[0].note, 'Ask for ID');
  assert.equal((await manager.patch(path, { note: '' })).note, null);
});

test('a change to a customer who has cashouts is audited with its old and new values', async () => {
  const { manager, sam, dana } = await openStore();
  const path = `/customers/${dana.id}`;
  await sam.patch(path, { name: 'Dana Vega' });
  await sam.pay(dana, 2000);
  for (const unchanged of [{}, { name: 'Dana Vega', phone: '555-201-3344' }])
    await sam.patch(path, unchanged);
  await sam.patch(path, { name: 'Leo Soto', phone: '555 0100' });

  const events = (await manager.get('/audit')).items.filter(({ action }) => action === 'customer_changed');
  const [from, to] = [
    { name: 'Dana Vega', phone: '5552013344' },
    { name: 'Leo Soto', phone: '5550100' },
  ];
  assert.deepEqual(
    events.map(({ actorId, subjectId, details }) => [actorId, subjectId, details]),
    [[sam.id, dana.id, { customerName: 'Dana Vega', from, to }]],
  );
});
