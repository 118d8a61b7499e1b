// What happens to the store between its people's actions.
import { DAY_MS, nextDayEndMs } from '../model/calendar.js';

const MINUTE_MS = 60_000;

const skipTime = ({ random, scheduler, journal, books }, isToClosingTime = random.chance(0.5)) => {
  const untilDayEndMs = nextDayEndMs(books, scheduler.nowMs()) - scheduler.nowMs();
  // The day's end itself passes at the usual pace, so that requests straddle it with tokens that are still good.
  if (untilDayEndMs < 5 * MINUTE_MS) return;
  const untilLateMs = untilDayEndMs - random.between(MINUTE_MS / 3, 3 * MINUTE_MS);
  const isLongClosure = random.chance(0.02);
  if (isLongClosure) journal.count('fault: store closed for 8 days');
  if (isLongClosure) scheduler.skip(8 * DAY_MS);
  else scheduler.skip(isToClosingTime ? untilLateMs : random.between(0, untilLateMs));
};

const restartServer = async (environment) => {
  const { random, scheduler, journal, server, databaseCheck } = environment;
  journal.count('fault: server restarted');
  journal.note('server: restarts');
  await server.restart();
  databaseCheck.checkAll();
  environment.isServerDown = true;
  scheduler.after(random.between(500, 20_000), () => (environment.isServerDown = false));
};

const endSessions = ({ random, journal, server }) => {
  const { id, name } = random.pick(server.users);
  journal.count('fault: sessions ended by the server');
  journal.note(`server: ends the sessions of ${name}`);
  return server.endSessions(id);
};

const ODDS_PER_ACTION = [
  [1 / 120, skipTime],
  [
    1 / 5,
    (environment) => environment.books.day(environment.today()).isLocked && skipTime(environment, true),
  ],
  [1 / 2000, restartServer],
  [1 / 500, endSessions],
  [1 / 100, ({ random, phones }) => random.pick(phones).goOffline(random.between(2000, 120_000))],
  [1 / 150, ({ random, phones }) => random.pick(phones).kill('between steps')],
];

/** Returns what to call before each action. */
export const createInterruptions = (environment) => {
  const { random, scheduler, journal, network, zone } = environment;
  let date = environment.today();
  let hasClockChanged = false;

  return async () => {
    for (const [odds, happen] of ODDS_PER_ACTION) if (random.chance(odds)) await happen(environment);
    if (!hasClockChanged && scheduler.nowMs() >= zone.changeMs) {
      hasClockChanged = true;
      journal.count('fault: daylight-saving change');
    }
    if (environment.today() === date) return;
    date = environment.today();
    journal.count('fault: day ended');
    journal.note(`store: it is ${date}`);
    network.releaseHeld();
  };
};
