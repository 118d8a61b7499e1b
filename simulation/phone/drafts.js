// The app's real stored drafts, wired as features/drafts wires them, with every state that it shows put to the model.
import { syncStateOf, unsyncedOf, valuesOf } from '../../app/src/features/drafts/logic/draft.js';
import { createStoredDrafts } from '../../app/src/features/drafts/logic/storedDrafts.js';

const TYPING_PAUSE_MS = 1200;
const RETRY_EVERY_MS = 15_000;

export const openDrafts = ({ journal, books, typing, scheduler }, phone, app) => {
  const cacheKey = (kind, date) => `${date}/${kind.name}`;
  const reportOf = ({ kind, date }) => books.report(kind.name, date, phone.user.id);
  const cache = (kind, date, report) => phone.cachedReports.set(cacheKey(kind, date), report);
  const storedDrafts = createStoredDrafts({
    storage: app.storage,
    keyPrefix: 'draft',
    api: app.api,
    clock: () => new Date(scheduler.nowMs()),
    onReport: cache,
  });
  const entries = () => Object.values(storedDrafts.store.getState().byKey);
  let cancelPause = () => {};

  const check = (entry, earlier) => {
    const { kind, date, draft } = entry;
    const report = reportOf(entry);
    const state = syncStateOf(draft);
    if (!earlier || state !== syncStateOf(earlier.draft)) {
      journal.count(`screen: draft ${state}`);
      journal.note(`${phone.name}: ${cacheKey(kind, date)} is ${state}`);
    }
    const onPhoneOnly = Object.fromEntries(unsyncedOf(draft).map(({ name, text }) => [name, text]));
    typing.checkKept(phone.name, report, onPhoneOnly);
    if (state === 'synced')
      typing.checkSynced(phone.name, valuesOf(draft), report.versions.get(draft.version).values);
  };

  storedDrafts.store.subscribe(({ byKey }, before) => {
    for (const key in byKey)
      if (byKey[key].draft !== before.byKey[key]?.draft) check(byKey[key], before.byKey[key]);
  });
  storedDrafts.ready.then(() => {
    const restored = entries().map(reportOf);
    for (const report of typing.reportsOf(phone.name))
      if (!restored.includes(report)) typing.checkKept(phone.name, report, {});
  });
  app.every(RETRY_EVERY_MS, storedDrafts.syncAll);

  return {
    storedDrafts,
    entries,
    reportOf,
    cached: ({ kind, date }) => phone.cachedReports.get(cacheKey(kind, date)),

    /** What the screen's query does beside the draft's own requests. */
    refetch: async (live) => {
      const report = await app.api.get(`/days/${cacheKey(live.kind, live.date)}`);
      cache(live.kind, live.date, report);
      live.receive(report);
      return report;
    },

    syncAfterPause: () => {
      cancelPause();
      cancelPause = app.after(TYPING_PAUSE_MS, () => phone.tokens && storedDrafts.syncAll());
    },

    noteKill: () => {
      const unstored = Object.entries(storedDrafts.store.getState().byKey).filter(([key]) =>
        phone.staleKeys.has(key),
      );
      typing.killed(
        phone.name,
        unstored.map(([, entry]) => reportOf(entry)),
      );
    },
  };
};
