import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readCatalogs } from '../server/catalogs.js';
import { formatDate, formatRelativeDate } from './dates.js';
import { AppError } from './errors.js';
import { addCatalog, currentLanguage, inLanguage, msg, reworded, t, translated } from './language.js';
import { parseMoney } from './money.js';
import { name } from './schemas/fields.js';

const VOUCHERS = '{count, plural, one {# voucher} other {# vouchers}}';

addCatalog('es', {
  ...readCatalogs('es', ['core']),
  'action|Void': 'Anular',
  [VOUCHERS]: '{count, plural, one {# vale} other {# vales}}',
});

const inBoth = (read) => [read(), inLanguage('es', read)];

test('plurals, and English with two meanings', () => {
  assert.deepEqual(
    inBoth(() => t(VOUCHERS, { count: 1 })),
    ['1 voucher', '1 vale'],
  );
  assert.deepEqual(
    inBoth(() => t(VOUCHERS, { count: 12_000 })),
    ['12,000 vouchers', '12,000 vales'],
  );
  assert.deepEqual(
    inBoth(() => `${t('Void')} ${t('action|Void')}`),
    ['Void Void', 'Anulado Anular'],
  );
});

test('a value stays as it was typed', () => {
  for (const time of ['\\x3cb\\u003e', 'a\\', '{time}', '$& #', "O'Neil '{'"])
    assert.deepEqual(
      inBoth(() => t('Already redeemed at {time}', { time })),
      [`Already redeemed at ${time}`, `Ya se canjeó: ${time}`],
    );
});

test('dates follow the language, and amounts do not', () => {
  const styles = ['long', 'medium', 'short', 'withYear'];
  assert.deepEqual(
    inLanguage('es', () => styles.map((style) => formatDate('2027-08-04', style))),
    ['miércoles 4 de agosto', 'mié 4 ago', '4 ago', '4 ago 2027'],
  );
  assert.deepEqual(
    inBoth(() => formatRelativeDate('2027-03-03', '2027-03-04')),
    ['yesterday', 'ayer'],
  );
  assert.deepEqual(
    inBoth(() => parseMoney('10000000').problem),
    ['The most you can enter is $9,999,999.99', 'Lo máximo que puedes escribir es $9,999,999.99'],
  );
});

test('tables and schemas that were made once follow the language', () => {
  const table = translated([{ look: { tone: 'good', label: msg('Draft') } }]);
  assert.deepEqual(
    inBoth(() => ({ ...table[0].look })),
    [
      { tone: 'good', label: 'Draft' },
      { tone: 'good', label: 'Borrador' },
    ],
  );
  assert.deepEqual(
    inBoth(() => name.safeParse('').error.issues[0].message),
    ['Enter a name', 'Escribe un nombre'],
  );
});

test('text from before a change of language is reworded, both ways', () => {
  for (const pair of [
    ['Enter a name', 'Escribe un nombre'],
    ['Use at most 80 characters', 'Usa como máximo 80 caracteres'],
    ['Dana Ruiz', 'Dana Ruiz'],
  ])
    for (const text of pair)
      assert.deepEqual(
        inBoth(() => reworded(text)),
        pair,
      );
});

test('a refusal that cannot be reworded falls back on the message of its code', () => {
  const refusal = new AppError('day_locked', { message: 'Thu, Mar 4 is locked' });
  assert.deepEqual(
    inBoth(() => refusal.message),
    ['Thu, Mar 4 is locked', 'Este día está bloqueado'],
  );
});

test('work that throws does not leave its language behind', () => {
  assert.throws(() => inLanguage('es', () => name.parse('')));
  assert.equal(currentLanguage(), 'en');
});
