import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertFields, assertRefused, shareServer } from '#server/testing/store.js';

const openStore = shareServer();

const DEFAULTS = {
  timezone: 'America/New_York',
  dayEndsAtHour: 0,
  readsMeters: false,
  cashoutsPayMachineOut: false,
  countsDrawer: false,
  machineCashInDrawer: true,
  toleranceCents: 2000,
};

test('a change touches only the settings that it names, in its own store, and is audited once', async () => {
  const [{ manager, sam }, other] = [await openStore(), await openStore()];
  assert.deepEqual(await sam.get('/settings'), DEFAULTS);

  await manager.patch('/settings', { toleranceCents: 0 });
  const change = { timezone: 'america/chicago', countsDrawer: true, readsMeters: false };
  const expected = { ...DEFAULTS, toleranceCents: 0, timezone: 'America/Chicago', countsDrawer: true };
  assert.deepEqual(await manager.patch('/settings', change), expected);
  assert.deepEqual(await manager.patch('/settings', change), expected);
  assert.deepEqual((await sam.get('/home')).settings, expected);
  assert.deepEqual(await other.sam.get('/settings'), DEFAULTS);

  const events = (await manager.get('/audit')).items.filter(({ action }) => action === 'settings_changed');
  assert.equal(events.length, 2);
  assertFields(events[0], {
    actorId: manager.id,
    details: {
      from: { timezone: 'America/New_York', countsDrawer: false },
      to: { timezone: 'America/Chicago', countsDrawer: true },
    },
  });
});

test('a bad value is refused by name, and takes the good ones beside it along', async () => {
  const { manager } = await openStore();
  const bad = [
    ...[-1, 12, 5.5, '6', null].map((dayEndsAtHour) => ({ dayEndsAtHour })),
    ...['Mars/Olympus', 'EST', ''].map((timezone) => ({ timezone })),
    ...[-1, 0.5, 1e9, null].map((toleranceCents) => ({ toleranceCents })),
    { readsMeters: 'yes' },
  ];
  for (const change of bad) {
    const request = manager.attempt.patch('/settings', { countsDrawer: true, ...change });
    assert.deepEqual(Object.keys((await assertRefused(request, 400, 'invalid')).fields), Object.keys(change));
  }
  assert.deepEqual(await manager.get('/settings'), DEFAULTS);
});
