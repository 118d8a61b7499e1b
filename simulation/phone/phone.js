import { createApi } from './api.js';
import { openCounter } from './counter.js';
import { managerActions } from './manager.js';
import { openReports } from './reports.js';
import { createStorage } from './storage.js';

/** One launch of the app. After a kill nothing that it waits for ever comes. */
const launchApp = (environment, phone) => {
  const app = {
    isAlive: true,
    // Returns nothing to the scheduler, which would wait for a promise that only a later event can settle.
    after: (delayMs, run) =>
      environment.scheduler.after(delayMs, () => {
        if (app.isAlive) run();
      }),
    every: (intervalMs, run) =>
      app.after(intervalMs, () => {
        app.every(intervalMs, run);
        if (phone.tokens) run();
      }),
  };
  app.storage = createStorage(environment, phone, app);
  app.api = createApi(environment, phone, app);
  app.counter = openCounter(environment, phone, app);
  app.reports = openReports(environment, phone, app);
  app.actions = [
    ...app.counter.actions,
    ...app.reports.actions,
    ...(phone.user.role === 'manager' ? managerActions(environment, app) : []),
  ];
  return app;
};

const pickByWeight = (random, choices) => {
  let rest = random.fraction() * choices.reduce((total, { weight }) => total + weight, 0);
  return choices.find(({ weight }) => (rest -= weight) < 0);
};

/** A phone and its user. An action is `{ name, weight, when, run }`. */
export const createPhone = async (environment, user, name) => {
  const { random, scheduler, journal, server } = environment;
  let app;

  const catchUp = () => {
    if (!app.isAlive || !phone.tokens) return;
    app.counter.catchUp();
    app.reports.catchUp();
  };

  const launch = () => {
    journal.note(`${name}: launches`);
    app = launchApp(environment, phone);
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
      environment.watch(action.run());
    },
  };
  launch();
  return phone;
};
