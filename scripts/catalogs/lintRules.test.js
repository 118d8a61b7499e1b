import assert from 'node:assert/strict';
import { test } from 'node:test';
import { Linter } from 'eslint';
import { catalogRules } from './lintRules.js';

const config = { ...catalogRules, languageOptions: { parserOptions: { ecmaFeatures: { jsx: true } } } };
const rulesBrokenBy = (code) =>
  new Linter().verify(code, config, 'app/src/Any.jsx').map(({ ruleId }) => ruleId);

test('text outside the catalog, or fixed in one language, fails the lint', () => {
  for (const code of [
    '() => <Text>Pay now</Text>',
    '() => <Text>{count} more</Text>',
    '() => <Button label="Save" />',
    '() => <Line hint="optional" />',
    "() => showToast('Profile saved')",
    '() => `${count} days`',
    '() => `${name} (you)`',
    "() => names.join(' and ')",
    '() => html`<th>Total</th>`',
    '() => t(`Pay ${amount}`)',
    "const TITLE = t('Save')",
    'const TYPES = Object.entries(cashoutTypeLabels)',
    "import { memo } from 'react'",
  ])
    assert.ok(rulesBrokenBy(code).some(Boolean), code);
});

test('messages and identifiers pass', () => {
  for (const code of [
    "() => <Button icon=\"lock-closed\" label={t('Save')} onPress={() => navigation.navigate('Home')} />",
    '() => html`<th class="wide total">${t(\'Total\')}</th>`',
    "const LOOK = translated({ label: msg('Draft') })",
    'const TYPES = Object.keys(cashoutTypeLabels)',
  ])
    assert.deepEqual(rulesBrokenBy(code), [], code);
});
