import { MAX_ENTRY_CENTS as MOST } from '#core/limits';

const all = (cents) => ({ in1Cents: cents, in2Cents: cents, out1Cents: cents, out2Cents: cents });

/** Switches everything on in the busy store, and has the colleague submit again under it. */
const readMetersAndCount = async ({ manager, staff, colleague, dates }) => {
  const path = `/days/${dates.today}/shift-report`;
  const [first, second, third] = (await manager.get('/machines')).items;
  await manager.patch('/settings', { readsMeters: true, countsDrawer: true, cashoutsPayMachineOut: true });
  await manager.patch(`/machines/${second.id}`, { hasSecondPair: false });
  await manager.post(`/days/${dates.today}/reopen`, { staffIds: [colleague.id] });
  await colleague.post(`${path}/submit`, {
    startCents: MOST,
    countedCents: 495_00,
    cashCount: { 10000: 4, 2000: 4, 500: 2, 25: 20 },
    readings: [
      {
        machineId: first.id,
        ...all(100),
        metersNow: all(0),
        resetReason: 'The board was replaced after the storm',
      },
      ...[second, third].map(({ id }) => ({ machineId: id, metersBefore: all(0), metersNow: all(MOST) })),
    ],
  });
  await staff.put(path, { readings: [{ machineId: third.id, metersNow: { ...all(MOST), in1Cents: 500 } }] });
};

export const meterStops = {
  ShiftReport: async (guide, store) => {
    await readMetersAndCount(store);
    await guide.visit(`/shift?date=${store.dates.today}`, 'Now is below Before');
    await guide.peek('Meter reset or replaced', 'What happened?');
    await guide.peek('Count bills and coins', 'How many of each?');
    await guide.phone.fill({ 'Wheel of Fortune by the window IN 1 Before': '0', Counted: '9999999.99' });
    await guide.tap('Done');
    await guide.look('Machine cash');
    await guide.tap('Submit');
    await guide.look('Is this a running total?');
    await guide.peek('No, it is right', 'is counted twice');
  },
  StaffShift: async (guide, { manager, colleague, dates }) => {
    await guide.phone.open(manager);
    await guide.visit(`/days/${dates.today}/shifts/${colleague.id}`, 'Meter reset or replaced');
  },
  Machines: async (guide) => {
    await guide.visit('/manage/machines', 'IN 1 and OUT 1 only');
    await guide.peek('Machine 2', 'No machine has them');
  },
  StoreReport: async (guide, { dates }) => {
    await guide.phone.goTo(`/store-report?date=${dates.today}`);
    for (const name of ['Also on this day', 'Add a note']) await guide.tap(name);
    await guide.look('Drawer short');
  },
  FinishShift: async (guide, { manager, staff, dates }) => {
    await manager.patch(`/staff/${staff.id}`, { active: false });
    await guide.visit(`/days/${dates.today}/shifts/${staff.id}/finish`, 'Their figures');
  },
};
