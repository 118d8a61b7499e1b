import { test } from 'node:test';
import { addDays, DAY_MS } from '#core/dates';
import { readingOf } from '#server/testing/client.js';
import { assertFindings } from '#server/testing/findings.js';
import { TEST_TODAY } from '#server/testing/server.js';
import { shareServer, shiftPath } from '#server/testing/store.js';

const openStore = shareServer();

const [MONDAY, TUESDAY, WEDNESDAY] = ['2027-03-01', '2027-03-02', '2027-03-03'];
const IDLE = [0, 0, 0, 0];

const meters = (in1Cents, out1Cents = 0) => ({ in1Cents, in2Cents: 0, out1Cents, out2Cents: 0 });
const between = (before, now) => ({ metersBefore: meters(before), metersNow: meters(now) });

/** `submit` takes a reading for each of the two machines: its four amounts, or the fields of a meter reading. */
const openReadingStore = async () => {
  const store = await openStore();
  const submit = (person, date, ...typed) =>
    person.post(`${shiftPath(date)}/submit`, {
      startCents: 0,
      readings: store.machines.map((machine, index) => {
        const reading = typed[index] ?? IDLE;
        return Array.isArray(reading) ? readingOf(machine, reading) : { machineId: machine.id, ...reading };
      }),
    });
  const resubmit = async (person, date, ...typed) => {
    await store.manager.post(`/days/${date}/reopen`, { staffIds: [person.id] });
    await submit(person, date, ...typed);
  };
  return { ...store, machineId: store.machines[0].id, submit, resubmit };
};

/** One report a day from today on, with these INs on the first machine. Gives the last date. */
const submitDaily = async ({ server, sam, submit }, amounts) => {
  for (const [index, cents] of amounts.entries()) {
    await submit(sam, addDays(TEST_TODAY, index), [cents, 0, 0, 0]);
    server.clock.advance(DAY_MS);
  }
  return addDays(TEST_TODAY, amounts.length - 1);
};

test('unusual_reading, with fewer than five readings, is an IN or OUT above $10,000', async () => {
  const store = await openReadingStore();
  const { manager, sam, machineId, resubmit } = store;
  const date = await submitDaily(store, [100, 100, 0, 100, 100, 10_000_00]);
  await assertFindings(manager, [], date);

  const finding = { kind: 'unusual_reading', staffId: sam.id, machineId, usualCents: null };
  await resubmit(sam, date, [0, 0, 10_000_00, 1]);
  await assertFindings(manager, [{ ...finding, side: 'outCents', amountCents: 10_000_01 }], date);
  await resubmit(sam, date, [90_000_00, 0, 40_000_00, 0]);
  await assertFindings(manager, [{ ...finding, side: 'inCents', amountCents: 90_000_00 }], date);
});

test('otherwise it is above $1,000', async () => {
  const store = await openReadingStore();
  const date = await submitDaily(store, [...Array(5).fill(10_00), 1_000_00]);
  await assertFindings(store.manager, [], date);
  await store.resubmit(store.sam, date, [1_000_01, 0, 0, 0]);
  await assertFindings(store.manager, [{ amountCents: 1_000_01, usualCents: 10_00 }], date);
});

test('and above ten times the median of the last 30 non-zero readings', async () => {
  const store = await openReadingStore();
  // One reading more, or one fewer, would move the median.
  const history = [...Array(16).fill(100_00), 0, ...Array(15).fill(300_00)];
  const date = await submitDaily(store, [...history, 2_000_00]);
  await assertFindings(store.manager, [], date);
  await store.resubmit(store.sam, date, [2_000_01, 0, 0, 0]);
  await assertFindings(store.manager, [{ amountCents: 2_000_01, usualCents: 200_00 }], date);
});

