import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readingOf } from '#server/testing/client.js';
import { assertFields, assertRefused, shareServer, shiftPath, storePath } from '#server/testing/store.js';
import { checkRecords } from '../check/service.js';

const openAnyStore = shareServer();

const [MON, TUE, WED, THU] = ['01', '02', '03', '04'].map((day) => `2027-03-${day}`);

const meters = (inDollars, outDollars = 0) => ({
  in1Cents: inDollars * 100,
  in2Cents: 0,
  out1Cents: outDollars * 100,
  out2Cents: 0,
});
const fromTo = (before, now) => ({ metersBefore: meters(before), metersNow: meters(now) });

/** A store that reads the meters of one machine. */
const openStore = async () => {
  const store = await openAnyStore();
  const {
    manager,
    machines: [machine, spare],
  } = store;
  await manager.patch('/settings', { readsMeters: true });
  await manager.patch(`/machines/${spare.id}`, { active: false });
  const formOf = (reading) => ({ startCents: 0, readings: [{ machineId: machine.id, ...reading }] });
  return {
    ...store,
    machine,
    formOf,
    submit: (person, date, reading) => person.post(`${shiftPath(date)}/submit`, formOf(reading)),
    review: (person, date, reading) => person.post(`${shiftPath(date)}/review`, formOf(reading)),
    reopen: (person, date) => manager.post(`/days/${date}/reopen`, { staffIds: [person.id] }),
    lastReading: async (person, date) => (await person.get(shiftPath(date))).machines[0].lastReading,
    jumps: async (person, date) => (await person.get(shiftPath(date))).jumps.map(({ cents }) => cents),
  };
};

test('the server stores Now less Before as the shift’s amounts', async () => {
  const { server, manager, sam, submit } = await openStore();
  const reading = { metersBefore: meters(1000, 400), metersNow: meters(1900, 1000) };
  const report = await submit(sam, THU, { ...reading, in1Cents: 7 });
  assertFields(report.readings[0], { ...reading, ...meters(900, 600), resetReason: null });
  assertFields(report, { finalCents: 300_00, jumps: [] });
  assertFields(await manager.get(storePath()), { totalInCents: 900_00, totalOutCents: 600_00 });
  assert.deepEqual(await checkRecords(server.db), []);
});

test('Before follows the last reading of that date or earlier until Submit, and No activity with it', async () => {
  const { manager, sam, formOf, submit, lastReading } = await openStore();
  const onlyNow = { metersNow: meters(1500) };
  await assertRefused(submit(sam.attempt, WED, onlyNow), 409, 'missing_readings');
  await submit(manager, MON, fromTo(800, 1000));
  await submit(manager, THU, fromTo(1500, 9000));
  assert.equal((await sam.put(shiftPath(WED), formOf(onlyNow))).finalCents, 500_00);

  await submit(manager, TUE, fromTo(1000, 1200));
  assert.deepEqual(await lastReading(sam, WED), {
    meters: meters(1200),
    businessDate: TUE,
    staffId: manager.id,
    staffName: manager.displayName,
  });
  assert.equal((await sam.get(shiftPath(WED))).finalCents, 300_00);
  const { readings, submittedAt } = await submit(sam, WED, onlyNow);
  assertFields(readings[0], fromTo(1200, 1500));
  assertFields(await submit(sam, WED, onlyNow), { readings, submittedAt });
  assertFields((await submit(manager, WED, { noActivity: true })).readings[0], fromTo(1500, 1500));
});

test('Now below Before is refused, and each of three ways leads out', async () => {
  const { manager, sam, machine, submit, reopen, lastReading } = await openStore();
  await submit(manager, MON, fromTo(800, 1000));
  const refusal = await assertRefused(submit(sam.attempt, TUE, fromTo(1000, 120)), 409, 'meter_went_back');
  assert.deepEqual(refusal.machineIds, [machine.id]);

  assertFields(await submit(sam, TUE, fromTo(1000, 1200)), { totalInCents: 200_00, jumps: [] });
  await reopen(sam, TUE);
  assert.equal((await submit(sam, TUE, fromTo(100, 120))).jumps[0].cents, -900_00);
  await reopen(sam, TUE);

  const reset = { ...meters(170), metersNow: meters(120) };
  for (const resetReason of [undefined, 'no']) {
    const { fields } = await assertRefused(
      submit(sam.attempt, TUE, { ...reset, resetReason }),
      400,
      'invalid',
    );
    assert.deepEqual(Object.keys(fields), ['readings.0.resetReason']);
  }
  const report = await submit(sam, TUE, { ...reset, resetReason: 'New board' });
  assertFields(report, { totalInCents: 170_00, jumps: [] });
  assertFields(report.readings[0], { metersBefore: null, resetReason: 'New board' });
  assert.deepEqual((await lastReading(sam, WED)).meters, meters(120));
});

