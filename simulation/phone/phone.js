import { createApi } from './api.js';
import { openCounter } from './counter.js';
import { officeActions } from './office.js';
import { openReports } from './reports.js';
import { createStorage } from './storage.js';

/** One launch of the app. After a kill nothing that it waits for ever comes. */
const launchApp = (world, phone) => {
  const app = {
    isAlive: true,
    // Returns nothing to the scheduler, which would wait for a promise that only a later event can settle.
    after: (delayMs, run) =>
      world.scheduler.after(delayMs, () => {
        if (app.isAlive) run();
      }),
    every: (intervalMs, run) =>
      app.after(intervalMs, () => {
        app.every(intervalMs, run);
        if (phone.tokens) run();
      }),
  };
  app.storage = createStorage(world, phone, app);
  app.api = createApi(world, phone, app);
  app.counter = openCounter(world, phone, app);
  app.reports = openReports(world, phone, app);
  app.actions = [
    ...app.counter.actions,
    ...app.reports.actions,
    ...(phone.user.role === 'manager' ? officeActions(world, app) : []),
  ];
  return app;
};

const pickByWeight = (random, choices) => {
  let rest = random.fraction() * choices.reduce((total, { weight }) => total + weight, 0);
  return choices.find(({ weight }) => (rest -= weight) < 0);
};

/** A phone and its user. An action is `{ name, weight, when, run }`. */
export const createPhone = async (world, user, name) => {
  const { random, scheduler, journal, server } = world;
  let app;

  const catchUp = () => {
    if (!app.isAlive || !phone.tokens) return;
    app.counter.catchUp();
    app.reports.catchUp();
  };

  const launch = () => {
    journal.note(`${name}: launches`);
    app = launchApp(world, phone);
    catchUp();
  };

  const phone = {
    name,
    user,
    tokens: await server.signIn(user.id),
    isOnline: true,
    disk: new Map(),
    // The keys whose last write failed.
    staleKeys: new Set(),
    // The app's query cache, which outlives a kill.
    cachedReports: new Map(),

    app: () => app,
    catchUp,

    kill: (moment) => {
      if (!app.isAlive) return;
      journal.count(`fault: app killed ${moment}`);
      journal.note(`${name}: is killed ${moment}`);
      app.isAlive = false;
      app.reports.noteKill();
      scheduler.after(random.between(300, 20_000), launch);
    },

    goOffline: (forMs) => {
      if (!phone.isOnline) return;
      journal.count('fault: phone offline');
      journal.note(`${name}: goes offline`);
      phone.isOnline = false;
      scheduler.after(forMs, () => {
        phone.isOnline = true;
        catchUp();
      });
    },

    signOut: () => {
      journal.count('fault: signed out');
      journal.note(`${name}: is signed out`);
      phone.tokens = null;
      scheduler.after(random.between(3000, 30_000), async () => {
        phone.tokens = await server.signIn(user.id);
        catchUp();
      });
    },

    isUsable: () => app.isAlive && phone.tokens !== null && !app.reports.isMoving(),

    act: () => {
      const possible = app.counter.hasReceiptOpen()
        ? [app.counter.leaveReceipt]
        : app.actions.filter(({ when }) => when?.() ?? true);
      const action = pickByWeight(random, possible);
      journal.count('run: actions');
      journal.count(`action: ${action.name}`);
      journal.note(`${name}: ${action.name}`);
      world.watch(action.run());
    },
  };
  launch();
  return phone;
};
