import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addDays, datesFromTo } from '#core/dates';
import { DEFAULT_SETTINGS } from '#core/settings';
import { selectFindings } from '../features/findings/service.js';
import { createMember } from '../testing/client.js';
import { TEST_NOW, TEST_TODAY } from '../testing/server.js';
import { shareServer, storePath } from '../testing/store.js';
import { fillNightStore } from './nightStore.js';

const openStore = shareServer();

const NIGHTS = 30;
const MONTH = [addDays(TEST_TODAY, -NIGHTS), addDays(TEST_TODAY, -1)];
const LARGEST_SLIP_CENTS = 500;

const generateMonth = async (options) => {
  const { server, manager, sam } = await openStore();
  const { db, clock } = server;
  const [owner, ...staff] = [manager, sam, await manager.hire('Lee Park')].map((person) => ({
    db,
    clock,
    userId: person.id,
    userName: person.displayName,
    timezone: 'America/New_York',
  }));
  const present = new Date(TEST_NOW);
  const storeId = await fillNightStore(
    { manager: owner, staff },
    { present, nightCount: NIGHTS, setClock: clock.set, ...options },
  );
  clock.set(present);
  return {
    manager: createMember(server, manager.session, storeId),
    findings: await selectFindings({ db, storeId, settings: DEFAULT_SETTINGS }, ...MONTH),
  };
};

for (const seed of [1, 2, 3]) {
  test(`an honest month has at most one finding a week (seed ${seed})`, async () => {
    const { findings } = await generateMonth({ seed, planted: [] });
    assert.ok(findings.length <= NIGHTS / 7, JSON.stringify(findings));
  });
}

test('each misdeed in such a month is named with its person and amount, by day and by month alike', async () => {
  const { manager, findings } = await generateMonth({ seed: 1 });
  const expected = [
    ['2027-02-14', 'unusual_reading', 'Sam Okafor'],
    ['2027-02-23', 'paid_over_out', 'Lee Park', 415_00],
    ['2027-02-28', 'drawer_off', 'Lee Park', -120_00],
    ['2027-03-03', 'repeat_bonus', 'Sam Okafor', 90_00],
    ['2027-03-03', 'paid_over_out', 'Lee Park', 415_00],
  ];
  for (const [date, kind, staffName, cents] of expected) {
    const found = findings.filter((finding) => finding.businessDate === date && finding.kind === kind);
    assert.deepEqual(
      found.map((finding) => finding.staffName),
      [staffName],
      `${kind} on ${date}`,
    );
    const [{ staffId, amountCents }] = found;
    const { readings } = await manager.get(`/days/${date}/shift-reports/${staffId}`);
    const runningTotalCents = readings.at(-1).metersNow.in1Cents;
    assert.ok(
      Math.abs(amountCents - (cents ?? runningTotalCents)) <= LARGEST_SLIP_CENTS,
      `${kind}: ${amountCents}`,
    );
  }
  // The typed running total is a meter jump as well.
  assert.ok(findings.length <= expected.length + 1 + NIGHTS / 7);

  for (const date of datesFromTo(...MONTH)) {
    assert.deepEqual(
      (await manager.get(storePath(date))).findings,
      findings.filter(({ businessDate }) => businessDate === date),
    );
  }
});
