import assert from 'node:assert/strict';
import { test } from 'node:test';
import { voucherCodeForm, voucherIssueForm } from './vouchers.js';

const problemOf = (form, values) => form.safeParse(values).error?.issues[0].message;

test('a mistyped code is told what is wrong with it', () => {
  const problems = {
    ' 7k3m-9qxd 2hol\n': undefined,
    '\u200b7K3M 9QXD 2HWA': undefined,
    ' - ': 'Enter the voucher code',
    '7K3M 9QXD 2HW': 'Voucher not valid: a code has 12 characters, and this has 11',
    '7K3M 9QXD 2HWU': 'Voucher not valid: no code contains “U”',
  };
  for (const [code, problem] of Object.entries(problems)) {
    assert.equal(problemOf(voucherCodeForm, { code }), problem, code);
  }
});

test('a batch is a whole number of vouchers from 1 to 100', () => {
  assert.deepEqual(voucherIssueForm.parse({ amountCents: '19,99', count: ' 100 ' }), {
    amountCents: 1999,
    count: 100,
  });
  for (const count of ['', '0', '101', '1.5', '1e2', '-1', '9'.repeat(400)]) {
    assert.equal(
      problemOf(voucherIssueForm, { amountCents: '5', count }),
      'Issue 1 to 100 vouchers at a time',
    );
  }
});
