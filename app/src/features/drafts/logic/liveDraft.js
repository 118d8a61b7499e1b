import { AppError, invalidFields } from '@store-staff/core/errors';
import pLimit from 'p-limit';
import * as drafts from './draft.js';
import { readText } from './kinds.js';

// Each round is a save that found the report changed. After this many, the next sync takes over.
const MAX_ROUNDS = 4;

const isRefusal = ({ status, code }) => [400, 403, 404, 413].includes(status) || code === 'author_active';
const isOvertaken = (error) => error.status === 409 && !isRefusal(error);

const haveSameValues = (one, other) =>
  Object.keys({ ...one, ...other }).every(
    (name) => (name in one ? one[name] : null) === (name in other ? other[name] : null),
  );

const refuseUnreadable = (draft) => {
  const unreadable = drafts.unsyncedOf(draft).filter(({ value }) => value === undefined);
  if (unreadable.length === 0) return;
  throw invalidFields(
    Object.fromEntries(unreadable.map(({ name, text }) => [name, readText(name, text).problem])),
  );
};

/**
 * One report's draft, joined to the phone's storage and to the server.
 * `get` and `set` reach its state, and `persist` resolves once that state is stored or has failed to be.
 */
export const liveDraft = ({ kind, date, api, clock, get, set, persist, onReport, draftOn }) => {
  const path = `/days/${date}/${kind.name}`;
  const current = () => get().draft;
  const oneAtATime = pLimit(1);
  let lastFailure = null;

  const change = (draft) => {
    set({ draft });
    return persist();
  };

  // One conversation with the server at a time. Each hears how the one before it failed, if it did.
  const inTurn = (task) =>
    oneAtATime(async () => {
      set({ isSyncing: true });
      try {
        const result = await task(lastFailure);
        lastFailure = null;
        return result;
      } catch (error) {
        lastFailure = error;
        throw error;
      } finally {
        set({ isSyncing: false, syncFailed: lastFailure !== null });
      }
    });

  const accept = (report) => {
    const merged = drafts.merge(current(), report, kind.valuesOf(report));
    return merged === current() ? undefined : change(merged);
  };

  // An older report is out of order only if news came while it was on its way. Otherwise the server itself
  // went back, to a backup, and is believed.
  const ask = async (request) => {
    const { version, status } = current();
    const report = await request();
    const heardSince = current().version !== version || current().status !== status;
    if (!(heardSince && drafts.isOlderThan(report, current()))) {
      accept(report);
      onReport(report);
    }
    return report;
  };

  const load = () => ask(() => api.get(path));

  const save = async () => {
    const values = drafts.valuesToSend(current());
    const { version } = current();
    // Stored first, so that the app knows its own figures on the server even if it is killed now.
    await change(drafts.markSent(current(), values));
    try {
      await ask(() => api.put(path, { ...kind.bodyOf(values), version }));
    } catch (error) {
      if (!isOvertaken(error)) throw error;
      await load();
    }
  };

  const push = async () => {
    try {
      if (current().version === null) await load();
      for (let round = 0; round < MAX_ROUNDS && drafts.needsSync(current()); round++) await save();
    } catch (error) {
      if (isRefusal(error) && !drafts.isSynced(current())) {
        await change({ ...current(), refusal: { code: error.code, message: error.message } });
      }
      throw error;
    }
  };

  const forgetRefusal = () => change({ ...current(), refusal: null });

  return {
    kind,
    date,

    /** Types into fields: `edit({ startCents: '200' })`. Resolves once it is on the phone. */
    edit: (texts) =>
      change(
        Object.entries(texts).reduce((draft, [name, text]) => drafts.edit(draft, name, text), current()),
      ),

    resolve: (name, choice) => change(drafts.resolve(current(), name, choice)),

    /** Gives up whatever is on this phone only. */
    discard: () => change(drafts.discard(current())),

    /** Hands what is on this phone only to another date's draft, and drops it here once it is stored there. */
    moveTo: async (otherDate) => {
      const entries = drafts.unsyncedOf(current());
      const blanks = entries.filter(({ value }) => value === null).map(({ name }) => name);
      const moved = await draftOn(otherDate).adopt(entries.filter(({ value }) => value !== null));
      await change(drafts.discard(current(), [...moved, ...blanks]));
    },

    /** The other half of `moveTo`. Resolves to the names of the fields that are now safe here. */
    adopt: async (entries) => {
      const { draft, taken } = drafts.adopt(current(), entries);
      await change(draft);
      return get().saveFailed ? [] : taken;
    },

    /** Takes a report that was read elsewhere. One that looks out of date makes the draft ask for itself. */
    receive: (report) =>
      drafts.isOlderThan(report, current()) ? inTurn(load).catch(() => {}) : accept(report),

    /** Sends what is waiting. It never rejects: what could not be sent stays waiting, or is marked refused. */
    sync: () => inTurn(() => drafts.needsSync(current()) && push()).catch(() => {}),

    /** Sends now, even what was refused before. Resolves to the sync state, or rejects with the cause. */
    saveNow: () =>
      inTurn(async () => {
        await forgetRefusal();
        await (drafts.needsSync(current()) ? push() : load());
        return drafts.syncStateOf(current());
      }),

    /**
     * Submits the form as it stands at this call, and nothing else. Resolves to the server's report. A form that
     * shows only some of its fields checks them itself, and gives the `body` to send.
     */
    submit: async (body) => {
      if (!body && !drafts.isClosed(current())) refuseUnreadable(current());
      const reviewed = drafts.valuesOf(current());
      const { isSyncing: waitsForSync } = get();
      return inTurn(async (failure) => {
        // Someone is watching, and has sat through one timeout already.
        if (waitsForSync && failure?.code === 'no_connection') throw failure;
        await forgetRefusal();
        await push();
        const draft = current();
        const hasMoved =
          drafts.conflictsOf(draft).length > 0 || !haveSameValues(reviewed, drafts.valuesOf(draft));
        if (hasMoved && !drafts.isClosed(draft)) throw new AppError('stale_version');
        try {
          return await ask(() =>
            api.post(`${path}/submit`, {
              ...(body ?? kind.bodyOf(reviewed)),
              version: draft.version,
              phoneTime: clock().toISOString(),
            }),
          );
        } catch (error) {
          // The refusal is the news. The report behind it follows now or with the next read.
          if (isOvertaken(error)) await load().catch(() => {});
          throw error;
        }
      });
    },
  };
};
