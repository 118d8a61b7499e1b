import assert from 'node:assert/strict';
import { test } from 'node:test';
import { parse } from 'csv-parse/sync';
import { DAY_MS, HOUR_MS } from '#core/dates';
import { seededRandom } from '../demo/random.js';
import { checkRecords } from '../features/check/service.js';
import { readingOf, withoutProof } from '../testing/client.js';
import { assertFields, readAll, shareServer, shiftPath, storePath } from '../testing/store.js';
import { openBooks } from './books.js';

const openStore = shareServer();

const DAYS = 31;
const zones = [
  { timezone: 'America/New_York', offset: (ms) => (ms < Date.parse('2027-03-14T07:00Z') ? -5 : -4) },
  { timezone: 'Europe/London', offset: (ms) => (ms < Date.parse('2027-03-28T01:00Z') ? 0 : 1) },
];

const anyCents = (random) => (random.chance(0.03) ? 999_999_999 : random.between(0, 90_000));

const pay = async ({ server, manager, dana, books, random }, person) => {
  const cents = random.between(1, 30_000);
  const type = random.pick(['normal', 'normal', 'bonus', 'voucher', 'without_proof']);
  const voucherCode = type === 'voucher' ? (await manager.issueVoucher(cents)).code : undefined;
  const { id } = await person.pay(
    dana,
    cents,
    type === 'without_proof' ? withoutProof : { type, voucherCode },
  );
  const status = type === 'without_proof' ? 'pending_approval' : 'completed';
  books.cashouts.push({ id, cents, type, status, staffId: person.id, date: books.dateAt(+server.clock()) });
};

const writeShift = async ({ machines, books, random }, person, date, submitted) => {
  const cents = () => anyCents(random);
  const readings = machines.map((machine) => readingOf(machine, [cents(), cents(), cents(), cents()]));
  const form = { startCents: cents(), bonusCents: cents(), extraCents: cents(), readings };
  await (submitted ? person.post(`${shiftPath(date)}/submit`, form) : person.put(shiftPath(date), form));
  books.dayOf(date).shifts.set(person.id, { form, submitted, name: person.displayName });
};

/** The store report goes in first, so that every later change has to reach its stored totals. */
const closeLate = async (store, date) => {
  const { manager, team, books, random } = store;
  const day = books.dayOf(date);
  day.form = Object.fromEntries(
    ['bankStartCents', 'laborCents', 'bonusCents', 'foodSupplyCents'].map((field) => [
      field,
      anyCents(random),
    ]),
  );
  await manager.post(`${storePath(date)}/submit`, day.form);

  for (const cashout of books.cashouts.filter((each) => each.date === date)) {
    const isPending = cashout.status === 'pending_approval';
    const action = isPending
      ? random.pick(['approve', 'approve', 'reject'])
      : random.chance(0.1) && 'reverse';
    if (!action) continue;
    await manager.post(`/cashouts/${cashout.id}/${action}`, { reason: 'Checked the next day' });
    cashout.status = action === 'approve' ? 'completed' : 'rejected';
  }
  for (const person of team) {
    const shift = day.shifts.get(person.id);
    if (shift?.submitted && random.chance(0.25)) {
      await manager.post(`/days/${date}/reopen`, { staffIds: [person.id] });
      shift.submitted = false;
    }
    if (!shift?.submitted && random.chance(0.6)) await writeShift(store, person, date, true);
  }
  day.locked = random.chance(0.85);
  const { version } = await manager.get(storePath(date));
  if (day.locked) await manager.post(`/days/${date}/lock`, { version, reason: 'End of day' });
};

const playMonth = async (store, offset) => {
  const { server, team, books, random } = store;
  for (let day = 0; day < DAYS; day += 1) {
    const utcNoon = Date.parse('2027-03-01T12:00Z') + day * DAY_MS;
    const noon = utcNoon - offset(utcNoon) * HOUR_MS;
    const date = books.dateAt(noon);
    // The last millisecond of the date, the first of the next, and the small hours when the clocks change.
    for (const afterNoonMs of [0, 7 * HOUR_MS, 12 * HOUR_MS - 1, 12 * HOUR_MS, 14.5 * HOUR_MS]) {
      server.clock.set(noon + afterNoonMs);
      await pay(store, random.pick(team));
    }
    for (const person of team)
      if (random.chance(0.8)) await writeShift(store, person, date, random.chance(0.8));
    await closeLate(store, date);
  }
};

const assertReports = async ({ manager, books }) => {
  const listed = await readAll(manager, '/days');
  for (const [date, { shifts, locked }] of books.days) {
    const expected = { ...books.storeFigures(date), status: locked ? 'locked' : 'submitted' };
    const report = await manager.get(storePath(date));
    assertFields(report, expected);
    assertFields(
      listed.find(({ businessDate }) => businessDate === date),
      expected,
    );
    assertFields(report.cashouts, {
      completedCents: books.paid(date, 'completed'),
      rejectedCents: books.paid(date, 'rejected'),
    });
    assert.equal(
      report.machines.reduce((sum, { netCents }) => sum + netCents, 0),
      expected.totalInCents - expected.totalOutCents,
    );
    for (const staffId of shifts.keys()) {
      assertFields(
        await manager.get(`/days/${date}/shift-reports/${staffId}`),
        books.shiftFigures(date, staffId),
      );
    }
  }
};

