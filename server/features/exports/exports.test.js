import assert from 'node:assert/strict';
import { test } from 'node:test';
import { parse } from 'csv-parse/sync';
import { assertFields, assertRefused, shareServer, submitAndLock } from '#server/testing/store.js';

const openStore = shareServer();

const RANGE = '?from=2027-03-01&to=2027-03-31';

test('accents survive in Excel, amounts stay numbers, and text that starts like a formula stays text', async () => {
  const { server, manager, sam } = await openStore();
  const customer = await sam.addCustomer('=María;@López');
  await sam.pay(customer, 123450, { note: '-2+3, "quoted"\nsecond line' });
  await submitAndLock(manager);

  const response = await fetch(
    `${server.url}/api/v1/stores/${manager.storeId}/exports/cashouts.csv${RANGE}`,
    {
      headers: { authorization: `Bearer ${manager.session.accessToken}` },
    },
  );
  const bytes = Buffer.from(await response.arrayBuffer());
  assert.equal(response.headers.get('content-type'), 'text/csv; charset=utf-8');
  assert.equal(bytes.subarray(0, 3).toString('hex'), 'efbbbf');
  assert.ok(bytes.includes(`,1234.50,"'=María;@López",`));
  assert.equal(parse(bytes, { bom: true, columns: true })[0].Note, `'-2+3, "quoted"\nsecond line`);

  const days = parse(await manager.get(`/exports/days.csv${RANGE}`), { columns: true });
  assert.equal(days.length, 1);
  assertFields(days[0], { Date: '2027-03-04', Status: 'Locked', Profit: '-200.00', Final: '300.00' });
});

test('a range that is backwards, open or too long is refused', async () => {
  const { manager } = await openStore();
  const problems = {
    'from=2027-03-05&to=2027-03-04': 'The last date is before the first',
    'from=2027-03-05': 'Use a date like 2027-03-04',
    'from=2020-01-01&to=2027-03-04': 'Choose at most 1100 days at a time',
  };
  for (const [query, problem] of Object.entries(problems)) {
    const { fields } = await assertRefused(
      manager.attempt.get(`/exports/shifts.csv?${query}`),
      400,
      'invalid',
    );
    assert.deepEqual(fields, { to: problem });
  }
});
