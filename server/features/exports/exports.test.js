import assert from 'node:assert/strict';
import { test } from 'node:test';
import { parse } from 'csv-parse/sync';
import { formatCode } from '#core/codes';
import {
  assertFields,
  assertRefused,
  shareServer,
  shiftForm,
  shiftPath,
  storePath,
  submitAndLock,
} from '#server/testing/store.js';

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

const rowsOf = async (manager, sheet, range = RANGE) =>
  parse(await manager.get(`/exports/${sheet}.csv${range}`), { columns: true });

test('Shifts lists whoever paid without a report, and holds no figures of a draft that was locked', async () => {
  const { manager, sam, dana, machines } = await openStore();
  await manager.pay(dana, 40_00);
  await sam.put(shiftPath(), shiftForm(machines));
  await submitAndLock(manager);
  const [missing, draft] = await rowsOf(manager, 'shifts');
  assertFields(missing, { Staff: 'Alex Rivera', Status: 'No report', 'Completed cashouts': '40.00' });
  assertFields(draft, { Status: 'Draft', Counted: 'No', Start: '', 'Machines IN': '', Final: '' });
});

test('Vouchers holds those issued or redeemed on the store’s dates, each once', async () => {
  const { server, manager, sam, dana } = await openStore();
  const redeem = ({ code }) => sam.pay(dana, undefined, { type: 'voucher', voucherCode: code });
  // Still March 4 in the store.
  server.clock.set('2027-03-05T03:00:00.000Z');
  const [older] = [await manager.issueVoucher(10_00), await manager.issueVoucher(20_00)];
  server.clock.set('2027-03-05T18:00:00.000Z');
  await redeem(await manager.issueVoucher(30_00));
  await redeem(older);
  await manager.issueVoucher(40_00);

  const rows = await rowsOf(manager, 'vouchers', '?from=2027-03-05&to=2027-03-05');
  assert.deepEqual(
    rows.map((row) => [row.Issued, row.Status, row.Amount, row.Redeemed, row['Paid by']]),
    [
      ['2027-03-04', 'Redeemed', '10.00', '2027-03-05', 'Sam Okafor'],
      ['2027-03-05', 'Redeemed', '30.00', '2027-03-05', 'Sam Okafor'],
      ['2027-03-05', 'Issued', '40.00', '', ''],
    ],
  );
  assert.equal(rows[0]['Spent code'], formatCode(older.code));
});

test('no file holds a code that can still be paid, wherever and however it was typed', async () => {
  const { server, manager, sam, dana, machines } = await openStore();
  const { id, code } = await manager.issueVoucher(50_00);
  const elsewhere = await (await server.openStore()).issueVoucher(50_00);
  const typed = formatCode(code).toLowerCase().replaceAll('0', 'o').replaceAll('1', 'l').replace(' ', '-');
  await sam.pay(dana, 5_00, { note: `Torn: ${typed}, and #${elsewhere.code}` });
  await sam.post(`${shiftPath()}/submit`, shiftForm(machines, { note: code }));
  await manager.patch(`/customers/${dana.id}`, { note: `Has ${code}` });
  await manager.patch(`/machines/${machines[0].id}`, { label: code });
  const { version } = await manager.post(`${storePath()}/submit`, {
    bankStartCents: 0,
    note: `Ice, ${code}`,
  });
  await manager.post('/days/2027-03-04/lock', { version, reason: code });

  for (const sheet of ['cashouts', 'shifts', 'days', 'machines', 'vouchers', 'customers']) {
    const file = await manager.get(`/exports/${sheet}.csv${RANGE}`);
    assert.ok(!file.replaceAll(' ', '').includes(code), sheet);
  }
  assert.equal((await rowsOf(manager, 'days'))[0].Note, 'Ice, ************');
  const note = async () => (await rowsOf(manager, 'cashouts'))[0].Note;
  assert.equal(await note(), 'Torn: ****-**** ****, and #************');
  server.clock.set('2027-03-05T18:00:00.000Z');
  await manager.post(`/vouchers/${id}/void`, {});
  assert.equal(await note(), `Torn: ${typed}, and #************`);
});

for (const [storeName, plain, whole = plain] of [
  ['Joe’s Café "No. 2"; ../a\\b', 'joes-cafe-no-2-a-b'],
  ['東京 1', '__-1', '%E6%9D%B1%E4%BA%AC-1'],
  ['🎰 & ★', 'store'],
]) {
  test(`the file of ${storeName} is named after it and the dates`, async () => {
    const { manager } = await openStore({ storeName });
    const { headers } = await manager.attempt.get(`/exports/machines.csv${RANGE}`);
    const rest = 'machines-2027-03-01-to-2027-03-31.csv';
    assert.equal(
      headers.get('content-disposition'),
      `attachment; filename="${plain}-${rest}"; filename*=UTF-8''${whole}-${rest}`,
    );
  });
}