test('same_reading is the same amounts in two reports of the date or the one before', async () => {
  const { manager, sam, machineId, submit } = await openReadingStore();
  const amounts = [7000, 0, 3000, 0];
  const finding = { kind: 'same_reading', machineId, machineLabel: 'Machine 1', amountCents: 10000 };
  for (const date of [MONDAY, TUESDAY, TEST_TODAY]) await submit(sam, date, amounts);
  await assertFindings(manager, [], MONDAY);
  await assertFindings(manager, [{ ...finding, staffId: sam.id }], TUESDAY);
  await manager.put(shiftPath(), { readings: [readingOf({ id: machineId }, amounts)] });
  await assertFindings(manager, []);

  await submit(manager, TEST_TODAY, amounts);
  await assertFindings(manager, [finding]);
});

const NOT_THE_SAME_READING = {
  'one non-zero figure': [[[50000, 0, 0, 0]], [[50000, 0, 0, 0]]],
  'under $100 in all': [[[7000, 0, 2999, 0]], [[7000, 0, 2999, 0]]],
  'the same sums from other figures': [[[7000, 1000, 3000, 0]], [[1000, 7000, 3000, 0]]],
  'another machine': [[[7000, 0, 3000, 0]], [IDLE, [7000, 0, 3000, 0]]],
  meters: [
    [{ metersBefore: meters(0, 0), metersNow: meters(7000, 3000) }],
    [{ metersBefore: meters(7000, 3000), metersNow: meters(14000, 6000) }],
  ],
};
for (const [cause, [first, second]] of Object.entries(NOT_THE_SAME_READING)) {
  test(`same_reading leaves out ${cause}`, async () => {
    const { manager, sam, submit } = await openReadingStore();
    await submit(sam, TEST_TODAY, ...first);
    await submit(manager, TEST_TODAY, ...second);
    await assertFindings(manager, []);
  });
}

test('a late report gives the next one a meter_jump, which goes once that is corrected', async () => {
  const { manager, sam, machineId, submit, resubmit } = await openReadingStore();
  await submit(manager, MONDAY, between(900_00, 1000_00));
  await submit(sam, WEDNESDAY, between(1000_00, 1500_00));
  await assertFindings(manager, [], WEDNESDAY);

  await submit(manager, TUESDAY, between(1000_00, 1200_00));
  await assertFindings(
    manager,
    [{ kind: 'meter_jump', staffId: sam.id, machineId, amountCents: -200_00 }],
    WEDNESDAY,
  );
  await resubmit(sam, WEDNESDAY, between(1200_00, 1500_00));
  for (const date of [MONDAY, TUESDAY, WEDNESDAY]) await assertFindings(manager, [], date);
});

test('a report’s jumps are one finding, when their sizes together pass the tolerance', async () => {
  const { manager, sam, machines, submit, resubmit } = await openReadingStore();
  await submit(sam, MONDAY, between(0, 100_00), between(0, 100_00));
  await submit(sam, TUESDAY, between(110_00, 200_00), between(90_00, 200_00));
  await assertFindings(manager, [], TUESDAY);

  await resubmit(sam, TUESDAY, between(110_01, 200_00), between(90_00, 200_00));
  const jumps = machines.map(({ id, label }, index) => ({
    machineId: id,
    machineLabel: label,
    figure: 'in1Cents',
    cents: [10_01, -10_00][index],
  }));
  await assertFindings(
    manager,
    [{ kind: 'meter_jump', machineId: undefined, amountCents: 20_01, jumps }],
    TUESDAY,
  );
});

test('a meter_reset is a finding however small, and the next report goes on from it', async () => {
  const { manager, sam, machineId, submit } = await openReadingStore();
  await submit(sam, MONDAY, between(900_00, 1000_00));
  await submit(sam, TUESDAY, { ...meters(3_00, 1_00), metersNow: meters(2_00), resetReason: 'New board' });
  await submit(sam, WEDNESDAY, between(2_00, 50_00));
  await assertFindings(
    manager,
    [{ kind: 'meter_reset', staffId: sam.id, machineId, amountCents: 4_00, reason: 'New board' }],
    TUESDAY,
  );
  await assertFindings(manager, [], WEDNESDAY);
});
