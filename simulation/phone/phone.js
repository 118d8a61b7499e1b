import { pickByWeight } from '../pickByWeight.js';
import { createApi } from './api.js';
import { openCounter } from './counter.js';
import { openIssuing } from './issuing.js';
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
  app.issuing = openIssuing(environment, phone, app);
  app.reports = openReports(environment, phone, app);
  app.actions = [
    ...app.counter.actions,
    ...app.reports.actions,
    ...(phone.user.role === 'manager' ? [...managerActions(environment, app), ...app.issuing.actions] : []),
    { name: 'put the phone away', weight: 0.5, run: async () => phone.putAway() },
  ];
  return app;
};

/** A phone and its user. An action is `{ name, weight, when, run }`. */
export const createPhone = async (environment, user, name) => {
  const { random, scheduler, journal, server } = environment;
  let app;
  let isAway = false;

  const tellView = () => [app.counter, app.issuing].forEach((part) => part.setInView(phone.isInView()));

  const catchUp = () => {
    tellView();
    if (!app.isAlive || !phone.tokens) return;
    app.counter.catchUp();
    app.issuing.catchUp();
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

    isInView: () => app.isAlive && phone.tokens !== null && !isAway,

    /** For up to a little longer than a receipt says "Pay". */
    putAway: () => {
      if (isAway) return;
      journal.count('fault: phone put away');
      journal.note(`${name}: is put away`);
      isAway = true;
      tellView();
      scheduler.after(random.between(500, random.pick([20_000, 20_000, 240_000])), () => {
        isAway = false;
        catchUp();
      });
    },

    signOut: () => {
      journal.count('fault: signed out');
      journal.note(`${name}: is signed out`);
      phone.tokens = null;
      tellView();
      app.counter.close();
      scheduler.after(random.between(3000, 30_000), async () => {
        phone.tokens = await server.signIn(user.id);
        catchUp();
      });
    },

    isUsable: () => phone.isInView() && !app.reports.isMoving(),

    /** Nobody new comes, and its user sees to whatever the screen still asks. */
    finishUp: () => {
      if (phone.isInView()) {
        app.counter.draw();
        for (const part of [app.counter, app.issuing]) environment.watch(part.followScreen());
      }
      scheduler.after(2000, phone.finishUp);
    },

    act: () => {
      app.counter.draw();
      const possible = app.counter.hasReceiptOpen()
        ? [{ name: 'leave the receipt', weight: 1, run: app.counter.followScreen }]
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
