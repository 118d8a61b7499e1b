// Everything that a promise chain can do without the outside is done by the next turn of the event loop.
const runMicrotasks = () => new Promise(setImmediate);

/** Simulated time. One event runs at a time, and only an event can wake the code under test. */
export const createScheduler = (startMs) => {
  const latestFirst = [];
  let elapsedMs = 0;
  let skippedMs = 0;

  const scheduler = {
    step: 0,
    nowMs: () => startMs + elapsedMs + skippedMs,
    elapsedMs: () => elapsedMs,

    /** Moves the clocks on while everything under way stands still. */
    skip: (ms) => (skippedMs += ms),

    /** Events due at the same moment run in the order that they were asked for. Returns how to cancel. */
    after: (delayMs, run) => {
      const event = { dueMs: elapsedMs + delayMs, run };
      latestFirst.splice(latestFirst.findLastIndex(({ dueMs }) => dueMs > event.dueMs) + 1, 0, event);
      return () => (event.run = null);
    },

    runUntil: async (isDone) => {
      while (!isDone()) {
        const { dueMs, run } = latestFirst.pop();
        elapsedMs = dueMs;
        if (!run) continue;
        scheduler.step += 1;
        await run();
        await runMicrotasks();
      }
    },
  };
  return scheduler;
};
