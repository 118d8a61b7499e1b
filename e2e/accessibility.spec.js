import { readFileSync } from 'node:fs';
import { expect, test } from './fixtures/index.js';
import { openBusyStore } from './tour/busyStore.js';
import { Guide } from './tour/Guide.js';
import { allowLargeText } from './tour/largeText.js';
import { meterStops } from './tour/meterStops.js';
import { closingStops, guestStops, managingStops, staffStops, storelessStops } from './tour/stops.js';

const removedFromStore = async ({ manager }) => {
  const person = await manager.hire('Robin Vale');
  await manager.delete(`/staff/${person.id}`);
  return { ...person, storeId: null };
};

const TOURS = [
  ['a guest', guestStops, () => null],
  ['someone without a store', storelessStops, removedFromStore],
  ['staff', staffStops, ({ staff }) => staff],
  ['a store that reads meters and counts drawers', meterStops, ({ staff }) => staff],
  ['a manager closing the day', closingStops, ({ manager }) => manager],
  ['a manager under Manage', managingStops, ({ manager }) => manager],
];

// Tabs only holds screens. A browser knows its server, so only a phone has ServerAddress.
const NOT_ON_TOUR = ['Tabs', 'ServerAddress'];

test.use({ viewport: { width: 320, height: 640 } });

test('every screen has a stop on a tour', () => {
  // Read as text, since Node cannot load the app's modules.
  const screens = ['member/routes.js', 'member/Navigator.jsx', 'guest/Navigator.jsx']
    .map((file) => readFileSync(new URL(`../app/src/screens/${file}`, import.meta.url), 'utf8'))
    .flatMap((source) => [...source.matchAll(/\bname(?:: '|=")([A-Z]\w+)/g)].map(([, name]) => name))
    .filter((name) => !NOT_ON_TOUR.includes(name));
  expect(new Set(TOURS.flatMap(([, stops]) => Object.keys(stops)))).toEqual(new Set(screens));
});

const isWanted = ([screen]) => process.env.TOUR_STOPS?.split(',').includes(screen) ?? true;

for (const [who, allStops, personOf] of TOURS) {
  const stops = Object.entries(allStops).filter(isWanted);
  if (stops.length === 0) continue;
  test(`${who} meets no barrier and nothing cut off at 320 dp, also in Spanish and with 200% text`, async ({
    server,
    phone,
  }) => {
    test.slow();
    const store = await openBusyStore(server);
    const person = await personOf(store);
    await allowLargeText(phone.page);
    if (person) await phone.open(person);
    for (const [screen, stop] of stops) await test.step(screen, () => stop(new Guide(phone), store));
  });
}
