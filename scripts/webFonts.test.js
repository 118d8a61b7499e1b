import assert from 'node:assert/strict';
import { test } from 'node:test';
import { glyphsNamedIn } from './webFonts.js';

test('the icon font keeps each quoted name with its outline, and nothing else', () => {
  const glyphs = { home: 1, 'home-outline': 2, 'home-sharp': 3, cash: 4, 'cash-outline': 5, add: 6, map: 7 };
  const source = `tab = { icon: 'home' }; rows.map(() => <Icon name="cash-outline" />); // add one`;
  assert.deepEqual(glyphsNamedIn(source, glyphs), { home: 1, 'home-outline': 2, 'cash-outline': 5 });
});
