// Decides what becomes of each request and reply, and shows the reply checker those that the server handles.
const TIMEOUT_MS = 12_000;

const NO_CONNECTION = { status: 0, body: { code: 'no_connection' } };
const UNAVAILABLE = { status: 503, body: { code: 'storage_unavailable' } };
const INTERNAL = { status: 500, body: { code: 'internal' } };
const THROTTLED = { status: 429, body: { code: 'too_many_attempts' } };

const TWIN_AFTER_DAY_END = 'request duplicated, the twin held until after the day ended';

export const createNetwork = (environment) => {
  const { random, scheduler, journal, server, replyChecker, databaseCheck, books } = environment;
  const untilDayEnd = [];
  const quickMs = () => random.between(10, 250);
  const slowMs = () => random.between(1000, TIMEOUT_MS - 1000);
  const lateMs = () => random.between(TIMEOUT_MS, 60_000);

  const countCashout = (request) => {
    if (books.requests.get(request.body.clientRequestId) === null)
      journal.count('fault: cashout landed after its id was retired');
    if (request.wasRefused) journal.count('fault: cashout landed after its twin was refused');
    if (request.wasRefused === 'day_locked' && !books.day(environment.today()).isLocked)
      journal.count('fault: cashout landed on an open day after its twin met a locked one');
  };

  const countSettings = (todayBefore) => {
    const today = environment.today();
    if (books.heldDate) journal.count('fault: settings left today put');
    else if (today !== todayBefore)
      journal.count(`fault: settings moved today ${today < todayBefore ? 'back' : 'on'}`);
  };

  const handle = async (request, failingStatement) => {
    const { phone, method, path, body } = request;
    const today = environment.today();
    const response = await server.handle(request, failingStatement);
    const { status, hasDiskFailed } = response;
    const answer = status < 400 ? status : response.body.code;
    const subject = body?.clientRequestId ?? '';
    journal.note(`server: ${method} ${path} ${subject} from ${phone}, step ${request.sentAtStep}: ${answer}`);
    journal.count('run: requests');

    // These must change nothing, which the next reply or databaseCheck would show.
    // A request can succeed all the same, where the write that failed was only set off beside it.
    if (hasDiskFailed && status >= 500) journal.count('fault: database failed within a request');
    else if (status === 401 || status === 429) journal.count(`fault: ${status} from the server`);
    else if (!path.startsWith('/auth/')) {
      if (request.sentOn !== today) journal.count('fault: request landed after the day ended');
      if (path === '/cashouts') countCashout(request);
      replyChecker.judge(request, today, response);
      if (status >= 400) request.wasRefused = answer;
      else if (path.endsWith('/lock')) databaseCheck.checkLockedDays();
      else if (path === '/settings') countSettings(today);
    }
    return response;
  };

  const deliver = (request, delayMs, onResponse = () => {}, failingStatement) =>
    scheduler.after(delayMs, async () =>
      onResponse(environment.isServerDown ? NO_CONNECTION : await handle(request, failingStatement)),
    );

  // Each takes the request and `reply(delayMs, replacement)`, which makes the handler of its response.
  const FAULTS = {
    'request dropped': () => {},
    'request slow': (request, reply) => deliver(request, slowMs(), reply(quickMs())),
    'request later than the timeout': (request) => deliver(request, lateMs()),
    'request held until after the day ended': (request) => untilDayEnd.push(request),
    'reply lost': (request) => deliver(request, quickMs()),
    'reply cut off': (request, reply) => deliver(request, quickMs(), reply(quickMs(), NO_CONNECTION)),
    'reply slow': (request, reply) => deliver(request, quickMs(), reply(slowMs())),
    'reply later than the timeout': (request, reply) => deliver(request, quickMs(), reply(lateMs())),
    'request duplicated': (request, reply) => {
      deliver(request, quickMs(), reply(quickMs()));
      deliver(request, random.pick([quickMs, slowMs, lateMs])());
    },
    [TWIN_AFTER_DAY_END]: (request, reply) => {
      deliver(request, quickMs(), reply(quickMs()));
      untilDayEnd.push(request);
    },
    'request handled, then its twin answered 429 or 503': (request, reply) =>
      deliver(request, quickMs(), reply(quickMs(), random.pick([THROTTLED, UNAVAILABLE]))),
    '500 after the commit': (request, reply) => deliver(request, quickMs(), reply(quickMs(), INTERNAL)),
    'database set to fail': (request, reply) =>
      deliver(request, quickMs(), reply(quickMs()), random.between(1, 12)),
  };
  const faultNames = Object.keys(FAULTS);

  return {
    /** Calls `hear` once, with the response or with status 0. */
    send: (outgoing, hear, timeoutMs = TIMEOUT_MS) => {
      const body = outgoing.body && JSON.parse(JSON.stringify(outgoing.body));
      const request = { ...outgoing, body, sentAtStep: scheduler.step, sentOn: environment.today() };
      let isWaiting = true;
      const finish = (response) => {
        if (!isWaiting) return;
        isWaiting = false;
        cancelTimeout();
        if (response.status && request.sentOn !== environment.today())
          journal.count('fault: reply heard after the day ended');
        hear(response);
      };
      const cancelTimeout = scheduler.after(timeoutMs, () => finish(NO_CONNECTION));
      const reply = (delayMs, replacement) => (response) =>
        scheduler.after(delayMs, () => finish(replacement ?? response));

      if (!random.chance(environment.odds.networkFault)) return deliver(request, quickMs(), reply(quickMs()));
      // A refused cashout whose twin finds the day open would be too rare, if left to chance.
      const willBeRefused = request.path === '/cashouts' && books.day(environment.today()).isLocked;
      const fault = willBeRefused && random.chance(0.6) ? TWIN_AFTER_DAY_END : random.pick(faultNames);
      journal.count(`fault: ${fault}`);
      journal.note(`network: ${request.method} ${request.path} from ${request.phone}: ${fault}`);
      return FAULTS[fault](request, reply);
    },

    releaseHeld: () => untilDayEnd.splice(0).forEach((request) => deliver(request, slowMs())),
  };
};
