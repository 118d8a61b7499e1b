import { createHash } from 'node:crypto';

const UUID = /[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;

/** What happened in one episode: its events, how often each kind of thing occurred, and its first failure. */
export const createJournal = (scheduler) => {
  const events = [];
  const aliases = new Map();

  // The server's ids differ from run to run, and their order of appearance does not.
  const withAliases = (text) =>
    text.replace(UUID, (id) => aliases.get(id) ?? aliases.set(id, `#${aliases.size + 1}`).get(id));

  const journal = {
    counts: {},
    failure: null,

    count: (name) => (journal.counts[name] = (journal.counts[name] ?? 0) + 1),

    note: (text) => events.push({ step: scheduler.step, atMs: scheduler.nowMs(), text: withAliases(text) }),

    /** Records rather than throws, since the code under test would catch an error thrown in its callbacks. */
    fail: (invariant, detail) => {
      journal.failure ??= {
        invariant,
        detail: withAliases(detail),
        step: scheduler.step,
        events: events.map(({ step, atMs, text }) => `${step} ${new Date(atMs).toISOString()} ${text}`),
      };
    },

    digest: () => createHash('sha256').update(JSON.stringify(events)).digest('hex'),
  };
  return journal;
};

/** An operation is one thing that a person does on a phone, or one request that the server handles. */
export const operationsIn = (counts) => (counts['run: actions'] ?? 0) + (counts['run: requests'] ?? 0);
