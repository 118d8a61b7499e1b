import { useIsFocused } from '@react-navigation/native';
import { useCallback, useLayoutEffect, useMemo, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useScope } from '@/session/store';
import { watchFields } from './fieldWatch';
import { isClosed, shownField } from './logic/draft';
import { readText } from './logic/kinds';
import { storedDraftsFor, syncAfterPause } from './sync';

export { startDraftSync } from './sync';
export { SHIFT_REPORT, STORE_REPORT } from './logic/kinds';

const thenSync =
  (action) =>
  (...args) => {
    syncAfterPause();
    return action(...args);
  };

/**
 * The signed-in user's draft of one report, with the actions of `liveDraft`. `report` is the server's, once
 * there is one, and is merged in whenever it changes. Typing does not redraw the caller: the hooks below do.
 */
export const useDraft = (kind, date, report) => {
  const storedDrafts = storedDraftsFor(useScope());
  const isReady = useStore(storedDrafts.store, (state) => state.isReady);
  const draft = useMemo(() => {
    const live = storedDrafts.open(kind, date);
    return {
      ...live,
      edit: thenSync(live.edit),
      resolve: thenSync(live.resolve),
      moveTo: thenSync(live.moveTo),
    };
  }, [storedDrafts, kind, date]);

  useLayoutEffect(() => {
    if (isReady && report?.businessDate === date) draft.receive(report);
  }, [draft, date, isReady, report]);

  return draft;
};

const ignoreChanges = () => () => {};
const atOnce = (redraw) => redraw();

// Home lies beneath the form, and would otherwise be drawn again while someone types.
const useWhileFocused = (store, selector, when = atOnce) => {
  const select = useShallow(selector);
  const subscribe = useCallback((notify) => store.subscribe(() => when(notify)), [store, when]);
  return useSyncExternalStore(useIsFocused() ? subscribe : ignoreChanges, () => select(store.getState()));
};

/**
 * Follows part of `{ draft, isSyncing, syncFailed, saveFailed }`. The selection is compared shallowly.
 * A total gives `afterPaint` as `when`, so that the typed digit does not wait for it.
 */
export const useDraftState = (draft, selector, when) =>
  useWhileFocused(draft.store, (state) => selector(draft.select(state)), when);

const NO_FIELDS = [];

const useWatched = (draft, names, read, when = atOnce) =>
  useSyncExternalStore(
    useCallback((notify) => watchFields(draft, names, () => when(notify)), [draft, names, when]),
    () => read(draft.getState().draft),
  );

/** True once the report is submitted or locked, and for the moment before the phone's drafts are read. */
export const useIsReadOnly = (draft) =>
  useWatched(draft, NO_FIELDS, (current) => !draft.store.getState().isReady || isClosed(current));

/** One field's `text`, and its `problem` where the text cannot be read. */
export const useDraftField = (draft, name) => {
  const names = useMemo(() => [name], [name]);
  const text = useWatched(draft, names, (current) => shownField(current, name).text);
  return { text, problem: readText(name, text).problem };
};

/** Follows what `selector` makes of these fields, each `{ text, value }`, compared shallowly. Keep `names` stable. */
export const useDraftFields = (draft, names, selector, when) =>
  useWatched(
    draft,
    names,
    useShallow((current) => selector(names.map((name) => shownField(current, name)))),
    when,
  );

/** These fields' values by name: null when blank, undefined when unreadable. Show no total over undefined. */
export const useDraftValues = (draft, names) =>
  useDraftFields(draft, names, (fields) =>
    Object.fromEntries(fields.map(({ value }, index) => [names[index], value])),
  );

/** Follows part of the list of every draft in this store, each `{ kind, date, draft }`. */
export const useDrafts = (selector) =>
  useWhileFocused(storedDraftsFor(useScope()).store, ({ byKey }) => selector(Object.values(byKey)));
