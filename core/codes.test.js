import assert from 'node:assert/strict';
import { test } from 'node:test';
import { codeFromBytes, formatCode, formatReceiptId, parseReceiptId, parseVoucherCode } from './codes.js';

test('a typed code ignores case, spaces and hyphens, and reads O as 0 and I or L as 1', () => {
  for (const typed of [
    '7K3M9QXD2H01',
    '7k3m 9qxd 2hol',
    ' 7K3M-9QXD–2HOI\n',
    '\u20667K3M\u00ad9QXD2H01\u2069',
    '７ｋ３ｍ9QXD2H٠١',
  ]) {
    assert.equal(parseVoucherCode(typed), '7K3M9QXD2H01');
  }
  assert.equal(formatCode('7K3M9QXD2H01'), '7K3M 9QXD 2H01');
});

test('other text is no voucher code', () => {
  for (const typed of ['', '7K3M9QXD2H0', '7K3M9QXD2H012', '7K3M9QXD2H0U', 'https://example.com']) {
    assert.equal(parseVoucherCode(typed), null);
  }
});

test('every character of the alphabet is equally likely', () => {
  const everyByte = Array.from({ length: 256 }, (_, byte) => byte);
  assert.equal(codeFromBytes(everyByte), '0123456789ABCDEFGHJKMNPQRSTVWXYZ'.repeat(8));
});

test('a receipt ID reads back however it is typed', () => {
  const id = '9f3a61c0-1111-4222-8333-444455556666';
  assert.equal(formatReceiptId(id), '9F3A-61C0');
  for (const typed of ['9F3A-61C0', '#9f3a 6lco', id]) assert.equal(parseReceiptId(typed), '9f3a61c0');
  assert.equal(parseReceiptId('9F3A'), null);
});
