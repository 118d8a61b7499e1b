import { addDays } from '@store-staff/core/dates';
import { SHIFT_LOOKBACK_DAYS } from '@store-staff/core/limits';
import { createStore } from 'zustand/vanilla';
import { EMPTY_DRAFT, isSynced, needsSync } from './draft.js';
import { kindNamed } from './kinds.js';
import { liveDraft } from './liveDraft.js';
import { isAheadOf, joinTabs } from './tabs.js';

const DRAFT_FORMAT = 1;

const UNTOUCHED = { draft: EMPTY_DRAFT, isSyncing: false, syncFailed: false, saveFailed: false };

// A record that is damaged, or comes from another version of the app, must not cost the other drafts.
const parseRecord = (json) => {
  try {
    const { format, kindName, date, draft } = JSON.parse(json);
    const kind = kindNamed(kindName);
    return format === DRAFT_FORMAT && kind ? [{ kind, date, draft: { ...EMPTY_DRAFT, ...draft } }] : [];
  } catch {
    return [];
  }
};

/** Runs `task` now, or once more after the run under way however often it is asked for meanwhile. */
const coalesced = (task) => {
  let running = null;
  let queued = null;
  const run = () => {
    if (!running) return (running = task().finally(() => (running = null)));
    return (queued ??= running.then(() => {
      queued = null;
      return run();
    }));
  };
  return run;
};

/**
 * The drafts of one user in one store. It has no timers and no React, so it runs under plain Node too.
 *
 * - `storage`: AsyncStorage's `getAllKeys`, `getItem`, `setItem` and `removeItem`; keys start with `keyPrefix`.
 * - `api`: `get`, `put` and `post` within the store. They resolve to the body or reject with `{ status, code }`.
 * - `onReport(kind, date, report)`: hears every report that a draft takes from the server.
 *
 * Wait for `ready` before touching a draft.
 */
export const createStoredDrafts = ({
  storage,
  keyPrefix,
  api,
  clock = () => new Date(),
  onReport = () => {},
}) => {
  const store = createStore(() => ({ isReady: false, byKey: {} }));
  const opened = new Map();
  const storedKeys = new Set();
  let couldRead = false;

  const keyOf = (kind, date) => [keyPrefix, kind.name, date].join('|');

  const update = (kind, date, changes) =>
    store.setState(({ byKey }) => {
      const key = keyOf(kind, date);
      return { byKey: { ...byKey, [key]: { ...UNTOUCHED, kind, date, ...byKey[key], ...changes } } };
    });

  const join = (kind, date) => {
    const key = keyOf(kind, date);
    const select = (state) => state.byKey[key] ?? UNTOUCHED;
    const get = () => select(store.getState());
    const set = (changes) => update(kind, date, changes);

    const persist = coalesced(async () => {
      const { draft } = get();
      // Reading a report leaves nothing on the phone.
      if (!storedKeys.has(key) && Object.keys(draft.edits).length === 0) return;
      storedKeys.add(key);
      const record = JSON.stringify({ format: DRAFT_FORMAT, kindName: kind.name, date, draft });
      // Storage that could not be read may hold figures, so it is not written over.
      const isSaved =
        couldRead &&
        (await storage.setItem(key, record).then(
          () => true,
          () => false,
        ));
      if (get().saveFailed === isSaved) set({ saveFailed: !isSaved });
    });

    const live = liveDraft({
      kind,
      date,
      api,
      clock,
      get,
      set,
      persist,
      onReport: (report) => onReport(kind, date, report),
      draftOn: (otherDate) => open(kind, otherDate),
    });

    const takeFromOtherTab = async (record) => {
      const [other] = parseRecord(record);
      if (other) storedKeys.add(key);
      // A pruned record takes its counts with it, so the next typing in that tab starts them again.
      set({ draft: other ? joinTabs(get().draft, other.draft) : { ...get().draft, edits: {} } });
      // The two tabs may have written at the same moment, and then storage holds only one's typing.
      const [stored] = parseRecord(await storage.getItem(key));
      if (stored && isAheadOf(get().draft, stored.draft)) await persist();
    };

    const removeIfSynced = async () => {
      if (get().isSyncing) await live.sync();
      if (!isSynced(get().draft) || !storedKeys.delete(key)) return;
      set({ draft: { ...get().draft, edits: {} } });
      await storage.removeItem(key);
    };

    return { ...live, store, select, getState: get, takeFromOtherTab, removeIfSynced };
  };

  const open = (kind, date) => {
    const key = keyOf(kind, date);
    if (!opened.has(key)) opened.set(key, join(kind, date));
    return opened.get(key);
  };

  const restore = async () => {
    const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(`${keyPrefix}|`));
    const records = (await Promise.all(keys.map((key) => storage.getItem(key)))).flatMap(parseRecord);
    couldRead = true;
    // Age is counted from the newest draft, since the phone's clock decides nothing.
    const newestDate = records
      .map(({ date }) => date)
      .sort()
      .at(-1);
    const isOld = ({ date, draft }) => isSynced(draft) && date < addDays(newestDate, -SHIFT_LOOKBACK_DAYS);
    for (const { kind, date, draft } of records.filter((record) => !isOld(record))) {
      storedKeys.add(keyOf(kind, date));
      update(kind, date, { draft });
    }
    await Promise.all(records.filter(isOld).map(({ kind, date }) => storage.removeItem(keyOf(kind, date))));
  };

  // A failure shows as `saveFailed` at the first edit, and the draft still syncs.
  const ready = restore()
    .catch(() => {})
    .then(() => store.setState({ isReady: true }));

  const syncAll = async () => {
    await ready;
    const waiting = Object.values(store.getState().byKey).filter(
      ({ draft, isSyncing }) => !isSyncing && needsSync(draft),
    );
    await Promise.all(waiting.map(({ kind, date }) => open(kind, date).sync()));
  };

  /** Removes from the phone every draft that the server holds whole. */
  const removeSynced = async () => {
    await ready;
    const all = Object.values(store.getState().byKey);
    await Promise.all(all.map(({ kind, date }) => open(kind, date).removeIfSynced()));
  };

  /** Hears that another browser tab stored `record` under `key`, or removed it (null). */
  const noteStored = async (key, record) => {
    await ready;
    const [kindName, date] = key.split('|').slice(-2);
    const kind = kindNamed(kindName);
    if (kind && key === keyOf(kind, date)) await open(kind, date).takeFromOtherTab(record);
  };

  return { store, ready, open, syncAll, removeSynced, noteStored };
};
