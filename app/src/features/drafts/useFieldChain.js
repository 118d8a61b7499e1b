import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';
import { createStore } from 'zustand';
import { useViewport } from '@/hooks/useViewport';

// Room for a card's title above its fields, and for its totals and the next card's edge below them.
const CLEAR_ABOVE_DP = 72;
const CLEAR_BELOW_DP = 64;

const everyField = () => true;

const createFieldChain = (viewport) => {
  const store = createStore(() => ({
    order: [],
    isStop: everyField,
    current: null,
    isTyping: false,
    awaited: null,
  }));
  const inputs = new Map();

  const reveal = (name) =>
    viewport.measure(inputs.get(name), (top, height) => {
      const view = viewport.store.getState();
      const isClear =
        top - CLEAR_ABOVE_DP >= view.top && top + height + CLEAR_BELOW_DP <= view.top + view.height;
      const above = Math.min(CLEAR_ABOVE_DP, (view.height - height) / 2);
      if (!isClear) viewport.scrollTo(Math.max(0, top - above));
    });

  viewport.store.subscribe(({ height }, before) => {
    const { isTyping, current } = store.getState();
    if (isTyping && height !== before.height) reveal(current);
  });

  // A long form draws only what is in view and around `current`, so a field may be asked for before it is there.
  const focus = (name) => {
    store.setState({ current: name, awaited: inputs.has(name) ? null : name });
    inputs.get(name)?.focus();
    reveal(name);
  };

  const stopTyping = () => {
    inputs.get(store.getState().current)?.blur();
    store.setState({ isTyping: false, awaited: null });
  };

  const step = (from, by) => {
    const { order, isStop } = store.getState();
    let index = order.indexOf(from) + by;
    while (order[index] && !isStop(order[index])) index += by;
    if (order[index]) focus(order[index]);
    else if (by > 0) stopTyping();
  };

  return {
    store,
    viewport,
    focus,
    stopTyping,
    focusAfter: (name) => step(name, 1),
    next: () => step(store.getState().current, 1),
    previous: () => step(store.getState().current, -1),
    scrollToTop: () => viewport.scrollTo(0),

    /** Joins an input to the chain, and returns how to part them. */
    register: (name, input) => {
      inputs.set(name, input);
      if (store.getState().awaited === name) focus(name);
      return () => inputs.delete(name);
    },

    noteFocus: (name) => {
      store.setState({ current: name, isTyping: true, awaited: null });
      reveal(name);
    },

    /** Spread on the Screen, so that the chain can keep its field in view. */
    screenProps: viewport.screenProps,
  };
};

/** Moves the focus through the fields of `order` for which `isStop` holds, with the keyboard open. Keep both stable. */
export const useFieldChain = (order, isStop = everyField) => {
  const viewport = useViewport();
  const [chain] = useState(() => createFieldChain(viewport));
  useEffect(() => chain.store.setState({ order, isStop }), [chain, order, isStop]);
  useEffect(() => {
    // Android's Back closes the keyboard and leaves the field focused.
    const subscription = Keyboard.addListener('keyboardDidHide', chain.stopTyping);
    return () => subscription.remove();
  }, [chain]);
  return chain;
};