const assertExports = async ({ manager, team, books }) => {
  const sheet = async (name, columns) =>
    parse(await manager.get(`/exports/${name}.csv?from=2027-03-01&to=2027-03-31`), { columns: true }).map(
      (row) => columns.map((column) => row[column]),
    );
  const dollars = (figures) => Object.values(figures).map((cents) => (cents / 100).toFixed(2));
  const statuses = { completed: 'Completed', rejected: 'Rejected' };
  const machines = ['Machines IN', 'Machines OUT'];

  assert.deepEqual(
    await sheet('cashouts', ['UUID', 'Date', 'Status', 'Amount']),
    books.cashouts
      .filter(({ date }) => date < '2027-04')
      .map(({ id, date, status, cents }) => [id, date, statuses[status], ...dollars([cents])]),
  );
  assert.deepEqual(
    await sheet('days', [
      'Date',
      ...machines,
      'Profit',
      'Final',
      'Completed cashouts',
      'Of which bonus cashouts',
    ]),
    [...books.days.keys()].map((date) => [
      date,
      ...dollars(books.storeFigures(date)),
      ...dollars([
        books.paid(date, 'completed'),
        books.paid(date, 'completed', ({ type }) => type === 'bonus'),
      ]),
    ]),
  );
  const shiftRows = [...books.days].flatMap(([date, { shifts }]) =>
    team.flatMap(({ id, displayName }) => {
      const isTheirs = (cashout) => cashout.date === date && cashout.staffId === id;
      const uncounted = (payoutCents) => [[date, displayName, 'No', '', '', ...dollars([payoutCents]), '']];
      if (!shifts.has(id))
        return books.cashouts.some(isTheirs) ? uncounted(books.paid(date, 'completed', isTheirs)) : [];
      const figures = books.shiftFigures(date, id);
      if (!shifts.get(id).submitted) return uncounted(figures.payoutCents);
      return [[date, displayName, 'Yes', ...dollars(figures)]];
    }),
  );
  assert.deepEqual(
    await sheet('shifts', ['Date', 'Staff', 'Counted', ...machines, 'Payout', 'Final']),
    shiftRows.sort(),
  );

  const sums = async (name, columns) => {
    const rows = await sheet(name, columns);
    return columns.map((_, index) => rows.reduce((cents, row) => cents + Math.round(row[index] * 100), 0));
  };
  const { totalInCents, totalOutCents, cashoutsCents } = books.periodFigures('2027-03-01', '2027-03-31');
  for (const name of ['days', 'shifts'])
    assert.deepEqual(await sums(name, [...machines, 'Completed cashouts']), [
      totalInCents,
      totalOutCents,
      cashoutsCents,
    ]);
  assert.deepEqual(await sums('machines', ['IN', 'OUT']), [totalInCents, totalOutCents]);
};

const assertSummaries = async ({ manager, team, machines, books }) => {
  for (const [from, to, before] of [
    ['2027-03-01', '2027-03-31', ['2027-02-01', '2027-02-28']],
    ['2027-03-15', '2027-03-21', ['2027-03-08', '2027-03-14']],
    ['2027-02-10', '2027-03-30', ['2026-12-23', '2027-02-09']],
  ]) {
    const summary = await manager.get(`/summary?from=${from}&to=${to}`);
    assertFields(summary, books.periodFigures(from, to));
    assertFields(summary.previous, books.periodFigures(...before));
    for (const { id } of team) {
      const { cashouts } = summary.staff.find(({ staffId }) => staffId === id);
      for (const [type, cents] of Object.entries(cashouts.byType))
        assert.equal(
          cents,
          books.paidWithin(from, to, (each) => each.staffId === id && each.type === type),
        );
    }
    for (const { id } of machines) {
      const figures = books.machineFigures(from, to, id);
      assertFields(
        summary.machines.find(({ machineId }) => machineId === id),
        figures,
      );
      assertFields(await manager.get(`/summary/machine?machineId=${id}&from=${from}&to=${to}`), figures);
    }
  }
};

test('a month in two stores, across a change of the clocks, equals an independent calculation to the cent', async () => {
  const stores = [];
  for (const [index, { timezone, offset }] of zones.entries()) {
    const store = await openStore({ timezone });
    const team = [store.manager, store.sam, await store.manager.hire('Lee Park')];
    stores.push({ ...store, team, books: openBooks(offset), random: seededRandom(index + 1) });
    await playMonth(stores[index], offset);
  }
  for (const store of stores) {
    assert.equal(store.books.days.size, DAYS);
    await assertReports(store);
    await assertExports(store);
    await assertSummaries(store);
  }
  assert.deepEqual(await checkRecords(stores[0].server.db), []);
});
