import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { after, test } from 'node:test';
import { filesUnder } from './testing/accounts.js';
import { cashoutBody } from './testing/client.js';
import { startTestServer, TEST_TODAY } from './testing/server.js';

const server = await startTestServer();
const manager = await server.openStore();
after(server.close);

const ask = async (language, method, path, body) => {
  const isFile = typeof body === 'string';
  const prefix = path.startsWith('/auth') ? '' : `/stores/${manager.storeId}`;
  const response = await fetch(`${server.url}/api/v1${prefix}${path}`, {
    method,
    headers: {
      'accept-language': language,
      authorization: `Bearer ${manager.session.accessToken}`,
      'content-type': isFile ? 'text/csv' : 'application/json',
    },
    body: isFile ? body : JSON.stringify(body),
  });
  return path.includes('.csv') ? response.text() : response.json();
};

test('Accept-Language chooses the language, and anything else is English', async () => {
  for (const [asked, message] of [
    ['es', 'No se encontró'],
    ['ES-mx', 'No se encontró'],
    ['pt-BR, en;q=0.5, es-419;q=0.8', 'No se encontró'],
    ['en-US,es;q=0.9', 'Not found'],
    ['es;q=0', 'Not found'],
    ['*', 'Not found'],
    ['', 'Not found'],
    ['constructor', 'Not found'],
  ])
    assert.deepEqual(await ask(asked, 'GET', '/nothing'), { code: 'not_found', message }, asked);
  assert.equal((await server.app.inject('/api/v1/nothing')).json().message, 'Not found');
});

test('fields’ problems and messages with values are translated, and codes are not', async () => {
  assert.deepEqual(await ask('es', 'POST', '/customers', { name: '', phone: '555' }), {
    code: 'invalid',
    message: 'Escribe un nombre',
    fields: { name: 'Escribe un nombre', phone: 'Un teléfono tiene de 7 a 15 dígitos' },
  });
  await manager.post('/machines', { label: 'Draft' });
  assert.deepEqual(await ask('es', 'POST', '/machines', { label: 'Draft' }), {
    code: 'label_taken',
    message: 'Ya hay una máquina llamada Draft',
  });
  const { fields } = await ask('es', 'PUT', '/days/2027-03-09/shift-report', {});
  assert.deepEqual(fields, { date: 'Esa fecha aún no llega. En la tienda es jue 4 mar' });
});

test('requests side by side each keep their own language, in dates, refusals and mail', async () => {
  const EXPECTED = {
    en: ['Mar 11, 1:00 PM', 'This person already belongs to the store', 'Your role: Staff.'],
    es: ['11 mar, 1:00 PM', 'Esta persona ya pertenece a la tienda', 'Tu rol: Personal.'],
  };
  const invite = (language, email) => ask(language, 'POST', '/invites', { email, role: 'staff' });
  const languages = Array.from({ length: 20 }, (_, index) => (index % 2 ? 'es' : 'en'));
  const replies = await Promise.all(
    languages.map((language, index) =>
      Promise.all([invite(language, `n${index}@example.com`), invite(language, manager.email)]),
    ),
  );
  const letters = filesUnder(join(server.dataDir, 'outbox')).map((file) => readFileSync(file, 'utf8'));
  for (const [index, [{ email, expiresAtLabel }, { message }]] of replies.entries()) {
    const letter = letters.find((text) => text.includes(`To: ${email}`));
    assert.deepEqual(
      [expiresAtLabel, message, /(Your role|Tu rol).*/.exec(letter)[0]],
      EXPECTED[languages[index]],
    );
  }
});

test('a password reset is answered and mailed in Spanish', async () => {
  const { message } = await ask('es', 'POST', '/auth/forgot-password', { email: manager.email });
  assert.match(message, /^Este servidor no envía correos/);
  const letters = filesUnder(join(server.dataDir, 'outbox')).map((file) => readFileSync(file, 'utf8'));
  assert.match(letters.join(), /Subject: Restablece tu contraseña de Store Staff/);
});

test('an import’s problems and refusals are in Spanish', async () => {
  const preview = (file) => ask('es', 'POST', '/customers/import?preview=true', file);
  const { problems } = await preview('Nombre,Teléfono\n,5552013344\nAna,555');
  assert.deepEqual(
    problems.map(({ message }) => message),
    ['Falta el nombre', 'Un teléfono tiene de 7 a 15 dígitos'],
  );
  const { message, fields } = await preview('Nombre,Teléfono\n"Ana,5552013344\nLuz,5552013345');
  assert.match(message, /^La fila 2 abre unas comillas/);
  assert.deepEqual(fields, { file: message });
});

test('what a Spanish request stores or exports is what an English one would', async () => {
  const cashout = await ask(
    'es',
    'POST',
    '/cashouts',
    cashoutBody(await manager.addCustomer(), 4000, { type: 'bonus' }),
  );
  assert.equal(cashout.localTime, '1:00 PM');
  const exportIn = (language) =>
    ask(language, 'GET', `/exports/cashouts.csv?from=${TEST_TODAY}&to=${TEST_TODAY}`);
  assert.match(await exportIn('es'), /Paid by.*,Bonus,Completed,/s);
  assert.equal(await exportIn('es'), await exportIn('en'));
});

test('an erased person’s stand-in name is translated in replies, and stays English in an export', async () => {
  const person = await manager.hire('Robin Vale');
  await person.pay(await person.addCustomer('Former staff 9', '5550109'), 1500);
  await person.call('POST', '/me/deletion-request');
  const erased = await ask('es', 'POST', `/staff/${person.id}/erase`);
  assert.equal(erased.displayName, 'Expersonal 1');
  for (const [language, name] of [
    ['es', 'Expersonal 1'],
    ['', 'Former staff 1'],
  ]) {
    const { items } = await ask(language, 'GET', '/cashouts');
    const { staffName, customerName } = items.find(({ staffId }) => staffId === person.id);
    assert.deepEqual([staffName, customerName], [name, 'Former staff 9']);
  }
  assert.match(
    await ask('es', 'GET', `/exports/cashouts.csv?from=${TEST_TODAY}&to=${TEST_TODAY}`),
    /Former staff 1/,
  );
});

test('a redeemed voucher’s refusal gives its time in each language', async () => {
  const { code } = await manager.issueVoucher(5000);
  const customer = await manager.addCustomer('Ana Soto', '5550110');
  await manager.pay(customer, undefined, { type: 'voucher', voucherCode: code });
  const refusalIn = async (language) => (await ask(language, 'POST', '/vouchers/lookup', { code })).message;
  assert.equal(await refusalIn('es'), 'Ya se canjeó: 1:00 PM');
  assert.equal(await refusalIn('en'), 'Already redeemed at 1:00 PM');
});
