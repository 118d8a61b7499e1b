import { AppError } from '#core/errors';
import { seededRandom } from '#server/demo/random.js';
import { createInterruptions } from './environment/interruptions.js';
import { createNetwork } from './environment/network.js';
import { startServer } from './environment/server.js';
import { createJournal, operationsIn } from './journal.js';
import { runMeterStore } from './meters/meterStore.js';
import { createBooks } from './model/books.js';
import { CLOCK_CHANGES, DAY_MS, todayAt } from './model/calendar.js';
import { createDatabaseCheck } from './model/databaseCheck.js';
import { createOrders } from './model/orders.js';
import { createReplyChecker } from './model/replyChecker.js';
import { createTyping } from './model/typing.js';
import { createVisits } from './model/visits.js';
import { Refusal } from './phone/api.js';
import { createPhone } from './phone/phone.js';
import { createScheduler } from './scheduler.js';

const TEAM = [
  { name: 'alex', role: 'manager', phoneCount: 2 },
  { name: 'morgan', role: 'manager', phoneCount: 1 },
  { name: 'sam', role: 'staff', phoneCount: 2 },
  { name: 'tess', role: 'staff', phoneCount: 1 },
];

// Longer than any outage, sign-out or late request.
const CALM_MS = 150_000;

const OPERATIONS_PER_METER_ACTION = 40;

const createEnvironment = async (seed, dataRoot) => {
  const random = seededRandom(seed);
  const zone = random.pick(CLOCK_CHANGES);
  const scheduler = createScheduler(zone.changeMs - random.between(0, 3 * DAY_MS));
  const journal = createJournal(scheduler);
  const clock = () => new Date(scheduler.nowMs());
  const server = await startServer({ dataRoot, clock, timezone: zone.timezone, team: TEAM });
  let idCount = 0;

  const environment = {
    random,
    zone,
    scheduler,
    journal,
    server,
    books: createBooks(server.machines, zone.timezone),
    phones: [],
    isServerDown: false,
    // Each episode has weather of its own: some faults show only when few others get in their way.
    odds: {
      networkFault: random.pick([0.05, 0.15, 0.3, 0.5]),
      kill: random.pick([0, 0.003, 0.02]),
      putAway: random.pick([0.02, 0.1]),
      storageFailure: random.pick([0, 0, 0.01, 0.1]),
    },
    longestPauseMs: random.pick([600, 2000, 5000]),
    today: () => todayAt(environment.books, scheduler.nowMs()),
    newId: () => `00000000-0000-4000-8000-${String((idCount += 1)).padStart(12, '0')}`,

    /** A screen shows a refusal. Any other error would crash the app. */
    watch: (promise) =>
      promise.catch((error) => {
        if (!(error instanceof Refusal || error instanceof AppError)) journal.fail('no-crash', error.stack);
      }),
  };
  environment.visits = createVisits(environment);
  environment.orders = createOrders(environment);
  environment.typing = createTyping(environment);
  environment.replyChecker = createReplyChecker(environment);
  environment.databaseCheck = createDatabaseCheck({ ...environment, databaseFile: server.databaseFile });
  environment.network = createNetwork(environment);
  for (const user of server.users)
    for (let number = 1; number <= user.phoneCount; number++)
      environment.phones.push(await createPhone(environment, user, `${user.name}-${number}`));
  return environment;
};

const work = async (environment, operations) => {
  const { random, scheduler, journal, phones } = environment;
  const maybeInterrupt = createInterruptions(environment);
  const isDone = () => operationsIn(journal.counts) >= operations;
  let phone = phones[0];

  const next = async () => {
    await maybeInterrupt();
    // People work in bursts, which is when their own requests overlap.
    if (random.chance(0.5)) phone = random.pick(phones);
    if (phone.isUsable()) phone.act();
    cancelNext = scheduler.after(random.between(1, environment.longestPauseMs), next);
  };
  let cancelNext = scheduler.after(0, next);
  await scheduler.runUntil(() => isDone() || journal.failure);
  cancelNext();
};

/** The faults stop, and what must hold in the end is checked. */
const comeToRest = async ({ scheduler, journal, network, odds, phones, visits, orders, databaseCheck }) => {
  const wait = () => {
    const untilMs = scheduler.elapsedMs() + CALM_MS;
    return scheduler.runUntil(() => scheduler.elapsedMs() >= untilMs || journal.failure);
  };
  journal.note('store: the faults stop');
  Object.assign(odds, { networkFault: 0, kill: 0, putAway: 0, storageFailure: 0 });
  network.releaseHeld();
  for (const phone of phones) phone.finishUp();
  await wait();
  await wait();
  await wait();
  for (const phone of phones) {
    const { counter, reports } = phone.app();
    if (counter.isUnsettled()) journal.fail('comes-to-rest', `${phone.name} has not settled its attempt`);
    reports.checkAtRest();
  }
  await wait();
  visits.checkAtRest();
  orders.checkAtRest();
  databaseCheck.checkAll();
};

/**
 * A new store, `operations` operations on its phones, and its end; then the store with meters. `parts` can leave
 * either out. The result depends on nothing but the arguments.
 */
export const runEpisode = async ({ seed, operations, dataRoot, parts = ['phones', 'meters'] }) => {
  const environment = await createEnvironment(seed, dataRoot);
  const { journal, server } = environment;
  try {
    if (parts.includes('phones')) {
      await work(environment, operations);
      await comeToRest(environment);
    }
    if (parts.includes('meters'))
      await runMeterStore(environment, { actionCount: operations / OPERATIONS_PER_METER_ACTION, dataRoot });
  } catch (error) {
    journal.fail('no-crash', error.stack);
  } finally {
    await server.close();
  }
  return { counts: journal.counts, digest: journal.digest(), failure: journal.failure };
};
