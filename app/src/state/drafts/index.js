import { useLayoutEffect, useMemo, useRef } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useScope } from '../session';
import { keeperFor, syncAfterPause } from './keepers';
import { isClosed, shownField } from './logic/draft';
import { readText } from './logic/kinds';

export { reportKey, startDraftSync } from './keepers';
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
  const keeper = keeperFor(useScope());
  const isReady = useStore(keeper.store, (state) => state.isReady);
  const draft = useMemo(() => {
    const live = keeper.open(kind, date);
    return {
      ...live,
      edit: thenSync(live.edit),
      resolve: thenSync(live.resolve),
      moveTo: thenSync(live.moveTo),
    };
  }, [keeper, kind, date]);

  useLayoutEffect(() => {
    if (isReady && report?.businessDate === date) draft.receive(report);
  }, [draft, date, isReady, report]);

  return draft;
};

/** Follows part of `{ draft, isSyncing, saveFailed }`. The selection is compared shallowly. */
export const useDraftState = (draft, selector) =>
  useStore(
    draft.store,
    useShallow((state) => selector(draft.select(state))),
  );

/** True once the report is submitted or locked, and for the moment before the phone's drafts are read. */
export const useIsReadOnly = (draft) =>
  useStore(draft.store, (state) => !state.isReady || isClosed(draft.select(state).draft));

/** One field's `text`, and its `problem` where the text cannot be read. */
export const useDraftField = (draft, name) => {
  const text = useStore(draft.store, (state) => shownField(draft.select(state).draft, name).text);
  return { text, problem: readText(name, text).problem };
};

/**
 * These fields as `{ text, value }`. A long form has hundreds of these subscriptions, and every keystroke runs
 * them all, so they do no more than compare texts.
 */
export const useDraftFields = (draft, names) => {
  const last = useRef([]);
  return useStore(draft.store, (state) => {
    const current = draft.select(state).draft;
    const isSame = (name, index) => shownField(current, name).text === last.current[index].text;
    if (names.length !== last.current.length || !names.every(isSame)) {
      last.current = names.map((name) => shownField(current, name));
    }
    return last.current;
  });
};

/** These fields' values by name: null when blank, undefined when unreadable. Show no total over undefined. */
export const useDraftValues = (draft, names) =>
  Object.fromEntries(useDraftFields(draft, names).map(({ value }, index) => [names[index], value]));

/** Follows part of the list of every draft in this store, each `{ kind, date, draft }`. */
export const useDrafts = (selector) =>
  useStore(
    keeperFor(useScope()).store,
    useShallow(({ byKey }) => selector(Object.values(byKey))),
  );
