import assert from 'node:assert/strict';
import { test } from 'node:test';
import { messagesIn } from './extract.js';
import { problemsOf } from './problems.js';

const PLURAL = '{count, plural, one {# for {name}} other {# more}}';
const CODE = `
  // t('In a comment')
  const label = msg('Save');
  const Pay = () => <Text>{t('Pay {amount}', { amount })}{[...t('${PLURAL}', { count, name })]}{text.split(' ')}</Text>;`;
const used = { pay: messagesIn(CODE, 'Pay.jsx') };
const pay = {
  Save: 'Guardar',
  'Pay {amount}': 'Paga {amount}',
  [PLURAL]: '{count, plural, one {# para {name}} other {# más}}',
};

const assertOneProblem = (problems, pattern) => {
  assert.equal(problems.length, 1, problems.join('\n'));
  assert.match(problems[0], pattern);
};

test('a catalog that matches its code has no problem', () => assert.deepEqual(problemsOf(used, { pay }), []));

for (const [fault, changes, pattern] of [
  ['a missing translation', { Save: undefined }, /"Save" has no translation/],
  ['an unused translation', { Gone: 'Ido' }, /"Gone" is unused/],
  ['a dropped placeholder', { 'Pay {amount}': 'Paga' }, /other placeholders/],
  ['a renamed placeholder', { 'Pay {amount}': 'Paga {monto}' }, /other placeholders/],
  ['a placeholder dropped inside a plural', { [PLURAL]: '{count, plural, other {#}}' }, /other placeholders/],
  ['a broken message', { 'Pay {amount}': 'Paga {amount' }, /not a valid ICU message/],
])
  test(`${fault} is a problem`, () =>
    assertOneProblem(problemsOf(used, { pay: { ...pay, ...changes } }), pattern));

test('one message translated two ways is a problem', () =>
  assertOneProblem(
    problemsOf({ ...used, other: messagesIn("t('Save')", 'other.js') }, { pay, other: { Save: 'Salvar' } }),
    /is "Salvar" here, and "Guardar" in pay/,
  ));

test('a placeholder that the code gives no value is a problem', () =>
  assertOneProblem(
    problemsOf({ pay: messagesIn(CODE.replace('{ amount }', '{ cents }'), 'Pay.jsx') }, { pay }),
    /is not given {amount}/,
  ));
