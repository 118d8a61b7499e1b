// Text as it is really typed or pasted. SQLite and PostgreSQL each damage some of it in their own way.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { cashoutBody } from '#server/testing/client.js';
import { assertFields, assertRefused, shareServer, shiftPath } from '#server/testing/store.js';

const openStore = shareServer();

test('a NUL, an invisible mark and half an emoji are dropped, and the rest reads back as it was answered', async () => {
  const { manager, dana } = await openStore();
  const pasted = '\u202aPrin\u00adter\0 \ufeffjam\udc4d 👩‍🔧\u2060\ud83d';
  const clean = 'Printer jam 👩‍🔧';

  const customer = await manager.addCustomer(pasted);
  const cashout = await manager.pay(dana, 100, { type: 'without_proof', reason: pasted, note: pasted });
  const machine = await manager.post('/machines', { label: pasted });
  const shift = await manager.put(shiftPath(), { note: pasted });
  const answered = [customer.name, cashout.reason, cashout.note, machine.label, shift.note];

  const { reason, note } = await manager.get(`/cashouts/${cashout.id}`);
  const saved = await manager.get(shiftPath());
  const { name } = await manager.get(`/customers/${customer.id}`);
  const stored = [name, reason, note, saved.machines.at(-1).label, saved.note];
  assert.deepEqual([answered, stored], [Array(5).fill(clean), Array(5).fill(clean)]);
});

test('lengths are counted in characters, as the database counts them', async () => {
  const { manager, dana } = await openStore();
  assert.equal((await manager.addCustomer('👍'.repeat(80))).name, '👍'.repeat(80));
  for (const reason of ['👍👍👍', '\ud83d'.repeat(9), '\u2060'.repeat(9)]) {
    const body = cashoutBody(dana, 100, { type: 'without_proof', reason });
    assertFields(await assertRefused(manager.attempt.post('/cashouts', body), 400, 'invalid'), {
      message: 'Give a reason of at least 5 characters',
    });
  }
});

test('a phone number and a voucher code are read in the digits of any number pad', async () => {
  const { manager } = await openStore();
  const omar = await manager.addCustomer('Omar Haddad', '\u202a＋٩٦٢ ٧٩ ٥٥٥ ٠١٢٣\u202c');
  assert.equal(omar.phone, '962795550123');
  const { items } = await manager.get(`/customers?q=${encodeURIComponent('۵۵۵۰۱')}`);
  assert.deepEqual(
    items.map(({ name }) => name),
    ['Omar Haddad'],
  );

  const { id, code } = await manager.issueVoucher(5000);
  assert.equal((await manager.post('/vouchers/lookup', { code: `\u200e${code}\0` })).id, id);
});