test('Tuesday filed late gives Wednesday a jump of −200, until that is submitted from 1,200', async () => {
  const { manager, sam, submit, review, reopen, jumps } = await openStore();
  await submit(sam, MON, fromTo(800, 1000));
  const wednesday = await submit(sam, WED, fromTo(1000, 1500));

  const [told] = (await review(manager, TUE, fromTo(1000, 1200))).jumps;
  assertFields(told, { figure: 'in1Cents', cents: -200_00, businessDate: WED, staffId: sam.id });
  assert.deepEqual(await jumps(sam, WED), []);
  await submit(manager, TUE, fromTo(1000, 1200));
  assert.deepEqual(await sam.get(shiftPath(WED)), { ...wednesday, jumps: [told] });
  assert.deepEqual((await review(sam, TUE, fromTo(1200, 1200))).jumps, []);

  await reopen(sam, WED);
  assertFields((await sam.get(shiftPath(WED))).readings[0], { ...fromTo(1000, 1500), in1Cents: null });
  assertFields(await submit(sam, WED, fromTo(1200, 1500)), { totalInCents: 300_00, jumps: [] });
});

test('a date is judged from as far back as its meters were in doubt', async () => {
  const { manager, sam, submit, jumps } = await openStore();
  await submit(sam, MON, fromTo(800, 1000));
  await submit(sam, TUE, fromTo(1000, 1200));
  await submit(manager, TUE, fromTo(120, 1500));
  await submit(sam, WED, { metersNow: meters(1600) });
  assert.deepEqual(
    [await jumps(sam, TUE), await jumps(manager, TUE), await jumps(sam, WED)],
    [[], [-1080_00], []],
  );
  assert.equal((await sam.get(shiftPath(WED))).totalInCents, 100_00);
});

test('either kind of reading is taken under either setting, and neither is read as the other', async () => {
  const { manager, sam, machine, formOf, submit, lastReading } = await openStore();
  await sam.put(shiftPath(TUE), formOf({ metersNow: meters(123_225) }));
  assertFields((await submit(sam, MON, meters(300))).readings[0], { in1Cents: 300_00, metersNow: null });
  assert.equal(await lastReading(sam, TUE), null);

  await manager.patch('/settings', { readsMeters: false });
  const draft = await sam.get(shiftPath(TUE));
  assertFields(draft.readings[0], {
    ...readingOf(machine, [null, null, null, null]),
    metersNow: meters(123_225),
  });
  assert.equal(draft.totalInCents, 0);
  assert.equal((await submit(sam, TUE, fromTo(123_000, 123_225))).totalInCents, 225_00);
});

test('the review asks about a reading far above the machine’s usual', async () => {
  const { sam, machine, submit, review } = await openStore();
  const unusual = async (dollars) => (await review(sam, THU, meters(dollars))).unusualReadings;
  assert.deepEqual(await unusual(10_000), []);
  assertFields((await unusual(123_225))[0], { cents: 123_225_00, usualCents: null });

  for (const date of ['2027-02-27', '2027-02-28', MON, TUE, WED]) await submit(sam, date, meters(150));
  assert.deepEqual(await unusual(1500), []);
  assert.deepEqual(await unusual(1501), [
    { machineId: machine.id, side: 'inCents', cents: 1501_00, usualCents: 150_00 },
  ]);
});

test('the meters of 1000 machines at the largest entry fit in one report', async () => {
  const { manager, sam } = await openAnyStore();
  await manager.post('/machines/batch', {
    labels: Array.from({ length: 998 }, (_, index) => `Row ${index}`),
  });
  const all = (cents) => ({ in1Cents: cents, in2Cents: cents, out1Cents: cents, out2Cents: cents });
  const readings = (await sam.get('/machines')).items.map(({ id }) => ({
    machineId: id,
    metersBefore: all(999_999_998),
    metersNow: all(999_999_999),
  }));
  assert.equal((await sam.post(`${shiftPath()}/submit`, { startCents: 0, readings })).totalInCents, 2000);
});
