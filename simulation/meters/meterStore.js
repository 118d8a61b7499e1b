// A store whose machines keep true running totals. Its shifts are filed, reopened and corrected in any order.
import { YES_NO_SETTINGS } from '#core/settings';
import { createStoredDrafts } from '../../app/src/features/drafts/logic/storedDrafts.js';
import { startServer } from '../environment/server.js';
import { plusDays } from '../model/calendar.js';
import { pickByWeight } from '../pickByWeight.js';
import { createFiling } from './filing.js';
import { createMachines } from './machines.js';

const TEAM = [
  { name: 'alex', role: 'manager' },
  { name: 'sam', role: 'staff' },
  { name: 'tess', role: 'staff' },
];

const NO_STORAGE = { getAllKeys: async () => [], setItem: async () => {} };

const createPerson = async (server, user, clock) => {
  const session = {};
  const call = (method) => async (path, body) => {
    const day = clock().getUTCDate();
    if (session.day !== day) Object.assign(session, await server.signIn(user.id), { day });
    const reply = await server.handle({ method, path, body, accessToken: session.accessToken });
    if (reply.status >= 400)
      throw Object.assign(new Error(`${method} ${path}: ${reply.body.code}`), reply.body, reply);
    return reply.body;
  };
  const api = { get: call('GET'), put: call('PUT'), post: call('POST'), patch: call('PATCH') };
  const drafts = createStoredDrafts({ storage: NO_STORAGE, keyPrefix: 'draft', api, clock });
  await drafts.ready;
  return { ...user, api, drafts };
};

/** An action is `{ name, weight, among, run }`: it runs on one of the things that `among` lists. */
const actionsIn = (store, filing) => {
  const { random, newId, people, shifts, machines, settings, customer } = store;
  const { api: manager } = people[0];
  const playMachines = createMachines(random, machines);
  const lockedDates = new Set();
  const unlocked = () => shifts.filter(({ date }) => !lockedDates.has(date));
  const unfiled = () =>
    unlocked().filter(({ date, submitted }) => !submitted && date >= plusDays(store.today, -7));
  const todays = () => shifts.filter(({ date }) => date === store.today);

  const pay = async ({ person, cashouts }) => {
    const type = random.chance(0.4) ? { type: 'without_proof', reason: 'Printer jam' } : { type: 'normal' };
    const form = {
      clientRequestId: newId(),
      customerId: customer.id,
      amountCents: random.between(1, 50_000),
    };
    cashouts.push(await person.api.post('/cashouts', { ...form, ...type }));
  };

  const decide = async (cashout) => {
    const action = cashout.status === 'completed' ? 'reverse' : random.pickOften(['approve', 'reject']);
    Object.assign(
      cashout,
      await manager.post(`/cashouts/${cashout.id}/${action}`, { reason: 'Checked the till' }),
    );
  };

  const reopen = async (shift) => {
    await manager.post(`/days/${shift.date}/reopen`, { staffIds: [shift.person.id] });
    Object.assign(shift, { submitted: null, report: null });
  };

  const lock = async ({ date }) => {
    for (const cashout of shifts.flatMap((shift) => (shift.date === date ? shift.cashouts : [])))
      if (cashout.status === 'pending_approval') await decide(cashout);
    const { version } = await manager.post(`/days/${date}/store-report/submit`, { bankStartCents: 0 });
    await manager.post(`/days/${date}/lock`, { version, reason: 'Closed as it stands' });
    lockedDates.add(date);
  };

  return [
    {
      name: 'work a shift',
      weight: 14,
      among: () => people.filter((person) => !todays().some((shift) => shift.person === person)),
      run: (person) => shifts.push({ person, date: store.today, meters: playMachines(), cashouts: [] }),
    },
    {
      name: 'end the day',
      weight: 6,
      among: () => [plusDays(store.today, 1)],
      run: (date) => (store.today = date),
    },
    { name: 'pay a cashout', weight: 12, among: todays, run: pay },
    {
      name: 'decide a cashout',
      weight: 4,
      among: () =>
        unlocked().flatMap(({ cashouts }) => cashouts.filter(({ status }) => status !== 'rejected')),
      run: decide,
    },
    { name: 'type a report', weight: 22, among: unfiled, run: filing.type },
    {
      name: 'submit',
      weight: 34,
      among: () => unfiled().filter(({ isTyped }) => isTyped),
      run: filing.submit,
    },
    { name: 'reopen', weight: 4, among: () => unlocked().filter(({ submitted }) => submitted), run: reopen },
    {
      name: 'lock',
      weight: 1.5,
      among: () => unlocked().filter(({ date }) => date < store.today),
      run: lock,
    },
    {
      name: 'change a setting',
      weight: 8,
      among: () => ['readsMeters', 'readsMeters', ...YES_NO_SETTINGS],
      run: async (name) =>
        Object.assign(settings, await manager.patch('/settings', { [name]: random.chance(0.7) })),
    },
    {
      name: 'mark a machine',
      weight: 1,
      among: () => machines.slice(1),
      run: ({ id }) => manager.patch(`/machines/${id}`, { hasSecondPair: random.chance(0.3) }),
    },
  ];
};

export const runMeterStore = async ({ random, journal, newId }, { actionCount, dataRoot }) => {
  const store = { random, journal, newId, today: '2027-03-01', done: 0, people: [], shifts: [] };
  // Each action has a millisecond of its own, or the server's random ids would order a date's submits.
  const clock = () => new Date(Date.parse(`${store.today}T12:00Z`) + store.done);
  const server = await startServer({ dataRoot, clock, timezone: 'UTC', team: TEAM });
  try {
    for (const user of server.users) store.people.push(await createPerson(server, user, clock));
    const settings = await store.people[0].api.patch('/settings', { readsMeters: true, countsDrawer: true });
    Object.assign(store, { settings, machines: server.machines, customer: server.customers[0] });
    const filing = createFiling(store);
    const actions = actionsIn(store, filing);

    for (; store.done < actionCount && !journal.failure; store.done += 1) {
      const action = pickByWeight(
        random,
        actions.filter(({ among }) => among().length > 0),
      );
      journal.count('run: actions');
      journal.count(`meters: ${action.name}`);
      journal.note(`meter store: ${action.name}`);
      await action.run(random.pick(action.among()));
    }
    await filing.checkAll();
  } finally {
    await server.close();
  }
};
